import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { WrapRow } from '../../../components/WrapRow';
import type { Hundredths } from '../../../domain/quantity';
import type { LedgerEntry, StockReason } from '../../../domain/stockEvent';
import { toLocalDateTime } from '../../../domain/timeZone';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../../theme';

const REASON_ICONS: Record<StockReason, LucideIcon> = {
  dose: Check,
  undo: Undo2,
  refill: PackagePlus,
  adjust: ClipboardCheck,
  initial: Flag,
};

interface LedgerRowProps {
  entry: LedgerEntry;
  /** The rows are separate list cells, so the first and the last draw the card's corners. */
  isFirst: boolean;
  isLast: boolean;
}

export function LedgerRow({ entry, isFirst, isLast }: LedgerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatNumber, formatRelativeDate, formatTime } = useFormatter();
  const today = useAppState((state) => state.today);
  const timeZone = useAppState((state) => state.clock.timeZone);
  const { date, time } = toLocalDateTime(entry.at, timeZone);
  const isIncrease = entry.delta > 0;

  const formatSigned = (quantity: Hundredths): string =>
    quantity < 0
      ? t('itemDetail.ledger.negative', { number: formatNumber(-quantity) })
      : formatNumber(quantity);

  return (
    <View accessible style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isLargeText && (
        <Icon
          icon={REASON_ICONS[entry.reason]}
          color={isIncrease ? 'accent' : 'secondary'}
          size={20}
        />
      )}
      <View style={styles.description}>
        <WrapRow style={styles.title}>
          <Text weight="semiBold">{t(`itemDetail.ledger.reason.${entry.reason}`)}</Text>
          {entry.isAutoDose && <Chip label={t('common.autoBadge')} tone="info" icon={Repeat2} />}
        </WrapRow>
        <Text variant="caption" color="secondary">
          {t('dose.dateAndTime', { date: formatRelativeDate(date, today), time: formatTime(time) })}
        </Text>
      </View>
      <View style={styles.figures}>
        <Text weight="semiBold" isTabular color={isIncrease ? 'accent' : 'primary'}>
          {isIncrease
            ? t('itemDetail.ledger.positive', { number: formatNumber(entry.delta) })
            : formatSigned(entry.delta)}
        </Text>
        <Text variant="caption" isTabular color="secondary">
          {t('common.quantityLeft', { quantity: formatSigned(entry.balance) })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  row: {
    ...(isLargeText ? {} : { flexDirection: 'row', alignItems: 'center', gap: spacing.md }),
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
  },
  firstRow: { paddingTop: 14, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    paddingBottom: 14,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  description: isLargeText ? {} : { flex: 1 },
  title: { rowGap: 0 },
  figures: isLargeText
    ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md }
    : { alignItems: 'flex-end' },
}));
