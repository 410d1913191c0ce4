import { tradingDesk } from './scenes';

export const decide = (person, { id, approvalId = id }, approve = true, rest = {}) =>
  person.call('decideApproval', { id: approvalId, approve, ...rest });

export const hoursAhead = (hours) => Date.now() + hours * 3_600_000;

/** A trading desk, funded two days ago, whose office wants a second approver above 1,000 USD. */
export async function guardedDesk(brokerage, fields = {}) {
  const { admin, feed } = brokerage;
  brokerage.setClock(hoursAhead(-48));
  const desk = await tradingDesk(brokerage, fields);
  brokerage.setClock(null);
  await feed.quote({ EURUSD: '1.10000' });
  const second = await brokerage.dealer([], { role: 'admin' });
  await admin.edit('offices', desk.office, { approvalAbove: '1000' });
  return { ...desk, second, admin };
}
