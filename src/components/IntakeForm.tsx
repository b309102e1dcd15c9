import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isIntakeInFuture, type Intake } from '../domain/doseTransition';
import type { Unit } from '../domain/item';
import { parseAmount, toUnits, type Hundredths } from '../domain/quantity';
import { useAppState } from '../hooks/useAppStore';
import { useFormatter } from '../hooks/useFormatter';
import { useStockAfterDose } from '../hooks/useStockAfterDose';
import { spacing } from '../theme';
import { Button } from './Button';
import { DateTimeField } from './DateTimeField';
import { EqualColumns } from './EqualColumns';
import { TextField } from './TextField';
import { UnsavedInputGuard } from './UnsavedInputGuard';

interface IntakeFormProps {
  initialIntake: Intake;
  unit: Unit;
  /** The stock without this dose; `null` for a deleted item. */
  stock: Hundredths | null;
  submitLabel: string;
  onSubmit(intake: Intake): void;
}

/** Asks how much of a dose was taken, and when. */
export function IntakeForm({
  initialIntake,
  unit,
  stock,
  submitLabel,
  onSubmit,
}: IntakeFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const describeStock = useStockAfterDose();
  const clock = useAppState((state) => state.clock);
  const today = useAppState((state) => state.today);
  // `initialIntake` can follow the clock, so it is read once.
  const [initial] = useState({
    amountText: formatNumber(initialIntake.amount),
    at: initialIntake.at,
  });
  const [amountText, setAmountText] = useState(initial.amountText);
  const [at, setAt] = useState(initial.at);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const parsed = parseAmount(amountText);
  const amount = 'value' in parsed ? parsed.value : null;
  const isEdited = !isEqual({ amountText, at }, initial);
  const isInFuture = isIntakeInFuture(at, clock);

  function submit(): void {
    setIsSubmitted(true);
    if (amount !== null && !isInFuture) onSubmit({ amount, at });
  }

  return (
    <View style={styles.form}>
      {isEdited && <UnsavedInputGuard />}
      <TextField
        label={t('dose.intake.amount')}
        value={amountText}
        onChangeText={setAmountText}
        inputMode="decimal"
        selectTextOnFocus
        suffix={t(`common.unit.${unit}`, { count: toUnits(amount ?? 0) })}
        hint={amount !== null && stock !== null ? describeStock(stock - amount, unit) : undefined}
        error={isSubmitted && 'error' in parsed ? t(`common.quantityError.${parsed.error}`) : null}
      />
      <EqualColumns>
        <DateTimeField
          mode="date"
          label={t('dose.intake.date')}
          value={at.date}
          maximumDate={today}
          onChange={(date) => setAt({ ...at, date })}
        />
        <DateTimeField
          mode="time"
          label={t('dose.intake.time')}
          value={at.time}
          onChange={(time) => setAt({ ...at, time })}
          error={isInFuture ? t('dose.intake.futureError') : null}
        />
      </EqualColumns>
      <Button label={submitLabel} onPress={submit} style={styles.submit} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md }, submit: { marginTop: spacing.sm } });
