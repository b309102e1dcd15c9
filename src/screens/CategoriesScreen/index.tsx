import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategorySheet } from '../../components/CategorySheet';
import { EmptyState } from '../../components/EmptyState';
import { Fab } from '../../components/Fab';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PanelScrollView } from '../../components/PanelScrollView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { isInCategory, type Category } from '../../domain/item';
import { useAppState } from '../../hooks/useAppStore';
import { EditCategorySheet } from './components/EditCategorySheet';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const categories = useAppState((state) => state.categories);
  const items = useAppState((state) => state.items);
  const [isCreating, setIsCreating] = useState(false);
  const [editedCategory, setEditedCategory] = useState<Category | null>(null);
  const addAction = { icon: Plus, label: t('categories.add'), onPress: () => setIsCreating(true) };

  function describeItemCount(categoryId: string): string {
    const count = items.filter((item) => isInCategory(item, categoryId)).length;
    return count === 0 ? t('categories.noItems') : t('items.count', { count });
  }

  return (
    <Screen
      header={<StackHeader title={t('categories.title')} />}
      fab={categories.length > 0 && <Fab {...addAction} />}
    >
      <PanelScrollView hasFab>
        {categories.length === 0 ? (
          <EmptyState
            icon={Tags}
            title={t('categories.empty.title')}
            message={t('categories.empty.message')}
            action={addAction}
          />
        ) : (
          <ListGroup footnote={t('categories.footnote')}>
            {categories.map((category) => (
              <ListRow
                key={category.id}
                icon={Tag}
                tone={category.color}
                title={category.name}
                value={describeItemCount(category.id)}
                onPress={() => setEditedCategory(category)}
              />
            ))}
          </ListGroup>
        )}
      </PanelScrollView>
      {isCreating && <CategorySheet category={null} onClose={() => setIsCreating(false)} />}
      {editedCategory && (
        <EditCategorySheet category={editedCategory} onClose={() => setEditedCategory(null)} />
      )}
    </Screen>
  );
}
