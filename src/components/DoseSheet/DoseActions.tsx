import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canSnoozeDose } from '../../domain/dayDoses';
import type { Dose } from '../../domain/dose';
import type { DoseAction } from '../../domain/doseTransition';
import type { Hundredths } from '../../domain/quantity';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordDoses } from '../../hooks/useRecordDoses';
import { useStockAfterDose } from '../../hooks/useStockAfterDose';
import { createThemedStyles, spacing, useIsLargeText } from '../../theme';
import { ListRow } from '../ListRow';
import { SnoozeRow } from './SnoozeRow';

interface DoseActionsProps {
  dose: Dose;
  /** `null` for a deleted item. */
  stock: Hundredths | null;
  onCorrect(): void;
  onDone(): void;
}

export function DoseActions({ dose, stock, onCorrect, onDone }: DoseActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatQuantity, formatStock } = useFormatter();
  const describeStock = useStockAfterDose();
  const recordDoses = useRecordDoses();
  const canSnooze = useAppState((state) => canSnoozeDose(dose, state.clock.now));

  // With large text a row has no tile, and only its chevron shows that it can be pressed.
  const answerTrailing = useIsLargeText() ? undefined : null;
  const isTaken = dose.status === 'taken';
  const stockUnchanged = stock === null ? undefined : t('dose.sheet.stockUnchanged');
  const stockReturned =
    stock === null
      ? undefined
      : t('dose.sheet.stockReturned', {
          quantity: formatQuantity(dose.amount, dose.unit),
        });

  function recordAnswer(action: DoseAction): void {
    if (recordDoses([dose], action)) onDone();
  }

  function openItem(): void {
    onDone();
    navigation.navigate('ItemDetail', { itemId: dose.itemId });
  }

  return (
    <View>
      {!isTaken && (
        <ListRow
          icon={Check}
          title={t('dose.sheet.take')}
          description={stock === null ? undefined : describeStock(stock - dose.amount, dose.unit)}
          trailing={answerTrailing}
          onPress={() => recordAnswer('taken')}
        />
      )}
      {dose.source === 'auto' && (
        <ListRow
          icon={Check}
          title={t('dose.sheet.confirm')}
          description={stockUnchanged}
          trailing={answerTrailing}
          onPress={() => recordAnswer('taken')}
        />
      )}
      {dose.status !== 'skipped' && !dose.isExtra && (
        <ListRow
          icon={Minus}
          tone="skipped"
          title={t('dose.sheet.skip')}
          description={isTaken ? stockReturned : stockUnchanged}
          trailing={answerTrailing}
          onPress={() => recordAnswer('skip')}
        />
      )}
      {dose.status !== 'unmarked' && (
        <ListRow
          icon={dose.isExtra ? Trash2 : Undo2}
          tone={dose.isExtra ? 'danger' : 'violet'}
          title={t(dose.isExtra ? 'dose.sheet.remove' : 'common.undo')}
          description={isTaken ? stockReturned : t('dose.sheet.unmark')}
          trailing={answerTrailing}
          onPress={() => recordAnswer('undo')}
        />
      )}
      {canSnooze && <SnoozeRow doseId={dose.id} onSnoozed={onDone} />}
      <View style={styles.divider} />
      <ListRow
        icon={Pencil}
        tone="neutral"
        title={t('dose.sheet.correct')}
        description={t('dose.sheet.correctDescription')}
        onPress={onCorrect}
      />
      {stock !== null && (
        <ListRow
          icon={Info}
          tone="neutral"
          title={t('dose.sheet.viewItem')}
          value={formatStock(stock, dose.unit)}
          onPress={openItem}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.divider },
}));
