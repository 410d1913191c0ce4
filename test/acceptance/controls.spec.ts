import { markOf } from '@/dev/trading/connector/marks';
import { dayLabel } from '@/lib/labels/format';
import { expect, test } from '../support/browserTest';
import { loseNextAnswer } from '../support/formSteps';

async function openGuardedDesk(brokerage) {
  await brokerage.dealer([], { role: 'admin' });
  const desk = await brokerage.desk({ office: { approvalAbove: '1000' } });
  return { ...desk, dealer: await brokerage.dealer([desk.office]) };
}

test('two browsers complete a request and its approval', async ({
  brokerage,
  phone,
  secondPhone,
}) => {
  const { account, dealer } = await openGuardedDesk(brokerage);
  await secondPhone.signIn(brokerage.admin);
  await phone.signIn(dealer, `/accounts/${account.id}`);
  await phone.post('Deposit', '5000');
  await phone.expectToast('Deposit awaits approval');
  await expect(phone.button(/\+5,000\.00.*Awaiting approval/)).toBeVisible();
  expect(await brokerage.list('moneyTransactions')).toHaveLength(0);

  await expect(secondPhone.tab('Status, 1 in the inbox')).toBeVisible();
  await secondPhone.tap('Inbox, 1');
  await expect(secondPhone.heading('For you to decide')).toBeVisible();
  await secondPhone.expectAccessible();
  await secondPhone.tap(/Deposit · 100001/);
  await secondPhone.tap('Approve');
  await secondPhone.tap('Confirm');

  await phone.expectToast('Approved');
  await expect(phone.figure('Balance')).toContainText('5,000.00 USD');
  await secondPhone.fact('Transaction').click();
  await expect(secondPhone.fact('Approved by')).toContainText(brokerage.admin.email);
});

test('the maker sees a decline with its note, and can cancel a request', async ({
  brokerage,
  phone,
}) => {
  const { account, dealer } = await openGuardedDesk(brokerage);
  const { id } = await dealer.post(account, 'deposit', '2000');
  await brokerage.admin.call('decideApproval', { id, approve: false, comment: 'No wire seen' });
  await dealer.post(account, 'deposit', '3000');

  await phone.signIn(dealer, '/inbox');
  await phone.tap(/Declined/);
  await expect(phone.fact('Note on the decision')).toContainText('No wire seen');
  await phone.expectAccessible();
  await phone.tap('Back');
  await phone.tap(/Awaiting approval/);
  await phone.tap('Cancel request');
  await phone.tap('Confirm');
  await phone.expectToast(/Request cancelled.*Nothing was booked/);
});

test('a posting is told as waiting, rejected and, sent again, accepted', async ({
  brokerage,
  phone,
}) => {
  const { account } = await brokerage.desk({ account: { source: 'live-1' } });
  await phone.signIn(brokerage.admin, `/accounts/${account.id}`);
  await phone.post('Deposit', '80');
  await phone.expectToast('Waiting for live-1');

  const [{ id: posting }] = await brokerage.list('deliveries');
  await brokerage.feed.events({ kind: 'ack', posting, accepted: false, reason: 'Market closed' });
  await phone.expectToast('Rejected by live-1: Market closed');
  await phone.page.goto('/inbox');
  await phone.tap(/Rejected by live-1: Market closed/);
  await phone.tap('Send again');
  await phone.tap('Confirm');
  await expect(phone.text('Waiting for live-1')).toBeVisible();
  await brokerage.feed.events({ kind: 'ack', posting, accepted: true });
  await expect(phone.text('Accepted by live-1')).toBeVisible();
  await expect(phone.text(/^Sent again by /)).toBeVisible();
});

test('a posting left waiting reaches the inbox, and can be marked as entered by hand', async ({
  brokerage,
  phone,
  secondPhone,
}) => {
  const { office, group, account } = await brokerage.desk({ account: { source: 'live-1' } });
  const dealer = await brokerage.dealer([office]);
  brokerage.setClock(Date.now() - 5 * 60_000);
  await dealer.post(account, 'deposit', '80');
  await dealer.post(await brokerage.account(group), 'deposit', '90');

  await secondPhone.signIn(dealer);
  await expect(secondPhone.button('Inbox, 1')).toBeVisible();
  await phone.signIn(brokerage.admin, '/inbox');
  await phone.tap(/Waiting for live-1/);
  await phone.tap('Mark as entered by hand');
  await expect(phone.sheet()).toContainText('Mark it first, and enter it afterwards.');
  await phone.tap('Confirm');
  await expect(secondPhone.button('Inbox')).toBeVisible();
  await expect(phone.text(/^Offdesk never sent it/)).toBeVisible();
});

test('a posting that is offered while it is being marked is to be looked for first', async ({
  brokerage,
  phone,
}) => {
  const { account } = await brokerage.desk({ account: { source: 'live-1', login: '77' } });
  const { id, receipt } = await brokerage.admin.post(account, 'deposit', '80');
  await phone.signIn(brokerage.admin, `/transactions/${id}`);
  await phone.tap('Mark as entered by hand');
  await expect(phone.sheet()).not.toContainText('was offered');
  await brokerage.feed.send({ wantPostings: true });
  await expect(phone.sheet()).toContainText('live-1 was offered it and has not answered');

  await phone.tap('Confirm');
  await expect(phone.text(/^Look for it on live-1/)).toBeVisible();
  for (const clue of ['77', '+80.00', receipt, markOf(id)])
    await expect(phone.sheet()).toContainText(clue);
  await phone.expectAccessible();
  await phone.tap('OK');
  await expect(phone.sheet()).toHaveCount(0);
});

