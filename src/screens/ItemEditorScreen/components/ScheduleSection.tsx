import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { DateTimePicker } from '../../../components/DateTimePicker';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SelectableChip } from '../../../components/SelectableChip';
import { WrapRow } from '../../../components/WrapRow';
import { TIME_PRESETS } from '../../../domain/schedule';
import { createScheduleValues, DAY_PERIODS, hasDuplicateTime } from '../../../domain/scheduleForm';
import type { TimeOfDay } from '../../../domain/time';
import { useAppState } from '../../../hooks/useAppStore';
import { spacing } from '../../../theme';
import { useItemControl } from '../itemFormContext';
import { ScheduleCard } from './ScheduleCard';

const INITIAL_PICKER_TIME: TimeOfDay = '12:00';

export function ScheduleSection(): ReactElement {
  const { t } = useTranslation();
  const today = useAppState((state) => state.today);
  const control = useItemControl();
  const { fields, append, remove } = useFieldArray({ control, name: 'schedules' });
  const rows = useWatch({ control, name: 'schedules' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const unusedPeriods = DAY_PERIODS.filter(
    (period) => !rows.some(({ timeOfDay }) => timeOfDay === TIME_PRESETS[period]),
  );

  function addRow(timeOfDay: TimeOfDay): void {
    setIsPickerOpen(false);
    append(createScheduleValues(timeOfDay, today, rows.at(-1)), { shouldFocus: false });
  }

  return (
    <>
      <SectionHeader
        title={t('itemEditor.schedule.title')}
        trailing={
          <Button
            variant="text"
            icon={Plus}
            label={t('itemEditor.schedule.otherTime')}
            accessibilityLabel={t('itemEditor.schedule.addOtherTime')}
            onPress={() => setIsPickerOpen(true)}
            style={styles.otherTime}
          />
        }
      />
      {fields.length === 0 && (
        <ListGroup>
          <ListRow
            icon={CalendarOff}
            tone="neutral"
            title={t('itemEditor.schedule.none')}
            description={t('itemEditor.schedule.noneDescription')}
          />
        </ListGroup>
      )}
      {fields.map(({ id }, index) => (
        <ScheduleCard
          key={id}
          index={index}
          isDuplicate={hasDuplicateTime(rows, index)}
          onRemove={() => remove(index)}
        />
      ))}
      <WrapRow>
        {unusedPeriods.map((period) => {
          const label = t(`common.period.${period}`);
          return (
            <SelectableChip
              key={period}
              role="button"
              icon={Plus}
              isOnPanel
              label={label}
              accessibilityLabel={t('itemEditor.schedule.addPreset', { period: label })}
              onPress={() => addRow(TIME_PRESETS[period])}
            />
          );
        })}
      </WrapRow>
      {isPickerOpen && (
        <DateTimePicker
          title={t('itemEditor.schedule.time')}
          mode="time"
          value={INITIAL_PICKER_TIME}
          onConfirm={addRow}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  otherTime: { gap: spacing.xs, marginVertical: -spacing.sm, paddingHorizontal: 0 },
});
