import Papa from 'papaparse';
import type { Report } from '@/domain/calls/reports';
import { unique } from '@/domain/lists';
import { t } from '@/i18n';
import { cellText, columnLabel, isFigure, type ColumnKey } from './columns';
import { headingFacts, rateFacts } from './labels';
import type { Layout, Line } from './layout';
import { layoutOf } from './layouts';

/** Without it, Excel reads a file in the computer's own code page. */
export const BYTE_ORDER_MARK = '\ufeff';

/** A leading apostrophe keeps a spreadsheet from running text as a formula. */
export const asText = (text: string) =>
  /^(\s*[-=+@－＝＋＠]|[\t\r])/.test(text) ? `'${text}` : text;

/** The totals that the screen shows outside its table. The summary's table holds all of its own. */
function totalLines({ report }: Report, { sections, bySymbol }: Layout): Line[] {
  if (report === 'office-summary') return [];
  if (bySymbol) {
    return bySymbol.lines.map((line) => ({
      label: t('reports.totalOf', { name: cellText(line.cells, 'symbol') }),
      ...line,
    }));
  }
  return sections.flatMap(({ title, totals }) =>
    totals.map(({ label, figure }) => ({
      label: report === 'transactions' ? `${title}: ${label}` : label,
      cells: { amount: figure.value, currency: figure.unit },
    })),
  );
}

function notesOf(report: Report): string[][] {
  const { missing, stale } = report.totals;
  const warnings = [
    missing.length > 0 && t('terms.missing', { names: missing.join(', ') }),
    stale.length > 0 && t('terms.stale', { names: stale.join(', ') }),
    report.heldEvents > 0 && t('status.held', { count: report.heldEvents }),
  ];
  return [
    [t('reports.report'), t(`reports.name.${report.report}`)],
    [t('reports.view.rows'), String(report.rowCount)],
    ...headingFacts(report),
    ...rateFacts(report),
    ...warnings.flatMap((warning) => (warning ? [[t('reports.heading.warning'), warning]] : [])),
  ];
}

/** A header row, every row, the totals, and what the report says of itself. All lines are as wide. */
export function csvOf(report: Report): string {
  const layout = layoutOf(report);
  const columns = unique<ColumnKey>([...report.columns, ...(layout.bySymbol?.columns ?? [])]);

  const fieldsOf = ({ label, cells, partial = [] }: Line) =>
    columns.map((key, index) => {
      const namesLine = label ? index === 0 : key === layout.table.pinned[0];
      if (namesLine) {
        const name = label ?? cellText(cells, key);
        return asText(partial.length > 0 ? t('reports.partly', { label: name }) : name);
      }
      return isFigure(key) ? cellText(cells, key) : asText(cellText(cells, key));
    });

  return Papa.unparse([
    columns.map((key) => columnLabel(key, report.totals.currency)),
    ...layout.table.lines.map(fieldsOf),
    ...totalLines(report, layout).map(fieldsOf),
    ...notesOf(report).map((note) => columns.map((_, index) => asText(note[index] ?? ''))),
  ]);
}
