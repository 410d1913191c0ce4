import { decimal } from '@/domain/decimal';
import { mismatchWith } from '@/domain/ledger/mismatch';
import { postingTerms } from '@/domain/ledger/orders';
import { LIMITS } from '@/domain/limits';
import { toMinor } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import type { HoldReason } from '@/domain/records/market';
import { Refusal } from '@/domain/refusal';
import type { FeedEvent, FeedEventOf } from '@/domain/schemas/feed';
import { bookMoney } from '../ledger/money';
import { bookClose, bookOpen } from '../ledger/trades';
import { acceptDelivery, rejectDelivery, wasWithheld } from '../outbox/answers';
import { derivedId } from '../database/ids';
import type { Commit } from '../database/Commit';
import { findAccount, findDelivery, positionIdOf, type Sender } from './lookup';
import type { SymbolTable } from '../market/read';

export interface EventContext extends Sender {
  symbols: SymbolTable;
}

/** Why an event could not be applied, and whose figures may be wrong for it. */
export interface Obstacle {
  reason: HoldReason;
  account: Account | undefined;
}

type Applier<Kind extends FeedEvent['kind']> = (
  commit: Commit,
  context: EventContext,
  event: FeedEventOf<Kind>,
  account: Account,
) => Promise<HoldReason | void>;

const isAbsurd = (minor: number) => Math.abs(minor) > LIMITS.feedAmountMinor;

const open: Applier<'open'> = async (commit, { source, symbols }, event, account) => {
  const { position: ticket, symbol, side, volume, price: openPrice, time: openedAt } = event;
  const id = positionIdOf(source, ticket);
  const contractSize = symbols.get(symbol)?.contractSize;
  if (contractSize === undefined) return 'unknown-symbol';
  if (await commit.get('positions', id)) return 'duplicate-position';
  await bookOpen(
    commit,
    account,
    { id, source, ticket, symbol, side, volume, openPrice, contractSize, openedAt },
    event.seq,
  );
};

const close: Applier<'close'> = async (commit, { source }, event, account) => {
  const position = await commit.get('positions', positionIdOf(source, event.position));
  if (position?.status !== 'open') return 'unknown-position';
  const volume = event.volume ?? position.volume;
  if (decimal(volume).gt(position.volume)) return 'volume-too-large';
  const settledPlMinor = toMinor(event.settledPl, account.currency);
  if (isAbsurd(settledPlMinor)) return 'invalid-amount';
  await bookClose(
    commit,
    position,
    { volume, closePrice: event.price, settledPlMinor, closedAt: event.time },
    event.seq,
  );
};

const money: Applier<'money'> = async (commit, { source }, event, account) => {
  const order = {
    ...postingTerms(event, account.currency),
    transactionId: derivedId('money', source, event.seq),
  };
  if (isAbsurd(order.amountMinor)) return 'invalid-amount';
  const origin = {
    dealerId: null,
    dealerEmail: null,
    approverEmail: null,
    source,
  };
  await bookMoney(commit, account.id, order, origin, {
    occurredAt: event.time,
    ordinal: event.seq,
  });
};

const compare: Applier<'balance'> = async (commit, { source }, event, account) => {
  const theirs = {
    balanceMinor: toMinor(event.balance, account.currency),
    creditMinor: toMinor(event.credit, account.currency),
    source,
    comparedAt: event.time,
  };
  const mismatch = mismatchWith(account, theirs);
  if (mismatch ?? account.mismatch) commit.patch('accounts', account.id, { mismatch });
};

async function acknowledge(
  commit: Commit,
  sender: Sender,
  event: FeedEventOf<'ack'>,
): Promise<HoldReason | void> {
  const delivery = await findDelivery(commit, event);
  if (delivery?.source !== sender.source || delivery.accountType !== sender.accountType)
    return 'unknown-posting';
  if (wasWithheld(delivery)) return 'unknown-posting';
  await (event.accepted
    ? acceptDelivery(commit, delivery)
    : rejectDelivery(commit, delivery, event.reason));
}

const mayTouch = (sender: Sender, account: Account) =>
  account.type === sender.accountType && (account.source ?? sender.source) === sender.source;

async function dispatch(
  commit: Commit,
  context: EventContext,
  event: FeedEvent,
  account: Account | undefined,
): Promise<HoldReason | void> {
  if (event.kind === 'ack') return acknowledge(commit, context, event);
  if (!account) return event.kind === 'close' ? 'unknown-position' : 'unknown-account';
  // A source closes its own positions, even if their account has since been given to another.
  const isOwnPosition = event.kind === 'close' && account.type === context.accountType;
  if (!isOwnPosition && !mayTouch(context, account)) return 'forbidden-account';
  switch (event.kind) {
    case 'open':
      return open(commit, context, event, account);
    case 'close':
      return close(commit, context, event, account);
    case 'money':
      return money(commit, context, event, account);
    case 'balance':
      return compare(commit, context, event, account);
  }
}

/** Applies the event whole, or writes nothing and says what is in its way. */
export async function applyEvent(
  commit: Commit,
  context: EventContext,
  event: FeedEvent,
): Promise<Obstacle | null> {
  const account = await findAccount(commit, context, event);
  // A server whose clock runs ahead must not book into a day that has not begun.
  const timely = event.time > commit.now ? { ...event, time: commit.now } : event;
  try {
    const reason = await commit.wholly(() => dispatch(commit, context, timely, account));
    return reason ? { reason, account } : null;
  } catch (error) {
    if (error instanceof Refusal) return { reason: 'invalid-amount', account };
    throw error;
  }
}
