import { LIMITS } from '@/domain/limits';
import { instantOf } from '@/domain/time';
import { expect, test, withMotion } from '../support/browserTest';
import { listShares, openQuotesWithSpy, rowsRenderedByTick } from '../support/quoteRows';
import { cfd } from '../support/symbols';
import { wiretap } from '../support/wiretap';

const MINUTE = 60_000;

const rowOf = (page, symbol) => page.getByTestId(`quote:${symbol}`);
const ago = (ms) => instantOf(Date.now() - ms);

/** From top to bottom, which recycled rows are not in the page's own order. */
const listed = (page) => () =>
  page
    .getByTestId(/^quote:/)
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.dataset.testid.slice('quote:'.length)),
    );

test.use({ timezoneId: 'UTC' });

test('check 10: Stale quotes', async ({ brokerage, phone, context }) => {
  const { feed } = brokerage;
  await feed.symbols('EURUSD', 'USDJPY');
  await phone.signIn(brokerage.admin, '/quotes');
  const pages = [phone.page];
  for (const errorMs of [5 * MINUTE, -5 * MINUTE]) {
    const page = await context.newPage();
    await page.addInitScript((offset) => {
      const { now } = Date;
      Date.now = () => now() + offset;
    }, errorMs);
    await page.goto('/quotes');
    await expect(page.getByText('No price yet')).toHaveCount(2);
    pages.push(page);
  }
  const onEach = (check) => Promise.all(pages.map(check));

  await feed.quote({ EURUSD: '1.105', USDJPY: '151.2' });
  await onEach(async (page) => {
    await expect(rowOf(page, 'USDJPY')).toContainText('151.200');
    await expect(page.getByText(/^Stale$|feed is down/)).toHaveCount(0);
  });

  await phone.page.waitForTimeout(31_000);
  await onEach(async (page) => {
    await expect(page.getByText('Stale', { exact: true })).toHaveCount(2, { timeout: 5000 });
    await expect(page.getByText(/^The feed is down\. Last heard \d+ seconds ago/)).toBeVisible();
  });
  await phone.expectAccessible();

  await feed.quote({ EURUSD: '1.106' });
  await onEach(async (page) => {
    await expect(rowOf(page, 'EURUSD')).not.toContainText('Stale');
    await expect(page.getByText(/feed is down/)).toHaveCount(0);
    await expect(rowOf(page, 'USDJPY')).toContainText('Stale');
  });
});

withMotion(() => {
  test('a row has its symbol’s digits, and each price flashes the way it went', async ({
    brokerage,
    phone,
    page,
  }) => {
    const { feed } = brokerage;
    await phone.signIn(await brokerage.dealer(), '/quotes');
    await expect(phone.text('No symbols yet')).toBeVisible();

    await feed.symbols('EURUSD', 'USDJPY', cfd('JP225', 'JPY', { digits: 0 }));
    await expect(page.getByText('No price yet')).toHaveCount(3);
    await feed.quote(
      { EURUSD: ['1.1', '1.1004'], JP225: ['38000', '38012'] },
      '2024-03-05T09:30:00Z',
    );
    await expect(rowOf(page, 'EURUSD')).toHaveText(
      /1\.100001\.100400\.00%StaleSpread 40 pt · 5 Mar.* 09:30/,
    );
    await expect(rowOf(page, 'JP225')).toContainText(/38,00038,012.*Spread 12 /);
    await expect(rowOf(page, 'USDJPY')).toContainText('No price yet');
    await expect(page.getByText(/is down/)).toHaveCount(0);
    await expect(page.getByTestId(/^flash:/)).toHaveCount(0);

    await page.evaluate(() =>
      new MutationObserver(() => {
        const flash = document.querySelector('[data-testid="flash:up"]');
        if (flash && Number(getComputedStyle(flash).opacity) > 0) globalThis.hasFlashed = true;
      }).observe(document.body, { subtree: true, attributes: true }),
    );
    await feed.quote({ EURUSD: ['1.10022', '1.1003'] });
    await expect(rowOf(page, 'EURUSD')).toContainText(/\+0\.02%Spread 8 pt · \d\d:\d\d:\d\d/);
    await expect(page.getByTestId('flash:up').locator('..')).toContainText('1.10022');
    await expect(page.getByTestId('flash:down').locator('..')).toContainText('1.10030');
    await expect.poll(() => page.evaluate('globalThis.hasFlashed')).toBe(true);
    await expect(page.getByTestId('flash:up')).toHaveCSS('opacity', '0');

    brokerage.setClock(ago(MINUTE));
    await brokerage.otherFeed('live-2').send();
    await expect(phone.text('The feed from live-2 is down.')).toBeVisible();
  });
});

