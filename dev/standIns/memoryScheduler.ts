import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Instant } from '../../src/domain/time';
import type {
  NotificationAction,
  NotificationContent,
  NotificationResponse,
  NotificationResponseHandler,
  ReminderPermissions,
  ReminderScheduler,
  ScheduledNotification,
  SystemSetting,
} from '../../src/platform/reminderScheduler';
import type { ManualClock } from './manualClock';

const MAX_PENDING_COUNT = 60;

export interface FiredNotification extends NotificationContent {
  firedAt: Instant;
}

export interface SchedulerState {
  /** Ordered by `fireAt`. */
  pending: ScheduledNotification[];
  /** What the notification shade shows now. */
  displayed: FiredNotification[];
  /** Everything that was ever shown, oldest first. */
  fired: FiredNotification[];
  /** Responses that no handler has committed yet. */
  storedResponses: NotificationResponse[];
  permissions: ReminderPermissions;
  /** What the user answers to the system's permission prompt. */
  promptAnswer: 'granted' | 'denied';
  openedSettings: SystemSetting[];
}

export interface MemoryScheduler extends ReminderScheduler {
  state: StoreApi<SchedulerState>;
  /** Presses a button of a displayed notification. Without a handler the response is stored. */
  pressButton(notificationId: string, action: NotificationAction): Promise<NotificationResponse>;
  /** Delivers a response again, as the operating systems do. */
  replayResponse(response: NotificationResponse): Promise<void>;
  setPermissions(permissions: Partial<ReminderPermissions>): void;
  removeHandler(): void;
}

export const FRESH_SCHEDULER_STATE: SchedulerState = {
  pending: [],
  displayed: [],
  fired: [],
  storedResponses: [],
  permissions: {
    notifications: 'undetermined',
    isChannelEnabled: true,
    canScheduleExactAlarms: true,
  },
  promptAnswer: 'granted',
  openedSettings: [],
};

function omitId<Entry extends { id: string }>(entries: Entry[], id: string): Entry[] {
  return entries.filter((entry) => entry.id !== id);
}

export function createMemoryScheduler(
  clock: Pick<ManualClock, 'read' | 'onChange'>,
  initialState: SchedulerState = FRESH_SCHEDULER_STATE,
): MemoryScheduler {
  const state = createStore<SchedulerState>(() => initialState);
  const { getState, setState } = state;
  let handler: NotificationResponseHandler | null = null;

  function showNotification(content: NotificationContent, firedAt: Instant): void {
    const { permissions, displayed, fired } = getState();
    const { id, title, body, channel, hasActions } = content;
    const isChannelBlocked = channel === 'dose' && permissions.isChannelEnabled === false;
    if (permissions.notifications !== 'granted' || isChannelBlocked) return;
    const notification = { id, title, body, channel, hasActions, firedAt };
    setState({
      displayed: [...omitId(displayed, id), notification],
      fired: [...fired, notification],
    });
  }

  function fireDueNotifications(): void {
    const { now } = clock.read();
    const { pending } = getState();
    const due = pending.filter(({ fireAt }) => fireAt <= now);
    if (due.length === 0) return;
    setState({ pending: pending.slice(due.length) });
    due.forEach((notification) => showNotification(notification, notification.fireAt));
  }

  function dismissNotification(id: string): void {
    setState({ displayed: omitId(getState().displayed, id) });
  }

  function setPermissions(permissions: Partial<ReminderPermissions>): void {
    setState({ permissions: { ...getState().permissions, ...permissions } });
  }

  async function deliverResponse(response: NotificationResponse): Promise<void> {
    setState({ storedResponses: [...getState().storedResponses, response] });
    await commitResponse(response);
  }

  async function commitResponse(response: NotificationResponse): Promise<void> {
    if (!handler) return;
    await handler(response);
    setState({
      storedResponses: getState().storedResponses.filter((stored) => stored !== response),
    });
  }

  fireDueNotifications();
  clock.onChange(fireDueNotifications);

  return {
    state,
    setPermissions,
    replayResponse: deliverResponse,
    async schedule(notification) {
      if (getState().permissions.notifications !== 'granted') return;
      const pending = [...omitId(getState().pending, notification.id), notification];
      if (pending.length > MAX_PENDING_COUNT) {
        throw new Error(`Notification "${notification.id}" exceeds ${MAX_PENDING_COUNT} pending`);
      }
      setState({ pending: pending.sort((first, second) => first.fireAt - second.fireAt) });
      fireDueNotifications();
    },
    cancel: async (id) => setState({ pending: omitId(getState().pending, id) }),
    cancelAll: async () => setState({ pending: [] }),
    listPending: async () =>
      getState().pending.map(({ id, title, body, fireAt }) => ({ id, title, body, fireAt })),
    present: async (notification) => showNotification(notification, clock.read().now),
    listDisplayedIds: async () => getState().displayed.map(({ id }) => id),
    dismiss: async (id) => dismissNotification(id),
    getPermissions: async () => getState().permissions,
    async requestPermission() {
      const { permissions, promptAnswer } = getState();
      if (permissions.notifications === 'undetermined') {
        setPermissions({ notifications: promptAnswer });
      }
    },
    openSystemSetting: async (setting) =>
      setState({ openedSettings: [...getState().openedSettings, setting] }),
    onAction(nextHandler) {
      handler = nextHandler;
    },
    removeHandler() {
      handler = null;
    },
    async deliverStoredResponses() {
      for (const response of getState().storedResponses) await commitResponse(response);
    },
    async pressButton(notificationId, action) {
      const { displayed, fired } = getState();
      const notification = displayed.find(({ id }) => id === notificationId);
      if (!notification) throw new Error(`Notification "${notificationId}" is not displayed`);
      if (action !== 'open' && !notification.hasActions) {
        throw new Error(`Notification "${notificationId}" has no "${action}" button`);
      }
      const response: NotificationResponse = {
        responseId: `${notificationId} ${notification.firedAt} ${fired.length} ${action}`,
        notificationId,
        action,
        respondedAt: clock.read().now,
      };
      dismissNotification(notificationId);
      await deliverResponse(response);
      return response;
    },
  };
}
