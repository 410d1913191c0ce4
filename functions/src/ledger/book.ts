import { addFunds, netMinor, NO_FUNDS } from '@/domain/ledger/funds';
import { minorText } from '@/domain/money';
import type { Account, Office } from '@/domain/records/directory';
import type { AccountStamp } from '@/domain/records/history';
import { LOG_TYPES, type Entry } from '@/domain/records/journal';
import { packLegs, type Leg } from '@/domain/records/legs';
import { mustExist } from '@/domain/refusal';
import { shiftDay, type Day } from '@/domain/time';
import type { Commit } from '../database/Commit';
import { entryIdOf, eventIdOf } from '../database/ids';
import { applyEntry } from '../totals/applyEntry';
import { sealOf } from './seal';

type WorkedOut =
  | keyof AccountStamp
  | 'id'
  | 'fundsAfter'
  | 'legs'
  | 'amountMinor'
  | 'movesMoney'
  | 'clientName'
  | 'rosterPage'
  | 'receipt'
  | 'summary'
  | 'seal';

/** What happened. With no `occurredAt` it happens now, and with no `change` it moves no money. */
export type Booking = Pick<Entry, 'accountId' | 'kind' | 'type'> &
  Partial<Omit<Entry, WorkedOut>> & { legs?: Leg[] };

/** An entry counts in the group that held the account when it happened, or else in its first. */
function subledgerOf(account: Account, { type, occurredAt, movesSince }: Booking) {
  if (type === 'joined') return { groupId: account.groupId, accountType: account.type };
  const later = account.stays.slice(1).filter(({ since }) => occurredAt && since > occurredAt);
  const moves = movesSince ?? later.length;
  const { groupId, accountType } = mustExist(account.stays.at(-1 - moves));
  return { groupId, accountType, ...(moves > 0 && { movesSince: moves }) };
}

function summaryOf({ type, trade, change }: Booking, currency: string): string {
  const deal = trade ? ` ${trade.side} ${trade.volume} ${trade.symbol} @ ${trade.price}` : '';
  const amount = change ? ` ${minorText(netMinor(change), currency)} ${currency}` : '';
  return `${type}${deal}${amount}`;
}

/** Nothing is added to a day that is signed off. It counts on the first open one. */
const openDayFrom = (day: Day, { signOff }: Office): Day =>
  signOff && day <= signOff.through ? shiftDay(signOff.through, 1) : day;

function entryOf(commit: Commit, office: Office, account: Account, booking: Booking): Entry {
  const { change, legs = [], occurredAt = commit.now, createdAt = commit.now, ...facts } = booking;
  const { officeId, currency, clientName, rosterPage } = account;
  const accountSeq = account.lastSeq + 1;
  const receipt = `${account.number}-${accountSeq + (office.skippedReceipts ?? 0)}`;
  const entry = {
    refId: account.id,
    source: null,
    trade: null,
    comment: '',
    dealerEmail: null,
    ordinal: 0,
    ...(facts.source && facts.ordinal && { eventId: eventIdOf(facts.source, facts.ordinal) }),
    ...facts,
    ...subledgerOf(account, booking),
    id: entryIdOf(account.id, accountSeq),
    accountNumber: account.number,
    accountSeq,
    officeId,
    currency,
    clientName,
    rosterPage,
    change: change ?? NO_FUNDS,
    fundsAfter: addFunds(account, change ?? NO_FUNDS),
    legs: packLegs(legs),
    amountMinor: change ? netMinor(change) : null,
    movesMoney: change !== undefined,
    occurredAt,
    day: openDayFrom(facts.day ?? commit.server.dayOf(occurredAt), office),
    ...(LOG_TYPES.some((type) => type === booking.type) && { createdAt }),
    ...(booking.kind === 'money' && { receipt }),
    summary: summaryOf(booking, currency),
  };
  return { ...entry, seal: sealOf(entry) };
}

/** An office lists its sources, so that their shares of its totals are read by id. */
export function listSource(
  commit: Commit,
  { id, sources }: Office,
  { accountType, source }: Pick<Entry, 'accountType' | 'source'>,
) {
  if (source === null || sources[accountType].includes(source)) return;
  commit.patch('offices', id, {
    sources: { ...sources, [accountType]: [...sources[accountType], source] },
  });
}

async function append(commit: Commit, booking: Booking): Promise<Entry> {
  const account = await commit.require('accounts', booking.accountId);
  const office = await commit.require('offices', account.officeId);
  const entry = entryOf(commit, office, account, booking);
  commit.create('logEvents', entry.id, entry);
  commit.patch('accounts', account.id, await applyEntry(commit, entry, account));
  listSource(commit, office, entry);
  return entry;
}

const lastBookings = new WeakMap<Commit, Promise<unknown>>();

/**
 * The one path by which anything is booked: the entry joins the journal, and the account, the
 * totals and the rosters follow from it. A commit's bookings take turns, each on top of the last.
 */
export function book(commit: Commit, booking: Booking): Promise<Entry> {
  const next = () => append(commit, booking);
  const booked = lastBookings.get(commit)?.then(next, next) ?? next();
  lastBookings.set(commit, booked);
  return booked;
}

/** Whose an entry is, for the record that it points to. */
export function stampOf(entry: AccountStamp): AccountStamp {
  const { accountId, accountNumber, accountSeq, currency, officeId, groupId, accountType } = entry;
  return { accountId, accountNumber, accountSeq, currency, officeId, groupId, accountType };
}
