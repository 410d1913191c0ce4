import { sumDecimals } from '@/domain/decimal';
import { ascending, groupBy } from '@/domain/lists';
import type { Account, AccountType, Funds } from '@/domain/records/directory';
import type { MoneyTransaction, Position } from '@/domain/records/history';
import type { Entry } from '@/domain/records/journal';
import { mustExist } from '@/domain/refusal';
import type { Day, Instant } from '@/domain/time';
import { positionIdOf } from '../feed/lookup';
import type { Booking } from '../ledger/book';
import { moneyBooking } from '../ledger/money';
import { closeBooking, openBooking } from '../ledger/trades';

/** One side of a move, as formats 1 and 2 kept it. A move of no money left none. */
export interface OldMove {
  accountId: string;
  bookId: `${string}_${AccountType}`;
  change: Funds;
  createdAt: Instant;
  day: Day;
}

/** What formats 1 and 2 knew of one account. */
export interface OldHistory {
  account: Pick<Account, 'id' | 'groupId' | 'createdAt' | 'updatedAt'>;
  transactions: MoneyTransaction[];
  positions: Position[];
  moves: OldMove[];
  log: Pick<Entry, 'kind' | 'refId' | 'createdAt' | 'ordinal' | 'trade'>[];
}

/** A booking, and the group that the account must be in for it. */
export type PastBooking = Booking & { groupId: string; createdAt: Instant };

function rowsOf({ transactions, positions, log }: OldHistory): PastBooking[] {
  const lines = new Map(log.map((line) => [line.kind + line.refId, line]));
  const row = (booking: Booking, seq: number, groupId: string) => {
    const line = lines.get(booking.kind + booking.refId);
    const createdAt = mustExist(line?.createdAt ?? booking.occurredAt);
    return { seq, ...booking, groupId, createdAt, ordinal: line?.ordinal ?? 0, movesSince: 0 };
  };

  const money = transactions.map((one) =>
    row(
      { ...moneyBooking(one), occurredAt: one.createdAt, day: one.day },
      one.accountSeq,
      one.groupId,
    ),
  );
  const tickets = groupBy(positions, ({ source, ticket }) => positionIdOf(source, ticket));
  const trades = [...tickets].flatMap(([id, parts]) => {
    const [first] = parts.sort((a, b) => a.accountSeq - b.accountSeq);
    const lots = sumDecimals(parts.map(({ volume }) => volume)).toFixed();
    const whole = { ...first, id, volume: lines.get(`position_open${id}`)?.trade?.volume ?? lots };
    const closes = parts.flatMap(
      ({ closedAt, closedDay: day, closePrice, settledPlMinor, ...part }) => {
        if (closedAt === null || day === null || closePrice === null || settledPlMinor === null)
          return [];
        const closing = { volume: part.volume, closedAt, closePrice, settledPlMinor };
        return row(
          { ...closeBooking(whole, closing, part.id), day },
          part.accountSeq,
          part.groupId,
        );
      },
    );
    // An open took its group along on every move, so it tells nothing of where it was booked.
    return [row(openBooking(whole), first.accountSeq - 0.5, ''), ...closes];
  });
  return [...money, ...trades]
    .sort((a, b) => a.seq - b.seq)
    .map(({ seq: _, ...booking }) => booking);
}

/** An account's history as entries, in order. Every row keeps its day, and the group that booked it. */
export function bookingsOf(history: OldHistory): PastBooking[] {
  const { id: accountId, createdAt, updatedAt } = history.account;
  const rows = rowsOf(history);
  const moves = [...groupBy(history.moves, (side) => side.createdAt).values()].sort(([a], [b]) =>
    ascending(a.createdAt, b.createdAt),
  );
  const bookings: PastBooking[] = [];
  let current = '';
  function moveTo(groupId: string, at: Instant, day?: Day) {
    if (groupId === current || groupId === '') return;
    const facts = {
      accountId,
      kind: 'move',
      groupId,
      createdAt: at,
      occurredAt: at,
      movesSince: 0,
      ...(day && { day }),
    } as const;
    if (current) bookings.push({ ...facts, type: 'left' });
    bookings.push({ ...facts, type: 'joined' });
    current = groupId;
  }
  function makeMovesBefore(time: Instant) {
    const count = moves.filter(([side]) => side.createdAt < time).length;
    for (const sides of moves.splice(0, count)) {
      const to = sides.find(({ bookId }) => !bookId.startsWith(current));
      if (to) moveTo(to.bookId.replace(/_.*/, ''), to.createdAt, to.day);
    }
  }

  moveTo(rows.find(({ groupId }) => groupId)?.groupId ?? history.account.groupId, createdAt);
  for (const row of rows) {
    if (row.groupId) makeMovesBefore(row.createdAt);
    moveTo(row.groupId, row.createdAt);
    bookings.push({ ...row, groupId: current });
  }
  makeMovesBefore('9999');
  moveTo(history.account.groupId, updatedAt);
  return bookings;
}
