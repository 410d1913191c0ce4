import { scaled } from '../fixedPoint';
import { Comparison, fundsOf } from './Comparison';
import { legSumsOf, openPositionsOf, rowsOf, subledgerOf } from './history';

function recompute(expected, database, movements) {
  for (const { entry, subledger, day, change, flows, legs } of movements) {
    const { accountId, accountNumber } = entry;
    const { accounts = 0, settledPl = 0 } = flows;
    const month = day.slice(0, 7);
    expected(`account ${accountId}`, { ...change, ...legs, entries: 1 });
    expected(`account ${accountId} in ${subledger}`, { ...change, accounts });
    expected(`account ${accountId} in ${subledger} ${month} ${day}`, { ...flows, ...legs });
    expected(`positions of ${accountId} in ${subledger}`, legs);
    expected(`roster ${accountId} as ${accountNumber} in ${subledger}`, {
      ...change,
      ...legs,
      accounts,
    });
    expected(`subledger ${subledger}`, { ...change, ...legs, accounts });
    expected(`subledger ${subledger} ${month}`, { ...change, accounts, settledPl });
    expected(`subledger ${subledger} ${month} ${day}`, { ...flows, ...legs });
    for (const period of [day.slice(0, 4), month, day])
      expected(`roster ${accountNumber} in ${subledger} ${period}`, { settledPl });
  }
  for (const { accountId } of openPositionsOf(database))
    for (const copy of ['account', 'roster'])
      expected(`${copy} ${accountId}`, { openPositions: 1 });
  for (const end of rowsOf(database, 'monthEndLegs')) {
    for (const one of rowsOf(database, 'dayLegs')) {
      const isOfShare = subledgerOf(one) === subledgerOf(end) && one.source === end.source;
      if (isOfShare && one.period.slice(0, 7) <= end.period)
        expected(`${subledgerOf(end)} ${end.source} after ${end.period}`, legSumsOf(one.legs));
    }
  }

  for (const { kind, accountId, state, change } of rowsOf(database, 'deliveries'))
    if (kind === 'posting' && state !== 'accepted')
      expected(`account ${accountId} undelivered`, fundsOf(change));
  for (const { accountId, officeId, state } of rowsOf(database, 'heldEvents'))
    if (state === 'held') expected('held events', { [accountId]: 1, [officeId]: 1 });
}

function collectAccounts(stored, database) {
  for (const account of [...rowsOf(database, 'accounts'), ...rowsOf(database, 'deletedAccounts')]) {
    const { id, openPositions, lastSeq: entries } = account;
    const accounts = id in database.accounts;
    const misflagged = account.hasPositions !== openPositions > 0;
    stored(`account ${id}`, {
      ...fundsOf(account),
      ...legSumsOf(account.legs),
      openPositions,
      entries,
      misflagged,
    });
    stored(`account ${id} in ${subledgerOf(account)}`, { ...fundsOf(account), accounts });
    stored(`account ${id} undelivered`, fundsOf(account.undelivered));
    stored('held events', { [id]: account.heldEvents });
  }
  for (const position of openPositionsOf(database)) {
    const { accountId, source, symbol, side, accruedMinor: accrued = 0 } = position;
    const lots = scaled(position.volume, 2);
    const units = lots * BigInt(position.contractSize);
    const leg = { positions: 1, lots, units, cost: units * scaled(position.openPrice, 5), accrued };
    for (const [name, sum] of Object.entries(leg))
      stored(`positions of ${accountId} in ${subledgerOf(position)}`, {
        [`${source} ${symbol} ${side} ${name}`]: sum,
      });
  }
  stored('held events', database.counters.heldEvents ?? {});
}

function collectTotals(stored, database) {
  const daysOf = (owner, { month, days = {}, legs = {} }) => {
    for (const [day, flows] of Object.entries(days)) stored(`${owner} ${month} ${day}`, flows);
    for (const [day, packed] of Object.entries(legs))
      stored(`${owner} ${month} ${day}`, legSumsOf(packed));
  };
  for (const totals of rowsOf(database, 'runningTotals')) {
    const owner = `subledger ${subledgerOf(totals)}`;
    stored(owner, {
      ...fundsOf(totals),
      ...legSumsOf(totals.legs),
      accounts: totals.accounts ?? 0,
    });
    for (const [month, { accounts = 0, settledPl = 0, ...change }] of Object.entries(totals.months))
      stored(`${owner} ${month}`, { ...fundsOf(change), accounts, settledPl });
  }
  for (const month of rowsOf(database, 'subledgerMonths'))
    daysOf(`subledger ${subledgerOf(month)}`, month);
  for (const month of rowsOf(database, 'accountMonths'))
    daysOf(`account ${month.accountId} in ${subledgerOf(month)}`, month);
  for (const end of rowsOf(database, 'monthEndLegs'))
    stored(`${subledgerOf(end)} ${end.source} after ${end.period}`, legSumsOf(end.legs));
  for (const { period: day, legs, ...share } of rowsOf(database, 'dayLegs'))
    stored(`subledger ${subledgerOf(share)} ${day.slice(0, 7)} ${day}`, legSumsOf(legs));
}

function collectRosters(stored, database) {
  const lines = rowsOf(database, 'rosters')
    .flatMap(({ accountType, lines: ofPage }) =>
      Object.entries(ofPage).map(([number, line]) => ({
        accountType,
        number,
        line,
        head: line.split(/\s/),
      })),
    )
    .sort((a, b) => a.head[2] - b.head[2]);
  for (const { accountType, number, line, head } of new Map(
    lines.map((one) => [one.number, one]),
  ).values()) {
    const [id, groupId, , balance, credit, openPositions] = head;
    if (!groupId) continue;
    stored(`roster ${id}`, { openPositions });
    stored(`roster ${id} as ${number} in ${groupId}_${accountType}`, {
      balance,
      credit,
      accounts: 1,
      ...legSumsOf(line),
    });
  }
  for (const roster of rowsOf(database, 'settledRosters')) {
    for (const [number, settledPl] of Object.entries(roster.lines))
      stored(`roster ${number} in ${subledgerOf(roster)} ${roster.period}`, { settledPl });
  }
}

/** Every balance, position, total and roster, against the journal. */
export function auditTotals(database, movements) {
  const { expected, stored, findings } = new Comparison();
  recompute(expected, database, movements);
  for (const collect of [collectAccounts, collectTotals, collectRosters]) collect(stored, database);
  return findings();
}
