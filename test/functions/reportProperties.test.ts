import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { shiftDay } from '@/domain/time';
import { openBrokerage } from '../support/brokerage';
import { readWholeReport } from '../support/reports';

const HALF_HOUR_MS = 30 * 60 * 1000;
const RUNS = { seed: 5, numRuns: 4, endOnFailure: true };
const TYPES = ['deposit', 'withdrawal', 'adjustment', 'credit_in', 'credit_out'];

const cents = (amount) => Number(amount.replace('.', ''));
const text = (minor) => (minor / 100).toFixed(2);
const sum = (entries) => entries.reduce((total, { minor }) => total + minor, 0);
const isCredit = ({ countsAs }) => countsAs.startsWith('credit');
const isBalance = (entry) => !isCredit(entry);

// Times fall on and just before the half hour, so that many meet each other and midnight.
const step = fc.record({
  kind: fc.constantFrom('posting', 'reversal', 'move', 'money', 'money', 'trade', 'trade', 'trade'),
  type: fc.constantFrom(...TYPES),
  minor: fc.integer({ min: 1, max: 5_000_000 }),
  isLoss: fc.boolean(),
  halfHours: fc.integer({ min: -48, max: 96 }),
  earlyMs: fc.constantFrom(0, 1),
});
const steps = (minLength) => fc.array(step, { minLength, maxLength: minLength + 6 });

