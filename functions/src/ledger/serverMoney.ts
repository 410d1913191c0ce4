import type { MoneyTerms } from '@/domain/records/history';
import type { Commit } from '../database/Commit';
import { derivedId } from '../database/ids';
import { bookMoney } from './money';
import type { Timing } from './trades';

/** Money that a trading server has booked: it has no dealer, and is sent nowhere. */
export const bookServerMoney = (
  commit: Commit,
  { accountId, source }: { accountId: string; source: string },
  terms: MoneyTerms,
  timing: Timing,
) =>
  bookMoney(
    commit,
    accountId,
    { ...terms, transactionId: derivedId('money', source, timing.ordinal) },
    { dealerId: null, dealerEmail: null, approverEmail: null, source },
    timing,
  );
