import { get, set } from 'idb-keyval';

import { DEV_PORTS } from '../ports';
import { FRESH_SCHEDULER_STATE, type SchedulerState } from '../standIns/memoryScheduler';
import type { Region } from '../standIns/regionalFormats';
import type { ClockSetting } from '../standIns/runningClock';

const STORAGE_KEY = 'device';

/** What a reinstall of the app leaves unchanged, besides the clock. */
export interface DeviceSettings {
  region: Region;
  apiUrl: string;
  isOnline: boolean;
  isDatabaseFailing: boolean;
}

/** Everything that the simulated phone keeps across page loads. */
export interface DeviceState {
  settings: DeviceSettings;
  clock: ClockSetting;
  scheduler: SchedulerState;
  token: string | null;
  databaseBytes: Uint8Array | undefined;
}

export const FRESH_DEVICE_STATE: DeviceState = {
  settings: {
    region: 'en-GB',
    apiUrl: `http://localhost:${DEV_PORTS.api}`,
    isOnline: true,
    isDatabaseFailing: false,
  },
  clock: { offsetMs: 0, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
  scheduler: FRESH_SCHEDULER_STATE,
  token: null,
  databaseBytes: undefined,
};

export async function loadDeviceState(): Promise<DeviceState> {
  return (await get<DeviceState>(STORAGE_KEY)) ?? FRESH_DEVICE_STATE;
}

export function saveDeviceState(state: DeviceState): Promise<void> {
  return set(STORAGE_KEY, state);
}
