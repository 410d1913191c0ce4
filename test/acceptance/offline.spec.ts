import { APP_PORT } from '@/dev/settings';
import { storedCopy } from '../support/browser/storedCopy';
import { expect, test } from '../support/browserTest';

const isBackend = (url) => url.port !== String(APP_PORT);

/** A phone carries its own code, so only the servers are out of reach. */
async function restartWithNoServer({ page }, path) {
  await page.route(isBackend, (route) => route.abort());
  await page.goto(path);
}

async function visitAccount({ brokerage, phone }) {
  const desk = await brokerage.desk({ client: { idNumber: 'ZX7654321' } });
  await brokerage.admin.post(desk.account, 'deposit', '500');
  const dealer = await brokerage.dealer([desk.office]);
  await phone.signIn(dealer);
  await phone.figure('Balance').click();
  await phone.tap(/100001/);
  await expect(phone.button(/Deposit.*\+500\.00/)).toBeVisible();
  await expect.poll(() => storedCopy(phone)).toContain('fundsAfter');
  return { ...desk, dealer };
}

test('check 9: Offline', async ({ brokerage, phone, context }) => {
  const { account } = await visitAccount({ brokerage, phone });
  await context.setOffline(true);
  await expect(phone.text('Offline')).toBeInViewport();
  await expect(phone.button('New transaction')).toBeDisabled();
  await expect(phone.figure('Balance')).toContainText('500.00 USD');
  await expect(phone.text(/^Read-only copy from/)).toBeVisible();
  await phone.expectAccessible();

  await brokerage.admin.post(account, 'deposit', '25');
  await context.setOffline(false);
  await expect(phone.text('Back online')).toBeInViewport();
  await expect(phone.figure('Balance')).toContainText('525.00 USD');
  await expect(phone.button('New transaction')).toBeEnabled();
});

test('a cold start with no server shows the last copy, and listeners return by themselves', async ({
  brokerage,
  phone,
}) => {
  const { account } = await visitAccount({ brokerage, phone });
  await restartWithNoServer(phone, `/accounts/${account.id}`);
  await expect(phone.figure('Balance')).toContainText('500.00 USD');
  await expect(phone.button('New transaction')).toBeDisabled();
  await expect(phone.text('Reconnecting…')).toBeInViewport();
  await expect(phone.button(/Deposit.*\+500\.00/)).toBeVisible();
  await phone.tap('Back');
  await expect(phone.figure('Equity')).toContainText(/Saved copy.*500\.00 USD/);
  await expect(phone.text(/^Read-only copy from/)).toBeVisible();

  await brokerage.admin.post(account, 'deposit', '25');
  await phone.page.unroute(isBackend);
  await phone.setInBackground(true);
  await phone.setInBackground(false);
  await expect(phone.figure('Equity')).toContainText(/Current.*525\.00 USD/);
});

test('nothing is queued while offline', async ({ brokerage, phone, context }) => {
  await visitAccount({ brokerage, phone });
  await phone.review('Deposit', '40');
  await context.setOffline(true);
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.button('Confirm').dispatchEvent('click');
  await context.setOffline(false);
  await expect(phone.button('Confirm')).toBeEnabled();
  expect(await brokerage.list('moneyTransactions')).toHaveLength(1);
});

test('the copy holds no ID number, and loses an office when the dealer does', async ({
  brokerage,
  phone,
}) => {
  const { dealer, client } = await visitAccount({ brokerage, phone });
  await phone.fact('Client').click();
  await expect(phone.text('ZX7654321')).toBeVisible();
  await expect.poll(() => storedCopy(phone)).toContain(client.email);
  expect(await storedCopy(phone)).not.toMatch(/zx765/i);

  await brokerage.admin.edit('dealers', dealer, { officeIds: [] });
  await expect(phone.text('Not available')).toBeVisible();
  expect(await storedCopy(phone)).not.toContain('Byron');
});

const spoilers = {
  damaged: (page) =>
    page.addInitScript(() =>
      localStorage.setItem('offdesk.copy', '{"version":1,"ownerId":"a","entr'),
    ),
  'a week old': (page) => page.clock.install({ time: Date.now() + 8 * 24 * 3600_000 }),
};
for (const [state, spoil] of Object.entries(spoilers)) {
  test(`a copy that is ${state} is dropped`, async ({ brokerage, phone }) => {
    await visitAccount({ brokerage, phone });
    await phone.page.goto('about:blank');
    await spoil(phone.page);
    await restartWithNoServer(phone, '/');
    await expect(phone.text('No copy on this phone')).toBeVisible();
    expect(await storedCopy(phone)).not.toContain('Byron');
  });
}
