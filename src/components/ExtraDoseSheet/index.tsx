import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isInCategory } from '../../domain/item';
import { useAppState } from '../../hooks/useAppStore';
import { Button } from '../Button';
import { ItemTile } from '../ItemTile';
import { Sheet } from '../Sheet';
import { ExtraDoseForm } from './ExtraDoseForm';
import { ItemChoices } from './ItemChoices';

interface ExtraDoseSheetProps {
  /** Without it the sheet first offers the items under the category filter. */
  itemId?: string;
  onClose(): void;
}

/** Logs an as-needed or extra dose. It is open while it is mounted. */
export function ExtraDoseSheet({ itemId, onClose }: ExtraDoseSheetProps): ReactElement {
  const { t } = useTranslation();
  const items = useAppState((state) => state.items);
  const categoryId = useAppState((state) => state.categoryFilter);
  const [chosenId, setChosenId] = useState<string | null>(null);

  const candidates = items.filter((candidate) =>
    itemId ? candidate.id === itemId : isInCategory(candidate, categoryId),
  );
  const item =
    candidates.length === 1 ? candidates[0] : candidates.find(({ id }) => id === chosenId);

  return (
    <Sheet
      title={t('dose.extra.title')}
      subtitle={item?.name ?? t('dose.extra.chooseItem')}
      leading={item && <ItemTile unit={item.unit} color={item.color} />}
      onClose={onClose}
    >
      {item ? (
        <ExtraDoseForm item={item} onLogged={onClose} />
      ) : (
        <ItemChoices items={candidates} onChoose={setChosenId} />
      )}
      {chosenId && (
        <Button
          variant="text"
          label={t('dose.extra.changeItem')}
          onPress={() => setChosenId(null)}
        />
      )}
    </Sheet>
  );
}
