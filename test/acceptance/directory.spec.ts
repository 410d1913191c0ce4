import { expect, test } from '../support/browserTest';
import { fill, pick, setPasswordByLink } from '../support/formSteps';

test('check 2: First office', async ({ brokerage, phone }) => {
  await phone.signInByForm(brokerage.admin);
  await phone.tab('Directory').click();
  await phone.tap('Create your first office');
  await fill(phone, { Name: 'London', Code: 'ldn' });
  await pick(phone, 'Base currency', 'gbp');
  await phone.expectAccessible();
  await phone.tap('Save');
  await expect(phone.fact('Base currency')).toContainText('GBP');
  await phone.expectAccessible();

  await phone.tap('Back');
  await expect(phone.button(/London.*LDN.*GBP/)).toBeVisible();
  await phone.tab('Status').click();
  for (const total of ['Equity', 'Balance', 'Credit', 'Floating P/L', 'Settled P/L'])
    await expect(phone.figure(total)).toContainText(/\D0\.00 GBP/);
});

test('from an empty database to a first deposit, by the screens', async ({
  brokerage,
  phone,
  secondPhone: dealer,
}) => {
  test.slow();
  await phone.signIn(brokerage.admin);
  await phone.tap('Create your first office');
  await fill(phone, { Name: 'Dublin', Code: 'DUB' });
  await pick(phone, 'Base currency', 'eur', /^EUR/);
  await phone.tap('Save');

  await phone.tap('+ Create a group');
  await fill(phone, { Name: 'Retail', Leverage: '30', 'Margin-call level %': '50,5' });
  await phone.expectAccessible();
  await phone.tap('Save');
  await expect(phone.fact('Margin-call level')).toContainText('50.5%');
  await phone.expectAccessible();
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap('Settings');
  await phone.tap(/^Team/);
  await phone.tap('Invite a dealer');
  await fill(phone, { 'E-mail': ' Niamh@Example.com' });
  await phone.checkbox(/DUB/).click();
  await phone.expectAccessible();
  await phone.tap('Send invitation');
  await phone.expectToast('Invitation sent');

  await dealer.signInByForm(
    await setPasswordByLink(brokerage, 'niamh@example.com', 'her-own-password'),
  );
  await dealer.tab('Directory').click();
  await dealer.radio('Accounts').click();
  await dealer.tap('+ Add a client');
  await fill(dealer, {
    'First name': ' Seán ',
    'Last name': "O'Brien",
    'E-mail': 'sean@example.com',
    Phone: '085 012 3456',
    'ID number': 'PA1234567',
  });
  await pick(dealer, 'Country', 'ireland');
  await dealer.expectAccessible();
  await dealer.tap('Save');
  await expect(dealer.fact('Phone')).toContainText('+353 85 012 3456');

  await dealer.tap('+ Open an account');
  await pick(dealer, 'Group', 'ret');
  await dealer.expectAccessible();
  await dealer.tap('Save');
  await expect(dealer.heading('Account 100001')).toBeVisible();
  await dealer.post('Deposit', '500');
  await expect(dealer.figure('Balance')).toContainText('500.00 EUR');
  await expect(dealer.fact('Client')).toContainText("Seán O'Brien");
});

