import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import type { Tone } from '@/constants/palette';
import { minorText } from '@/domain/money';
import type { Day } from '@/domain/time';
import { t } from '@/i18n';
import { grouped } from '@/i18n/grouped';

const NAMES_SHOWN = 6;

const signOf = (plain: string) => (!/[1-9]/.test(plain) ? 0 : plain.startsWith('-') ? -1 : 1);

/** Groups a plain decimal's digits. It works on the text, so no figure passes through a float. */
export function numberLabel(plain: string | number | null, { signed = false } = {}): string {
  if (plain === null) return t('common.notAvailable');
  const text = String(plain);
  const [whole = '', fraction] = text.replace('-', '').split('.');
  const sign = { [-1]: '−', 0: '', 1: signed ? '+' : '' }[signOf(text)];
  return `${sign}${grouped(whole)}${fraction ? `.${fraction}` : ''}`;
}

export const moneyLabel = (
  plain: string | null,
  currency: string,
  options?: { signed?: boolean },
): string =>
  plain === null ? numberLabel(null) : `${numberLabel(plain, options)}\u00a0${currency}`;

export const minorLabel = (
  minor: number,
  currency: string,
  options?: { signed?: boolean },
): string => moneyLabel(minorText(minor, currency), currency, options);

export const toneOfSign = (plain: string): Tone =>
  (({ [-1]: 'down', 0: 'plain', 1: 'up' }) as const)[signOf(plain)];

export const dayLabel = (day: Day): string => format(parseISO(day), 'd MMM yyyy');

export const ageLabel = (sinceMs: number, nowMs: number): string =>
  formatDistanceStrict(sinceMs, Math.max(nowMs, sinceMs));

export function namesLabel(all: readonly string[]): string {
  const names = all.slice(0, NAMES_SHOWN).join(', ');
  return all.length > NAMES_SHOWN
    ? t('terms.andMore', { names, count: all.length - NAMES_SHOWN })
    : names;
}

/** Hebrew, Arabic and their neighbours, with the shaped letters that are pasted from a PDF. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A text reads in the direction of its first letter. */
export const readsRightToLeft = (text: string): boolean =>
  RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '');

/** Keeps a right-to-left name from reordering the figures beside it, or turning the whole line round. */
const isolate = (text: string) => (RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text);

export const dotted = (...parts: (string | number | false | null | undefined)[]): string =>
  parts.flatMap((part) => (part || part === 0 ? isolate(String(part)) : [])).join(' · ');

/** A right-to-left comment takes a line of its own. Among the facts, it would be cut at its start. */
export const commentedLines = (facts: Parameters<typeof dotted>, comment: string): string[] =>
  readsRightToLeft(comment) ? [dotted(...facts), comment] : [dotted(...facts, comment)];

export const MOST_COUNTED = 99;

export const countLabel = (count: number): string =>
  count > MOST_COUNTED ? `${MOST_COUNTED}+` : String(count);
