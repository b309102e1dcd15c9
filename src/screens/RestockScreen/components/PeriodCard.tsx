import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/DateTimeField';
import { DateTimePicker } from '../../../components/DateTimePicker';
import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { addDays, addMonths, getLaterDate } from '../../../domain/localDate';
import type { LocalDate } from '../../../domain/time';
import { useAppState } from '../../../hooks/useAppStore';

const DAY_COUNTS = [30, 60, 90] as const;
const MAX_MONTH_COUNT = 24;

export type RestockPeriod = { dayCount: number } | { untilDate: LocalDate };

/** A day count includes today, as days left does. */
export function getUntilDate(period: RestockPeriod, today: LocalDate): LocalDate {
  return 'dayCount' in period
    ? addDays(today, period.dayCount - 1)
    : getLaterDate(period.untilDate, today);
}

interface PeriodCardProps {
  period: RestockPeriod;
  onChange(period: RestockPeriod): void;
}

export function PeriodCard({ period, onChange }: PeriodCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useAppState((state) => state.today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateProps = {
    mode: 'date',
    value: getUntilDate(period, today),
    minimumDate: today,
    maximumDate: addMonths(today, MAX_MONTH_COUNT),
  } as const;

  function selectDate(untilDate: LocalDate): void {
    setIsPickerOpen(false);
    onChange({ untilDate });
  }

  return (
    <Card>
      <Field label={t('restock.period')}>
        <SegmentedControl<number | null>
          label={t('restock.period')}
          options={[
            ...DAY_COUNTS.map((count) => ({ value: count, label: t('common.days', { count }) })),
            { value: null, label: t('restock.customDate') },
          ]}
          value={'dayCount' in period ? period.dayCount : null}
          onChange={(dayCount) =>
            dayCount === null ? setIsPickerOpen(true) : onChange({ dayCount })
          }
        />
      </Field>
      {'untilDate' in period && (
        <DateTimeField {...dateProps} label={t('restock.untilDate')} onChange={selectDate} />
      )}
      {isPickerOpen && (
        <DateTimePicker
          {...dateProps}
          title={t('restock.untilDate')}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
