import { requireOffice } from '@/domain/access';
import { givingBackIdOf, reversalTerms } from '@/domain/ledger/orders';
import type { MoneyOrder } from '@/domain/records/controls';
import type { Dealer } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import type { Handler } from '../calls/context';
import { Commit } from '../database/Commit';
import { reversalIdOf } from '../database/ids';
import type { Reader } from '../database/Reader';
import { submitOrder } from './orders';

export async function requireUnreversed(reader: Reader, originalId: string): Promise<void> {
  if (await reader.get('moneyTransactions', reversalIdOf(originalId)))
    throw new Refusal('already-reversed');
}

/** The order that reverses a transaction. For a transfer it is on the account that gives back. */
export async function readReversal(reader: Reader, dealer: Dealer, id: string, comment: string) {
  const named = await reader.get('moneyTransactions', id);
  if (!named)
    throw new Refusal((await reader.get('positions', id)) ? 'not-reversible' : 'not-found');
  requireOffice(dealer, named.officeId);
  const [original] = await Promise.all([
    reader.require('moneyTransactions', givingBackIdOf(named)),
    requireUnreversed(reader, id),
  ]);
  const { counterpart } = original;
  const order: MoneyOrder = {
    ...reversalTerms(original, comment),
    transactionId: reversalIdOf(original.id),
    ...(counterpart && {
      counterpart: { ...counterpart, transactionId: reversalIdOf(counterpart.transactionId) },
    }),
  };
  return { order, account: await reader.require('accounts', original.accountId) };
}

export const reverseTransaction: Handler<'reverseTransaction'> = (
  context,
  { id, comment, acknowledgeRisk },
) =>
  Commit.run(context, async (commit) => {
    const { account, order } = await readReversal(commit, context.dealer, id, comment);
    return submitOrder(commit, context.dealer, account, order, acknowledgeRisk);
  });
