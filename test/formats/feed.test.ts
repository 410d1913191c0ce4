import { describe, expect } from 'vitest';
import { upgradeFormat } from '@/functions/src/upgrade/upgradeFormat';
import { test } from '../support/serverTest';
import { fixtureOf, restore } from './fixtures';

describe.for([1, 2])('a feed of format %i', (version) => {
  const fixture = fixtureOf(version);
  const [[account], [held], [{ nextSeq }]] = ['accounts', 'heldEvents', 'sources'].map((name) =>
    Object.values(fixture[name]),
  );
  async function upgrade({ server }, changes = {}) {
    await restore(server, { ...fixture, ...changes });
    await upgradeFormat(server);
  }

  test('takes an honest resend, and refuses a restart', async ({ brokerage }) => {
    await upgrade(brokerage);
    const send = (event) => brokerage.feed.send({ events: [event] });
    expect(await send(held.event)).toEqual({ status: 200, body: { nextSeq, held: [] } });
    expect((await send({ ...held.event, time: new Date().toISOString() })).status).toBe(422);
  });

  test('gets back the numbering of a server whose document was deleted', async ({ brokerage }) => {
    await upgrade(brokerage, { sources: {} });
    expect(await brokerage.list('sources')).toMatchObject([
      { name: held.source, nextSeq: held.seq + 1, retiredAt: expect.any(String) },
    ]);
  });

  test('lists a server with the office of its accounts, though it never booked there', async ({
    brokerage,
  }) => {
    await upgrade(brokerage, {
      accounts: { ...fixture.accounts, [account.id]: { ...account, source: 'live-2' } },
    });
    const { sources } = await brokerage.read('offices', account.officeId);
    expect(sources[account.type]).toContain('live-2');
  });

  test('counts a held event against its account, and never applies it', async ({ brokerage }) => {
    const { seq, time } = held.event;
    const event = { seq, time, kind: 'money', login: account.login, type: 'deposit', amount: '9' };
    const stray = { ...held, event, reason: 'unknown-account', accountId: null, officeId: null };
    await upgrade(brokerage, {
      accounts: { [account.id]: { ...account, heldEvents: 0 } },
      heldEvents: { [held.id]: stray },
    });
    await brokerage.feed.symbols('EURUSD');
    expect(await brokerage.read('accounts', account.id)).toMatchObject({
      balanceMinor: account.balanceMinor,
      heldEvents: 1,
    });
  });
});
