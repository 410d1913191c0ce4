import { scaled } from '../fixedPoint';
import { Comparison, fundsOf } from './Comparison';
import { bookOf, openPositionsOf, rowsOf } from './history';

function recompute(expected, database, { entries, moves }) {
  for (const { row, change } of entries)
    expected(`account ${row.accountId}`, { ...change, funds: change.balance + change.credit });
  for (const { row, book, writer, day, change, flows } of [...entries, ...moves]) {
    expected(`book ${book} ${writer}`, change);
    expected(`book ${book} ${writer} ${day.slice(0, 7)} ${day}`, flows);
    expected(`account ${row.accountId} in ${book}`, change);
    expected(`account ${row.accountId} in ${book} ${day.slice(0, 7)} ${day}`, flows);
  }

  const holdings = new Map();
  for (const position of openPositionsOf(database)) {
    const { accountId, symbol, side } = position;
    const lots = scaled(position.volume, 2);
    const units = lots * BigInt(position.contractSize);
    const leg = { positions: 1, lots, units, cost: units * scaled(position.openPrice, 5) };
    expected(`account ${accountId} ${symbol} ${side}`, leg);
    expected(`book ${bookOf(position)} ${symbol} ${side}`, leg);
    expected(`account ${accountId} in ${bookOf(position)}`, { openPositions: 1 });
    holdings.set(accountId, { ...holdings.get(accountId), anything: 1, [symbol]: 1 });
  }
  for (const [id, symbols] of holdings) expected(`account ${id} holds`, symbols);
  for (const account of rowsOf(database, 'accounts'))
    expected(`book ${bookOf(account)}`, { accounts: 1 });

  for (const { accountId, state, change } of rowsOf(database, 'deliveries'))
    if (state !== 'accepted') expected(`account ${accountId} undelivered`, fundsOf(change));
  for (const { accountId, officeId, state } of rowsOf(database, 'heldEvents'))
    if (state === 'held') expected('held events', { [accountId]: 1, [officeId]: 1 });
}

function collect(stored, database) {
  const legsOf = (owner, packed) => {
    for (const { symbol, side, positions, lots, units, cost } of JSON.parse(packed)) {
      const sums = { lots: scaled(lots, 2), units: scaled(units, 2), cost: scaled(cost, 7) };
      stored(`${owner} ${symbol} ${side}`, { positions, ...sums });
    }
  };
  const daysOf = (owner, { month, days }) => {
    for (const [day, flows] of Object.entries(days)) stored(`${owner} ${month} ${day}`, flows);
  };

  for (const account of rowsOf(database, 'accounts')) {
    const owner = `account ${account.id}`;
    const { openPositions } = account;
    stored(owner, { ...fundsOf(account), funds: account.fundsMinor });
    stored(`${owner} in ${account.bookId}`, { ...fundsOf(account), openPositions });
    stored(`${owner} undelivered`, fundsOf(account.undelivered));
    stored(`${owner} holds`, { anything: account.hasPositions });
    for (const symbol of account.heldSymbols) stored(`${owner} holds`, { [symbol]: 1 });
    stored('held events', { [account.id]: account.heldEvents });
    legsOf(owner, account.legs);
  }
  for (const totals of rowsOf(database, 'deskTotals')) {
    stored(`book ${totals.bookId} desk`, fundsOf(totals));
    stored(`book ${totals.bookId}`, { accounts: totals.accounts });
  }
  for (const totals of rowsOf(database, 'feedTotals')) {
    stored(`book ${totals.bookId} feed`, fundsOf(totals));
    legsOf(`book ${totals.bookId}`, totals.legs);
  }
  for (const month of rowsOf(database, 'bookMonths'))
    daysOf(`book ${month.bookId} ${month.writer}`, month);
  for (const month of rowsOf(database, 'accountMonths'))
    daysOf(`account ${month.accountId} in ${month.bookId}`, month);
  stored('held events', database.counters.heldEvents ?? {});
}

/** Every balance and running total, against history. */
export function auditTotals(database, movements) {
  const { expected, stored, findings } = new Comparison();
  recompute(expected, database, movements);
  collect(stored, database);
  return findings();
}
