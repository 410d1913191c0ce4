import { expect, vi } from 'vitest';
import indexes from '@/firestore.indexes.json';
import { needsFixing, problemFileOf, problemRowsOf } from '@/lib/imports/problems';
import { checkFile, importFile, problemsOf, runWhole } from '../support/imports';
import { reasonOf, refusalOf, test } from '../support/serverTest';
import { differencesIn } from '../support/verify';

const ON_SERVER = { source: 'live-1' };
const HEADER = 'Login,Name,E-mail,Group,Leverage,Balance,Credit';
const BOOK = `${HEADER}
007,Chloé Darcy,chloe@example.com,Standard,100,12500.50,0
8,C. Darcy,CHLOE@example.com,standard,500,0,250
9,Wayan,,Standard,,-40.25,`;
const fileOf = (length, nameOf = (n) => `Client ${n}`) =>
  ['Login,Name,Balance', ...Array.from({ length }, (_, n) => `${n},${nameOf(n)},10`)].join('\n');

async function officeOf(brokerage, fields) {
  const office = await brokerage.office(fields);
  return { office, group: await brokerage.group(office), admin: brokerage.admin };
}

test('a file makes clients, accounts and opening balances, once', async ({ brokerage }) => {
  const { admin, office } = await officeOf(brokerage);
  const asAt = new Date(Date.now() - 1000).toISOString();
  const checked = await checkFile(admin, 'accounts', office, BOOK, { ...ON_SERVER, asAt });
  const twin = await checkFile(admin, 'accounts', office, BOOK, ON_SERVER);
  expect(checked).toMatchObject({
    ready: 3,
    problems: [],
    totals: [
      { figure: 'balance', currency: 'USD', amount: '12460.25' },
      { figure: 'credit', currency: 'USD', amount: '250.00' },
    ],
  });
  expect(await brokerage.list('accounts')).toEqual([]);

  expect(await runWhole(admin, checked)).toMatchObject({ done: 3, total: 3, refused: 0 });
  expect(await runWhole(admin, checked)).toMatchObject({ done: 3, refused: 0 });
  expect(await runWhole(admin, twin)).toMatchObject({ done: 3, refused: 3 });
  const again = await importFile(admin, 'accounts', office, BOOK, ON_SERVER);
  expect(problemsOf(again)).toEqual([2, 3, 4].map((row) => `${row} Login account-exists`));
  expect(problemRowsOf(again).filter(needsFixing)).toEqual([]);

  const accounts = (await brokerage.list('accounts')).sort((a, b) => a.number - b.number);
  expect(accounts).toMatchObject([
    { number: 100001, login: '007', leverage: null, opening: { asAt, seq: null } },
    { clientId: accounts[0].clientId, clientName: 'Chloé Darcy', leverage: 500 },
    { source: 'live-1', clientName: 'Wayan', balanceMinor: -4025 },
  ]);
  expect(await brokerage.list('clients')).toHaveLength(2);
  expect(await brokerage.list('deliveries')).toEqual([]);
  expect(await brokerage.list('auditEntries', { subject: 'account' })).toHaveLength(3);
  expect(await brokerage.list('auditEntries', { subjectId: checked.id })).toHaveLength(1);
  expect(await admin.call('getStatus')).toMatchObject({ balance: '12460.25', credit: '250.00' });
  const statement = { report: 'account-statement', accountId: accounts[0].id };
  expect(await admin.call('runReport', statement)).toMatchObject({
    rows: [{ type: 'opening', balance: '12500.50' }],
    totals: { broughtIn: '12500.50', deposit: '0.00', closingBalance: '12500.50' },
  });
  expect(await differencesIn(brokerage)).toEqual([]);
});

test('a login that another client or office has is to be fixed', async ({ brokerage }) => {
  const { admin, office } = await officeOf(brokerage);
  await importFile(admin, 'accounts', office, fileOf(2), ON_SERVER);
  const file = fileOf(2, () => 'CLIENT 0');
  const renamed = await checkFile(admin, 'accounts', office, file, ON_SERVER);
  expect(problemsOf(renamed)).toEqual(['2 Login account-exists', '3 Login login-taken']);
  expect(problemRowsOf(renamed).filter(needsFixing)).toMatchObject([{ row: 3 }]);

  const other = await officeOf(brokerage);
  const elsewhere = await checkFile(admin, 'accounts', other.office, fileOf(1), ON_SERVER);
  expect(problemsOf(elsewhere)).toEqual(['2 Login login-taken']);
});

