import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PanelScrollView } from '../../components/PanelScrollView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { usePlatform } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/routes';
import { AccountSection } from './components/AccountSection';
import { AppearanceSection } from './components/AppearanceSection';
import { ReminderSection } from './components/ReminderSection';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = usePlatform();
  return (
    <Screen header={<TabHeader title={t('settings.title')} />}>
      <PanelScrollView>
        <AccountSection />
        <ReminderSection />
        <AppearanceSection />
        <ListGroup title={t('settings.data.title')}>
          <ListRow
            title={t('settings.data.categories')}
            description={t('settings.data.categoriesDescription')}
            icon={Tags}
            tone="teal"
            onPress={() => navigation.navigate('Categories')}
          />
          <ListRow
            title={t('settings.data.export')}
            description={t('settings.data.exportDescription')}
            icon={Share}
            tone="teal"
            onPress={() => navigation.navigate('Export')}
          />
        </ListGroup>
        <ListGroup title={t('settings.about.title')} footnote={t('common.disclaimer')}>
          <ListRow
            title={t('settings.disclaimer.title')}
            icon={Stethoscope}
            tone="slate"
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <ListRow
            title={t('settings.privacy.title')}
            icon={ShieldCheck}
            tone="slate"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            title={t('settings.about.version')}
            value={appVersion}
            icon={Info}
            tone="slate"
          />
        </ListGroup>
      </PanelScrollView>
    </Screen>
  );
}
