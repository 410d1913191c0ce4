import { z } from 'zod';
import { requireOffice, requirePermission } from '@/domain/access';
import { decimal } from '@/domain/decimal';
import { postingTerms, referenceKeyOf } from '@/domain/ledger/orders';
import { id } from '@/domain/schemas/fields';
import type { CallContext, Handler } from '../calls/context';
import { newId } from '../database/ids';
import { Reader } from '../database/Reader';
import { submitOnce } from './keys';

/** Who is asking comes before the input's shape, as far as a malformed order shows it. */
export async function authoriseMalformedPosting(context: CallContext, input: unknown) {
  if (z.object({ bookOnly: z.literal(true) }).safeParse(input).success)
    requirePermission(context.dealer, 'reconcile');
  const named = z.object({ accountId: id, fromAccountId: id }).partial().safeParse(input).data;
  const accountId = named?.accountId ?? named?.fromAccountId;
  const account = accountId && (await new Reader(context).get('accounts', accountId));
  if (account) requireOffice(context.dealer, account.officeId);
}

export const postMoneyTransaction: Handler<'postMoneyTransaction'> = async (context, input) => {
  const { accountId, type, amount, comment, bookOnly, reference } = input;
  if (bookOnly) requirePermission(context.dealer, 'reconcile');
  const identity = [accountId, type, decimal(amount).toFixed(), comment, bookOnly];
  return submitOnce(context, input, {
    identity: reference ? [...identity, referenceKeyOf(reference)] : identity,
    termsIn: (currency) => postingTerms(input, currency),
    orderOf: (terms) => ({ ...terms, transactionId: newId() }),
  });
};
