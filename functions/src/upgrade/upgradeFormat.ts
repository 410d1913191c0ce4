import { FieldValue } from 'firebase-admin/firestore';
import { chunk, recordOf } from '@/domain/lists';
import { compareRosters, everyStretch, rewriteRosters } from '../rosters/compare';
import type { Server } from '../server';
import { formatStamp, requireKnownFormat } from './format';
import { Commit } from '../database/Commit';

const WRITES_PER_BATCH = 500;

/** Format 2 ranks and watches from rosters, in place of fields on the accounts. */
async function fromFormat1(server: Server): Promise<void> {
  const { db } = server;
  for await (const stretch of everyStretch(server)) {
    await Commit.run(server, async (commit) =>
      rewriteRosters(commit, await compareRosters(commit, stretch)),
    );
  }

  const dropped = recordOf(['fundsMinor', 'heldSymbols', 'safeUntil'], () => FieldValue.delete());
  const { docs: accounts } = await db.collection('accounts').select().get();
  for (const some of chunk(accounts, WRITES_PER_BATCH)) {
    const batch = db.batch();
    for (const { ref } of some) batch.update(ref, dropped);
    await batch.commit();
  }
  await db.recursiveDelete(db.collection('marginOdometers'));
}

/** Brings a database to this release's format. The stamp moves last, so it is safe to run again. */
export async function upgradeFormat(server: Server): Promise<void> {
  const stamp = formatStamp(server);
  if ((await stamp.get()).data()?.version === 1) {
    await fromFormat1(server);
    await stamp.set({ version: 2 });
  }
  await requireKnownFormat(server);
}
