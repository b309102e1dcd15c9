import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { Text } from '../../../components/Text';
import type { StockForecast } from '../../../domain/forecast';
import type { Item } from '../../../domain/item';
import type { Instant } from '../../../domain/time';
import { toInstant, toLocalDateTime } from '../../../domain/timeZone';
import { useAppState, useQueries } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../theme';
import { layOutStockChart, type ChartPoint } from '../stockChartLayout';

const HISTORY_DAYS = 30;
const HEIGHT = 88;
/** Keeps the dot and the strokes inside the drawing. */
const INSET = 6;
const TODAY_LABEL_WIDTH = 60;
/** Nearer than this to either edge, the "Today" label would overlap that edge's date. */
const TODAY_LABEL_MARGIN = 70;

interface StockChartProps {
  item: Item;
  forecast: StockForecast;
  tone: 'accent' | 'warning';
}

export function StockChart({ item, forecast, tone }: StockChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  const { formatDate, formatQuantity } = useFormatter();
  const queries = useQueries();
  const today = useAppState((state) => state.today);
  const timeZone = useAppState((state) => state.clock.timeZone);
  const [width, setWidth] = useState(0);
  const levels = useMemo(() => queries.listStockLevels(item, HISTORY_DAYS), [queries, item]);

  const lastDate = forecast.type === 'runsOut' ? forecast.lastCoveredDate : null;
  const runsOutAt = lastDate ? toInstant({ date: lastDate, time: '23:59' }, timeZone) : null;
  const layout = layOutStockChart(levels, runsOutAt);
  if (!layout) return null;

  const { history, current, projection } = layout;
  const getX = ({ x }: ChartPoint): number => INSET + x * Math.max(0, width - 2 * INSET);
  const getY = ({ y }: ChartPoint): number => HEIGHT - INSET - y * (HEIGHT - 2 * INSET);
  const formatPoints = (...points: ChartPoint[]): string =>
    points.map((point) => `${getX(point)},${getY(point)}`).join(' ');
  const formatInstant = (at: Instant): string => {
    const { date } = toLocalDateTime(at, timeZone);
    return date === today ? t('common.today') : formatDate(date, 'dayMonth');
  };
  const origin = { x: 0, y: 0 };
  const toneColor = colors.tones[tone].foreground;
  const hasTodayLabel =
    Math.min(getX(current), width - getX(current)) >= TODAY_LABEL_MARGIN * textScale;
  const summary = t('itemDetail.chartSummary', {
    date: formatInstant(layout.from),
    start: formatQuantity(Math.max(0, levels[0]?.quantity ?? 0), item.unit),
    current: formatQuantity(Math.max(0, item.quantity), item.unit),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Polygon
          points={formatPoints(origin, ...history, { ...current, y: 0 })}
          fill={colors.tones.accent.tint}
        />
        <Polyline points={formatPoints(origin, { x: 1, y: 0 })} stroke={colors.divider} />
        <Polyline points={formatPoints(...history)} stroke={colors.accent} strokeWidth={2} />
        {projection && (
          <Polyline
            points={formatPoints(current, projection)}
            stroke={toneColor}
            strokeWidth={2}
            strokeDasharray="2 5"
          />
        )}
        <Circle
          cx={getX(current)}
          cy={getY(current)}
          r={5}
          fill={toneColor}
          stroke={colors.card}
          strokeWidth={2}
        />
      </Svg>
      <View style={styles.labels}>
        {[layout.from, layout.to].map((at) => (
          <Text key={at} variant="chip" weight="regular" color="secondary">
            {formatInstant(at)}
          </Text>
        ))}
        {hasTodayLabel && (
          <Text
            variant="chip"
            align="center"
            style={[
              styles.todayLabel,
              {
                width: TODAY_LABEL_WIDTH * textScale,
                left: getX(current) - (TODAY_LABEL_WIDTH * textScale) / 2,
              },
            ]}
          >
            {t('common.today')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  todayLabel: { position: 'absolute' },
});
