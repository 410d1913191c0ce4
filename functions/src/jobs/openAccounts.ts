import type { Account } from '@/domain/records/directory';
import { Refusal } from '@/domain/refusal';
import type { Commit } from '../database/Commit';
import { openAccount, prefetchIncoming, type IncomingAccount } from '../directory/openAccount';
import { refusalIn, type Turn, type TurnResult } from './turn';

export interface AccountRow {
  row: number;
  account: IncomingAccount;
  /** What its amounts were read in. */
  currency: string;
  /** A row with no login is known again by this id in `uniqueKeys`. */
  mark: string | null;
}

const MOST_ROWS = 50;
/** A commit holds 10 MiB, index entries included, and the row that passes this adds under 4. */
const FULL_AT_BYTES = 4.5 * 1024 * 1024;

/** A search token is in two indexes, each time with a path, an office and a name to sort by. */
async function bytesWrittenFor(commit: Commit, account: Account): Promise<number> {
  const records = [account, await commit.require('clients', account.clientId)];
  const allElse = 30_000 + account.heldEvents * 3000;
  return records.reduce(
    (sum, { searchTokens, sortKey }) =>
      sum + 2 * searchTokens.length * (160 + Buffer.byteLength(sortKey)),
    allElse,
  );
}

async function open({ commit, job }: Turn, { account, currency, mark }: AccountRow) {
  // A group with no account yet can change its office and its currency.
  const group = await commit.require('groups', account.groupId);
  const isKnown = mark && (await commit.get('uniqueKeys', mark));
  if (isKnown) throw new Refusal('imported-before');
  if (group.officeId !== job.officeId || group.currency !== currency)
    throw new Refusal('changed-by-someone-else');
  const opened = await openAccount(commit, { id: job.makerId, email: job.makerEmail }, account);
  if (mark) commit.put('uniqueKeys', mark, { ownerId: opened.id });
  return opened;
}

/** Opens as many accounts as one commit holds. */
export async function openAccounts(turn: Turn, waiting: AccountRow[]): Promise<TurnResult> {
  const { commit } = turn;
  const rows = waiting.slice(0, MOST_ROWS);
  const accounts = rows.map(({ account }) => account);
  const marks = rows.flatMap(({ mark }) => mark ?? []);
  await Promise.all([prefetchIncoming(commit, accounts), commit.getAll('uniqueKeys', marks)]);

  const result: TurnResult = { taken: 0, held: 0, left: [] };
  let bytes = 0;
  for (const row of rows) {
    if (bytes > FULL_AT_BYTES) break;
    result.taken += 1;
    try {
      bytes += await bytesWrittenFor(commit, await open(turn, row));
    } catch (error) {
      result.left.push({ row: row.row, refusal: refusalIn(error) });
    }
  }
  return result;
}
