import type { FeedEvent } from '../schemas/feed';
import type { Instant } from '../time';
import type { AccountType } from './directory';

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
