import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createCategorySchema } from '../domain/categoryForm';
import type { Category } from '../domain/item';
import { getLeastUsedColor } from '../domain/palette';
import { useActions, useAppState } from '../hooks/useAppStore';
import { useFormField } from '../hooks/useFormField';
import { useSubmitOnce } from '../hooks/useSubmitOnce';
import { Button } from './Button';
import { ColorPicker } from './ColorPicker';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { UnsavedInputGuard } from './UnsavedInputGuard';

interface CategorySheetProps {
  /** `null` creates a category. */
  category: Category | null;
  onSaved?(categoryId: string): void;
  /** Also called after saving. */
  onClose(): void;
  /** Further buttons, under Save. */
  children?: ReactNode;
}

export function CategorySheet({
  category,
  onSaved,
  onClose,
  children,
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { saveCategory } = useActions();
  const categories = useAppState((state) => state.categories);
  const otherNames = categories.filter(({ id }) => id !== category?.id).map(({ name }) => name);
  const form = useForm({
    resolver: zodResolver(createCategorySchema(otherNames)),
    defaultValues: {
      name: category?.name ?? '',
      color: category?.color ?? getLeastUsedColor(categories),
    },
  });
  const name = useFormField(form.control, 'name');
  const color = useFormField(form.control, 'color');

  const submit = useSubmitOnce(form, (values) => {
    const result = saveCategory({ ...values, id: category?.id ?? null });
    if (!result.ok) return false;
    onSaved?.(result.value);
    onClose();
    return true;
  });

  return (
    <Sheet title={t(category ? 'categories.edit' : 'categories.create')} onClose={onClose}>
      {form.formState.isDirty && <UnsavedInputGuard />}
      <TextField
        label={t('categories.name')}
        placeholder={t('categories.namePlaceholder')}
        value={name.value}
        error={name.error}
        onChangeText={name.onChange}
        autoFocus={category === null}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <ColorPicker label={t('categories.color')} value={color.value} onChange={color.onChange} />
      <Button label={t('categories.save')} onPress={submit} />
      {children}
    </Sheet>
  );
}
