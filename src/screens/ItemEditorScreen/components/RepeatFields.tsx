import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../../components/DateTimeField';
import { EqualColumns } from '../../../components/EqualColumns';
import { SelectableChip } from '../../../components/SelectableChip';
import { WrapRow } from '../../../components/WrapRow';
import { PATTERN_TYPES } from '../../../domain/scheduleForm';
import { useItemField } from '../itemFormContext';
import { ErrorAnchor } from './FormScrollView';
import { FormTextField } from './FormTextField';
import { WeekdayPicker } from './WeekdayPicker';

const INTEGER_INPUT = { inputMode: 'numeric', selectTextOnFocus: true } as const;

/** The pattern and dates of the schedule row at `index`. */
export function RepeatFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const pattern = `schedules.${index}.pattern` as const;
  const type = useItemField(`${pattern}.type`, [pattern]);
  const startDate = useItemField(`schedules.${index}.startDate`, [`schedules.${index}.endDate`]);
  const endDate = useItemField(`schedules.${index}.endDate`);

  return (
    <>
      <WrapRow role="radiogroup" aria-label={t('itemEditor.schedule.repeat')}>
        {PATTERN_TYPES.map((value) => (
          <SelectableChip
            key={value}
            role="radio"
            label={t(`itemEditor.schedule.pattern.${value}`)}
            isSelected={value === type.value}
            onPress={() => type.onChange(value)}
          />
        ))}
      </WrapRow>
      {type.value === 'weekdays' && <WeekdayPicker index={index} />}
      {type.value === 'interval' && (
        <FormTextField
          {...INTEGER_INPUT}
          name={`${pattern}.intervalDays`}
          label={t('itemEditor.schedule.intervalDays')}
          suffix={t('itemEditor.schedule.daysSuffix')}
        />
      )}
      {type.value === 'monthly' && (
        <FormTextField
          {...INTEGER_INPUT}
          name={`${pattern}.dayOfMonth`}
          label={t('itemEditor.schedule.dayOfMonth')}
          hint={t('itemEditor.schedule.dayOfMonthHint')}
        />
      )}
      {type.value === 'cycle' && (
        <EqualColumns>
          <FormTextField
            {...INTEGER_INPUT}
            name={`${pattern}.daysOn`}
            label={t('itemEditor.schedule.daysOn')}
          />
          <FormTextField
            {...INTEGER_INPUT}
            name={`${pattern}.daysOff`}
            label={t('itemEditor.schedule.daysOff')}
          />
        </EqualColumns>
      )}
      <ErrorAnchor isInvalid={endDate.error !== null}>
        <EqualColumns>
          <DateTimeField
            mode="date"
            label={t('itemEditor.schedule.startDate')}
            value={startDate.value}
            onChange={startDate.onChange}
          />
          <DateTimeField
            mode="date"
            label={t('itemEditor.schedule.endDate')}
            placeholder={t('itemEditor.schedule.noEndDate')}
            value={endDate.value}
            error={endDate.error}
            minimumDate={startDate.value}
            onChange={endDate.onChange}
            onClear={() => endDate.onChange(null)}
          />
        </EqualColumns>
      </ErrorAnchor>
    </>
  );
}