test('search covers the whole book, and its details link both ways', async ({
  brokerage,
  phone,
}) => {
  const { office } = await brokerage.desk({
    client: { firstName: 'Zoë', lastName: 'Żukowska', phone: '+447400123456', idNumber: 'ZX-77' },
    account: { source: 'live-1', login: '880042' },
  });
  await Promise.all(Array.from({ length: 26 }, () => brokerage.client(office)));
  await brokerage.client(office, { firstName: 'ليلى', lastName: 'منصور' });
  await brokerage.client(await brokerage.office(), { firstName: 'Zoe', lastName: 'Elsewhere' });
  await phone.signIn(await brokerage.dealer([office]), '/directory');
  await phone.radio('Clients').click();
  const search = phone.page.getByRole('searchbox');
  const zoe = phone.button(/Zoë Żukowska/);

  await phone
    .button(/Ada Byron/)
    .first()
    .hover();
  await expect(zoe).toHaveCount(0);
  await phone.expectAccessible();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(zoe).toBeVisible({ timeout: 300 });
  }).toPass();

  for (const text of ['ZUK zo', '07400 123 456', 'zx77', '880042']) {
    await search.fill('منص');
    await expect(phone.button(/ليلى/)).toBeVisible();
    await expect(zoe).toHaveCount(0);
    await search.fill(text);
    await expect(zoe).toBeVisible();
  }
  await search.fill('elsewhere');
  await expect(phone.text('No matches')).toBeVisible();

  await search.fill('100001');
  await zoe.click();
  await phone.tap('Edit client');
  await expect(phone.text(/^Locked, because this client has accounts/)).toBeVisible();
  await fill(phone, { 'Last name': 'Nowak' });
  await phone.tap('Save');
  await expect(phone.heading('Client')).toBeVisible();
  await phone.tap('Back');
  await phone.radio('Accounts').click();
  await search.fill('zukowska');
  await expect(phone.text('No matches')).toBeVisible();
  await search.fill('nowak');
  await phone.tap(/100001.*Zoë Nowak/);

  await phone.fact('Group').click();
  await phone.fact('Office').click();
  await expect(phone.button('Edit office')).toHaveCount(0);
  await phone.tap('Show more');
  await expect(phone.button(/Zoë Nowak/)).toBeVisible();
  await phone.tap(/^Standard/);
  await phone.tap(/^100001/);
  await phone.fact('Client').click();
  await expect(phone.fact('ID number')).toContainText('ZX-77');
});

test('offline, a search covers the rows on the phone and says so', async ({ brokerage, phone }) => {
  const { office } = await brokerage.desk({ client: { lastName: 'Åberg' } });
  await Promise.all(Array.from({ length: 25 }, () => brokerage.client(office)));
  await brokerage.client(office, { lastName: 'Zeller' });
  await phone.signIn(await brokerage.dealer([office]), '/directory');
  await phone.radio('Clients').click();
  await expect(phone.button(/Åberg/)).toBeVisible();
  await phone.page.context().setOffline(true);
  await expect(phone.button('New client')).toBeDisabled();

  await phone.page.getByRole('searchbox').fill('aber');
  await expect(phone.text(/^Only the rows on this phone were searched/)).toBeVisible();
  await expect(phone.button(/^Ada/)).toHaveText([/Åberg/]);
  await phone.page.getByRole('searchbox').fill('zeller');
  await expect(phone.text('No match on this phone')).toBeVisible();
  await phone.page.context().setOffline(false);
  await expect(phone.button(/Zeller/)).toBeVisible();
});

test('check 11: Delete guard', async ({ brokerage, phone }) => {
  const { office, client, account } = await brokerage.desk();
  await phone.signIn(await brokerage.dealer([office]), `/clients/${client.id}`);
  await phone.tap('Delete client');
  await expect(phone.sheet()).toContainText(
    /cannot be deleted.*has an account: 100001.*only when they have no accounts/,
  );
  await phone.expectAccessible();

  await phone.tap('Disable account 100001');
  await expect(phone.button(/^100001.*Disabled/i)).toBeVisible();
  expect(await brokerage.read('clients', client.id)).toBeDefined();
  expect(await brokerage.read('accounts', account.id)).toMatchObject({ status: 'disabled' });
});

test('an account that has traded is disabled instead of deleted, and enabled again', async ({
  brokerage,
  phone,
}) => {
  const { account } = await brokerage.desk();
  await phone.signIn(brokerage.admin, `/accounts/${account.id}`);
  await phone.tap('Edit account');
  await phone.tap('Delete account');
  await brokerage.feed.symbols('EURUSD');
  await brokerage.feed.open(account);
  await phone.tap('Delete');
  await expect(phone.text(/no balance, no credit and no positions/)).toBeVisible();
  await phone.tap('Disable account 100001');
  await expect(phone.button('New transaction')).toBeDisabled();

  await phone.tap('Edit account');
  await phone.radio('Active').click();
  await phone.tap('Save');
  await expect(phone.button('New transaction')).toBeEnabled();
});

test('an empty account is deleted, and then its client', async ({ brokerage, phone }) => {
  const { office, account } = await brokerage.desk();
  await phone.signIn(await brokerage.dealer([office]), `/accounts/${account.id}`);
  await phone.tap('Edit account');
  await phone.tap('Delete account');
  await phone.tap('Delete');
  await expect(phone.heading('Directory')).toBeVisible();
  await phone.tap(/Ada Byron/);
  await phone.tap('Delete client');
  await phone.tap('Delete');
  await expect(phone.text('No clients yet')).toBeVisible();
  expect(await brokerage.list('accounts')).toEqual([]);
});
