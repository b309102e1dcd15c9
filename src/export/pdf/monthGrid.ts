import type { DoseRecord } from '../../domain/doseRecord';
import { getDayOfMonth, getWeekday, listDates } from '../../domain/localDate';
import { compareText } from '../../domain/text';
import type { LocalDate, TimeOfDay } from '../../domain/time';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import { getOutcome, type Outcome, type ReportItem, type ReportMonth } from '../report';
import { countWrappedLines } from '../wrappedLines';
import { markup, type Html } from './html';
import { renderTableBlocks } from './tableBlocks';

const NAME_CHARACTERS_PER_LINE = 31;

/** Sorts after every `TimeOfDay`. */
const EXTRA_ROW_KEY = 'extra';

/** The marks tell the outcomes apart in black and white. */
const MARKS = { taken: '✓', auto: 'A', skipped: '–', unmarked: '○' } as const;

/** A cell with several doses, from schedules at the same time, shows the first of these. */
const WORST_FIRST = ['unmarked', 'skipped', 'auto', 'taken'] as const;

const MARK_CELLS = new Map(
  WORST_FIRST.map((outcome) => [outcome, markup`<td class="${outcome}">${MARKS[outcome]}</td>`]),
);
const EMPTY_CELL = markup`<td></td>`;

type OutcomesByDate = Map<LocalDate, Outcome[]>;
type ItemRows = Map<TimeOfDay | typeof EXTRA_ROW_KEY, OutcomesByDate>;

function groupByItem(records: readonly DoseRecord[]): Map<string, ItemRows> {
  const rowsByItemId = new Map<string, ItemRows>();
  for (const record of records) {
    const outcome = getOutcome(record);
    const rowKey = outcome === 'extra' ? EXTRA_ROW_KEY : record.timeOfDay;
    const rows: ItemRows = rowsByItemId.get(record.itemId) ?? new Map();
    const row: OutcomesByDate = rows.get(rowKey) ?? new Map();
    row.set(record.localDate, [...(row.get(record.localDate) ?? []), outcome]);
    rowsByItemId.set(record.itemId, rows.set(rowKey, row));
  }
  return rowsByItemId;
}

function renderCell(outcomes: readonly Outcome[] | undefined): Html {
  if (!outcomes) return EMPTY_CELL;
  const worst = WORST_FIRST.find((outcome) => outcomes.includes(outcome));
  return (worst && MARK_CELLS.get(worst)) ?? markup`<td class="extra">${outcomes.length}</td>`;
}

function renderLegend(): Html {
  const { t } = i18n;
  const keys = [...WORST_FIRST].reverse().map((outcome) => {
    const label = outcome === 'auto' ? t('common.autoBadge') : t(`common.status.${outcome}`);
    return markup`<span><i class="${outcome}">${MARKS[outcome]}</i>${label}</span>`;
  });
  return markup`<p class="legend">${keys}<span><i class="extra">1</i>${t('report.legendExtra')}</span>
<span><i></i>${t('report.legendEmpty')}</span></p>`;
}

/** One row for each item and time of day, one column for each day. */
export function renderMonthGrid(
  month: ReportMonth,
  items: readonly ReportItem[],
  formatter: Formatter,
): Html {
  const { t } = i18n;
  const dates = listDates(month.range);
  const monthName = formatter.formatDate(month.range.from, 'monthYear');
  const rowsByItemId = groupByItem(month.records);
  const dayHeaders = dates.map(
    (date) =>
      markup`<th><small>${formatter.formatWeekday(getWeekday(date), 'narrow')}</small>${getDayOfMonth(date)}</th>`,
  );

  function renderItem({ name, rows }: { name: string; rows: ItemRows }): Html {
    const nameCell = markup`<td class="name" rowspan="${rows.size}">${name}</td>`;
    const renderedRows = [...rows]
      .sort(([firstKey], [secondKey]) => compareText(firstKey, secondKey))
      .map(([rowKey, row], index) => {
        const label =
          rowKey === EXTRA_ROW_KEY ? t('report.outcome.extra') : formatter.formatTime(rowKey);
        const start = index === 0 ? markup`<tr class="first">${nameCell}` : markup`<tr>`;
        return markup`${start}<td class="time">${label}</td>${dates.map((date) => renderCell(row.get(date)))}</tr>`;
      });
    return markup`${renderedRows}`;
  }

  const blocks = renderTableBlocks({
    heading: markup`<h2>${monthName}</h2>${renderLegend()}`,
    className: 'grid',
    headerRow: markup`<tr><th class="name">${monthName}</th><th class="time">${t('report.column.time')}</th>${dayHeaders}</tr>`,
    entries: items.flatMap(({ id, name }) => {
      const rows = rowsByItemId.get(id);
      return rows ? { name, rows } : [];
    }),
    countLines: ({ name, rows }) =>
      Math.max(rows.size, countWrappedLines(name, NAME_CHARACTERS_PER_LINE)),
    renderEntry: renderItem,
  });
  return markup`<div class="block">${blocks}</div>`;
}
