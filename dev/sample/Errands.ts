import type { PostingType } from '@/domain/records/history';
import { inTurn, type Dice } from '../trading/Dice';
import type { SampleAccount } from './accounts';
import type { Desk } from './Desk';
import { roundSum } from './plan';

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

/** The dealers' everyday postings. */
export class Errands {
  private turn = 0;
  private sequels = new Map<SampleAccount, Job>();

  constructor(
    private readonly desk: Desk,
    private readonly dice: Dice,
  ) {}

  /** A few postings between two moments. Each is on another account, so they can run together. */
  async round(accounts: SampleAccount[], fromMs: number, toMs: number): Promise<void> {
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

  private prepare(account: SampleAccount, { type, share, comments, sequel }: Errand): Job {
    const dollars = account.openingDollars * Math.abs(share) * this.dice.pick([0.2, 0.4, 0.5, 1]);
    const amount = (share < 0 ? '-' : '') + roundSum(dollars, account.group.currency);
    const comment = this.dice.pick(comments);
    let id = '';
    if (sequel) {
      const { type, comment } = sequel;
      this.sequels.set(account, (atMs) =>
        type === 'reversal'
          ? this.desk.reverse(id, comment, atMs)
          : this.desk.post(account, { type, amount, comment }, atMs),
      );
    }
    return async (atMs) =>
      ({ id } = await this.desk.post(account, { type, amount, comment }, atMs));
  }
}
