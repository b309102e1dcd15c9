import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Tags from 'lucide-react-native/icons/tags';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryFilter } from '../../components/CategoryFilter';
import { EmptyState } from '../../components/EmptyState';
import { Fab } from '../../components/Fab';
import { IconButton } from '../../components/IconButton';
import { PanelScrollView } from '../../components/PanelScrollView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { isInCategory } from '../../domain/item';
import { joinDetails } from '../../domain/text';
import { useAppState } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/routes';
import { ItemList } from './components/ItemList';

export function ItemsScreen({ navigation }: TabScreenProps<'Items'>): ReactElement {
  const { t } = useTranslation();
  const allItems = useAppState((state) => state.items);
  const categoryFilter = useAppState((state) => state.categoryFilter);
  const items = useMemo(
    () => allItems.filter((item) => isInCategory(item, categoryFilter)),
    [allItems, categoryFilter],
  );

  const lowCount = items.filter(({ needsRefill }) => needsRefill).length;
  const subtitle = joinDetails([
    t('items.count', { count: items.length }),
    ...(lowCount > 0 ? [t('items.lowCount', { count: lowCount })] : []),
  ]);
  const emptyKey = categoryFilter === null ? 'empty' : 'emptyCategory';
  const addAction = {
    icon: Plus,
    label: t('items.add'),
    onPress: () => navigation.navigate('ItemEditor'),
  };

  return (
    <Screen
      header={
        <TabHeader
          title={t('items.title')}
          subtitle={allItems.length > 0 ? subtitle : undefined}
          actions={
            <>
              <IconButton
                icon={ShoppingBasket}
                label={t('restock.title')}
                onPress={() => navigation.navigate('Restock')}
              />
              <IconButton
                icon={Tags}
                label={t('categories.title')}
                onPress={() => navigation.navigate('Categories')}
              />
            </>
          }
        >
          <CategoryFilter />
        </TabHeader>
      }
      fab={items.length > 0 && <Fab {...addAction} />}
    >
      {items.length > 0 ? (
        <ItemList
          items={items}
          onOpenItem={(itemId) => navigation.navigate('ItemDetail', { itemId })}
        />
      ) : (
        <PanelScrollView>
          <EmptyState
            icon={categoryFilter === null ? PillBottle : Tags}
            title={t(`items.${emptyKey}.title`)}
            message={t(`items.${emptyKey}.message`)}
            action={addAction}
          />
        </PanelScrollView>
      )}
    </Screen>
  );
}
