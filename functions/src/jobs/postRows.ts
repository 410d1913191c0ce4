import { requireOffice } from '@/domain/access';
import type { PostingResult } from '@/domain/calls/postings';
import { postingTerms } from '@/domain/ledger/orders';
import type { PostingRow } from '@/domain/records/jobs';
import { mustExist, Refusal, type Acknowledgement } from '@/domain/refusal';
import { derivedId } from '../database/ids';
import { submitOrder } from '../postings/orders';
import { refusalIn, type Turn, type TurnResult } from './turn';

/** Posts one row, or refuses it. A kind of job may put its own check before `submitRow`. */
export type RowPoster<Row extends PostingRow> = (
  turn: Turn,
  row: Row,
  acknowledged: Acknowledgement,
) => Promise<PostingResult>;

/** A single posting's own path: its checks, its risks, its approval and its delivery. */
export const submitRow: RowPoster<PostingRow> = async (turn, row, acknowledged) => {
  const { commit, job, dealer } = turn;
  const account = await commit.require('accounts', row.accountId);
  requireOffice(dealer, account.officeId);
  // An account with no history can change hands.
  if (account.clientName !== row.clientName) throw new Refusal('changed-by-someone-else');
  const order = {
    ...postingTerms(row, account.currency),
    transactionId: derivedId('job-row', job.id, row.row),
  };
  const result = await submitOrder(commit, dealer, account, order, acknowledged);
  const { otherPayer } = row;
  if (result.outcome === 'awaiting-approval')
    commit.patch('approvals', result.id, { jobId: job.id, ...(otherPayer && { otherPayer }) });
  return result;
};

/** One row a commit, since the checks for duplicates and limits ask about what has been committed. */
export const oneAtATime =
  <Row extends PostingRow>(post: RowPoster<Row>) =>
  async (turn: Turn, [first]: Row[]): Promise<TurnResult> => {
    const posting = mustExist(first);
    return turn.commit
      .wholly(() => post(turn, posting, false))
      .then(
        ({ outcome }) => ({ taken: 1, held: outcome === 'posted' ? 0 : 1, left: [] }),
        (error: unknown) => {
          const left = [{ row: posting.row, refusal: refusalIn(error), posting }];
          return { taken: 1, held: 0, left };
        },
      );
  };
