import { expect, test } from '../support/browserTest';
import { fill, mailedLinks, setPasswordByLink } from '../support/formSteps';

test('a dealer with no office is told so, and sees each change of rights at once', async ({
  brokerage,
  phone,
  secondPhone: admin,
}) => {
  await brokerage.desk({ office: { code: 'LDN' } });
  const dealer = await brokerage.dealer();
  await phone.signIn(dealer, '/directory');
  await expect(phone.text('You have no office yet')).toBeVisible();
  await expect(phone.button(/^New /)).toHaveCount(0);

  await admin.signIn(brokerage.admin, '/dealers');
  await expect(admin.button(/No office/)).toBeVisible();
  await admin.expectAccessible();
  await admin.tap(/No office/);
  async function change(...controls) {
    await admin.tap('Edit dealer');
    for (const control of controls) await control.click();
    await admin.tap('Save');
  }

  await change(admin.checkbox(/LDN/));
  await expect(phone.button(/Ada Byron/)).toBeVisible();
  await phone.radio('Offices').click();
  await expect(phone.button(/LDN/)).toBeVisible();
  await expect(phone.button('New office')).toHaveCount(0);

  await change(admin.radio('Administrator'));
  // New rights empty the offline copy, and the chosen list with it.
  await expect(phone.radio('Accounts')).toBeChecked();
  await phone.radio('Offices').click();
  await phone.tap('New office');
  await expect(phone.field('Code')).toBeVisible();

  await change(admin.radio('Dealer'), admin.checkbox(/LDN/));
  await expect(phone.field('Code')).toHaveCount(0);
  await phone.tap('Back');
  await expect(phone.text('You have no office yet')).toBeVisible();
  await admin.tap('History');
  await expect(admin.text(/→/).first()).toBeVisible();
});

test('suspending signs a dealer out, and reinstating lets them sign in again', async ({
  brokerage,
  phone,
  secondPhone: admin,
}) => {
  const dealer = await brokerage.dealer([await brokerage.office()]);
  await phone.signIn(dealer);
  await admin.signIn(brokerage.admin, `/dealers/${dealer.id}`);
  await admin.tap('Suspend');
  await admin.tap('Suspend now');
  await phone.submitSignIn(dealer);
  await expect(phone.text(/^Your access is suspended/)).toBeVisible();

  await admin.tap('Reinstate');
  await admin.tap('Reinstate now');
  await admin.expectToast('Dealer reinstated');
  await admin.tap('Resend invitation');
  await admin.expectToast('Invitation sent');
  await admin.expectAccessible();
  await phone.submitSignIn(await setPasswordByLink(brokerage, dealer.email, 'a-new-password'));
  await expect(phone.heading('Status')).toBeVisible();
});

test('the last administrator cannot be suspended', async ({ brokerage, phone }) => {
  await phone.signIn(brokerage.admin, `/dealers/${brokerage.admin.id}`);
  await phone.tap('Suspend');
  await phone.tap('Suspend now');
  await expect(phone.sheet()).toContainText('There must always be an active administrator.');
});

test('"Forgot password" answers alike for any address, and its link works', async ({
  brokerage,
  phone,
}) => {
  const { email } = await brokerage.dealer([], { email: 'forgetful@example.com' });
  for (const address of ['stranger@example.com', email]) {
    await phone.page.goto('/');
    await fill(phone, { 'E-mail': address });
    await phone.tap('Forgot password');
    await expect(phone.text(/^If that address belongs to a dealer/)).toBeVisible();
  }
  expect((await mailedLinks(brokerage)).map((mail) => mail.email)).not.toContain(
    'stranger@example.com',
  );
  await phone.signInByForm(await setPasswordByLink(brokerage, email, 'a-new-password'));
});
