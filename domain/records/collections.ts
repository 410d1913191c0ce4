import type { PostingResult } from '../calls/postings';
import type { RefusalDetails } from '../refusal';
import type { Instant } from '../time';
import type { Approval } from './approvals';
import type { AuditEntry } from './controls';
import type { Account, Client, Group, Office } from './directory';
import type { MoneyTransaction, Position } from './history';
import type { Job } from './jobs';
import type { Entry } from './journal';
import type { Awaited, HeldEvent, Source } from './market';
import type {
  FirstCloses,
  MarketHead,
  MarketTable,
  PackedTable,
  Quote,
  QuoteCloses,
} from './prices';
import type { Note } from './notes';
import type { Delivery } from './outbox';
import type { Dealer, Preferences } from './people';
import type { Roster, RosterVersions, SettledRoster } from './rosters';
import type { SignedDays } from './signOffs';
import type {
  AccountMonth,
  MonthOfDays,
  RunningTotals,
  Share,
  ShareCloses,
  ShareLegs,
} from './totals';

/** The version of the stored shapes, kept in `meta/format`. */
export const FORMAT_VERSION = 3;

/** What became of one dealer's idempotency key. */
export type PostingKey =
  | { state: 'voided' }
  | { state: 'refused'; inputDigest: string; refusal: RefusalDetails }
  | { state: 'answered'; inputDigest: string; result: PostingResult };

/** What Verify books has worked out from the journal for one stored document. */
export interface Recomputed {
  /** One of an earlier pass counts as absent. */
  pass: number;
  /** The office, or its page of accounts, with which it is compared. */
  area: string;
  /** It has changed, or has not agreed, since it was last compared. */
  isDue: boolean;
  json: string;
}

/** Every collection, and the shape of its documents. */
export interface Collections {
  dealers: Dealer;
  preferences: Partial<Preferences>;
  offices: Office;
  groups: Group;
  clients: Client;
  notes: Note;
  accounts: Account;
  /** Kept for their transactions and statements. */
  deletedAccounts: Account;
  moneyTransactions: MoneyTransaction;
  positions: Position;
  /** The journal. */
  logEvents: Entry;
  quotes: Quote;
  quoteCloses: QuoteCloses;
  marketHeads: MarketHead;
  /** Each source's symbols. */
  market: MarketTable;
  /** Each source's latest prices, in pages. */
  prices: MarketTable;
  /** A source's symbols before a change, by the last day that ended with them. */
  pastSymbols: PackedTable;
  /** All of a source's last ticks at the end of a day. */
  closingPrices: PackedTable;
  firstCloses: FirstCloses;
  signedDays: SignedDays;
  /** The symbols and closing prices of signed-off days, by their digest. */
  frozenTables: PackedTable;
  sources: Source;
  heldEvents: HeldEvent;
  awaited: Awaited;
  /** A digest of each event that a source has numbered, in pages. */
  eventDigests: { packed: string };
  deliveries: Delivery;
  approvals: Approval;
  auditEntries: AuditEntry;
  jobs: Job;
  /** A job's rows, until it ends. */
  jobParts: { json: string };
  runningTotals: RunningTotals;
  subledgerMonths: MonthOfDays & Share;
  accountMonths: AccountMonth;
  /** How a day changed a share's legs, and the trades that it closed. */
  dayLegs: ShareLegs & ShareCloses;
  /** The trades that a share closed in a month. */
  closedMonths: ShareCloses;
  /** A share's legs at the end of a month in which they changed. */
  monthEndLegs: ShareLegs;
  rosters: Roster;
  rosterVersions: RosterVersions;
  settledRosters: SettledRoster;
  postingKeys: PostingKey;
  /** Who holds a value that must be unique. It has `sharedWith` if records of format 1 or 2 ever shared it. */
  uniqueKeys: { ownerId: string; sharedWith?: string[] };
  /** Answers a retried create, also after the record was edited or deleted. */
  creations: { inputDigest: string; result: { id: string; updatedAt: Instant; number?: number } };
  /** `accounts` holds the last number given and a count per office; `heldEvents` a count per office. */
  counters: Record<string, number>;
  /** `format` holds the version; `offices` lists them all, so that Status needs no query. */
  meta: {
    version?: number;
    upgradedBelow?: number;
    officeIds?: string[];
    marketIds?: string[];
    timeZone?: string;
  };
  /** An edit whose copies did not all fit its commit. */
  staleCopies: { collection: 'positions' | 'deliveries' | 'accounts' | 'notes'; ownerId: string };
  recomputed: Recomputed;
  /** `progress` numbers the pass, and lists the offices that it has searched for stray documents. */
  verification: { pass: number; steps: number; searchedOfficeIds: string[] };
}

export type CollectionName = keyof Collections;
