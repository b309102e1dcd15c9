import * as Notifications from 'expo-notifications';

import type { Instant } from '../../../domain/time';
import {
  BUTTON_ACTIONS,
  type NotificationAction,
  type NotificationResponseHandler,
} from '../../reminderScheduler';
import { listJournalEntries, type JournalEntry } from './responseJournal';

/** The fields of a press that are equal on every delivery path. */
interface Press {
  notificationId: string;
  actionIdentifier: string;
  /** `notification.date`: seconds on iOS, milliseconds on Android. Only compared, never converted. */
  deliveryDate: number;
}

function toPress({ actionIdentifier, notification }: Notifications.NotificationResponse): Press {
  return {
    notificationId: notification.request.identifier,
    actionIdentifier,
    deliveryDate: notification.date,
  };
}

function getResponseId({ notificationId, actionIdentifier, deliveryDate }: Press): string {
  return `${notificationId}|${deliveryDate}|${actionIdentifier}`;
}

function toAction(actionIdentifier: string): NotificationAction {
  return BUTTON_ACTIONS.find((action) => action === actionIdentifier) ?? 'open';
}

/** Leaves the last response alone if a newer press has replaced `responseId`. */
function clearLastResponse(responseId: string): void {
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse && getResponseId(toPress(lastResponse)) === responseId) {
    Notifications.clearLastNotificationResponse();
  }
}

async function deliverPress(
  handler: NotificationResponseHandler,
  press: Press,
  respondedAt: Instant,
): Promise<void> {
  const responseId = getResponseId(press);
  await handler({
    responseId,
    notificationId: press.notificationId,
    action: toAction(press.actionIdentifier),
    respondedAt,
  });
  clearLastResponse(responseId);
}

async function deliverJournalEntry(
  handler: NotificationResponseHandler,
  entry: JournalEntry,
): Promise<void> {
  await deliverPress(handler, entry, Math.round(entry.responseDate * 1000));
  entry.remove();
}

/**
 * Passes the journal's entries and then `response` to `handler`. The journal's copy of a press wins,
 * because it holds the time of the press and JavaScript may have been suspended since then.
 *
 * Every call to `handler` is made before the first `await`, so suspension cannot interrupt the
 * commits. A response that `handler` rejects stays stored, and the returned promise rejects.
 */
export async function deliverResponses(
  handler: NotificationResponseHandler,
  response: Notifications.NotificationResponse | null,
): Promise<void> {
  const entries = listJournalEntries();
  const deliveries = entries.map((entry) => deliverJournalEntry(handler, entry));
  const press = response && toPress(response);
  if (press && !entries.map(getResponseId).includes(getResponseId(press))) {
    deliveries.push(deliverPress(handler, press, Date.now()));
  }
  await Promise.all(deliveries);
}
