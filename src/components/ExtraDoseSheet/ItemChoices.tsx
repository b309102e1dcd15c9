import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemWithRelations } from '../../domain/item';
import { joinDetails } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../theme';
import { ItemTile } from '../ItemTile';
import { ListRow } from '../ListRow';

interface ItemChoicesProps {
  items: readonly ItemWithRelations[];
  onChoose(itemId: string): void;
}

const isAsNeeded = ({ schedules }: ItemWithRelations): boolean => schedules.length === 0;

/** Lists as-needed items first. */
export function ItemChoices({ items, onChoose }: ItemChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { formatStock } = useFormatter();
  const isLargeText = useIsLargeText();
  const orderedItems = [...items.filter(isAsNeeded), ...items.filter((item) => !isAsNeeded(item))];
  return (
    <View>
      {orderedItems.map((item) => {
        const details = [
          isAsNeeded(item) && t('dose.extra.asNeeded'),
          ...item.categories.map(({ name }) => name),
          formatStock(item.quantity, item.unit),
        ];
        return (
          <ListRow
            key={item.id}
            title={item.name}
            description={joinDetails(details)}
            leading={!isLargeText && <ItemTile unit={item.unit} color={item.color} size={40} />}
            onPress={() => onChoose(item.id)}
          />
        );
      })}
    </View>
  );
}
