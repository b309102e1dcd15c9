import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Intake } from '../../domain/doseTransition';
import type { ItemWithRelations } from '../../domain/item';
import type { Hundredths } from '../../domain/quantity';
import { toLocalDateTime } from '../../domain/timeZone';
import { useActions, useAppState, usePlatform, useQueries } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { IntakeForm } from '../IntakeForm';
import { RecentIntakeSummary } from './RecentIntakeSummary';

const ONE_UNIT: Hundredths = 100;

interface ExtraDoseFormProps {
  item: ItemWithRelations;
  onLogged(): void;
}

export function ExtraDoseForm({ item, onLogged }: ExtraDoseFormProps): ReactElement {
  const { t } = useTranslation();
  const actions = useActions();
  const platform = usePlatform();
  const { formatQuantity } = useFormatter();
  const { now, timeZone } = useAppState((state) => state.clock);
  const queries = useQueries();
  const recentIntake = useMemo(() => queries.getRecentIntake(item.id), [queries, item.id]);
  const initialAmount = recentIntake.lastDose?.amount ?? item.schedules[0]?.amount ?? ONE_UNIT;
  const isLogged = useRef(false);

  function logDose(intake: Intake): void {
    // A second tap can arrive before the sheet has closed.
    if (isLogged.current) return;
    const result = actions.logExtraDose(item.id, intake);
    if (!result.ok) return;
    isLogged.current = true;
    platform.playHapticTick();
    actions.showSnackbar({
      message: t('dose.feedback.logged', {
        name: item.name,
        quantity: formatQuantity(intake.amount, item.unit),
      }),
      action: {
        label: t('common.undo'),
        onPress: () => actions.recordDoses([result.value], 'undo'),
      },
    });
    onLogged();
  }

  return (
    <>
      <RecentIntakeSummary intake={recentIntake} unit={item.unit} />
      <IntakeForm
        initialIntake={{ amount: initialAmount, at: toLocalDateTime(now, timeZone) }}
        unit={item.unit}
        stock={item.quantity}
        submitLabel={t('dose.extra.submit')}
        onSubmit={logDose}
      />
    </>
  );
}
