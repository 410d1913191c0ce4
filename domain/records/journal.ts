import type { Day, Instant } from '../time';
import type { Funds } from './directory';
import {
  POSTING_TYPES,
  type AccountStamp,
  type CloseItems,
  type MoneyFlow,
  type MoneyTerms,
} from './history';
import type { PackedLegs, Side } from './legs';

/** Decides what an entry counts as. See `effectsOf`. */
export type EntryKind =
  'money' | 'position_open' | 'position_close' | 'accrual' | 'charge' | 'opening' | 'move';

/** The entries that Live Log shows. */
export const LOG_TYPES = [
  ...POSTING_TYPES,
  'transfer',
  'reversal',
  'charge',
  'position_open',
  'position_increase',
  'position_close',
  'correction',
] as const;
export type LogType = (typeof LOG_TYPES)[number];
/** An account has `joined` a group from its first entry on. A move is `left`, and then `joined`. */
export type EntryType = LogType | 'opening' | 'accrual' | 'joined' | 'left';

export const CHARGE_CATEGORIES = [
  'commission',
  'swap',
  'fee',
  'dividend',
  'interest',
  'tax',
  'other',
] as const;
export type ChargeCategory = (typeof CHARGE_CATEGORIES)[number];

/** A correction's has the corrected lots and price, and the changes to swap and commission. */
export interface Trade extends CloseItems {
  ticket: string;
  symbol: string;
  side: Side;
  volume: string;
  price: string;
  /** Set on a close. */
  openPrice?: string;
}

/** One line of the journal, `logEvents`. It never changes, and every balance and total comes from it. */
export interface Entry extends AccountStamp {
  id: string;
  kind: EntryKind;
  type: EntryType;
  /** The money transaction or the position. For other kinds, the account. */
  refId: string;
  /** The entry that this one corrects, or belongs with. */
  linkedId?: string;
  /** Set on a correction, which has the kind of its linked entry and holds the difference. */
  corrects?: { type: EntryType; isCancelled: boolean };
  /** Stands for the feed event that booked it, or that it corrects. */
  eventId?: string;
  /** It opens a closed position again, whose last close is from now on the record with this id. */
  movedCloseId?: string;
  /** The trading server that booked it; null where a person did. */
  source: string | null;
  change: Funds;
  /** The account's balance and credit once it was booked: the running balance. */
  fundsAfter: Funds;
  /** The change to the account's legs. */
  legs: PackedLegs;
  /** The signed effect on balance and credit together; null where it has none by its kind. */
  amountMinor: number | null;
  /** `amountMinor` is set, so it is a row of the account's statement. */
  movesMoney: boolean;
  /** For kind `money`, these repeat the transaction's. */
  countsAs?: MoneyFlow;
  receipt?: string;
  reference?: string;
  referenceKey?: string;
  counterpart?: MoneyTerms['counterpart'];
  reversesId?: string;
  /** The same in every entry of one ticket. */
  positionId?: string;
  trade: Trade | null;
  charge?: { category: ChargeCategory; ticket: string | null };
  /** The account's own, from a `joined` on. */
  leverage?: number | null;
  /** It arrived late, and the account has changed its group this often since it happened. */
  movesSince?: number;
  comment: string;
  dealerEmail: string | null;
  clientName: string;
  rosterPage: number;
  occurredAt: Instant;
  /** The day that it counts on. */
  day: Day;
  /** When it was booked here. Live Log is ordered by it, and so leaves out entries that lack it. */
  createdAt?: Instant;
  /** Orders the log's entries of one instant. */
  ordinal: number;
  summary: string;
  /** A checksum of all other fields, which shows an edit by hand. */
  seal: number;
}
