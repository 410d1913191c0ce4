import { describe, expect } from 'vitest';
import { refusalOf, test } from '../support/serverTest';

const trailOf = async (brokerage, { id }) =>
  (await brokerage.list('auditEntries', { subjectId: id })).sort((a, b) =>
    a.createdAt.localeCompare(b.createdAt),
  );

const change = (field, before, after) => ({ field, before, after });
const including = (...changes) => expect.arrayContaining(changes);

describe.concurrent('the audit trail', () => {
  test('tells who made, changed and deleted a record, field by field', async ({ brokerage }) => {
    const office = await brokerage.office();
    const dealer = await brokerage.dealer([office]);
    const client = await brokerage.client(office);
    await dealer.edit('clients', client, { lastName: 'Lovelace' });
    await dealer.call('deleteClient', client);

    const byDealer = { dealerId: dealer.id, officeId: office.id, label: 'Ada Lovelace' };
    expect(await trailOf(brokerage, client)).toMatchObject([
      {
        action: 'create',
        dealerEmail: brokerage.admin.email,
        changes: including(change('lastName', null, 'Byron')),
      },
      { action: 'edit', ...byDealer, changes: [change('lastName', 'Byron', 'Lovelace')] },
      { action: 'delete', ...byDealer, changes: including(change('lastName', 'Lovelace', null)) },
    ]);
  });

  test('holds nothing of a retried create or a refused edit', async ({ brokerage }) => {
    const { admin } = brokerage;
    const [office, other] = [await brokerage.office(), await brokerage.office()];
    await admin.call('saveOffice', { ...office, updatedAt: null });
    await refusalOf(admin.edit('offices', office, { code: other.code }));
    expect(await trailOf(brokerage, office)).toMatchObject([{ action: 'create' }]);
  });

  test('keeps changes of rights for administrators alone', async ({ brokerage }) => {
    const office = await brokerage.office({ code: 'LDN' });
    const dealer = await brokerage.dealer([office]);
    await brokerage.admin.edit('dealers', dealer, { role: 'admin', officeIds: [] });
    expect((await trailOf(brokerage, dealer))[1]).toMatchObject({
      officeId: null,
      changes: [change('role', 'dealer', 'admin'), change('offices', ['LDN'], [])],
    });
  });

  test('shows a request, its decision and what that changed', async ({ brokerage }) => {
    const { admin } = brokerage;
    const second = await brokerage.dealer([], { role: 'admin' });
    const office = await brokerage.office({ approvalAbove: '10' });
    const { approvalId: id } = await admin.edit('offices', office, { approvalAbove: '20' });
    await second.call('decideApproval', { id, approve: true, comment: 'Agreed' });

    expect(await trailOf(brokerage, { id })).toMatchObject([
      { action: 'request', dealerId: admin.id },
      { action: 'approve', dealerId: second.id, comment: 'Agreed' },
    ]);
    expect((await trailOf(brokerage, office)).at(-1)).toMatchObject({
      dealerId: second.id,
      changes: [change('approvalAbove', '10.00', '20.00')],
    });
  });
});
