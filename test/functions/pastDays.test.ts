import { describe, expect } from 'vitest';
import { readWholeReport } from '../support/reports';
import { refusalOf, test } from '../support/serverTest';
import { forex } from '../support/symbols';
import { differencesIn } from '../support/verify';
import { moneyEvent, times } from './scenes';

const DECEMBER = { from: '2024-12-01', to: '2024-12-31' };
const JANUARY = { from: '2025-01-01', to: '2025-01-31' };
const noon = (day) => `${day}T12:00:00.000Z`;
const run = ({ admin }, report, request) => readWholeReport(admin, { report, ...request });
const summary = async (brokerage, request) =>
  (await run(brokerage, 'office-summary', request)).totals;

/** A dollar office takes 10,000 kroner in December at 10 to the dollar. In January the rate is 12.5. */
async function kroner(brokerage) {
  const { admin, feed } = brokerage;
  brokerage.setClock(noon('2024-12-10'));
  const desk = await brokerage.desk({ office: { code: 'NYC' }, group: { currency: 'NOK' } });
  await feed.symbols('USDNOK', 'EURUSD');
  await feed.quote({ USDNOK: '10', EURUSD: '1.11' });
  const deposit = await admin.post(desk.account, 'deposit', '10000');
  brokerage.setClock(noon('2025-01-05'));
  await feed.quote({ USDNOK: '12.5', EURUSD: '1.2' });
  const signOff = (through) => admin.call('signOff', { officeId: desk.office.id, through });
  return { ...desk, deposit, signOff };
}

describe.concurrent('a month that has ended', () => {
  test('keeps its rates, and the next opens where it closed', async ({ brokerage }) => {
    await kroner(brokerage);
    expect(await summary(brokerage, DECEMBER)).toMatchObject({
      deposit: '1000.00',
      closingBalance: '1000.00',
    });
    expect((await run(brokerage, 'transactions', DECEMBER)).totals.deposit).toBe('1000.00');
    const totals = {
      openingBalance: '1000.00',
      currencyEffect: '-200.00',
      closingBalance: '800.00',
    };
    expect(await run(brokerage, 'office-summary', JANUARY)).toMatchObject({
      totals,
      ratesUsed: [
        { from: 'NOK', to: 'USD', rate: '0.1', day: '2024-12-31' },
        { from: 'NOK', to: 'USD', rate: '0.08', day: '2025-01-31' },
      ],
    });
    expect(await summary(brokerage, { from: JANUARY.from })).toMatchObject(totals);
    expect(await summary(brokerage, { ...JANUARY, rates: 'latest' })).toMatchObject({
      openingBalance: '800.00',
      currencyEffect: '0.00',
    });
  });

  test('has its own positions and accounts, and agrees with Status', async ({ brokerage }) => {
    const { admin, feed } = brokerage;
    const { account, group } = await kroner(brokerage);
    const ticket = await feed.open(account, { volume: '3', time: noon('2024-12-12') });
    await feed.close(ticket, '500', { volume: '1', time: noon('2024-12-20') });
    await feed.close(ticket, '70');
    await brokerage.account(group);

    const floatingOn = async (to) => (await summary(brokerage, { to })).floatingPl;
    const days = ['2024-12-11', '2024-12-12', '2024-12-19', '2024-12-20', '2025-01-05'];
    expect(await Promise.all(days.map(floatingOn))).toEqual([
      '0.00',
      '3000.00',
      '3000.00',
      '2000.00',
      '0.00',
    ]);
    expect(await summary(brokerage, DECEMBER)).toMatchObject({
      accounts: 1,
      settledPl: '50.00',
      equity: '3050.00',
    });
    expect(
      await run(brokerage, 'account-statement', { ...DECEMBER, accountId: account.id }),
    ).toMatchObject({
      totals: { floatingPl: '20000.00', equity: '30500.00' },
      positions: [{ symbol: 'EURUSD', volume: '2', openPrice: '1.10000', marketPrice: '1.11000' }],
      ratesUsed: [{ from: 'USD', to: 'NOK', rate: '10' }],
    });
    expect(await admin.call('getStatus', DECEMBER)).toMatchObject({
      settledPl: '50.00',
      balance: '845.60',
    });
    expect(await admin.call('getBreakdown', { ...DECEMBER, figure: 'settledPl' })).toMatchObject({
      rows: [{ value: '50.00' }, { value: '0.00' }],
    });
  });

  test('says so where a later close had to stand in', async ({ brokerage }) => {
    const { account } = await kroner(brokerage);
    await brokerage.feed.events(moneyEvent(account, '100', { time: noon('2024-11-03') }));
    expect(await run(brokerage, 'office-summary', { to: '2024-11-30' })).toMatchObject({
      totals: { closingBalance: '10.00', accounts: 1 },
      laterCloses: ['USDNOK'],
    });
  });

  test('gives a late close to the group that held the account', async ({ brokerage }) => {
    const { admin, feed } = brokerage;
    const { account, office, group } = await kroner(brokerage);
    const ticket = await feed.open(account, { time: noon('2024-12-12') });
    const vip = await brokerage.group(office, { name: 'VIP', currency: 'NOK' });
    await admin.edit('accounts', account, { groupId: vip.id });
    await feed.close(ticket, '500', { time: noon('2024-12-28') });

    expect((await run(brokerage, 'office-summary', DECEMBER)).rows).toMatchObject([
      { group: 'Standard', settledPl: '500.00', equity: '10500.00', accounts: 1 },
      { group: 'VIP', settledPl: '0.00', equity: '0.00', accounts: 0 },
    ]);
    for (const report of ['balances', 'closed-trades']) {
      const rowsOf = async ({ id }) =>
        (await run(brokerage, report, { ...DECEMBER, groupId: id })).rows;
      expect([await rowsOf(group), await rowsOf(vip)]).toMatchObject([[{ group: 'Standard' }], []]);
    }
  });
});

