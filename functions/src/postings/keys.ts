import { requireOffice, seesOffice } from '@/domain/access';
import type { PostingResult } from '@/domain/calls/postings';
import { fundsText } from '@/domain/ledger/funds';
import type { PostingKey } from '@/domain/records/collections';
import type { MoneyOrder } from '@/domain/records/controls';
import type { MoneyTerms } from '@/domain/records/history';
import type { Dealer } from '@/domain/records/people';
import {
  covers,
  mustExist,
  Refusal,
  type Acknowledgement,
  type RefusalReason,
} from '@/domain/refusal';
import type { CallContext, Handler } from '../calls/context';
import { Commit } from '../database/Commit';
import { derivedId } from '../database/ids';
import { readSnapshot } from '../paging/snapshot';
import { readReceipt, submitOrder } from './orders';

/** These stay with the key, so that a late copy cannot post once the obstacle has gone. */
const KEPT_REFUSALS: RefusalReason[] = [
  'duplicate-reference',
  'account-disabled',
  'withdrawals-blocked',
  'events-held',
  'already-settled',
  'insufficient-funds',
  'insufficient-credit',
  'rate-unavailable',
  'risk-not-acknowledged',
];

const keyIdOf = (dealer: Dealer, key: string) => derivedId('posting-key', dealer.id, key);

/** The one refusal that is a question: the same key may come again, acknowledging these risks. */
const risksAskedBy = (key: PostingKey) =>
  key.state === 'refused' && key.refusal.reason === 'risk-not-acknowledged'
    ? key.refusal.risks
    : undefined;

function answerOf(key: PostingKey): PostingResult {
  if (key.state === 'answered') return key.result;
  throw key.state === 'voided'
    ? new Refusal('key-voided')
    : new Refusal(key.refusal.reason, key.refusal);
}

/** A restored database forgets a key. Its retry then has the id that the trading server knows. */
const withIdsOf = (request: string, { counterpart, ...order }: MoneyOrder): MoneyOrder => ({
  ...order,
  transactionId: derivedId('order', request),
  ...(counterpart && {
    counterpart: { ...counterpart, transactionId: derivedId('counterpart', request) },
  }),
});

interface Submission {
  /** What makes a request a retry of another. Its digest is stored, so it must not change. */
  identity: unknown[];
  termsIn: (currency: string) => MoneyTerms;
  orderOf: (terms: MoneyTerms, commit: Commit) => MoneyOrder | Promise<MoneyOrder>;
}

/** Submits an order under a dealer's key, or gives the answer that the key has had. */
export async function submitOnce(
  context: CallContext,
  input: { accountId: string; idempotencyKey: string; acknowledgeRisk: Acknowledgement },
  { identity, termsIn, orderOf }: Submission,
): Promise<PostingResult> {
  const { dealer } = context;
  const keyId = keyIdOf(dealer, input.idempotencyKey);
  const inputDigest = derivedId(...identity);

  const key = await Commit.run(context, async (commit) => {
    const [used, found] = await Promise.all([
      commit.get('postingKeys', keyId),
      commit.get('accounts', input.accountId),
    ]);
    if (found) requireOffice(dealer, found.officeId);
    const terms = found && termsIn(found.currency);
    if (used && used.state !== 'voided' && used.inputDigest !== inputDigest)
      throw new Refusal('key-reused');
    const asked = used && risksAskedBy(used);
    if (used && !(asked && covers(input.acknowledgeRisk, asked))) return used;

    const account = mustExist(found);
    const order = withIdsOf(keyId + inputDigest, await orderOf(mustExist(terms), commit));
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
}

function followApproval(context: CallContext, first: PostingResult): Promise<PostingResult> {
  return readSnapshot(context, async (reader) => {
    const approval = await reader.get('approvals', first.id);
    if (!approval?.accountId || approval.state === 'pending') return first;
    const account = await reader.get('accounts', approval.accountId);
    return {
      ...first,
      ...(approval.state === 'approved'
        ? { outcome: 'posted', ...(await readReceipt(reader, first.id)) }
        : { outcome: 'declined' }),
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
    if (!used || risksAskedBy(used)) commit.put('postingKeys', keyId, { state: 'voided' });
    return used;
  });
  if (!key || key.state === 'voided') return { outcome: 'not-posted' };
  const first = answerOf(key);
  return first.outcome === 'awaiting-approval' ? followApproval(context, first) : first;
};
