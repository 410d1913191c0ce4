import { buildSync } from 'esbuild';
import { beforeAll, describe, expect, test } from 'vitest';
import { openBrokerage } from '../support/brokerage';
import { audit } from './auditor';
import { simulate, TIME_ZONE } from './simulate';

let run;

beforeAll(async () => {
  const brokerage = await openBrokerage({ timeZone: TIME_ZONE });
  run = await simulate(brokerage, { seed: 'short', operations: 800 });
  await brokerage.close();
}, 300_000);

test('after a short run, history, totals, dealers and trading servers all agree', () => {
  expect(audit(run.stored, run.witnessed)).toEqual([]);
  expect(run.differences).toEqual([]);
});

test('the run meets the troubles that it is for', () => {
  expect(Object.keys(run.happened)).toEqual(
    expect.arrayContaining([
      'postMoneyTransaction: reply lost',
      'postMoneyTransaction: key-voided',
      'resolvePosting: posted',
      'reverseTransaction: posted',
      'decideApproval: posted',
      'saveAccount: done',
      'resendPosting: done',
      'event held: unknown-symbol',
      'batch: 409',
      'batch: applied in part',
    ]),
  );
});

describe('the auditor', () => {
  test('shares no code with the ledger', () => {
    const entryPoints = ['test/simulation/auditor/index.ts'];
    const { metafile } = buildSync({ entryPoints, bundle: true, write: false, metafile: true });
    const files = Object.keys(metafile.inputs);
    expect(files.filter((file) => !file.startsWith('test/simulation/'))).toEqual([]);
  });

  const find = (rows, isWanted = () => true) => Object.values(rows).find(isWanted);
  const isDeposit = ({ type, dealerId }) => type === 'deposit' && dealerId;

  /** Books a deposit once more, or once less, with every total in step: only a witness can tell. */
  function rebook(database, times) {
    const reversed = Object.values(database.moneyTransactions).map(({ reversesId }) => reversesId);
    const row = find(
      database.moneyTransactions,
      (one) => isDeposit(one) && database.accounts[one.accountId] && !reversed.includes(one.id),
    );
    if (times > 0) database.moneyTransactions.copy = { ...row, id: 'copy' };
    else delete database.moneyTransactions[row.id];

    const { accountId, bookId, day } = row;
    const [amount, month] = [times * row.amountMinor, day.slice(0, 7)];
    database.accounts[accountId].balanceMinor += amount;
    const { lines } = find(database.rosters, (roster) => row.accountNumber in roster.lines);
    const line = JSON.parse(lines[row.accountNumber]);
    lines[row.accountNumber] = JSON.stringify(line.with(2, line[2] + amount));
    database.deskTotals[bookId].balanceMinor += amount;
    for (const { days } of [
      database.bookMonths[`${bookId}_${month}_desk`],
      database.accountMonths[`${accountId}_${month}_${bookId}`],
    ]) {
      days[day].deposit += amount;
      days[day].moneyCount += times;
    }
  }

  const FAULTS = {
    'a balance that is one cent out': [
      /^account \S+: balance/,
      ({ accounts }) => (find(accounts).balanceMinor += 1),
    ],
    "a group's total that is one cent out": [
      /desk: credit/,
      ({ deskTotals }) => (find(deskTotals).creditMinor -= 1),
    ],
    'a lost roster': [/^roster .* lines/, ({ rosters }) => (find(rosters).lines = {})],
    'a leg on the wrong side': [
      /^book .* buy: lots/,
      ({ feedTotals }) => {
        const totals = find(feedTotals, ({ legs }) => legs.includes('buy'));
        totals.legs = totals.legs.replace('buy', 'sell');
      },
    ],
    'trades counted on the wrong day': [
      /tradeCount/,
      ({ bookMonths }) => {
        const hasTrades = ({ tradeCount }) => tradeCount;
        const { days } = find(bookMonths, (month) => find(month.days, hasTrades));
        const day = Object.keys(days).find((one) => hasTrades(days[one]));
        Object.assign(days, { '2020-01-01': days[day], [day]: {} });
      },
    ],
    'a position that stayed behind in a move': [
      /openPositions/,
      ({ positions }) => (find(positions, ({ status }) => status === 'open').groupId = 'former'),
    ],
    'a lost trade': [
      /of T\d+ .* times is 0/,
      ({ positions }) => delete positions[find(positions, ({ status }) => status === 'closed').id],
    ],
    'a deposit booked twice, totals and all': [
      /^deposit copy .* times is 1/,
      (database) => rebook(database, 1),
    ],
    'a confirmed deposit lost, totals and all': [
      /^deposit .* times is 0/,
      (database) => rebook(database, -1),
    ],
    'books that differ from the trading server’s': [
      /^our side of \d+: balance/,
      (database) => rebook(database, 1),
    ],
    'a posting that was never delivered': [
      /on their way: waiting/,
      ({ deliveries }) => (find(deliveries).state = 'waiting'),
    ],
  };

  test.for(Object.keys(FAULTS))('catches %s', (name) => {
    const [finding, plant] = FAULTS[name];
    const database = structuredClone(run.stored);
    plant(database);
    expect(audit(database, run.witnessed)).toContainEqual(expect.stringMatching(finding));
  });
});
