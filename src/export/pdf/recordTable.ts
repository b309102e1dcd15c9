import type { DoseRecord, DoseStatus } from '../../domain/doseRecord';
import type { LocalDate, TimeOfDay } from '../../domain/time';
import { joinDetails } from '../../domain/text';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import { memoize } from '../memoize';
import type { ReportMonth } from '../report';
import { countWrappedLines } from '../wrappedLines';
import { markup, type Html } from './html';
import { renderAutoBadge } from './summary';
import { renderTableBlocks } from './tableBlocks';

const COLUMNS = ['date', 'time', 'item', 'amount', 'status', 'details'] as const;
const NAME_CHARACTERS_PER_LINE = 54;

/** Returns a renderer of one month's records. It keeps its formatted texts from month to month. */
export function createRecordTableRenderer(formatter: Formatter): (month: ReportMonth) => Html {
  const { t } = i18n;
  const formatDate = memoize(formatter.formatDate);
  const formatTime = memoize(formatter.formatTime);
  const formatQuantity = memoize(formatter.formatQuantity);
  const formatTakenAt = memoize((time: TimeOfDay) =>
    t('report.record.takenAt', { time: formatTime(time) }),
  );
  const formatTakenOn = (date: LocalDate, time: TimeOfDay): string =>
    t('report.record.takenOn', { date: formatDate(date, 'dayMonth'), time: formatTime(time) });
  const renderStatusCell = memoize(
    (status: DoseStatus) => markup`<td class="is-${status}">${t(`common.status.${status}`)}</td>`,
  );
  const autoBadge = renderAutoBadge();
  const extraText = t('report.record.extra');
  const autoBlockedText = t('report.record.autoBlocked');
  const headerRow = markup`<tr>${COLUMNS.map(
    (column) => markup`<th class="${column}">${t(`report.column.${column}`)}</th>`,
  )}</tr>`;

  function describeIntake(record: DoseRecord): string {
    const { takenDate, takenTime, scheduledAmount } = record;
    const parts: string[] = [];
    if (takenDate !== null && takenTime !== null) {
      const isSameDate = takenDate === record.localDate;
      parts.push(isSameDate ? formatTakenAt(takenTime) : formatTakenOn(takenDate, takenTime));
    }
    if (record.amount !== scheduledAmount) {
      const quantity = formatQuantity(scheduledAmount, record.unit);
      parts.push(t('report.record.scheduledAmount', { quantity }));
    }
    return joinDetails(parts);
  }

  function renderDetails(record: DoseRecord): Html | string {
    if (record.scheduleId === null) return extraText;
    if (record.source === 'auto') return autoBadge;
    if (record.status === 'unmarked' && record.autoBlocked) return autoBlockedText;
    return describeIntake(record);
  }

  function renderRecord(record: DoseRecord, previous: DoseRecord | undefined): Html {
    const start =
      record.localDate === previous?.localDate
        ? markup`<tr><td></td>`
        : markup`<tr class="first"><td><b>${formatDate(record.localDate, 'weekdayShort')}</b></td>`;
    return markup`${start}<td>${formatTime(record.timeOfDay)}</td><td>${record.itemNameSnapshot}</td>
<td>${formatQuantity(record.amount, record.unit)}</td>${renderStatusCell(record.status)}<td>${renderDetails(record)}</td></tr>`;
  }

  return ({ range, records }) =>
    renderTableBlocks({
      heading: markup`<h2>${t('report.records')} · ${formatDate(range.from, 'monthYear')}</h2>`,
      className: 'records',
      headerRow,
      entries: records,
      countLines: (record) => countWrappedLines(record.itemNameSnapshot, NAME_CHARACTERS_PER_LINE),
      renderEntry: renderRecord,
    });
}
