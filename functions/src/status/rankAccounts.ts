import { netMinor } from '@/domain/ledger/funds';
import { amountText } from '@/domain/money';
import type { Listing } from '@/domain/records/rosters';
import { mustExist } from '@/domain/refusal';
import { rankSlice, type Stake } from '@/domain/status/ranking';
import type { Scope } from '@/domain/status/scope';
import type { FigureName } from '@/domain/status/totals';
import { readListings, readSettled } from '../rosters/read';
import { readMarket } from '../store/market';
import type { Reader } from '../store/Reader';
import { accountIdOf } from '../store/uniqueKeys';

const PARTS = {
  balance: { booked: ({ balanceMinor }: Listing) => balanceMinor, floats: false },
  credit: { booked: ({ creditMinor }: Listing) => creditMinor, floats: false },
  floatingPl: { booked: () => 0, floats: true },
  equity: { booked: netMinor, floats: true },
};

async function readStakes(reader: Reader, scope: Scope, figure: keyof typeof PARTS) {
  const { booked, floats } = PARTS[figure];
  return (await readListings(reader, scope)).map((listing): Stake => {
    const { id, number, book, legs } = listing;
    return { id, number, book, bookedMinor: booked(listing), legs: floats ? legs : [] };
  });
}

async function readSettledStakes(reader: Reader, scope: Scope): Promise<Stake[]> {
  const [members, settled] = await Promise.all([
    readListings(reader, scope),
    readSettled(reader, scope),
  ]);
  const numbers = new Set(members.map(({ number }) => number));
  const leavers = [...settled]
    .filter(([number]) => !numbers.has(number))
    .map(async ([number, { book }]) => ({
      id: mustExist(await accountIdOf(reader, number)),
      number,
      book,
    }));
  return [...members, ...(await Promise.all(leavers))].map(({ id, number, book }) => ({
    id,
    number,
    book,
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
  const listings = await readListings(reader, scope);
  const rows = listings
    .sort((a, b) => b.openPositions - a.openPositions || a.number - b.number)
    .slice(...slice)
    .map(({ id, openPositions }) => ({ accountId: id, value: openPositions, partial: false }));
  return { rows, length: listings.length };
}

/** A slice of the scope's accounts, largest first by one figure in the scope's currency. */
export async function rankAccounts(
  reader: Reader,
  scope: Scope,
  figure: FigureName,
  slice: [start: number, end: number],
): Promise<RankedSlice> {
  if (figure === 'openPositions') return rankByPositions(reader, scope, slice);
  const [stakes, market] = await Promise.all([
    figure === 'settledPl' ? readSettledStakes(reader, scope) : readStakes(reader, scope, figure),
    readMarket(reader),
  ]);
  const rows = rankSlice(stakes, slice, scope.currency, market).map(({ id, value, partial }) => ({
    accountId: id,
    value: value && amountText(value, scope.currency),
    partial,
  }));
  return { rows, length: stakes.length };
}
