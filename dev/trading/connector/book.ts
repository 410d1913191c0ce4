import { decimal } from '@/domain/decimal';
import type { TradingServer } from '../server/TradingServer';
import { ticketOf, withOffset, type Mapped } from './events';
import { markedIdOf } from './marks';

/** The book is taken as at the latest row, but before any that Offdesk needs an answer from. */
export const chooseCut = ({ history, nextTicket }: TradingServer): number =>
  (history.find(markedIdOf)?.ticket ?? nextTicket) - 1;

/** Every account as it stood at the cut, with its money and its positions. */
export function* bookEvents(server: TradingServer, cut: number): Generator<Mapped> {
  for (const { login, profile, balance, credit, positions } of server.bookAfter(cut).values()) {
    const opening = { balance: balance.toFixed(), credit: credit.toFixed() };
    yield { kind: 'account', login, ...profile, opening };

    for (const { id, symbol, side, volume, openPrice, openedAt, swap } of positions.values()) {
      const position = ticketOf(server, id, cut + 1);
      const time = withOffset(server, openedAt);
      yield { kind: 'open', position, login, symbol, side, volume, price: openPrice, time };
      if (!decimal(swap).eq(0)) yield { kind: 'accrual', position, amount: swap };
    }
  }
}
