import { expect } from 'vitest';
import { checkFile, importFile, problemsOf, runWhole } from '../support/imports';
import { reasonOf, test } from '../support/serverTest';

/** Ada has 100001 with the login MT5-7001, and Grace 100002 with 2027. */
async function deskOf(brokerage, fields) {
  const {
    office,
    group,
    account: ada,
  } = await brokerage.desk({
    office: fields,
    account: { source: 'live-1', login: 'MT5-7001' },
  });
  const { id: clientId } = await brokerage.client(office, {
    firstName: 'Grace',
    lastName: 'Hopper',
  });
  const grace = await brokerage.account(group, { clientId, source: 'live-1', login: '2027' });
  const dealer = await brokerage.dealer([office]);
  return {
    ...{ office, ada, grace, dealer },
    post: (file, rest) => importFile(dealer, 'postings', office, file, rest),
    balances: () =>
      Promise.all(
        [ada, grace].map(
          async ({ id }) => (await brokerage.read('accounts', id)).balanceMinor / 100,
        ),
      ),
  };
}

test('a row is ready only if it names one account, and the dealer decides the rest', async ({
  brokerage,
}) => {
  const { office, ada, grace, dealer, post, balances } = await deskOf(brokerage);
  const abroad = (await brokerage.desk()).account;
  await dealer.post(ada, 'deposit', '0.5', { reference: 'BY HAND' });
  const file = `Reference,Description,Payer,Currency,Amount
R2,Top-up acc100001 on 07.01.2027,"BYRON, ADA",USD,1
R3,login:mt5-7001.,,,2
R4,100001 or 100002,,,4
R5,Invoice 1000011 for ${abroad.number},,,8
R6,2027,Ada Byron,,16
R7,100002,,EUR,32
R8,100002,,,-64
r 2,100002,,,128
byhand,100001,,,256`;
  expect(problemsOf(await checkFile(dealer, 'postings', office, file))).toEqual([
    '4 Description several-accounts',
    '5 Description no-account',
    '6 Payer other-payer',
    '7 Currency wrong-currency',
    '8 Amount pays-out',
    '9 Reference repeated',
    '10 Reference duplicate-reference',
  ]);

  const toOtherClient = { assignments: [{ row: 2, accountId: grace.id }] };
  expect(problemsOf(await checkFile(dealer, 'postings', office, file, toOtherClient))).toContain(
    '2 Payer other-payer',
  );

  const assignments = Object.entries({ 3: null, 4: ada, 5: abroad, 6: grace, 7: ada, 9: ada }).map(
    ([row, account]) => ({ row: Number(row), accountId: account?.id, anyPayer: true }),
  );
  expect(await post(file, { assignments })).toMatchObject({
    done: 3,
    refused: 0,
    totals: [{ figure: 'deposit', amount: '21.00', rows: 3 }],
  });
  expect(await balances()).toEqual([5.5, 16]);
  expect(await brokerage.list('moneyTransactions', { reference: 'R6' })).toMatchObject([
    { dealerId: dealer.id, comment: '2027' },
  ]);
  expect(await brokerage.list('deliveries')).toHaveLength(4);
});

/** Grace also has 100003, whose login is Ada's number. */
async function deskWithCollision(brokerage) {
  const desk = await deskOf(brokerage);
  const { groupId: id, officeId, clientId } = desk.grace;
  await brokerage.account({ id, officeId }, { clientId, source: 'live-1', login: '100001' });
  const check = (file, rest) => checkFile(desk.dealer, 'postings', desk.office, file, rest);
  async function readAs(file, columns) {
    const checked = await check(file, { columns });
    return [...checked.postings.map(({ accountNumber }) => accountNumber), ...problemsOf(checked)];
  }
  return { ...desk, check, readAs };
}

test('one account’s number that is another’s login waits until the column is named', async ({
  brokerage,
}) => {
  const { check, readAs, post } = await deskWithCollision(brokerage);
  const file = 'Account,Amount\n100001,1\n100002,2';
  const unsettled = [100002, '2 Account number-or-login'];
  expect(await readAs(file)).toEqual(unsettled);
  const guessed = (await check(file)).columns.map(({ field }) => field);
  expect(await readAs(file, guessed)).toEqual(unsettled);
  expect(await readAs('Account,Amount\n"100,001",1\n2027,2')).toEqual(unsettled);

  expect(await readAs(file, ['account', 'amount'])).toEqual([100001, 100002]);
  expect(await readAs(file, ['login', 'amount'])).toEqual([100003, '3 Account no-account']);

  await post(file, { columns: ['login', 'amount'] });
  expect(await readAs('Amount;Account\n1,00;100001')).toEqual(['2 imported-before']);
});

test('a row’s payer or Login cell tells a number from a login', async ({ brokerage }) => {
  const { readAs, grace } = await deskWithCollision(brokerage);
  const { groupId: id, officeId, clientId } = grace;
  await brokerage.account({ id, officeId }, { clientId, source: 'live-1', login: '100002' });
  expect(
    await readAs(`Account,Login,Payer,Amount
100001,,Ada Byron,1
100001,,Grace Hopper,2
100001,MT5-7001,,3
100001,,Lord Byron,4
100002,,Grace Hopper,5
100001,2027,Ada Byron,6`),
  ).toEqual([
    100001,
    100003,
    100001,
    '5 Account number-or-login',
    '6 Account number-or-login',
    '7 Account several-accounts',
  ]);
});

