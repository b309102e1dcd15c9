import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryChip } from '../../../components/CategoryChip';
import { ItemTile } from '../../../components/ItemTile';
import { Text } from '../../../components/Text';
import { WrapRow } from '../../../components/WrapRow';
import type { ItemWithRelations } from '../../../domain/item';
import { joinDetails } from '../../../domain/text';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing, useIsLargeText } from '../../../theme';

export function ItemHeading({ item }: { item: ItemWithRelations }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatInstruction } = useFormatter();
  return (
    <View style={styles.heading}>
      {!isLargeText && <ItemTile unit={item.unit} color={item.color} size={64} />}
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle">
          {item.name}
        </Text>
        <WrapRow>
          <Text variant="detail" color="secondary" style={styles.description}>
            {joinDetails([t(`common.kind.${item.kind}`), formatInstruction(item)])}
          </Text>
          {item.categories.map((category) => (
            <CategoryChip key={category.id} category={category} />
          ))}
        </WrapRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xs },
  description: { flexShrink: 1 },
});
