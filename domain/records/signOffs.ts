import type { Day, Instant } from '../time';
import type { MarketKey } from './prices';

/** An office's books are closed, for good, through this day. */
export interface SignOff {
  through: Day;
  at: Instant;
  byEmail: string;
}

/** A source's symbols and closing prices, as the ids of two `frozenTables`. */
export interface FrozenSource extends MarketKey {
  symbolsId: string;
  pricesId: string;
}

/** An office's signed-off days that closed at the same prices. They follow its document before. */
export interface SignedDays {
  officeId: string;
  lastDay: Day;
  signOff: SignOff;
  sources: FrozenSource[];
}

export const signedDaysIdOf = (officeId: string, lastDay: Day): string => `${officeId}_${lastDay}`;
