import { unique } from '@/domain/lists';
import { addMinor } from '@/domain/money';
import { blockOf, rosterIdOf, type Roster, type RosterKey } from '@/domain/records/rosters';
import type { Subledger, Scope } from '@/domain/scope/scope';
import { unpackLegs } from '@/domain/valuation/legs';
import type { Reader } from '../database/Reader';
import { lacksLegs, readSettledName, unpackLine } from './line';

export async function countBlocks(reader: Reader): Promise<number> {
  const last = (await reader.get('counters', 'accounts'))?.last;
  return last ? blockOf(last) + 1 : 0;
}

const typesOf = (scope: Scope) => unique(scope.subledgers.map(({ accountType }) => accountType));

async function readRosters(reader: Reader, scope: Scope): Promise<Roster<string>[]> {
  const length = await countBlocks(reader);
  const ids = scope.offices.flatMap(({ id: officeId }) =>
    typesOf(scope).flatMap((accountType) =>
      Array.from({ length }, (_, block) => rosterIdOf({ officeId, accountType, block })),
    ),
  );
  return reader.getAll('rosters', ids);
}

/** A roster holds its whole office. This finds no subledger for a group that the scope leaves out. */
function bookFinder(scope: Scope, roster: RosterKey) {
  const subledgers = scope.subledgers.filter(
    ({ accountType }) => accountType === roster.accountType,
  );
  const byGroup = new Map(subledgers.map((subledger) => [subledger.group.id, subledger]));
  return (groupId: string) => byGroup.get(groupId);
}

/** Every account in the scope. */
export async function readRosterLines(reader: Reader, scope: Scope) {
  const listings = (await readRosters(reader, scope)).flatMap((roster) => {
    const findSubledger = bookFinder(scope, roster);
    return Object.entries(roster.lines).flatMap(([name, line]) => {
      const listing = unpackLine(name, line);
      const subledger = findSubledger(listing.groupId);
      return subledger ? Object.assign(listing, { subledger }) : [];
    });
  });
  const completions = listings.filter(lacksLegs).map(async (listing) => {
    listing.legs = unpackLegs((await reader.require('accounts', listing.id)).legs);
  });
  await Promise.all(completions);
  return listings;
}

function readSettledRosters(reader: Reader, scope: Scope) {
  const officeIds = scope.offices.map(({ id }) => id);
  const ofTypes = typesOf(scope).map((accountType) => {
    const inRange = reader
      .collection('settledRosters')
      .where('accountType', '==', accountType)
      .where('day', '>=', scope.range.from)
      .where('day', '<=', scope.range.to);
    return scope.isWhole ? reader.list(inRange) : reader.listIn(inRange, 'officeId', officeIds);
  });
  return Promise.all(ofTypes);
}

/** By number, what each account settled in the scope's groups and days, even if it has since left. */
export async function readSettled(reader: Reader, scope: Scope) {
  const settled = new Map<number, { subledger: Subledger; minor: number }>();
  for (const roster of (await readSettledRosters(reader, scope)).flat()) {
    const findSubledger = bookFinder(scope, roster);
    for (const [name, line] of Object.entries(roster.lines)) {
      const { number, groupId } = readSettledName(name);
      // An account only moves within its office and currency, so any of its subledgers converts alike.
      const subledger = findSubledger(groupId);
      if (subledger)
        settled.set(number, { subledger, minor: addMinor(settled.get(number)?.minor ?? 0, line) });
    }
  }
  return settled;
}
