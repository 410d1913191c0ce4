import { LIMITS, PAGE_SIZE } from '@/domain/limits';
import { expect, test } from '../support/browserTest';
import { wiretap } from '../support/wiretap';

const countDown = (from, to) => Array.from({ length: from - to + 1 }, (_, index) => from - index);

/** Deposits whose amounts number them, in one commit. */
const deposit = (feed, account, first, last) =>
  feed.events(
    ...countDown(last, first)
      .reverse()
      .map((amount) => ({
        kind: 'money',
        account: account.number,
        type: 'deposit',
        amount: String(amount),
      })),
  );

/** The amounts on the screen, from top to bottom. */
const inView = (page) =>
  page.getByRole('button', { name: /^Deposit Ada/ }).evaluateAll((rows) =>
    rows
      .map((row) => ({ top: row.getBoundingClientRect().top, text: row.textContent }))
      .filter(({ top }) => top > 0 && top < innerHeight)
      .sort((a, b) => a.top - b.top)
      .map(({ text }) => Number(/\+(\d+)/.exec(text)[1])),
  );
const newest = (page) => async () => (await inView(page))[0];

async function scroll(page, distance) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

/** Scrolls to the first deposit, and sees that each screenful counts down by one. */
async function expectUnbroken(page) {
  const breaks = [];
  const step = async () => {
    const amounts = await inView(page);
    if (amounts.some((amount, index) => amount !== amounts[0] - index)) breaks.push(amounts);
    await scroll(page, 500);
    return amounts.at(-1);
  };
  await expect.poll(step, { intervals: [50], timeout: 60_000 }).toBe(1);
  expect(breaks).toEqual([]);
}

test.use({ timezoneId: 'UTC' });

test('entries arrive at the top with every field, however late they are', async ({
  brokerage,
  phone,
}) => {
  const { office, account } = await brokerage.desk();
  const dealer = await brokerage.dealer([office]);
  await phone.signIn(dealer, '/log');
  await expect(phone.text('No activity yet')).toBeVisible();

  await dealer.post(account, 'deposit', '1500');
  const posted = phone.button(
    new RegExp(`^Deposit Ada Byron 100001 · [\\d:]{8} \\+1,500\\.00 USD ${dealer.email}$`),
  );
  await expect(posted).toBeInViewport();
  await brokerage.feed.events({
    kind: 'money',
    account: account.number,
    type: 'withdrawal',
    amount: '20',
    time: '2024-03-05T09:30:00Z',
  });
  const late = phone.button(
    /^Withdrawal Ada Byron 100001 · 5 Mar.* 09:30 −20\.00 USD Trading system$/,
  );
  await expect(late).toBeInViewport({ ratio: 1 });
  expect((await late.boundingBox()).y).toBeLessThan((await posted.boundingBox()).y);
  await phone.expectAccessible();

  await posted.click();
  await expect(phone.fact('Dealer')).toContainText(dealer.email);
});

