import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleScreen } from '../../components/ArticleScreen';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const topics = t('settings.privacy.topics', { returnObjects: true });
  return (
    <ArticleScreen
      title={t('settings.privacy.title')}
      icon={ShieldCheck}
      headline={t('settings.privacy.headline')}
      summary={t('settings.privacy.summary')}
      topics={[
        { ...topics.device, icon: Smartphone, tone: 'accent' },
        { ...topics.backup, icon: CloudUpload, tone: 'blue' },
        { ...topics.lookup, icon: Search, tone: 'violet' },
        { ...topics.export, icon: Share, tone: 'teal' },
        { ...topics.notifications, icon: Bell, tone: 'amber' },
      ]}
    />
  );
}
