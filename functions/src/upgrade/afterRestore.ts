import { FIRST_ACCOUNT_NUMBER } from '@/domain/records/directory';
import { UNSENT_STATES } from '@/domain/records/outbox';
import { Commit } from '../database/Commit';
import type { Server } from '../server';
import { rewriteEach } from './rewriteEach';

/** Far more than a brokerage opens, and than one account books. */
const PER_MINUTE = { accounts: 100, receipts: 10 };
const SPARE_MINUTES = 1000;

/** A restored database has forgotten what it gave out since the backup. Gives the next account number. */
export async function resumeAfterRestore(server: Server, backupAtMs: number): Promise<number> {
  // This grows with time, so a second restore of one backup skips further.
  const minutes = SPARE_MINUTES + Math.ceil((server.nowMs() - backupAtMs) / 60_000);
  await rewriteEach(server, 'offices', ({ skippedReceipts = 0 }) => ({
    skippedReceipts: skippedReceipts + PER_MINUTE.receipts * minutes,
  }));
  // A trading server may have any of these by now, so a reversal must follow it there.
  await rewriteEach(server, 'deliveries', ({ state }) =>
    UNSENT_STATES.includes(state) ? { wasOffered: true } : undefined,
  );
  return Commit.run(server, async (commit) => {
    const counts = await commit.get('counters', 'accounts');
    const last = (counts?.last ?? FIRST_ACCOUNT_NUMBER) + PER_MINUTE.accounts * minutes;
    commit.put('counters', 'accounts', { ...counts, last });
    return last + 1;
  });
}
