import { decimal } from '../decimal';
import { amountText } from '../money';
import type { FeedEvent, FeedEventOf } from '../schemas/events';

/** The fields of events that are booked in the account's currency. */
const AMOUNTS = ['amount', 'settledPl', 'swap', 'commission', 'balance', 'credit'] as const;
const FIGURES = [...AMOUNTS, 'price', 'volume', 'margin'] as const;
type Figure = (typeof FIGURES)[number];

export const isAmount = (name: Figure): boolean => AMOUNTS.some((amount) => amount === name);

/** The decimals that an event carries. */
export const figuresIn = (event: FeedEvent & Partial<Record<Figure, string | null>>) =>
  FIGURES.flatMap((name) => {
    const value = event[name];
    return value ? [{ name, value }] : [];
  });

export const withFigures = (event: FeedEvent, figures: ReturnType<typeof figuresIn>): FeedEvent =>
  figures.reduce((sum, { name, value }) => ({ ...sum, [name]: value }), event);

/** Its amounts that have more decimals than the currency, as they would be rounded. */
export const roundingsOf = (event: FeedEvent, currency: string) =>
  figuresIn(event).flatMap(({ name, value: sent }) => {
    const value = amountText(decimal(sent), currency);
    return isAmount(name) && !decimal(sent).eq(value) ? [{ name, sent, value }] : [];
  });

/** It closes its lots, and books no P/L. */
export const withoutMoney = (close: FeedEventOf<'close'>): FeedEventOf<'close'> => ({
  ...close,
  settledPl: '0',
  swap: null,
  commission: null,
});

const AMENDABLE: Partial<Record<FeedEvent['kind'], Figure[]>> = {
  open: ['price'],
  increase: ['price'],
  close: ['price', 'settledPl', 'swap', 'commission'],
  money: ['amount'],
  charge: ['amount'],
};

/** A figure that the corrected event does not have would otherwise be lost without a word. */
export function fitsKind(amendment: FeedEventOf<'amend'>, kind: FeedEvent['kind']): boolean {
  const given = figuresIn(amendment);
  return given.length > 0 && given.every(({ name }) => AMENDABLE[kind]?.includes(name));
}
