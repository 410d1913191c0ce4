import { GrpcStatus } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { mustExist } from '@/domain/refusal';
import { planUpkeep } from '@/domain/risk/upkeep';
import type { Server } from '../server';
import { Reader } from '../store/Reader';
import type { OfficeLook } from './look';

/** After a gap, the rest are valued again and cleared by the looks that follow. */
const CLEARANCES_PER_LOOK = 2000;

const LOST_RACES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** A write that fails only leaves more for the next look to value, so it never fails this one. */
const succeeds = (write: Promise<unknown>) =>
  write.then(
    () => true,
    ({ code }: { code: GrpcStatus }) => {
      if (!LOST_RACES.includes(code)) warn('The margin watch could not store its upkeep', { code });
      return false;
    },
  );

async function keepUpOffice(server: Server, look: OfficeLook, limit: number): Promise<void> {
  const { officeId, odometer, odometerVersion, market, assessments } = look;
  const { checkpoint, clearances } = planUpkeep(odometer, market, assessments, limit);
  const reader = new Reader(server);

  if (checkpoint) {
    const document = reader.collection('marginOdometers').doc(officeId);
    const data = { ...checkpoint, officeId };
    const write = odometerVersion
      ? document.update(data, { lastUpdateTime: odometerVersion })
      : document.create(data);
    if (!(await succeeds(write))) return;
  }

  const writer = server.db.bulkWriter({ throttling: false });
  writer.onWriteError(() => false);
  const writes = clearances.map(({ accountId, safeUntil }) => {
    const lastUpdateTime = mustExist(look.accountVersions.get(accountId));
    const account = reader.collection('accounts').doc(accountId);
    return succeeds(writer.update(account, { safeUntil }, { lastUpdateTime }));
  });
  await Promise.all([writer.close(), ...writes]);
}

/**
 * Stores what the looks proved. Each write stands alone and takes effect only if its document is
 * unchanged since it was read, so a booking always wins, and no lock is held against the feed.
 */
export async function keepUp(server: Server, looks: OfficeLook[]): Promise<void> {
  const valued = looks.reduce((count, { assessments }) => count + assessments.length, 0);
  const share = Math.min(1, CLEARANCES_PER_LOOK / valued);
  await Promise.all(
    looks.map((look) => keepUpOffice(server, look, Math.floor(look.assessments.length * share))),
  );
}
