import { markup } from './html';

/** Widths are percentages, because the phones' print engines lay a page out at different widths. */
export const STYLESHEET = markup`
@page {
  margin: 36pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 7pt sans-serif; color: #515B52; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 8pt/10pt -apple-system, Roboto, Helvetica, Arial, sans-serif;
  color: #182019;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1 { font-size: 20pt; line-height: 24pt; color: #356E2B; }
h2 { font-size: 12pt; line-height: 15pt; padding: 10pt 0 3pt; }
small { display: block; font-size: 7pt; font-weight: normal; color: #515B52; }
.range { font-size: 12pt; line-height: 17pt; font-weight: bold; }
.note { font-size: 7.5pt; color: #515B52; padding-bottom: 4pt; }
.badge { margin-right: 2pt; padding: 0 3pt; border: 0.5pt solid; border-radius: 3pt; font-size: 7pt; line-height: 8pt; font-weight: bold; white-space: nowrap; }

.totals { display: flex; margin: 6pt 0; border: 0.75pt solid #B9C2B6; border-radius: 6pt; overflow: hidden; }
.totals div { flex: 1; padding: 7pt 10pt; color: #515B52; }
.totals .lead { flex: 1.6; background: #E2F1DC; }
.totals b { display: block; font-size: 16pt; line-height: 19pt; color: #182019; }

.block { padding-bottom: 3pt; break-inside: avoid; page-break-inside: avoid; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
th { padding: 2pt 3pt; background: #EEF2EC; font-size: 7pt; line-height: 8pt; text-align: left; vertical-align: bottom; }
td { vertical-align: top; }
.first td { border-top: 0.5pt solid #B9C2B6; }

.items td { padding: 2pt 3pt; }
.items small { line-height: 9pt; }
.items .name { width: 24%; }
.items .stock { width: 9.5%; text-align: right; }
.items .count { width: 5%; padding-left: 0; text-align: right; overflow-wrap: normal; }
.items .taken-count { width: 5.8%; }
.items .skipped-count { width: 7%; }
.items .unmarked-count { width: 8.5%; }
.items .adherence { width: 9%; padding-left: 0; text-align: right; white-space: nowrap; }
.items .zero { color: #6B756C; }
.items .notes { padding-top: 0; font-size: 7.5pt; font-style: italic; color: #515B52; white-space: pre-line; }

.grid th { padding: 1.5pt 0; font-size: 6.5pt; white-space: nowrap; text-align: center; }
.grid td { border: 0.5pt solid #DCE2D9; font-size: 7.5pt; line-height: 10.5pt; text-align: center; vertical-align: middle; }
.grid .first td { border-top-color: #B9C2B6; }
.grid .name { width: 22%; padding: 0 3pt; font-weight: bold; text-align: left; }
.grid .time { width: 8.2%; padding: 0 3pt; text-align: left; white-space: nowrap; }
.grid th.name, .grid th.time { padding: 2pt 3pt; }
.legend { padding-bottom: 4pt; font-size: 7pt; color: #515B52; }
.legend span { display: inline-block; margin-right: 8pt; }
.legend i { display: inline-block; width: 11pt; height: 11pt; margin-right: 3pt; border: 0.5pt solid #DCE2D9; font-style: normal; text-align: center; vertical-align: middle; }
.taken { background: #EDF6E9; color: #356E2B; }
.auto { background: #E1F0FA; color: #17618F; }
.skipped { background: #B6C1E0; color: #182019; font-weight: bold; }
.unmarked { background: #B3261E; color: #FFFFFF; font-weight: bold; }
.extra { background: #F0E8FB; color: #6A3FA6; font-weight: bold; }

.records td { padding: 0.75pt 3pt; }
.records .date { width: 11.5%; }
.records .time { width: 9%; }
.records .amount { width: 11.5%; }
.records .status { width: 10%; }
.records .details { width: 20%; }
.is-skipped { color: #4F5B7A; font-weight: bold; font-style: italic; }
.is-unmarked { color: #B3261E; font-weight: bold; }
`;
