import type { Instant } from '../domain/time';
import type { Database } from '../platform/database';
import { upsertRow } from './rows';

export interface RefillAlertState {
  itemId: string;
  /** `null` while the alert is armed. */
  lastAlertedAt: Instant | null;
  /** The fire time of an alert that is scheduled ahead. */
  scheduledFor: Instant | null;
}

export function selectRefillAlertStates(database: Database): RefillAlertState[] {
  return database.getAllSync('SELECT * FROM refill_alert_states', []);
}

export function updateRefillAlertState(
  database: Database,
  state: Pick<RefillAlertState, 'itemId'> & Partial<RefillAlertState>,
): void {
  upsertRow<Record<string, string | number | null>>(database, 'refill_alert_states', state, [
    'itemId',
  ]);
}

/** Counts each alert that was scheduled for `now` or earlier as sent. */
export function markElapsedAlertsSent(database: Database, now: Instant): void {
  database.runSync(
    `UPDATE refill_alert_states SET lastAlertedAt = scheduledFor, scheduledFor = NULL
     WHERE scheduledFor <= ?`,
    [now],
  );
}
