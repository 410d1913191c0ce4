import { FIRST_ACCOUNT_NUMBER } from '@/domain/records/directory';
import { UNSENT_STATES } from '@/domain/records/outbox';
import { Commit } from '../database/Commit';
import type { Server } from '../server';
import { rewriteEach } from './rewriteEach';

/** Far more than any brokerage opens. It grows with time, so a second restore skips further. */
const SKIPPED_NUMBERS = { always: 100_000, perMinute: 100 };

/** A restored database has forgotten what it gave out since the backup. Gives the next account number. */
export async function resumeAfterRestore(server: Server, backupAtMs: number): Promise<number> {
  // A trading server may have any of these by now, so a reversal must follow it there.
  await rewriteEach(server, 'deliveries', ({ state }) =>
    UNSENT_STATES.includes(state) ? { wasOffered: true } : undefined,
  );
  return Commit.run(server, async (commit) => {
    const counts = await commit.get('counters', 'accounts');
    const minutes = Math.ceil((commit.nowMs - backupAtMs) / 60_000);
    const skipped = SKIPPED_NUMBERS.always + SKIPPED_NUMBERS.perMinute * minutes;
    const last = (counts?.last ?? FIRST_ACCOUNT_NUMBER) + skipped;
    commit.put('counters', 'accounts', { ...counts, last });
    return last + 1;
  });
}
