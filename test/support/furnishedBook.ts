import { importFile } from './imports';

const LONG_NAME = {
  firstName: 'Maximiliana-Alexandrina',
  lastName: 'Wolfeschlegelsteinhausen von Bergerdorff',
};

/** A small book with one of everything, long names, and figures in the billions. Gives the ids. */
export async function furnish(brokerage) {
  const { admin, feed } = brokerage;
  await brokerage.dealer([], { role: 'admin' });
  const { office, group, client, account } = await brokerage.desk({
    office: {
      code: 'LDNCITY1',
      name: 'London and South East Institutional Desk',
      approvalAbove: '5000000',
    },
    group: { name: 'Professional raw-spread swap-free accounts' },
    client: {
      ...LONG_NAME,
      email: 'maximiliana.wolfeschlegelsteinhausen@family-office.example.com',
    },
    account: { source: 'live-1', login: '55012' },
  });
  const other = await brokerage.desk({
    office: { code: 'TYO', name: 'Tokyo', baseCurrency: 'JPY' },
    client: { firstName: 'ليلى', lastName: 'الحسيني' },
  });
  const dealer = await brokerage.dealer([office], {
    email: 'bartholomew.featherstonehaugh@brokerage.example.com',
  });

  await feed.symbols('EURUSD', 'USDJPY', 'GBPUSD');
  for (const [minutesAgo, EURUSD] of [
    [11, '1.09500'],
    [6, '1.08700'],
    [0, '1.09000'],
  ]) {
    await feed.quote(
      { EURUSD: [EURUSD, '1.09512'], USDJPY: '151.250' },
      new Date(Date.now() - minutesAgo * 60_000).toISOString(),
    );
  }
  await feed.events({
    kind: 'money',
    account: account.number,
    type: 'deposit',
    amount: '12345678901.23',
  });
  const fee = { kind: 'charge', category: 'fee', amount: '-1500', comment: 'Custody' };
  await feed.events({ ...fee, account: other.account.number });
  await admin.post(other.account, 'deposit', '9500000');
  const rejected = await dealer.post(account, 'withdrawal', '4999999.99', {
    comment: 'Wire to the family office, as instructed by phone',
  });
  const deposits = `Login,Amount${'\n55012,8765432.10'.repeat(2)}`;
  const job = await importFile(dealer, 'postings', office, deposits);
  await feed.close(await feed.open(account), '1234567890.12');
  await feed.open(account, { volume: '9000000' });
  await feed.events(
    { kind: 'ack', posting: rejected.id, accepted: false, reason: 'Not enough free margin' },
    {
      kind: 'balance',
      account: account.number,
      balance: '1',
      credit: '0',
      margin: '1',
      positions: [],
    },
    { kind: 'money', account: 999999, type: 'deposit', amount: '5' },
  );
  await admin.post(account, 'credit_in', '250');
  await feed.send({ wantCommands: true });
  await admin.edit('groups', group, { serverGroups: [{ source: 'live-1', name: 'real\\pro' }] });
  await admin.edit('accounts', account, { blocks: ['trading'], blockReason: 'Passport expired' });
  const [command] = (await feed.send({ wantCommands: true })).body.commands;
  await feed.events(
    { kind: 'ack', command: command.id, accepted: false, reason: 'Login is locked' },
    {
      kind: 'account',
      login: '55013',
      group: 'real\\london\\professional-raw-swap-free',
      name: 'Li',
    },
  );
  await admin.edit('accounts', account, { leverage: 99 });
  const request = await dealer.post(account, 'deposit', '9999999.99');

  const [position] = await brokerage.list('positions', { status: 'open' });
  const [held] = await brokerage.list('heldEvents', { reason: 'unknown-account' });
  const [unlinked] = await brokerage.list('awaited', { source: 'live-1' });
  const [charge] = await brokerage.list('logEvents', { kind: 'charge' });
  const records = {
    entries: charge,
    offices: office,
    groups: group,
    clients: client,
    accounts: account,
    audit: account,
    dealers: dealer,
    transactions: rejected,
    approvals: request,
    jobs: job,
    trades: position,
    'held-events': held,
    'server-groups': unlinked,
    commands: command,
  };
  return Object.fromEntries(Object.entries(records).map(([folder, { id }]) => [folder, id]));
}
