import { expect, test } from 'vitest';
import { CALLS } from '@/domain/calls';
import { dump } from '../support/dump';
import { callableOf, CALLABLES, OFFICE, OFFICE_DEALERS, PEOPLE } from './accessTable';
import { requestsAbout } from './requests';
import { fieldsOf, outcomeOf, shareWorld, tracesIn } from './world';

const DEALER = "the office's dealer";
const uses = Object.keys(CALLABLES);
const dealersUses = uses.filter((use) => [OFFICE, OFFICE_DEALERS].includes(CALLABLES[use]));
const world = shareWorld();

test('every callable has a row, and every row a request', () => {
  expect(new Set(uses.map(callableOf))).toEqual(new Set(Object.keys(CALLS)));
  expect(new Set(Object.keys(world.requests))).toEqual(new Set(uses));
});

test('everyone whom a row leaves out is refused, and changes nothing', async () => {
  const requests = new Map();
  for (const use of uses) requests.set(use, await world.requests[use]());
  const before = await dump(world.brokerage.server.db);

  for (const [use, input] of requests) {
    for (const person of PEOPLE.filter((one) => !CALLABLES[use].includes(one))) {
      const outcome = await outcomeOf(world.call(person, use, input));
      expect.soft(outcome, `${use} by ${person}`).toBe('not-allowed');
    }
  }
  expect(await dump(world.brokerage.server.db)).toEqual(before);
});

test.for(uses)('%s serves everyone whom its row names', async (use) => {
  for (const person of CALLABLES[use]) {
    const outcome = await outcomeOf(world.call(person, use, await world.requests[use]()));
    expect(outcome, person).toBe('allowed');
  }
});

test.for(dealersUses)("%s refuses another office's id in any field", async (use) => {
  const { office, group, client, account, job, note } = world.abroad;
  const theirRequest = await requestsAbout(world.brokerage, world.abroad)[use]();
  const theirRecord =
    {
      'saveClient: create': client,
      createAccount: account,
      addNote: note,
      'checkImport: postings': job,
    }[use] ?? theirRequest;
  const theirIds = {
    id: theirRecord.id,
    officeId: office.id,
    groupId: group.id,
    clientId: client.id,
    accountId: account.id,
    fromAccountId: account.id,
    toAccountId: account.id,
    dealerId: world.abroad.dealer.id,
    positionId: (await world.brokerage.list('positions', { accountId: account.id }))[0].id,
  };
  const fields = fieldsOf(use).filter((field) => /^id$|Ids?$/.test(field));
  expect(fields).not.toEqual([]);

  const isScoped = fieldsOf(use).includes('accountType');
  for (const field of fields) {
    const input = await world.requests[use]();
    const unscoped = isScoped ? [{ ...input, officeId: null, groupId: null }] : [];
    for (const rest of [input, ...unscoped]) {
      const outcome = await outcomeOf(
        world.call(DEALER, use, { ...rest, [field]: theirIds[field] }),
      );
      // A position is looked for only within the account that is named.
      expect(outcome, field).toBe(field === 'positionId' ? 'not-found' : 'not-allowed');
    }
  }
});

test.for(dealersUses.filter((use) => fieldsOf(use).includes('accountType')))(
  "%s for all offices shows a dealer nothing of another's",
  async (use) => {
    const input = { ...(await world.requests[use]()), officeId: null, groupId: null };
    expect(tracesIn(await world.call(DEALER, use, input), world.abroad)).toEqual([]);
  },
);

test('all offices are only their own to a dealer, whatever default office they store', async () => {
  const { home, abroad, brokerage } = world;
  const preferences = brokerage.server.db.doc(`preferences/${home.dealer.id}`);
  await preferences.set({ defaultOfficeId: abroad.office.id });
  const { balance, offices } = await brokerage.admin.call('getStatus', {
    officeId: home.office.id,
  });
  expect(await home.dealer.call('getStatus')).toMatchObject({ balance, offices });

  const newcomer = await brokerage.dealer([]);
  expect(await newcomer.call('getStatus')).toMatchObject({ balance: '0.00', offices: [] });
});

test("one dealer can neither read nor void another's key", async () => {
  const { home, abroad } = world;
  await home.dealer.post(home.account, 'deposit', '3', { idempotencyKey: 'used' });
  for (const idempotencyKey of ['used', 'unused']) {
    const { outcome } = await abroad.dealer.call('resolvePosting', { idempotencyKey });
    expect(outcome).toBe('not-posted');
  }
  const later = await home.dealer.post(home.account, 'deposit', '3', { idempotencyKey: 'unused' });
  expect(later.outcome).toBe('awaiting-approval');
});

test("a retried create does not answer for another office's record", async () => {
  const input = await world.requests.createAccount();
  await world.call(DEALER, 'createAccount', input);
  const retry = world.call("another office's dealer", 'createAccount', input);
  expect(await outcomeOf(retry)).toBe('not-allowed');
});
