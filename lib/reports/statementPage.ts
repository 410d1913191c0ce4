import type { Report } from '@/domain/calls/reports';
import { t } from '@/i18n';
import { dotted, numberLabel } from '../labels/format';
import { cellText, columnLabel, type Cells } from './columns';
import { cellLabel, headingFacts } from './labels';
import type { Layout, Line } from './layout';
import { layoutOf } from './layouts';
import { markup } from './markup';

const FIGURES = ['amount', 'balance', 'credit'] as const;

const STYLE = markup`
  @page { margin: 14mm; @bottom-right { content: counter(page) ' / ' counter(pages); font: 7pt sans-serif; color: #475569; } }
  body { margin: 0; font: 8.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #111827; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 24pt; padding-bottom: 8pt; border-bottom: 2pt solid #2563eb; }
  h1 { margin: 0; font-size: 19pt; white-space: nowrap; }
  h2 { margin: 16pt 0 4pt; font-size: 10.5pt; break-after: avoid; }
  .issuer { font-size: 11pt; font-weight: 700; text-align: right; }
  dl { display: grid; grid-template-columns: repeat(4, 1fr); gap: 8pt 12pt; margin: 12pt 0 0; }
  dl > :first-child { grid-column: span 2; }
  dt, th { font-size: 7pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; color: #475569; }
  dd { margin: 0; font-size: 9.5pt; font-weight: 600; }
  .totals { display: grid; grid-template-columns: 1fr 1fr; gap: 24pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 3.5pt 0 3.5pt 8pt; border-bottom: 0.5pt solid #cbd5e1; text-align: left; vertical-align: top; white-space: nowrap; }
  th:first-child, td:first-child { padding-left: 0; }
  .details { width: 100%; white-space: normal; }
  .details, dd, .issuer { overflow-wrap: anywhere; }
  .figure { text-align: right; font-variant-numeric: tabular-nums; }
  .funds, .totals tr:last-child { font-weight: 700; }
  .note { color: #475569; white-space: pre-wrap; }
`;

const figureCell = (value: Cells[(typeof FIGURES)[number]]) =>
  markup`<td class="figure">${value !== undefined && numberLabel(value)}</td>`;

const note = (text: string) => text && markup`<div class="note"><bdi>${text}</bdi></div>`;

function particularsOf(cells: Cells, lines: readonly Line[]): string {
  const original = cells.reversesId
    ? lines.find((line) => line.cells.id === cells.reversesId)
    : null;
  if (!cells.side) {
    return dotted(
      original && `${columnLabel('reversesId')} ${cellText(original.cells, 'receipt')}`,
      cells.otherAccount && t('terms.accountNumber', { number: String(cells.otherAccount) }),
      cells.reference,
    );
  }
  const text = (key: 'side' | 'volume' | 'symbol' | 'openPrice' | 'closePrice') =>
    cellText(cells, key);
  return dotted(
    `${text('side')} ${text('volume')} ${text('symbol')}, ${text('openPrice')} → ${text('closePrice')}`,
    cellText(cells, 'reason'),
    ...(['swap', 'commission'] as const).map(
      (key) => cells[key] && `${columnLabel(key)} ${numberLabel(cells[key])}`,
    ),
  );
}

const activityRow = ({ label, cells }: Line, lines: readonly Line[]) => markup`
  <tr class="${label ? 'funds' : ''}">
    <td>${cellLabel(cells, 'time')}</td>
    <td>${cellLabel(cells, cells.ticket ? 'ticket' : 'receipt')}</td>
    <td class="details">${label ?? cellText(cells, 'type')}${note(particularsOf(cells, lines))}</td>
    ${FIGURES.map((key) => figureCell(cells[key]))}
  </tr>`;

const totalsTable = ({ title, totals }: Layout['sections'][number]) => markup`
  <section>
    <h2>${title}</h2>
    <table>${totals.map(({ label, figure }) => markup`<tr><td>${label}</td>${figureCell(figure.value)}</tr>`)}</table>
  </section>`;

/** The page that is printed for the client. It names no dealer or group, and has no comment. */
export function statementPage(report: Report): string {
  const { table, sections } = layoutOf(report);
  const title = t('reports.name.account-statement');
  return markup`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <header><h1>${title}</h1><bdi class="issuer">${report.offices.map(({ name }) => name)}</bdi></header>
    <dl>${headingFacts({ ...report, signOffs: [] }).map(([label, value]) => markup`<div><dt>${label}</dt><dd><bdi>${value}</bdi></dd></div>`)}</dl>
    <div class="totals">${sections.map(totalsTable)}</div>
    <h2>${t('reports.pdf.activity')}</h2>
    <table>
      <thead>
        <tr>
          <th>${columnLabel('time')}</th><th>${t('reports.pdf.number')}</th><th>${t('reports.pdf.details')}</th>
          ${FIGURES.map((key) => markup`<th class="figure">${columnLabel(key)}</th>`)}
        </tr>
      </thead>
      <tbody>${table.lines.map((line) => activityRow(line, table.lines))}</tbody>
    </table>
    <p class="note">${t('reports.pdf.note', { currency: table.currency })}</p>
    ${report.heldEvents > 0 && markup`<p>${t('reports.pdf.unbooked')}</p>`}
  </body>
</html>`.text;
}
