import { AsYouType } from 'libphonenumber-js/min';
import { unique } from '../lists';
import type { Searchable } from '../records/directory';
import { clip, PAIR_LETTERS, pairToken, respelledWordsOf, wordsOf } from './normalise';

export interface SearchQuery {
  /** Ask the database for records that hold any of these… */
  tokens: string[];
  /** …and keep those that this accepts, which a long or third word or a mixed search narrows. */
  matches: (record: Pick<Searchable, 'searchTokens'>) => boolean;
}

/** A third token would cost a dealer of many offices a third query. */
const MOST_TOKENS = 2;

function narrowestToken(words: string[]): string {
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  const [first = '', second] = longestFirst;
  const reference = longestFirst.find((word) => /\d{4}/.test(word));
  if (reference ?? !second) return clip(reference ?? first);
  return pairToken(clip(first, PAIR_LETTERS), clip(second ?? '', PAIR_LETTERS));
}

/** "+44 07911…" and "+44 (0)20…" name a zero that is not dialled from abroad. */
function withoutTrunkZero(digits: string): string {
  const dialled = new AsYouType();
  dialled.input(`+${digits}`);
  const code = dialled.getCallingCode();
  return code && digits.startsWith(`${code}0`) ? code + digits.slice(code.length + 1) : digits;
}

function codeQuery(...spellings: string[]): SearchQuery {
  const tokens = unique(spellings);
  return {
    tokens,
    matches: ({ searchTokens }) => tokens.some((token) => searchTokens.includes(token)),
  };
}

/** Null where the text holds nothing to search by. */
export function searchQueryOf(typed: string): SearchQuery | null {
  const words = wordsOf(typed);
  if (words.length === 0) return null;

  const whole = clip(words.join(''));
  if (typed.includes('@')) return codeQuery(whole);
  if (/^\d+$/.test(whole)) {
    // Fewer digits after 00 are more likely a login, or the end of a phone number.
    const abroad = typed.includes('+') ? whole : /^00(\d{6,})/.exec(whole)?.[1];
    return codeQuery(whole, abroad ? withoutTrunkZero(abroad) : whole);
  }

  const spellings = [words, respelledWordsOf(typed)];
  return {
    tokens: unique([...spellings.map(narrowestToken), whole]).slice(0, MOST_TOKENS),
    matches: ({ searchTokens }) =>
      [[whole], ...spellings].some((spelling) =>
        spelling.every((word) => searchTokens.includes(clip(word))),
      ),
  };
}
