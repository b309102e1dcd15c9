import type { AppLifecycle } from '../../src/platform/platform';
import { createEmitter } from './emitter';

export interface ManualLifecycle extends AppLifecycle {
  enterForeground(): void;
  isSplashScreenHidden(): boolean;
  removeForegroundListeners(): void;
}

export function createManualLifecycle(): ManualLifecycle {
  const foregroundEvents = createEmitter();
  let isHidden = false;
  return {
    onForeground: foregroundEvents.subscribe,
    enterForeground: foregroundEvents.emit,
    removeForegroundListeners: foregroundEvents.removeAllListeners,
    hideSplashScreen() {
      isHidden = true;
    },
    isSplashScreenHidden: () => isHidden,
  };
}
