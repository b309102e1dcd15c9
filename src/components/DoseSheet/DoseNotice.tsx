import BellOff from 'lucide-react-native/icons/bell-off';
import Package from 'lucide-react-native/icons/package';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dose } from '../../domain/dose';
import { useFormatter } from '../../hooks/useFormatter';
import { Banner } from '../Banner';

/** Explains what auto-dose did, or what answering early will do. */
export function DoseNotice({ dose }: { dose: Dose }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();

  if (dose.source === 'auto') {
    return (
      <Banner
        tone="info"
        icon={Repeat2}
        title={t('dose.sheet.autoTitle')}
        message={t('dose.sheet.autoMessage')}
      />
    );
  }
  if (dose.status !== 'unmarked') return null;
  if (dose.autoBlocked) {
    return (
      <Banner
        tone="warning"
        icon={Package}
        title={t('dose.sheet.blockedTitle')}
        message={t('dose.sheet.blockedMessage', { time: formatTime(dose.timeOfDay) })}
      />
    );
  }
  if (dose.isDue) return null;
  return (
    <Banner
      tone="neutral"
      icon={BellOff}
      title={t('dose.sheet.earlyTitle')}
      message={t('dose.sheet.earlyMessage')}
    />
  );
}
