import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { runCall } from '@/functions/src/calls/runCall';
import { upgradeFormat } from '@/functions/src/upgrade/upgradeFormat';
import { reasonOf, test } from '../support/serverTest';
import { fixtureOf, restore } from './fixtures';

test.for([1, 2])('requests that wait in format %i come through', async (version, { brokerage }) => {
  const { server } = brokerage;
  const fixture = fixtureOf(version);
  const [money] = Object.values(fixture.approvals);
  const [maker, approver] = Object.values(fixture.dealers).filter(({ role }) => role === 'admin');
  const [current, outdated] = ['10000.00', '20000.00'].map((from) => {
    const id = randomUUID();
    const request = { kind: 'limit', officeCode: 'LDN', currency: 'USD', from, to: '30000.00' };
    fixture.approvals[id] = { ...money, id, accountId: null, makerId: maker.id, request };
    return id;
  });
  await restore(server, fixture);
  await upgradeFormat(server);

  const call = (name, input) =>
    runCall(server, name, { uid: approver.id, signedInAtSec: 0 }, input);
  const approve = (id) => call('decideApproval', { id, approve: true });
  const deposit = { accountId: money.accountId, entry: { type: 'deposit', amount: '1' } };
  expect((await call('previewOrder', deposit)).waits).toBe(true);
  expect(await reasonOf(approve(outdated))).toBe('changed-by-someone-else');
  await approve(current);
  expect((await brokerage.read('offices', money.officeId)).approvalAbove).toBe('30000.00');
  expect((await approve(money.id)).balance).toBe('25012.34');
});
