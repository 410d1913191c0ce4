import { storedCopy } from '../support/browser/storedCopy';
import { expect, test } from '../support/browserTest';
import { cfd } from '../support/symbols';

const NAMES = ['Abara', 'Berg', 'Costa', 'Dahl', 'Eze', 'Faro', 'Gill'];

/** Each holds a lot of gold, with a margin of 2,000, and has 100 more than the one before. */
async function goldBuyers(brokerage, leastDeposit) {
  const { feed } = brokerage;
  const office = await brokerage.office();
  const group = await brokerage.group(office, { stopOutPct: '50' });
  await feed.symbols('EURUSD', cfd('GOLD', 'USD', { contractSize: 100 }));
  for (const [index, lastName] of NAMES.entries()) {
    const { id: clientId } = await brokerage.client(office, { lastName });
    const account = await brokerage.account(group, { clientId });
    const amount = String(leastDeposit + index * 100);
    await feed.events({ kind: 'money', account: account.number, type: 'deposit', amount });
    await feed.open(account, { symbol: 'GOLD', price: '2000' });
  }
  await feed.quote({ GOLD: '2000', EURUSD: '1.1' });
  return office;
}

test('one dealer’s call shows on the other’s list, and a promise that runs out comes back', async ({
  brokerage,
  phone,
  secondPhone,
}) => {
  const office = await goldBuyers(brokerage, 1000);
  await secondPhone.page.clock.install();
  await phone.page.setViewportSize({ width: 375, height: 667 });
  await phone.signIn(await brokerage.dealer([office], { name: 'Maya' }), '/margin-watch');
  await secondPhone.signIn(await brokerage.dealer([office]), '/margin-watch');
  await expect(phone.button(/^Ada /).first()).toContainText(/Abara.*50\.00%Stop-out/);
  await expect(phone.button('Ring Ada Faro')).toBeInViewport({ ratio: 1 });
  await expect(phone.button(/Deposit/)).toHaveCount(0);
  const rowOf = (name) => secondPhone.button(new RegExp(`^Ada ${name}`));
  await expect(rowOf('Berg')).toBeVisible();

  await phone.tap('Ring Ada Berg');
  await phone.radio('Will fund').click();
  await phone.radio('15 min').click();
  await phone.tap('Save');
  await phone.expectToast('Call recorded');
  await expect(rowOf('Berg')).toContainText(/Will fund by .*\d\d:\d\d · Maya rang \d\d:\d\d/, {
    timeout: 5000,
  });
  await phone.tap(/^Ada Abara/);
  await expect(phone.fact('Stop-out at')).toContainText('2,000.00');
  await phone.tap('Record call');
  await phone.tap('Save');
  await expect(rowOf('Abara')).toContainText('No answer · Maya rang');

  await secondPhone.checkbox('Hide dealt with').click();
  await expect(rowOf('Berg')).toHaveCount(0);
  await phone.tap('Ring Ada Abara');
  await phone.radio('Will reduce').click();
  await phone.radio('15 min').click();
  await phone.tap('Save');
  await expect(rowOf('Abara')).toContainText('Will reduce');
  brokerage.setClock(Date.now() + 16 * 60_000);
  await secondPhone.page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await expect(rowOf('Berg')).toContainText('Overdue · Will fund');
  await secondPhone.expectAccessible();
});

test('a what-if shows whom a move would reach, and cannot pass for the live list', async ({
  brokerage,
  phone,
}) => {
  const office = await goldBuyers(brokerage, 5800);
  await phone.signIn(await brokerage.dealer([office], { role: 'viewer' }));
  await phone.tap(/^What if/);
  await phone.tap('GOLD');
  await phone.field('GOLD move, %').fill('−3%');
  const uncovered = phone.figure('The house could not collect');
  await expect(uncovered).toContainText(/300\.00 USD2 accounts would be negative/);
  await expect(phone.text('−42,000.00 USD')).toHaveCount(2);
  await expect(phone.button(/^Ada Abara/)).toContainText(/−200\.00\sUSD.*Would stop out/);
  await expect(phone.button(/^Ring/).or(phone.text(/^Current/))).toHaveCount(0);
  await phone.expectAccessible();

  await phone.tap('Add a symbol');
  await phone.radio('EURUSD').click();
  await phone.radio('Up').last().click();
  await phone.button(/^Ada Dahl/).scrollIntoViewIfNeeded();
  await expect(phone.text(/^Not live\. Supposing GOLD\s−3%, EURUSD\s\+1%/)).toBeInViewport();
  await phone.field('GOLD move, %').fill('100');
  await expect(phone.text(/^A price can fall by less than 100%/)).toBeVisible();
  await expect(uncovered).toHaveCount(0);

  await phone.tap('Back');
  await phone.figure('Equity').click();
  const stored = () => storedCopy(phone);
  await expect.poll(stored).toContain('getBreakdown');
  expect(await stored()).not.toContain('shocks');
});

