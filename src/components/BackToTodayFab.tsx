import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fab } from './Fab';

export function BackToTodayFab({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return <Fab icon={CalendarCheck} label={t('today.backToToday')} onPress={onPress} />;
}
