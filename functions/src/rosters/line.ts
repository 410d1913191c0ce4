import type { Account } from '@/domain/records/directory';
import type { Side } from '@/domain/records/history';
import type { RosterLine } from '@/domain/records/rosters';
import { unpackLegs } from '@/domain/valuation/legs';

/** A block of such lines still fits in a document. */
const MOST_BYTES = 1000;

type Line = [
  id: string,
  groupId: string,
  balanceMinor: number,
  creditMinor: number,
  openPositions: number,
  ...legs: [symbol: string, side: Side, units: string, cost: string][],
];

export function packLine(account: Account, legs = unpackLegs(account.legs)): string {
  const { id, groupId, balanceMinor, creditMinor, openPositions } = account;
  const head: Line = [id, groupId, balanceMinor, creditMinor, openPositions];
  const sums = legs.map((leg) => [leg.symbol, leg.side, leg.units, leg.cost]);
  const whole = JSON.stringify([...head, ...sums]);
  return Buffer.byteLength(whole) <= MOST_BYTES ? whole : JSON.stringify(head);
}

export function unpackLine(name: string, line: string): RosterLine {
  const [id, groupId, balanceMinor, creditMinor, openPositions, ...sums] = JSON.parse(line) as Line;
  const legs = sums.map(([symbol, side, units, cost]) => ({ symbol, side, units, cost }));
  return { id, number: Number(name), groupId, balanceMinor, creditMinor, openPositions, legs };
}

/** Its legs were too many for a line, and must be read from the account. */
export const lacksLegs = ({ openPositions, legs }: RosterLine): boolean =>
  openPositions > 0 && legs.length === 0;

/** Settled P/L stays with the group that booked it. */
export const settledNameOf = (number: number, groupId: string): string => `${number}_${groupId}`;

export function readSettledName(name: string) {
  const [number, groupId = ''] = name.split('_');
  return { number: Number(number), groupId };
}
