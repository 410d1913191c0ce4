import type { Decimal } from '../decimal';
import { ACCOUNT_TYPES, type AccountType, type Group, type Office } from '../records/directory';
import { subledgerIdOf, type Share } from '../records/totals';
import type { AccountTypeChoice } from '../schemas/scope';
import type { DayRange } from '../time';
import type { Leg } from '../records/legs';
import type { Market } from '../valuation/Market';
import { exactly, type Valued } from '../valuation/valued';

/** One group's accounts of one type. */
export interface Subledger {
  id: string;
  office: Office;
  group: Group;
  accountType: AccountType;
}

/** Some legs, and the subledger that they are held in. */
export interface Holding {
  subledger: Subledger;
  legs: Leg[];
}

/** The part of the brokerage that a request is about, cut to what its dealer may see. */
export interface Scope {
  /** In order of code. */
  offices: Office[];
  subledgers: Subledger[];
  /** No office or group of the brokerage is left out. */
  isWhole: boolean;
  accountType: AccountTypeChoice;
  /** What the totals are shown in. */
  currency: string;
  range: DayRange;
}

export function subledgersOf(
  offices: readonly Office[],
  groups: readonly Group[],
  choice: AccountTypeChoice,
): Subledger[] {
  const types = choice === 'all' ? ACCOUNT_TYPES : [choice];
  return offices.flatMap((office) =>
    groups
      .filter((group) => group.officeId === office.id)
      .flatMap((group) =>
        types.map((accountType) => ({
          id: subledgerIdOf({ groupId: group.id, accountType }),
          office,
          group,
          accountType,
        })),
      ),
  );
}

export const sharesOf = ({ office, group, accountType }: Subledger): Share[] =>
  [null, ...office.sources[accountType]].map((source) => ({
    officeId: office.id,
    groupId: group.id,
    accountType,
    source,
  }));

/** The same for subledgers that convert alike. An office that signs off keeps rates of its own. */
export const conversionOf = ({ group, office, accountType }: Subledger): string =>
  `${accountType} ${group.currency}/${office.signOff ? office.id : office.baseCurrency}`;

export const marketOf = ({ office, accountType }: Subledger, market: Market): Market =>
  market.ofOffice(office.id).seenBy(accountType);

/** From a subledger's currency to its office's, and on to `currency`. Nothing is nothing at any rate. */
export function convertFromSubledger(
  amount: Decimal | Valued,
  subledger: Subledger,
  currency: string,
  market: Market,
): Valued {
  const figure = 'known' in amount ? amount : exactly(amount);
  if (figure.known.eq(0)) return figure;
  const seen = marketOf(subledger, market);
  const inOffice = seen.convert(figure, subledger.group.currency, subledger.office.baseCurrency);
  return seen.convert(inOffice, subledger.office.baseCurrency, currency);
}
