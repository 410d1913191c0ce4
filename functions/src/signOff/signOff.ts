import { signedDaysIdOf } from '@/domain/records/signOffs';
import { fieldRefusal } from '@/domain/refusal';
import type { Day } from '@/domain/time';
import { audit } from '../audit';
import type { CallContext, Handler } from '../calls/context';
import { Commit } from '../database/Commit';
import { Reader } from '../database/Reader';
import { readDaysBeforeChanges } from '../market/pastDays';
import { readSnapshot } from '../paging/snapshot';
import { freezeMarkets } from './freeze';
import { countUnfinished } from './unfinished';

/** Years of prices are signed off in steps, each of which stands if a later one fails. */
const MARKETS_PER_STEP = 100;

const readSignedThrough = async (reader: Reader, officeId: string) =>
  (await reader.require('offices', officeId)).signOff?.through ?? '';

/** Signs off some of the days after `signed`, and gives how far the office has then got. */
async function signStep(context: CallContext, officeId: string, signed: Day, goal: Day) {
  const frozen = await readSnapshot(context, async (reader) => {
    const days = (await readDaysBeforeChanges(reader)).filter((day) => day > signed && day < goal);
    return freezeMarkets(reader, [...days, goal].slice(0, MARKETS_PER_STEP));
  });

  // Every booking reads its office under lock, so each is either in these days or sees them closed.
  return Commit.run(context, async (commit) => {
    const standing = await readSignedThrough(commit, officeId);
    if (standing !== signed) return standing;

    const office = await commit.require('offices', officeId);
    const through = frozen.at(-1)?.lastDay ?? goal;
    const signOff = { through, at: commit.now, byEmail: context.dealer.email };
    commit.patch('offices', officeId, { signOff });
    for (const days of frozen) {
      const id = signedDaysIdOf(officeId, days.lastDay);
      commit.create('signedDays', id, { officeId, signOff, ...days });
    }
    audit(commit, context.dealer, {
      subject: 'office',
      subjectId: officeId,
      label: office.code,
      officeId,
      action: 'sign-off',
      before: { signedThrough: signed || null },
      after: { signedThrough: through, ...(await countUnfinished(commit.unlocked, office)) },
    });
    return through;
  });
}

export const signOff: Handler<'signOff'> = async (context, { officeId, through }) => {
  const reader = new Reader(context);
  let signed = await readSignedThrough(reader, officeId);
  if (through >= reader.today) throw fieldRefusal('through', 'day-not-ended');
  while (signed < through) signed = await signStep(context, officeId, signed, through);
  return { through: signed };
};
