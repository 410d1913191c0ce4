import { uniqueBy } from '../lists';
import type { Dropped } from '../records/prices';
import { symbolSchema } from '../schemas/symbols';

const MOST_LISTED = 50;
const MOST_NAME_CHARACTERS = 40;

/** Each symbol and problem once. */
export const distinctDrops = (drops: readonly Dropped[]): Dropped[] =>
  uniqueBy(drops, ({ symbol, problem, field }) => `${problem} ${field} ${symbol}`);

/** The name itself may be what was wrong. */
const storableName = (symbol: string) =>
  [...symbol.replace(/[\p{Cc}\p{Cs}]/gu, '?')].slice(0, MOST_NAME_CHARACTERS).join('');

const isOfDefinition = ({ field = '' }: Dropped) => field in symbolSchema.shape;

/** What System health lists, once some definitions or ticks have been taken and others dropped. */
export function listDrops(
  listed: readonly Dropped[],
  kind: 'definitions' | 'ticks',
  taken: readonly { symbol: string }[],
  dropped: readonly Dropped[],
): Dropped[] {
  const sound = new Set(taken.map(({ symbol }) => symbol));
  const isPutRight = (drop: Dropped) =>
    sound.has(drop.symbol) &&
    (drop.problem === 'unknown-symbol' || isOfDefinition(drop) === (kind === 'definitions'));
  // Every resent batch has late ticks.
  const added = dropped
    .filter(({ problem }) => problem !== 'late')
    .map((drop) => ({ ...drop, symbol: storableName(drop.symbol) }));
  return distinctDrops([...listed.filter((drop) => !isPutRight(drop)), ...added]).slice(
    -MOST_LISTED,
  );
}
