import { decimal } from '@/domain/decimal';
import { CLOSE_REASONS } from '@/domain/records/history';
import { SIDES } from '@/domain/records/legs';
import type { Commit } from '../database/Commit';
import { bookAccrual, bookClose, bookIncrease, bookOpen } from '../ledger/trades';
import { CannotApply, minorOf, oneOf, timingOf, type Applier, type EventContext } from './applier';
import { positionIdOf } from './lookup';

async function requireOpen(commit: Commit, source: string, ticket: string) {
  const position = await commit.get('positions', positionIdOf(source, ticket));
  if (position?.status !== 'open') throw new CannotApply('unknown-position');
  return position;
}

/** Oil has traded below zero, but no currency can. */
export function checkOpenPrice({ symbols }: EventContext, symbol: string, price: string): void {
  if (symbols.get(symbol)?.margin === 'forex' && decimal(price).lte(0))
    throw new CannotApply('invalid-value');
}

export const open: Applier<'open'> = async (commit, context, event, account) => {
  const { source, symbols } = context;
  const { position: ticket, symbol, volume, price: openPrice, time: openedAt } = event;
  const id = positionIdOf(source, ticket);
  const side = oneOf(SIDES, event.side);
  const contractSize = symbols.get(symbol)?.contractSize;
  if (contractSize === undefined) throw new CannotApply('unknown-symbol');
  checkOpenPrice(context, symbol, openPrice);
  // A wrong side or volume is put right by cancelling the open and sending it anew.
  const earlier = await commit.get('positions', id);
  if (earlier && (earlier.status !== 'cancelled' || earlier.accountId !== account.id))
    throw new CannotApply('duplicate-position');
  await bookOpen(
    commit,
    account,
    { id, source, ticket, symbol, side, volume, openPrice, contractSize, openedAt },
    event.seq,
  );
};

export const increase: Applier<'increase'> = async (commit, context, event) => {
  const position = await requireOpen(commit, context.source, event.position);
  checkOpenPrice(context, position.symbol, event.price);
  await bookIncrease(commit, position, event, timingOf(event));
};

export const accrue: Applier<'accrual'> = async (commit, { source }, event, account) => {
  const position = await requireOpen(commit, source, event.position);
  // One that was held says nothing once a later total has come.
  if (event.seq < (position.accrualSeq ?? 0)) return;
  await bookAccrual(commit, position, minorOf(event.amount, account), timingOf(event));
};

export const close: Applier<'close'> = async (commit, { source }, event, account) => {
  const position = await requireOpen(commit, source, event.position);
  const { swap, commission, reason } = event;
  const volume = event.volume ?? position.volume;
  if (decimal(volume).gt(position.volume)) throw new CannotApply('volume-too-large');
  const closing = {
    volume,
    closePrice: event.price,
    closedAt: event.time,
    settledPlMinor: minorOf(event.settledPl, account),
    ...(swap !== null && { swapMinor: minorOf(swap, account) }),
    ...(commission !== null && { commissionMinor: minorOf(commission, account) }),
    ...(reason !== null && { reason: oneOf(CLOSE_REASONS, reason) }),
  };
  await bookClose(commit, position, closing, event.seq);
};