test('any mix of chips works for a dealer with 24 offices, and shows no other office', async ({
  brokerage,
  phone,
  page,
}) => {
  const desks = [];
  for (const code of ['AAA', 'ZZZ', 'OUT']) desks.push(await brokerage.desk({ office: { code } }));
  const [first, last, other] = desks;
  const offices = [first.office, last.office];
  while (offices.length < LIMITS.officesPerDealer) offices.splice(1, 0, await brokerage.office());
  for (const { account } of desks) await brokerage.admin.post(account, 'credit_in', '70');
  await brokerage.admin.post(last.account, 'adjustment', '5', { comment: 'Rebate' });
  await deposit(brokerage.feed, first.account, 1, 30);
  await deposit(brokerage.feed, last.account, 31, 60);
  await deposit(brokerage.feed, other.account, 900, 901);
  const dealer = await brokerage.dealer(offices);
  await phone.signIn(dealer, '/log');
  const rows = page.getByRole('button', { name: /10000\d/ });
  await expect.poll(newest(page)).toBe(60);
  await expect(phone.checkbox('ZZZ')).toBeVisible();
  await expect(phone.checkbox('OUT')).toHaveCount(0);

  await phone.checkbox('Credit in').click();
  await expect(rows).toHaveCount(2);
  await phone.checkbox('Adjustment').click();
  await expect(rows).toHaveCount(3);
  await phone.checkbox('AAA').click();
  await expect(rows).toHaveText([/Credit inAda Byron100001/]);
  await phone.checkbox('Credit in').click();
  await phone.tap('Clear filters');

  for (const type of ['Deposit', 'Withdrawal', 'Credit out', 'Reversal', 'Position closed'])
    await phone.checkbox(type).click();
  await expect.poll(newest(page)).toBe(60);
  await expectUnbroken(page);

  await brokerage.admin.edit('dealers', dealer, { officeIds: [last.office.id] });
  await expect(phone.button(/100001/)).toHaveCount(0);
  await expect(phone.button(/100002/).first()).toBeVisible();
});

test('pause freezes the list and counts, and resuming leaves no gap or duplicate', async ({
  brokerage,
  phone,
  page,
}) => {
  const { account } = await brokerage.desk();
  const wire = await wiretap(page);
  await deposit(brokerage.feed, account, 1, 30);
  await phone.signIn(brokerage.admin, '/log');
  await expect.poll(newest(page)).toBe(30);
  expect(wire.listeners('logEvents')).not.toEqual([]);
  await phone.tap('Pause');

  await deposit(brokerage.feed, account, 31, 33);
  await expect(phone.text('Paused · 3 new')).toBeVisible();
  await deposit(brokerage.feed, account, 34, 129);
  await expect(phone.text('Paused · 99 new')).toBeVisible();
  await deposit(brokerage.feed, account, 130, 130);
  await expect(phone.text('Paused · 99+ new')).toBeVisible();
  await expect.poll(() => wire.listeners('logEvents')).toEqual([]);
  expect(await newest(page)()).toBe(30);

  await phone.tap(/^Resume/);
  await expect.poll(newest(page)).toBe(130);
  await expectUnbroken(page);
});

test('a paused log counts an entry that was committed after a newer one', async ({
  brokerage,
  phone,
  page,
}) => {
  const { account } = await brokerage.desk();
  brokerage.setClock(Date.now() - 20_000);
  await deposit(brokerage.feed, account, 1, 30);
  brokerage.setClock(null);
  const between = Date.now() - 10_000;
  await deposit(brokerage.feed, account, 32, 32);
  await phone.signIn(brokerage.admin, '/log');
  await expect.poll(newest(page)).toBe(32);
  await phone.tap('Pause');

  brokerage.setClock(between);
  await deposit(brokerage.feed, account, 31, 31);
  await expect(phone.text('Paused · 1 new')).toBeVisible();
  await phone.tap(/^Resume/);
  await expect.poll(async () => (await inView(page)).slice(0, 3)).toEqual([32, 31, 30]);
});

test('a dealer who has scrolled down is not moved, and is offered what arrived', async ({
  brokerage,
  phone,
  page,
}) => {
  const { account } = await brokerage.desk();
  const wire = await wiretap(page);
  await deposit(brokerage.feed, account, 1, 200);
  await phone.signIn(brokerage.admin, '/log');
  await expect.poll(newest(page)).toBe(200);
  expect(await wire.reads('logEvents')).toBe(PAGE_SIZE);

  await scroll(page, 900);
  const row = phone.button(/\+179\.00/);
  await expect(row).toBeInViewport();
  await row.hover();
  const place = await row.boundingBox();
  await deposit(brokerage.feed, account, 201, 240);
  await expect(phone.button('40 new')).toBeVisible();
  expect(await row.boundingBox()).toEqual(place);

  await row.click();
  await expect.poll(() => wire.listeners('logEvents')).toEqual([]);
  await phone.tap('Back');
  await expect(row).toBeInViewport();
  await phone.tap('40 new');
  await expect(phone.button(/\+240\.00/)).toBeInViewport({ ratio: 1 });

  await phone.setInBackground(true);
  await expect.poll(() => wire.listeners('logEvents')).toEqual([]);
  await deposit(brokerage.feed, account, 241, 241);
  await phone.setInBackground(false);
  await expect(phone.button(/\+241\.00/)).toBeInViewport({ ratio: 1 });
});

