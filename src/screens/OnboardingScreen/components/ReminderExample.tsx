import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { WrapRow } from '../../../components/WrapRow';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { BUTTON_ACTIONS } from '../../../platform/reminderScheduler';
import { FLOATING_SHADOW, spacing } from '../../../theme';
import { createExampleDoses } from '../exampleDoses';

/** A drawing of a reminder, which shows the effect of the switch under it. */
export function ReminderExample(): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatTime } = useFormatter();
  const { updateSettings } = useActions();
  const isPrivate = useAppState((state) => state.settings.privateReminders);
  const [dose] = createExampleDoses();
  return (
    <>
      <Card aria-hidden style={styles.notification}>
        <View style={styles.row}>
          <IconTile icon={BellRing} tone="accent" />
          <View style={styles.texts}>
            <Text variant="name">
              {isPrivate ? t('notifications.privateTitle') : dose.itemName}
            </Text>
            <Text variant="detail" color="secondary">
              {t('notifications.doseAt', {
                quantity: formatQuantity(dose.amount, dose.unit),
                time: formatTime(dose.timeOfDay),
              })}
            </Text>
          </View>
        </View>
        <WrapRow style={styles.actions}>
          {BUTTON_ACTIONS.map((action) => (
            <Text key={action} variant="detail" weight="semiBold" color="accent">
              {t(`notifications.action.${action}`)}
            </Text>
          ))}
        </WrapRow>
      </Card>
      <ListGroup>
        <SwitchRow
          icon={EyeOff}
          tone="violet"
          title={t('onboarding.reminders.privateTitle')}
          description={t('onboarding.reminders.privateDescription')}
          value={isPrivate}
          onChange={(privateReminders) => updateSettings({ privateReminders })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  notification: { marginBottom: spacing.lg, boxShadow: FLOATING_SHADOW },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { justifyContent: 'space-around', columnGap: spacing.lg },
});
