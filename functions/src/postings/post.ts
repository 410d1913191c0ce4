import { z } from 'zod';
import { requireOffice, requirePermission, seesOffice } from '@/domain/access';
import type { PostingResult } from '@/domain/calls/postings';
import { decimal } from '@/domain/decimal';
import { fundsText } from '@/domain/ledger/funds';
import { postingTerms } from '@/domain/ledger/orders';
import type { PostingKey } from '@/domain/records/collections';
import type { Dealer } from '@/domain/records/people';
import { mustExist, Refusal, type RefusalReason } from '@/domain/refusal';
import { id } from '@/domain/schemas/fields';
import type { CallContext, Handler } from '../calls/context';
import { derivedId, newId } from '../database/ids';
import { Reader } from '../database/Reader';
import { readSnapshot } from '../paging/snapshot';
import { Commit } from '../database/Commit';
import { submitOrder } from './orders';

/** These stay with the key, so that a late copy cannot post once the obstacle has gone. */
const KEPT_REFUSALS: RefusalReason[] = [
  'account-disabled',
  'insufficient-funds',
  'insufficient-credit',
  'rate-unavailable',
  'risk-not-acknowledged',
];

const keyIdOf = (dealer: Dealer, key: string) => derivedId('posting-key', dealer.id, key);

/** The one refusal that is a question: the same key may come again with the acknowledgement. */
const awaitsAcknowledgement = (key: PostingKey) =>
  key.state === 'refused' && key.refusal.reason === 'risk-not-acknowledged';

function answerOf(key: PostingKey): PostingResult {
  if (key.state === 'answered') return key.result;
  throw key.state === 'voided'
    ? new Refusal('key-voided')
    : new Refusal(key.refusal.reason, key.refusal);
}

/** Who is asking comes before the input's shape, as far as a malformed posting shows it. */
export async function authoriseMalformedPosting(context: CallContext, input: unknown) {
  if (z.object({ bookOnly: z.literal(true) }).safeParse(input).success)
    requirePermission(context.dealer, 'reconcile');
  const named = z.object({ accountId: id }).safeParse(input).data;
  const account = named && (await new Reader(context).get('accounts', named.accountId));
  if (account) requireOffice(context.dealer, account.officeId);
}

export const postMoneyTransaction: Handler<'postMoneyTransaction'> = async (context, input) => {
  const { dealer } = context;
  if (input.bookOnly) requirePermission(dealer, 'reconcile');
  const keyId = keyIdOf(dealer, input.idempotencyKey);
  const inputDigest = derivedId(
    input.accountId,
    input.type,
    decimal(input.amount).toFixed(),
    input.comment,
    input.bookOnly,
  );

  const key = await Commit.run(context, async (commit) => {
    const [used, found] = await Promise.all([
      commit.get('postingKeys', keyId),
      commit.get('accounts', input.accountId),
    ]);
    if (found) requireOffice(dealer, found.officeId);
    const terms = found && postingTerms(input, found.currency);
    if (used && used.state !== 'voided' && used.inputDigest !== inputDigest)
      throw new Refusal('key-reused');
    if (used && !(input.acknowledgeRisk && awaitsAcknowledgement(used))) return used;

    const account = mustExist(found);
    const order = { ...mustExist(terms), transactionId: newId() };
    const answer = await submitOrder(commit, dealer, account, order, input.acknowledgeRisk).then(
      (result): PostingKey => ({ state: 'answered', inputDigest, result }),
      (error: unknown): PostingKey => {
        if (!(error instanceof Refusal && KEPT_REFUSALS.includes(error.details.reason)))
          throw error;
        return { state: 'refused', inputDigest, refusal: error.details };
      },
    );
    commit.put('postingKeys', keyId, answer);
    return answer;
  });
  return answerOf(key);
};

function followApproval(context: CallContext, first: PostingResult): Promise<PostingResult> {
  return readSnapshot(context, async (reader) => {
    const approval = await reader.get('approvals', first.id);
    if (!approval?.accountId || approval.state === 'pending') return first;
    const account = await reader.get('accounts', approval.accountId);
    return {
      ...first,
      outcome: approval.state === 'approved' ? 'posted' : 'declined',
      ...(account &&
        seesOffice(context.dealer, account.officeId) &&
        fundsText(account, account.currency)),
    };
  });
}

export const resolvePosting: Handler<'resolvePosting'> = async (context, { idempotencyKey }) => {
  const keyId = keyIdOf(context.dealer, idempotencyKey);
  const key = await Commit.run(context, async (commit) => {
    const used = await commit.get('postingKeys', keyId);
    // The request may still be on its way. Voiding its key is what makes "not posted" certain.
    if (!used || awaitsAcknowledgement(used)) commit.put('postingKeys', keyId, { state: 'voided' });
    return used;
  });
  if (!key || key.state === 'voided') return { outcome: 'not-posted' };
  const first = answerOf(key);
  return first.outcome === 'awaiting-approval' ? followApproval(context, first) : first;
};
