import { selectItems } from '../db/items';
import { getToday } from '../domain/timeZone';
import type { Database } from '../platform/database';
import type { Platform } from '../platform/platform';
import { catchUp } from './catchUp';
import type { WriteContext } from './context';

/**
 * Runs catch-up and then `write` in one transaction, so that a write never changes the outcome of an
 * earlier dose. `write` must be synchronous.
 */
export function runWrite<Value>(
  database: Database,
  platform: Pick<Platform, 'clock' | 'createId'>,
  write: (context: WriteContext) => Value,
): Value {
  const clock = platform.clock.read();
  const today = getToday(clock);
  let value!: Value;
  database.withTransactionSync(() => {
    const context = {
      database,
      clock,
      today,
      createId: platform.createId,
      initialItems: selectItems(database),
    };
    catchUp(context);
    value = write(context);
  });
  return value;
}
