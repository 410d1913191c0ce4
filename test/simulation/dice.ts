import { createHash } from 'node:crypto';

/** Chance that repeats for a seed. */
export function diceOf(seed) {
  let throws = 0;
  const below = (limit) =>
    createHash('sha1').update(`${seed}:${throws++}`).digest().readUIntBE(0, 6) % limit;
  return {
    below,
    between: (least, most) => least + below(most - least + 1),
    oneIn: (odds) => below(odds) === 0,
    pick: (items) => items[below(items.length)],
    shuffle: (items) =>
      items
        .map((item) => [below(1e9), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),
  };
}
