import { reversalTerms } from '@/domain/ledger/orders';
import { Refusal } from '@/domain/refusal';
import type { Handler } from '../calls/context';
import { reversalIdOf } from '../store/ids';
import { Work } from '../store/Work';
import { submitOrder } from './orders';

export async function requireUnreversed(work: Work, originalId: string): Promise<void> {
  if (await work.get('moneyTransactions', reversalIdOf(originalId)))
    throw new Refusal('already-reversed');
}

export const reverseTransaction: Handler<'reverseTransaction'> = (
  context,
  { id, comment, acknowledgeRisk },
) =>
  Work.run(context, async (work) => {
    const [original] = await Promise.all([
      work.get('moneyTransactions', id),
      requireUnreversed(work, id),
    ]);
    if (!original)
      throw new Refusal((await work.get('positions', id)) ? 'not-reversible' : 'not-found');
    const order = { ...reversalTerms(original, comment), transactionId: reversalIdOf(id) };
    const account = await work.require('accounts', original.accountId);
    return submitOrder(work, context.dealer, account, order, acknowledgeRisk);
  });
