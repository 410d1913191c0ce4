import { mustExist } from '@/domain/refusal';

/** A number in [0, 1) that depends on these integers alone. */
export function scramble(...integers: number[]): number {
  let hash = 0x9e3779b9;
  for (const integer of integers) {
    hash = Math.imul(hash ^ integer, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}

/** The same seed gives the same throws. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number) {}

  between(low: number, high: number): number {
    return low + (high - low) * scramble(this.seed, ++this.throws);
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return mustExist(items[Math.floor(this.between(0, items.length))]);
  }
}

export const inTurn = <Item>(items: readonly Item[], turn: number): Item =>
  mustExist(items[turn % items.length]);
