import type { ReactElement } from 'react';

import type { Instant } from '../../src/domain/time';
import { toLocalDateTime } from '../../src/domain/timeZone';
import type { NotificationAction } from '../../src/platform/reminderScheduler';
import type { SectionProps } from './sectionProps';

const ACTIONS: NotificationAction[] = ['taken', 'skip', 'snooze', 'open'];

export function NotificationSection({ controls, status }: SectionProps): ReactElement {
  const { displayed, pending, timeZone } = status;

  function formatInstant(instant: Instant): string {
    const { date, time } = toLocalDateTime(instant, timeZone);
    return `${date} ${time}`;
  }

  return (
    <>
      <section>
        <h2>Fired notifications ({displayed.length})</h2>
        <ul>
          {displayed.toReversed().map(({ id, title, body, firedAt, hasActions }) => (
            <li key={id}>
              <small>{formatInstant(firedAt)}</small>
              <strong>{title}</strong>
              {body}
              <div className="buttons">
                {ACTIONS.filter((action) => hasActions || action === 'open').map((action) => (
                  <button key={action} onClick={() => void controls.pressButton(id, action)}>
                    {action}
                  </button>
                ))}
              </div>
            </li>
          ))}
        </ul>
      </section>
      <section>
        <h2>Pending notifications ({pending.length})</h2>
        <ul>
          {pending.map(({ id, title, body, fireAt }) => (
            <li key={id}>
              <button
                className="link"
                title="Move the clock to this time"
                onClick={() => controls.setLocalTime(formatInstant(fireAt))}
              >
                {formatInstant(fireAt)}
              </button>
              <strong>{title}</strong>
              {body}
            </li>
          ))}
        </ul>
      </section>
    </>
  );
}
