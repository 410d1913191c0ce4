import { may } from '@/domain/access';
import {
  exceedsLimit,
  LIMIT_PERIOD_MS,
  paysOutBeyondEquity,
  type Movement,
} from '@/domain/approvals/money';
import {
  movesMoneyOf,
  type Approval,
  type ApprovalCause,
  type MoneyRequest,
} from '@/domain/records/approvals';
import type { MoneyOrder } from '@/domain/records/controls';
import type { Account } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import { instantOf } from '@/domain/time';
import type { Valuation } from '@/domain/valuation/account';
import type { Market } from '@/domain/valuation/Market';
import type { Commit } from '../database/Commit';
import type { Reader } from '../database/Reader';
import { requestApproval } from './request';

/** The account as the order would leave it, and the prices that say so. */
interface CheckedOrder {
  after: Valuation;
  market: Market;
}

const waitingMoneyOf = (reader: Reader, clientId: string) =>
  reader.list(
    reader
      .collection('approvals')
      .where('request.clientId', '==', clientId)
      .where('state', '==', 'pending'),
  ) as Promise<Approval<MoneyRequest>[]>;

export const awaitsMoney = async (reader: Reader, { id, clientId }: Account): Promise<boolean> =>
  (await waitingMoneyOf(reader, clientId)).some((approval) => movesMoneyOf(approval, id));

async function postedAlone(reader: Reader, clientId: string): Promise<Movement[]> {
  const since = instantOf(reader.nowMs - LIMIT_PERIOD_MS);
  const [{ accounts }, deleted] = await Promise.all([
    reader.require('clients', clientId),
    reader.list(reader.collection('deletedAccounts').where('clientId', '==', clientId)),
  ]);
  const recent = reader
    .collection('moneyTransactions')
    .where('day', '>=', reader.server.dayOf(since))
    .orderBy('day')
    .orderBy('createdAt')
    .orderBy('accountNumber')
    .orderBy('accountSeq');
  const ids = [...accounts, ...deleted].map(({ id }) => id);
  return (await reader.listIn(recent, 'accountId', ids)).filter(
    ({ accountType, dealerId, approverEmail, createdAt }) =>
      accountType === 'live' && dealerId !== null && approverEmail === null && createdAt > since,
  );
}

/** What dealers moved in the period with no second person, and all that waits for one. */
async function countedMoneyOf(reader: Reader, clientId: string): Promise<Movement[]> {
  const [posted, waiting] = await Promise.all([
    postedAlone(reader, clientId),
    waitingMoneyOf(reader, clientId),
  ]);
  const asked = waiting.flatMap(({ request: { order, currency, accountType } }) =>
    accountType === 'live' ? [{ ...order, currency }] : [],
  );
  return [...posted, ...asked];
}

async function limitOn(reader: Reader, { type, officeId }: Account) {
  const { approvalAbove: amount, baseCurrency } = await reader.require('offices', officeId);
  return type === 'live' && amount !== null ? { amount, currency: baseCurrency } : null;
}

const overpays = (maker: Dealer, order: Omit<Movement, 'currency'>, { after }: CheckedOrder) =>
  !may(maker, 'approve') && paysOutBeyondEquity(order, after);

/** Why an order needs a second person, if it does. Writes nothing. */
export async function mustWait(
  reader: Reader,
  maker: Dealer,
  account: Account,
  order: Omit<Movement, 'currency'>,
  checked: CheckedOrder,
): Promise<ApprovalCause | null> {
  if (overpays(maker, order, checked)) return 'negative-equity';
  const limit = await limitOn(reader, account);
  if (!limit) return null;
  const counted = await countedMoneyOf(reader, account.clientId);
  const movement = { ...order, currency: account.currency };
  return exceedsLimit(movement, counted, limit, checked.market) ? 'over-limit' : null;
}

/** Orders on a client's different accounts meet on this document, so each one sees those before it. */
async function takeTurn(commit: Commit, clientId: string): Promise<void> {
  const id = `client_${clientId}`;
  const orders = (await commit.get('counters', id))?.orders ?? 0;
  commit.put('counters', id, { orders: orders + 1 });
}

/** Makes a request of an order that must wait, and gives its id. Null if the order may book. */
export async function holdOrder(
  commit: Commit,
  maker: Dealer,
  account: Account,
  order: MoneyOrder,
  checked: CheckedOrder,
): Promise<string | null> {
  if (await limitOn(commit, account)) await takeTurn(commit, account.clientId);
  else if (!overpays(maker, order, checked)) return null;
  const cause = await mustWait(commit.unlocked, maker, account, order, checked);
  if (!cause) return null;

  const { number: accountNumber, type: accountType, clientId, clientName, currency } = account;
  return requestApproval(commit, maker, [order.transactionId], {
    // A posting keeps one id from request to booking. A reversal can be asked for again, so cannot.
    id: order.reversesId === null ? order.transactionId : undefined,
    officeId: account.officeId,
    accountId: account.id,
    cause,
    request: { kind: 'money', order, accountNumber, accountType, clientId, clientName, currency },
  });
}
