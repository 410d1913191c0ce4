import { batchSchema } from '@/domain/schemas/feed';
import { ingestBatch } from '@/functions/src/feed/ingest';
import { forex } from './symbols';

/** A connector that numbers and stamps its own events, and calls the feed's handler directly. */
export function tradingServer(server, source, defaults = {}) {
  let seq = 0;
  let ticket = 7000;
  const now = () => new Date(server.nowMs()).toISOString();
  const send = (batch = {}) =>
    ingestBatch(server, batchSchema.parse({ source, ...defaults, ...batch }));
  const events = (...list) =>
    send({ events: list.map((event) => ({ seq: ++seq, time: now(), ...event })) });

  return {
    source,
    send,
    events,
    symbols: (...specs) =>
      send({ symbols: specs.map((spec) => (typeof spec === 'string' ? forex(spec) : spec)) }),
    /** Takes `{ EURUSD: '1.1' }` or `{ EURUSD: [bid, ask] }`. */
    quote(prices, time = now()) {
      const quotes = Object.entries(prices).map(([symbol, price]) => {
        const [bid, ask = bid] = [price].flat();
        return { symbol, bid, ask, time };
      });
      return send({ quotes });
    },
    /** Buys a lot of EURUSD at 1.1 unless told otherwise, and gives the ticket. */
    async open(account, trade = {}) {
      const position = String(++ticket);
      await events({
        kind: 'open',
        position,
        account: account.number,
        symbol: 'EURUSD',
        side: 'buy',
        volume: '1',
        price: '1.10000',
        ...trade,
      });
      return position;
    },
    close: (position, settledPl, rest = {}) =>
      events({ kind: 'close', position, price: '1.10000', settledPl, ...rest }),
  };
}
