import type { FeedEvent } from '../schemas/feed';
import type { Day, Instant } from '../time';
import type { AccountType } from './directory';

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

/** One trading server. */
export interface Source {
  name: string;
  accountType: AccountType;
  heartbeatAt: Instant;
  nextSeq: number;
  newestEventAt: Instant | null;
  droppedTicks: number;
}

export const sourceIdOf = (name: string): string => encodeURIComponent(name);

export type HoldReason =
  | 'unknown-account'
  | 'forbidden-account'
  | 'unknown-symbol'
  | 'unknown-position'
  | 'duplicate-position'
  | 'volume-too-large'
  | 'invalid-amount'
  | 'unknown-posting';

export interface HeldEvent {
  id: string;
  source: string;
  accountType: AccountType;
  seq: number;
  event: FeedEvent;
  reason: HoldReason;
  /** Null where the event names no account of ours. */
  accountId: string | null;
  officeId: string | null;
  state: 'held' | 'applied' | 'dismissed';
  heldAt: Instant;
}

/** Counts the held events that could belong to any office. */
export const UNKNOWN_OFFICE = 'unknown';
