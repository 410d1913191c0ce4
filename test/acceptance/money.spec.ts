import { limitedDesk } from '../functions/scenes';
import { expect, test, withMotion } from '../support/browserTest';
import { countTaps } from '../support/taps';

const LINKED = { source: 'live-1', login: '77' };
const afterCommit = (route) => route.fetch().then(() => route.abort());

test('a second dealer is told who posted the same wire, and what waits', async ({
  brokerage,
  phone,
}) => {
  const { admin } = brokerage;
  await brokerage.dealer([], { role: 'admin' });
  const { office, account } = await brokerage.desk({ office: { approvalAbove: '8000' } });
  await admin.post(account, 'deposit', '5000', { reference: 'FT2401' });
  await admin.post(account, 'deposit', '9000');
  await phone.signIn(await brokerage.dealer([office]), `/accounts/${account.id}`);

  await phone.review('Deposit', '5000 EUR');
  await expect(phone.text('This amount is in EUR, but the account is in USD.')).toBeVisible();
  await phone.field('Amount').fill('$5,000');
  await phone.tap('5,000.00?');
  await phone.field('Reference').fill('ft 2401');
  await phone.tap('Review');
  await expect(phone.sheet()).toContainText(
    /this reference\. .+ posted it to account 100001 on .+, receipt 100001-2/,
  );
  await expect(phone.button('Confirm')).toBeDisabled();

  await phone.tap('Cancel');
  await phone.field('Reference').fill('');
  await phone.tap('Review');
  await expect(
    phone.text(/^This may have been posted already\. .+ receipt 100001-2/),
  ).toBeVisible();
  await expect(phone.sheet()).toContainText(/Deposit · \+9,000\.00.*This will wait/);
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.checkbox('I accept this risk').click();
  await phone.expectAccessible();
  await phone.tap('Confirm');
  await phone.expectToast('Deposit awaits approval');
});

test('a refusal shows before Confirm, and goes with its cause', async ({ brokerage, phone }) => {
  const { admin } = brokerage;
  const { account } = await brokerage.desk();
  await phone.signIn(admin, `/accounts/${account.id}`);
  const refusal = phone.text(/^Insufficient funds/);
  await phone.review('Withdrawal', '400');
  await expect(refusal).toBeVisible();
  await admin.post(account, 'deposit', '500');
  await expect(refusal).toHaveCount(0);

  await phone.tap('Review');
  await admin.post(account, 'withdrawal', '200');
  await expect(refusal).toContainText('At most 300.00');
  await expect(phone.button('Confirm')).toBeDisabled();
  await admin.post(account, 'deposit', '150');
  await phone.tap('Confirm');
  await expect(phone.figure('Balance')).toContainText(/\D50\.00 USD/);
});

withMotion(() => {
  test('further taps just after Review neither confirm nor close the sheet', async ({
    brokerage,
    phone,
  }) => {
    const { account } = await brokerage.desk();
    await phone.signIn(brokerage.admin, `/accounts/${account.id}/post?amount=500`);
    await phone.button('Review').scrollIntoViewIfNeeded();
    // In the page, so that a busy machine cannot make them late.
    await phone.button('Review').evaluate(async (review) => {
      const until = performance.now() + 500;
      review.click();
      while (performance.now() < until) {
        for (const button of [document.querySelector('[aria-label="Confirm"]'), review]) {
          const box = button?.getBoundingClientRect();
          if (box) document.elementFromPoint(box.x + 50, box.y + 20)?.click();
        }
        await new Promise(requestAnimationFrame);
      }
    });
    await phone.tap('Cancel');
    expect(await brokerage.list('moneyTransactions')).toEqual([]);
  });
});

test('a double tap opens one form, so none is left to post from again', async ({
  brokerage,
  phone,
}) => {
  const { account } = await brokerage.desk();
  await phone.signIn(brokerage.admin, `/accounts/${account.id}`);
  await expect(phone.button('New transaction')).toBeEnabled();
  await phone.button('New transaction').evaluate((button) => [button.click(), button.click()]);
  await expect(phone.field('Amount')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.heading('Account 100001')).toBeVisible();
});

