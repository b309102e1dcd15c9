import type { Settings } from '../../src/domain/settings';
import type { NotificationAction, ReminderPermissions } from '../../src/platform/reminderScheduler';
import type { AppState } from '../../src/store/appState';
import type { SampleName } from '../sampleData/samples';
import type { LocalTimeText } from '../standIns/manualClock';
import type { SchedulerState } from '../standIns/memoryScheduler';
import type { Region } from '../standIns/regionalFormats';
import type { DeviceSettings } from './deviceState';

export interface PreviewStatus extends DeviceSettings, SchedulerState {
  localTime: LocalTimeText;
  timeZone: string;
}

/** Drives the simulated phone, for the dev panel and for Playwright. */
export interface PreviewControls {
  getStatus(): PreviewStatus;
  setLocalTime(localTime: LocalTimeText): void;
  advanceMinutes(minuteCount: number): void;
  /** Keeps the instant. This and the next two are changes in the system settings, so they foreground the app. */
  setTimeZone(timeZone: string): void;
  setRegion(region: Region): void;
  setPermissions(permissions: Partial<ReminderPermissions>): void;
  setPromptAnswer(promptAnswer: SchedulerState['promptAnswer']): void;
  setOnline(isOnline: boolean): void;
  /** Affects the next attempt to open the database, such as `restartApp` or the app's Retry. */
  setDatabaseFailure(isDatabaseFailing: boolean): void;
  /** Changes the app's own settings, also during onboarding. */
  updateAppSettings(changes: Partial<Settings>): void;
  /** Shows a state that only a fault causes. It lasts until the app's next write or clock tick. */
  overrideAppState(state: Partial<AppState>): void;
  pressButton(notificationId: string, action: NotificationAction): Promise<void>;
  /** Restarts the app. */
  setApiUrl(apiUrl: string): Promise<void>;
  /** Reinstalls the app with a history that ends at the current time. */
  loadSampleData(name: SampleName): Promise<void>;
  /** A cold start. With `localTime`, the app stays closed until that time. */
  restartApp(localTime?: LocalTimeText): Promise<void>;
  /** Deletes the app's data, token, notifications and permissions. Keeps the clock and settings. */
  reinstallApp(): Promise<void>;
  /** Reinstalls the app and restores the real time and the default settings. */
  resetDevice(): Promise<void>;
  /** Resolves when a page reload can lose nothing. */
  saveState(): Promise<void>;
}

declare global {
  interface Window {
    /** Set once the app has started. */
    preview?: PreviewControls;
  }
}
