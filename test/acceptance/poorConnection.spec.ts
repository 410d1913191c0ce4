import { APP_PORT, PORTS } from '@/dev/settings';
import { PAGE_SIZE } from '@/domain/limits';
import { storedCopy } from '../support/browser/storedCopy';
import { expect, test } from '../support/browserTest';

test('on a slow connection, stars light at once and none is lost', async ({ brokerage, phone }) => {
  const { admin, server } = brokerage;
  await brokerage.feed.symbols('EURUSD', 'GBPUSD', 'USDJPY');
  await phone.signIn(admin, '/quotes');
  const star = (symbol) => phone.checkbox(`Favourite ${symbol}`);
  await expect(star('EURUSD')).toBeEnabled();

  await phone.setInBackground(true);
  let letThrough;
  const delay = new Promise((resolve) => (letThrough = resolve));
  await phone.page.route(
    (url) => url.port === String(PORTS.firestore),
    (route) => delay.then(() => route.continue()),
  );
  // From the dealer's other phone, so this one has not heard of it.
  await server.db.doc(`preferences/${admin.id}`).set({ favourites: ['USDJPY'] });
  await phone.setInBackground(false);
  for (const symbol of ['EURUSD', 'GBPUSD']) await star(symbol).dispatchEvent('click');
  for (const symbol of ['EURUSD', 'GBPUSD']) await expect(star(symbol)).toBeChecked();

  letThrough();
  await expect
    .poll(() => brokerage.read('preferences', admin.id))
    .toEqual({ favourites: ['USDJPY', 'EURUSD', 'GBPUSD'] });
  await expect(phone.page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('after a restart with no server, a search finds a client from beyond the first page', async ({
  brokerage,
  phone,
}) => {
  const { page } = phone;
  const office = await brokerage.office();
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => brokerage.client(office)));
  await brokerage.client(office, { lastName: 'Müller' });
  await phone.signIn(await brokerage.dealer([office]), '/directory');
  await expect(phone.button(/^Ada Byron/).first()).toBeVisible();
  await page.getByRole('searchbox').fill('mueller');
  await phone.tap(/^Ada Müller/);
  await expect.poll(() => storedCopy({ page })).toContain('Müller');

  await page.route(
    (url) => url.port !== String(APP_PORT),
    (route) => route.abort(),
  );
  await page.goto('/directory');
  await expect(phone.text(/^Only the rows on this phone are listed/)).toBeVisible();
  const bar = await page.getByRole('tablist').boundingBox();
  const clip = { ...bar, y: bar.y + bar.height };
  const beneathBarWithRows = await page.screenshot({ clip });

  await page.getByRole('searchbox').fill('mueller');
  await expect(phone.button(/^Ada/)).toHaveText([/Müller/]);
  await expect(phone.text(/^Only the rows on this phone were searched/)).toBeVisible();
  expect(
    beneathBarWithRows.equals(await page.screenshot({ clip })),
    'no row shows beneath the tab bar',
  ).toBe(true);

  await page.getByRole('searchbox').fill('zeller');
  await expect(phone.text('No match on this phone')).toBeVisible();
  await phone.tap('Find');
  await page.getByRole('searchbox').fill('zeller');
  await expect(phone.text('No match on this phone')).toBeVisible();
});
