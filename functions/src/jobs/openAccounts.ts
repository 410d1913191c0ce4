import { Refusal } from '@/domain/refusal';
import { openAccount, prefetchIncoming, type IncomingAccount } from '../directory/openAccount';
import { refusalIn, type Turn, type TurnResult } from './turn';

export interface IncomingRow {
  row: number;
  account: IncomingAccount;
  /** What its amounts were read in. */
  currency: string;
  /** A row with no login is known again by this id in `uniqueKeys`. */
  mark: string | null;
}

const MOST_ROWS = 40;

async function open({ commit, job }: Turn, { account, currency, mark }: IncomingRow) {
  // A group with no account yet can change its office and its currency.
  const group = await commit.require('groups', account.groupId);
  const isKnown = mark && (await commit.get('uniqueKeys', mark));
  if (isKnown) throw new Refusal('imported-before');
  if (group.officeId !== job.officeId || group.currency !== currency)
    throw new Refusal('changed-by-someone-else');
  const opened = await openAccount(commit, { id: job.makerId, email: job.makerEmail }, account);
  if (mark) commit.put('uniqueKeys', mark, { ownerId: opened.id });
}

/** Opens as many accounts as one commit holds. */
export async function openAccounts(turn: Turn, waiting: IncomingRow[]): Promise<TurnResult> {
  const { commit } = turn;
  const rows = waiting.slice(0, MOST_ROWS);
  const accounts = rows.map(({ account }) => account);
  const marks = rows.flatMap(({ mark }) => mark ?? []);
  await Promise.all([prefetchIncoming(commit, accounts), commit.getAll('uniqueKeys', marks)]);

  const result: TurnResult = { taken: 0, held: 0, left: [] };
  for (const row of rows) {
    if (commit.isFull) break;
    result.taken += 1;
    try {
      await open(turn, row);
    } catch (error) {
      result.left.push({ row: row.row, refusal: refusalIn(error) });
    }
  }
  return result;
}
