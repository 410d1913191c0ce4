import { isDeepStrictEqual } from 'node:util';
import { requireOffice } from '@/domain/access';
import { fieldRefusal, Refusal } from '@/domain/refusal';
import type { Handler } from '../calls/context';
import { Commit } from '../database/Commit';

/** The same note again is a retry, and adds nothing. */
export const addNote: Handler<'addNote'> = (context, input) =>
  Commit.run(context, async (commit) => {
    const { dealer } = context;
    const { id, clientId, accountId } = input;
    const [earlier, client, account] = await Promise.all([
      commit.get('notes', id),
      commit.require('clients', clientId),
      accountId === null ? null : commit.unlocked.require('accounts', accountId),
    ]);
    for (const record of [earlier, client, account])
      if (record) requireOffice(dealer, record.officeId);

    const written = { ...input, dealerId: dealer.id };
    if (earlier) {
      if (isDeepStrictEqual(earlier, { ...earlier, ...written })) return { id };
      throw new Refusal('changed-by-someone-else');
    }
    if (account && account.clientId !== clientId) throw fieldRefusal('accountId', 'other-owner');
    commit.create('notes', id, {
      ...written,
      officeId: client.officeId,
      accountNumber: account?.number ?? null,
      dealerEmail: dealer.email,
      createdAt: commit.now,
    });
    return { id };
  });
