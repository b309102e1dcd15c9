import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { ItemTile } from '../../../components/ItemTile';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SelectableChip } from '../../../components/SelectableChip';
import { WrapRow } from '../../../components/WrapRow';
import { getItemState, type ExportableItem } from '../../../domain/exportRequest';
import { isInCategory } from '../../../domain/item';
import { joinDetails } from '../../../domain/text';
import { useAppState } from '../../../hooks/useAppStore';
import { spacing, useIsLargeText } from '../../../theme';
import type { ItemSelection } from '../useItemSelection';
import { useRecordCountFormatter } from '../useRecordCountFormatter';

interface ItemSectionProps {
  items: readonly ExportableItem[];
  selection: ItemSelection;
}

export function ItemSection({ items, selection }: ItemSectionProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const formatRecordCount = useRecordCountFormatter();
  const categories = useAppState((state) => state.categories).filter(({ id }) =>
    items.some((item) => isInCategory(item, id)),
  );
  const allOption = {
    id: null,
    name: t('components.categoryFilter.all'),
    color: 'accent',
  } as const;

  function describeItem(item: ExportableItem): string {
    const state = getItemState(item);
    return joinDetails([
      state !== 'active' && t(`report.state.${state}`),
      ...item.categories.map(({ name }) => name),
      formatRecordCount(item.recordCount),
    ]);
  }

  const bulkAction =
    selection.selectedItems.length === items.length ? (
      <Button
        variant="text"
        label={t('exportScreen.items.clear')}
        accessibilityLabel={t('exportScreen.items.clearLabel')}
        onPress={selection.clear}
      />
    ) : (
      <Button
        variant="text"
        label={t('exportScreen.items.selectAll')}
        onPress={() => selection.selectCategory(null)}
      />
    );

  return (
    <>
      <SectionHeader
        title={t('exportScreen.items.title')}
        trailing={<View style={styles.bulkAction}>{bulkAction}</View>}
      />
      {categories.length > 0 && (
        <WrapRow role="radiogroup" aria-label={t('exportScreen.items.byCategory')}>
          {[allOption, ...categories].map(({ id, name, color }) => (
            <SelectableChip
              key={id ?? 'all'}
              role="radio"
              label={name}
              tone={color}
              isOnPanel
              isSelected={id === selection.categoryId}
              onPress={() => selection.selectCategory(id)}
            />
          ))}
        </WrapRow>
      )}
      <ListGroup>
        {items.map((item) => (
          <ChoiceRow
            key={item.id}
            role="checkbox"
            title={item.name}
            description={describeItem(item)}
            leading={!isLargeText && <ItemTile unit={item.unit} color={item.color} size={36} />}
            isChecked={selection.selectedItems.includes(item)}
            onPress={() => selection.toggleItem(item.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}

// The button's touch target overlaps the gaps around the heading instead of widening them.
const styles = StyleSheet.create({ bulkAction: { marginVertical: -spacing.sm } });
