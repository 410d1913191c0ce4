import { FieldValue } from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '@/domain/records/collections';
import { FIRST_ACCOUNT_NUMBER } from '@/domain/records/directory';
import { Reader } from '../database/Reader';
import type { Server } from '../server';
import { upgradeApprovals } from './approvals';
import { upgradeDirectory } from './directory';
import { upgradeFeed } from './feed';
import { formatStamp, requireKnownFormat } from './format';
import type { OldMove } from './history';
import { writeJournal } from './journal';
import { upgradeMarket } from './market';
import { upgradeOutbox } from './outbox';
import { rewriteEach } from './rewriteEach';

const NUMBERS_PER_PAGE = 100;
const OLD_TOTALS = [
  'deskTotals',
  'feedTotals',
  'bookMonths',
  'accountMonths',
  'rosters',
  'settledRosters',
  'marginOdometers',
];

/** Formats 1 and 2 differ only in totals, and the journal makes those anew. */
async function upgradeToJournal(server: Server): Promise<void> {
  const { db } = server;
  const stamp = formatStamp(server);
  // Some of these names are used again, so they are cleared only before the first entry is written.
  if ((await db.collection('runningTotals').limit(1).get()).empty)
    for (const name of OLD_TOTALS) await db.recursiveDelete(db.collection(name));

  let first = (await stamp.get()).data()?.upgradedBelow ?? FIRST_ACCOUNT_NUMBER;
  const reader = new Reader(server);
  const last = (await reader.get('counters', 'accounts'))?.last ?? 0;
  const moves = (await reader.list(db.collection('accountMoves'))) as OldMove[];
  while (first <= last) {
    await writeJournal(server, moves, first, first + NUMBERS_PER_PAGE);
    await stamp.update({ upgradedBelow: (first += NUMBERS_PER_PAGE) });
  }

  await db.recursiveDelete(db.collection('accountMoves'));
  await rewriteEach(server, 'logEvents', (line) => ('seal' in line ? undefined : null));
  for (const name of ['moneyTransactions', 'positions', 'deliveries'] as const)
    await rewriteEach(server, name, (row) =>
      'bookId' in row ? { bookId: FieldValue.delete() } : undefined,
    );
}

/** Brings a database to this release's format. The stamp moves last, so it is safe to run again. */
export async function upgradeFormat(server: Server): Promise<void> {
  const stamp = formatStamp(server);
  if (((await stamp.get()).data()?.version ?? FORMAT_VERSION) < FORMAT_VERSION) {
    await rewriteEach(server, 'offices', ({ sources = { live: [], demo: [] } }) => ({ sources }));
    await upgradeMarket(server);
    await upgradeDirectory(server);
    await upgradeApprovals(server);
    await upgradeToJournal(server);
    await upgradeOutbox(server);
    await upgradeFeed(server);
    await stamp.set({ version: FORMAT_VERSION });
  }
  await requireKnownFormat(server);
}