describe.each([
  { timeZone: 'Europe/London', changeDay: '2025-03-30', change: 'an hour is skipped' },
  { timeZone: 'America/Havana', changeDay: '2020-11-01', change: 'midnight comes twice' },
])('in $timeZone, around the day when $change', ({ timeZone, changeDay }) => {
  let brokerage;
  beforeAll(async () => {
    brokerage = await openBrokerage({ timeZone });
    await brokerage.feed.symbols('EURUSD');
  });
  afterAll(() => brokerage.close());

  const dayOf = (time) => new Date(time).toLocaleDateString('sv', { timeZone });
  const days = [-2, -1, 0, 1, 2].map((offset) => shiftDay(changeDay, offset));
  const range = fc
    .tuple(fc.constantFrom(...days), fc.constantFrom(...days))
    .map((ends) => ends.toSorted())
    .map(([from, to]) => ({ from, to }));

  /** An account in an office of its own, and a plain list of all that is booked to it. */
  async function openHistory() {
    const { admin, feed } = brokerage;
    const { office, group, account } = await brokerage.desk();
    const groups = [group, await brokerage.group(office, { name: 'VIP' })];
    const booked = [];
    const reversible = [];
    const note = (time, countsAs, minor) =>
      booked.push({ day: dayOf(time), time, countsAs, minor });
    const notePosted = async ({ id }, minor) =>
      note((await brokerage.read('moneyTransactions', id)).createdAt, 'deposit', minor);

    async function apply({ kind, type, minor, isLoss, halfHours, earlyMs }) {
      const timeMs = Date.parse(changeDay) + halfHours * HALF_HOUR_MS - earlyMs;
      const time = new Date(timeMs).toISOString();
      const event = { time, account: account.number };
      if (kind === 'money') {
        await feed.events({ ...event, kind, type, amount: text(minor) });
        return note(time, type, ['withdrawal', 'credit_out'].includes(type) ? -minor : minor);
      }
      if (kind === 'trade') {
        const trade = { ...event, position: randomUUID(), price: '1.1' };
        const result = isLoss ? -minor : minor;
        await feed.events(
          { ...trade, kind: 'open', symbol: 'EURUSD', side: 'buy', volume: '1' },
          { ...trade, kind: 'close', settledPl: text(result) },
        );
        return note(time, 'settledPl', result);
      }

      brokerage.setClock(time);
      if (kind === 'move') {
        await admin.edit('accounts', account, { groupId: groups.reverse()[0].id });
      } else if (kind === 'reversal' && reversible.length > 0) {
        const original = reversible.pop();
        await notePosted(await admin.call('reverseTransaction', original), -original.minor);
      } else {
        const { id } = await admin.post(account, 'deposit', text(minor));
        reversible.push({ id, minor });
        await notePosted({ id }, minor);
      }
      brokerage.setClock(null);
    }

    return {
      booked,
      async play(list) {
        for (const each of list) await apply(each);
      },
      during: ({ from, to }) =>
        booked
          .filter(({ day }) => day >= from && day <= to)
          .sort((a, b) => Date.parse(a.time) - Date.parse(b.time)),
      run(report, request, between) {
        const subject =
          report === 'account-statement' ? { accountId: account.id } : { officeId: office.id };
        return readWholeReport(admin, { report, ...subject, ...request }, between);
      },
    };
  }

  const expectRows = (rows, entries) =>
    expect(
      rows.map(({ time, amount }) => [time.slice(0, 10), Date.parse(time), cents(amount)]),
    ).toEqual(entries.map(({ day, time, minor }) => [day, Date.parse(time), minor]));

  test('opening + rows = closing, and the reports agree', () =>
    fc.assert(
      fc.asyncProperty(steps(16), range, async (list, period) => {
        const history = await openHistory();
        await history.play(list);
        const before = history.booked.filter(({ day }) => day < period.from);
        const during = history.during(period);

        const { rows, totals } = await history.run('account-statement', { ...period, pageSize: 5 });
        expectRows(rows, during);
        const stands = [[totals.openingBalance, totals.openingCredit]]
          .concat(rows.map(({ balance, credit }) => [balance, credit]))
          .concat([[totals.closingBalance, totals.closingCredit]]);
        stands.forEach((funds, count) => {
          const sofar = [...before, ...during.slice(0, count)];
          expect(funds.map(cents)).toEqual(
            [isBalance, isCredit].map((is) => sum(sofar.filter(is))),
          );
        });

        const summary = await history.run('office-summary', period);
        const transactions = await history.run('transactions', period);
        expect(summary.totals).toMatchObject({ ...totals, movedBalance: '0.00' });
        for (const type of TYPES) {
          expect(cents(totals[type])).toBe(sum(during.filter(({ countsAs }) => countsAs === type)));
          expect(transactions.totals[type]).toBe(totals[type]);
        }
      }),
      RUNS,
    ));

  test('adjacent ranges chain, from nothing to what Status shows', () =>
    fc.assert(
      fc.asyncProperty(steps(16), async (list) => {
        const history = await openHistory();
        await history.play(list);

        let lines = Array(3).fill({ closingBalance: '0.00', closingCredit: '0.00' });
        for (const day of days) {
          const period = { from: day, to: day };
          const statement = await history.run('account-statement', period);
          expectRows(statement.rows, history.during(period));

          const next = [statement.totals, ...(await history.run('office-summary', period)).rows];
          expect(next.map((line) => [line.openingBalance, line.openingCredit])).toEqual(
            lines.map((line) => [line.closingBalance, line.closingCredit]),
          );
          lines = next;
        }
        for (const { groupId, closingBalance, closingCredit } of lines.slice(1)) {
          expect(await brokerage.admin.call('getStatus', { groupId })).toMatchObject({
            balance: closingBalance,
            credit: closingCredit,
          });
        }
      }),
      RUNS,
    ));

  test.each(['account-statement', 'transactions'])(
    'the pages of %s hold each row once, while postings and late trades arrive',
    (report) =>
      fc.assert(
        fc.asyncProperty(steps(12), steps(12), fc.nat(2), async (list, arrivals, extra) => {
          const history = await openHistory();
          await history.play(list);
          const period = { from: days[0], to: days.at(-1) };
          const expected = history
            .during(period)
            .filter(({ countsAs }) => report === 'account-statement' || countsAs !== 'settledPl');

          const { rows, pages } = await history.run(
            report,
            { ...period, pageSize: 1 + extra },
            () => history.play(arrivals.splice(0, 2)),
          );
          expectRows(rows, expected);
          expect(new Set(rows.map(({ id }) => id)).size).toBe(expected.length);
          const { totals, asOf } = pages[0];
          for (const page of pages) {
            expect(page).toMatchObject({ totals, asOf, rowCount: expected.length });
          }
        }),
        RUNS,
      ),
  );
});
