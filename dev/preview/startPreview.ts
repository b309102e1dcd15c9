import { loadAsync as loadFonts } from 'expo-font';

import figtreeBold from '../../assets/fonts/Figtree-Bold.ttf';
import figtreeMedium from '../../assets/fonts/Figtree-Medium.ttf';
import figtreeRegular from '../../assets/fonts/Figtree-Regular.ttf';
import figtreeSemiBold from '../../assets/fonts/Figtree-SemiBold.ttf';
import { MINUTE_MS } from '../../src/domain/time';
import { toLocalDateTime } from '../../src/domain/timeZone';
import type { Platform } from '../../src/platform/platform';
import type { AppStore } from '../../src/store/appStore';
import { buildSampleDatabase } from '../sampleData/buildSampleDatabase';
import { SAMPLES } from '../sampleData/samples';
import { parseLocalTime, type LocalTimeText } from '../standIns/manualClock';
import { FRESH_SCHEDULER_STATE } from '../standIns/memoryScheduler';
import { startDevice, type Device } from './device';
import {
  FRESH_DEVICE_STATE,
  loadDeviceState,
  saveDeviceState,
  type DeviceState,
} from './deviceState';
import type { PreviewControls } from './previewControls';

const FONTS = {
  'Figtree-Regular': figtreeRegular,
  'Figtree-Medium': figtreeMedium,
  'Figtree-SemiBold': figtreeSemiBold,
  'Figtree-Bold': figtreeBold,
};

const FRESH_INSTALL = { scheduler: FRESH_SCHEDULER_STATE, token: null, databaseBytes: undefined };

/** Calls `launchApp` now and again on every restart, each time with a new platform. */
export async function startPreview(
  launchApp: (platform: Platform) => Promise<AppStore>,
): Promise<PreviewControls> {
  const [savedState] = await Promise.all([loadDeviceState(), loadFonts(FONTS)]);
  let device: Device = await startDevice(savedState);
  let store: AppStore = await launchApp(device);

  async function restart(update: Partial<DeviceState>): Promise<void> {
    device.stop();
    device = await startDevice({ ...device.exportState(), ...update });
    store = await launchApp(device);
  }

  function getOffsetMs(localTime: LocalTimeText): number {
    return parseLocalTime(localTime, device.clock.read().timeZone) - Date.now();
  }

  return {
    getStatus() {
      const { now, timeZone } = device.clock.read();
      const { date, time } = toLocalDateTime(now, timeZone);
      const localTime = `${date}T${time}`;
      return { ...device.getSettings(), ...device.scheduler.state.getState(), localTime, timeZone };
    },
    setLocalTime: (localTime) => device.clock.updateSetting({ offsetMs: getOffsetMs(localTime) }),
    advanceMinutes(minuteCount) {
      const offsetMs = device.clock.getSetting().offsetMs + minuteCount * MINUTE_MS;
      device.clock.updateSetting({ offsetMs });
    },
    setTimeZone(timeZone) {
      device.clock.updateSetting({ timeZone });
      device.lifecycle.enterForeground();
    },
    setRegion(region) {
      device.updateSettings({ region });
      device.lifecycle.enterForeground();
    },
    setPermissions(permissions) {
      device.scheduler.setPermissions(permissions);
      device.lifecycle.enterForeground();
    },
    setPromptAnswer: (promptAnswer) => device.scheduler.state.setState({ promptAnswer }),
    setOnline: (isOnline) => device.updateSettings({ isOnline }),
    setDatabaseFailure: (isDatabaseFailing) => device.updateSettings({ isDatabaseFailing }),
    updateAppSettings: (changes) => void store.actions.updateSettings(changes),
    overrideAppState: (state) => store.state.setState(state),
    async pressButton(notificationId, action) {
      await device.scheduler.pressButton(notificationId, action);
    },
    setApiUrl: (apiUrl) => restart({ settings: { ...device.getSettings(), apiUrl } }),
    async loadSampleData(name) {
      const databaseBytes = await buildSampleDatabase(SAMPLES[name], device);
      const permissions = {
        ...FRESH_SCHEDULER_STATE.permissions,
        notifications: 'granted' as const,
      };
      await restart({
        ...FRESH_INSTALL,
        databaseBytes,
        scheduler: { ...FRESH_SCHEDULER_STATE, permissions },
      });
    },
    restartApp(localTime) {
      const clock = device.clock.getSetting();
      return restart({ clock: localTime ? { ...clock, offsetMs: getOffsetMs(localTime) } : clock });
    },
    reinstallApp: () => restart(FRESH_INSTALL),
    resetDevice: () => restart(FRESH_DEVICE_STATE),
    saveState: () => saveDeviceState(device.exportState()),
  };
}
