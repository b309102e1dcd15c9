import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { EqualColumns } from '../../../components/EqualColumns';
import { RefillSheet } from '../../../components/RefillSheet';
import { Text } from '../../../components/Text';
import { WrapRow } from '../../../components/WrapRow';
import { FORECAST_YEARS, type ItemSummary } from '../../../domain/forecast';
import { getItemStatus } from '../../../domain/itemStatus';
import { addDays } from '../../../domain/localDate';
import { toUnits } from '../../../domain/quantity';
import { joinDetails } from '../../../domain/text';
import type { LocalDate } from '../../../domain/time';
import { useAppState, useQueries } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme';
import { AdjustSheet } from './AdjustSheet';
import { StockChart } from './StockChart';

export function SupplyCard({ item }: { item: ItemSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDate, formatStock } = useFormatter();
  const queries = useQueries();
  const today = useAppState((state) => state.today);
  const [openSheet, setOpenSheet] = useState<'refill' | 'adjust' | null>(null);
  const forecast = useMemo(() => queries.forecastStock(item), [queries, item]);
  const status = getItemStatus(item, today);
  const isLow = item.needsRefill;

  function describeLastDate(date: LocalDate | null): string {
    if (date === null) return t('itemDetail.forecast.notEnough');
    if (date === today) return t('itemDetail.forecast.runsOutToday');
    if (date === addDays(today, 1)) return t('itemDetail.forecast.runsOutTomorrow');
    return t('itemDetail.forecast.runsOut', { date: formatRelativeDate(date, today) });
  }

  function describeForecast(): string | null {
    switch (forecast.type) {
      case 'noDoses':
        return null;
      case 'coversCourse':
        return t('common.enoughForCourse');
      case 'beyondHorizon':
        return t('itemDetail.forecast.beyondHorizon', { count: FORECAST_YEARS });
      case 'runsOut':
        return describeLastDate(forecast.lastCoveredDate);
    }
  }

  // An item without days left leads with its stock instead.
  const stock = Math.max(0, item.quantity);
  const [figure, figureUnit] =
    item.daysLeft === null
      ? [formatNumber(stock), t(`common.unit.${item.unit}`, { count: toUnits(stock) })]
      : [item.daysLeft, t('items.daysLeftUnit', { count: item.daysLeft })];
  const details = [
    (item.daysLeft !== null || item.quantity < 0) && formatStock(item.quantity, item.unit),
    status !== 'active' && t(`items.status.${status}`),
    describeForecast(),
  ];
  const color = isLow ? 'warning' : 'primary';

  return (
    <Card>
      <View accessible>
        <WrapRow style={styles.headline}>
          <Text variant="figure" color={color} isTabular>
            {figure}
            <Text variant="name" color={color} style={styles.figureUnit}>{` ${figureUnit}`}</Text>
          </Text>
          {isLow && <Chip label={t('items.lowStock')} tone="warning" icon={Package} />}
        </WrapRow>
        <Text variant="detail" color="secondary">
          {joinDetails(details)}
        </Text>
      </View>
      <StockChart item={item} forecast={forecast} tone={isLow ? 'warning' : 'accent'} />
      <EqualColumns>
        <Button
          icon={Plus}
          label={t('itemDetail.refill.title')}
          onPress={() => setOpenSheet('refill')}
        />
        <Button
          variant="tonal"
          label={t('itemDetail.adjust.title')}
          onPress={() => setOpenSheet('adjust')}
        />
      </EqualColumns>
      {openSheet === 'refill' && <RefillSheet item={item} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'adjust' && <AdjustSheet item={item} onClose={() => setOpenSheet(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { justifyContent: 'space-between', marginBottom: spacing.xxs },
  // On iOS a nested text's own line height would clip the larger figure beside it.
  figureUnit: { lineHeight: undefined },
});