test('search narrows the list, and favourites stay at the top, up to their limit', async ({
  brokerage,
  phone,
  page,
}) => {
  await brokerage.feed.symbols('USDJPY', 'EURUSD', 'GBPUSD', cfd('#IBM', 'USD'));
  await phone.signIn(brokerage.admin, '/quotes');
  await expect.poll(listed(page)).toEqual(['EURUSD', 'GBPUSD', '#IBM', 'USDJPY']);
  await phone.field('Search symbols').fill(' eur/usd');
  await expect.poll(listed(page)).toEqual(['EURUSD']);
  await phone.field('Search symbols').fill('gold');
  await expect(phone.text('No matches')).toBeVisible();
  await phone.tap('Clear search');

  await phone.checkbox('Favourite USDJPY').click();
  await expect.poll(listed(page)).toEqual(['USDJPY', 'EURUSD', 'GBPUSD', '#IBM']);
  await expect
    .poll(() => brokerage.read('preferences', brokerage.admin.id))
    .toEqual({ favourites: ['USDJPY'] });

  const others = Array.from({ length: LIMITS.favourites - 1 }, (_, index) => `S${index}`);
  await brokerage.server.db
    .doc(`preferences/${brokerage.admin.id}`)
    .set({ favourites: ['#IBM', ...others] });
  await expect(phone.checkbox('Favourite #IBM')).toBeChecked();
  await phone.checkbox('Favourite GBPUSD').click();
  await phone.expectToast('At most 200 favourites');
  await phone.checkbox('Favourite #IBM').click();
  await expect.poll(listed(page)).toEqual(['EURUSD', 'GBPUSD', '#IBM', 'USDJPY']);
});

test('of 500 symbols only those in view are read, and a tick redraws one row', async ({
  brokerage,
  phone,
  page,
}) => {
  const wire = await wiretap(page);
  const heard = () => wire.listeners('quotes');
  await page.setViewportSize({ width: 360, height: 740 });
  await openQuotesWithSpy(phone, brokerage.admin);
  await listShares(brokerage.feed, 500);
  await expect(rowOf(page, 'AA010')).toContainText('110.00');
  const eighth = await rowOf(page, 'AA007').boundingBox();
  expect(eighth.y + eighth.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
  expect(await rowsRenderedByTick(page, brokerage.feed, 'AA003', '99.25')).toEqual(['quote:AA003']);

  await rowOf(page, 'AA003').hover();
  await page.mouse.wheel(0, 100_000);
  await expect(rowOf(page, 'AA499')).toContainText('599.00');
  await expect(page.getByTestId(/^quote:AA4/).getByTestId(/^flash:/)).toHaveCount(0);
  await expect.poll(heard).not.toContain('quotes/AA003');
  expect(await wire.reads('quotes')).toBeGreaterThan(16);
  expect(await wire.reads('quotes')).toBeLessThan(60);

  await rowOf(page, 'AA495').getByRole('button').click();
  await expect.poll(heard).toEqual(['quotes/AA495']);
  await phone.tap('Back');
  await expect(rowOf(page, 'AA495')).toBeInViewport();
  await expect.poll(heard).toContain('quotes/AA499');

  await phone.field('Search symbols').fill('250');
  await expect(rowOf(page, 'AA250')).toContainText('350.00');
  await expect.poll(heard).toEqual(['quotes/AA250']);
  await phone.field('Search symbols').fill('251');
  await expect.poll(heard).toEqual(['quotes/AA251']);

  const market = () => ['quotes', 'market', 'sources'].flatMap(wire.listeners);
  await phone.setInBackground(true);
  await expect.poll(market).toEqual([]);
  await brokerage.feed.quote({ AA251: '12.5' });
  await phone.setInBackground(false);
  await expect(rowOf(page, 'AA251')).toContainText('12.50');
  await phone.tab('Live Log').click();
  await expect.poll(market).toEqual([]);
});

test('offline, the last quotes show with their age, also after a cold start', async ({
  brokerage,
  phone,
  page,
  context,
  baseURL,
}) => {
  await brokerage.feed.symbols('EURUSD');
  await brokerage.feed.quote({ EURUSD: '1.105' }, ago(MINUTE));
  await phone.signIn(brokerage.admin, '/quotes');
  await expect(rowOf(page, 'EURUSD')).toContainText('1.10500');

  async function expectCopy() {
    await expect(phone.text(/^Read-only copy from \d+ seconds? ago/)).toBeVisible();
    await expect(rowOf(page, 'EURUSD')).toContainText(/1\.10500.*Stale/);
    await expect(phone.checkbox('Favourite EURUSD')).toBeDisabled();
  }
  await context.setOffline(true);
  await expectCopy();
  // A phone carries its own code, so only the servers are out of reach.
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort(),
  );
  await context.setOffline(false);
  await page.reload();
  await expectCopy();

  await brokerage.feed.quote({ EURUSD: '1.107' });
  await phone.setInBackground(true);
  await page.unrouteAll();
  await phone.setInBackground(false);
  await expect(rowOf(page, 'EURUSD')).toContainText('1.10700');
  await expect(phone.text(/^Read-only copy/)).toHaveCount(0);
});

