import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CategoryChip } from '../../../components/CategoryChip';
import { ItemTile } from '../../../components/ItemTile';
import { Text } from '../../../components/Text';
import { WrapRow } from '../../../components/WrapRow';
import type { RestockLine } from '../../../domain/restock';
import { joinDetails } from '../../../domain/text';
import { useFormatter } from '../../../hooks/useFormatter';
import { createThemedStyles, sizes, spacing, useIsLargeText } from '../../../theme';

interface RestockCardProps {
  line: RestockLine;
  onRefill(): void;
}

export function RestockCard({ line, onRefill }: RestockCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatQuantity, formatStock } = useFormatter();
  const { item, amountToBuy, isNeeded } = line;

  function describeNeed(): string {
    if (amountToBuy > 0) {
      return t('restock.buy', { quantity: formatQuantity(amountToBuy, item.unit) });
    }
    if (isNeeded) return t('restock.runningLow');
    return t(item.coversCourse ? 'common.enoughForCourse' : 'restock.enoughUntilDate');
  }

  const stock = formatStock(item.quantity, item.unit);
  const supply = joinDetails([
    item.quantity < 0 ? stock : t('restock.inStock', { stock }),
    ...(item.daysLeft ? [t('common.days', { count: item.daysLeft })] : []),
  ]);

  return (
    <Card style={styles.card}>
      {!isLargeText && <ItemTile unit={item.unit} color={item.color} />}
      <View accessible style={styles.texts}>
        <Text variant="name">{item.name}</Text>
        <Text weight="semiBold" color={isNeeded && item.isLow ? 'warning' : 'accent'}>
          {describeNeed()}
        </Text>
        <WrapRow>
          <Text variant="caption" color="secondary">
            {supply}
          </Text>
          {item.categories.slice(1).map((category) => (
            <CategoryChip key={category.id} category={category} />
          ))}
        </WrapRow>
      </View>
      <Button
        label={t('restock.refill')}
        accessibilityLabel={t('restock.refillItem', { name: item.name })}
        variant="tonal"
        onPress={onRefill}
        style={styles.button}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  card: isLargeText ? {} : { flexDirection: 'row', alignItems: 'center', padding: 14 },
  texts: { flex: isLargeText ? undefined : 1, gap: spacing.xxs },
  button: { minHeight: sizes.touchTarget },
}));
