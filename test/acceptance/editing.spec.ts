import { expect, test } from '../support/browserTest';
import { fill, pick } from '../support/formSteps';

test('a reload keeps what was typed and shows the other’s changes, also after an expired session', async ({
  brokerage,
  phone,
}) => {
  const { admin } = brokerage;
  const { office, group } = await brokerage.desk();
  const dealer = await brokerage.dealer([office]);
  await phone.signIn(dealer, `/groups/${group.id}/edit`);
  await fill(phone, { Name: 'Mine', Leverage: '20' });
  await admin.edit('groups', group, { leverage: 50 });
  await phone.tap('Save');
  await phone.tap('Reload');
  await expect(phone.field('Name')).toHaveValue('Mine');
  await expect(phone.field('Leverage')).toHaveValue('50');
  await expect(phone.text('Someone else changed this. You had typed “20”.')).toBeVisible();
  await fill(phone, { Leverage: '25' });
  await expect(phone.text(/^Someone else changed this/)).toHaveCount(0);

  await admin.edit('dealers', dealer, { active: false });
  await expect(phone.text(/^Your session has ended/)).toBeVisible();
  await admin.edit('groups', group, { marginCallPct: '120' });
  await admin.edit('dealers', dealer, { active: true });
  await phone.submitSignIn(dealer);
  await phone.tap('Save');
  await phone.tap('Reload');
  await expect(phone.text('Someone else changed this.')).toBeVisible();
  await phone.tap('Save');
  await phone.tap('Change terms');
  await phone.expectToast('Group saved');
  expect(await brokerage.read('groups', group.id)).toMatchObject({
    name: 'Mine',
    leverage: 25,
    marginCallPct: '120',
  });
});

test('a refusal stands until its own field is corrected, and the toast hides no header', async ({
  brokerage,
  phone,
}) => {
  await brokerage.desk();
  await phone.signIn(brokerage.admin, '/groups/new');
  await fill(phone, { Name: 'standard', Leverage: '30', 'Margin-call level %': '50' });
  await phone.tap('Save');
  const banner = phone.text('Another group already goes by this name.');
  await expect(banner).toBeVisible();
  await fill(phone, { Leverage: '50' });
  await expect(banner).toBeVisible();
  await fill(phone, { Name: 'Retail' });
  await expect(banner).toHaveCount(0);

  await phone.tap('Save');
  await phone.expectToast('Group saved');
  const toast = await phone.page.getByTestId('toast').boundingBox();
  const back = await phone.button('Back').boundingBox();
  expect(toast.y).toBeGreaterThan(back.y + back.height);
});

test('a company added from the account form comes back chosen, and its server outlasts Demo', async ({
  brokerage,
  phone,
}) => {
  const { office } = await brokerage.desk();
  await brokerage.feed.symbols('EURUSD');
  await phone.signIn(await brokerage.dealer([office]), '/accounts/new');
  await pick(phone, 'Group', 'standard');
  await pick(phone, 'Trading server', 'live-1');
  await fill(phone, { 'Trading login': '7001' });
  await phone.radio('Demo').click();
  await expect(phone.button('Trading server: No server')).toBeVisible();
  await phone.radio('Live').click();

  await phone.tap(/^Client: /);
  await fill(phone, { Search: 'acme' });
  await phone.tap('+ Add a client');
  await fill(phone, {
    'Last name': 'Acme Ltd',
    'E-mail': 'desk@acme.example',
    Phone: '07911 12345',
    'ID number': '01234567',
  });
  await pick(phone, 'Country', 'united kingdom');
  await phone.tap('Save');
  await expect(phone.text(/^Check the digits/)).toBeVisible();
  await fill(phone, { Phone: '07911 123456' });
  await phone.tap('Save');

  await expect(phone.button('Client: Acme Ltd')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.heading('Account 100002')).toBeVisible();
  expect(await brokerage.list('accounts', { number: 100002 })).toMatchObject([
    { clientName: 'Acme Ltd', type: 'live', source: 'live-1', login: '7001' },
  ]);
});

test('Edit account names its account, and says once what is locked', async ({
  brokerage,
  phone,
}) => {
  const { account } = await brokerage.desk({ account: { source: 'live-1', login: '7001' } });
  await brokerage.admin.post(account, 'deposit', '5');
  await phone.signIn(brokerage.admin, `/accounts/${account.id}/edit`);
  await expect(phone.text('Account 100001')).toBeVisible();
  await expect(phone.text(/Locked/)).toHaveText([
    /Client, Account type, Trading server, Trading login/,
  ]);
  await expect(phone.field('Trading login')).not.toBeEditable();
});

test('a client’s page says what is missing, and an edit may leave that empty', async ({
  brokerage,
  phone,
}) => {
  const { client } = await brokerage.desk();
  await brokerage.server.db
    .doc(`clients/${client.id}`)
    .update({ firstName: '', email: '', phone: '', country: '', idNumber: '' });
  await phone.signIn(brokerage.admin, `/clients/${client.id}`);
  await expect(phone.text('Missing: E-mail, Phone, Country, ID number.')).toBeVisible();
  await phone.tap('Edit client');
  await fill(phone, { Phone: '+44 20 7946 0958' });
  await phone.tap('Save');
  await expect(phone.text('Missing: E-mail, Country, ID number.')).toBeVisible();
});

test('a reset mail that fails says so, until the address is changed', async ({ phone }) => {
  await phone.page.route('**/accounts:sendOobCode*', (route) =>
    route.fulfill({
      status: 400,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { code: 400, message: 'QUOTA_EXCEEDED' } },
    }),
  );
  await phone.page.goto('/');
  await fill(phone, { 'E-mail': 'anna@example.com' });
  await phone.tap('Forgot password');
  const banner = phone.text(/^The e-mail to reset your password did not go out/);
  await expect(banner).toBeVisible();
  await fill(phone, { 'E-mail': 'anne@example.com' });
  await expect(banner).toHaveCount(0);
});