test('a transfer takes at most 9 taps from Status, and its reversal outlasts a lost reply', async ({
  brokerage,
  phone,
}) => {
  const { admin, feed } = brokerage;
  const { office, client, account } = await brokerage.desk();
  await brokerage.account(await brokerage.group(office, { currency: 'EUR' }), {
    clientId: client.id,
  });
  await admin.post(account, 'deposit', '1000');
  await feed.symbols('EURUSD');
  await feed.quote({ EURUSD: '1.25000' });
  await phone.signIn(admin);
  const taps = await countTaps(phone.page);

  await phone.figure('Balance').click();
  await phone.tap(/100001/);
  await phone.tap('New transaction');
  await phone.radio('Transfer').click();
  await phone.radio(/Account 100002/).click();
  await phone.field('Amount').click();
  await phone.field('Amount').fill('250');
  await phone.tap('Review');
  await expect(phone.sheet()).toContainText(/1,000\.00 USD.*750\.00 USD/);
  await expect(phone.figure('receiving')).toContainText(/0\.00 EUR.*200\.00 EUR.*1 USD = 0\.8.EUR/);
  await phone.tap('Confirm');
  await expect(phone.figure('Balance')).toContainText('750.00 USD');
  expect(await taps()).toBe(8);

  await phone.tap(/Transfer.*To account 100002/);
  await expect(phone.heading('Receipt 100001-3')).toBeVisible();
  await expect(phone.fact('To account')).toContainText('+200.00');
  await phone.page.route('**/reverseTransaction', afterCommit, { times: 1 });
  await phone.tap('Reverse');
  await phone.tap('Confirm');
  await expect(phone.heading('It went through')).toBeVisible();
  await phone.tap('OK');
  await phone.tap('Back');
  await expect(phone.button(/Transfer.*−250\.00.*Reversed/)).toBeVisible();
  await expect(phone.figure('Balance')).toContainText('1,000.00 USD');

  await phone.page.evaluate(() => history.go(-2));
  await phone.tab('Live Log').click();
  await phone.checkbox('Transfer').click();
  await expect(phone.button(/Reversal/)).toHaveCount(0);
  await expect(phone.button(/Transfer.*Reversed/)).toHaveCount(2);
});

test('a waiting transfer is listed on the account that would receive it', async ({
  brokerage,
  phone,
}) => {
  const { group, client, account, dealer } = await limitedDesk(brokerage);
  const receiving = await brokerage.account(group, { clientId: client.id });
  await brokerage.approve(await dealer.post(account, 'deposit', '5000'));
  await dealer.call('transferMoney', {
    fromAccountId: account.id,
    toAccountId: receiving.id,
    amount: '2000',
    idempotencyKey: crypto.randomUUID(),
  });
  await phone.signIn(dealer, `/accounts/${receiving.id}`);
  await expect(phone.button(/From account 100001.*\+2,000\.00.*Awaiting approval/)).toBeVisible();
  await phone.review('Deposit', '2000');
  await expect(phone.sheet()).toContainText(/Transfer · \+2,000\.00.USD · From account 100001/);
});

test('differences are live, and one in a third decimal or in credit is settled', async ({
  brokerage,
  phone,
}) => {
  const { admin, feed } = brokerage;
  const { account } = await brokerage.desk({ group: { currency: 'KWD' }, account: LINKED });
  await admin.post(account, 'deposit', '40');
  await phone.signIn(admin, '/health/differences');
  await expect(phone.text('All clear')).toBeVisible();
  await feed.events({ kind: 'balance', account: account.number, balance: '1.005', credit: '20' });
  await expect(phone.fact('Their balance')).toContainText('1.005');
  await expect(phone.fact('Our balance')).toContainText('40.000');
  await expect(phone.fact('Of ours, unsent')).toContainText('40.000');

  for (const settle of ['Settle in our books', 'Settle the credit in our books']) {
    await phone.tap(settle);
    await phone.field('Comment').fill('Theirs is right');
    await phone.tap('Review');
    await phone.tap('Confirm');
    await expect(phone.figure('Balance')).toContainText('41.005 KWD');
    await phone.tap('Back');
  }
  await expect(phone.text('All clear')).toBeVisible();
});

test('an account is deleted once nothing is open, and keeps its transactions', async ({
  brokerage,
  phone,
}) => {
  const { admin } = brokerage;
  await brokerage.dealer([], { role: 'admin' });
  const { office, client, account } = await brokerage.desk({
    office: { approvalAbove: '60' },
    account: LINKED,
  });
  const deposit = await admin.post(account, 'deposit', '50');
  const withdrawal = await admin.post(account, 'withdrawal', '50');
  await admin.call('markPostingEntered', deposit);
  const request = await admin.call('reverseTransaction', deposit);
  await phone.signIn(await brokerage.dealer([office]), `/transactions/${deposit.id}`);
  await expect(phone.text('Its reversal awaits approval.')).toBeVisible();
  await expect(phone.text(/^Marked as entered by /)).toBeVisible();

  await phone.fact('Account').click();
  await phone.tap('Edit account');
  await phone.tap('Delete account');
  await phone.tap('Delete');
  await expect(phone.sheet()).toContainText(/awaits approval\. A trading server has yet to accept/);
  await admin.call('withdrawApproval', request);
  await admin.call('markPostingEntered', withdrawal);
  await phone.tap('Delete');
  await phone.expectToast('Account deleted');

  await admin.call('deleteClient', client);
  await phone.page.goto(`/transactions/${deposit.id}`);
  await expect(phone.fact('Client')).toContainText('Ada Byron');
  await phone.fact('Account').click();
  await phone.tap('Statement');
  await expect(phone.figure('total:Deposits')).toContainText('50.00');
});
