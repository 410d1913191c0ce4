import { APP_PORT } from '@/dev/settings';
import { expect, test } from '../support/browserTest';

const ALL = ['held', 'silent', 'hung', 'dead'];

/** Every screen with figures: text that only its loaded state has, and the troubles that reach it. */
const SCREENS = {
  '/': [/^Risk desk$/, ALL],
  '/breakdown/equity': [/^Equity by account$/, ALL],
  '/margin-watch': [/^Near call$/, ALL],
  '/negative-accounts': [/^Negative accounts$/, ALL],
  '/exposure': [/^Clients’ net, largest first$/, ALL],
  '/exposure/EURUSD': [/^Net value$/, ALL],
  '/symbols/EURUSD': [/^Net lots$/, ALL],
  '/accounts/:account/positions': [/^Buy 1 EURUSD$/, ALL],
  '/accounts/:account/post': [/^Balance before$/, ALL],
  '/trades/:position': [/^Current price$/, ALL],
  '/clients/:client': [/^5,000\.00$/, ['held', 'silent', 'dead']],
  '/report/account-statement?accountId=:account': [/^Account Statement$/, ALL],
  '/report/transactions': [/^Transactions by Period$/, ALL],
  '/report/office-summary': [/^Office Summary$/, ALL],
  '/report/open-positions': [/^Open Positions$/, ALL],
  '/report/balances': [/^Balances$/, ALL],
  '/report/closed-trades': [/^Closed Trades$/, ALL],
  '/accounts/:account': [/^Free funds$/, ALL],
  '/log': [/^Position opened$/, ['silent', 'dead']],
  '/quotes': [/^Bid$/, ['silent', 'dead']],
};

const isBackend = (url) => url.port !== String(APP_PORT);
const isCall = (url) => /\/(get|run|value)[A-Z]\w+$/.test(url.pathname);
const neverAnswer = () => {};
const inAnHour = () => Date.now() + 3600_000;

/** Sends a price and a heartbeat as of another time. From an hour ahead, they outlast the test. */
async function hearAt(brokerage, feed, timeMs) {
  brokerage.setClock(timeMs);
  await feed.quote({ EURUSD: '1.1' });
  brokerage.setClock(null);
}

/** In steps, since each of the app's timers sets the next. */
async function pass({ clock }, seconds) {
  for (let passed = 0; passed < seconds; passed += 10) await clock.fastForward(10_000);
}

/** A page load would start the app afresh, and forget what it knew of the connection. */
const goWithinApp = (page, path) =>
  page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

const TROUBLES = {
  held: {
    says: '1 trading event is held.',
    begin: ({ brokerage, account }) =>
      brokerage.feed.open(account, { symbol: 'UNHEARD', volume: '5000' }),
    async end({ brokerage }) {
      const [{ id }] = await brokerage.list('heldEvents');
      await brokerage.admin.call('dismissHeldEvent', { id, comment: 'A test order' });
      await hearAt(brokerage, brokerage.feed, inAnHour());
    },
  },
  silent: {
    says: 'The feed from live-1 is down.',
    begin: ({ brokerage }) => hearAt(brokerage, brokerage.feed, Date.now() - 60_000),
    end: ({ brokerage }) => hearAt(brokerage, brokerage.feed, inAnHour()),
  },
  hung: {
    says: 'Old: not updated for',
    async begin({ page, phone }) {
      await page.route(isCall, neverAnswer);
      await page.clock.fastForward(30_000);
      await expect(phone.figure('Equity')).toContainText('Old', { timeout: 5000 });
      await page.clock.fastForward(30_000);
    },
    end: ({ page }) => page.unroute(isCall),
  },
  dead: {
    says: 'Read-only copy from',
    async begin({ page, phone, open }) {
      await open('/accounts/:account');
      await expect(phone.button('New transaction')).toBeEnabled();
      await page.route(isBackend, neverAnswer);
      await pass(page, 20);
      await expect(phone.text('Reconnecting…')).toBeInViewport({ timeout: 5000 });
      await expect(phone.text(/^Read-only copy from [2-5]\d seconds ago/)).toBeVisible();
      await expect(phone.button('New transaction')).toBeDisabled();
    },
    end: ({ page }) => page.unroute(isBackend),
  },
};

