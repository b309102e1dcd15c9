import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo, Appearance, Platform as NativePlatform } from 'react-native';

import type { Platform } from '../platform';
import { readApiConfig } from './apiConfig';
import { clock } from './clock';
import { openDatabase } from './database';
import { fileExporter } from './fileExporter';
import { playHapticTick } from './haptics';
import { createLifecycle } from './lifecycle';
import { createReminderScheduler, type ExpoReminderScheduler } from './notifications/scheduler';
import { AndroidDateTimePicker } from './picker/AndroidDateTimePicker';
import { IosDateTimePicker } from './picker/IosDateTimePicker';
import { readRegionalFormat } from './regionalFormat';
import { tokenStore } from './tokenStore';

interface ExpoPlatform extends Platform {
  scheduler: ExpoReminderScheduler;
}

export function createExpoPlatform(): ExpoPlatform {
  return {
    openDatabase,
    scheduler: createReminderScheduler(),
    clock,
    lifecycle: createLifecycle(),
    tokenStore,
    fileExporter,
    api: readApiConfig(),
    DateTimePicker: NativePlatform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    readRegionalFormat,
    createId: randomUUID,
    playHapticTick,
    moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    setNativeColorScheme: (colorScheme) =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
