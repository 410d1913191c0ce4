import { scaled } from '../fixedPoint';
import { Comparison, fundsOf } from './Comparison';
import { openPositionsOf, rowsOf } from './history';

/** History holds what the dealers were told was posted, once each, and nothing else of theirs. */
export function auditDealers({ entries }, posted) {
  const { expected, stored, findings } = new Comparison();
  for (const [key, { account, type, change, balanceAfter = 0n }] of posted)
    expected(`${type} ${key} on ${account}`, { times: 1, ...change, balanceAfter });

  const running = new Map();
  for (const { row, writer, change } of entries.toSorted(
    (a, b) => a.row.accountSeq - b.row.accountSeq,
  )) {
    const before = running.get(row.accountId) ?? { balance: 0n, credit: 0n };
    const after = {
      balance: before.balance + change.balance,
      credit: before.credit + change.credit,
    };
    running.set(row.accountId, after);
    if (writer !== 'desk') continue;

    const key = row.reversesId ? `reversal of ${row.reversesId}` : row.id;
    stored(`${row.type} ${key} on ${row.accountNumber}`, {
      times: 1,
      ...fundsOf(row.change),
      balanceAfter: posted.get(key)?.balanceAfter === undefined ? 0n : after.balance,
      overdrafts:
        (row.type === 'withdrawal' && after.balance < 0) || (change.credit < 0 && after.credit < 0),
    });
  }
  return findings();
}

/** History holds what the trading servers did, once each, and both sides' books are equal. */
export function auditServers(database, { entries }, servers) {
  const { expected, stored, findings } = new Comparison();
  for (const { source, funds, positions, booked } of servers) {
    for (const [account, theirs] of funds) expected(`our side of ${account}`, theirs);
    for (const [ticket, { account, side, symbol, price, lots }] of positions)
      expected(`${source} ${ticket}, ${side} ${symbol} at ${price} on ${account}`, { lots });
    for (const { account, what, amount, time } of booked)
      expected(`${what} on ${account} at ${time}`, { times: 1, amount });
  }

  for (const account of rowsOf(database, 'accounts'))
    stored(`our side of ${account.number}`, {
      ...fundsOf(account),
      mismatches: account.mismatch !== null,
    });
  for (const { source, ticket, accountNumber, side, symbol, openPrice, volume } of openPositionsOf(
    database,
  ))
    stored(`${source} ${ticket}, ${side} ${symbol} at ${openPrice} on ${accountNumber}`, {
      lots: scaled(volume, 2),
    });
  for (const { row, writer, what, amount, time } of entries)
    if (writer === 'feed')
      stored(`${what} on ${row.accountNumber} at ${time}`, { times: 1, amount });
  for (const { state } of rowsOf(database, 'deliveries'))
    if (state !== 'accepted' && state !== 'cancelled')
      stored('postings on their way', { [state]: 1 });
  return findings();
}
