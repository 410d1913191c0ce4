import type { Report } from '@/domain/calls/reports';
import { groupBy } from '@/domain/lists';
import type { ReportName, ZonedTime } from '@/domain/reports/terms';
import { monthOf, type DayRange } from '@/domain/time';
import { t } from '@/i18n';
import { dayLabel, dotted, namesLabel } from '../labels/format';
import { cellText, kindOf, type Cells, type ColumnKey } from './columns';

export const takesRange = (report: ReportName): boolean => report !== 'open-positions';

/** A statement is in its account's own currency, and Open Positions is always of now. */
export const takesRates = (report: ReportName): boolean =>
  takesRange(report) && report !== 'account-statement';

/** Reads the brokerage's clock off the text. A Date would move it into the phone's zone. */
const clockLabel = (time: ZonedTime, { seconds = true } = {}) =>
  `${dayLabel(time.slice(0, 10))}, ${time.slice(11, seconds ? 19 : 16)}`;

export function rangeLabel({ from, to }: DayRange): string {
  if (from === to) return dayLabel(to);
  const start =
    monthOf(from) === monthOf(to)
      ? Number(from.slice(-2))
      : dayLabel(from).replace(` ${to.slice(0, 4)}`, '');
  return `${start} – ${dayLabel(to)}`;
}

export const rowsLabel = (count: number): string => t('reports.rows', { count });

/** A cell for reading: a time loses its seconds. */
export function cellLabel(cells: Cells, key: ColumnKey): string {
  const text = cellText(cells, key);
  if (text && kindOf(key) === 'time') return clockLabel(text, { seconds: false });
  return text && kindOf(key) === 'day' ? dayLabel(text) : text;
}

const filterFacts = ({ filters: { type, dealer, currency } }: Report) =>
  [
    [t('terms.type'), type && t(`terms.entry.${type}`)],
    [t('terms.dealer'), dealer],
    [t('reports.filters.currency'), currency],
  ] as const;

/** A report's scope, currency, time zone and instant, in two lines. */
export function headingLines(report: Report): [string, string] {
  const { account, accountType, offices, group, totals, timeZone, asOf } = report;
  const scope = account
    ? dotted(
        account.number,
        account.clientName,
        t(`terms.accountType.${accountType}`),
        account.status === 'disabled' && t('terms.accountStatus.disabled'),
      )
    : dotted(
        offices.length === 1 ? offices[0]?.code : t('terms.allOffices'),
        group ?? t('terms.allGroups'),
        t(`reports.heading.accounts.${accountType}`),
      );
  const instant = t('reports.heading.asOfTime', { time: clockLabel(asOf) });
  const rates = takesRates(report.report) && report.rates === 'latest' && t('reports.rates.latest');
  return [
    dotted(scope, ...filterFacts(report).map(([, value]) => value)),
    dotted(totals.currency, rates, timeZone, instant),
  ];
}

export const signOffLabel = ({ by: name, at }: Report['signOffs'][number]): string =>
  t('reports.heading.signedOffBy', { name, time: clockLabel(at, { seconds: false }) });

/** Offices that signed a day off at different times can have two rates for one pair. */
export function rateFacts({ ratesUsed }: Report): [string, string][] {
  const byLabel = groupBy(ratesUsed, ({ from, to, day }) =>
    day
      ? t('reports.rates.atClose', { pair: `${from}/${to}`, day: dayLabel(day) })
      : t('reports.rates.atLatest', { pair: `${from}/${to}` }),
  );
  return [...byLabel].map(([label, rates]) => [label, rates.map(({ rate }) => rate).join(', ')]);
}

export const laterClosesLabel = ({ laterCloses }: Report): string =>
  laterCloses.length > 0 ? t('reports.rates.laterCloses', { names: namesLabel(laterCloses) }) : '';

/** What a file says of its prices, as the trust line does on screen. */
export const warningsOf = ({ totals: { missing, stale } }: Report) => [
  missing.length > 0 && t('terms.missing', { names: missing.join(', ') }),
  stale.length > 0 && t('terms.stale', { names: stale.join(', ') }),
];

/** The heading as labels and values, for what leaves the phone. */
export function headingFacts(report: Report): [string, string][] {
  const { account, accountType, offices, group, totals, timeZone, asOf } = report;
  const facts = [
    [t('terms.client'), account?.clientName],
    [t('terms.account'), account?.number],
    [t('terms.login'), account?.login],
    [t('terms.office'), !account && offices.map(({ code }) => code).join(', ')],
    [t('terms.group'), !account && (group ?? t('terms.allGroups'))],
    [t('status.accountType'), t(`terms.accountType.${accountType}`)],
    ...filterFacts(report),
    [t('terms.currency'), totals.currency],
    [
      t(`reports.range.${report.report === 'balances' ? 'day' : 'title'}`),
      takesRange(report.report) && rangeLabel(report),
    ],
    [t('reports.heading.timeZone'), timeZone],
    [t('reports.heading.asOf'), clockLabel(asOf)],
    ...report.signOffs.map((signOff) => [signOff.office, signOffLabel(signOff)] as const),
    [t('reports.heading.warning'), laterClosesLabel(report)],
  ] as const;
  return facts.filter(([, value]) => value).map(([label, value]) => [label, String(value)]);
}

/** Holds no free text, so that it is a safe name on any system. */
export function fileNameOf(report: Report): string {
  const { account, offices, from, to, asOf } = report;
  const subject = account?.number ?? (offices.length === 1 && offices[0]?.code);
  const days = takesRange(report.report) ? [from, to] : [asOf.slice(0, 10)];
  return [report.report, subject, ...days].filter(Boolean).join('_');
}
