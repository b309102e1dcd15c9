import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayPeriodIcon } from '../../../components/DayPeriodIcon';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import type { ItemWithRelations, Unit } from '../../../domain/item';
import type { Schedule } from '../../../domain/schedule';
import { joinDetails } from '../../../domain/text';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useScheduleDates } from '../../../hooks/useScheduleDates';

function ScheduleRow({ schedule, unit }: { schedule: Schedule; unit: Unit }): ReactElement {
  const { formatPattern, formatQuantity, formatTime } = useFormatter();
  const today = useAppState((state) => state.today);
  const { start, end } = useScheduleDates(schedule);
  const { timeOfDay, pattern, startDate, amount } = schedule;
  // Intervals and cycles count from the start date, so it matters even when it has passed.
  const isStartShown = startDate > today || pattern.type === 'interval' || pattern.type === 'cycle';
  return (
    <ListRow
      leading={<DayPeriodIcon timeOfDay={timeOfDay} />}
      title={formatTime(timeOfDay)}
      description={joinDetails([formatPattern(pattern), isStartShown && start, end])}
      value={formatQuantity(amount, unit)}
    />
  );
}

export function ScheduleGroup({ item }: { item: ItemWithRelations }): ReactElement {
  const { t } = useTranslation();
  const hasSchedule = item.schedules.length > 0;
  return (
    <>
      <SectionHeader title={t('itemDetail.schedule.title')} />
      <ListGroup>
        {item.schedules.map((schedule) => (
          <ScheduleRow key={schedule.id} schedule={schedule} unit={item.unit} />
        ))}
        {!hasSchedule && (
          <ListRow
            leading={<Icon icon={CalendarOff} size={20} />}
            title={t('itemDetail.schedule.none')}
            description={t('itemDetail.schedule.noneDescription')}
          />
        )}
        {item.autoDose && (
          <ListRow
            leading={<Icon icon={Repeat2} color="info" size={20} />}
            title={t('itemDetail.schedule.autoDose')}
          />
        )}
        {hasSchedule && !item.remindersEnabled && (
          <ListRow
            leading={<Icon icon={BellOff} color="warning" size={20} />}
            title={t('itemDetail.schedule.remindersOff')}
          />
        )}
      </ListGroup>
    </>
  );
}
