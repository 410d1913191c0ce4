import { unpackLegs } from '../valuation/legs';
import type { Market } from '../valuation/Market';
import { gaugesOf, headroomOf } from './headroom';
import { advance, driftOf, follows, type Odometer } from './odometer';
import type { Assessment } from './watch';

/** Checkpoints are at least this far apart, so that prices jittering in place add no distance. */
const CHECKPOINT_STEP = 500;

/** With less headroom, reading the account at every look costs less than writing to it. */
const LEAST_HEADROOM = 2 * CHECKPOINT_STEP;

/** What a look leaves behind, so that the next ones have less to value. */
export interface Upkeep {
  /** To be stored first, and only over the odometer that the look read. Else nothing is stored. */
  checkpoint: Odometer | null;
  /** Each holds only if its account is still as the look read it. */
  clearances: { accountId: string; safeUntil: number }[];
}

/** Clears at most `limit` of one office's safe accounts, those that will stay safe longest first. */
export function planUpkeep(
  odometer: Odometer,
  market: Market,
  assessments: readonly Assessment[],
  limit: number,
): Upkeep {
  const cleared = assessments
    .filter(({ state }) => state === 'safe')
    .map(({ account, standing }) => {
      const legs = unpackLegs(account.legs);
      return { account, standing, legs, headroom: headroomOf(standing, legs, market) };
    })
    .filter(({ headroom }) => headroom > LEAST_HEADROOM)
    .sort((a, b) => b.headroom - a.headroom)
    .slice(0, limit);
  if (cleared.length === 0) return { checkpoint: null, clearances: [] };

  const gauges = cleared.flatMap(({ legs, standing }) => gaugesOf(legs, standing.currency, market));
  const drift = driftOf(odometer, market);
  const checkpoint =
    drift < CHECKPOINT_STEP && follows(odometer, gauges) ? null : advance(odometer, market, gauges);
  // Distance is measured from the checkpoint, so the way back to it comes out of the headroom.
  const start = checkpoint ? checkpoint.reading : odometer.reading - drift;
  return {
    checkpoint,
    clearances: cleared.map(({ account, headroom }) => ({
      accountId: account.id,
      safeUntil: start + headroom,
    })),
  };
}
