import { readFileSync } from 'node:fs';
import { expect, test } from '../support/browserTest';
import { fill, pick } from '../support/formSteps';
import { countTaps } from '../support/taps';

const ACCOUNTS = 120;

const linesOf = (length, lineOf) => Array.from({ length }, (_, n) => lineOf(n)).join('\n');

async function chooseFile(phone, content) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('from an empty database to a book, by the screens and through a restart', async ({
  brokerage,
  phone,
}) => {
  test.slow();
  await phone.signIn(brokerage.admin);
  await phone.tap('Create your first office');
  await fill(phone, { Name: 'Dublin', Code: 'DUB' });
  await pick(phone, 'Base currency', 'eur', /^EUR/);
  await phone.tap('Save');
  await phone.tap('+ Create a group');
  await fill(phone, { Name: 'Retail', Leverage: '30', 'Margin-call level %': '50' });
  await phone.tap('Save');
  await expect(phone.fact('Margin-call level')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tab('Directory').click();
  await phone.tap(/^Moving in\?/);
  await fill(phone, { 'Trading server': 'live-1' });
  const rows = linesOf(ACCOUNTS, (n) => `${n};Client ${n};c${n}@example.com;retail;1.250`);
  await chooseFile(phone, `Login;Name;E-mail;Group;Kontostand\nx;Bo;bo@;Gold;1\n${rows}`);
  await phone.radio('Columns').click();
  await phone.tap('Kontostand: Not read');
  await phone.radio('Opening balance').click();
  await phone.tap('Check again');
  await expect(phone.text(/^“1.250” in Kontostand could mean two things/)).toBeVisible();
  await phone.radio('1.234,50').click();

  const [count, total] = [ACCOUNTS, ACCOUNTS * 1250].map((n) => n.toLocaleString('en'));
  await expect(phone.heading(`${count} ready, 1 to fix`)).toBeVisible();
  await expect(phone.fact('Balance · EUR')).toContainText(`${total}.00`);
  await phone.radio('To fix').click();
  await expect(phone.figure('row:2')).toContainText('Group “Gold”: The office has no such group.');
  await phone.expectAccessible();
  const download = phone.page.waitForEvent('download');
  await phone.tap('Save these rows as a file');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('x,Bo,bo@,Gold,1');

  // The server is cut off after its first rows, and the app is then killed.
  const { db } = brokerage.server;
  const run = db.runTransaction.bind(db);
  let commits = 0;
  db.runTransaction = (body, options) =>
    !options?.readOnly && ++commits === 3
      ? Promise.reject(new Error('Cut off'))
      : run(body, options);
  await phone.tap(`Import ${count} accounts`);
  await phone.tap('Confirm');
  await expect(phone.button('Continue')).toBeVisible();
  await expect(phone.text(new RegExp(`^[1-9]\\d of ${count}$`))).toBeVisible();
  await phone.page.goto('/');

  await expect(phone.figure('Balance')).toContainText(`${total}.00 EUR`, { timeout: 120_000 });
  const { totals } = await brokerage.admin.call('runReport', { report: 'office-summary' });
  expect(totals).toMatchObject({ broughtIn: `${ACCOUNTS * 1250}.00`, deposit: '0.00' });
});

test('thirty matched deposits from a file take at most 8 taps from Status', async ({
  brokerage,
  phone,
}) => {
  const { office } = await brokerage.desk();
  await phone.signIn(await brokerage.dealer([office, await brokerage.office()]));
  const taps = await countTaps(phone.page);

  await phone.tap('Post many at once');
  await pick(phone, 'Office', office.code);
  const rows = linesOf(30, (n) => `08.01.2027;B${n};Top-up 100001;ADA BYRON;100,50`);
  const file = `Date;Reference;Description;Payer;Credit\n${rows}`;
  await chooseFile(phone, file);
  await expect(phone.heading('30 ready, 0 to fix')).toBeVisible();
  await phone.tap('Post 30 transactions');
  await expect(phone.sheet()).toContainText('3,015.00 USD');
  await phone.tap('Confirm');
  await expect(phone.text('Posted 30 transactions.')).toBeVisible();
  const onTheFileItself = 1;
  expect((await taps()) + onTheFileItself).toBeLessThanOrEqual(8);

  await phone.tap('Done');
  await expect(phone.figure('Balance')).toContainText('3,015.00');
  await phone.tap('Post many at once');
  await pick(phone, 'Office', office.code);
  await chooseFile(phone, `${file}\n09.01.2027;C1;Top-up;ADA BYRON;7,00`);
  await expect(phone.button('Post 0 transactions')).toBeDisabled();
  await expect(phone.heading('0 ready, 1 to fix')).toBeVisible();
  await expect(phone.figure('row:32')).toBeInViewport();
});

test('logins that are also account numbers take one answer for the column', async ({
  brokerage,
  phone,
}) => {
  const { office, group } = await brokerage.desk();
  const client = await brokerage.client(office, { firstName: 'Grace', lastName: 'Hopper' });
  await brokerage.account(group, { clientId: client.id, source: 'live-1', login: '100001' });
  await phone.signIn(brokerage.admin, '/imports/postings');
  await chooseFile(phone, 'Account;Amount\n100001;1.250\n100001;2.500');
  await phone.radio('1.234,50').click();
  await expect(phone.text(/^“100001” in Account is one account’s number/)).toBeVisible();
  await expect(phone.heading('0 ready, 2 to fix')).toBeVisible();

  await phone.radio('Offdesk numbers').click();
  await expect(phone.heading('2 ready, 0 to fix')).toBeVisible();
  await phone.radio('Ready').click();
  await expect(phone.text('100001 · Ada Byron')).toHaveCount(2);
  await phone.radio('Trading logins').click();
  await expect(phone.text('100002 · Grace Hopper')).toHaveCount(2);
});

test('a right-to-left name does not turn its row round', async ({ brokerage, phone }) => {
  await brokerage.desk({ client: { firstName: 'ليلى', lastName: 'ناصر' } });
  await phone.signIn(brokerage.admin, '/imports/postings');
  await fill(phone, { 'Or paste rows': 'Account,Amount\n100001,5' });
  await phone.tap('Check these rows');
  await expect(phone.text(/^100001 · /)).toHaveCSS('direction', 'ltr');
});

test('pasted rows are assigned or skipped, and an administrator approves them together', async ({
  brokerage,
  phone,
  secondPhone,
}) => {
  await brokerage.dealer([], { role: 'admin' });
  const { office, account } = await brokerage.desk({ office: { approvalAbove: '10' } });
  const dealer = await brokerage.dealer([office], { name: 'Dana Reyes' });
  await phone.signIn(dealer, '/imports/postings');
  await fill(phone, {
    'Or paste rows': `Text\tPayer\tAmount
Thanks\t\t100
100001\tLord Byron\t200
Rent\t\t400
100001\t\t800
100001\t\t800`,
  });
  await phone.tap('Check these rows');
  await expect(phone.heading('2 ready, 3 to fix')).toBeVisible();
  const tapIn = (row, name) => phone.figure(`row:${row}`).getByRole('button', { name }).click();
  await tapIn(2, 'Choose its account');
  await phone.radio(/^100001/).click();
  await expect(phone.heading('3 ready, 2 to fix')).toBeVisible();
  await tapIn(3, 'Post to 100001');
  await expect(phone.heading('4 ready, 1 to fix')).toBeVisible();
  await tapIn(4, 'Skip');
  await expect(phone.heading('4 ready, 0 to fix')).toBeVisible();
  await phone.tap('Post 4 transactions');
  await phone.tap('Confirm');
  await expect(phone.text('1 row is left for you.')).toBeVisible();
  await phone.tap('Post anyway');
  await phone.tap('Confirm');
  await expect(phone.text('4 were sent for approval.')).toBeVisible();

  await secondPhone.signIn(brokerage.admin, '/inbox');
  await secondPhone.tap(/^A batch of 4 transactions/);
  await expect(secondPhone.fact('Asked by')).toContainText('Dana Reyes');
  await expect(secondPhone.text(/^The dealer accepted “Lord Byron”/)).toHaveCount(1);
  await expect(secondPhone.text(/^1 of these has a payer/)).toBeVisible();
  await secondPhone.checkbox(/200\.00/).click();
  await secondPhone.tap('Approve 3');
  await expect(secondPhone.sheet()).toContainText('1,700.00 USD');
  await secondPhone.tap('Confirm');
  await expect(secondPhone.button('Approve 0')).toBeVisible();
  expect(await brokerage.read('accounts', account.id)).toMatchObject({ balanceMinor: 170000 });
});
