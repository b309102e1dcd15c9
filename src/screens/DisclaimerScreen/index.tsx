import BellOff from 'lucide-react-native/icons/bell-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleScreen } from '../../components/ArticleScreen';

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const topics = t('settings.disclaimer.topics', { returnObjects: true });
  return (
    <ArticleScreen
      title={t('settings.disclaimer.title')}
      icon={Stethoscope}
      headline={t('settings.disclaimer.headline')}
      summary={t('common.disclaimer')}
      topics={[
        { ...topics.doses, icon: PencilLine, tone: 'violet' },
        { ...topics.autoDose, icon: Repeat, tone: 'info' },
        { ...topics.reminders, icon: BellOff, tone: 'warning' },
        { ...topics.emergency, icon: Phone, tone: 'danger' },
      ]}
    />
  );
}
