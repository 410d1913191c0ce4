import { postingTerms } from '@/domain/ledger/orders';
import type { Account } from '@/domain/records/directory';
import { POSTING_TYPES } from '@/domain/records/history';
import { CHARGE_CATEGORIES } from '@/domain/records/journal';
import type { FeedEventOf } from '@/domain/schemas/events';
import { book } from '../ledger/book';
import { bookServerMoney } from '../ledger/serverMoney';
import { CannotApply, minorOf, oneOf, timingOf, type Applier } from './applier';
import { positionIdOf } from './lookup';

type Sent = Pick<FeedEventOf<'money'>, 'type' | 'amount' | 'comment'>;

export function moneyTermsOf({ amount, comment, ...sent }: Sent, account: Account) {
  const type = oneOf(POSTING_TYPES, sent.type);
  if (minorOf(amount, account) < 0 && type !== 'adjustment')
    throw new CannotApply('invalid-amount');
  return postingTerms({ type, amount, comment }, account.currency);
}

export const money: Applier<'money'> = async (commit, { source }, event, account) => {
  const terms = moneyTermsOf(event, account);
  await bookServerMoney(commit, { accountId: account.id, source }, terms, timingOf(event));
};

/** The money is a fact, whether or not we know the position that it names. */
export const charge: Applier<'charge'> = async (commit, { source }, event, account) => {
  const { position: ticket, comment } = event;
  await book(commit, {
    kind: 'charge',
    type: 'charge',
    accountId: account.id,
    source,
    comment,
    change: { balanceMinor: minorOf(event.amount, account), creditMinor: 0 },
    charge: { category: oneOf(CHARGE_CATEGORIES, event.category), ticket },
    ...(ticket && { positionId: positionIdOf(source, ticket) }),
    ...timingOf(event),
  });
};
