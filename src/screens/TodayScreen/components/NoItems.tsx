import { useNavigation } from '@react-navigation/native';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function NoItems(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={PillBottle}
      title={t('today.empty.title')}
      message={t('today.empty.message')}
      action={{
        label: t('today.empty.action'),
        icon: Plus,
        onPress: () => navigation.navigate('ItemEditor'),
      }}
    >
      <Button
        variant="text"
        label={t('today.empty.restore')}
        onPress={() => navigation.navigate('LinkAccount')}
      />
    </EmptyState>
  );
}
