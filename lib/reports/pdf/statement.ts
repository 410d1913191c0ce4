import type { Report } from '@/domain/calls/reports';
import { chunk, groupBy } from '@/domain/lists';
import { t } from '@/i18n';
import { dotted } from '../../labels/format';
import type { ReportWriter } from '../file';
import {
  headingFacts,
  laterClosesLabel,
  rangeLabel,
  rateFacts,
  signOffLabel,
  warningsOf,
} from '../labels';
import { closeWith, tells, type Layout, type Sums, type Total } from '../layout';
import { layoutOf } from '../layouts';
import { markup } from './markup';
import { cutIntoPages, linesOf } from './pages';
import { HEIGHT, STYLE } from './style';
import { activityRow, figureCell, positionRow, type Printed, type Section } from './tables';

const TITLE = t('reports.name.account-statement');
const SUMMARY: Section = { height: 0, wrap: (content) => markup`${content}` };
const NOTES: Section = {
  height: HEIGHT.note,
  wrap: (content) => markup`<footer>${content}</footer>`,
};
/** Characters to a line. */
const ROOM = { issuer: 40, fact: 23, running: 105, note: 125 };

const issuerOf = ({ offices }: Report) => offices.map(({ name }) => name).join(', ');

const followingOn = (block: Printed): Printed => ({ ...block, followsOn: true });

const totalsTable = ({ title, totals }: Layout['sections'][number]) => markup`
  <section>
    <h2>${title}</h2>
    <table>${totals.map(({ label, figure }) => markup`<tr><td>${label}</td>${figureCell(figure.value)}</tr>`)}</table>
  </section>`;

/** Between the first total and the last, a step of 0 gives way. */
const withoutIdleSteps = (totals: Total[]) =>
  totals.filter(
    ({ figure }, index) =>
      index === 0 ||
      index === totals.length - 1 ||
      tells({ cells: { amount: figure.value } }, 'amount'),
  );

function summaryOf(report: Report, layout: Layout): Printed {
  // These three are in the notes.
  const facts = headingFacts({ ...report, signOffs: [], laterCloses: [], timeZone: '' });
  const sections = layout.sections.map((one) => ({ ...one, totals: withoutIdleSteps(one.totals) }));
  // Four to a line, of which the client takes two.
  const factLines = chunk([1, ...facts.map(([, value]) => linesOf(value, ROOM.fact))], 4);
  const heights = [
    HEIGHT.heading + HEIGHT.factLine * linesOf(issuerOf(report), ROOM.issuer),
    ...factLines.map((lines) => HEIGHT.fact + HEIGHT.factLine * Math.max(...lines)),
    HEIGHT.heading + HEIGHT.row * Math.max(...sections.map(({ totals }) => totals.length)),
  ];
  return {
    section: SUMMARY,
    height: heights.reduce((sum, height) => sum + height),
    content: markup`
      <header><h1>${TITLE}</h1><bdi class="issuer">${issuerOf(report)}</bdi></header>
      <dl>${facts.map(([label, value]) => markup`<div><dt>${label}</dt><dd><bdi>${value}</bdi></dd></div>`)}</dl>
      <div class="totals">${sections.map(totalsTable)}</div>`,
  };
}

function positionsOf({ floatingPl }: Sums, { positions }: Layout): Printed[] {
  if (!positions?.lines.length) return [];
  const total = { label: t('reports.total'), cells: { floatingPl } };
  const parts = positions.lines.map(({ cells }) => cells);
  return [
    ...positions.lines.map(positionRow),
    ...closeWith(total, parts, ['floatingPl'], positions.currency)
      .map(positionRow)
      .map(followingOn),
  ];
}

/** The office stands for the person who signed. */
function notesOf(report: Report, rejected: number): Printed[] {
  const rates = rateFacts(report).map((fact) => fact.join(': '));
  return [
    rejected > 0 && t('reports.rejected.warning', { count: rejected }),
    report.heldEvents > 0 && t('reports.pdf.unbooked'),
    ...warningsOf(report),
    laterClosesLabel(report),
    t('reports.pdf.note', { currency: report.totals.currency, timeZone: report.timeZone }),
    rates.length > 0 && dotted(t('reports.rates.title'), ...rates),
    ...report.signOffs.map((signOff) => signOffLabel({ ...signOff, by: issuerOf(report) })),
  ].flatMap((text) => {
    if (!text) return [];
    const height = HEIGHT.note * linesOf(text, ROOM.note);
    return followingOn({ section: NOTES, height, content: markup`<p class="note">${text}</p>` });
  });
}

function documentOf(report: Report, blocks: Printed[]): string {
  const { clientName, number } = report.account ?? {};
  const running = dotted(
    clientName,
    t('terms.accountNumber', { number: String(number) }),
    rangeLabel(report),
  );
  const pages = cutIntoPages(blocks, HEIGHT.note * (1 + linesOf(running, ROOM.running)));
  const pageOf = (page: Printed[], index: number) => markup`
    <div class="page">
      <div class="running">
        <span>${running}</span>
        <span>${t('reports.pdf.page', { page: String(index + 1), pages: String(pages.length) })}</span>
      </div>
      ${[...groupBy(page, ({ section }) => section)].map(([{ wrap }, own]) => wrap(own.map(({ content }) => content)))}
    </div>`;
  return markup`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${TITLE}</title>
    <style>${STYLE}</style>
  </head>
  <body>${pages.map(pageOf)}</body>
</html>`.text;
}

/** The HTML that is printed for the client. It names no dealer or group, and has no comment. */
export function statementWriter(): ReportWriter<string> {
  const activity: Printed[] = [];
  let rejected = 0;
  return {
    add(rows) {
      activity.push(...rows.map((cells) => activityRow({ cells })));
      rejected += rows.filter(({ rejection }) => rejection).length;
    },
    finish(report) {
      // With no rows, its table is the opening and the closing balance. Neither leaves the rows.
      const layout = layoutOf({ ...report, rows: [], rowCount: 0 });
      const balances = layout.table.lines.map(activityRow);
      return documentOf(report, [
        summaryOf(report, layout),
        ...balances.slice(0, 1),
        ...activity.slice(0, 1).map(followingOn),
        ...activity.slice(1),
        ...balances.slice(1).map(followingOn),
        ...positionsOf(report.totals, layout),
        ...notesOf(report, rejected),
      ]);
    },
  };
}
