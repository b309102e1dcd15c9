import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CategorySheet } from '../../../components/CategorySheet';
import { Dialog } from '../../../components/Dialog';
import type { Category } from '../../../domain/item';
import { useActions } from '../../../hooks/useAppStore';

interface EditCategorySheetProps {
  category: Category;
  onClose(): void;
}

export function EditCategorySheet({ category, onClose }: EditCategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { deleteCategory, showSnackbar } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name } = category;

  function confirmDelete(): void {
    if (!deleteCategory(id).ok) return;
    onClose();
    showSnackbar({ message: t('categories.deleted', { name }) });
  }

  return (
    <>
      <CategorySheet category={category} onClose={onClose}>
        <Button
          label={t('categories.delete')}
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      </CategorySheet>
      {isConfirming && (
        <Dialog
          title={t('categories.deleteDialog.title', { name })}
          message={t('categories.deleteDialog.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
