import { decimal } from '@/domain/decimal';
import type { Account } from '@/domain/records/directory';
import type { Position } from '@/domain/records/history';
import type { Instant } from '@/domain/time';
import { legOf, negateLeg } from '@/domain/valuation/legs';
import type { Commit } from '../database/Commit';
import { derivedId } from '../database/ids';
import { book, stampOf, type Booking } from './book';

type Opening = Pick<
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
>;

interface Closing {
  volume: string;
  closePrice: string;
  settledPlMinor: number;
  closedAt: Instant;
}

export function openBooking(opening: Opening): Booking {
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
export function closeBooking(position: Opening, closing: Closing, refId: string): Booking {
  const { id: positionId, accountId, source, ticket, symbol, side, openPrice } = position;
  const { volume, closePrice: price } = closing;
  const positions = refId === positionId ? -1 : 0;
  return {
    kind: 'position_close',
    type: 'position_close',
    accountId,
    source,
    refId,
    positionId,
    change: { balanceMinor: closing.settledPlMinor, creditMinor: 0 },
    legs: [{ ...negateLeg(legOf({ ...position, volume })), positions }],
    trade: { ticket, symbol, side, volume, price, openPrice },
    occurredAt: closing.closedAt,
  };
}

export async function bookOpen(
  commit: Commit,
  account: Account,
  opening: Omit<Opening, 'accountId'>,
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
    closePrice: null,
    closedAt: null,
    closedDay: null,
    settledPlMinor: null,
  });
}

export async function bookClose(
  commit: Commit,
  position: Position,
  closing: Closing,
  ordinal: number,
): Promise<void> {
  const rest = decimal(position.volume).minus(closing.volume);
  const isPartial = rest.gt(0);
  const id = isPartial ? derivedId('partial-close', position.id, ordinal) : position.id;
  const entry = await book(commit, { ...closeBooking(position, closing, id), ordinal });

  const { groupId, accountSeq, day: closedDay } = entry;
  const closed = { ...closing, status: 'closed', groupId, accountSeq, closedDay } as const;
  commit.patch('positions', position.id, isPartial ? { volume: rest.toFixed() } : closed);
  if (isPartial) commit.put('positions', id, { ...position, ...closed, id });
}
