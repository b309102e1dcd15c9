import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { PanelScrollView } from './PanelScrollView';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

/** Stands in for a screen whose item was deleted, such as one opened from an old refill alert. */
export function MissingItemScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader />}>
      <PanelScrollView>
        <EmptyState
          icon={SearchX}
          tone="skipped"
          title={t('items.missing.title')}
          message={t('items.missing.message')}
          action={{
            label: t('items.missing.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Items' }, { pop: true }),
          }}
        />
      </PanelScrollView>
    </Screen>
  );
}
