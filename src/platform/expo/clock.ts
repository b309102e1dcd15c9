import { getCalendars } from 'expo-localization';

import { MINUTE_MS } from '../../domain/time';
import type { Clock } from '../platform';

export const clock: Clock = {
  // Hermes caches the local zone for the life of the process, so the zone is read natively each time.
  // The library's type allows `null` for the web only.
  read: () => ({ now: Date.now(), timeZone: getCalendars()[0].timeZone ?? 'UTC' }),

  onTick(listener) {
    let timeoutId: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
      timeoutId = setTimeout(() => {
        scheduleTick();
        listener();
      }, delayMs);
    }
    scheduleTick();
    return () => clearTimeout(timeoutId);
  },
};
