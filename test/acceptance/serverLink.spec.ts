import { accountEvent, linkedDesk } from '../functions/linkedDesk';
import { expect, test } from '../support/browserTest';
import { fill, pick } from '../support/formSteps';

test("a dealer blocks all a client's accounts, and trading stops when the server says so", async ({
  brokerage,
  phone,
}) => {
  const { office, group, client, account, commands, answer } = await linkedDesk(brokerage);
  await brokerage.admin.edit('accounts', account, {
    blocks: ['withdrawals'],
    blockReason: 'Court order',
  });
  await brokerage.otherFeed('old-1').send();
  await brokerage.account(group, { clientId: client.id, source: 'old-1', login: '8' });
  await phone.signIn(await brokerage.dealer([office]), `/clients/${client.id}`);

  await phone.tap('Block all accounts');
  await phone.checkbox(/^Trading/).click();
  await phone.checkbox(/^Withdrawals/).click();
  await expect(phone.text(/^Trading will not stop/)).toContainText('old-1');
  await fill(phone, { 'Reason for the block': 'Chargeback' });
  await phone.tap('Block 2 accounts');
  await phone.expectToast('2 accounts blocked');

  await phone.tap(/^100001/);
  await expect(
    phone.text(/may go on until live-1 confirms.*Reason: Chargeback; Court order/),
  ).toBeVisible();
  await expect(phone.button(/Trading blocked.*Waiting for live-1/)).toBeVisible();
  const [block] = await commands();
  await answer(block, { accepted: false, reason: 'Login is locked' });
  await expect(phone.button(/Rejected by live-1: Login is locked/)).toBeVisible();

  await phone.page.goto('/inbox');
  await expect(phone.button(/Account change.*100001/)).toBeVisible();
  await phone.tap(/Account change.*100001/);
  await brokerage.admin.call('resendPosting', { id: block.id });
  await answer(block);
  await expect(phone.text('Accepted by live-1')).toBeVisible();
  await phone.fact('Account').click();
  await expect(phone.text(/^Trading has stopped on live-1/)).toBeVisible();
  await expect(phone.button(/Trading blocked.*Accepted by live-1/)).toBeVisible();

  await phone.tap('Edit account');
  await expect(phone.checkbox(/^Trading/)).toBeDisabled();
});

test('a new account that the server has not answered comes to the Inbox', async ({
  brokerage,
  phone,
}) => {
  const { group } = await linkedDesk(brokerage);
  brokerage.setClock(Date.now() - 90_000);
  await brokerage.account(group, { source: 'live-1' });
  brokerage.setClock(null);
  await phone.signIn(brokerage.admin, '/inbox');
  await expect(phone.button(/New account.*100002.*Waiting for live-1/)).toBeVisible();
});

test('the account form says that a server with no commands will go on trading', async ({
  brokerage,
  phone,
}) => {
  await brokerage.feed.send();
  const { account } = await brokerage.desk({ account: { source: 'live-1', login: '7001' } });
  await phone.signIn(brokerage.admin, `/accounts/${account.id}/edit`);
  await phone.radio('Disabled').click();
  await expect(phone.text(/^Trading will not stop: live-1/)).toBeVisible();

  await phone.checkbox(/^Withdrawals/).click();
  await phone.tap('Save');
  await expect(phone.field('Reason for the block')).toBeFocused();
  await fill(phone, { 'Reason for the block': 'Court order' });
  await phone.tap('Save');
  await expect(phone.text(/^Trading is blocked here only.*Court order/)).toBeVisible();
});

test('System health links an unknown group, and its accounts come in', async ({
  brokerage,
  phone,
}) => {
  const group = await brokerage.group(await brokerage.office());
  await brokerage.feed.events(
    accountEvent('1', { opening: { balance: '1200' } }),
    accountEvent('2', { opening: { balance: '34.50' } }),
  );
  await phone.signIn(brokerage.admin, '/health');
  await expect(phone.heading('Unknown groups')).toBeVisible();
  await phone.tap(/real\\standard.*2 account events/);
  await pick(phone, 'Group', 'Standard');
  await expect(phone.text(/balances will be read as USD/)).toBeVisible();
  await phone.tap('Link');
  await phone.expectToast('Group linked');
  await expect(phone.heading('System health')).toBeVisible();
  await expect(phone.heading('Unknown groups')).toHaveCount(0);
  expect(await brokerage.admin.call('getStatus')).toMatchObject({
    balance: '1234.50',
    heldEvents: 0,
  });

  await phone.page.goto(`/groups/${group.id}/edit`);
  await phone.tap('Unlink');
  await phone.tap('Link a server group');
  await fill(phone, { 'Its name there': ' real\\retail ' });
  await phone.tap('Save');
  await expect(phone.fact('Server groups')).toHaveText('Server groupslive-1: real\\retail');
});
