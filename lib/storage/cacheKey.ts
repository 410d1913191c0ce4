import { hashKey } from '@tanstack/react-query';
import type { CallName } from '@/domain/calls';
import type { CollectionName } from '@/domain/records/collections';
import type { Selection } from '../lists/selection';

const SEARCH = 'search';

/** Every key of the query cache and of the offline copy. */
export const cacheKey = {
  call: (name: CallName, input: unknown) => hashKey(['call', name, input]),
  record: (from: CollectionName, id: string) => hashKey(['record', from, id]),
  live: <Name extends CollectionName>(selection: Selection<Name>) => hashKey(['live', selection]),
  pages: <Name extends CollectionName>(selection: Selection<Name>, search: string) =>
    hashKey(search ? [SEARCH, selection, search] : ['pages', selection]),
  quotes: () => hashKey(['quotes']),
  positionValue: (id: string, volume: string) => hashKey(['positionValue', id, volume]),
  kept: (name: string) => hashKey(['kept', name]),
  clock: () => hashKey(['clock']),
};

/** The collection whose documents a key holds, if it holds any, and the id if it is just one. */
export function subjectOfKey(key: string): { from?: unknown; id?: string } {
  const [kind, subject, id] = JSON.parse(key) as [string, unknown, string];
  if (kind === 'record') return { from: subject, id };
  const isList = ['live', 'pages', SEARCH].includes(kind);
  return isList ? { from: (subject as Selection<CollectionName>).from } : {};
}

/**
 * Kept out of the offline copy: a search or a note can hold anything, such as an ID number, and a
 * what-if is no fact.
 */
export const isPrivateKey = (key: string): boolean =>
  [`["${SEARCH}"`, `["call","${SEARCH}"`].some((start) => key.startsWith(start)) ||
  ['"notes"', '"shocks"'].some((name) => key.includes(name));
