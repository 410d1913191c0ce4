import { scaled } from '../fixedPoint';
import { Comparison, fundsOf } from './Comparison';
import { bookOf, openPositionsOf, rowsOf } from './history';

function recompute(expected, database, { entries, moves }) {
  for (const { row, change } of entries) expected(`account ${row.accountId}`, change);
  for (const { row, book, writer, day, change, flows } of [...entries, ...moves]) {
    expected(`book ${book} ${writer}`, change);
    expected(`book ${book} ${writer} ${day.slice(0, 7)} ${day}`, flows);
    expected(`account ${row.accountId} in ${book}`, change);
    expected(`account ${row.accountId} in ${book} ${day.slice(0, 7)} ${day}`, flows);
    expected(`roster ${row.accountId} in ${book}`, change);
    expected(`roster ${row.accountNumber} in ${book} ${day}`, { settledPl: flows.settledPl ?? 0 });
  }

  const holders = new Set();
  for (const position of openPositionsOf(database)) {
    const { accountId, symbol, side } = position;
    const lots = scaled(position.volume, 2);
    const units = lots * BigInt(position.contractSize);
    const leg = { positions: 1, lots, units, cost: units * scaled(position.openPrice, 5) };
    expected(`account ${accountId} ${symbol} ${side}`, leg);
    expected(`book ${bookOf(position)} ${symbol} ${side}`, leg);
    expected(`account ${accountId} in ${bookOf(position)}`, { openPositions: 1 });
    expected(`roster ${accountId} ${symbol} ${side}`, { units, cost: leg.cost });
    expected(`roster ${accountId} in ${bookOf(position)}`, { openPositions: 1 });
    holders.add(accountId);
  }
  for (const id of holders) expected(`account ${id} holds`, { anything: 1 });
  for (const account of rowsOf(database, 'accounts')) {
    expected(`book ${bookOf(account)}`, { accounts: 1 });
    expected(`roster ${account.id} as ${account.number} of ${account.officeId}`, { lines: 1 });
  }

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
    stored(owner, fundsOf(account));
    stored(`${owner} in ${account.bookId}`, { ...fundsOf(account), openPositions });
    stored(`${owner} undelivered`, fundsOf(account.undelivered));
    stored(`${owner} holds`, { anything: account.hasPositions });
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

function collectRosters(stored, database) {
  for (const { officeId, accountType, lines } of rowsOf(database, 'rosters')) {
    for (const [number, line] of Object.entries(lines)) {
      const [id, groupId, balance, credit, openPositions, ...legs] = JSON.parse(line);
      stored(`roster ${id} as ${number} of ${officeId}`, { lines: 1 });
      stored(`roster ${id} in ${groupId}_${accountType}`, { balance, credit, openPositions });
      for (const [symbol, side, units, cost] of legs)
        stored(`roster ${id} ${symbol} ${side}`, {
          units: scaled(units, 2),
          cost: scaled(cost, 7),
        });
    }
  }
  for (const { accountType, day, lines } of rowsOf(database, 'settledRosters')) {
    for (const [name, settledPl] of Object.entries(lines))
      stored(`roster ${name.replace('_', ' in ')}_${accountType} ${day}`, { settledPl });
  }
}

/** Every balance and running total, against history. */
export function auditTotals(database, movements) {
  const { expected, stored, findings } = new Comparison();
  recompute(expected, database, movements);
  collect(stored, database);
  collectRosters(stored, database);
  return findings();
}
