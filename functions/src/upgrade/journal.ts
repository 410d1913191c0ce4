import type { DocumentData, Query } from 'firebase-admin/firestore';
import { BEFORE_ANY_ENTRY } from '@/domain/ledger/effects';
import { NO_FUNDS } from '@/domain/ledger/funds';
import { chunk, groupBy } from '@/domain/lists';
import type { Account } from '@/domain/records/directory';
import type { MoneyTransaction } from '@/domain/records/history';
import type { Entry } from '@/domain/records/journal';
import { Commit } from '../database/Commit';
import { Reader } from '../database/Reader';
import { takeRosterPage } from '../directory/numbering';
import { book, listSource } from '../ledger/book';
import { bookDeletion } from '../ledger/membership';
import type { Server } from '../server';
import { bookingsOf, type OldMove, type PastBooking } from './history';

const ENTRIES_PER_COMMIT = 400;
const DROPPED_FIELDS = ['bookId', 'fundsMinor', 'heldSymbols', 'safeUntil'];

const withoutDropped = <Row extends DocumentData>(row: Row) =>
  Object.fromEntries(
    Object.entries(row).filter(([field]) => !DROPPED_FIELDS.includes(field)),
  ) as Row;

/** Only its transactions and the audit trail remember an account that was deleted. */
async function recall(reader: Reader, row: MoneyTransaction): Promise<Account> {
  const { accountId: id, officeId, groupId, currency } = row;
  const trail = await reader.list(reader.collection('auditEntries').where('subjectId', '==', id));
  const [created, deleted] = ['create', 'delete'].map((name) =>
    trail.find(({ action }) => action === name),
  );
  const client = deleted?.changes.find(({ field }) => field === 'client');
  return {
    ...BEFORE_ANY_ENTRY,
    id,
    officeId,
    groupId,
    currency,
    number: row.accountNumber,
    type: row.accountType,
    clientId: '',
    clientName: String(client?.before ?? ''),
    sortKey: '',
    searchTokens: [],
    status: 'disabled',
    source: null,
    login: null,
    rosterPage: 0,
    heldEvents: 0,
    undelivered: NO_FUNDS,
    mismatch: null,
    createdAt: created?.createdAt ?? row.createdAt,
    updatedAt: deleted?.createdAt ?? reader.now,
  };
}

/** One entry of one account. It is skipped where an earlier run has written it. */
interface Task {
  account: Account;
  seq: number;
  booking: PastBooking | 'deletion';
}

const prefetch = (commit: Commit, { account, booking }: Task) =>
  Promise.all([
    commit.get('accounts', account.id),
    booking !== 'deletion' && booking.dealerEmail && commit.get('deliveries', booking.refId ?? ''),
  ]);

async function giveReceipt(commit: Commit, { refId, receipt }: Entry): Promise<void> {
  if (!receipt) return;
  commit.patch('moneyTransactions', refId, { receipt });
  if (await commit.get('deliveries', refId)) commit.patch('deliveries', refId, { receipt });
}

async function carryOut(commit: Commit, { account, seq, booking }: Task): Promise<void> {
  const { id } = account;
  const stored = (await commit.get('accounts', id)) ?? (await commit.get('deletedAccounts', id));
  if (!stored?.stays) {
    const rosterPage = await takeRosterPage(commit, account.officeId);
    commit.put('accounts', id, { ...withoutDropped(account), ...BEFORE_ANY_ENTRY, rosterPage });
    const office = await commit.require('offices', account.officeId);
    listSource(commit, office, { accountType: account.type, source: account.source });
  } else if (stored.lastSeq >= seq) return;

  if (booking === 'deletion') {
    await bookDeletion(commit, id, account.updatedAt);
    return commit.remove('accounts', id);
  }
  const { groupId, ...facts } = booking;
  commit.patch('accounts', id, { groupId });
  await giveReceipt(commit, await book(commit, facts));
  commit.patch('accounts', id, { groupId: account.groupId });
}

/** Writes the journal of the accounts numbered from `first` to before `end`, and all that follows from it. */
export async function writeJournal(server: Server, moves: OldMove[], first: number, end: number) {
  const reader = new Reader(server);
  const numbered = <Row>(rows: Query<Row>, field = 'accountNumber') =>
    reader.list(rows.orderBy(field).startAt(first).endBefore(end));
  const [listed, transactions, positions, logged] = await Promise.all([
    numbered(reader.collection('accounts'), 'number'),
    numbered(reader.collection('moneyTransactions')),
    numbered(reader.collection('positions')),
    numbered(reader.collection('logEvents')),
  ]);
  const log = logged.filter((line) => !('seal' in line));
  // One with no client is a deleted account, in the middle of an earlier run.
  const kept = listed.filter(({ clientId }) => clientId !== '');
  const newestFirst = [...transactions].sort((a, b) => b.accountSeq - a.accountSeq);
  const gone = [...groupBy(newestFirst, ({ accountId }) => accountId)]
    .filter(([id]) => !kept.some((account) => account.id === id))
    .map(([, [latest]]) => recall(reader, latest));

  const tasks = [...kept, ...(await Promise.all(gone))].flatMap((account) => {
    const isOwn = ({ accountNumber }: { accountNumber: number }) =>
      accountNumber === account.number;
    const bookings = bookingsOf({
      account,
      transactions: transactions.filter(isOwn),
      positions: positions.filter(isOwn),
      moves: moves.filter(({ accountId }) => accountId === account.id),
      log: log.filter(isOwn),
    });
    const ending = kept.includes(account) ? [] : (['deletion'] as const);
    return [...bookings, ...ending].map((booking, index) => ({ account, seq: index + 1, booking }));
  });
  for (const some of chunk(tasks, ENTRIES_PER_COMMIT)) {
    await Commit.run(server, async (commit) => {
      await Promise.all(some.map((task) => prefetch(commit, task)));
      for (const task of some) await carryOut(commit, task);
    });
  }
}