test('Symbol Detail has the high and low, and closes that can be read by touch', async ({
  brokerage,
  phone,
  page,
}) => {
  const { feed } = brokerage;
  const tick = (time, bid) => feed.quote({ EURUSD: bid }, `2024-03-05T${time}:00Z`);
  await feed.symbols('EURUSD');
  await phone.signIn(brokerage.admin, '/symbols/EURUSD');
  await expect(phone.text('No price yet')).toBeVisible();
  await tick('09:01', '1.1');
  await expect(phone.text('No history yet')).toBeVisible();

  const ticks = {
    '09:02': '1.12',
    '09:04': '1.101',
    '09:06': '1.09',
    '09:09': '1.102',
    '09:14': '1.103',
  };
  for (const [time, bid] of Object.entries(ticks)) await tick(time, bid);
  const line = page.getByRole('slider', { name: 'Five-minute closes' });
  await expect(line).toHaveAttribute('aria-valuetext', 'Latest bid, 09:14 · 1.10300');
  await expect(phone.figure('High')).toContainText('1.12000');
  await expect(phone.figure('Low')).toContainText('1.09000');
  await phone.expectAccessible();

  const { x, y, width } = await line.boundingBox();
  await page.mouse.move(x + 10, y + 50);
  await page.mouse.down();
  await expect(phone.text('Close at 09:05').locator('..')).toContainText('1.10100');
  await page.mouse.move(x + width / 2, y + 50, { steps: 5 });
  await expect(phone.text('Close at 09:10').locator('..')).toContainText('1.10200');
});

test('a symbol opens whatever its name holds', async ({ brokerage, phone, page }) => {
  const names = ['EUR/USD', '#IBM', 'UST 2.5%', 'A%2FB~1', '(OIL)?x=1', 'US30.cash'];
  await brokerage.feed.symbols(...names.map((name) => cfd(name, 'USD')));
  await brokerage.feed.quote(Object.fromEntries(names.map((name, index) => [name, `7${index}`])));
  await phone.signIn(brokerage.admin, '/quotes');
  for (const [index, name] of names.entries()) {
    await rowOf(page, name).getByRole('button').click();
    await expect(phone.heading(name)).toBeVisible();
    await expect(phone.figure('High')).toContainText(`7${index}.00`);
    await phone.tap('Back');
  }
  await page.goto('/symbols/NOPE');
  await expect(phone.text('No such symbol')).toBeVisible();
});
