import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { searchQueryOf } from '@/domain/search/query';
import { runCall } from '@/functions/src/calls/runCall';
import { derivedId } from '@/functions/src/database/ids';
import { upgradeDirectory } from '@/functions/src/upgrade/directory';
import { upgradeFormat } from '@/functions/src/upgrade/upgradeFormat';
import { times } from '../functions/scenes';
import { dump } from '../support/dump';
import { reasonOf, test as base } from '../support/serverTest';
import { fixtureOf, restore } from './fixtures';

/** A fixture with further records, stored as its release stored them, that only spelling tells apart. */
function withLookalikes(version) {
  const fixture = fixtureOf(version);
  const rowsOf = (name) => Object.values(fixture[name]);
  function add(name, model, fields, ...keys) {
    const record = { ...model, id: randomUUID(), ...fields };
    fixture[name][record.id] = record;
    for (const key of keys) fixture.uniqueKeys[derivedId(...key)] = { ownerId: record.id };
    return record;
  }

  const [[client], [account]] = [rowsOf('clients'), rowsOf('accounts')];
  const group = rowsOf('groups').find(({ name }) => name === 'Standard');
  const twinGroup = add('groups', group, {});
  fixture.offices[group.officeId].groupIds.push(twinGroup.id);

  const email = `${client.email}\u200e`;
  const person = { firstName: '小明', lastName: '王', email, accounts: [] };
  const twinClient = add('clients', client, person, ['client-email', client.officeId, email]);

  const noFunds = { balanceMinor: 0, creditMinor: 0 };
  const unused = { ...noFunds, undelivered: noFunds, lastSeq: 0, heldEvents: 0 };
  const flat = { legs: '[]', openPositions: 0, hasPositions: false };
  const [twinAccount, pasted] = ['ldn-1', '7001\u200e'].map((login) => {
    const number = ++fixture.counters.accounts.last;
    const fields = {
      ...unused,
      ...flat,
      number,
      login,
      clientId: twinClient.id,
      clientName: '小明 王',
    };
    const added = add(
      'accounts',
      account,
      fields,
      ['account-number', number],
      ['login', account.source, login],
    );
    twinClient.accounts.push({ id: added.id, number, login });
    return added;
  });
  const admin = rowsOf('dealers').find(({ role }) => role === 'admin');
  return { fixture, admin, group, twinGroup, client, twinClient, account, twinAccount, pasted };
}

describe.for([1, 2])('look-alike records of format %i', (version) => {
  const test = base.extend({
    old: async ({ brokerage: { server, read } }, provide) => {
      const old = withLookalikes(version);
      await restore(server, old.fixture);
      await upgradeFormat(server);
      const call = (name, input) =>
        runCall(server, name, { uid: old.admin.id, signedInAtSec: 0 }, input);
      const save = async (kind, { id }, changes) =>
        call(`save${kind}`, { ...(await read(`${kind.toLowerCase()}s`, id)), ...changes });
      await provide({ ...old, call, save });
    },
  });
  const asNew = () => ({ id: randomUUID(), updatedAt: null });

  test('keep all that was entered, and are found in the new ways', async ({ brokerage, old }) => {
    const upgraded = await dump(brokerage.server.db);
    for (const name of ['offices', 'groups', 'clients', 'dealers'])
      for (const { searchTokens, sortKey, ...entered } of Object.values(old.fixture[name]))
        expect(upgraded[name][entered.id]).toMatchObject(entered);
    for (const { id, login, updatedAt } of [old.twinAccount, old.pasted])
      expect(upgraded.accounts[id]).toMatchObject({ login, updatedAt, clientName: '王小明' });

    const { matches } = searchQueryOf('0958');
    const foundIn = ({ clients, accounts }) =>
      Object.values({ ...clients, ...accounts }).filter(matches);
    expect([old.fixture, upgraded].map((database) => foundIn(database).length)).toEqual([0, 5]);

    await upgradeDirectory(brokerage.server);
    expect(await dump(brokerage.server.db)).toEqual(upgraded);
  });

  test('stay editable, and their value is taken until both let go', async ({ old }) => {
    for (const [kind, twins, edit, field, reason] of [
      ['Group', [old.group, old.twinGroup], { leverage: 50 }, 'name', 'name-taken'],
      ['Client', [old.client, old.twinClient], { idNumber: 'X1' }, 'email', 'email-taken'],
    ]) {
      const addThird = () => old.call(`save${kind}`, { ...twins[0], ...asNew() });
      for (const twin of twins) await old.save(kind, twin, edit);
      for (const twin of twins) {
        expect(await reasonOf(addThird())).toBe(reason);
        await old.save(kind, twin, { [field]: `${twin.id}@example.com` });
      }
      await addThird();
    }
  });

  test('are each booked to by their own login, and by no other', async ({ brokerage, old }) => {
    const { account, twinAccount, pasted } = old;
    let { nextSeq: seq } = Object.values(old.fixture.sources)[0];
    async function bookedTo(login) {
      const comment = `Event ${seq}`;
      await brokerage.feed.events({
        seq: seq++,
        kind: 'money',
        type: 'deposit',
        amount: '1',
        login,
        comment,
      });
      return (await brokerage.list('moneyTransactions', { comment }))[0]?.accountId ?? 'nobody';
    }

    expect(await reasonOf(old.save('Account', twinAccount, { login: 'LDN-1' }))).toBe(
      'login-taken',
    );
    await old.save('Account', twinAccount, { login: 'Ldn-1' });
    expect(await bookedTo('ldn-1')).toBe('nobody');
    await old.save('Account', twinAccount, { login: 'ldn-1' });
    expect(await bookedTo('LDN-1')).toBe(account.id);
    expect(await bookedTo('ldn-1')).toBe(twinAccount.id);

    expect(await bookedTo('7001')).toBe(pasted.id);
    await old.save('Account', pasted, { status: 'disabled' });
    const retyped = old.call('createAccount', { ...pasted, ...asNew(), login: '7001' });
    expect(await reasonOf(retyped)).toBe('login-taken');
  });

  test('do not inherit the events of a deleted twin', async ({ brokerage, old }) => {
    await old.call('deleteAccount', old.twinAccount);
    const { nextSeq: seq } = Object.values(old.fixture.sources)[0];
    await brokerage.feed.events({
      seq,
      kind: 'money',
      type: 'deposit',
      amount: '1',
      login: 'ldn-1',
    });
    expect(await brokerage.list('heldEvents', { seq })).toMatchObject([
      { reason: 'unknown-account' },
    ]);
  });
});

base('namesakes on different pages all hold their name', async ({ brokerage }) => {
  const { server } = brokerage;
  const groups = times(301, (index) => ({
    id: `${1000 + index}`,
    officeId: 'o',
    name: `Tier ${index % 300}`,
  }));
  await restore(server, { groups: Object.fromEntries(groups.map((group) => [group.id, group])) });
  await upgradeDirectory(server);
  const keys = await brokerage.list('uniqueKeys');
  expect(keys).toHaveLength(300);
  expect(keys.filter(({ sharedWith }) => sharedWith)).toEqual([
    { ownerId: '1000', sharedWith: ['1300'] },
  ]);
});
