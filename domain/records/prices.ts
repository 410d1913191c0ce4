import type { Day, Instant } from '../time';

/** A symbol's latest tick, with the figures of that tick's day. */
export interface Price {
  symbol: string;
  bid: string;
  ask: string;
  high: string;
  low: string;
  /** What change % is measured against. */
  referenceBid: string;
  day: Day;
  updatedAt: Instant;
}

export interface Quote extends Price {
  digits: number;
  changePct: string;
}

/** The day's finished five-minute bid closes, by the epoch milliseconds at which each began. */
export interface QuoteCloses {
  day: Day;
  closes: Record<string, string>;
}

/** A JSON list in one field, so that a valuation costs two reads however many symbols there are. */
export interface PackedTable {
  packed: string;
}

export const unpackTable = <Row>(table: PackedTable | null | undefined): Row[] =>
  table ? (JSON.parse(table.packed) as Row[]) : [];

export const quoteIdOf = (symbol: string): string => encodeURIComponent(symbol);