describe.concurrent('a sign-off', () => {
  test('takes only days that have ended, and is for good', async ({ brokerage }) => {
    const { admin } = brokerage;
    const { office, signOff } = await kroner(brokerage);
    expect((await refusalOf(signOff('2025-01-05'))).fields).toEqual({ through: 'day-not-ended' });
    const twice = await Promise.all([signOff(DECEMBER.to), signOff(DECEMBER.to)]);
    expect([...twice, await signOff('2024-12-01')]).toEqual(
      times(3, () => ({ through: DECEMBER.to })),
    );
    expect(await brokerage.list('auditEntries', { action: 'sign-off' })).toHaveLength(1);
    await admin.edit('offices', office, { name: 'New York' });
    expect(await refusalOf(admin.edit('offices', office, { baseCurrency: 'EUR' }))).toMatchObject({
      reason: 'field-locked',
    });

    await signOff('2025-01-02');
    expect((await run(brokerage, 'balances', DECEMBER)).signOffs).toEqual([
      {
        office: 'NYC',
        through: DECEMBER.to,
        by: admin.email,
        at: expect.stringMatching(/^2025-01-05/),
      },
    ]);
    expect((await run(brokerage, 'balances', JANUARY)).signOffs).toEqual([]);
  });

  test('sends a late event to the first open day, with its true time', async ({ brokerage }) => {
    const { account, signOff } = await kroner(brokerage);
    await signOff(DECEMBER.to);
    await brokerage.feed.events(moneyEvent(account, '100', { time: noon('2024-12-28') }));

    expect((await summary(brokerage, DECEMBER)).deposit).toBe('1000.00');
    for (const report of ['transactions', 'account-statement']) {
      expect(
        (await run(brokerage, report, { to: '2025-01-01', accountId: account.id })).rows,
      ).toMatchObject([
        { time: '2024-12-28T12:00:00.000+00:00', countedOn: '2025-01-01', amount: '100.00' },
      ]);
    }
    expect(await differencesIn(brokerage)).toEqual([]);
  });

  test('lets no event that races it into its days afterwards', async ({ brokerage }) => {
    const { account, signOff } = await kroner(brokerage);
    const feeding = (async () => {
      for (const event of times(12, () => moneyEvent(account, '10', { time: noon('2024-12-28') })))
        await brokerage.feed.events(event);
    })();
    await signOff(DECEMBER.to);
    const signed = await summary(brokerage, DECEMBER);
    await feeding;
    expect(await summary(brokerage, DECEMBER)).toEqual(signed);
    expect((await summary(brokerage, JANUARY)).closingBalance).toBe('809.60');
  });

  test('freezes its own office’s prices and symbols, and no other’s', async ({ brokerage }) => {
    const { feed } = brokerage;
    const { account, signOff } = await kroner(brokerage);
    const other = await brokerage.desk({ office: { code: 'OSL' }, group: { currency: 'NOK' } });
    await feed.events(moneyEvent(other.account, '10000', { time: noon('2024-12-10') }));
    await feed.open(account, { time: noon('2024-12-12') });
    await feed.quote({ USDNOK: '8' }, noon('2024-12-20'));
    await signOff(DECEMBER.to);

    await feed.quote({ USDNOK: '5', EURUSD: '1' }, noon('2024-12-15'));
    const second = brokerage.otherFeed('live-2');
    await second.symbols('USDNOK');
    await second.quote({ USDNOK: '4' }, noon('2024-12-30'));
    await feed.symbols(forex('EURUSD', { quoteCurrency: 'CHF' }));

    const byOffice = async (to) =>
      (await summary(brokerage, { to })).byOffice.map((one) => [
        one.closingBalance,
        one.floatingPl,
      ]);
    expect(await byOffice('2024-12-19')).toEqual([
      ['1000.00', '1000.00'],
      ['2000.00', '0.00'],
    ]);
    expect(await byOffice('2024-12-31')).toEqual([
      ['1250.00', '1000.00'],
      ['2500.00', '0.00'],
    ]);
  });

  test('of more days than one step takes freezes each of them', async ({ brokerage }) => {
    const { account, signOff } = await kroner(brokerage);
    const timeOf = (date) => new Date(Date.UTC(2024, 0, date, 12)).toISOString();
    await brokerage.feed.events(moneyEvent(account, '1', { time: timeOf(1) }));
    const quotes = times(104, (n) => ({
      symbol: 'USDNOK',
      bid: `${n + 1}`,
      ask: `${n + 1}`,
      time: timeOf(n + 1),
    }));
    await brokerage.feed.send({ quotes });
    expect(await signOff(DECEMBER.to)).toEqual({ through: DECEMBER.to });
    for (const date of [1, 99, 100, 101, 104]) {
      const { ratesUsed } = await run(brokerage, 'balances', { to: timeOf(date).slice(0, 10) });
      expect(1 / Number(ratesUsed[0].rate)).toBeCloseTo(date);
    }
  });

  test('shows what is unfinished in its office, and records it', async ({ brokerage }) => {
    const { admin, feed } = brokerage;
    const { office, account } = await brokerage.desk({
      account: { source: feed.source, login: '7' },
    });
    const { id: posting } = await admin.post(account, 'deposit', '5');
    await feed.events(
      { kind: 'ack', posting, accepted: false, reason: 'No' },
      { kind: 'balance', account: account.number, balance: '77', credit: '0' },
    );
    await feed.open(account, { symbol: 'UNLISTED' });

    const unfinishedIn = ({ id }) => admin.call('getUnfinished', { officeId: id });
    expect(await unfinishedIn(office)).toEqual({
      heldEvents: 1,
      rejectedPostings: 1,
      differences: 1,
    });
    expect(Object.values(await unfinishedIn(await brokerage.office()))).toEqual([0, 0, 0]);
    await admin.call('signOff', { officeId: office.id, through: DECEMBER.to });
    const heldIn = async (range) =>
      (await run(brokerage, 'balances', { officeId: office.id, to: range.to })).heldEvents;
    expect([await heldIn(DECEMBER), await heldIn(JANUARY)]).toEqual([0, 1]);
    const [{ changes }] = await brokerage.list('auditEntries', { action: 'sign-off' });
    expect(changes).toContainEqual({ field: 'heldEvents', before: null, after: 1 });
  });
});
