import { reversalTerms } from '@/domain/ledger/orders';
import { Refusal } from '@/domain/refusal';
import type { Handler } from '../calls/context';
import { reversalIdOf } from '../database/ids';
import { Commit } from '../database/Commit';
import { submitOrder } from './orders';

export async function requireUnreversed(commit: Commit, originalId: string): Promise<void> {
  if (await commit.get('moneyTransactions', reversalIdOf(originalId)))
    throw new Refusal('already-reversed');
}

export const reverseTransaction: Handler<'reverseTransaction'> = (
  context,
  { id, comment, acknowledgeRisk },
) =>
  Commit.run(context, async (commit) => {
    const [original] = await Promise.all([
      commit.get('moneyTransactions', id),
      requireUnreversed(commit, id),
    ]);
    if (!original)
      throw new Refusal((await commit.get('positions', id)) ? 'not-reversible' : 'not-found');
    const order = { ...reversalTerms(original, comment), transactionId: reversalIdOf(id) };
    const account = await commit.require('accounts', original.accountId);
    return submitOrder(commit, context.dealer, account, order, acknowledgeRisk);
  });
