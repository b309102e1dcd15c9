import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { useActions } from '../../../hooks/useAppStore';
import type { ReminderStatus } from '../../../hooks/useReminderStatus';
import type { Tone } from '../../../theme';

const STATUS_STYLES: Record<ReminderStatus, { icon: LucideIcon; tone: Tone }> = {
  checking: { icon: Bell, tone: 'neutral' },
  blocked: { icon: BellOff, tone: 'danger' },
  failed: { icon: TriangleAlert, tone: 'danger' },
  inexact: { icon: ClockAlert, tone: 'warning' },
  ready: { icon: BellRing, tone: 'accent' },
};

export function StatusCard({ status }: { status: ReminderStatus }): ReactElement {
  const { t } = useTranslation();
  const { rescheduleReminders } = useActions();
  return (
    <HeroCard
      {...STATUS_STYLES[status]}
      title={t(`reminderCheck.status.${status}.title`)}
      message={t(`reminderCheck.status.${status}.message`)}
    >
      {status === 'failed' && (
        <Button label={t('common.retry')} onPress={() => void rescheduleReminders()} />
      )}
    </HeroCard>
  );
}
