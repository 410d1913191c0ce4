import { decimal } from '@/domain/decimal';
import { NO_FUNDS } from '@/domain/ledger/funds';
import type { Account } from '@/domain/records/directory';
import type { Position } from '@/domain/records/history';
import type { Instant } from '@/domain/time';
import { legOf, negateLeg } from '@/domain/valuation/legs';
import { derivedId } from '../database/ids';
import type { Commit } from '../database/Commit';
import { book } from './book';

type Opening = Pick<
  Position,
  | 'id'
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

export async function bookOpen(
  commit: Commit,
  account: Account,
  opening: Opening,
  ordinal: number,
): Promise<void> {
  const { id, symbol, side, volume, openPrice: price, openedAt: occurredAt } = opening;
  const type = 'position_open';
  const stamp = await book(commit, account, {
    writer: 'feed',
    change: NO_FUNDS,
    leg: legOf(opening),
    log: {
      kind: type,
      type,
      refId: id,
      amountMinor: null,
      trade: { symbol, side, volume, price },
      dealerEmail: null,
      occurredAt,
      ordinal,
    },
  });
  commit.put('positions', id, {
    ...opening,
    ...stamp,
    status: 'open',
    closePrice: null,
    closedAt: null,
    closedDay: null,
    settledPlMinor: null,
  });
}

export async function bookClose(
  commit: Commit,
  account: Account,
  position: Position,
  closing: Closing,
  ordinal: number,
): Promise<void> {
  const { volume, closePrice: price, settledPlMinor: amountMinor, closedAt: occurredAt } = closing;
  const rest = decimal(position.volume).minus(volume);
  const isPartial = rest.gt(0);
  const id = isPartial ? derivedId('partial-close', position.id, ordinal) : position.id;
  const trade = { symbol: position.symbol, side: position.side, volume, price };
  const type = 'position_close';

  const stamp = await book(commit, account, {
    writer: 'feed',
    change: { balanceMinor: amountMinor, creditMinor: 0 },
    leg: { ...negateLeg(legOf({ ...position, volume })), positions: isPartial ? 0 : -1 },
    flows: { settledPl: amountMinor, tradeCount: 1 },
    log: {
      kind: type,
      type,
      refId: id,
      amountMinor,
      trade,
      dealerEmail: null,
      occurredAt,
      ordinal,
    },
  });
  const closed = {
    ...closing,
    status: 'closed',
    closedDay: commit.server.dayOf(occurredAt),
    accountSeq: stamp.accountSeq,
  } as const;
  commit.patch('positions', position.id, isPartial ? { volume: rest.toFixed() } : closed);
  if (isPartial) commit.put('positions', id, { ...position, ...closed, id });
}
