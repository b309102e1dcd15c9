import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MissingItemScreen } from '../../components/MissingItemScreen';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useItem } from '../../hooks/useItem';
import type { RootScreenProps } from '../../navigation/routes';
import { ItemDetailList } from './components/ItemDetailList';

export function ItemDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ItemDetail'>): ReactElement {
  const { t } = useTranslation();
  const item = useItem(route.params.itemId);
  if (!item) return <MissingItemScreen />;

  return (
    <Screen
      hasPanel={false}
      header={
        <StackHeader
          actions={
            <Button
              variant="text"
              label={t('itemDetail.edit')}
              onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
            />
          }
        />
      }
    >
      {/* A refill alert for another item changes the parameters of this same screen. */}
      <ItemDetailList key={item.id} item={item} />
    </Screen>
  );
}