test('what to enter by hand is shown though the mark’s answer is lost', async ({
  brokerage,
  phone,
  secondPhone,
}) => {
  const { account } = await brokerage.desk({ account: { source: 'live-1', login: '77' } });
  const { id } = await brokerage.admin.post(account, 'deposit', '80');
  await phone.signIn(brokerage.admin, `/transactions/${id}`);
  await secondPhone.signIn(await brokerage.dealer([], { role: 'admin' }), `/transactions/${id}`);
  for (const one of [phone, secondPhone]) await one.tap('Mark as entered by hand');
  await loseNextAnswer(phone, 'markPostingEntered');
  await phone.tap('Confirm');
  await expect(phone.sheet()).toContainText(markOf(id));

  // Only one of the two is told to enter it.
  await secondPhone.tap('Confirm');
  await expect(secondPhone.sheet()).toContainText('Someone has already dealt with this.');
});

test('what to enter by hand can be read again after a restart', async ({ brokerage, phone }) => {
  const { account } = await brokerage.desk({ account: { source: 'live-1', login: '77' } });
  const { id } = await brokerage.admin.post(account, 'deposit', '80');
  await brokerage.admin.call('markPostingEntered', { id });
  await phone.signIn(brokerage.admin, `/transactions/${id}`);
  await phone.tap('What to enter');
  await expect(phone.sheet()).toContainText('unless someone already has');
  await expect(phone.sheet()).toContainText(markOf(id));
});

test('held events warn on Status, and are retried or dismissed', async ({ brokerage, phone }) => {
  const { account } = await brokerage.desk();
  await brokerage.feed.open(account);
  await brokerage.feed.events({ kind: 'money', account: 999999, type: 'deposit', amount: '5' });

  await phone.signIn(brokerage.admin);
  await phone.tap(/^2 trading events are held/);
  await phone.tap(/What is held is not booked/);
  await brokerage.feed.symbols('EURUSD');
  await phone.tap('Retry live-1 in order');
  await phone.expectToast('0 applied, 1 still held');
  await phone.tap(/No account has this number/);
  await phone.tap('Dismiss');
  await expect(phone.text('A comment is required.')).toBeVisible();
  await phone.field('Comment').fill('A test account of the server');
  await phone.tap('Dismiss');
  await expect(phone.text('All clear')).toBeVisible();
});

test('System health settles a balance difference, and finds a balance altered by hand', async ({
  brokerage,
  phone,
}) => {
  const { account } = await brokerage.desk({ account: { source: 'live-1' } });
  await brokerage.feed.events({
    kind: 'balance',
    account: account.number,
    balance: '-7.50',
    credit: '0',
  });
  await phone.signIn(brokerage.admin, '/health');
  await expect(phone.text('Next event 2')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap(/^Differences/);
  await phone.tap('Settle in our books');
  await phone.field('Comment').fill('Swap booked at the server');
  await phone.tap('Review');
  await expect(phone.sheet()).toContainText('This takes the balance below 0.');
  await phone.tap('Confirm');
  await phone.expectToast('Book only');
  expect(await brokerage.read('accounts', account.id)).toMatchObject({
    balanceMinor: -750,
    mismatch: null,
  });

  await phone.page.goto('/health/verify');
  await phone.button('Start the check').dblclick({ delay: 20 });
  await expect(phone.text(/^The books agree/)).toBeVisible();
  await brokerage.server.db.doc(`accounts/${account.id}`).update({ balanceMinor: 100 });
  await phone.tap('Start the check');
  await expect(phone.button(/Account 100001.*Stored 1\.00, recomputed −7\.50/)).toBeVisible();
  await phone.expectAccessible();
});

test('a record shows its history, and the audit trail filters by dealer and day', async ({
  brokerage,
  phone,
  secondPhone,
}) => {
  const { office, account } = await brokerage.desk();
  const dealer = await brokerage.dealer([office]);
  await dealer.edit('accounts', account, { status: 'disabled' });

  await secondPhone.signIn(dealer, `/accounts/${account.id}`);
  await secondPhone.tap('History');
  await expect(secondPhone.text('Status: active → disabled')).toBeVisible();

  await phone.signIn(brokerage.admin, '/audit');
  await expect(phone.text('Created').first()).toBeVisible();
  await phone.expectAccessible();
  await phone.tap(/^Dealer:/);
  await phone.radio(dealer.email).click();
  await expect(phone.text('Created')).toHaveCount(0);
  await phone.tap('Any day');
  await phone.checkbox(dayLabel(new Date().toISOString().slice(0, 10))).click();
  await expect(phone.text('Status: active → disabled')).toBeVisible();
  await phone.tap(/^Dealer:/);
  await phone.radio('All dealers').click();
  await expect(phone.text('Created').first()).toBeVisible();
});
