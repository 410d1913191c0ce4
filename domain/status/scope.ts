import type { Decimal } from '../decimal';
import { ACCOUNT_TYPES, type AccountType, type Group, type Office } from '../records/directory';
import { bookIdOf } from '../records/totals';
import type { AccountTypeChoice } from '../schemas/scope';
import type { DayRange } from '../time';
import type { Leg } from '../valuation/legs';
import type { Market } from '../valuation/Market';
import { exactly, type Valued } from '../valuation/valued';

export interface Book {
  id: string;
  office: Office;
  group: Group;
  accountType: AccountType;
}

/** Some legs, and the book that they are held in. */
export interface Holding {
  book: Book;
  legs: Leg[];
}

/** The part of the brokerage that a request is about, cut to what its dealer may see. */
export interface Scope {
  /** In order of code. */
  offices: Office[];
  books: Book[];
  /** No office or group of the brokerage is left out. */
  isWhole: boolean;
  accountType: AccountTypeChoice;
  /** What the totals are shown in. */
  currency: string;
  range: DayRange;
}

export function booksOf(
  offices: readonly Office[],
  groups: readonly Group[],
  choice: AccountTypeChoice,
): Book[] {
  const types = choice === 'all' ? ACCOUNT_TYPES : [choice];
  return offices.flatMap((office) =>
    groups
      .filter((group) => group.officeId === office.id)
      .flatMap((group) =>
        types.map((accountType) => ({
          id: bookIdOf(group.id, accountType),
          office,
          group,
          accountType,
        })),
      ),
  );
}

/** The same for books that convert alike. */
export const conversionOf = ({ group, office }: Book): string =>
  `${group.currency}/${office.baseCurrency}`;

/** From a book's currency to its office's, and on to `currency`. Nothing is nothing at any rate. */
export function convertFromBook(
  amount: Decimal | Valued,
  book: Book,
  currency: string,
  market: Market,
): Valued {
  const figure = 'known' in amount ? amount : exactly(amount);
  if (figure.known.eq(0)) return figure;
  const inOffice = market.convert(figure, book.group.currency, book.office.baseCurrency);
  return market.convert(inOffice, book.office.baseCurrency, currency);
}
