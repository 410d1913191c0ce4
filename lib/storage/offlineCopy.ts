import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import { isPrivateKey } from './cacheKey';
import { PHONE_FORMAT_VERSION, readStored } from './stored';

/** Android holds 2 MB an entry, and a character can take four bytes once it is sealed. */
export const COPY_CHARACTERS = 500_000;
const COPY_LIFE_MS = millisecondsInWeek;

export interface CacheEntry<Data = unknown> {
  data: Data;
  /** When the server last confirmed it, on the phone's clock. */
  savedAtMs: number;
}

export interface OfflineCopy {
  ownerId: string;
  entries: Record<string, CacheEntry>;
}

const copySchema = z.object({
  ownerId: z.string(),
  entries: z.record(z.string(), z.object({ data: z.unknown(), savedAtMs: z.number() })),
});

export const hasExpired = (entry: CacheEntry, nowMs: number): boolean =>
  Math.abs(nowMs - entry.savedAtMs) > COPY_LIFE_MS;

export const newestFirst = (entries: OfflineCopy['entries']) =>
  Object.entries(entries).sort(([, a], [, b]) => b.savedAtMs - a.savedAtMs);

// ID numbers are never stored on the phone. Search tokens and audit changes also spell them out.
function withoutIdNumbers(this: Record<string, unknown>, key: string, value: unknown): unknown {
  if (key === 'searchTokens') return [];
  return key === 'idNumber' || (this.field === 'idNumber' && key !== 'field') ? '' : value;
}

const packedEntries = new WeakMap<CacheEntry, string>();

function packEntry(entry: CacheEntry): string {
  const packed = packedEntries.get(entry) ?? JSON.stringify(entry, withoutIdNumbers);
  packedEntries.set(entry, packed);
  return packed;
}

/** The newest entries that fit. */
export function packCopy({ ownerId, entries }: OfflineCopy): string {
  const head = `{"version":${PHONE_FORMAT_VERSION},"ownerId":${JSON.stringify(ownerId)},"entries":{`;
  const members: string[] = [];
  let room = COPY_CHARACTERS - head.length - 2;
  for (const [key, entry] of newestFirst(entries)) {
    if (isPrivateKey(key)) continue;
    const member = `${JSON.stringify(key)}:${packEntry(entry)}`;
    if (member.length >= room) continue;
    members.push(member);
    room -= member.length + 1;
  }
  return `${head}${members.join(',')}}}`;
}

/** Null where the copy is missing, damaged, or all of it over a week old. */
export function unpackCopy(text: string | null, nowMs: number): OfflineCopy | null {
  const copy = readStored(text, copySchema);
  const fresh = Object.entries(copy?.entries ?? {}).filter(
    ([, entry]) => !hasExpired(entry, nowMs),
  );
  return copy && fresh.length > 0
    ? { ownerId: copy.ownerId, entries: Object.fromEntries(fresh) }
    : null;
}
