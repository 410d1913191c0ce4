export interface Bounds {
  atLeast: number;
  atMost: number;
}

export type Slice = [start: number, end: number];

export const UNBOUNDED: Bounds = { atLeast: -Infinity, atMost: Infinity };

/** The least and the most of some floats. One that is NaN leaves nothing known. */
export function boundsOf(...ends: number[]): Bounds {
  const atLeast = Math.min(...ends);
  return Number.isNaN(atLeast) ? UNBOUNDED : { atLeast, atMost: Math.max(...ends) };
}

/**
 * A slice of what `rank` would make of all the items, which is largest first. It is given only
 * those whose bounds let them fall in the slice.
 */
export function sliceByBounds<Item extends { bounds: Bounds }, Ranked>(
  items: readonly Item[],
  [start, end]: Slice,
  rank: (contenders: Item[]) => Ranked[],
): Ranked[] {
  if (start >= Math.min(end, items.length)) return [];
  const nthLargest = (bound: keyof Bounds, nth: number) =>
    new Float64Array(items.map(({ bounds }) => bounds[bound])).sort().at(-nth) ?? -Infinity;

  const ceiling = nthLargest('atMost', start + 1);
  const floor = nthLargest('atLeast', end);
  const notAhead = items.filter(({ bounds }) => bounds.atLeast <= ceiling);
  const ahead = items.length - notAhead.length;
  const contenders = notAhead.filter(({ bounds }) => bounds.atMost >= floor);
  return rank(contenders).slice(start - ahead, end - ahead);
}
