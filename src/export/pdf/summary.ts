import { joinDetails } from '../../domain/text';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import { getOutcomeAdherence, OUTCOMES, type OutcomeCounts, type Report } from '../report';
import { markup, type Html } from './html';

export function formatAdherence(counts: OutcomeCounts): string {
  const percent = getOutcomeAdherence(counts);
  return percent === null ? i18n.t('common.noDaysLeft') : i18n.t('report.percent', { percent });
}

export function renderAutoBadge(): Html {
  return markup`<span class="badge auto">${i18n.t('common.autoBadge')}</span>`;
}

/** The top of the first page: the title, the range, the disclaimer and the totals. */
export function renderSummary(report: Report, { formatDate, formatTime }: Formatter): Html {
  const { t } = i18n;
  const { range, createdAt, totals } = report;
  const hasAutoDoses = totals.auto > 0;
  const rangeText = t('report.range', {
    from: formatDate(range.from, 'dayMonthYear'),
    to: formatDate(range.to, 'dayMonthYear'),
  });
  const createdText = t('report.created', {
    date: formatDate(createdAt.date, 'dayMonthYear'),
    time: formatTime(createdAt.time),
  });
  const adherenceLabel = [t('report.column.adherence'), hasAutoDoses && t('report.includesAuto')];
  const figures = OUTCOMES.map(
    (outcome) => markup`<div><b>${totals[outcome]}</b>${t(`report.outcome.${outcome}`)}</div>`,
  );
  return markup`<header><h1>${joinDetails([t('report.title'), ...report.sharedCategoryNames])}</h1>
<p class="range">${rangeText}</p><p class="note">${createdText}. ${t('common.disclaimer')}</p></header>
<div class="totals"><div class="lead"><b>${formatAdherence(totals)}</b>${adherenceLabel.filter(Boolean).join(', ')}</div>${figures}</div>
${hasAutoDoses && markup`<p class="note">${renderAutoBadge()} ${t('report.autoNote')}</p>`}`;
}
