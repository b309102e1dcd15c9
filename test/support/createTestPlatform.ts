import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';

import { createDatabaseFile, type DatabaseFile } from '../../dev/standIns/databaseFile';
import {
  createManualClock,
  parseLocalTime,
  type LocalTimeText,
  type ManualClock,
} from '../../dev/standIns/manualClock';
import { createManualLifecycle, type ManualLifecycle } from '../../dev/standIns/manualLifecycle';
import {
  createMemoryFileExporter,
  type MemoryFileExporter,
} from '../../dev/standIns/memoryFileExporter';
import { createMemoryScheduler, type MemoryScheduler } from '../../dev/standIns/memoryScheduler';
import { createMemoryTokenStore, type MemoryTokenStore } from '../../dev/standIns/memoryTokenStore';
import { createNetwork, offlineAdapter, type Network } from '../../dev/standIns/network';
import { REGIONAL_FORMATS } from '../../dev/standIns/regionalFormats';
import type { RegionalFormat } from '../../src/domain/settings';
import type { ReminderPermissions } from '../../src/platform/reminderScheduler';
import type { Platform } from '../../src/platform/platform';

export interface TestPlatformOptions {
  /** Default: `2027-01-14 07:00`, a Thursday. */
  localTime?: LocalTimeText;
  /** Default: `Europe/London`. */
  timeZone?: string;
  /** Default: en-GB, 24-hour clock, weeks from Monday. */
  regionalFormat?: Partial<RegionalFormat>;
  /** Default: everything granted. */
  permissions?: Partial<ReminderPermissions>;
  databaseBytes?: Uint8Array;
  /** Default: every request fails as if offline. */
  apiAdapter?: AxiosAdapter;
  /** Default: none, because logic tests do not load React Native. `renderApp` hands one in. */
  DateTimePicker?: Platform['DateTimePicker'];
}

/** A `Platform` whose stand-ins keep their test controls. */
export interface TestPlatform extends Platform {
  clock: ManualClock;
  scheduler: MemoryScheduler;
  lifecycle: ManualLifecycle;
  tokenStore: MemoryTokenStore;
  fileExporter: MemoryFileExporter;
  databaseFile: DatabaseFile;
  network: Network;
  /**
   * Disconnects the running app from the device. The data and the notifications stay, and a new
   * store on this platform is a cold start.
   */
  closeApp(): void;
}

function MissingDateTimePicker(): never {
  throw new Error(
    'Use renderApp, or pass DateTimePicker: TestDateTimePicker to createTestPlatform',
  );
}

export async function createTestPlatform(options: TestPlatformOptions = {}): Promise<TestPlatform> {
  const { localTime = '2027-01-14 07:00', timeZone = 'Europe/London' } = options;
  const databaseFile = await createDatabaseFile(options.databaseBytes);
  const clock = createManualClock({ now: parseLocalTime(localTime, timeZone), timeZone });
  const lifecycle = createManualLifecycle();
  const network = createNetwork(options.apiAdapter ?? offlineAdapter);
  const scheduler = createMemoryScheduler(clock);
  scheduler.setPermissions({ notifications: 'granted', ...options.permissions });

  return {
    clock,
    scheduler,
    lifecycle,
    databaseFile,
    network,
    openDatabase: databaseFile.open,
    tokenStore: createMemoryTokenStore(),
    fileExporter: createMemoryFileExporter(),
    api: { baseUrl: 'https://api.dosekeep.test', hasNativeGzip: false, adapter: network.adapter },
    DateTimePicker: options.DateTimePicker ?? MissingDateTimePicker,
    readRegionalFormat: () => ({ ...REGIONAL_FORMATS['en-GB'], ...options.regionalFormat }),
    createId: () => randomUUID(),
    playHapticTick: () => {},
    moveScreenReaderFocus: () => {},
    setNativeColorScheme: () => {},
    appVersion: '1.0.0',
    closeApp() {
      clock.removeTickListeners();
      lifecycle.removeForegroundListeners();
      scheduler.removeHandler();
    },
  };
}
