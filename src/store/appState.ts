import type { ItemSummary } from '../domain/forecast';
import type { Category } from '../domain/item';
import type { RegionalFormat, Settings } from '../domain/settings';
import type { ClockReading, LocalDate } from '../domain/time';
import type { ReminderPermissions } from '../platform/reminderScheduler';
import type { NavigationRequest } from '../services/applyNotificationResponse';
import type { ReminderCoverage } from '../services/reminders/planNotifications';
import type { Queries } from './queries';

export type { NavigationRequest };

export interface Snackbar {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface AppState {
  /** `failed`: the database could not be opened or migrated. `actions.start` tries again. */
  status: 'loading' | 'ready' | 'failed';
  /** Updated every minute and after every write. */
  clock: ClockReading;
  today: LocalDate;
  settings: Settings;
  /** The phone's format with the overrides of `settings` applied. */
  regionalFormat: RegionalFormat;
  items: ItemSummary[];
  categories: Category[];
  /** Replaced whenever a result may have changed, so it serves as a memo dependency. `null` until ready. */
  queries: Queries | null;
  /** The category that Today, Items and Calendar show; `null` shows all. */
  categoryFilter: string | null;
  /** Both are `null` until the first reminder sync. */
  permissions: ReminderPermissions | null;
  reminderCoverage: ReminderCoverage | null;
  /** The last reminder sync failed. It is retried every minute. */
  hasReminderError: boolean;
  snackbar: Snackbar | null;
  /** The screen that a tapped notification opens. The navigator clears it. */
  navigationRequest: NavigationRequest | null;
}
