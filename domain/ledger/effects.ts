import { addMinor, negateMinor } from '../money';
import { unique } from '../lists';
import type { AccountLedger, Funds, Stay } from '../records/directory';
import type { Entry } from '../records/journal';
import { unpackLegs, type Leg } from '../records/legs';
import { subledgerIdOf, type Flows } from '../records/totals';
import { mustExist } from '../refusal';
import type { Day } from '../time';
import { addToPacked, countPositions, negateLeg } from '../valuation/legs';
import { closedSumOf, type ClosedSum } from './closedSums';
import { addFunds, negateFunds, netMinor, NO_FUNDS } from './funds';

/** What an entry adds to one group's totals on one day. */
export interface Effect {
  groupId: string;
  day: Day;
  flows: Flows;
  legs: Leg[];
  closed?: ClosedSum;
}

export const BEFORE_ANY_ENTRY: AccountLedger = {
  ...NO_FUNDS,
  legs: '',
  openPositions: 0,
  hasPositions: false,
  depositedMinor: 0,
  withdrawnMinor: 0,
  lastSeq: 0,
  hasHistory: false,
  leverage: null,
  stays: [],
  subledgerIds: [],
};

/** A new kind of entry is one more case here. */
function flowsOf({ kind, countsAs, change }: Entry): Flows {
  switch (kind) {
    case 'money':
      return { [mustExist(countsAs)]: netMinor(change), moneyCount: 1 };
    case 'position_close':
      return { settledPl: change.balanceMinor, tradeCount: 1 };
    case 'charge':
      return { charges: change.balanceMinor, otherCount: 1 };
    case 'opening':
      return { broughtIn: change.balanceMinor, broughtInCredit: change.creditMinor, otherCount: 1 };
    case 'position_open':
    case 'accrual':
    case 'move':
      return {};
  }
}

/** What goes from one group to another. */
interface Load {
  funds: Funds;
  legs: Leg[];
  accounts: number;
}

const arriving = (groupId: string, day: Day, { funds, legs, accounts }: Load): Effect => ({
  groupId,
  day,
  flows: { movedBalance: funds.balanceMinor, movedCredit: funds.creditMinor, accounts },
  legs,
});

const leaving = (groupId: string, day: Day, { funds, legs, accounts }: Load): Effect =>
  arriving(groupId, day, {
    funds: negateFunds(funds),
    legs: legs.map(negateLeg),
    accounts: 0 - accounts,
  });

interface Outcome {
  /** The fields of the account that change. */
  account: Partial<AccountLedger>;
  totals: Effect[];
}

/** A move names no amount: it takes whatever the entries before it have left in the account. */
function move(entry: Entry, before: AccountLedger): Outcome {
  const { groupId, accountType, day, occurredAt: since, leverage = null } = entry;
  const load = { funds: before, legs: unpackLegs(before.legs), accounts: 1 };
  if (entry.type === 'left') return { account: {}, totals: [leaving(groupId, day, load)] };

  const stays = before.stays.filter((stay) => stay.accountType === accountType);
  if (stays.at(-1)?.groupId !== groupId) stays.push({ groupId, accountType, since, day });
  const subledgerIds = unique([...before.subledgerIds, subledgerIdOf(entry)]);
  return { account: { stays, subledgerIds, leverage }, totals: [arriving(groupId, day, load)] };
}

/** The moves that were made before a late entry arrived should have taken it along. */
function correctedMoves({ movesSince = 0, day }: Entry, stays: Stay[], load: Load): Effect[] {
  const passed = stays.slice(-1 - movesSince);
  return passed.slice(1).flatMap((to, index) => {
    const on = to.day > day ? to.day : day;
    return [leaving(mustExist(passed[index]).groupId, on, load), arriving(to.groupId, on, load)];
  });
}

/** An account counts from its earliest entry, which may be older than its record. */
function countedEarlier({ day }: Entry, [first, ...later]: Stay[]): Outcome {
  if (!first || day >= first.day) return { account: {}, totals: [] };
  const load = { funds: NO_FUNDS, legs: [], accounts: 1 };
  return {
    account: { stays: [{ ...first, day }, ...later] },
    totals: [leaving(first.groupId, first.day, load), arriving(first.groupId, day, load)],
  };
}

function booking(entry: Entry, before: AccountLedger): Outcome {
  const { groupId, day, change, countsAs } = entry;
  const legs = unpackLegs(entry.legs);
  const funds = addFunds(before, change);
  // Refuses funds whose sum, and so the equity, would be past the safe range.
  netMinor(funds);
  const openPositions = before.openPositions + countPositions(legs);
  const earlier = countedEarlier(entry, before.stays);
  return {
    account: {
      ...(entry.movesMoney && funds),
      ...(legs.length > 0 && {
        legs: legs.reduce(addToPacked, before.legs),
        openPositions,
        hasPositions: openPositions > 0,
      }),
      ...(countsAs === 'deposit' && {
        depositedMinor: addMinor(before.depositedMinor, change.balanceMinor),
      }),
      ...(countsAs === 'withdrawal' && {
        withdrawnMinor: addMinor(before.withdrawnMinor, negateMinor(change.balanceMinor)),
      }),
      ...(!before.hasHistory && { hasHistory: true }),
      ...earlier.account,
    },
    totals: [
      { groupId, day, flows: flowsOf(entry), legs, closed: closedSumOf(entry) },
      ...correctedMoves(entry, before.stays, { funds: change, legs, accounts: 0 }),
      ...earlier.totals,
    ],
  };
}

/** All that an entry does. Booking, verifying, rebuilding and upgrading go through here. */
export function effectsOf(entry: Entry, before: AccountLedger): Outcome {
  const { account, totals } = (entry.kind === 'move' ? move : booking)(entry, before);
  return { account: { ...account, lastSeq: entry.accountSeq }, totals };
}
