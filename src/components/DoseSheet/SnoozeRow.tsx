import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SNOOZE_MINUTES, type SnoozeMinutes } from '../../domain/reminderCandidates';
import { useActions } from '../../hooks/useAppStore';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { ListRow } from '../ListRow';
import { SelectableChip } from '../SelectableChip';
import { WrapRow } from '../WrapRow';

interface SnoozeRowProps {
  doseId: string;
  onSnoozed(): void;
}

export function SnoozeRow({ doseId, onSnoozed }: SnoozeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const actions = useActions();

  function snooze(minutes: SnoozeMinutes): void {
    if (!actions.snoozeDose(doseId, minutes).ok) return;
    actions.showSnackbar({ message: t('dose.feedback.snoozed', { count: minutes }) });
    onSnoozed();
  }

  return (
    <View>
      <ListRow
        icon={AlarmClock}
        tone="warning"
        title={t('dose.sheet.snooze')}
        description={t('dose.sheet.snoozeDescription')}
      />
      <WrapRow style={styles.options}>
        {SNOOZE_MINUTES.map((minutes) => (
          <SelectableChip
            key={minutes}
            role="button"
            label={t('dose.sheet.snoozeMinutes', { count: minutes })}
            accessibilityLabel={t('dose.sheet.snoozeFor', { count: minutes })}
            onPress={() => snooze(minutes)}
          />
        ))}
      </WrapRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  options: {
    marginTop: -spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: isLargeText ? 0 : sizes.touchTarget,
  },
}));
