import { ONE, type Decimal } from '../decimal';
import { memoised } from '../memoised';
import { fromMinor } from '../money';
import { boundsOf, sliceByBounds, type Bounds, type Slice } from '../valuation/bounds';
import { estimatorOf, floatOf } from '../valuation/estimate';
import { floatingPlOf } from '../valuation/floating';
import type { Leg } from '../records/legs';
import type { Market } from '../valuation/Market';
import { addValued, exactly, isPartial } from '../valuation/valued';
import { convertFromSubledger, type Subledger } from '../scope/scope';

/** What a figure of one account is made of: booked money, and the floating P/L of some legs. */
export interface FigureParts {
  number: number;
  subledger: Subledger;
  bookedMinor: number;
  legs: Leg[];
}

interface Worth {
  /** Null where no part of it is known. */
  value: Decimal | null;
  partial: boolean;
}

type Ranked = Worth & Pick<FigureParts, 'number'>;

function worthOf(
  subledger: Subledger,
  bookedMinor: number,
  legs: Leg[],
  to: string,
  market: Market,
) {
  const { currency } = subledger.group;
  const booked = exactly(fromMinor(bookedMinor, currency));
  const own = addValued(floatingPlOf(legs, currency, market.seenBy(subledger.accountType)), booked);
  const converted = convertFromSubledger(own, subledger, to, market);
  const partial = isPartial(converted);
  return { value: partial && converted.known.eq(0) ? null : converted.known, partial };
}

/** 1 for largest first, and −1 for smallest first. */
export type Direction = 1 | -1;

/** Either way "n/a" is last, and equals go by account number. */
function byRank(a: Ranked, b: Ranked, direction: Direction): number {
  const byValue =
    a.value && b.value ? direction * b.value.cmp(a.value) : Number(!a.value) - Number(!b.value);
  return byValue || a.number - b.number;
}

/** Values every account exactly, in `currency`. */
export function rankAll(
  accounts: readonly FigureParts[],
  currency: string,
  market: Market,
  direction: Direction = 1,
): Ranked[] {
  // Thousands of accounts can hold one sum, such as no credit at all.
  const worthOfSum = memoised((subledger: Subledger) =>
    memoised((minor: number) => worthOf(subledger, minor, [], currency, market)),
  );
  return accounts
    .map(({ number, subledger, bookedMinor, legs }) => {
      const { value, partial } =
        legs.length > 0
          ? worthOf(subledger, bookedMinor, legs, currency, market)
          : worthOfSum(subledger)(bookedMinor);
      return { number, value, partial };
    })
    .sort((a, b) => byRank(a, b, direction));
}

function bounderOf(subledger: Subledger, currency: string, market: Market, direction: Direction) {
  const { worth } = estimatorOf(subledger.group, market.seenBy(subledger.accountType));
  const rate = direction * floatOf(convertFromSubledger(ONE, subledger, currency, market));
  return ({ bookedMinor, legs }: FigureParts): Bounds => {
    const { atLeast, atMost } = worth(bookedMinor, legs);
    return boundsOf(atLeast * rate, atMost * rate);
  };
}

/** A slice of `rankAll`, for which only the accounts that may fall in it are valued exactly. */
export function rankSlice(
  accounts: readonly FigureParts[],
  slice: Slice,
  currency: string,
  market: Market,
  direction: Direction = 1,
): Ranked[] {
  const bounder = memoised((subledger: Subledger) =>
    bounderOf(subledger, currency, market, direction),
  );
  const estimates = accounts.map((account) => ({
    account,
    bounds: bounder(account.subledger)(account),
  }));
  return sliceByBounds(estimates, slice, (contenders) =>
    rankAll(
      contenders.map(({ account }) => account),
      currency,
      market,
      direction,
    ),
  );
}
