import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { patternSchema } from '../../../domain/scheduleForm';
import { useFormatter } from '../../../hooks/useFormatter';
import { useScheduleDates } from '../../../hooks/useScheduleDates';
import { spacing } from '../../../theme';
import { useItemControl } from '../itemFormContext';

interface RepeatToggleProps {
  index: number;
  isOpen: boolean;
  onPress(): void;
}

/** Summarizes a row's pattern and dates, and shows or hides their fields. */
export function RepeatToggle({ index, isOpen, onPress }: RepeatToggleProps): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormatter();
  const row = useWatch({ control: useItemControl(), name: `schedules.${index}` });
  const { start, end } = useScheduleDates(row);
  const pattern = patternSchema.safeParse(row.pattern).data;
  const patternText = pattern
    ? formatPattern(pattern)
    : t(`itemEditor.schedule.pattern.${row.pattern.type}`);
  const datesText = ['', start, ...(end ? [end] : [])].join(' · ');

  return (
    <Touchable
      aria-label={t('components.labelledValue', {
        label: t('itemEditor.schedule.repeat'),
        value: patternText + datesText,
      })}
      aria-expanded={isOpen}
      onPress={() => onPress()}
      style={styles.toggle}
    >
      <Text variant="detail" color="secondary" style={styles.summary}>
        <Text variant="detail" weight="semiBold" color="accent">
          {patternText}
        </Text>
        {datesText}
      </Text>
      <Icon icon={isOpen ? ChevronUp : ChevronDown} color="accent" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  summary: { flexShrink: 1 },
});
