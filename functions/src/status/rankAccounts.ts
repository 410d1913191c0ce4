import { netMinor } from '@/domain/ledger/funds';
import { amountText } from '@/domain/money';
import type { RosterLine } from '@/domain/records/rosters';
import { mustExist } from '@/domain/refusal';
import { rankSlice, type FigureParts } from '@/domain/status/ranking';
import type { Scope } from '@/domain/scope/scope';
import type { FigureName } from '@/domain/status/totals';
import { readRosterLines, readSettled } from '../rosters/read';
import { readMarket } from '../market/read';
import type { Reader } from '../database/Reader';
import { accountIdOf } from '../database/uniqueKeys';

const PARTS = {
  balance: { booked: ({ balanceMinor }: RosterLine) => balanceMinor, floats: false },
  credit: { booked: ({ creditMinor }: RosterLine) => creditMinor, floats: false },
  floatingPl: { booked: () => 0, floats: true },
  equity: { booked: netMinor, floats: true },
};

async function readParts(reader: Reader, scope: Scope, figure: keyof typeof PARTS) {
  const { booked, floats } = PARTS[figure];
  return (await readRosterLines(reader, scope)).map((line): FigureParts => {
    const { id, number, subledger, legs } = line;
    return { id, number, subledger, bookedMinor: booked(line), legs: floats ? legs : [] };
  });
}

async function readSettledParts(reader: Reader, scope: Scope): Promise<FigureParts[]> {
  const [members, settled] = await Promise.all([
    readRosterLines(reader, scope),
    readSettled(reader, scope),
  ]);
  const numbers = new Set(members.map(({ number }) => number));
  const leavers = [...settled]
    .filter(([number]) => !numbers.has(number))
    .map(async ([number, { subledger }]) => ({
      id: mustExist(await accountIdOf(reader, number)),
      number,
      subledger,
    }));
  return [...members, ...(await Promise.all(leavers))].map(({ id, number, subledger }) => ({
    id,
    number,
    subledger,
    bookedMinor: settled.get(number)?.minor ?? 0,
    legs: [],
  }));
}

interface RankedSlice {
  rows: { accountId: string; value: string | number | null; partial: boolean }[];
  /** How many accounts the whole ranking has. */
  length: number;
}

async function rankByPositions(reader: Reader, scope: Scope, slice: [number, number]) {
  const lines = await readRosterLines(reader, scope);
  const rows = lines
    .sort((a, b) => b.openPositions - a.openPositions || a.number - b.number)
    .slice(...slice)
    .map(({ id, openPositions }) => ({ accountId: id, value: openPositions, partial: false }));
  return { rows, length: lines.length };
}

/** A slice of the scope's accounts, largest first by one figure in the scope's currency. */
export async function rankAccounts(
  reader: Reader,
  scope: Scope,
  figure: FigureName,
  slice: [start: number, end: number],
): Promise<RankedSlice> {
  if (figure === 'openPositions') return rankByPositions(reader, scope, slice);
  const [accounts, market] = await Promise.all([
    figure === 'settledPl' ? readSettledParts(reader, scope) : readParts(reader, scope, figure),
    readMarket(reader),
  ]);
  const rows = rankSlice(accounts, slice, scope.currency, market).map(({ id, value, partial }) => ({
    accountId: id,
    value: value && amountText(value, scope.currency),
    partial,
  }));
  return { rows, length: accounts.length };
}
