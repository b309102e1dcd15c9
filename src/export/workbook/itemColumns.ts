import { toUnits } from '../../domain/quantity';
import { joinDetails } from '../../domain/text';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import { formatCategories, describeSchedules } from '../itemText';
import { getOutcomeAdherence, OUTCOMES, type Report, type ReportItem } from '../report';
import type { SheetColumn } from './sheet';

export function createItemColumns(report: Report, formatter: Formatter): SheetColumn<ReportItem>[] {
  const { t } = i18n;
  return [
    { header: t('report.column.item'), width: 32, layout: 'wrapped', getValue: ({ name }) => name },
    {
      header: t('report.column.kind'),
      width: 13,
      layout: 'wrapped',
      getValue: ({ kind }) => t(`common.kind.${kind}`),
    },
    {
      header: t('report.column.categories'),
      width: 20,
      layout: 'wrapped',
      getValue: formatCategories,
    },
    {
      header: t('report.column.state'),
      width: 10,
      layout: 'wrapped',
      getValue: ({ state }) => t(`report.state.${state}`),
    },
    {
      header: t('report.column.schedule'),
      width: 46,
      layout: 'wrapped',
      getValue: (item) =>
        describeSchedules(item, report, formatter)
          .map(({ times, dosing }) => joinDetails([times, dosing]))
          .join('\n'),
    },
    {
      header: t('report.column.instruction'),
      width: 21,
      layout: 'wrapped',
      getValue: formatter.formatInstruction,
    },
    {
      header: t('report.column.stock'),
      width: 17,
      layout: 'number',
      // The second section shows a negative stock in the app's words.
      numberFormat: `General;"${t('common.recount')}"`,
      getValue: ({ state, quantity }) => (state === 'deleted' ? null : toUnits(quantity)),
    },
    {
      header: t('report.column.unit'),
      width: 9,
      layout: 'wrapped',
      getValue: ({ unit }) => t(`common.unit.${unit}`, { count: 1 }),
    },
    {
      header: t('report.column.daysLeft'),
      width: 13,
      layout: 'number',
      getValue: ({ daysLeft }) => daysLeft,
    },
    ...OUTCOMES.map((outcome) => ({
      header: outcome === 'auto' ? t('common.autoBadge') : t(`report.outcome.${outcome}`),
      width: outcome === 'auto' ? 24 : 14,
      layout: 'number' as const,
      getValue: ({ counts }: ReportItem) => counts[outcome],
    })),
    {
      header: `${t('report.column.adherence')}, ${t('report.includesAuto')}`,
      width: 25,
      layout: 'number',
      numberFormat: '0%',
      getValue: ({ counts }) => {
        const percent = getOutcomeAdherence(counts);
        return percent === null ? null : percent / 100;
      },
    },
    {
      header: t('report.column.notes'),
      width: 40,
      layout: 'wrapped',
      getValue: ({ notes }) => notes,
    },
  ];
}
