import { ONE, type Decimal } from '../decimal';
import { memoised } from '../memoised';
import { fromMinor } from '../money';
import { estimatorOf, floatOf, type Bounds } from '../valuation/estimate';
import { floatingPlOf } from '../valuation/floating';
import type { LegSums } from '../valuation/legs';
import type { Market } from '../valuation/Market';
import { addValued, exactly, isPartial } from '../valuation/valued';
import { convertFromBook, type Book } from './scope';

/** What a figure of one account is made of: booked money, and the floating P/L of some legs. */
export interface Stake {
  id: string;
  number: number;
  book: Book;
  bookedMinor: number;
  legs: LegSums[];
}

interface Worth {
  /** Null where no part of it is known. */
  value: Decimal | null;
  partial: boolean;
}

type Ranked = Worth & Pick<Stake, 'id' | 'number'>;

function worthOf(book: Book, bookedMinor: number, legs: LegSums[], to: string, market: Market) {
  const { currency } = book.group;
  const booked = exactly(fromMinor(bookedMinor, currency));
  const own = addValued(floatingPlOf(legs, currency, market), booked);
  const converted = convertFromBook(own, book, to, market);
  const partial = isPartial(converted);
  return { value: partial && converted.known.eq(0) ? null : converted.known, partial };
}

/** Largest first, "n/a" last, and equals by account number. */
function byRank(a: Ranked, b: Ranked): number {
  const byValue = a.value && b.value ? b.value.cmp(a.value) : Number(!a.value) - Number(!b.value);
  return byValue || a.number - b.number;
}

/** Values every stake exactly, in `currency`. */
export function rankAll(stakes: readonly Stake[], currency: string, market: Market): Ranked[] {
  // Thousands of accounts can hold one sum, such as no credit at all.
  const worthOfSum = memoised((book: Book) =>
    memoised((minor: number) => worthOf(book, minor, [], currency, market)),
  );
  return stakes
    .map(({ id, number, book, bookedMinor, legs }) => {
      const { value, partial } =
        legs.length > 0
          ? worthOf(book, bookedMinor, legs, currency, market)
          : worthOfSum(book)(bookedMinor);
      return { id, number, value, partial };
    })
    .sort(byRank);
}

function bounderOf(book: Book, currency: string, market: Market) {
  const { worth } = estimatorOf(book.group, market);
  const rate = floatOf(convertFromBook(ONE, book, currency, market));
  return ({ bookedMinor, legs }: Stake): Bounds => {
    const { atLeast, atMost } = worth(bookedMinor, legs);
    return Number.isNaN(atMost * rate)
      ? { atLeast: -Infinity, atMost: Infinity }
      : { atLeast: atLeast * rate, atMost: atMost * rate };
  };
}

/** A slice of `rankAll`, for which only the stakes that may fall in it are valued exactly. */
export function rankSlice(
  stakes: readonly Stake[],
  [start, end]: [number, number],
  currency: string,
  market: Market,
): Ranked[] {
  const bounder = memoised((book: Book) => bounderOf(book, currency, market));
  const estimates = stakes.map((stake) => ({ stake, bounds: bounder(stake.book)(stake) }));
  const nthLargest = (bound: keyof Bounds, nth: number) =>
    new Float64Array(estimates.map(({ bounds }) => bounds[bound])).sort().at(-nth) ?? -Infinity;

  const ceiling = nthLargest('atMost', start + 1);
  const floor = nthLargest('atLeast', end);
  const notAhead = estimates.filter(({ bounds }) => bounds.atLeast <= ceiling);
  const ahead = stakes.length - notAhead.length;
  const contenders = notAhead.filter(({ bounds }) => bounds.atMost >= floor);
  return rankAll(
    contenders.map(({ stake }) => stake),
    currency,
    market,
  ).slice(start - ahead, end - ahead);
}