test('each problem names its row and column, and the saved rows import once fixed', async ({
  brokerage,
}) => {
  const { admin, office } = await officeOf(brokerage);
  const yen = await brokerage.group(office, { currency: 'JPY' });
  const serverGroups = [{ source: 'live-1', name: 'real\\jpy' }];
  await brokerage.server.db.doc(`groups/${yen.id}`).update({ serverGroups });
  const known = await brokerage.client(office);
  const file = `Our book\n\n${HEADER}
1,Someone Else,${known.email},REAL\\jpy,,500,
1,Bo,,Standard,,1,
2,=Cy,cy@,Gold,2000,-1,
3,Di,,real\\jpy,,1.5,-1`;
  const first = await importFile(admin, 'accounts', office, file, ON_SERVER);
  expect(problemsOf(first)).toEqual([
    '5 Login repeated',
    '6 E-mail email',
    '6 Group unknown-group',
    '6 Leverage leverage',
    '7 Balance too-many-decimals',
    '7 Credit negative',
  ]);
  expect(await brokerage.list('accounts')).toMatchObject([{ clientId: known.id, groupId: yen.id }]);

  const fixed = problemFileOf(first).replace('cy@,Gold,2000', ',Standard,');
  await importFile(admin, 'accounts', office, fixed, ON_SERVER);
  expect(await brokerage.list('accounts', { login: '2' })).toMatchObject([
    { clientName: '=Cy', balanceMinor: -100 },
  ]);
});

test('unknown columns can be pointed out, and rows with no login are not made twice', async ({
  brokerage,
}) => {
  const { admin, office } = await officeOf(brokerage);
  const file = 'Kunde;Kontostand\nAda;5\nAda;5';
  const check = (content, rest) => importFile(admin, 'accounts', office, content, rest);
  expect(problemsOf(await check(file))).toEqual(['1 Name column-missing']);
  expect(problemsOf(await check('Name,Balance,BALANCE\nAda,1,2'))).toEqual([
    '1 BALANCE column-twice',
  ]);
  expect(problemsOf(await check(fileOf(1)))).toEqual(['2 Login login-needs-source']);
  const future = await refusalOf(check(file, { asAt: '2900-01-01T00:00:00Z' }));
  expect(future.fields).toEqual({ asAt: 'in-the-future' });

  const columns = ['name', 'balance'];
  const { id, done } = await check(file, { columns });
  expect(done).toBe(2);
  expect(problemsOf(await check(file, { columns }))).toEqual([
    '2 imported-before',
    '3 imported-before',
  ]);
  expect(await reasonOf(check('Name\nBo', { id }))).toBe('key-reused');
});

test('held events follow their account in, and move no money from before its balance stood', async ({
  brokerage,
}) => {
  const { admin, office } = await officeOf(brokerage);
  const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
  const deposit = { kind: 'money', login: '0', type: 'deposit' };
  await brokerage.feed.events(
    { ...deposit, amount: '4', time: hoursAgo(3) },
    { ...deposit, amount: '5', time: hoursAgo(1) },
  );
  await importFile(admin, 'accounts', office, fileOf(1), { ...ON_SERVER, asAt: hoursAgo(2) });
  expect(await admin.call('getStatus')).toMatchObject({ balance: '15.00', heldEvents: 0 });
});

