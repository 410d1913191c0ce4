import { tradingDesk } from '../functions/scenes';
import { expect, test } from '../support/browserTest';
import { fill, loseNextAnswer, mailedLinks, setPasswordByLink } from '../support/formSteps';

async function setLimit(brokerage, office) {
  const second = await brokerage.dealer([], { role: 'admin' });
  await brokerage.admin.edit('offices', office, { approvalAbove: '6000' });
  return second;
}

test('an approver sees recent money, a lost reply went through, and the maker is told', async ({
  brokerage,
  phone,
  secondPhone: maker,
}) => {
  const { office, client, account } = await brokerage.desk();
  await setLimit(brokerage, office);
  const dealer = await brokerage.dealer([office], { name: 'Grace Hopper' });
  await dealer.post(account, 'deposit', '5000');
  await dealer.post(account, 'deposit', '9000');
  await dealer.edit('clients', client, { lastName: 'Lovelace' });

  await phone.signIn(brokerage.admin, '/inbox');
  await phone.tap(/Ada Lovelace.*Grace Hopper/);
  await expect(phone.fact('Client')).toContainText('Ada Lovelace');
  await expect(phone.button(/Grace Hopper.*\+5,000\.00/)).toBeVisible();
  await loseNextAnswer(phone, 'decideApproval');
  await phone.tap('Approve');
  await phone.tap('Confirm');
  await phone.expectToast('It went through');
  await expect(phone.sheet()).toHaveCount(0);

  await maker.signIn(dealer);
  await maker.tap('Inbox, 1');
  await expect(maker.heading('Answers for you')).toBeVisible();
  await maker.tap(/Approved/);
  await expect.poll(() => brokerage.list('approvals', { isUnread: true })).toEqual([]);

  await phone.page.goto(`/dealers/${dealer.id}`);
  await expect(phone.fact('Last sign-in')).toContainText(/\d\d:\d\d/);
  await phone.fact('Postings').click();
  await expect(phone.button(/^Deposit/)).toHaveCount(2);
  await phone.tap('Back');
  await phone.fact('Edits and decisions').click();
  await expect(phone.button(/Byron → Lovelace/)).toBeVisible();
  await expect(phone.text('Created')).toHaveCount(0);
});

test('new terms show who enters margin call, and easier ones wait under a limit', async ({
  brokerage,
  phone,
}) => {
  const { office, group } = await tradingDesk(brokerage);
  await phone.signIn(await brokerage.dealer([office]), `/groups/${group.id}`);
  async function review(Leverage) {
    await phone.tap('Edit group');
    await fill(phone, { Leverage, 'Stop-out level %': '50' });
    await phone.tap('Save');
  }

  await review('10');
  await expect(phone.fact('Enter margin call')).toContainText('1 account');
  await phone.tap('Change terms');
  await expect(phone.fact('Stop-out level')).toContainText('50');

  await setLimit(brokerage, office);
  await review('1000');
  await expect(phone.fact('Leave margin call')).toContainText('1 account');
  await expect(phone.sheet()).toContainText('wait for another administrator');
  await phone.tap('Change terms');
  await phone.tap(/10 → 1000.*Awaiting approval/);
  await phone.tap('Cancel request');
  await phone.tap('Confirm');
  await phone.expectToast(/Request cancelled.*Nothing was changed/);
});

test('a corrected address is invited, and a new administrator once approved', async ({
  brokerage,
  phone,
  secondPhone,
}) => {
  const second = await setLimit(brokerage, await brokerage.office());
  const invited = async () =>
    (await mailedLinks(brokerage))
      .filter(({ requestType }) => requestType === 'PASSWORD_RESET')
      .map(({ email }) => email);
  const { id } = await brokerage.dealer([], { email: 'typo@example.com' });
  await phone.signIn(brokerage.admin, `/dealers/${id}/edit`);
  await fill(phone, { 'E-mail': 'meant@example.com' });
  await phone.tap('Save');
  await phone.expectToast('Invitation sent');
  await expect(phone.fact('Last sign-in')).toBeVisible();

  await phone.page.goto('/dealers/new');
  await fill(phone, { Name: 'Alan Turing', 'E-mail': 'alan@example.com' });
  await phone.radio('Administrator').click();
  await phone.tap('Send invitation');
  await phone.expectToast('The change awaits approval');
  expect(await invited()).toEqual(['meant@example.com']);

  await secondPhone.signIn(second, '/inbox');
  await secondPhone.tap(/Alan Turing/);
  await expect(secondPhone.text('alan@example.com')).toBeVisible();
  await secondPhone.tap('Approve');
  await secondPhone.tap('Confirm');
  await expect.poll(invited).toEqual(['meant@example.com', 'alan@example.com']);
});

test('after a password reset, the old phone posts nothing and is signed out', async ({
  brokerage,
  phone,
}) => {
  const { office, account } = await brokerage.desk();
  const dealer = await brokerage.dealer([office]);
  await phone.signIn(dealer, `/accounts/${account.id}`);
  await phone.review('Deposit', '500');
  // Tokens tell time in seconds.
  await phone.page.waitForTimeout(1000);
  await brokerage.server.auth.generatePasswordResetLink(dealer.email);
  await setPasswordByLink(brokerage, dealer.email, 'a-new-password');
  await phone.tap('Confirm');
  await expect(phone.text(/^Your session has ended/)).toBeVisible();
  expect(await brokerage.list('moneyTransactions')).toEqual([]);
});

test('a viewer reads their office and its audit trail, and is offered no change', async ({
  brokerage,
  phone,
}) => {
  const { office } = await tradingDesk(brokerage, { group: { leverage: 10 } });
  await brokerage.office({ name: 'Elsewhere' });
  const changing = phone.button(/^(New |Edit |\+ |Deposit( for|$)|Reverse|Import)/);
  async function expectOnlyReading(loaded) {
    await expect(loaded.first()).toBeVisible();
    await expect(changing).toHaveCount(0);
  }

  await phone.signIn(await brokerage.dealer([office], { role: 'viewer' }), '/margin-watch');
  await expectOnlyReading(phone.button(/^Ring /));
  await phone.page.goto('/directory');
  await phone.radio('Clients').click();
  await expectOnlyReading(phone.button(/Ada Byron/));
  await phone.tap(/Ada Byron/);
  await expectOnlyReading(phone.fact('E-mail'));
  await phone.tap(/100001/);
  await expectOnlyReading(phone.figure('Balance'));
  await phone.fact('Group').click();
  await expectOnlyReading(phone.fact('Hedged margin'));
  await phone.fact('Office').click();
  await expectOnlyReading(phone.fact('Base currency'));
  await phone.page.goto('/clients/new');
  await expect(phone.text('A viewer cannot make changes')).toBeVisible();

  await phone.page.goto('/settings');
  await phone.tap(/Audit trail/);
  await expect(phone.button(/Head office/)).toBeVisible();
  await expect(phone.button(/Elsewhere/)).toHaveCount(0);
});
