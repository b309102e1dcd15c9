import type { Style } from 'exceljs';

import { toUnits } from '../../domain/quantity';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import { formatCategories, listScheduleLines } from '../itemText';
import { getOutcomeAdherence, OUTCOMES, type Report, type ReportItem } from '../report';
import type { SheetColumn } from './sheet';

const WRAPPED_STYLE: Partial<Style> = { alignment: { vertical: 'top', wrapText: true } };

export function createItemColumns(report: Report, formatter: Formatter): SheetColumn<ReportItem>[] {
  const { t } = i18n;
  const columns: SheetColumn<ReportItem>[] = [
    { header: t('report.column.item'), width: 28, getValue: ({ name }) => name },
    {
      header: t('report.column.kind'),
      width: 13,
      getValue: ({ kind }) => t(`common.kind.${kind}`),
    },
    { header: t('report.column.categories'), width: 16, getValue: formatCategories },
    {
      header: t('report.column.state'),
      width: 10,
      getValue: ({ state }) => t(`report.state.${state}`),
    },
    {
      header: t('report.column.schedule'),
      width: 46,
      getValue: (item) => listScheduleLines(item, report, formatter).join('\n'),
    },
    { header: t('report.column.instruction'), width: 21, getValue: formatter.formatInstruction },
    {
      header: t('report.column.stock'),
      width: 10,
      getValue: ({ state, quantity }) => (state === 'deleted' ? null : toUnits(quantity)),
    },
    {
      header: t('report.column.unit'),
      width: 9,
      getValue: ({ unit }) => t(`common.unit.${unit}`, { count: 1 }),
    },
    { header: t('report.column.daysLeft'), width: 12, getValue: ({ daysLeft }) => daysLeft },
    ...OUTCOMES.map((outcome) => ({
      header: outcome === 'auto' ? t('common.autoBadge') : t(`report.outcome.${outcome}`),
      width: outcome === 'auto' ? 23 : 13,
      getValue: ({ counts }: ReportItem) => counts[outcome],
    })),
    {
      header: `${t('report.column.adherence')}, ${t('report.includesAuto')}`,
      width: 24,
      style: { numFmt: '0%' },
      getValue: ({ counts }) => {
        const percent = getOutcomeAdherence(counts);
        return percent === null ? null : percent / 100;
      },
    },
    { header: t('report.column.notes'), width: 40, getValue: ({ notes }) => notes },
  ];
  return columns.map((column) => ({ ...column, style: { ...WRAPPED_STYLE, ...column.style } }));
}
