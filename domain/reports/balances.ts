import { withoutResidue, ZERO } from '../decimal';
import { changeOfFlows, sumFlows } from '../ledger/flows';
import { recordOf } from '../lists';
import type { Account } from '../records/directory';
import { unpackLegs } from '../records/legs';
import { subledgerIdOf, type AccountMonth } from '../records/totals';
import { convertFromSubledger } from '../scope/scope';
import {
  countAccounts,
  HELD_FIGURES,
  valueHeld,
  type Held,
  type SubledgerTotals,
} from '../status/totals';
import { shiftDay, type Day } from '../time';
import { negateLeg, sumLegs } from '../valuation/legs';
import { isPartial, printWhole, type Valued } from '../valuation/valued';
import { printTotals, sumConverted, type PrintedTotals } from './figures';
import { OWNER_COLUMNS, ownerCells, type OwnerCells } from './ownerCells';
import type { RangeMarkets } from './rates';

type Figure = (typeof HELD_FIGURES)[number];

/** In the account's own currency. */
export interface BalanceRow extends OwnerCells, Record<Figure, string | null> {
  accountId: string;
  number: number;
  currency: string;
}

export const BALANCES_COLUMNS = ['number', ...OWNER_COLUMNS, 'currency', ...HELD_FIGURES] as const;

export interface BalanceTotals extends Omit<
  PrintedTotals<Figure | 'negativeEquity'>,
  'negativeEquity'
> {
  accounts: number;
  /** The sum of the equities below 0. It takes every row to know, so only the last page has it. */
  negativeEquity?: string;
}

/** An account at the end of a day: as it is now, less what its months say has happened since. */
export function heldAt(account: Account, months: readonly AccountMonth[], day: Day) {
  const since = changeOfFlows(sumFlows(months, { from: shiftDay(day, 1) }));
  const legsSince = months
    .flatMap(({ legs = {} }) => Object.entries(legs))
    .flatMap(([on, packed]) => (on > day ? unpackLegs(packed) : []));
  return {
    balanceMinor: BigInt(account.balanceMinor) - since.balanceMinor,
    creditMinor: BigInt(account.creditMinor) - since.creditMinor,
    legs: sumLegs([...unpackLegs(account.legs), ...legsSince.map(negateLeg)]),
  };
}

/** The subledger that counted an account at the end of a day, if it existed then. */
export function subledgerIdAt(
  account: Account & { isDeleted: boolean },
  months: readonly AccountMonth[],
  day: Day,
): string | undefined {
  const { groupId, type: accountType, isDeleted } = account;
  return account.subledgerIds.find((id) => {
    const own = months.filter((month) => subledgerIdOf(month) === id);
    const isThereNow = !isDeleted && id === subledgerIdOf({ groupId, accountType });
    return BigInt(isThereNow) > sumFlows(own, { from: shiftDay(day, 1) }).accounts;
  });
}

/** An account's row, and what it adds to the negative equity, in `currency`. */
export function valueBalance(
  account: Account,
  held: Held,
  currency: string,
  { prices, rates }: RangeMarkets,
): { row: BalanceRow; shortfall: Valued } {
  const figures = valueHeld(held, prices);
  const { equity } = figures;
  const isShort = !isPartial(equity) && withoutResidue(equity.known).lt(0);
  const shortfall = isShort ? equity : { ...equity, known: ZERO };
  return {
    row: {
      accountId: account.id,
      number: account.number,
      currency: account.currency,
      ...recordOf(HELD_FIGURES, (name) => printWhole(figures[name], account.currency)),
      ...ownerCells(account, held.subledger),
    },
    shortfall: convertFromSubledger(shortfall, held.subledger, currency, rates),
  };
}

export function balanceTotals(
  subledgers: readonly SubledgerTotals[],
  negativeEquity: Valued | undefined,
  currency: string,
  { prices, rates }: RangeMarkets,
): BalanceTotals {
  const valued = subledgers.map((held) => ({ ...held, figures: valueHeld(held, prices) }));
  const sums = sumConverted(valued, HELD_FIGURES, currency, rates);
  return {
    ...printTotals<Figure>({ ...sums, ...(negativeEquity && { negativeEquity }) }, currency),
    accounts: countAccounts(subledgers),
  };
}
