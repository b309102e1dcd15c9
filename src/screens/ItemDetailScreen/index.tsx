import type { ReactElement } from 'react';

import { MissingItemScreen } from '../../components/MissingItemScreen';
import { useItem } from '../../hooks/useItem';
import type { RootScreenProps } from '../../navigation/routes';
import { ItemDetail } from './components/ItemDetail';

export function ItemDetailScreen({ route }: RootScreenProps<'ItemDetail'>): ReactElement {
  const item = useItem(route.params.itemId);
  // A refill alert for another item changes the parameters of this same screen; `key` resets it.
  return item ? <ItemDetail key={item.id} item={item} /> : <MissingItemScreen />;
}
