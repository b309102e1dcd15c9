import type { ReactElement } from 'react';

import type { Category } from '../domain/item';
import { Chip } from './Chip';

export function CategoryChip({
  category,
}: {
  category: Pick<Category, 'name' | 'color'>;
}): ReactElement {
  return <Chip label={category.name} tone={category.color} />;
}
