import { joinDetails } from '../../domain/text';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import { formatCategories, describeSchedules } from '../itemText';
import { OUTCOMES, type Report, type ReportItem } from '../report';
import { countWrappedLines } from '../wrappedLines';
import { markup, type Html } from './html';
import { formatAdherence } from './summary';
import { renderTableBlocks } from './tableBlocks';

const NAME_CHARACTERS_PER_LINE = 33;
const NOTE_CHARACTERS_PER_LINE = 150;

function renderHeaderRow(): Html {
  const { t } = i18n;
  return markup`<tr><th class="name">${t('report.column.itemAndCategory')}</th>
<th>${t('report.column.schedule')}</th>
<th class="stock">${t('report.column.stock')}</th><th class="count">${t('report.column.daysLeft')}</th>
${OUTCOMES.map((outcome) => markup`<th class="count ${outcome}-count">${t(`report.outcome.${outcome}`)}</th>`)}
<th class="adherence">${t('report.column.adherence')}</th></tr>`;
}

function renderNameCell(item: ReportItem, formatter: Formatter): Html {
  const { t } = i18n;
  const details = [
    formatCategories(item),
    t(`common.kind.${item.kind}`),
    formatter.formatInstruction(item),
  ];
  const state = item.state !== 'active' && t(`report.state.${item.state}`);
  return markup`<td><b>${item.name}</b> ${state && markup`<span class="badge">${state}</span>`}
<small>${joinDetails(details)}</small></td>`;
}

function renderItem(item: ReportItem, report: Report, formatter: Formatter): Html {
  const { t } = i18n;
  const { counts } = item;
  const none = t('common.noDaysLeft');
  const schedules = describeSchedules(item, report, formatter);
  const countCells = OUTCOMES.map(
    (outcome) =>
      markup`<td class="count${counts[outcome] === 0 && ' zero'}">${counts[outcome]}</td>`,
  );
  const notes = item.notes && markup`<tr><td class="notes" colspan="10">${item.notes}</td></tr>`;
  return markup`<tr class="first">${renderNameCell(item, formatter)}
<td>${schedules.length === 0 ? none : schedules.map(({ times, dosing }) => markup`<p>${times}</p><small>${dosing}</small>`)}</td>
<td class="stock">${item.state === 'deleted' ? none : formatter.formatStock(item.quantity, item.unit)}</td>
<td class="count">${item.daysLeft ?? none}</td>${countCells}
<td class="adherence"><b>${formatAdherence(counts)}</b>${counts.auto > 0 && markup`<small>${t('report.includesAuto')}</small>`}</td></tr>${notes}`;
}

export function renderItemTable(report: Report, formatter: Formatter): Html {
  const { t } = i18n;
  const date = formatter.formatDate(report.createdAt.date, 'dayMonthYear');
  return renderTableBlocks({
    heading: markup`<h2>${t('report.items')}</h2><p class="note">${t('report.itemsNote', { date })}</p>`,
    className: 'items',
    headerRow: renderHeaderRow(),
    entries: report.items,
    countLines: (item) =>
      Math.max(
        1 + countWrappedLines(item.name, NAME_CHARACTERS_PER_LINE),
        2 * describeSchedules(item, report, formatter).length,
      ) + (item.notes ? countWrappedLines(item.notes, NOTE_CHARACTERS_PER_LINE) : 0),
    renderEntry: (item) => renderItem(item, report, formatter),
  });
}
