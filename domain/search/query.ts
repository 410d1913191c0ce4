import { unique } from '../lists';
import type { Searchable } from '../records/directory';
import { clip, PAIR_LETTERS, pairToken, wordsOf } from './normalise';

export interface SearchQuery {
  /** Ask the database for records that hold any of these… */
  tokens: string[];
  /** …and keep those that this accepts, which only a third word or a mixed search narrows. */
  matches: (record: Pick<Searchable, 'searchTokens'>) => boolean;
}

function narrowestToken(words: string[]): string {
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  const [first = '', second] = longestFirst;
  const reference = longestFirst.find((word) => /\d{4}/.test(word));
  if (reference ?? !second) return clip(reference ?? first);
  return pairToken(clip(first, PAIR_LETTERS), clip(second ?? '', PAIR_LETTERS));
}

/** Null where the text holds nothing to search by. */
export function searchQueryOf(typed: string): SearchQuery | null {
  // "+44 (0)20…" names a zero that is not dialled.
  const words = wordsOf(typed.replace(/(\d)\s*\(0\)/, '$1'));
  if (words.length === 0) return null;

  const whole = clip(words.join(''));
  const isOneCode = typed.includes('@') || /^\d+$/.test(whole);
  return {
    tokens: isOneCode ? [whole] : unique([whole, narrowestToken(words)]),
    matches: ({ searchTokens }) =>
      searchTokens.includes(whole) || words.every((word) => searchTokens.includes(clip(word))),
  };
}
