import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { toLocalDateTime } from '../../../domain/timeZone';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';

export function CoverageList(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate, formatTime } = useFormatter();
  const coverage = useAppState((state) => state.reminderCoverage);
  const timeZone = useAppState((state) => state.clock.timeZone);
  const today = useAppState((state) => state.today);
  const title = t('reminderCheck.coverage.title');

  if (!coverage?.nextReminderAt || !coverage.lastReminderAt) {
    return (
      <ListGroup title={title}>
        <ListRow
          title={t('reminderCheck.coverage.none')}
          description={t('reminderCheck.coverage.noneDescription')}
          icon={CalendarOff}
          tone="neutral"
        />
      </ListGroup>
    );
  }

  const next = toLocalDateTime(coverage.nextReminderAt, timeZone);
  const last = toLocalDateTime(coverage.lastReminderAt, timeZone);
  return (
    <ListGroup title={title}>
      <ListRow
        title={t('reminderCheck.coverage.next')}
        value={t('reminderCheck.coverage.dateTime', {
          date: formatRelativeDate(next.date, today),
          time: formatTime(next.time),
        })}
        icon={Clock}
        tone="blue"
      />
      <ListRow
        title={t('reminderCheck.coverage.until', {
          date: formatDate(last.date, 'weekdayShort'),
          time: formatTime(last.time),
        })}
        description={t('reminderCheck.coverage.untilDescription')}
        icon={CalendarCheck}
        tone="blue"
      />
    </ListGroup>
  );
}
