import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemWithRelations } from '../domain/item';
import type { Hundredths } from '../domain/quantity';
import { createRefillSchema } from '../domain/stockForm';
import { useActions, useQueries } from '../hooks/useAppStore';
import { useFormatter } from '../hooks/useFormatter';
import { StockSheet, type StockSuggestion } from './StockSheet';

interface RefillSheetProps {
  item: ItemWithRelations;
  /** Offered beside the last refill's amount. */
  amountToBuy?: Hundredths;
  onClose(): void;
}

export function RefillSheet({ item, amountToBuy = 0, onClose }: RefillSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { refillItem, showSnackbar } = useActions();
  const queries = useQueries();
  const lastAmount = useMemo(() => queries.getLastRefillAmount(item.id), [queries, item.id]);

  const suggestions: StockSuggestion[] = [];
  if (lastAmount !== null) {
    suggestions.push({ label: t('itemDetail.refill.lastAmount'), quantity: lastAmount });
  }
  if (amountToBuy > 0 && amountToBuy !== lastAmount) {
    suggestions.push({ label: t('itemDetail.refill.amountToBuy'), quantity: amountToBuy });
  }

  function saveRefill(amount: Hundredths): boolean {
    if (!refillItem(item.id, amount).ok) return false;
    const quantity = formatQuantity(amount, item.unit);
    showSnackbar({ message: t('itemDetail.refill.saved', { quantity, name: item.name }) });
    return true;
  }

  return (
    <StockSheet
      item={item}
      action="refill"
      schema={createRefillSchema(item.quantity)}
      suggestions={suggestions}
      hint={
        item.quantity < 0
          ? t('itemDetail.refill.deficitHint', {
              quantity: formatQuantity(-item.quantity, item.unit),
            })
          : undefined
      }
      getTotal={(amount) => item.quantity + amount}
      onSave={saveRefill}
      onClose={onClose}
    />
  );
}
