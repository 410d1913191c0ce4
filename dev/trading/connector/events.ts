import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { decimal, sumDecimals } from '@/domain/decimal';
import type { BatchInput } from '@/domain/schemas/feed';
import type { Row, RowOf, TradeDeal } from '../server/history';
import type { TradingServer } from '../server/TradingServer';
import { markedIdOf } from './marks';

// A row's events depend only on the table up to that row, so a resend never differs.

export type SentEvent = NonNullable<BatchInput['events']>[number];
type Unstamped<Event> = Event extends unknown ? Omit<Event, 'seq' | 'time'> : never;
/** With no `time`, it has its row's. */
export type Mapped = Unstamped<SentEvent> & { time?: string };

/** The `seq` of a deal's first event. Null if the deal is part of an opening balance. */
type SeqOf = (deal: number) => number | null;

const REASONS = { client: 'client', sl: 'stop-loss', tp: 'take-profit', so: 'stop-out' };

/** Gives a time by the server's wall clock the offset that held then. */
export const withOffset = ({ settings }: TradingServer, time: string): string =>
  parseISO(time, { in: tz(settings.timeZone) }).toISOString();

/** Offdesk takes a ticket once, so a position gets a new one at each reversal. */
export function ticketOf(server: TradingServer, position: number, before: number): string {
  const reversal = server
    .rows(position, before)
    .findLast((row) => row.kind === 'trade' && row.position === position && row.entry === 'inout');
  return reversal ? `${position}.${reversal.ticket}` : String(position);
}

const settledPlOf = ({ profit, swap, commission }: TradeDeal) =>
  sumDecimals([profit, swap, commission]).toFixed();

function entryEvents(server: TradingServer, deal: RowOf<'trade'>): Mapped[] {
  const { ticket, login, symbol, side, price, commission: amount } = deal;
  const position = ticketOf(server, deal.position, ticket + 1);
  const volume = decimal(deal.volume).minus(deal.closedVolume).toFixed();
  const open: Mapped = { kind: 'open', position, login, symbol, side, volume, price };
  // A reversal's commission is in its close.
  if (deal.entry === 'inout') return [open];
  const lots: Mapped =
    ticket === deal.position ? open : { kind: 'increase', position, volume, price };
  const charge: Mapped = { kind: 'charge', login, position, category: 'commission', amount };
  return decimal(amount).eq(0) ? [lots] : [lots, charge];
}

function tradeEvents(server: TradingServer, deal: RowOf<'trade'>): Mapped[] {
  if (deal.entry === 'in') return entryEvents(server, deal);
  const { closedVolume: volume, price, swap, commission } = deal;
  const close: Mapped = {
    ...{ kind: 'close', volume, price, swap, commission },
    position: ticketOf(server, deal.position, deal.ticket),
    settledPl: settledPlOf(deal),
    reason: REASONS[deal.reason],
  };
  return deal.entry === 'inout' ? [close, ...entryEvents(server, deal)] : [close];
}

function moneyEvent({ login, type, amount, comment }: RowOf<'money'>): Mapped {
  const money = { kind: 'money', login, comment, amount: decimal(amount).abs().toFixed() } as const;
  const isOut = decimal(amount).lt(0);
  if (type === 'balance') return { ...money, type: isOut ? 'withdrawal' : 'deposit' };
  if (type === 'credit') return { ...money, type: isOut ? 'credit_out' : 'credit_in' };
  if (type === 'correction') return { ...money, type: 'adjustment', amount };
  return { kind: 'charge', login, category: type, amount, comment };
}

function correction(
  server: TradingServer,
  row: RowOf<'edit' | 'cancellation'>,
  seqOf: SeqOf,
): Mapped {
  const { login, deal, change: amount } = row;
  const of = seqOf(deal);
  if (of === null)
    return { kind: 'money', type: 'adjustment', login, amount, comment: `Deal ${deal} corrected` };
  if (row.kind === 'cancellation') return { kind: 'cancel', of };
  const exit = server.rows(deal, deal + 1)[0] as TradeDeal;
  const { price, profit } = row;
  return { kind: 'amend', of, price, settledPl: settledPlOf({ ...exit, profit }) };
}

function answer(row: Row, id: string): Mapped {
  const request = row.kind === 'refusal' ? row.request : row.kind;
  const subject = request === 'money' ? { posting: id } : { command: id };
  return row.kind === 'refusal'
    ? { kind: 'ack', ...subject, accepted: false, reason: row.reason }
    : { kind: 'ack', ...subject, accepted: true, login: request === 'account' ? row.login : null };
}

export function eventsOf(server: TradingServer, row: Row, seqOf: SeqOf): Mapped[] {
  // Offdesk has booked its own already, so it hears only that it was done.
  const id = markedIdOf(row);
  if (id) return [answer(row, id)];

  const { login } = row;
  const ticket = (position: number) => ticketOf(server, position, row.ticket);
  switch (row.kind) {
    case 'trade':
      return tradeEvents(server, row);
    case 'money':
      return [moneyEvent(row)];
    case 'edit':
    case 'cancellation':
      return [correction(server, row, seqOf)];
    case 'rollover':
      return [{ kind: 'accrual', position: ticket(row.position), amount: row.swap }];
    case 'account':
      return [{ kind: 'account', login, ...row.profile }];
    case 'statement': {
      const positions = row.positions.map(({ id, volume }) => ({ position: ticket(id), volume }));
      return [{ kind: 'balance', login, ...row.figures, positions }];
    }
    case 'refusal':
      return [];
  }
}
