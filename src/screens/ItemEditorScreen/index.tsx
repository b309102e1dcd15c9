import type { ReactElement } from 'react';

import { MissingItemScreen } from '../../components/MissingItemScreen';
import { useItem } from '../../hooks/useItem';
import type { RootScreenProps } from '../../navigation/routes';
import { ItemForm } from './components/ItemForm';

export function ItemEditorScreen({ route }: RootScreenProps<'ItemEditor'>): ReactElement {
  const itemId = route.params?.itemId ?? null;
  const item = useItem(itemId);
  return itemId !== null && item === null ? <MissingItemScreen /> : <ItemForm item={item} />;
}
