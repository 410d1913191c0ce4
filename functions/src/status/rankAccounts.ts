import { netMinor } from '@/domain/ledger/funds';
import { amountText } from '@/domain/money';
import type { RosterLine } from '@/domain/records/rosters';
import { mustExist } from '@/domain/refusal';
import type { Scope } from '@/domain/scope/scope';
import { rankSlice, type Direction, type FigureParts } from '@/domain/status/ranking';
import type { FigureName } from '@/domain/status/totals';
import type { Slice } from '@/domain/valuation/bounds';
import type { Reader } from '../database/Reader';
import { accountIdOf } from '../database/uniqueKeys';
import { readMarketOn } from '../market/marketOn';
import { readRosterLines } from '../rosters/read';
import { readSettled } from '../rosters/settled';

interface RankedSlice {
  rows: { accountId: string; value: string | number | null; partial: boolean }[];
  /** The whole ranking has at least this many accounts. */
  length: number;
}

async function rankParts(
  reader: Reader,
  scope: Scope,
  parts: FigureParts[],
  slice: Slice,
  direction: Direction,
  day = reader.today,
) {
  const { currency } = scope;
  const ranked = rankSlice(
    parts,
    slice,
    currency,
    await readMarketOn(reader, scope, day),
    direction,
  );
  const rows = ranked.map(async ({ number, value, partial }) => ({
    accountId: mustExist(await accountIdOf(reader, number)),
    value: value && amountText(value, currency),
    partial,
  }));
  return { rows: await Promise.all(rows), length: parts.length };
}

async function rankBySettled(
  reader: Reader,
  scope: Scope,
  slice: Slice,
  direction: Direction,
): Promise<RankedSlice> {
  const settled = await readSettled(reader, scope);
  const traders = [...settled]
    .filter(([, { minor }]) => minor !== 0)
    .map(([number, { subledger, minor }]) => ({ number, subledger, bookedMinor: minor, legs: [] }));
  const ofTraders = await rankParts(reader, scope, traders, slice, direction, scope.range.to);
  // Those who settled nothing lie between the profits and the losses, so a page before them needs no roster.
  if (traders.length > slice[1] && direction * Number(ofTraders.rows.at(-1)?.value) > 0)
    return ofTraders;

  const others = (await readRosterLines(reader, scope))
    .filter(({ number }) => !settled.get(number)?.minor)
    .map(({ number, subledger }) => ({ number, subledger, bookedMinor: 0, legs: [] }));
  return rankParts(reader, scope, [...traders, ...others], slice, direction, scope.range.to);
}

const PARTS = {
  balance: { booked: ({ balanceMinor }: RosterLine) => balanceMinor, floats: false },
  credit: { booked: ({ creditMinor }: RosterLine) => creditMinor, floats: false },
  floatingPl: { booked: () => 0, floats: true },
  equity: { booked: netMinor, floats: true },
};

/** A slice of the scope's accounts, ranked by one figure in the scope's currency. */
export async function rankAccounts(
  reader: Reader,
  scope: Scope,
  figure: FigureName,
  slice: Slice,
  direction: Direction,
): Promise<RankedSlice> {
  if (figure === 'settledPl') return rankBySettled(reader, scope, slice, direction);
  const lines = await readRosterLines(reader, scope);
  if (figure === 'openPositions') {
    const rows = lines
      .sort((a, b) => direction * (b.openPositions - a.openPositions) || a.number - b.number)
      .slice(...slice)
      .map(({ id, openPositions }) => ({ accountId: id, value: openPositions, partial: false }));
    return { rows, length: lines.length };
  }

  const { booked, floats } = PARTS[figure];
  const parts = lines.map((line): FigureParts => {
    const { number, subledger, legs } = line;
    return { number, subledger, bookedMinor: booked(line), legs: floats ? legs : [] };
  });
  return rankParts(reader, scope, parts, slice, direction);
}
