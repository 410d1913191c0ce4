import { decimal } from '@/domain/decimal';
import { addFunds, netMinor, NO_FUNDS, subtractFunds } from '@/domain/ledger/funds';
import { legChangeOf, NOT_CLOSED, withLegChange } from '@/domain/ledger/lots';
import { isPresent } from '@/domain/lists';
import { addMinor, negateMinor } from '@/domain/money';
import type { Funds } from '@/domain/records/directory';
import type { Position } from '@/domain/records/history';
import type { Entry } from '@/domain/records/journal';
import { unpackLegs } from '@/domain/records/legs';
import { mustExist } from '@/domain/refusal';
import { legOf, negateLeg } from '@/domain/valuation/legs';
import type { Commit } from '../database/Commit';
import { entryIdOf } from '../database/ids';
import { book, type Booking } from './book';
import { bookServerMoney } from './serverMoney';
import type { Timing } from './trades';

/** What a trading server can correct of something that it has booked. */
export interface Terms {
  change: Funds;
  price: string | null;
  swapMinor: number | null;
  commissionMinor: number | null;
}

/** As an entry and its corrections, oldest first, leave them. */
export function termsOf(history: Entry[]): Terms {
  const total = (item: 'swapMinor' | 'commissionMinor') => {
    const given = history.map(({ trade }) => trade?.[item]).filter(isPresent);
    return given.length > 0 ? addMinor(...given) : null;
  };
  return {
    change: history.map(({ change }) => change).reduce(addFunds, NO_FUNDS),
    price: history.at(-1)?.trade?.price ?? null,
    swapMinor: total('swapMinor'),
    commissionMinor: total('commissionMinor'),
  };
}

interface Correction {
  original: Entry;
  before: Terms;
  /** Null cancels it. */
  after: Terms | null;
  timing: Timing;
}

const changeOf = ({ before, after }: Correction) =>
  subtractFunds(after?.change ?? NO_FUNDS, before.change);

const linkOf = ({ original, after, timing }: Correction) => ({
  ...timing,
  linkedId: original.id,
  eventId: mustExist(original.eventId),
  corrects: { type: original.type, isCancelled: after === null },
});

function bookingOf(correction: Correction): Booking {
  const { original, before, after } = correction;
  const { accountId, kind, source, refId, positionId, charge, trade, comment } = original;
  return {
    accountId,
    kind,
    source,
    refId,
    comment,
    ...linkOf(correction),
    type: 'correction',
    trade: trade && { ...trade, price: mustExist((after ?? before).price) },
    ...(positionId && { positionId }),
    ...(charge && { charge }),
  };
}

async function correctMoney(commit: Commit, correction: Correction): Promise<void> {
  const { accountId, source, countsAs, comment } = correction.original;
  const change = changeOf(correction);
  const { refId, eventId } = await bookServerMoney(
    commit,
    { accountId, source: mustExist(source) },
    {
      type: 'correction',
      countsAs: mustExist(countsAs),
      amountMinor: netMinor(change),
      change,
      comment,
      bookOnly: false,
      reversesId: null,
    },
    linkOf(correction),
  );
  for (const id of [correction.original.refId, refId])
    commit.patch('moneyTransactions', id, { eventId });
}

function openingChangeOf(position: Position, { original, before, after }: Correction) {
  const leg = mustExist(unpackLegs(original.legs)[0]);
  const costAt = ({ price }: Terms) => decimal(leg.units).times(mustExist(price));
  if (after) return legChangeOf(position, { cost: costAt(after).minus(costAt(before)).toFixed() });
  const isAll = decimal(leg.lots).eq(position.volume);
  return negateLeg(
    isAll ? legOf(position) : { ...leg, positions: 0, cost: costAt(before).toFixed() },
  );
}

/** No close may have followed, since that would have taken a share of the cost with it. */
async function correctOpening(commit: Commit, correction: Correction): Promise<void> {
  const position = await commit.require('positions', correction.original.refId);
  const change = openingChangeOf(position, correction);
  await book(commit, { ...bookingOf(correction), legs: [change] });
  commit.put('positions', position.id, withLegChange(position, change));
}

/** Gives a cancelled close's lots back to their position, and the entry's part in that. */
async function reopen(commit: Commit, close: Entry): Promise<Partial<Booking>> {
  const position = await commit.require('positions', mustExist(close.positionId));
  const { groupId } = await commit.require('accounts', close.accountId);
  const { id, status, accountId, accountSeq } = position;
  const lots = negateLeg(mustExist(unpackLegs(close.legs)[0]));
  const change = { ...lots, positions: status === 'open' ? 0 : 1 };
  commit.put('positions', id, { ...withLegChange(position, change), groupId });
  if (status !== 'closed') return { legs: [change] };

  // The close that ended the position has become a partial one, which has a record of its own.
  const movedCloseId = entryIdOf(accountId, accountSeq);
  commit.put('positions', movedCloseId, { ...position, id: movedCloseId });
  return { legs: [change], movedCloseId };
}

/** The closed position that a close has left. */
export async function recordOfClose(commit: Commit, { id, refId }: Entry): Promise<Position> {
  return mustExist((await commit.getAll('positions', [id, refId]))[0]);
}

async function correctClose(commit: Commit, correction: Correction): Promise<void> {
  const { original, before, after } = correction;
  const { id: refId } = await recordOfClose(commit, original);
  if (after) {
    const { change, price: closePrice, ...items } = after;
    commit.patch('positions', refId, { ...items, closePrice, settledPlMinor: change.balanceMinor });
  } else commit.patch('positions', refId, { ...NOT_CLOSED, status: 'cancelled' });

  const moved = (item: 'swapMinor' | 'commissionMinor') =>
    addMinor(after?.[item] ?? 0, negateMinor(before[item] ?? 0)) || null;
  const booking = bookingOf(correction);
  const items = { swapMinor: moved('swapMinor'), commissionMinor: moved('commissionMinor') };
  await book(commit, {
    ...booking,
    refId,
    change: changeOf(correction),
    trade: { ...mustExist(booking.trade), ...items },
    ...(!after && (await reopen(commit, original))),
  });
}

/** Adds an entry of the corrected one's kind, which holds the difference. */
export async function bookCorrection(commit: Commit, correction: Correction): Promise<void> {
  switch (correction.original.kind) {
    case 'money':
      return correctMoney(commit, correction);
    case 'position_open':
      return correctOpening(commit, correction);
    case 'position_close':
      return correctClose(commit, correction);
    default:
      await book(commit, { ...bookingOf(correction), change: changeOf(correction) });
  }
}