test('Status counts what waits for each person and leads to it, as far as a write-off', async ({
  brokerage,
  phone,
  secondPhone,
}) => {
  const { admin, feed } = brokerage;
  const { office, group, account } = await brokerage.desk({ account: { source: feed.source } });
  const dealer = await brokerage.dealer([office]);
  await brokerage.dealer([], { role: 'admin' });
  await feed.symbols('EURUSD');
  await feed.quote({ EURUSD: '1.1' });
  await feed.open(account);
  const { id: posting } = await admin.post(account, 'deposit', '500');
  await feed.send({ wantPostings: true });
  await feed.events(
    { kind: 'ack', posting, accepted: false, reason: 'Market closed' },
    { kind: 'money', account: 999999, type: 'deposit', amount: '5' },
  );
  for (const loss of ['-4100', '-250', '-30'])
    await feed.close(await feed.open(await brokerage.account(group)), loss);
  await admin.edit('offices', office, { approvalAbove: '5000' });
  await dealer.post(account, 'deposit', '9000');
  brokerage.setClock(Date.now() - 3_600_000);
  await brokerage.otherFeed('live-2').send();
  brokerage.setClock(null);

  const needsOf = (one) => one.figure('Needs you').getByRole('button');
  await secondPhone.signIn(dealer);
  await expect(needsOf(secondPhone)).toHaveText(['1 margin call', '3 negative accounts']);
  await secondPhone.tap('3 negative accounts');
  await expect(secondPhone.figure('Owed')).toContainText('4,380.00 USD');
  await expect(secondPhone.checkbox(/Ada/).or(secondPhone.button(/write off/i))).toHaveCount(0);

  const leadsTo = {
    '1 margin call': phone.heading('Margin watch'),
    '3 negative accounts': phone.heading('Negative accounts'),
    '1 approval': phone.text(/9,000\.00/),
    '1 rejected posting': phone.text(/Market closed/),
    '1 held event': phone.text(/No account has this number/),
    '1 silent server': phone.text('live-2'),
  };
  // From an hour ahead, this heartbeat outlasts the test.
  brokerage.setClock(Date.now() + 3_600_000);
  await feed.send();
  brokerage.setClock(null);
  await phone.page.setViewportSize({ width: 360, height: 740 });
  await phone.signIn(admin);
  await expect(needsOf(phone)).toHaveText(Object.keys(leadsTo));
  await expect(phone.figure('Net deposits')).toContainText('+500.00 USD');
  // With every need and a warning, the morning check is still one screen.
  const lastTile = await phone.figure('Net deposits').boundingBox();
  const tabBar = await phone.page.getByRole('tablist').boundingBox();
  expect(lastTile.y + lastTile.height).toBeLessThanOrEqual(tabBar.y);
  await phone.expectAccessible();
  for (const [need, arrival] of Object.entries(leadsTo)) {
    await phone.tap(need);
    await expect(arrival.first()).toBeVisible();
    await phone.tap('Back');
  }

  await phone.figure('Equity').click();
  await phone.checkbox('Smallest first').click();
  const topOf = async (name) => (await phone.button(name).boundingBox()).y;
  await expect.poll(async () => (await topOf(/100002/)) < (await topOf(/100001/))).toBe(true);
  await phone.tap('Back');

  await phone.tap('3 negative accounts');
  await phone.tap('Choose all listed');
  await phone.checkbox(/100004/).click();
  await phone.expectAccessible();
  await phone.tap('Write off 2 accounts');
  await expect(phone.sheet()).toContainText('4,350.00 USD');
  await phone.tap('Confirm');
  await expect(phone.text('Wrote off 2 accounts.')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.figure('Owed')).toContainText('Owed30.00 USD');
});
