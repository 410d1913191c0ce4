import { expect } from 'vitest';
import { shiftDay } from '@/domain/time';
import { seededRandom } from '../bench/book/random';
import { readWholeReport } from '../support/reports';
import { test } from '../support/serverTest';
import { differencesIn } from '../support/verify';
import { moneyEvent, times } from './scenes';

const MONTHS = [
  { from: '2024-11-01', to: '2024-11-30' },
  { from: '2024-12-01', to: '2024-12-31' },
  { from: '2025-01-01', to: '2025-01-31' },
];
const FIRST_DAY = MONTHS[0].from;
const PRICES = { EURUSD: 1.1, USDNOK: 10, GBPUSD: 1.3 };
const STEPS = [
  'openingBalance',
  'deposit',
  'withdrawal',
  'settledPl',
  'movedBalance',
  'currencyEffect',
  'balanceRounding',
];

const cents = (amount = '0') => Math.round(Number(amount) * 100);
const sumOf = (rows, name) => rows.reduce((sum, row) => sum + cents(row[name]), 0);

/** Two offices whose trading server reports up to 40 days late, and corrects itself. */
async function openBusiness(brokerage, random) {
  const { admin, feed } = brokerage;
  brokerage.setClock(`${FIRST_DAY}T08:00:00Z`);
  await feed.symbols(...Object.keys(PRICES));
  const desks = [];
  for (const [baseCurrency, currency] of [
    ['USD', 'NOK'],
    ['EUR', 'GBP'],
  ]) {
    const { office, group, account } = await brokerage.desk({
      office: { baseCurrency },
      group: { currency },
    });
    const groups = [group, await brokerage.group(office, { currency })];
    desks.push({ office, groups, accounts: [account, await brokerage.account(groups[1])] });
  }

  let seq = 0;
  const [open, closes, posted] = [[], [], []];
  const take = (list) => list.splice(Math.floor(random.between(0, list.length)), 1)[0];
  const amount = (least = -900) => random.between(least, 900).toFixed(2);
  const price = (symbol) => (PRICES[symbol] * random.between(0.9, 1.1)).toFixed(5);
  const quote = (time) =>
    feed.quote(
      Object.fromEntries(Object.keys(PRICES).map((symbol) => [symbol, price(symbol)])),
      time,
    );
  function someTime(today, earliest = FIRST_DAY) {
    const day = shiftDay(today, random.chance(0.5) ? -Math.floor(random.between(1, 40)) : 0);
    return `${day > earliest ? day : earliest}T10:00:00Z`;
  }

  function eventOn(today) {
    const account = random.pick(desks.flatMap(({ accounts }) => accounts));
    const kind = random.pick([
      'money',
      'open',
      'open',
      'close',
      'close',
      'accrual',
      'amend',
      'cancel',
    ]);
    seq += 1;
    if (kind === 'money')
      return moneyEvent(account, amount(1), {
        type: random.pick(['deposit', 'withdrawal', 'credit_in']),
        time: someTime(today),
      });
    if (kind === 'close' && open.length > 0) {
      const { position, day } = take(open);
      closes.push(seq);
      return {
        kind,
        position,
        price: '1',
        settledPl: amount(),
        swap: '-1',
        time: someTime(today, day),
      };
    }
    if (kind === 'accrual' && open.length > 0) {
      const { position } = Object.assign(random.pick(open), { day: today });
      return { kind, position, amount: amount() };
    }
    if (kind === 'amend' && closes.length > 0)
      return { kind, of: random.pick(closes), settledPl: amount() };
    if (kind === 'cancel' && closes.length > 0) return { kind, of: take(closes) };
    const [position, symbol, time] = [`${seq}`, random.pick(Object.keys(PRICES)), someTime(today)];
    open.push({ position, day: time.slice(0, 10) });
    const lots = { side: random.pick(['buy', 'sell']), volume: '0.07', price: price(symbol) };
    return { kind: 'open', account: account.number, position, symbol, time, ...lots };
  }

  async function liveThrough(today) {
    brokerage.setClock(`${today}T12:00:00Z`);
    await quote(`${today}T11:00:00Z`);
    await quote(someTime(today).replace('T10', 'T23'));
    const { body } = await feed.events(...times(8, () => eventOn(today)));
    expect(body.held).toEqual([]);

    const { office, groups, accounts } = random.pick(desks);
    await admin.edit('accounts', random.pick(accounts), { groupId: random.pick(groups).id });
    if (random.chance(0.2))
      groups.push(await brokerage.group(office, { currency: groups[0].currency }));
    if (random.chance(0.2)) accounts.push(await brokerage.account(random.pick(groups)));
    if (posted.length > 2)
      await admin.call('reverseTransaction', { ...posted.shift(), acknowledgeRisk: true });
    else posted.push(await admin.post(random.pick(accounts), 'deposit', amount(1)));
  }
  return { offices: desks.map(({ office }) => office), holder: desks[0].accounts[0], liveThrough };
}

