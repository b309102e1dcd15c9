import type { Instant } from '../domain/time';
import type { Database } from '../platform/database';

/** Returns false if `responseId` already has a receipt. */
export function insertReceipt(
  database: Database,
  responseId: string,
  receivedAt: Instant,
): boolean {
  const { changes } = database.runSync(
    'INSERT INTO response_receipts VALUES (?, ?) ON CONFLICT DO NOTHING',
    [responseId, receivedAt],
  );
  return changes > 0;
}

export function deleteReceiptsBefore(database: Database, instant: Instant): void {
  database.runSync('DELETE FROM response_receipts WHERE receivedAt < ?', [instant]);
}
