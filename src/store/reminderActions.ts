import { i18n } from '../i18n/i18n';
import type { SystemSetting } from '../platform/reminderScheduler';
import type { StoreCore } from './storeCore';

const TEST_REMINDER_DELAY_SECONDS = 5;

/** None of these rejects. The outcome shows in `permissions` and `hasReminderError`. */
export interface ReminderActions {
  requestPermission(): Promise<void>;
  openSystemSetting(setting: SystemSetting): Promise<void>;
  /** Schedules the whole reminder window again. */
  rescheduleReminders(): Promise<void>;
  sendTestReminder(): Promise<void>;
}

export function createReminderActions({ state, platform, reminders }: StoreCore): ReminderActions {
  const { scheduler } = platform;

  function reportSystemError(error: unknown): void {
    console.error('Opening a system prompt or setting failed', error);
    state.setState({ snackbar: { message: i18n.t('common.systemSettingFailed') } });
  }

  return {
    async requestPermission() {
      await scheduler.requestPermission().catch(reportSystemError);
      await reminders.sync('all');
    },
    openSystemSetting: (setting) => scheduler.openSystemSetting(setting).catch(reportSystemError),
    rescheduleReminders: () => reminders.sync('all'),
    async sendTestReminder() {
      const count = TEST_REMINDER_DELAY_SECONDS;
      await reminders.scheduleTestReminder(platform.clock.read().now + count * 1000);
      if (state.getState().hasReminderError) return;
      state.setState({ snackbar: { message: i18n.t('reminderCheck.test.sent', { count }) } });
    },
  };
}
