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
      'postMoneyTransaction: duplicate-reference',
      'deleteAccount: done',
      'transfer: paying side rejected',
      'transfer: receiving side rejected',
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

  const FAULTS = {
    'a balance that is one cent out': [
      /^account \S+: balance/,
      ({ accounts }) => (find(accounts).balanceMinor += 1),
    ],
    "a group's total that is one cent out": [
      /^subledger \S+: credit/,
      ({ runningTotals }) => (find(runningTotals, (one) => one.creditMinor).creditMinor -= 1),
    ],
    'lost rosters': [/^roster .* accounts/, (database) => delete database.rosters],
    'a leg on the wrong side': [
      /^subledger .* buy lots/,
      ({ runningTotals }) => {
        const totals = find(runningTotals, ({ legs }) => legs?.includes('buy'));
        totals.legs = totals.legs.replaceAll('buy', 'long');
      },
    ],
    'trades counted on the wrong day': [
      /tradeCount/,
      ({ subledgerMonths }) => {
        const hasTrades = ({ tradeCount }) => tradeCount;
        const { days } = find(subledgerMonths, (month) => find(month.days, hasTrades));
        const day = Object.keys(days).find((one) => hasTrades(days[one]));
        Object.assign(days, { '2020-01-01': days[day], [day]: {} });
      },
    ],
    'a position that stayed behind in a move': [
      /^positions of .* in former/,
      ({ positions }) => (find(positions, ({ status }) => status === 'open').groupId = 'former'),
    ],
    'a lost trade': [
      /^position_close .* times is/,
      ({ logEvents }) =>
        delete logEvents[find(logEvents, ({ kind }) => kind === 'position_close').id],
    ],
    'a deposit booked twice': [
      /^deposit copy .* times is 1/,
      ({ moneyTransactions: rows }) => (rows.copy = { ...find(rows, isDeposit), id: 'copy' }),
    ],
    'a confirmed deposit that is not in the books': [
      /^deposit lost .* times is 0/,
      (_, { posted }) =>
        posted.set(
          'lost',
          [...posted.values()].find(({ type }) => type === 'deposit'),
        ),
    ],
    'books that differ from the trading server’s': [
      /^our side of \d+: balance/,
      (_, { servers }) => ([...servers[0].funds.values()][0].balance += 1n),
    ],
    'money past the limit with no second person': [
      /with no second person/,
      ({ moneyTransactions }) =>
        Object.values(moneyTransactions).forEach((row) => (row.approverEmail = null)),
    ],
    'a posting that was never delivered': [
      /on their way: waiting/,
      ({ deliveries }) => (find(deliveries).state = 'waiting'),
    ],
  };

  test.for(Object.keys(FAULTS))('catches %s', (name) => {
    const [finding, plant] = FAULTS[name];
    const { stored, witnessed } = structuredClone(run);
    plant(stored, witnessed);
    expect(audit(stored, witnessed)).toContainEqual(expect.stringMatching(finding));
  });
});
