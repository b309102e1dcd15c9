import type { RestockGroup, RestockLine } from '../../domain/restock';
import type { LocalDate } from '../../domain/time';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';

/** Returns `null` for the group without a category when it is the only one. */
export function formatGroupTitle({ category }: RestockGroup, groupCount: number): string | null {
  if (category) return category.name;
  return groupCount > 1 ? i18n.t('restock.uncategorized') : null;
}

/** The shopping list as plain text. It leaves out the items that are low but covered. */
export function formatRestockList(
  groups: readonly RestockGroup[],
  untilDate: LocalDate,
  { formatDate, formatQuantity }: Formatter,
): string {
  const { t } = i18n;
  const formatLine = ({ item, amountToBuy }: RestockLine): string =>
    t('restock.list.line', {
      name: item.name,
      amount: amountToBuy > 0 ? formatQuantity(amountToBuy, item.unit) : t('restock.runningLow'),
    });

  const paragraphs = groups.flatMap((group) => {
    const lines = group.lines.filter(({ isNeeded }) => isNeeded).map(formatLine);
    const title = formatGroupTitle(group, groups.length);
    return lines.length === 0 ? [] : [(title === null ? lines : [title, ...lines]).join('\n')];
  });
  const heading = t('restock.list.title', { date: formatDate(untilDate, 'dayMonthYear') });
  return [heading, ...paragraphs].join('\n\n');
}
