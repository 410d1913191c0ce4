import type { PostingType } from '@/domain/records/history';
import { derivedId } from '@/functions/src/database/ids';
import type { Dice } from '../trading/Dice';
import { inTurn, roundSum, type PlannedAccount } from './plan';
import type { Staff } from './staff';

interface Errand {
  type: PostingType;
  /** The most that it moves, as a share of the account's opening deposit. */
  share: number;
  comments: string[];
  /** What the desk does about it on its next round. */
  sequel?: { type: 'credit_out' | 'reversal'; comment: string };
}

const DEPOSIT: Errand = {
  type: 'deposit',
  share: 0.5,
  comments: ['Bank transfer', 'Wire received', ''],
};
const WITHDRAWAL: Errand = {
  type: 'withdrawal',
  share: 0.15,
  comments: ['To bank account on file', 'Requested by phone', ''],
};

/** The desk works through these in turn, so that every kind occurs every few days. */
const ERRANDS: Errand[] = [
  DEPOSIT,
  WITHDRAWAL,
  {
    type: 'credit_in',
    share: 0.2,
    comments: ['Credit until the wire arrives'],
    sequel: { type: 'credit_out', comment: 'Temporary credit ended' },
  },
  DEPOSIT,
  { type: 'adjustment', share: 0.004, comments: ['Swap refund', 'Slippage made good'] },
  WITHDRAWAL,
  { ...DEPOSIT, share: 0.1, sequel: { type: 'reversal', comment: 'Posted to the wrong account' } },
  DEPOSIT,
  { type: 'credit_in', share: 0.1, comments: ['Loyalty credit', 'Welcome credit'] },
  { type: 'adjustment', share: -0.002, comments: ['Wire fee', 'Dividend on a short position'] },
  DEPOSIT,
  WITHDRAWAL,
  DEPOSIT,
];
const ERRANDS_PER_ROUND = 3;

type Job = (atMs: number) => Promise<unknown>;

/** The dealers' postings over the month. */
export class Desk {
  private turn = 0;
  private sequels = new Map<PlannedAccount, Job>();

  constructor(
    private readonly staff: Staff,
    private readonly dice: Dice,
  ) {}

  post(
    { id: accountId, group }: PlannedAccount,
    entry: { type: PostingType; amount: string; comment: string },
    atMs: number,
  ) {
    const idempotencyKey = derivedId('sample', accountId, atMs);
    const input = { accountId, ...entry, idempotencyKey, acknowledgeRisk: true };
    return this.staff.deskOf(group.officeId)(atMs, 'postMoneyTransaction', input);
  }

  /** A few postings between two moments. Each is on another account, so they can run together. */
  async round(accounts: PlannedAccount[], fromMs: number, toMs: number): Promise<void> {
    const jobs = this.sequels;
    this.sequels = new Map();
    for (let count = 0; count < ERRANDS_PER_ROUND; count++) {
      const account = this.dice.pick(accounts.filter((other) => !jobs.has(other)));
      jobs.set(account, this.prepare(account, inTurn(ERRANDS, this.turn++)));
    }
    await Promise.all(
      [...jobs.values()].map((job) => job(Math.floor(this.dice.between(fromMs, toMs)))),
    );
  }

  private prepare(account: PlannedAccount, { type, share, comments, sequel }: Errand): Job {
    const dollars = account.openingDollars * Math.abs(share) * this.dice.pick([0.2, 0.4, 0.5, 1]);
    const amount = (share < 0 ? '-' : '') + roundSum(dollars, account.group.currency);
    const comment = this.dice.pick(comments);
    let id = '';
    if (sequel) {
      const { type, comment } = sequel;
      this.sequels.set(account, (atMs) =>
        type === 'reversal'
          ? this.staff.admin(atMs, 'reverseTransaction', { id, comment, acknowledgeRisk: true })
          : this.post(account, { type, amount, comment }, atMs),
      );
    }
    return async (atMs) => ({ id } = await this.post(account, { type, amount, comment }, atMs));
  }
}
