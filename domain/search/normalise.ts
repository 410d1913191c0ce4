import { toLatinDigits } from '../typedNumber';

/** Letters that Unicode does not take apart, and spellings that people use for one another. */
const FOLDED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
  '\u0649': '\u064a',
  '\u06cc': '\u064a',
  '\u0629': '\u0647',
  '\u06a9': '\u0643',
  '\u0671': '\u0627',
  '\u0640': '',
  '\u02bc': "'",
};
const FOLDABLE = new RegExp(`[${Object.keys(FOLDED).join('')}]`, 'g');

/** The words of a text, without letter case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  return toLatinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(FOLDABLE, (letter) => FOLDED[letter] ?? letter)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

export const compact = (text: string): string => wordsOf(text).join('');

const WORD_LETTERS = 32;
export const PAIR_LETTERS = 10;

/** Cuts between characters, never inside a surrogate pair. */
export const clip = (word: string, letters = WORD_LETTERS): string =>
  [...word].slice(0, letters).join('');

/** Two word starts as one token, the same in either order. */
export const pairToken = (a: string, b: string): string => (a < b ? `${a} ${b}` : `${b} ${a}`);
