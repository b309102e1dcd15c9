import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CategoryChip } from '../../../components/CategoryChip';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { ItemTile } from '../../../components/ItemTile';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { WrapRow } from '../../../components/WrapRow';
import type { ItemSummary } from '../../../domain/forecast';
import { getItemStatus } from '../../../domain/itemStatus';
import { FULL_SUPPLY_DAYS } from '../../../domain/supply';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  radii,
  sizes,
  spacing,
  useIsLargeText,
} from '../../../theme';
import { DaysLeft } from './DaysLeft';

export type MoveAction = 'moveUp' | 'moveDown';

interface ItemCardProps {
  item: ItemSummary;
  isDragging: boolean;
  /** What screen readers offer in place of dragging. */
  moveActions: readonly MoveAction[];
  onMove(action: MoveAction): void;
  onDragStart(): void;
  onPress(): void;
}

export function ItemCard({
  item,
  isDragging,
  moveActions,
  onMove,
  onDragStart,
  onPress,
}: ItemCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatStock } = useFormatter();
  const status = useAppState((state) => getItemStatus(item, state.today));

  const count = item.daysLeft ?? 0;
  const stock = formatStock(item.quantity, item.unit);
  const statusText = status === 'active' ? null : t(`items.status.${status}`);
  const lowStockText = t(item.coversCourse ? 'common.enoughForCourse' : 'items.lowStock');
  const lowStockTone = item.coversCourse ? 'accent' : 'warning';
  const label = [
    item.name,
    stock,
    statusText ?? t('common.daysLeft', { count }),
    ...(item.isLow ? [lowStockText] : []),
    ...item.categories.map(({ name }) => name),
  ].join(', ');

  return (
    <View style={[styles.card, isDragging && styles.draggedCard]}>
      <Touchable
        aria-label={label}
        accessibilityActions={moveActions.map((name) => ({ name, label: t(`items.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName as MoveAction)}
        onPress={() => onPress()}
        onLongPress={() => onDragStart()}
        style={styles.content}
      >
        <View style={styles.row}>
          {!isLargeText && <ItemTile unit={item.unit} color={item.color} />}
          <View style={styles.texts}>
            <Text variant="name">{item.name}</Text>
            <WrapRow>
              <Text variant="detail" color={item.quantity < 0 ? 'danger' : 'secondary'}>
                {stock}
              </Text>
              {item.categories.map((category) => (
                <CategoryChip key={category.id} category={category} />
              ))}
            </WrapRow>
          </View>
          <DaysLeft
            item={{ daysLeft: item.daysLeft, isLow: item.needsRefill }}
            caption={statusText ?? t('items.daysLeftUnit', { count })}
          />
        </View>
        {(item.daysLeft !== null || item.isLow) && (
          <WrapRow>
            {item.daysLeft !== null && (
              <View style={styles.supplyBar}>
                <ProgressBar
                  fraction={
                    item.daysLeft / Math.max(FULL_SUPPLY_DAYS, 2 * item.refillThresholdDays)
                  }
                  tone={item.isLow ? lowStockTone : 'accent'}
                />
              </View>
            )}
            {item.isLow && <Chip label={lowStockText} tone={lowStockTone} icon={Package} />}
          </WrapRow>
        )}
      </Touchable>
      <Pressable aria-hidden tabIndex={-1} onPressIn={() => onDragStart()} style={styles.handle}>
        <Icon icon={GripVertical} size={18} />
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: { marginBottom: spacing.sm, borderRadius: radii.card, backgroundColor: colors.card },
  draggedCard: { boxShadow: FLOATING_SHADOW },
  content: { gap: spacing.md, padding: 14 },
  row: isLargeText
    ? { gap: spacing.xs, paddingRight: spacing.xl }
    : { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingRight: spacing.xl },
  texts: { flex: isLargeText ? undefined : 1, gap: spacing.xxs },
  supplyBar: { flexGrow: 1, minWidth: '30%' },
  handle: {
    position: 'absolute',
    top: 14,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 10,
  },
}));
