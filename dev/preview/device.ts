import { getAdapter } from 'axios';

import { version } from '../../package.json';
import type { Platform } from '../../src/platform/platform';
import { BrowserDateTimePicker } from '../standIns/BrowserDateTimePicker';
import { createDatabaseFile } from '../standIns/databaseFile';
import { downloadExporter } from '../standIns/downloadExporter';
import { createManualLifecycle, type ManualLifecycle } from '../standIns/manualLifecycle';
import { createMemoryScheduler, type MemoryScheduler } from '../standIns/memoryScheduler';
import { createMemoryTokenStore } from '../standIns/memoryTokenStore';
import { createNetwork } from '../standIns/network';
import { REGIONAL_FORMATS } from '../standIns/regionalFormats';
import { startRunningClock, type RunningClock } from '../standIns/runningClock';
import { saveDeviceState, type DeviceSettings, type DeviceState } from './deviceState';

/** A simulated phone that saves its state after every change. */
export interface Device extends Platform {
  clock: RunningClock;
  scheduler: MemoryScheduler;
  lifecycle: ManualLifecycle;
  getSettings(): DeviceSettings;
  /** A new `apiUrl` applies from the next start. */
  updateSettings(update: Partial<DeviceSettings>): void;
  exportState(): DeviceState;
  stop(): void;
}

export async function startDevice(initialState: DeviceState): Promise<Device> {
  const databaseFile = await createDatabaseFile(initialState.databaseBytes);
  const clock = startRunningClock(initialState.clock);
  const scheduler = createMemoryScheduler(clock, initialState.scheduler);
  const tokenStore = createMemoryTokenStore(initialState.token);
  const network = createNetwork(getAdapter('xhr'));
  let { settings } = initialState;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function exportState(): DeviceState {
    return {
      settings,
      clock: clock.getSetting(),
      scheduler: scheduler.state.getState(),
      token: tokenStore.state.getState().token,
      databaseBytes: databaseFile.exportBytes(),
    };
  }

  // The timer runs after the current transaction, and merges a burst of changes into one save.
  function scheduleSave(): void {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => void saveDeviceState(exportState()));
  }

  function updateSettings(update: Partial<DeviceSettings>): void {
    settings = { ...settings, ...update };
    network.setOnline(settings.isOnline);
    databaseFile.setOpenFailure(settings.isDatabaseFailing);
    scheduleSave();
  }

  updateSettings(settings);
  const subscriptions = [
    databaseFile.onWrite(scheduleSave),
    clock.onTick(scheduleSave),
    scheduler.state.subscribe(scheduleSave),
    tokenStore.state.subscribe(scheduleSave),
  ];

  return {
    clock,
    scheduler,
    tokenStore,
    lifecycle: createManualLifecycle(),
    openDatabase: databaseFile.open,
    fileExporter: downloadExporter,
    api: { baseUrl: settings.apiUrl, hasNativeGzip: false, adapter: network.adapter },
    DateTimePicker: BrowserDateTimePicker,
    readRegionalFormat: () => REGIONAL_FORMATS[settings.region],
    createId: () => crypto.randomUUID(),
    playHapticTick: () => {},
    moveScreenReaderFocus: () => {},
    setNativeColorScheme: () => {},
    appVersion: version,
    getSettings: () => settings,
    updateSettings,
    exportState,
    stop() {
      clock.stop();
      clearTimeout(saveTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
