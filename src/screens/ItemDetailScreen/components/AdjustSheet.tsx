import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StockSheet } from '../../../components/StockSheet';
import type { ItemWithRelations } from '../../../domain/item';
import type { Hundredths } from '../../../domain/quantity';
import { adjustSchema } from '../../../domain/stockForm';
import { useActions } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';

interface AdjustSheetProps {
  item: ItemWithRelations;
  onClose(): void;
}

export function AdjustSheet({ item, onClose }: AdjustSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { adjustItem, showSnackbar } = useActions();

  function saveCount(count: Hundredths): boolean {
    if (!adjustItem(item.id, count).ok) return false;
    const quantity = formatQuantity(count, item.unit);
    showSnackbar({ message: t('itemDetail.adjust.saved', { quantity }) });
    return true;
  }

  return (
    <StockSheet
      item={item}
      action="adjust"
      schema={adjustSchema}
      hint={t('itemDetail.adjust.hint')}
      getTotal={(count) => count}
      onSave={saveCount}
      onClose={onClose}
    />
  );
}
