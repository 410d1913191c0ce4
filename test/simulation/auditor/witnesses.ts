import { opposite, scaled } from '../fixedPoint';
import { Comparison, fundsOf } from './Comparison';
import { moneyOf, openPositionsOf, rowsOf } from './history';

const DAY_MS = 86_400_000;

/** A dealer knows a transfer by its paying side. */
export const knownIdOf = ({ id, type, amountMinor, counterpart }) =>
  type === 'transfer' && amountMinor > 0 ? counterpart.transactionId : id;

/** History holds what the dealers were told was posted, once each, and nothing else of theirs. */
export function auditDealers(database, movements, posted) {
  const { expected, stored, findings } = new Comparison();
  for (const [key, { account, to, type, change, balanceAfter = 0n }] of posted) {
    expected(`${type} ${key} on ${account}`, { times: 1, entries: 1, ...change, balanceAfter });
    if (to) expected(`${type} ${key} on ${to}`, { times: 1, entries: 1, ...opposite(change) });
  }

  const { moneyTransactions: rows } = database;
  const keyOf = (row) =>
    row.reversesId ? `reversal of ${knownIdOf(rows[row.reversesId])}` : knownIdOf(row);
  const nameOf = (row) => `${row.type} ${keyOf(row)} on ${row.accountNumber}`;
  for (const row of Object.values(rows).filter(({ dealerId }) => dealerId))
    stored(nameOf(row), { times: 1, ...fundsOf(row.change) });

  const running = new Map();
  for (const { entry, change } of movements.toSorted(
    (a, b) => a.entry.accountSeq - b.entry.accountSeq,
  )) {
    const before = running.get(entry.accountId) ?? { balance: 0n, credit: 0n };
    const after = {
      balance: before.balance + change.balance,
      credit: before.credit + change.credit,
    };
    running.set(entry.accountId, after);
    const row = rows[entry.refId];
    if (!row?.dealerId) continue;
    const told = posted.get(keyOf(row));
    const paysOut = ['withdrawal', 'transfer'].includes(row.type) && change.balance < 0;
    stored(nameOf(row), {
      entries: 1,
      balanceAfter:
        told?.balanceAfter !== undefined && told.account === row.accountNumber ? after.balance : 0n,
      overdrafts: (paysOut && after.balance < 0) || (change.credit < 0 && after.credit < 0),
    });
  }
  return findings();
}

/** No client's live money passes the office's limit in 24 hours, either way, with no second person. */
export function auditLimits(database) {
  const alone = rowsOf(database, 'moneyTransactions')
    .filter((row) => row.dealerId && !row.approverEmail && row.accountType === 'live')
    .map((row) => {
      const { balance, credit } = moneyOf(database, row).change;
      const { clientId } =
        database.accounts[row.accountId] ?? database.deletedAccounts[row.accountId];
      return { ...row, clientId, amount: balance + credit, atMs: Date.parse(row.createdAt) };
    })
    .filter(({ counterpart, amount }) => !counterpart || amount < 0);
  return alone.flatMap(({ id, clientId, officeId, amount, atMs }) => {
    const limit = BigInt(database.offices[officeId].approvalAbove.replace('.', ''));
    const sum = alone
      .filter((one) => one.clientId === clientId && one.amount * amount > 0)
      .filter((one) => one.atMs <= atMs && one.atMs > atMs - DAY_MS)
      .reduce((total, one) => total + one.amount, 0n);
    return sum > limit || -sum > limit ? `${id} makes ${sum} in a day with no second person` : [];
  });
}

/** History holds what the trading servers did, once each, and both sides' books are equal. */
export function auditServers(database, movements, servers) {
  const { expected, stored, findings } = new Comparison();
  for (const { source, funds, positions, booked } of servers) {
    for (const [account, theirs] of funds) expected(`our side of ${account}`, theirs);
    for (const [ticket, { account, side, symbol, price, lots, swapPerLot }] of positions)
      expected(`${source} ${ticket}, ${side} ${symbol} on ${account}`, {
        lots,
        price,
        accrued: lots * swapPerLot,
      });
    for (const { account, kind, change, time } of booked)
      expected(`${kind} on ${account} at ${time}`, { times: 1, ...change });
  }

  for (const account of rowsOf(database, 'accounts'))
    stored(`our side of ${account.number}`, {
      ...fundsOf(account),
      mismatches: account.mismatch !== null,
    });
  for (const position of openPositionsOf(database)) {
    const { source, ticket, accountNumber, side, symbol, accruedMinor: accrued = 0 } = position;
    const [lots, price] = [scaled(position.volume, 2), scaled(position.openPrice, 5)];
    stored(`${source} ${ticket}, ${side} ${symbol} on ${accountNumber}`, { lots, price, accrued });
  }
  for (const { entry, change } of movements)
    if (entry.source && entry.movesMoney)
      stored(`${entry.kind} on ${entry.accountNumber} at ${entry.occurredAt}`, {
        times: 1,
        ...change,
      });
  for (const { state } of rowsOf(database, 'deliveries'))
    if (state !== 'accepted' && state !== 'cancelled')
      stored('postings on their way', { [state]: 1 });
  return findings();
}
