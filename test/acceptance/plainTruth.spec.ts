import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/browserTest';

test.describe('with the brokerage in Dubai and the phone in Los Angeles', () => {
  test.use({ brokerageZone: 'Asia/Dubai', timezoneId: 'America/Los_Angeles' });

  test('a statement, its detail and the audit trail agree on the day', async ({
    brokerage,
    phone,
    page,
  }) => {
    brokerage.setClock('2025-12-31T21:00:00Z');
    const { account } = await brokerage.desk();
    await brokerage.admin.post(account, 'deposit', '500');
    brokerage.setClock(null);
    const range = 'from=2026-01-01&to=2026-01-01';
    await phone.signIn(brokerage.admin, `/audit/${account.id}`);
    await expect(phone.button(/Created.*1 Jan 2026, 01:00/)).toBeVisible();
    await page.goto(`/report/account-statement?accountId=${account.id}&${range}`);
    await phone.tap(/^Type Deposit, Time 1 Jan 2026, 01:00/);
    await expect(phone.text(/^1 Jan 2026, 01:00:\d\d$/)).toBeVisible();
    await expect(phone.text('Dubai time')).toBeVisible();
  });
});

test('a figure in a report table is whole, or plainly runs on', async ({
  brokerage,
  phone,
  page,
}) => {
  const { account } = await brokerage.desk();
  for (const type of ['deposit', 'credit_in'])
    await brokerage.admin.post(account, type, '353000', {
      comment: 'Wired from the family office',
    });
  await phone.signIn(brokerage.admin, `/report/account-statement?accountId=${account.id}`);
  const row = phone.button(/^Type Credit in/);
  const columns = page.getByTestId('report-columns');
  const figuresInView = () =>
    row.evaluate((line) => {
      const [pinned, ...cells] = line.firstElementChild.children;
      const from = pinned.getBoundingClientRect().right;
      const to = line.closest('[data-testid="report-columns"]').getBoundingClientRect().right;
      return cells.slice(0, 3).map((cell) => {
        const text = document.createRange();
        text.selectNodeContents(cell.firstElementChild);
        const { left, right } = text.getBoundingClientRect();
        if (!/\d/.test(cell.textContent)) return 'runs on';
        return left >= from - 1 && right <= to + 1 ? 'whole' : 'cut';
      });
    });

  const seenWhole = new Set();
  for (let x = 0; x <= 180; x += 20) {
    await columns.evaluate((view, left) => (view.scrollLeft = left), x);
    await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));
    await expect.poll(figuresInView).not.toContain('cut');
    (await figuresInView()).forEach((state, index) => state === 'whole' && seenWhole.add(index));
  }
  expect([...seenWhole].sort()).toEqual([0, 1, 2]);
});

test('Live Log keeps demo money apart, and marks it', async ({ brokerage, phone }) => {
  const { account, group, office } = await brokerage.desk();
  await brokerage.admin.post(account, 'deposit', '500');
  await brokerage.admin.post(await brokerage.account(group, { type: 'demo' }), 'deposit', '90000');
  await phone.signIn(await brokerage.dealer([office, await brokerage.office()]), '/log');
  const rows = phone.button(/^Deposit Ada/);
  await expect(rows).toHaveText([/\+500\.00 USD/]);
  await phone.radio('All').click();
  await expect(rows).toHaveText([/\+90,000\.00 USDDemo/, /\+500\.00 USD/]);
  await phone.radio('Demo').click();
  await expect(rows).toHaveText([/90,000/]);
  await rows.click();
  await expect(phone.text('+90,000.00 USD')).toBeVisible();
  await expect(phone.text('Demo')).toBeVisible();
});

test('totals say what they add, and a breakdown shows n/a where its account does', async ({
  brokerage,
  phone,
}) => {
  const { admin, feed } = brokerage;
  const { account } = await brokerage.desk();
  await admin.post(account, 'deposit', '1000');
  await feed.symbols('EURUSD', 'GBPUSD');
  await feed.quote({ EURUSD: '1.1' });
  await feed.open(account, { side: 'sell' });
  await feed.open(account, { symbol: 'GBPUSD', volume: '0.01' });
  await phone.signIn(admin);
  await expect(phone.figure('Floating P/L')).toContainText('Of clients');
  await phone.figure('Equity').click();
  await expect(phone.button(/100001/)).toContainText(/Partial: 1,000\.00\sUSD is in the totaln\/a/);
  await phone.tap('Back');
  await phone.tap(/^Exposure/);
  await expect(phone.figure('Net open value')).toContainText('without their signs');
  await phone.tap('Back');
  await phone.tap('1 margin call');
  await expect(phone.button(/100001/)).toContainText(/Equity n\/a.*90\.91%In call/);
  await phone.tap(/100001/);
  await expect(phone.sheet()).toContainText('other positions alone');
  await phone.page.goto(`/accounts/${account.id}`);
  await expect(phone.figure('Balance')).toContainText('Margin call');
});

test('a held event shows its amount, and audit cards name and open their subject', async ({
  brokerage,
  phone,
  page,
}) => {
  const { account, office } = await brokerage.desk();
  await brokerage.feed.events({
    kind: 'money',
    type: 'deposit',
    account: account.number,
    amount: '2500.005',
  });
  await phone.signIn(brokerage.admin);
  await phone.tap(/1 trading event is held/);
  await expect(phone.sheet()).toContainText('Figures as of');
  await phone.expectAccessible();
  await phone.tap(/What is held is not booked/);
  await expect(phone.button(/live-1 #1/)).toContainText(/100001 · Deposit.*2,500\.005USD/);

  const [{ id }] = await brokerage.list('heldEvents');
  await brokerage.admin.call('dismissHeldEvent', { id, comment: 'Entered twice' });
  await page.goto('/audit');
  await expect(phone.button(/Dismissed/)).toContainText(/Account: 100001.*Amount: 2,500\.005/);
  await phone.tap(new RegExp(`^Group · Standard · ${office.code}`));
  await expect(phone.fact('Leverage')).toContainText('1:100');
});

test('a note in Arabic starts at the right, and one in English at the left', async ({
  brokerage,
  phone,
}) => {
  const { client } = await brokerage.desk();
  const [arabic, english] = ['سيودع 500 USD غدا!', 'Rang رشيد at 9.'];
  for (const text of [arabic, english])
    await brokerage.admin.call('addNote', { id: randomUUID(), clientId: client.id, text });
  await phone.signIn(brokerage.admin, `/clients/${client.id}`);

  // How far along its line the first letter stands, from 0 at the left to 1 at the right.
  const startOf = (text) =>
    phone
      .figure('note')
      .getByText(text)
      .evaluate((line) => {
        const letter = document.createRange();
        const at = line.textContent.search(/\p{L}/u);
        letter.setStart(line.firstChild, at);
        letter.setEnd(line.firstChild, at + 1);
        const { x, width } = line.getBoundingClientRect();
        return (letter.getBoundingClientRect().x - x) / width;
      });
  expect(await startOf(arabic)).toBeGreaterThan(0.9);
  expect(await startOf(english)).toBeLessThan(0.1);
});
