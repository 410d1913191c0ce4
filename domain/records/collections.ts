import type { PostingResult } from '../calls/postings';
import type { RefusalDetails } from '../refusal';
import type { Instant } from '../time';
import type { Approval, AuditEntry, Delivery } from './controls';
import type { Account, Client, Group, Office } from './directory';
import type { AccountMove, LogEvent, MoneyTransaction, Position } from './history';
import type { HeldEvent, PackedTable, Quote, QuoteCloses, Source } from './market';
import type { Dealer, Preferences } from './people';
import type { Roster } from './rosters';
import type { AccountMonth, BookMonth, DeskTotals, FeedTotals } from './totals';

/** The version of the stored shapes, kept in `meta/format`. */
export const FORMAT_VERSION = 2;

/** What became of one dealer's idempotency key. */
export type PostingKey =
  | { state: 'voided' }
  | { state: 'refused'; inputDigest: string; refusal: RefusalDetails }
  | { state: 'answered'; inputDigest: string; result: PostingResult };

/** Every collection, and the shape of its documents. */
export interface Collections {
  dealers: Dealer;
  preferences: Partial<Preferences>;
  offices: Office;
  groups: Group;
  clients: Client;
  accounts: Account;
  moneyTransactions: MoneyTransaction;
  positions: Position;
  accountMoves: AccountMove;
  logEvents: LogEvent;
  quotes: Quote;
  quoteCloses: QuoteCloses;
  /** `symbols` and `prices`. */
  market: PackedTable;
  sources: Source;
  heldEvents: HeldEvent;
  deliveries: Delivery;
  approvals: Approval;
  auditEntries: AuditEntry;
  deskTotals: DeskTotals;
  feedTotals: FeedTotals;
  bookMonths: BookMonth;
  accountMonths: AccountMonth;
  /** A line is an account's money and legs, as JSON. */
  rosters: Roster<string>;
  /** A line is what an account settled on one day, in minor units. */
  settledRosters: Roster<number>;
  postingKeys: PostingKey;
  /** Who holds a value that must be unique. */
  uniqueKeys: { ownerId: string };
  /** Answers a retried create, also after the record was edited or deleted. */
  creations: { inputDigest: string; result: { id: string; updatedAt: Instant; number?: number } };
  /** `accounts` holds the last number given; `heldEvents` holds a count per office. */
  counters: Record<string, number>;
  /** `format` holds the version; `offices` lists them all, so that Status needs no query. */
  meta: { version?: number; officeIds?: string[] };
}

export type CollectionName = keyof Collections;
