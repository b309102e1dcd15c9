import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

import type { RegionalFormat, Settings } from '../domain/settings';
import type { ClockReading, LocalDate } from '../domain/time';
import type { Database } from './database';
import type { ReminderScheduler } from './reminderScheduler';

export type Unsubscribe = () => void;

export interface Clock {
  read(): ClockReading;
  /** Calls `listener` at the start of every minute while the app runs. */
  onTick(listener: () => void): Unsubscribe;
}

export interface AppLifecycle {
  onForeground(listener: () => void): Unsubscribe;
  hideSplashScreen(): void;
}

export interface TokenStore {
  /** Rejects while an iPhone is locked. A rejection does not mean that there is no token. */
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Each method opens the system share sheet. The file methods delete the previous export first. */
export interface FileExporter {
  sharePdf(file: { fileName: string; html: string; paperSize: 'a4' | 'letter' }): Promise<void>;
  shareWorkbook(file: { fileName: string; bytes: Uint8Array }): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface ApiConfig {
  /** `null` in a build that has no server address. */
  baseUrl: string | null;
  /** True where the native HTTP stack compresses a string body sent with `Content-Encoding: gzip`. */
  hasNativeGzip: boolean;
  /** Replaces axios's default transport. */
  adapter?: AxiosAdapter;
}

export interface DateTimePickerProps {
  title: string;
  /** `value` is a `LocalDate` in `date` mode and a `TimeOfDay` in `time` mode. */
  mode: 'date' | 'time';
  value: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  format: RegionalFormat;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** Everything that the app needs from a device. Each entry point builds one. */
export interface Platform {
  /** Opens a new connection. Throws if the database cannot be opened. */
  openDatabase(): Database;
  scheduler: ReminderScheduler;
  clock: Clock;
  lifecycle: AppLifecycle;
  tokenStore: TokenStore;
  fileExporter: FileExporter;
  api: ApiConfig;
  /** A modal picker that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  readRegionalFormat(): RegionalFormat;
  /** Returns a random UUID. */
  createId(): string;
  playHapticTick(): void;
  moveScreenReaderFocus(view: HostInstance): void;
  /** Applies the theme setting to the system's own keyboards, pickers and share sheets. */
  setNativeColorScheme(colorScheme: Settings['colorScheme']): void;
  appVersion: string;
}
