import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dose } from '../../domain/dose';
import type { Intake } from '../../domain/doseTransition';
import type { Hundredths } from '../../domain/quantity';
import type { ClockReading, LocalDateTime } from '../../domain/time';
import { toLocalDateTime } from '../../domain/timeZone';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { Button } from '../Button';
import { IntakeForm } from '../IntakeForm';

interface DoseCorrectionProps {
  dose: Dose;
  /** `null` for a deleted item. */
  stock: Hundredths | null;
  onSaved(): void;
  onCancel(): void;
}

function getInitialTime(dose: Dose, { now, timeZone }: ClockReading): LocalDateTime {
  if (dose.takenDate && dose.takenTime) return { date: dose.takenDate, time: dose.takenTime };
  return dose.isDue
    ? { date: dose.localDate, time: dose.timeOfDay }
    : toLocalDateTime(now, timeZone);
}

export function DoseCorrection({
  dose,
  stock,
  onSaved,
  onCancel,
}: DoseCorrectionProps): ReactElement {
  const { t } = useTranslation();
  const actions = useActions();
  const clock = useAppState((state) => state.clock);
  const deductedAmount = dose.status === 'taken' ? dose.amount : 0;

  function save(intake: Intake): void {
    if (!actions.correctDose(dose.id, intake).ok) return;
    actions.showSnackbar({ message: t('dose.feedback.corrected', { name: dose.itemName }) });
    onSaved();
  }

  return (
    <>
      <IntakeForm
        initialIntake={{ amount: dose.amount, at: getInitialTime(dose, clock) }}
        unit={dose.unit}
        stock={stock === null ? null : stock + deductedAmount}
        submitLabel={t('dose.sheet.saveCorrection')}
        onSubmit={save}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