test('a burst of 1,000 trades costs a page a commit, and draws only a screenful', async ({
  brokerage,
  phone,
  page,
}) => {
  const { account } = await brokerage.desk();
  const wire = await wiretap(page);
  await brokerage.feed.symbols('EURUSD');
  await phone.signIn(brokerage.admin, '/log');
  await expect(phone.text('No activity yet')).toBeVisible();

  const trade = {
    kind: 'open',
    account: account.number,
    symbol: 'EURUSD',
    side: 'buy',
    price: '1.1',
  };
  await brokerage.feed.events(
    ...countDown(1000, 1).map((lots) => ({ ...trade, position: `T${lots}`, volume: String(lots) })),
  );
  await expect(phone.button(/Buy 1 EURUSD/)).toBeInViewport({ ratio: 1 });
  expect(await wire.reads('logEvents')).toBeLessThanOrEqual(10 * PAGE_SIZE);
  expect(await phone.button(/^Position opened/).count()).toBeLessThanOrEqual(PAGE_SIZE);
});

test('a trade’s detail follows it from open to closed, and leads to its account', async ({
  brokerage,
  phone,
}) => {
  const { feed } = brokerage;
  const { office, account } = await brokerage.desk();
  await feed.symbols('EURUSD', 'EURGBP');
  await feed.quote({ EURUSD: ['1.105', '1.1052'] });
  await feed.open(account, { symbol: 'EURGBP', side: 'sell', price: '0.85' });
  const ticket = await feed.open(account);
  await phone.signIn(await brokerage.dealer([office]), '/log');

  await phone.tap(/^Position opened Ada Byron 100001 .* #7001 Sell 1 EURGBP at 0\.85\d*$/);
  await expect(phone.text(/^No price or rate for .*EURGBP/)).toBeVisible();
  await expect(phone.fact('Current price')).toContainText('n/a');
  await phone.tap('Back');
  await phone.tap(/^Position opened .*Buy 1 EURUSD at 1\.1/);
  await expect(phone.text('+500.00 USD')).toBeVisible();
  await expect(phone.fact('Current price')).toContainText('1.10500');
  await phone.expectAccessible();

  await feed.close(ticket, '198', { volume: '0.4', price: '1.105' });
  await expect(phone.text('+300.00 USD')).toBeVisible();
  await expect(phone.fact('Still open')).toContainText('0.6');
  await expect(phone.fact('Settled so far')).toContainText('+198.00 USD');
  await feed.close(ticket, '-61.5', { price: '1.099' });
  await expect(phone.text('Closed position')).toBeVisible();
  await expect(phone.text('+136.50 USD')).toBeVisible();

  await phone.tap('Back');
  await phone.tap(/^Position closed.*\+198\.00/);
  await expect(phone.heading(`Ticket ${ticket}`)).toBeVisible();
  await expect(phone.fact('Lots')).toHaveText('Lots1');
  await expect(phone.text('+136.50 USD')).toBeVisible();
  await expect(phone.text(/^Buy .* at /)).toHaveText([
    /0\.6 .* 1\.099/,
    /0\.4 .* 1\.105/,
    /1 .* 1\.1/,
  ]);
  await phone.fact('Account').click();
  await expect(phone.figure('Balance')).toContainText('136.50 USD');
});