test('with an approval limit, the whole import waits as one request', async ({ brokerage }) => {
  const second = await brokerage.dealer([], { role: 'admin' });
  const { admin, office } = await officeOf(brokerage, { approvalAbove: '1000000' });
  const declined = await importFile(admin, 'accounts', office, BOOK, ON_SERVER);
  await second.call('decideApproval', { id: declined.approvalId, approve: false });
  expect(await reasonOf(runWhole(admin, declined))).toBe('already-decided');

  const job = await importFile(admin, 'accounts', office, BOOK, ON_SERVER);
  expect(await runWhole(second, job)).toMatchObject({ done: 0, approvalId: job.approvalId });
  const swapped = checkFile(admin, 'accounts', office, fileOf(3), { ...ON_SERVER, id: job.id });
  expect(await reasonOf(swapped)).toBe('key-reused');
  expect(await brokerage.list('accounts')).toEqual([]);

  await second.call('decideApproval', { id: job.approvalId, approve: true });
  expect(await runWhole(second, job)).toMatchObject({ done: 3, refused: 0 });
  expect(await brokerage.list('jobParts')).toEqual([]);

  const other = await officeOf(brokerage);
  const { approvalId } = await importFile(admin, 'accounts', other.office, fileOf(1), ON_SERVER);
  expect(await brokerage.read('approvals', approvalId)).toMatchObject({ cause: 'shared-source' });
});

test('an import that is cut off goes on, also from two phones at once', async ({ brokerage }) => {
  const { admin, office } = await officeOf(brokerage);
  const job = await checkFile(admin, 'accounts', office, fileOf(230), ON_SERVER);
  const { db } = brokerage.server;
  const run = db.runTransaction.bind(db);
  vi.spyOn(db, 'runTransaction')
    .mockImplementationOnce(run)
    .mockImplementationOnce((...given) =>
      run(...given).then(() => Promise.reject(new Error('Killed'))),
    );
  await expect(runWhole(admin, job)).rejects.toThrow('Killed');
  const { done } = await brokerage.read('jobs', job.id);
  expect(done).toBeGreaterThan(0);
  expect(await brokerage.list('accounts')).toHaveLength(done);

  await Promise.all([runWhole(admin, job), runWhole(admin, job)]);
  expect(await brokerage.read('jobs', job.id)).toMatchObject({ state: 'done', refused: 0 });
  expect(await brokerage.list('accounts')).toHaveLength(230);
  expect(await admin.call('getStatus')).toMatchObject({ balance: '2300.00' });
});

test('the longest names keep a commit well under 10 MiB of index entries', async ({
  brokerage,
}) => {
  const { admin, office } = await officeOf(brokerage);
  const name = [...'абвгдежзикл'].map((letter) => `${letter}мнопр`).join(' ');
  await importFile(
    admin,
    'accounts',
    office,
    fileOf(8, () => name),
    ON_SERVER,
  );

  const bytesByCommit = new Map();
  for (const collection of ['accounts', 'clients']) {
    const ofTokens = indexes.indexes.filter(
      ({ collectionGroup, fields }) =>
        collectionGroup === collection && fields.some(({ arrayConfig }) => arrayConfig),
    );
    for (const one of (await brokerage.server.db.collection(collection).get()).docs) {
      const { searchTokens, officeId, sortKey } = one.data();
      const entries = searchTokens.map((token) => one.ref.path + officeId + token + sortKey);
      const bytes = ofTokens.length * (Buffer.byteLength(entries.join('')) + 52 * entries.length);
      const commit = one.createTime.valueOf();
      bytesByCommit.set(commit, (bytesByCommit.get(commit) ?? 0) + bytes);
    }
  }
  expect(bytesByCommit.size).toBeGreaterThan(1);
  expect(Math.max(...bytesByCommit.values())).toBeLessThan(8 * 2 ** 20);
});

test('money from before the file counts once, also where it arrives after the import', async ({
  brokerage,
}) => {
  const { admin, feed } = brokerage;
  const office = await brokerage.office();
  await brokerage.group(office);
  const [before, asAt] = [2, 1].map((hours) =>
    new Date(Date.now() - hours * 3_600_000).toISOString(),
  );
  await importFile(
    admin,
    'accounts',
    office,
    'Login,Name,Group,Balance\n7,Ada Byron,Standard,100',
    { ...ON_SERVER, asAt },
  );

  const deposit = { kind: 'money', login: '7', type: 'deposit' };
  await feed.events({ ...deposit, amount: '100', time: before }, { ...deposit, amount: '5' });
  expect(await admin.call('getStatus')).toMatchObject({ balance: '105.00', heldEvents: 0 });
});
