import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { ItemSummary } from '../../../domain/forecast';
import { isInCategory } from '../../../domain/item';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../theme';

const SEPARATOR = ' · ';
/** Characters at the standard text size: about three lines, so the doses stay in view. */
const MAX_LIST_LENGTH = 110;

/** Names the items that run out first, and counts the rest. */
export function LowStockStrip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStock } = useFormatter();
  const maxLength = MAX_LIST_LENGTH / useTheme().textScale;
  const items = useAppState((state) => state.items);
  const categoryId = useAppState((state) => state.categoryFilter);

  const lowItems = items
    .filter((item) => item.isLow && isInCategory(item, categoryId))
    .sort((first, second) => (first.daysLeft ?? 0) - (second.daysLeft ?? 0));
  if (lowItems.length === 0) return null;

  function describeSupply({ coversCourse, daysLeft, quantity, unit }: ItemSummary): string {
    if (coversCourse) return t('common.enoughForCourse');
    return daysLeft === null || quantity < 0
      ? formatStock(quantity, unit)
      : t('common.days', { count: daysLeft });
  }

  const entries: string[] = [];
  for (const item of lowItems) {
    const entry = t('today.lowStock.entry', { name: item.name, supply: describeSupply(item) });
    if ([...entries, entry].join(SEPARATOR).length > maxLength) break;
    entries.push(entry);
  }
  const count = lowItems.length - entries.length;
  if (count > 0)
    entries.push(t(entries.length > 0 ? 'today.lowStock.more' : 'today.lowStock.items', { count }));

  return (
    <Banner
      tone="warning"
      icon={Package}
      title={t('today.lowStock.title')}
      message={entries.join(SEPARATOR)}
      onPress={() => navigation.navigate('Restock')}
    />
  );
}
