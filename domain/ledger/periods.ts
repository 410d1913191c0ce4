import { monthOf, type Day, type DayRange } from '../time';

/** A year, a month or a day, whose total is added or taken away. */
export interface Term {
  period: string;
  sign: 1 | -1;
}

export const periodsOf = (day: Day): string[] => [day.slice(0, 4), monthOf(day), day];

const numbered = (period: string, length: number) =>
  Array.from({ length }, (_, index) => `${period}-${String(index + 1).padStart(2, '0')}`);

/** Every month is given 31 days, since a day that does not exist has no total. */
const partsOf = (period: string) => numbered(period, period.length === 4 ? 12 : 31);
const firstDayOf = (period: string) => `${period}-01-01`.slice(0, 10);
const lastDayOf = (period: string) => (period.length === 4 ? `${period}-12-31` : `${period}-31`);

/** The terms for what of a period lies inside the range, and those for the rest of it. */
function split(period: string, range: DayRange, booked: DayRange): [Term[], Term[]] {
  const [first, last] = [firstDayOf(period), lastDayOf(period).slice(0, 10)];
  const whole: Term = { period, sign: 1 };
  if (last < booked.from || first > booked.to) return [[], []];
  if (first >= range.from && last <= range.to) return [[whole], []];
  if (last < range.from || first > range.to) return [[], [whole]];

  const parts = partsOf(period).map((part) => split(part, range, booked));
  const [inside, outside] = [parts.flatMap(([own]) => own), parts.flatMap(([, rest]) => rest)];
  const shorter = (own: Term[], rest: Term[]) =>
    own.length <= rest.length + 1
      ? own
      : [whole, ...rest.map((term): Term => ({ ...term, sign: term.sign > 0 ? -1 : 1 }))];
  return [shorter(inside, outside), shorter(outside, inside)];
}

/** The fewest totals that add up to a range's. Nothing is booked outside `booked`. */
export function termsOf(range: DayRange, booked: DayRange): Term[] {
  const firstYear = Number(booked.from.slice(0, 4));
  const length = Number(booked.to.slice(0, 4)) - firstYear + 1;
  return Array.from({ length }, (_, index) => String(firstYear + index)).flatMap(
    (year) => split(year, range, booked)[0],
  );
}
