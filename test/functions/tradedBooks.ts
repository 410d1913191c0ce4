export const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

export const byHand = (brokerage, collection, id) =>
  brokerage.server.db.collection(collection).doc(id);

export async function tradedDesk(brokerage) {
  const { admin, feed } = brokerage;
  const desk = await brokerage.desk({ office: { code: 'LDN' } });
  await feed.symbols('EURUSD', 'GBPUSD');
  await admin.post(desk.account, 'deposit', '500');
  await admin.post(desk.account, 'credit_in', '40');
  await feed.close(await feed.open(desk.account, { volume: '2' }), '12.34', { volume: '0.5' });
  return desk;
}

/** One busy account over two months and two groups, among more quiet ones than a page holds. */
export async function longHistory(brokerage) {
  const desk = await tradedDesk(brokerage);
  const { admin, feed } = brokerage;
  const account = desk.account.number;
  const events = Array.from({ length: 60 }, (_, n) => {
    const [position, time] = [`p${n}`, daysAgo(n < 30 ? 0 : n - 30)];
    const deal = { symbol: n % 2 ? 'EURUSD' : 'GBPUSD', side: n % 3 ? 'buy' : 'sell' };
    return [
      { kind: 'money', account, type: 'deposit', amount: `${n + 1}.01`, time },
      { kind: 'open', account, position, ...deal, volume: '0.3', price: `1.1${n}`, time },
      { kind: 'close', position, price: '1.1', settledPl: `-${n}.07`, volume: '0.1', time },
    ];
  });
  await feed.events(...events.flat());
  for (let n = 1; n <= 14; n++)
    await admin.post(
      await brokerage.account(desk.group, { clientId: desk.client.id }),
      'deposit',
      n,
    );
  const vip = await brokerage.group(desk.office, { name: 'VIP' });
  await admin.edit('accounts', desk.account, { groupId: vip.id });
  return desk;
}
