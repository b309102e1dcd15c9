import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { DateTimePicker } from '../../../components/DateTimePicker';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getDayPeriod } from '../../../domain/schedule';
import { findTimePreset } from '../../../domain/scheduleForm';
import type { TimeOfDay } from '../../../domain/time';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import { createThemedStyles, spacing } from '../../../theme';
import { useItemControl, useItemField } from '../itemFormContext';
import { useDisclosure } from '../useDisclosure';
import { AmountStepper } from './AmountStepper';
import { ErrorAnchor } from './FormScrollView';
import { RepeatFields } from './RepeatFields';
import { RepeatToggle } from './RepeatToggle';

function DuplicateTimeWarning({ time }: { time: string }): ReactElement {
  const { t } = useTranslation();
  const title = t('itemEditor.schedule.duplicateTime', { time });
  useAnnouncement(title);
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={title}
      message={t('itemEditor.schedule.duplicateTimeMessage')}
    />
  );
}

interface ScheduleCardProps {
  index: number;
  isDuplicate: boolean;
  onRemove(): void;
}

export function ScheduleCard({ index, isDuplicate, onRemove }: ScheduleCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const row = `schedules.${index}` as const;
  const unit = useWatch({ control: useItemControl(), name: 'unit' });
  const timeOfDay = useItemField(`${row}.timeOfDay`);
  const preset = useItemField(`${row}.label`);
  const amount = useItemField(`${row}.amount`);
  const repeat = useDisclosure([`${row}.pattern`, `${row}.endDate`]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = formatTime(timeOfDay.value);
  const timeLabel = t('itemEditor.schedule.time');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function changeTime(value: TimeOfDay): void {
    setIsPickerOpen(false);
    if (value === timeOfDay.value) return;
    timeOfDay.onChange(value);
    preset.onChange(findTimePreset(value));
  }

  return (
    <Card role="group" aria-label={t('itemEditor.schedule.group', { time })} style={styles.card}>
      <ErrorAnchor isInvalid={amount.error !== null} style={styles.doseRow}>
        <Touchable
          aria-label={t('components.labelledValue', { label: timeLabel, value: time })}
          onPress={openPicker}
          style={styles.timeButton}
        >
          <View style={styles.timeRow}>
            <Text variant="sheetTitle" isTabular>
              {time}
            </Text>
            <Icon icon={Pencil} color="accent" size={15} />
          </View>
          <Text variant="caption" color="secondary">
            {t(`common.period.${getDayPeriod(timeOfDay.value)}`)}
          </Text>
        </Touchable>
        <AmountStepper
          text={amount.value}
          unit={unit}
          error={amount.error}
          onChange={amount.onChange}
        />
      </ErrorAnchor>
      {amount.error !== null && <FieldError message={amount.error} />}
      {isDuplicate && <DuplicateTimeWarning time={time} />}
      <View style={styles.repeatRow}>
        <RepeatToggle index={index} isOpen={repeat.isOpen} onPress={repeat.toggle} />
        <IconButton
          icon={Trash}
          color="secondary"
          label={t('itemEditor.schedule.remove', { time })}
          onPress={onRemove}
        />
      </View>
      {repeat.isOpen && <RepeatFields index={index} />}
      {isPickerOpen && (
        <DateTimePicker
          title={timeLabel}
          mode="time"
          value={timeOfDay.value}
          onConfirm={changeTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: { paddingTop: spacing.md },
  doseRow: isLargeText
    ? { gap: spacing.sm }
    : {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        rowGap: spacing.sm,
        marginRight: -spacing.xs,
      },
  timeButton: { flexGrow: 1, justifyContent: 'center' },
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  repeatRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.xs,
    marginBottom: -spacing.md,
    paddingTop: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
