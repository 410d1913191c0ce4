import { expect, test } from '../support/browserTest';
import { cfd, forex } from '../support/symbols';

test('a falling price lists an account, and the offered deposit ends its margin call', async ({
  brokerage,
  phone,
}) => {
  const { admin, feed } = brokerage;
  const { office, account, client } = await brokerage.desk({ group: { stopOutPct: '50' } });
  await admin.post(account, 'deposit', '5000');
  await feed.symbols('EURUSD');
  await feed.quote({ EURUSD: '1.10000' });
  await feed.open(account);

  await phone.signIn(await brokerage.dealer([office]));
  await expect(phone.figure('In call')).toContainText('0');
  await phone.tap(/^Margin watch/);
  await expect(phone.text('Nobody is near margin call')).toBeVisible();

  await feed.quote({ EURUSD: '1.06000' });
  const row = phone.button(/^Ada Byron/);
  await expect(row).toContainText(/1,000\.00\sUSD.*90\.91%In call/);
  await row.click();
  await expect(phone.sheet()).toContainText(/1,100\.00\sUSD.*100\.01\sUSD.*Margin call at1\.06100/);
  await phone.expectAccessible();

  await phone.tap('Deposit');
  await expect(phone.field('Amount')).toHaveValue('100.01');
  await phone.tap('Review');
  await phone.tap('Confirm');
  await phone.expectToast('Deposit posted');
  await phone.tap('Back');
  await expect(row).toContainText(/100\.00%.*Near call/);
  await expect(phone.figure('In call')).toContainText('0');

  await row.click();
  await phone.tap('Open account');
  await expect(phone.figure('Balance')).toContainText('5,100.01 USD');
  await expect(phone.fact('Stop-out at').first()).toContainText('1.05449');
  await phone.tap('Back');
  await phone.tap('Ring Ada Byron');
  await phone.expectToast(client.phone);
});

test('exposure follows prices and filters, and a symbol opens its holders', async ({
  brokerage,
  phone,
}) => {
  const { feed } = brokerage;
  const { group, account } = await brokerage.desk();
  const symbol = 'EUR/USD';
  await feed.symbols(forex('EURUSD', { symbol }), cfd('COCOA', 'USD'));
  await feed.quote({ [symbol]: '1.10500' });
  await feed.open(account, { symbol, volume: '3' });
  await feed.open(account, { symbol: 'COCOA', price: '9000' });
  await feed.open(await brokerage.account(group), { symbol, side: 'sell', price: '1.10200' });

  await phone.signIn(brokerage.admin);
  await expect(phone.figure('In call')).toContainText('2');
  await phone.tap(/^Exposure/);
  const row = phone.button(/^EUR\/USD/);
  await expect(row).toContainText(/Long 2 lots.*221,000\.00 USD.*\+1,200\.00/);
  await expect(phone.button(/^COCOA/)).toContainText('n/a');
  await expect(phone.text(/^No price or rate for COCOA/)).toBeVisible();
  await phone.expectAccessible();

  await feed.quote({ [symbol]: '1.11000' });
  await expect(row).toContainText('222,000.00 USD');
  await phone.radio('Demo').click();
  await expect(phone.text('No open positions')).toBeVisible();
  await phone.radio('Live').click();

  await row.click();
  await expect(phone.heading('EUR/USD exposure')).toBeVisible();
  await expect(phone.button(/100001/)).toContainText(/Long 3 lots · 1\.10000333,000\.00 USD/);
  await expect(phone.text(/^\d lots? at /)).toHaveText(['3 lots at 1.10000', '1 lot at 1.10200']);
  await phone.expectAccessible();
  await phone.tap(/100002.*Short 1 lot/);
  await expect(phone.figure('Floating P/L')).toContainText('−800.00 USD');

  await phone.page.goto(`/symbols/${encodeURIComponent(symbol)}`);
  await expect(phone.fact('Net value')).toContainText('222,000.00 USD');
  await phone.tap('Accounts');
  await expect(phone.heading('EUR/USD exposure')).toBeVisible();
});
