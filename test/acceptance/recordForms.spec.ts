import { storedCopy } from '../support/browser/storedCopy';
import { expect, test } from '../support/browserTest';
import { fill, loseNextAnswer, pick } from '../support/formSteps';

test('errors stand at their fields, and leaving asks first', async ({ brokerage, phone }) => {
  await brokerage.office({ code: 'LDN' });
  await phone.signIn(brokerage.admin, '/directory');
  await phone.tap('New office');
  await fill(phone, { Code: 'L' });
  await phone.tap('Save');
  await expect(phone.text('This is required.')).toHaveCount(2);
  await expect(phone.text('Use 3 to 8 letters or digits.')).toBeVisible();

  await fill(phone, { Name: 'London', Code: ' ldn' });
  await pick(phone, 'Base currency', 'sterling');
  await phone.tap('Save');
  await expect(phone.text('This is already in use.')).toBeVisible();
  await expect(phone.field('Code')).toBeFocused();
  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.heading('Directory')).toBeVisible();
});

test('a conflict overwrites nothing, and offers the reload', async ({ brokerage, phone }) => {
  const { office, group } = await brokerage.desk();
  await phone.signIn(await brokerage.dealer([office]), `/groups/${group.id}`);
  await phone.tap('Edit group');
  await expect(phone.text(/^Locked, because accounts have been opened/)).toHaveCount(2);
  await fill(phone, { Name: 'Mine' });
  await brokerage.admin.edit('groups', group, { leverage: 50 });
  await phone.tap('Save');
  await expect(phone.text('Changed by someone else — reload')).toBeVisible();
  expect(await brokerage.read('groups', group.id)).toMatchObject({
    name: 'Standard',
    leverage: 50,
  });

  await phone.tap('Reload');
  await expect(phone.field('Leverage')).toHaveValue('50');
  await fill(phone, { Name: 'Mine' });
  await phone.tap('Save');
  await expect(phone.fact('Leverage')).toContainText('1:50');
  await expect(phone.text('Mine').first()).toBeVisible();
});

test('after a lost answer, saving again makes one account, as last typed', async ({
  brokerage,
  phone,
}) => {
  const office = await brokerage.office();
  await Promise.all([brokerage.group(office), brokerage.client(office)]);
  await phone.signIn(await brokerage.dealer([office]), '/accounts/new');
  await pick(phone, 'Client', 'byr');
  await pick(phone, 'Group', 'standard');
  await loseNextAnswer(phone, 'createAccount');
  await phone.tap('Save');
  await expect(phone.text(/may or may not have gone through/)).toBeVisible();

  await phone.radio('Demo').click();
  await phone.tap('Save');
  await expect(phone.heading('Account 100001')).toBeVisible();
  expect(await brokerage.list('accounts')).toMatchObject([{ type: 'demo' }]);

  await phone.tap('Edit account');
  await phone.radio('Disabled').click();
  await loseNextAnswer(phone, 'saveAccount');
  await phone.tap('Save');
  await expect(phone.text(/may or may not have gone through/)).toBeVisible();
  await phone.tap('Save');
  await expect(phone.button('New transaction')).toBeDisabled();
});

test('an account moves only within its office and currency', async ({ brokerage, phone }) => {
  const { office, account } = await brokerage.desk();
  await brokerage.group(office, { name: 'Premium' });
  await brokerage.group(office, { name: 'Euro', currency: 'EUR' });
  await brokerage.group(await brokerage.office(), { name: 'Abroad' });
  await phone.signIn(brokerage.admin, `/accounts/${account.id}/edit`);
  await phone.tap(/^Group: Standard/);
  await expect(phone.sheet().getByRole('radio')).toHaveText([/Premium/, /Standard/]);
  await phone.radio(/Premium/).click();
  await phone.tap('Save');
  await expect(phone.fact('Group')).toContainText('Premium');
});