test('a request names the payer whom the dealer accepted for its client', async ({ brokerage }) => {
  await brokerage.dealer([], { role: 'admin' });
  const { ada, post } = await deskOf(brokerage, { approvalAbove: '1' });
  const assignments = [2, 3].map((row) => ({ row, accountId: ada.id, anyPayer: true }));
  await post('Payer,Amount\nLord Byron,20\nBYRON ADA,30', { assignments });
  const payers = (await brokerage.list('approvals')).map(({ request, otherPayer }) => [
    request.order.amountMinor,
    otherPayer,
  ]);
  expect(payers.sort()).toEqual([
    [2000, 'Lord Byron'],
    [3000, undefined],
  ]);
});

test('new money under a payer’s usual reference is not passed over as imported before', async ({
  brokerage,
}) => {
  const { post, balances } = await deskOf(brokerage);
  const first = 'Date,Reference,Amount\n2027-01-04,100001,50';
  const next = 'Date,Reference,Amount\n2027-01-07,100001,70';
  await post(first);
  expect(problemsOf(await post(first))).toEqual(['2 imported-before']);
  expect(problemsOf(await post(next))).toEqual(['2 Reference reference-reused']);
  await post(next, { columns: ['date', 'description', 'amount'] });
  expect(await balances()).toEqual([120, 0]);
});

test('no bank row posts twice: reversed, in an overlapping file, or saved another way', async ({
  brokerage,
}) => {
  const { post, balances } = await deskOf(brokerage);
  const file = 'Date,Reference,Text,Amount\n01/02/2027,R1,For 100001,5\n01/02/2027,,For 100002,7';
  await post(file);
  const [{ id }] = await brokerage.list('moneyTransactions', { reference: 'R1' });
  await brokerage.admin.call('reverseTransaction', { id, acknowledgeRisk: true });

  expect(problemsOf(await post('Account,Amount,Ref\n100002,9,r1'))).toEqual([
    '2 Ref reference-reused',
  ]);
  const columns = [null, null, 'description', 'amount'];
  expect(await post(file, { columns })).toMatchObject({ ready: 0 });
  const overlap = await post(`Text;Credit;Date
FOR 100001;5,00;2027-02-01
For 100002;7,00;1 Feb 2027
For 100002;7,00;1 Feb 2027
For 100001;3,00;2 Feb 2027`);
  expect(problemsOf(overlap)).toEqual(['2 imported-before', '3 imported-before']);
  expect(overlap.left).toMatchObject([{ row: 4, refusal: { risks: ['possible-duplicate'] } }]);
  expect(await balances()).toEqual([3, 7]);
});

test('two dealers who run one file at once post each row once', async ({ brokerage }) => {
  const { office, dealer, balances } = await deskOf(brokerage);
  const file = 'Account,Amount\n100001,1\n100002,2\n100001,4';
  const people = [dealer, brokerage.admin];
  const jobs = [];
  for (const person of people) jobs.push(await checkFile(person, 'postings', office, file));
  const ends = await Promise.all(people.map((person, index) => runWhole(person, jobs[index])));
  expect(ends.flatMap(({ left }) => left.map(({ refusal }) => refusal.reason))).toEqual(
    Array(3).fill('imported-before'),
  );
  expect(await balances()).toEqual([5, 2]);
});

test('each row takes a single posting’s path, and a risk is left for the dealer', async ({
  brokerage,
}) => {
  await brokerage.dealer([], { role: 'admin' });
  const { dealer, post, balances } = await deskOf(brokerage, { approvalAbove: '1000' });
  const file = `Account,Type,Amount
100001,Deposit,300
100001,Deposit,300
100001,Withdrawal,900
100002,Deposit,600
100002,Deposit,601
100002,Adjustment,-1`;
  const job = await post(file);
  expect(problemsOf(job)).toEqual(['7 comment-required']);
  expect(job).toMatchObject({
    done: 5,
    held: 1,
    left: [
      { row: 3, refusal: { risks: ['possible-duplicate'] } },
      { row: 4, refusal: { reason: 'insufficient-funds' } },
    ],
  });
  expect(await balances()).toEqual([300, 600]);

  const postLeft = (acknowledgeRisk) =>
    dealer.call('postLeftRow', { id: job.id, row: 3, acknowledgeRisk });
  expect(await reasonOf(postLeft(['margin-call']))).toBe('risk-not-acknowledged');
  await postLeft(['possible-duplicate']);
  expect(await reasonOf(postLeft(true))).toBe('already-decided');
  const [request] = await brokerage.list('approvals', { jobId: job.id });
  await brokerage.admin.call('decideApproval', { id: request.id, approve: true });
  expect(await post(file)).toMatchObject({ ready: 1, refused: 1 });
  expect(await balances()).toEqual([600, 1201]);
});
