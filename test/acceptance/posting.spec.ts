import { expect, test, withMotion } from '../support/browserTest';

async function openAccount({ brokerage, phone }, ...postings) {
  const { office, account } = await brokerage.desk();
  for (const [type, amount] of postings) await brokerage.admin.post(account, type, amount);
  await phone.signIn(await brokerage.dealer([office]), `/accounts/${account.id}`);
  return account;
}

test('check 3: Deposit', async ({ brokerage, phone }) => {
  await brokerage.desk();
  await phone.signIn(brokerage.admin);
  await phone.figure('Balance').click();
  await phone.tap(/100001/);
  await expect(phone.figure('Balance')).toContainText('0.00 USD');

  await phone.review('Deposit', '500');
  await expect(phone.sheet()).toContainText(/\+500\.00 USD.*Ada Byron.*Account 100001/);
  await phone.tap('Confirm');
  const confirmedAt = Date.now();
  await expect(phone.figure('Balance')).toContainText('500.00 USD');
  await phone.page.evaluate(() => history.go(-2));
  await phone.tab('Live Log').click();
  await expect(phone.button(/Deposit.*100001.*\+500\.00/)).toBeInViewport();

  expect(Date.now() - confirmedAt).toBeLessThan(2000);
  await phone.expectToast('Deposit posted');
});

test('check 4: Withdrawal limit', async ({ brokerage, phone }) => {
  const account = await openAccount({ brokerage, phone }, ['deposit', '500']);
  await phone.review('Withdrawal', '600');
  await expect(phone.text(/^Insufficient funds\. At most 500\.00.USD/)).toBeVisible();
  await expect(phone.field('Amount')).toHaveValue('600');
  expect(await brokerage.read('accounts', account.id)).toMatchObject({ balanceMinor: 50000 });
  await phone.expectAccessible();
});

test('check 5: Credit out floor', async ({ brokerage, phone }) => {
  await openAccount({ brokerage, phone }, ['credit_in', '100']);
  await expect(phone.figure('Credit')).toContainText('100.00 USD');
  await phone.review('Credit out', '150');
  await expect(phone.text(/^Insufficient credit/)).toBeVisible();

  await phone.field('Amount').fill('100');
  await phone.tap('Review');
  await phone.tap('Confirm');
  await expect(phone.figure('Credit')).toHaveText('Credit0.00 USD');
});

test('check 6: Adjustment comment', async ({ brokerage, phone }) => {
  await openAccount({ brokerage, phone }, ['deposit', '500']);
  await phone.review('Adjustment', '−20', '   ');
  await expect(phone.text('A comment is required.')).toBeVisible();
  await expect(phone.sheet()).toHaveCount(0);

  await phone.field('Comment').fill('Fee charged twice');
  await expect(phone.radio('− Subtract')).toBeChecked();
  await phone.tap('Review');
  await phone.tap('Confirm');
  await expect(phone.figure('Balance')).toContainText('480.00 USD');
});

test('check 8: Reversal', async ({ brokerage, phone, secondPhone }) => {
  const { account } = await brokerage.desk();
  await brokerage.admin.post(account, 'deposit', '120');
  const deposit = await brokerage.admin.post(account, 'deposit', '500');
  await secondPhone.signIn(brokerage.admin, `/transactions/${deposit.id}`);
  await secondPhone.tap('Reverse');

  await phone.signIn(brokerage.admin, `/accounts/${account.id}`);
  await phone.tap(/Deposit.*\+500\.00/);
  await phone.tap('Reverse');
  await phone.tap('Confirm');
  await expect(phone.text('Already reversed')).toBeVisible();
  await phone.expectAccessible();
  await phone.fact('Reversed by').click();
  await expect(phone.fact('Reverses')).toBeVisible();
  await phone.fact('Account').click();
  await expect(phone.figure('Balance')).toContainText('120.00 USD');

  await expect(secondPhone.sheet()).toContainText('Already reversed');
  await expect(secondPhone.button('Confirm')).toBeDisabled();
});

withMotion(() => {
  test('a double tap posts once, also after the sheet was cancelled and opened again', async ({
    brokerage,
    phone,
  }) => {
    await openAccount({ brokerage, phone });
    await phone.review('Deposit', '1.234,50');
    await phone.tap('Cancel');
    await expect(phone.sheet()).toHaveCount(0);
    await phone.tap('Review');
    await phone.expectAccessible();
    await phone.button('Confirm').click({ clickCount: 3 });
    await expect(phone.figure('Balance')).toContainText('1,234.50 USD');
    expect(await brokerage.list('moneyTransactions')).toHaveLength(1);
  });
});

test('the server’s refusal is worded plainly and keeps what was typed', async ({
  brokerage,
  phone,
}) => {
  const account = await openAccount({ brokerage, phone }, ['deposit', '500']);
  await phone.review('Withdrawal', '400', 'To the bank');
  await phone.page.route('**/postMoneyTransaction', async (route) => {
    await brokerage.admin.post(account, 'withdrawal', '200');
    await route.fallback();
  });
  await phone.tap('Confirm');
  await expect(phone.sheet()).toHaveCount(0);
  await expect(phone.text(/^Insufficient funds\. At most 300\.00/)).toBeVisible();
  await expect(phone.field('Comment')).toHaveValue('To the bank');
});

test('an ambiguous amount says why, and leaving asks first', async ({ brokerage, phone }) => {
  await openAccount({ brokerage, phone });
  await phone.review('Deposit', '1,234');
  await expect(phone.text(/^Ambiguous/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await expect(phone.sheet()).toHaveCount(0);
  await expect(phone.field('Amount')).toHaveValue('1,234');
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.tap('New transaction');
  await expect(phone.field('Amount')).toHaveValue('');
});

test('a withdrawal into margin call shows the level, and needs the risk acknowledged', async ({
  brokerage,
  phone,
}) => {
  const account = await openAccount({ brokerage, phone }, ['deposit', '3000']);
  await brokerage.feed.symbols('EURUSD');
  await brokerage.feed.quote({ EURUSD: '1.09000' });
  await brokerage.feed.open(account);
  await expect(phone.figure('Margin level')).toContainText('181.82%');
  await expect(phone.figure('Free funds')).toContainText('1,900.00 USD');
  await phone.expectAccessible();

  await phone.review('Withdrawal', '1000');
  await expect(phone.sheet().getByTestId('change:marginLevelPct')).toContainText(
    /181\.82%.*90\.91%/,
  );
  await expect(phone.sheet()).toContainText('The account would be in margin call.');
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.checkbox('I accept this risk').click();
  await phone.tap('Confirm');
  await expect(phone.figure('Balance')).toContainText(/Margin call.*2,000\.00 USD/);
});