test('every screen with figures owns up to each trouble, and reassures only without one', async ({
  brokerage,
  phone,
  page,
}) => {
  test.slow();
  const { account, client, office } = await brokerage.desk();
  await brokerage.admin.post(account, 'deposit', '5000');
  await brokerage.feed.symbols('EURUSD');
  await brokerage.feed.open(account);
  for (const feed of [brokerage.feed, brokerage.otherFeed('prices')])
    await hearAt(brokerage, feed, inAnHour());
  const [position] = await brokerage.list('positions');
  const records = { account, client, position };

  async function open(screen) {
    await goWithinApp(
      page,
      screen.replace(/:(\w+)/, (_, name) => records[name].id),
    );
    await expect(phone.text(SCREENS[screen][0]).first()).toBeVisible();
  }
  async function lookAgain() {
    await phone.setInBackground(true);
    await phone.setInBackground(false);
  }
  const reassurance = phone.text(/^Current\b(?! price)|^Nobody is near/);

  await page.clock.install();
  await phone.signIn(await brokerage.dealer([office]));
  for (const [name, { says, begin, end }] of Object.entries(TROUBLES)) {
    await open('/margin-watch');
    await expect(phone.text('Nobody is near margin call')).toBeVisible();
    await open('/');
    await expect(phone.figure('Equity')).toContainText('Current');

    await begin({ brokerage, account, page, phone, open });
    await lookAgain();
    for (const [screen, [, troubles]] of Object.entries(SCREENS)) {
      if (!troubles.includes(name)) continue;
      await test.step(`${name}: ${screen}`, async () => {
        await open(screen);
        await expect(phone.figure('trust').filter({ hasText: says }).first()).toBeVisible();
        await expect(reassurance).toHaveCount(0);
      });
    }
    await end({ brokerage, page });
    await lookAgain();
  }
  await open('/');
  await expect(phone.figure('Equity')).toContainText('Current');
});

test('a silent server warns only its own offices, and a retired one nobody', async ({
  brokerage,
  phone,
}) => {
  await brokerage.desk({ office: { code: 'LDN' }, account: { source: 'live-1', login: '1' } });
  await brokerage.desk({ office: { code: 'TYO' }, account: { source: 'live-2', login: '1' } });
  const silent = brokerage.otherFeed('live-2');
  await brokerage.feed.symbols('EURUSD');
  await silent.quote({ UNHEARD: '1' });
  await hearAt(brokerage, brokerage.feed, inAnHour());
  await hearAt(brokerage, silent, Date.now() - 60_000);

  await phone.signIn(brokerage.admin);
  await phone.tap(/^Office/);
  await phone.radio(/^LDN/).click();
  await expect(phone.figure('Equity')).toContainText('Current');
  await phone.tab('Live Log').click();
  await phone.checkbox('LDN').click();
  await expect(phone.figure('trust')).toHaveCount(0);
  await phone.checkbox('TYO').click();
  await phone.text('The feed from live-2 is down.').click();

  await phone.tap(/live-2 was last heard/);
  await expect(phone.text('UNHEARD')).toBeVisible();
  await phone.tap('Retire live-2');
  await phone.tap('Retire');
  await phone.expectToast('Retired');
  await expect(phone.page.getByText('UNHEARD')).toHaveCount(0);
  await phone.tap('Back');
  await expect(phone.page.getByText(/is down/)).toHaveCount(0);
});

test('a report of one account or group names only the servers behind it', async ({
  brokerage,
  phone,
}) => {
  const desks = {};
  for (const [code, source] of [
    ['LDN', 'live-2'],
    ['TYO', 'live-3'],
  ]) {
    desks[source] = await brokerage.desk({ office: { code }, account: { source, login: '1' } });
    await hearAt(brokerage, brokerage.otherFeed(source), Date.now() - 60_000);
  }
  await hearAt(brokerage, brokerage.feed, inAnHour());
  await phone.signIn(brokerage.admin);

  const { account } = desks['live-2'];
  await phone.page.goto(`/report/account-statement?accountId=${account.id}`);
  await expect(phone.text('The feed from live-2 is down.')).toBeVisible();
  await phone.page.goto(`/report/balances?groupId=${desks['live-3'].group.id}`);
  await expect(phone.text('The feed from live-3 is down.')).toBeVisible();
});
