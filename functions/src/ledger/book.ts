import { afterMoney, afterTrade } from '@/domain/ledger/mismatch';
import type { Flows } from '@/domain/ledger/flows';
import { isEmpty } from '@/domain/ledger/funds';
import { minorText } from '@/domain/money';
import type { Account, Funds } from '@/domain/records/directory';
import type { AccountStamp, LogEvent } from '@/domain/records/history';
import { subledgerKeyOf, type Writer } from '@/domain/records/totals';
import type { Leg } from '@/domain/valuation/legs';
import { putOnRoster } from '../rosters/write';
import { newId } from '../database/ids';
import type { Commit } from '../database/Commit';
import { addToDayTotals, addToDeskTotals, addToFeedTotals } from './totals';

type LogLine = Omit<LogEvent, keyof AccountStamp | 'id' | 'createdAt' | 'summary'>;

interface Booking {
  writer: Writer;
  change: Funds;
  leg?: Leg;
  /** Counts on the day that the log line says it occurred. */
  flows?: Partial<Flows>;
  log: LogLine;
}

function summaryOf({ type, trade, amountMinor }: LogLine, currency: string): string {
  const deal = trade ? ` ${trade.side} ${trade.volume} ${trade.symbol} @ ${trade.price}` : '';
  const amount = amountMinor === null ? '' : ` ${minorText(amountMinor, currency)} ${currency}`;
  return `${type}${deal}${amount}`;
}

/**
 * The one path by which anything is booked: the account and its line on the roster, the totals
 * and the log move together. What can be refused is worked out before anything is written.
 */
export async function book(
  commit: Commit,
  account: Account,
  booking: Booking,
): Promise<AccountStamp> {
  const { writer, change, leg, flows, log } = booking;
  const accountSeq = account.lastSeq + 1;
  const books = {
    ...(!isEmpty(change) && afterMoney(account, change)),
    ...(leg && afterTrade(account, leg)),
  };

  if (writer === 'feed') await addToFeedTotals(commit, account.bookId, change, leg ? [leg] : []);
  else addToDeskTotals(commit, account.bookId, change);
  if (flows) addToDayTotals(commit, account, writer, commit.server.dayOf(log.occurredAt), flows);
  commit.patch('accounts', account.id, { lastSeq: accountSeq, ...books });
  putOnRoster(commit, { ...account, ...books });

  const { id: accountId, number: accountNumber, currency } = account;
  const stamp = { accountId, accountNumber, currency, accountSeq, ...subledgerKeyOf(account) };
  const id = newId();
  commit.put('logEvents', id, {
    id,
    officeId: account.officeId,
    accountNumber,
    currency,
    ...log,
    summary: summaryOf(log, currency),
    createdAt: commit.now,
  });
  return stamp;
}
