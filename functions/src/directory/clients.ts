import { requireOffice } from '@/domain/access';
import { lockedClientFields, requireUnchanged } from '@/domain/locks';
import { fullName } from '@/domain/records/directory';
import { Refusal } from '@/domain/refusal';
import { enteredClientSchema } from '@/domain/schemas/client';
import { parseOrRefuse } from '@/domain/schemas/parse';
import { searchableClient } from '@/domain/search/tokens';
import type { Handler } from '../calls/context';
import { uniqueKey } from '../database/uniqueKeys';
import { renewCopies } from './copies';
import { deleteRecord, saveRecord, type RecordKind } from './save';

export const CLIENTS: RecordKind<'clients'> = {
  collection: 'clients',
  subject: 'client',
  officeOf: ({ officeId }) => officeId,
  labelOf: fullName,
  async auditedOf({ firstName, lastName, email, phone, country, idNumber, officeId }, commit) {
    const { code: office } = await commit.require('offices', officeId);
    return { firstName, lastName, email, phone, country, idNumber, office };
  },
  claimsOf: ({ officeId, email }) =>
    email === ''
      ? []
      : [{ key: uniqueKey.clientEmail(officeId, email), field: 'email', refusal: 'email-taken' }],
  async propagate(commit, before, client) {
    if (!before || !client) return;
    if (before.officeId !== client.officeId) await renewCopies(commit, 'notes', client.id);
    if (client.accounts.length > 0) await renewCopies(commit, 'accounts', client.id);
  },
};

export const saveClient: Handler<'saveClient'> = (context, input) =>
  saveRecord(context, CLIENTS, input, {
    authorise: () => requireOffice(context.dealer, input.officeId),
    async decide(commit, before) {
      parseOrRefuse(enteredClientSchema(before), input);
      if (before) requireUnchanged(lockedClientFields(before), before, input);
      await commit.require('offices', input.officeId);
      const accounts = before?.accounts ?? [];
      return { content: { ...input, accounts, ...searchableClient(input, accounts) } };
    },
  });

export const deleteClient: Handler<'deleteClient'> = (context, { id }) =>
  deleteRecord(context, CLIENTS, id, (client) => {
    if (client.accounts.length > 0) throw new Refusal('client-has-accounts');
  });
