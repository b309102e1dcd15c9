import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import { formatCategories, listScheduleLines } from '../itemText';
import { OUTCOMES, type Report, type ReportItem } from '../report';
import { markup, type Html } from './html';
import { formatAdherence } from './summary';
import { renderTableBlocks } from './tableBlocks';

const NOTE_CHARACTERS_PER_LINE = 130;

function renderHeaderRow(): Html {
  const { t } = i18n;
  return markup`<tr><th class="name">${t('report.column.item')}</th>
<th class="category">${t('report.column.categories')}</th><th>${t('report.column.schedule')}</th>
<th class="stock">${t('report.column.stock')}</th><th class="count">${t('report.column.daysLeft')}</th>
${OUTCOMES.map((outcome) => markup`<th class="count ${outcome}-count">${t(`report.outcome.${outcome}`)}</th>`)}
<th class="adherence">${t('report.column.adherence')}</th></tr>`;
}

function renderNameCell(item: ReportItem, formatter: Formatter): Html {
  const { t } = i18n;
  const details = [t(`common.kind.${item.kind}`), formatter.formatInstruction(item)];
  const state = item.state !== 'active' && t(`report.state.${item.state}`);
  return markup`<td><b>${item.name}</b> ${state && markup`<span class="badge">${state}</span>`}
<small>${details.filter(Boolean).join(' · ')}</small></td>`;
}

function renderItem(item: ReportItem, report: Report, formatter: Formatter): Html {
  const { t } = i18n;
  const { counts } = item;
  const none = t('common.noDaysLeft');
  const scheduleLines = listScheduleLines(item, report, formatter);
  const countCells = OUTCOMES.map(
    (outcome) =>
      markup`<td class="count${counts[outcome] === 0 && ' zero'}">${counts[outcome]}</td>`,
  );
  const notes = item.notes && markup`<tr><td class="notes" colspan="11">${item.notes}</td></tr>`;
  return markup`<tr class="first">${renderNameCell(item, formatter)}<td>${formatCategories(item)}</td>
<td>${scheduleLines.length === 0 ? none : scheduleLines.map((line) => markup`<p>${line}</p>`)}</td>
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
    countLines: ({ schedules, notes }) =>
      Math.max(2, schedules.length) + Math.ceil((notes?.length ?? 0) / NOTE_CHARACTERS_PER_LINE),
    renderEntry: (item) => renderItem(item, report, formatter),
  });
}
