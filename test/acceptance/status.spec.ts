import { expect, test } from '../support/browserTest';

test('check 7: Floating P/L', async ({ brokerage, phone }) => {
  const { account } = await brokerage.desk();
  await brokerage.feed.symbols('EURUSD');
  await brokerage.feed.open(account, { volume: '1', price: '1.1000' });
  await brokerage.feed.quote({ EURUSD: ['1.1050', '1.1052'] });
  await phone.signIn(brokerage.admin);
  await expect(phone.figure('Floating P/L')).toContainText('+500.00 USD');
  await phone.expectAccessible();

  await phone.figure('Floating P/L').click();
  await expect(phone.button(/100001.*\+500\.00/)).toBeVisible();
  await phone.expectAccessible();
});

test('the filters pick the office, group, account type and period', async ({
  brokerage,
  phone,
}) => {
  const { admin, feed } = brokerage;
  const london = await brokerage.desk({ office: { code: 'LDN', baseCurrency: 'GBP' } });
  const dubai = await brokerage.desk({ office: { code: 'DXB' } });
  const vip = await brokerage.group(dubai.office, { name: 'VIP' });
  await admin.post(london.account, 'deposit', '100');
  await admin.post(await brokerage.account(vip), 'deposit', '20');
  await admin.post(await brokerage.account(vip, { type: 'demo' }), 'deposit', '9000');
  await feed.symbols('EURUSD', 'GBPUSD');
  await feed.quote({ GBPUSD: '1.25' });
  const time = new Date(Date.now() - 24 * 3600_000).toISOString();
  await feed.close(await feed.open(dubai.account, { time }), '3.00', { time });

  await phone.signIn(admin);
  await expect(phone.figure('Equity')).toContainText(/148\.00 USD.*All offices, shown in USD/);
  const choose = async (chip, option) => {
    await expect(phone.sheet()).toHaveCount(0);
    await phone.tap(chip);
    await phone.radio(option).click();
  };
  await choose(/^Period/, 'Yesterday');
  await expect(phone.figure('Settled P/L')).toContainText('+3.00 USD');
  await choose(/^Group/, /^VIP/);
  await expect(phone.figure('Balance')).toContainText('20.00 USD');
  await choose(/^Account type/, 'All');
  await expect(phone.figure('Balance')).toContainText('9,020.00 USD');
  await choose(/^Office/, /^LDN/);
  await expect(phone.figure('Balance')).toContainText('100.00 GBP');
});

test('a missing price is n/a and named, until the next refresh brings it', async ({
  brokerage,
  phone,
}) => {
  const { account } = await brokerage.desk();
  await brokerage.server.db
    .doc(`preferences/${brokerage.admin.id}`)
    .set({ refreshSeconds: 5, theme: 'light' });
  await brokerage.feed.symbols('EURUSD');
  await brokerage.feed.open(account);
  await phone.signIn(brokerage.admin);
  await expect(phone.figure('Floating P/L')).toContainText('n/a');
  await expect(phone.text(/^No price or rate for EURUSD/)).toBeVisible();
  await phone.expectAccessible();

  await brokerage.feed.quote({ EURUSD: '1.09' }, new Date(Date.now() - 60_000).toISOString());
  await expect(phone.figure('Floating P/L')).toContainText('−1,000.00 USD');
  await expect(phone.text('Valued with stale prices: EURUSD.')).toBeVisible();
});

test('a breakdown pages to its end, where a rounding row makes it add up', async ({
  brokerage,
  phone,
}) => {
  const { group, client, account } = await brokerage.desk({ group: { currency: 'EUR' } });
  await brokerage.feed.symbols('EURUSD');
  await brokerage.feed.quote({ EURUSD: '1.104' });
  await brokerage.admin.post(account, 'deposit', '1');
  for (let count = 1; count < 30; count++) {
    await brokerage.admin.post(
      await brokerage.account(group, { clientId: client.id }),
      'deposit',
      '1',
    );
  }
  await phone.signIn(brokerage.admin, '/breakdown/balance');
  await expect(phone.figure('Total')).toContainText('33.12 USD');
  await phone.figure('Total').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 900);
    await expect(phone.text('Rounding')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(phone.text('0.12 USD')).toBeVisible();
  await expect(phone.button(/100030/)).toBeVisible();
});

test('a total names demo money and its period, whose chips may be out of view', async ({
  brokerage,
  phone,
}) => {
  await brokerage.desk();
  await phone.signIn(brokerage.admin);
  for (const [type, words] of [
    ['Demo', 'Demo only'],
    ['All', 'Live and demo'],
  ]) {
    await phone.tap(/^Account type/);
    await phone.radio(type).click();
    await expect(phone.figure('Equity')).toContainText(words);
  }
  await phone.tap(/^Period for settled/);
  await phone.radio('Last month').click();
  await phone.tap(/^Settled P/);
  await expect(phone.figure('Total')).toContainText('Last month');
});
