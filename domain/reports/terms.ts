import type { Day, Instant } from '../time';

export const REPORTS = [
  'account-statement',
  'transactions',
  'office-summary',
  'open-positions',
  'balances',
  'closed-trades',
] as const;
export type ReportName = (typeof REPORTS)[number];

export const REPORT_LIMITS = {
  page: 50,
  /** With the longest comments, still half of what a callable may return. */
  largestPage: 2000,
  exportRows: 100_000,
  /** A phone lays out the whole PDF in memory, and this is about 150 pages. */
  pdfRows: 5000,
  /** Android's clipboard fails near 1 MB. */
  clipboardCharacters: 200_000,
} as const;

/** ISO 8601 at the brokerage's own offset, so that a phone reads its clock without zone data. */
export type ZonedTime = string;

export type InZone = (time: Instant) => ZonedTime;

export interface TimeCells {
  time: ZonedTime;
  /** The day that it counts on, where its own was signed off before it arrived. */
  countedOn?: Day;
}

export function timeCells(occurredAt: Instant, day: Day, inZone: InZone): TimeCells {
  const time = inZone(occurredAt);
  return { time, ...(!time.startsWith(day) && { countedOn: day }) };
}
