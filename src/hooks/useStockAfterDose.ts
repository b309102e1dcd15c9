import { useTranslation } from 'react-i18next';

import type { Unit } from '../domain/item';
import type { Hundredths } from '../domain/quantity';
import { useFormatter } from './useFormatter';

/** Returns a function that describes the stock that a dose would leave: "Leaves 10 capsules". */
export function useStockAfterDose(): (remaining: Hundredths, unit: Unit) => string {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (remaining, unit) =>
    remaining < 0
      ? t('dose.exceedsStock')
      : t('dose.leaves', { quantity: formatQuantity(remaining, unit) });
}
