import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { canTakeWithOneTap } from '../../domain/dayDoses';
import type { Dose } from '../../domain/dose';
import { useAppState } from '../../hooks/useAppStore';
import { useDoseChips } from '../../hooks/useDoseChips';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordDoses } from '../../hooks/useRecordDoses';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Touchable } from '../Touchable';
import { DoseMark } from './DoseMark';
import { DoseSummary } from './DoseSummary';

interface DoseCardProps {
  dose: Dose;
  onOpen(dose: Dose): void;
}

/** Every write reloads the day's doses as new objects, so the memo compares them by value. */
export const DoseCard = memo(function DoseCard({ dose, onOpen }: DoseCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatQuantity, formatInstruction } = useFormatter();
  const recordDoses = useRecordDoses();
  const canTake = useAppState((state) => canTakeWithOneTap(dose, state.today));
  const chips = useDoseChips(dose);
  const time = formatTime(dose.timeOfDay);
  const labelParts = [
    dose.itemName,
    time,
    formatQuantity(dose.amount, dose.unit),
    ...chips.map(({ label }) => label),
    formatInstruction(dose),
    ...dose.categories.map(({ name }) => name),
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onOpen(dose)}
        style={styles.summary}
      >
        <DoseSummary dose={dose} />
      </Touchable>
      <Touchable
        aria-label={t(canTake ? 'dose.markTaken' : 'dose.change', { name: dose.itemName, time })}
        onPress={() => (canTake ? recordDoses([dose], 'taken') : onOpen(dose))}
        style={styles.mark}
      >
        <DoseMark dose={dose} canTake={canTake} />
      </Touchable>
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  summary: { flex: 1, flexDirection: 'row', paddingLeft: 14, paddingVertical: 10 },
  mark: { justifyContent: 'center', paddingLeft: spacing.sm, paddingRight: 14 },
});
