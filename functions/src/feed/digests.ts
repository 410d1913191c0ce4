import { hash } from 'node:crypto';
import { decimal } from '@/domain/decimal';
import { figuresIn, withFigures } from '@/domain/feed/figures';
import { ascending } from '@/domain/lists';
import { sourceIdOf } from '@/domain/records/market';
import type { FeedEvent } from '@/domain/schemas/events';
import type { Commit } from '../database/Commit';

// All of this is part of the stored format.
const NUMBERS_PER_PAGE = 500;
const WIDTH = 8;

/**
 * Of what an event says, and not of how it is written or of its checkpoint. It must not change
 * when the schema reorders its fields or gains an optional one.
 */
export function digestOf(event: FeedEvent): string {
  const plain = figuresIn(event).map((one) => ({ ...one, value: decimal(one.value).toFixed() }));
  const content = Object.entries(withFigures(event, plain))
    .filter(([name, value]) => name !== 'checkpoint' && value !== null && value !== '')
    .sort(([a], [b]) => ascending(a, b));
  return hash('sha256', JSON.stringify(content), 'base64').slice(0, WIDTH);
}

async function readPlace(commit: Commit, source: string, seq: number) {
  const id = `${sourceIdOf(source)}.${Math.floor(seq / NUMBERS_PER_PAGE)}`;
  const packed = (await commit.get('eventDigests', id))?.packed ?? '';
  return { id, packed, start: (seq % NUMBERS_PER_PAGE) * WIDTH };
}

/** Empty for a number that is unused, or was used in format 1 or 2. */
export async function readDigest(commit: Commit, source: string, seq: number): Promise<string> {
  const { packed, start } = await readPlace(commit, source, seq);
  return packed.slice(start, start + WIDTH).trim();
}

export async function keepDigest(commit: Commit, source: string, event: FeedEvent): Promise<void> {
  const { id, packed, start } = await readPlace(commit, source, event.seq);
  const earlier = packed.slice(0, start).padEnd(start);
  commit.put('eventDigests', id, {
    packed: earlier + digestOf(event) + packed.slice(start + WIDTH),
  });
}
