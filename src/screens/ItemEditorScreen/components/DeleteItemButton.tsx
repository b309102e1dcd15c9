import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import type { Item } from '../../../domain/item';
import { useActions } from '../../../hooks/useAppStore';
import { spacing } from '../../../theme';

interface DeleteItemButtonProps {
  item: Pick<Item, 'id' | 'name'>;
  onDeleted(): void;
}

export function DeleteItemButton({ item, onDeleted }: DeleteItemButtonProps): ReactElement {
  const { t } = useTranslation();
  const { deleteItem, showSnackbar } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name } = item;

  function confirmDelete(): void {
    setIsConfirming(false);
    if (!deleteItem(id).ok) return;
    showSnackbar({ message: t('itemEditor.deleted', { name }) });
    onDeleted();
  }

  return (
    <>
      <Button
        variant="destructive"
        icon={Trash}
        label={t('itemEditor.delete')}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <Dialog
          title={t('itemEditor.deleteDialog.title')}
          message={t('itemEditor.deleteDialog.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.md } });