test.concurrent.for([20, 21])(
  'three months close, with seed %i',
  { timeout: 120_000 },
  async (seed, { brokerage }) => {
    const { admin } = brokerage;
    const { offices, holder, liveThrough } = await openBusiness(brokerage, seededRandom(seed));
    const officeId = offices[0].id;
    async function run(report, request) {
      const { rows, pages, ratesUsed } = await readWholeReport(admin, {
        report,
        pageSize: 9,
        ...request,
      });
      return { rows, ratesUsed, totals: pages.at(-1).totals };
    }
    const booksOf = (month) =>
      Promise.all([
        ...['office-summary', 'balances', 'transactions', 'closed-trades'].map((report) =>
          run(report, { officeId, ...month }),
        ),
        run('office-summary', {
          officeId,
          from: shiftDay(month.from, 8),
          to: shiftDay(month.from, 20),
        }),
        run('account-statement', { accountId: holder.id, ...month }),
      ]);

    // Only the first office signs off, so the other's months go on changing beside it.
    const signed = [];
    for (let today = FIRST_DAY; today < '2025-02-20'; today = shiftDay(today, 7)) {
      await liveThrough(today);
      const month = MONTHS[signed.length];
      if (!month || month.to >= today) continue;
      signed.push(await booksOf(month));
      await admin.call('signOff', { officeId, through: month.to });
    }
    expect(await Promise.all(MONTHS.map(booksOf))).toEqual(signed);

    const closed = new Map();
    for (const month of MONTHS) {
      const [{ rows, totals }, balances, trades] = await Promise.all(
        ['office-summary', 'balances', 'closed-trades'].map((report) => run(report, month)),
      );
      if (closed.size > 0) expect(cents(totals.currencyEffect)).not.toBe(0);
      for (const line of [totals, ...totals.byOffice, ...rows]) {
        const id = line.groupId ?? line.officeId;
        expect([line.openingBalance, line.openingCredit]).toEqual(
          closed.get(id) ?? ['0.00', '0.00'],
        );
        closed.set(id, [line.closingBalance, line.closingCredit]);
        const steps = STEPS.reduce((sum, name) => sum + cents(line[name]), 0);
        expect(steps).toBe(cents(line.closingBalance));
      }

      const {
        closingBalance: balance,
        closingCredit: credit,
        floatingPl,
        equity,
        accounts,
      } = totals;
      expect(balances.totals).toMatchObject({
        balance,
        credit,
        floatingPl,
        equity,
        accounts,
        missing: [],
      });
      expect(trades.totals.settledPl).toBe(totals.settledPl);
      for (const row of rows) {
        const isOwn = ({ office, group }) => office === row.office && group === row.group;
        const own = balances.rows.filter(isOwn);
        expect([own.length, sumOf(own, 'balance'), sumOf(own, 'credit')]).toEqual([
          row.accounts,
          cents(row.closingBalance),
          cents(row.closingCredit),
        ]);
        // Each account's equity is rounded by itself.
        expect(Math.abs(sumOf(own, 'equity') - cents(row.equity))).toBeLessThanOrEqual(
          own.length / 2,
        );
        expect(sumOf(trades.rows.filter(isOwn), 'settledPl')).toBe(cents(row.settledPl));
      }
    }
    expect(await differencesIn(brokerage)).toEqual([]);
  },
);
