import { decimal } from '@/domain/decimal';
import { legChangeOf, NOT_CLOSED, partOf, withLegChange } from '@/domain/ledger/lots';
import { addMinor, negateMinor } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import type { CloseItems, Position } from '@/domain/records/history';
import type { Instant } from '@/domain/time';
import { legOf, negateLeg } from '@/domain/valuation/legs';
import type { Commit } from '../database/Commit';
import { derivedId } from '../database/ids';
import { book, stampOf, type Booking } from './book';

type OpenedPosition = Pick<
  Position,
  | 'id'
  | 'accountId'
  | 'source'
  | 'ticket'
  | 'symbol'
  | 'side'
  | 'volume'
  | 'openPrice'
  | 'contractSize'
  | 'openedAt'
  | 'cost'
  | 'accruedMinor'
>;

/** When a feed event happened, and its number. */
export type Timing = Required<Pick<Booking, 'occurredAt' | 'ordinal'>>;

interface Closing extends CloseItems {
  volume: string;
  closePrice: string;
  settledPlMinor: number;
  closedAt: Instant;
}

export function openBooking(opening: OpenedPosition): Booking {
  const { id, accountId, source, ticket, symbol, side, volume, openPrice: price } = opening;
  return {
    kind: 'position_open',
    type: 'position_open',
    accountId,
    source,
    refId: id,
    positionId: id,
    legs: [legOf(opening)],
    trade: { ticket, symbol, side, volume, price },
    occurredAt: opening.openedAt,
  };
}

/** `refId` is the position's own id, unless some of its lots stay open. */
export function closeBooking(position: OpenedPosition, closing: Closing, refId: string): Booking {
  const { id: positionId, accountId, source, ticket, symbol, side, openPrice } = position;
  const { volume, closePrice: price, settledPlMinor, closedAt, ...items } = closing;
  const positions = refId === positionId ? -1 : 0;
  return {
    kind: 'position_close',
    type: 'position_close',
    accountId,
    source,
    refId,
    positionId,
    change: { balanceMinor: settledPlMinor, creditMinor: 0 },
    legs: [{ ...negateLeg(legOf(partOf(position, volume))), positions }],
    trade: { ticket, symbol, side, volume, price, openPrice, ...items },
    occurredAt: closedAt,
  };
}

export async function bookOpen(
  commit: Commit,
  account: Account,
  opening: Omit<OpenedPosition, 'accountId'>,
  ordinal: number,
): Promise<void> {
  const booking = openBooking({ ...opening, accountId: account.id });
  const entry = await book(commit, { ...booking, ordinal });
  commit.put('positions', opening.id, {
    ...opening,
    ...stampOf(entry),
    // An open position is where its account is now, however late it arrived.
    groupId: account.groupId,
    status: 'open',
    ...NOT_CLOSED,
  });
}

export async function bookIncrease(
  commit: Commit,
  position: Position,
  { volume, price: openPrice }: { volume: string; price: string },
  timing: Timing,
): Promise<void> {
  const lots = { ...position, volume, openPrice, cost: null, accruedMinor: 0 };
  const change = { ...legOf(lots), positions: 0 };
  await book(commit, {
    ...openBooking(lots),
    type: 'position_increase',
    legs: [change],
    ...timing,
  });
  commit.put('positions', position.id, withLegChange(position, change));
}

export async function bookAccrual(
  commit: Commit,
  position: Position,
  totalMinor: number,
  timing: Timing,
): Promise<void> {
  const { id, accountId, source } = position;
  const accruedMinor = addMinor(totalMinor, negateMinor(position.accruedMinor ?? 0));
  commit.patch('positions', id, { accruedMinor: totalMinor, accrualSeq: timing.ordinal });
  if (accruedMinor === 0) return;
  await book(commit, {
    kind: 'accrual',
    type: 'accrual',
    accountId,
    source,
    refId: id,
    positionId: id,
    legs: [legChangeOf(position, { accruedMinor })],
    ...timing,
  });
}

export async function bookClose(
  commit: Commit,
  position: Position,
  closing: Closing,
  ordinal: number,
): Promise<void> {
  const isPartial = decimal(closing.volume).lt(position.volume);
  const id = isPartial ? derivedId('partial-close', position.id, ordinal) : position.id;
  const entry = await book(commit, { ...closeBooking(position, closing, id), ordinal });

  const { groupId, accountSeq, day: closedDay } = entry;
  const closed = { ...closing, status: 'closed', groupId, accountSeq, closedDay } as const;
  if (!isPartial) return commit.patch('positions', id, closed);
  const part = partOf(position, closing.volume);
  const change = { ...negateLeg(legOf(part)), positions: 0 };
  commit.put('positions', id, { ...part, ...closed, id });
  commit.put('positions', position.id, withLegChange(position, change));
}
