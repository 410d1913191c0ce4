import type { AccountType } from '@/domain/records/directory';
import { inTurn, type Dice } from '../trading/Dice';
import { OFFICES, SOURCES } from './offices';
import { personOf, type Origin } from './people';

// Who and what the sample brokerage holds. Nothing here writes.

/** So many are on the trading servers before Offdesk is. Dealers enter the other clients. */
const BROUGHT_IN = 150;
const CLIENTS = 160;
const ACCOUNTS = 200;

/** The accounts that something particular happens to: each one's place in the plan, and its group. */
export const CAST = {
  promisesFunds: [12, 'UK Retail'],
  unreachable: [22, 'Gulf Standard'],
  promisesToReduce: [38, 'Japan Retail'],
  nearCall: [57, 'UK Retail'],
  fairlyNearCall: [73, 'Gulf Standard'],
  atStopOut: [93, 'UK Retail'],
  stoppedOut: [64, 'Gulf Premier'],
  chargedBack: [30, 'UK Retail'],
  unidentified: [31, 'Gulf Standard'],
  disabled: [45, 'UK Retail'],
  wealthy: [3, 'UK Retail'],
  wealthyInDollars: [163, 'Professional'],
  ambitious: [6, 'Professional'],
} as const;

const ON_NO_SERVER = new Map([
  [150, 'Europe Retail'],
  [151, 'Gulf Standard'],
  [152, 'Japan Retail'],
  [154, 'Gulf Premier'],
]);

const OPENING_DOLLARS = [1500, 2500, 4000, 5000, 7500, 10_000, 15_000, 25_000, 50_000, 90_000];
const CENT_ACCOUNT_DOLLARS = [800, 1200, 2000];
const ROUND_UNITS_PER_DOLLAR: Record<string, number> = { JPY: 200, USC: 100 };

/** A round sum of about this many dollars. */
export const roundSum = (dollars: number, currency: string): string =>
  String(Math.ceil(dollars / 5) * 5 * (ROUND_UNITS_PER_DOLLAR[currency] ?? 1));

function planClients() {
  const counts = new Map<Origin, number>();
  return Array.from({ length: CLIENTS }, (_, index) => {
    const { origins, groups } = inTurn(OFFICES, index);
    const origin = inTurn(origins, Math.floor(index / OFFICES.length));
    const nth = counts.get(origin) ?? 0;
    counts.set(origin, nth + 1);
    return { groups, person: personOf(origin, nth) };
  });
}

const arrivalOf = (index: number) =>
  index < BROUGHT_IN ? 'brought-in' : index < CLIENTS ? 'entered' : 'signed-up';

/** Each client has a live account. The first ones also sign up for a second, mostly a demo. */
export function planAccounts(dice: Dice) {
  const clients = planClients();
  const cast = new Map<number, string>(Object.values(CAST));
  return Array.from({ length: ACCOUNTS }, (_, index) => {
    const { groups, person } = inTurn(clients, index);
    const groupName = cast.get(index) ?? ON_NO_SERVER.get(index);
    const group =
      groups.find(({ name }) => name === groupName) ??
      (dice.chance(0.3) ? inTurn(groups, 0) : dice.pick(groups));
    const type: AccountType = index >= CLIENTS && index % 5 < 3 ? 'demo' : 'live';
    const source = type === 'demo' ? SOURCES.demo : group.liveSource;
    return {
      person,
      group,
      type,
      source: ON_NO_SERVER.has(index) ? null : source,
      arrival: arrivalOf(index),
      openingDollars: dice.pick(group.currency === 'USC' ? CENT_ACCOUNT_DOLLARS : OPENING_DOLLARS),
      isOrdinary: !cast.has(index),
    } as const;
  });
}

export type PlannedAccount = ReturnType<typeof planAccounts>[number];
