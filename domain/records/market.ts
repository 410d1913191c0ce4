import type { FeedEvent } from '../schemas/events';
import type { Instant } from '../time';
import type { AccountType } from './directory';

/** How far a source has got: the number it is to use next, and its latest checkpoint. */
export interface FeedCursor {
  nextSeq: number;
  checkpoint?: string;
  checkpointSeq?: number;
}

/** One trading server. */
export interface Source extends FeedCursor {
  name: string;
  accountType: AccountType;
  heartbeatAt: Instant;
  /** Of its events from formats 1 and 2, which left no digest to know a resent one by. */
  newestEventAt: Instant | null;
  /** Nobody is warned of its silence. Its next batch ends this. */
  retiredAt?: Instant | null;
  droppedTicks: number;
  /** One of its batches has asked for them. */
  takesCommands?: boolean;
  /** Groups whose new leverage is still to be queued for its accounts after `afterId`. */
  leverageChanges?: { groupId: string; dealerId: string; afterId: string }[];
}

export const sourceIdOf = (name: string): string => encodeURIComponent(name);

export type HoldReason =
  | 'unknown-account'
  | 'forbidden-account'
  | 'unknown-group'
  | 'unknown-symbol'
  | 'unknown-position'
  | 'duplicate-position'
  | 'volume-too-large'
  | 'invalid-amount'
  | 'invalid-value'
  | 'unknown-event'
  | 'already-cancelled'
  | 'already-closed'
  | 'amended-since'
  | 'unknown-posting'
  | 'unknown-command'
  | 'login-taken';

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
  state: 'held' | 'applied' | 'dismissed' | 'cancelled';
  heldAt: Instant;
  /** The id of what it waits for, in `awaited`. */
  awaits: string | null;
  /** It was held in format 1 or 2, and is never applied by itself. */
  byHandOnly: boolean;
}

/** Something that held events wait for: a login, an account number, a group, a symbol or a held open. */
export interface Awaited {
  id: string;
  /** Whose events wait. Any source's may wait for an account number. */
  source: string;
  events: number;
  /** Its source's next batch takes them up. A symbol is always due, and is looked for each time. */
  isDue: boolean;
  symbol: string | null;
  /** By the server's name, where it is a group that they wait for. */
  group?: string;
}

export const ANY_SOURCE = '';

/** Counts the held events that could belong to any office. */
export const UNKNOWN_OFFICE = 'unknown';
