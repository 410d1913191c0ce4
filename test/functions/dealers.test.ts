import { describe, expect } from 'vitest';
import { runCall } from '@/functions/src/calls/runCall';
import { makeFirstAdmin } from '@/functions/src/directory/dealers';
import { reasonOf, test } from '../support/serverTest';
import { endsOf } from './scenes';

const signInNow = ({ server }, uid) =>
  runCall(server, 'getServerTime', { uid, signedInAtSec: Math.ceil(server.nowMs() / 1000) }, {});

describe.concurrent('a dealer', () => {
  test('has claims that fit 24 offices, and is refused a 25th', async ({ brokerage }) => {
    const offices = [];
    while (offices.length < 24) offices.push(await brokerage.office());
    const extra = await brokerage.office();
    const dealer = await brokerage.dealer(offices);
    const officeIds = offices.map(({ id }) => id);

    const { customClaims } = await brokerage.server.auth.getUser(dealer.id);
    expect(customClaims).toEqual({ role: 'dealer', officeIds });
    expect((await dealer.call('getStatus')).offices).toHaveLength(24);
    const more = brokerage.admin.edit('dealers', dealer, { officeIds: [...officeIds, extra.id] });
    expect(await reasonOf(more)).toBe('too-many-offices');
  });

  test('loses and gains rights at once, on the same token', async ({ brokerage }) => {
    const { admin } = brokerage;
    const { office, account } = await brokerage.desk();
    const dealer = await brokerage.dealer([office]);
    await admin.edit('dealers', dealer, { officeIds: [] });
    expect(await reasonOf(dealer.post(account, 'deposit', '5'))).toBe('not-allowed');
    await admin.edit('dealers', dealer, { role: 'admin' });
    expect((await dealer.post(account, 'deposit', '5')).outcome).toBe('posted');
  });

  test('who is suspended loses their sessions for good', async ({ brokerage }) => {
    const { admin, server } = brokerage;
    const lostPhone = await brokerage.dealer();
    await admin.edit('dealers', lostPhone, { active: false });
    const user = await server.auth.getUser(lostPhone.id);
    expect([user.disabled, user.customClaims?.role]).toEqual([true, undefined]);
    expect(await reasonOf(signInNow(brokerage, lostPhone.id))).toBe('not-allowed');

    await admin.edit('dealers', lostPhone, { active: true });
    expect(await reasonOf(lostPhone.call('getServerTime'))).toBe('not-allowed');
    expect(await signInNow(brokerage, lostPhone.id)).toHaveProperty('now');
  });

  test('is never made by signing up, even under an invited address', async ({ brokerage }) => {
    const email = 'new@example.com';
    const { uid } = await brokerage.server.auth.createUser({ email });
    expect(await reasonOf(brokerage.dealer([], { email }))).toBe('email-taken');
    expect(await reasonOf(signInNow(brokerage, uid))).toBe('not-allowed');
  });
});

describe.concurrent('administrators', () => {
  test('the last active one cannot be demoted or suspended', async ({ brokerage }) => {
    const { admin } = brokerage;
    await brokerage.dealer([], { role: 'admin', active: false });
    expect(await reasonOf(admin.edit('dealers', admin, { role: 'dealer' }))).toBe('last-admin');
    expect(await reasonOf(admin.edit('dealers', admin, { active: false }))).toBe('last-admin');
  });

  test('two who step down together leave one', async ({ brokerage }) => {
    const both = [brokerage.admin, await brokerage.dealer([], { role: 'admin' })];
    const ends = await endsOf(both.map((self) => self.edit('dealers', self, { role: 'dealer' })));
    expect(ends).toEqual(['done', 'last-admin']);
  });

  test('an operator makes only the first, and may repeat that', async ({ brokerage }) => {
    const { admin, server } = brokerage;
    expect(await makeFirstAdmin(server, admin.email)).toBe(admin.id);
    expect(await reasonOf(makeFirstAdmin(server, 'second@example.com'))).toBe('not-allowed');
  });
});
