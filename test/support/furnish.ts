import { randomUUID } from 'node:crypto';
import { requireKnownFormat } from '@/functions/src/upgrade/format';
import { keepTimeZone } from '@/functions/src/upgrade/timeZone';
import { checkFile } from './imports';
import { forex } from './symbols';
import { tradingServer } from './tradingServer';
import { verifyWhole } from './verify';

/** An office with one of everything that an office can have, all made through the real handlers. */
export async function furnishOffice(brokerage, code, lastName) {
  const { admin, feed } = brokerage;
  const desk = await brokerage.desk({
    office: { code, name: `${code} office`, approvalAbove: '10000' },
    client: { lastName },
    account: { source: feed.source, login: `${code}-1` },
  });
  const { office, account } = desk;
  const dealer = await brokerage.dealer([office]);
  await brokerage.server.db.doc(`preferences/${dealer.id}`).set({ defaultOfficeId: office.id });

  const deposit = await dealer.post(account, 'deposit', '5000', { idempotencyKey: 'first' });
  const bonus = await dealer.post(account, 'credit_in', '75');
  await admin.call('reverseTransaction', { id: bonus.id });
  await dealer.post(account, 'deposit', '20000', { idempotencyKey: 'large' });
  await feed.events({ kind: 'ack', posting: deposit.id, accepted: true });
  await feed.close(await feed.open(account, { volume: '1.5' }), '12.34', { volume: '0.5' });
  await feed.open(account, { symbol: 'UNLISTED' });

  const group = await brokerage.group(office, { name: `${code} premium` });
  await admin.edit('accounts', account, { groupId: group.id });
  await admin.call('signOff', { officeId: office.id, through: '2020-01-31' });
  const job = await checkFile(dealer, 'postings', office, `Login,Amount\n${code}-1,250`);
  const note = await dealer.call('addNote', {
    id: randomUUID(),
    clientId: desk.client.id,
    text: 'Prefers to be rung before noon.',
  });
  return { ...desk, group, dealer, job, note };
}

/** One office and two administrators, with a document in every collection. */
export async function furnish(brokerage) {
  await keepTimeZone(await requireKnownFormat(brokerage.server));
  await brokerage.dealer([], { role: 'admin' });
  const { server, feed } = brokerage;
  const yesterday = tradingServer(
    { ...server, nowMs: () => server.nowMs() - 86_400_000 },
    feed.source,
  );
  await yesterday.symbols(forex('EURUSD', { digits: 4 }));
  await yesterday.quote({ EURUSD: '1.10500' });
  await feed.symbols('EURUSD');
  await feed.quote({ EURUSD: ['1.10500', '1.10512'] });
  const office = await furnishOffice(brokerage, 'LDN', 'Lovelace');

  const { admin } = brokerage;
  const time = new Date(server.nowMs() - 40 * 86_400_000).toISOString();
  await feed.close(await feed.open(office.account, { time }), '0', { time });
  const spare = await brokerage.account(office.group, { clientId: office.client.id });
  await admin.call('deleteAccount', spare);
  await verifyWhole(admin);
  return office;
}
