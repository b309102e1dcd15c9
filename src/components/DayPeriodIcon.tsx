import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';

import { getDayPeriod, type DayPeriod } from '../domain/schedule';
import type { TimeOfDay } from '../domain/time';
import { Icon } from './Icon';

const PERIOD_ICONS: Record<DayPeriod, LucideIcon> = {
  morning: Sunrise,
  lunch: Sun,
  evening: Sunset,
  bedtime: Moon,
};

export function DayPeriodIcon({ timeOfDay }: { timeOfDay: TimeOfDay }): ReactElement {
  return <Icon icon={PERIOD_ICONS[getDayPeriod(timeOfDay)]} size={20} />;
}