test('a picker with no group leads to creating one in the client’s office', async ({
  brokerage,
  phone,
}) => {
  await brokerage.office();
  const client = await brokerage.client(await brokerage.office({ code: 'ZRH' }));
  await phone.signIn(brokerage.admin, `/clients/${client.id}`);
  await phone.tap('+ Open an account');
  await phone.tap(/^Group: /);
  await phone.tap('+ Create a group');
  await expect(phone.button(/^Office: ZRH/)).toBeVisible();
});

test('an edit never opens on the offline copy, which has no ID numbers', async ({
  brokerage,
  phone,
}) => {
  const { client } = await brokerage.desk();
  await phone.signIn(brokerage.admin, `/clients/${client.id}`);
  await expect(phone.fact('ID number')).toContainText(client.idNumber);
  await expect.poll(() => storedCopy(phone)).toContain(client.email);
  expect(await storedCopy(phone)).not.toContain(client.idNumber);
  const inTheClear = await phone.page.evaluate(() => JSON.stringify(localStorage));
  for (const text of [client.email, client.idNumber]) expect(inTheClear).not.toContain(text);

  await phone.page.goto(`/clients/${client.id}/edit`);
  await expect(phone.field('ID number')).toHaveValue(client.idNumber);
  await phone.page.context().setOffline(true);
  await expect(phone.button('Save')).toBeDisabled();
  await expect(phone.field('ID number')).toHaveValue(client.idNumber);
});

test('an approval limit needs two administrators, and raising it waits', async ({
  brokerage,
  phone,
}) => {
  const office = await brokerage.office({ baseCurrency: 'KWD' });
  await phone.signIn(brokerage.admin, `/offices/${office.id}`);
  await phone.tap('Edit office');
  await fill(phone, { 'Approval limit': '500' });
  await phone.tap('Save');
  await expect(phone.text(/^A limit needs two active administrators/)).toBeVisible();
  await brokerage.dealer([], { role: 'admin' });
  await phone.tap('Save');

  await phone.tap('Edit office');
  await expect(phone.field('Approval limit')).toHaveValue('500');
  await expect(phone.text(/^Locked while the office has an approval limit/)).toBeVisible();
  await fill(phone, { 'Approval limit': '900' });
  await phone.tap('Save');
  await phone.expectToast('The change awaits approval');
  await expect(phone.fact('Approval limit')).toContainText('500.000 KWD');
  await expect(phone.button(/900\.000.*Awaiting approval/)).toBeVisible();
});

test('attaching a server first shows the postings that will be sent', async ({
  brokerage,
  phone,
}) => {
  const { office, account } = await brokerage.desk();
  await brokerage.feed.symbols('EURUSD');
  await brokerage.otherFeed('demo-1', { demo: true }).events();
  await brokerage.admin.post(account, 'deposit', '500');
  await brokerage.admin.post(account, 'withdrawal', '120');
  await phone.signIn(await brokerage.dealer([office]), `/accounts/${account.id}/edit`);
  await expect(phone.radio('Demo')).toBeDisabled();

  await phone.tap('Trading server: No server');
  await expect(phone.radio('live-1')).toBeVisible();
  await expect(phone.radio('demo-1')).toHaveCount(0);
  await phone.expectAccessible();
  await phone.radio('live-1').click();
  await fill(phone, { 'Trading login': ' 7001 ' });
  await expect(phone.button(/Deposit.*\+500\.00/)).toBeVisible();
  await expect(phone.button(/Withdrawal.*−120\.00/)).toBeVisible();
  await phone.tap('Save');
  await expect(phone.text(/will be sent.*Balance \+380\.00/)).toBeVisible();
  expect(await brokerage.list('deliveries', { source: null })).toHaveLength(2);

  await phone.tap('Attach and send');
  await expect(phone.fact('Trading login')).toContainText('7001');
  expect(await brokerage.list('deliveries', { source: 'live-1', login: '7001' })).toHaveLength(2);
});
