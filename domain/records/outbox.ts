import type { Instant } from '../time';
import type { AccountStamp, MoneyTransaction } from './history';

/**
 * `blocked`: it follows an item that the trading system has yet to accept.
 * `cancelled`: a posting that was reversed and never booked there, or that reversal; or a command
 * that is no longer needed.
 */
export type DeliveryState = 'waiting' | 'blocked' | 'accepted' | 'rejected' | 'cancelled';

/** The trading system does not have it, and still should. */
export const UNSENT_STATES: readonly DeliveryState[] = ['waiting', 'blocked', 'rejected'];

/** Where an item of the outbox goes, and how far it has got. */
export interface Envelope extends AccountStamp {
  id: string;
  /** Whose money it moves: a posting's own account, and the other one of a transfer. */
  accountIds: string[];
  source: string | null;
  login: string | null;
  dealerId: string | null;
  state: DeliveryState;
  /** The trading system has been given it, and so may have applied it. */
  wasOffered: boolean;
  /** The items that keep it blocked. */
  waitsFor: string[];
  /** The items that it may be blocking. */
  followers: string[];
  rejection: string | null;
  enteredByHand: boolean;
  createdAt: Instant;
  /** When it entered its state, or got its source. */
  since: Instant;
}

/** A posting has its transaction's id. */
interface PostingContent extends Pick<
  MoneyTransaction,
  'type' | 'change' | 'comment' | 'receipt' | 'reference'
> {
  kind: 'posting';
}

export interface CommandTerms {
  /** By the server's name. Null leaves the choice to the server. */
  group: string | null;
  leverage: number;
  tradingBlocked: boolean;
  name: string;
  email: string;
}

interface CommandContent {
  kind: 'command';
  type: 'create-account' | 'update-account';
  terms: CommandTerms;
  /** The account is new to its group. */
  isPlacing: boolean;
}

export type DeliveryContent = PostingContent | CommandContent;
export type Posting = Envelope & PostingContent;
export type Command = Envelope & CommandContent;

/** One item of the outbox, `deliveries`: something on its way to the trading system. */
export type Delivery = Posting | Command;

export const isCommand = (delivery: Delivery): delivery is Command => delivery.kind === 'command';

export const mayBeApplied = ({ state, wasOffered }: Envelope): boolean =>
  state === 'accepted' || (wasOffered && state !== 'rejected');

const OVERDUE_AFTER_MS = 60_000;

export const isOverdue = (delivery: Envelope, nowMs: number): boolean =>
  delivery.state === 'waiting' &&
  delivery.source !== null &&
  nowMs - Date.parse(delivery.since) > OVERDUE_AFTER_MS;
