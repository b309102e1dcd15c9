import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Minus from 'lucide-react-native/icons/minus';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useTranslation } from 'react-i18next';

import type { Dose } from '../domain/dose';
import { toLocalDateTime } from '../domain/timeZone';
import type { Tone } from '../theme';
import { useAppState } from './useAppStore';
import { useFormatter } from './useFormatter';

interface DoseChip {
  label: string;
  tone: Tone;
  icon: LucideIcon;
}

/** The chips that describe a dose: its status first, then any notes on it. */
export function useDoseChips(dose: Dose): DoseChip[] {
  const { t } = useTranslation();
  const { formatTime, formatDate } = useFormatter();
  const timeZone = useAppState((state) => state.clock.timeZone);

  function getTakenLabel(): string {
    if (dose.takenDate === null || dose.takenTime === null) return t('common.status.taken');
    const time = formatTime(dose.takenTime);
    const date = formatDate(dose.takenDate, 'dayMonth');
    return t('dose.takenAt', {
      time: dose.takenDate === dose.localDate ? time : t('dose.dateAndTime', { date, time }),
    });
  }

  function getStatusChip(): DoseChip {
    if (dose.source === 'auto')
      return { label: t('common.autoBadge'), tone: 'info', icon: Repeat2 };
    if (dose.isExtra) return { label: t('dose.extraBadge'), tone: 'accent', icon: Plus };
    switch (dose.status) {
      case 'taken':
        return { label: getTakenLabel(), tone: 'accent', icon: Check };
      case 'skipped':
        return { label: t('common.status.skipped'), tone: 'skipped', icon: Minus };
      case 'unmarked':
        return {
          label: t('common.status.unmarked'),
          tone: dose.isMissed ? 'danger' : 'neutral',
          icon: Circle,
        };
    }
  }

  const chips = [getStatusChip()];
  if (dose.autoBlocked && dose.status === 'unmarked') {
    chips.push({ label: t('dose.blockedBadge'), tone: 'warning', icon: Package });
  }
  if (dose.snoozedUntil !== null) {
    const time = formatTime(toLocalDateTime(dose.snoozedUntil, timeZone).time);
    chips.push({ label: t('dose.snoozedUntil', { time }), tone: 'warning', icon: AlarmClock });
  }
  return chips;
}
