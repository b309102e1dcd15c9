import { parseOccurrenceId } from './occurrence';
import type { LocalDate, TimeOfDay } from './time';

export type ReminderKind = 'first' | 'snooze' | 'followUp';

/** What a notification is about. It is encoded in the identifier, which every delivery path carries. */
export type NotificationSubject =
  | { type: 'dose'; kind: ReminderKind; occurrenceId: string }
  | { type: 'summary'; kind: ReminderKind; localDate: LocalDate; timeOfDay: TimeOfDay }
  | { type: 'refill'; itemId: string }
  | { type: 'notice' }
  | { type: 'test' };

export function formatNotificationId(subject: NotificationSubject): string {
  switch (subject.type) {
    case 'dose':
      return subject.kind === 'first'
        ? subject.occurrenceId
        : `dose_${subject.kind}_${subject.occurrenceId}`;
    case 'summary':
      return `summary_${subject.kind}_${subject.localDate}_${subject.timeOfDay}`;
    case 'refill':
      return `refill_${subject.itemId}`;
    default:
      return subject.type;
  }
}

export function parseNotificationId(id: string): NotificationSubject | null {
  const [type, first = '', second = '', third = ''] = id.split('_');
  switch (type) {
    case 'dose':
      return { type, kind: first as ReminderKind, occurrenceId: second };
    case 'summary':
      return { type, kind: first as ReminderKind, localDate: second, timeOfDay: third };
    case 'refill':
      return { type, itemId: first };
    case 'notice':
    case 'test':
      return { type };
    default:
      return parseOccurrenceId(id) ? { type: 'dose', kind: 'first', occurrenceId: id } : null;
  }
}
