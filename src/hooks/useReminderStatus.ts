import type { AppState } from '../store/appState';
import { useAppState } from './useAppStore';

export type ReminderStatus = 'checking' | 'blocked' | 'failed' | 'inexact' | 'ready';

function selectReminderStatus({ permissions, hasReminderError }: AppState): ReminderStatus {
  if (permissions === null) return hasReminderError ? 'failed' : 'checking';
  if (permissions.notifications !== 'granted' || permissions.isChannelEnabled === false) {
    return 'blocked';
  }
  if (hasReminderError) return 'failed';
  return permissions.canScheduleExactAlarms === false ? 'inexact' : 'ready';
}

/** The most serious thing that keeps reminders from arriving on time, or `ready`. */
export function useReminderStatus(): ReminderStatus {
  return useAppState(selectReminderStatus);
}
