import type { DoseRecord, DoseSource, DoseStatus } from '../../domain/doseRecord';
import type { Unit } from '../../domain/item';
import { toUnits } from '../../domain/quantity';
import { DAY_MS, type LocalDate, type TimeOfDay } from '../../domain/time';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import { formatCategories } from '../itemText';
import { memoize } from '../memoize';
import type { Report } from '../report';
import type { SheetColumn } from './sheet';

const DATE_FORMAT = 'yyyy-mm-dd';
const MIN_TEXT_WIDTH = 14;
const MAX_TEXT_WIDTH = 72;

/** A cell has no zone and exceljs writes a `Date`'s UTC fields, so the local time goes in as UTC. */
function toCellDate(date: LocalDate, time: TimeOfDay = '00:00'): Date {
  return new Date(`${date}T${time}:00Z`);
}

/** A spreadsheet stores a time of day as a fraction of a day. */
function toDayFraction(time: TimeOfDay): number {
  return toCellDate('1970-01-01', time).getTime() / DAY_MS;
}

function fitWidth(texts: readonly string[]): number {
  const width = Math.max(MIN_TEXT_WIDTH, ...texts.map(({ length }) => length + 2));
  return Math.min(width, MAX_TEXT_WIDTH);
}

export function createDoseColumns(report: Report, formatter: Formatter): SheetColumn<DoseRecord>[] {
  const { t } = i18n;
  const timeFormat = formatter.format.uses24HourClock ? 'hh:mm' : 'h:mm AM/PM';
  const categoriesByItemId = new Map(report.items.map((item) => [item.id, formatCategories(item)]));
  const formatUnit = memoize((unit: Unit) => t(`common.unit.${unit}`, { count: 1 }));
  const formatStatus = memoize((status: DoseStatus) => t(`common.status.${status}`));
  const formatSource = memoize((source: DoseSource) =>
    source === 'auto' ? t('common.autoBadge') : t(`report.source.${source}`),
  );
  const texts = t('report.record', { returnObjects: true });

  return [
    {
      header: t('report.column.date'),
      width: 12,
      layout: 'date',
      numberFormat: DATE_FORMAT,
      getValue: ({ localDate }) => toCellDate(localDate),
    },
    {
      header: t('report.column.time'),
      width: 10,
      layout: 'date',
      numberFormat: timeFormat,
      getValue: ({ timeOfDay }) => toDayFraction(timeOfDay),
    },
    {
      header: t('report.column.item'),
      width: fitWidth(report.items.map(({ name }) => name)),
      getValue: (record) => record.itemNameSnapshot,
    },
    {
      header: t('report.column.categories'),
      width: fitWidth([...categoriesByItemId.values()]),
      getValue: ({ itemId }) => categoriesByItemId.get(itemId) ?? null,
    },
    {
      header: t('report.column.amount'),
      width: 12,
      layout: 'number',
      getValue: ({ amount }) => toUnits(amount),
    },
    { header: t('report.column.unit'), width: 9, getValue: ({ unit }) => formatUnit(unit) },
    {
      header: t('report.column.status'),
      width: 12,
      getValue: ({ status }) => formatStatus(status),
    },
    {
      header: t('report.column.source'),
      width: 28,
      getValue: ({ source, autoBlocked }) => {
        if (source !== null) return formatSource(source);
        return autoBlocked ? texts.autoBlocked : null;
      },
    },
    {
      header: t('report.column.takenAt'),
      width: 21,
      layout: 'date',
      numberFormat: `${DATE_FORMAT} ${timeFormat}`,
      getValue: ({ takenDate, takenTime }) =>
        takenDate === null || takenTime === null ? null : toCellDate(takenDate, takenTime),
    },
    {
      header: texts.extra,
      width: 14,
      getValue: ({ scheduleId }) => (scheduleId === null ? texts.yes : null),
    },
    {
      header: t('report.column.correctedFrom'),
      width: 20,
      layout: 'number',
      getValue: ({ amount, scheduledAmount }) =>
        amount === scheduledAmount ? null : toUnits(scheduledAmount),
    },
  ];
}
