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

const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };
/** "Abd" and "Abu", where they are run together with the word that they belong to. */
const ARABIC_COMPOUND = /^(\u0639\u0628\u062f|\u0627\u0628\u0648)(.{3,})/;
const ARABIC_ARTICLE = /^\u0627\u0644(?=.{3})/;

/** A name's words as it is also written: Müller as Mueller, an Arabic one apart and without "al". */
export const respelledWordsOf = (text: string): string[] =>
  wordsOf(
    text
      .normalize('NFC')
      .toLowerCase()
      .replace(/[äöüåø]/g, (letter) => SPELLED_OUT[letter] ?? letter),
  )
    .flatMap((word) => ARABIC_COMPOUND.exec(word)?.slice(1) ?? word)
    .map((word) => word.replace(ARABIC_ARTICLE, ''));

export const compact = (text: string): string => wordsOf(text).join('');

const WORD_LETTERS = 32;
/** Two words cost the square of this in tokens. Further letters are compared on the phone. */
export const PAIR_LETTERS = 6;

/** Cuts between characters, never inside a surrogate pair. */
export const clip = (word: string, letters = WORD_LETTERS): string =>
  [...word].slice(0, letters).join('');

/** Two word starts as one token, the same in either order. */
export const pairToken = (a: string, b: string): string => (a < b ? `${a} ${b}` : `${b} ${a}`);
