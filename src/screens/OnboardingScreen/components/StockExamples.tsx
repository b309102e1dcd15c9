import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ItemTile } from '../../../components/ItemTile';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { WrapRow } from '../../../components/WrapRow';
import { FULL_SUPPLY_DAYS } from '../../../domain/supply';
import { spacing } from '../../../theme';
import { createExampleDoses } from '../exampleDoses';

export function StockExamples(): ReactElement {
  const { t } = useTranslation();
  const [first, second, third] = createExampleDoses();
  const examples = [
    { ...first, daysLeft: 28, isLow: false },
    { ...second, daysLeft: 4, isLow: true },
    { ...third, daysLeft: 19, isLow: false },
  ];
  return (
    <>
      {examples.map(({ id, itemName, unit, color, daysLeft, isLow }) => (
        <Card key={id} aria-hidden>
          <View style={styles.row}>
            <ItemTile unit={unit} color={color} />
            <View style={styles.texts}>
              <Text variant="name">{itemName}</Text>
              <WrapRow>
                <Text variant="detail" color={isLow ? 'warning' : 'secondary'}>
                  {t('common.daysLeft', { count: daysLeft })}
                </Text>
                {isLow && <Chip tone="warning" label={t('today.lowStock.title')} />}
              </WrapRow>
            </View>
          </View>
          <ProgressBar fraction={daysLeft / FULL_SUPPLY_DAYS} tone={isLow ? 'warning' : 'accent'} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
