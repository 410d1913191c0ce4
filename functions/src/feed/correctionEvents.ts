import { isDeepStrictEqual } from 'node:util';
import { decimal } from '@/domain/decimal';
import { fitsKind } from '@/domain/feed/figures';
import { precedesOpening } from '@/domain/feed/opening';
import type { Account } from '@/domain/records/directory';
import type { Entry, EntryKind } from '@/domain/records/journal';
import type { FeedEvent, FeedEventOf } from '@/domain/schemas/events';
import type { Commit } from '../database/Commit';
import { eventIdOf } from '../database/ids';
import { bookCorrection, recordOfClose, termsOf, type Terms } from '../ledger/corrections';
import { CannotApply, minorOf, type EventContext } from './applier';
import { moneyTermsOf } from './moneyEvents';
import { checkOpenPrice } from './tradeEvents';

/** The entries that can be corrected, and the events that book them. */
const BOOKED_BY: Partial<Record<EntryKind, FeedEvent['kind']>> = {
  position_open: 'open',
  position_close: 'close',
  money: 'money',
  charge: 'charge',
};

async function isClosedSince(commit: Commit, { refId: positionId, accountSeq }: Entry) {
  const closes = await commit.matching('logEvents', { positionId, kind: 'position_close' });
  const cancelled = new Set(closes.map((one) => one.corrects?.isCancelled && one.linkedId));
  return closes.some(
    (one) => !one.corrects && one.accountSeq > accountSeq && !cancelled.has(one.id),
  );
}

/** An event's entry and its corrections, oldest first. Its account must be held already. */
export async function readBooked(commit: Commit, source: string, seq: number) {
  const found = await commit.matching('logEvents', { eventId: eventIdOf(source, seq) });
  const history = found.sort((a, b) => a.accountSeq - b.accountSeq);
  const [original] = history;
  const [hasLaterClose] = await Promise.all([
    original?.kind === 'position_open' && isClosedSince(commit, original),
    original?.kind === 'position_close' && recordOfClose(commit, original),
    original?.positionId && commit.get('positions', original.positionId),
  ]);
  return { original, history, hasLaterClose };
}

/** Its P/L came in with the opening balance, so its entry cannot tell what a correction changes. */
const isInOpening = ({ amountMinor, ordinal: seq, occurredAt: time }: Entry, account: Account) =>
  amountMinor === 0 && precedesOpening({ seq, time }, account);

function amended(original: Entry, before: Terms, event: FeedEventOf<'amend'>, account: Account) {
  const { price, settledPl, amount } = event;
  const orElse = <Kept>(sent: string | null, kept: Kept) =>
    sent === null ? kept : minorOf(sent, account);
  return {
    change:
      original.kind === 'money' && amount !== null
        ? moneyTermsOf({ ...original, amount }, account).change
        : { balanceMinor: orElse(settledPl ?? amount, before.change.balanceMinor), creditMinor: 0 },
    price: price && !decimal(price).eq(before.price ?? 0) ? price : before.price,
    swapMinor: orElse(event.swap, before.swapMinor),
    commissionMinor: orElse(event.commission, before.commissionMinor),
  } satisfies Terms;
}

export async function correct(
  commit: Commit,
  context: EventContext,
  event: FeedEventOf<'amend' | 'cancel'>,
  account: Account,
): Promise<void> {
  const { original, history, hasLaterClose } = await readBooked(commit, context.source, event.of);
  const kind = original && BOOKED_BY[original.kind];
  if (!original || !kind || isInOpening(original, account)) throw new CannotApply('unknown-event');
  if (history.some(({ corrects }) => corrects?.isCancelled))
    throw new CannotApply('already-cancelled');
  if (hasLaterClose) throw new CannotApply('already-closed');

  const before = termsOf(history);
  const occurredAt = event.time > original.occurredAt ? event.time : original.occurredAt;
  const correction = { original, before, timing: { occurredAt, ordinal: event.seq } };
  if (event.kind === 'cancel') return bookCorrection(commit, { ...correction, after: null });

  if (!fitsKind(event, kind)) throw new CannotApply('invalid-value');
  if (history.some(({ ordinal }) => ordinal > event.seq)) throw new CannotApply('amended-since');
  if (kind === 'open' && original.trade && event.price)
    checkOpenPrice(context, original.trade.symbol, event.price);
  const after = amended(original, before, event, account);
  if (!isDeepStrictEqual(after, before)) await bookCorrection(commit, { ...correction, after });
}
