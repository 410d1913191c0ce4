import { expect } from 'vitest';
import { reasonOf, test } from '../support/serverTest';

test('a deposit, a trade, a move and a reversal all reach Status', async ({ brokerage }) => {
  const { admin, feed } = brokerage;
  const { office, account } = await brokerage.desk();
  const deposit = await admin.post(account, 'deposit', '5000');
  await feed.symbols('EURUSD');
  await feed.quote({ EURUSD: ['1.10500', '1.10512'] });
  const ticket = await feed.open(account, { volume: '1.5' });
  await feed.close(ticket, '12.34', { volume: '0.5' });

  const vip = await brokerage.group(office, { name: 'VIP' });
  await admin.edit('accounts', account, { groupId: vip.id, source: 'live-1' });
  expect(await admin.call('getStatus', { groupId: vip.id })).toMatchObject({
    balance: '5012.34',
    floatingPl: '500.00',
    settledPl: '0.00',
    equity: '5512.34',
    openPositions: 1,
  });
  expect((await feed.send({ wantPostings: true })).body.postings).toMatchObject([
    { id: deposit.id, balanceChange: '5000.00' },
  ]);

  expect(await reasonOf(admin.call('reverseTransaction', { id: deposit.id }))).toBe(
    'risk-not-acknowledged',
  );
  await admin.call('reverseTransaction', { id: deposit.id, acknowledgeRisk: true });
  expect(await admin.call('getStatus')).toMatchObject({ balance: '12.34', settledPl: '12.34' });
});

test('later pages of a breakdown are read at the instant of the first', async ({ brokerage }) => {
  const { admin } = brokerage;
  const { group, client, account } = await brokerage.desk();
  for (let amount = 1; amount <= 26; amount++) {
    await admin.post(await brokerage.account(group, { clientId: client.id }), 'deposit', amount);
  }

  const first = await admin.call('getBreakdown', { figure: 'balance' });
  await admin.post(account, 'deposit', '0.50');
  const second = await admin.call('getBreakdown', { figure: 'balance', cursor: first.next });

  expect(first.rows[0].value).toBe('26.00');
  expect(second.rows.map(({ value }) => value)).toEqual(['1.00', '0.00']);
  expect(second).toMatchObject({ asOf: first.asOf, totals: { balance: '351.00' } });
  expect(Math.abs(Date.parse(first.asOf) - Date.now())).toBeLessThan(60_000);
});
