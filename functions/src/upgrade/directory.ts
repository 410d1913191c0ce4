import { isDeepStrictEqual } from 'node:util';
import type { Collections } from '@/domain/records/collections';
import { fullName } from '@/domain/records/directory';
import {
  searchable,
  searchableAccount,
  searchableClient,
  searchableOffice,
} from '@/domain/search/tokens';
import { Commit } from '../database/Commit';
import { Reader } from '../database/Reader';
import { uniqueKey } from '../database/uniqueKeys';
import type { RecordName } from '../directory/save';
import type { Server } from '../server';
import { pagesOf } from './rewriteEach';

interface Derivation<Row> {
  /** The fields that follow from what people entered. */
  fieldsOf?: (record: Row, reader: Reader) => Partial<Row> | Promise<Partial<Row>>;
  /** The unique key that formats 1 and 2 lacked, or made from the exact spelling. */
  keyOf?: (record: Row) => string | null;
}

/** Records that an earlier release told apart all keep their value, and share its key. */
async function addHolder(commit: Commit, key: string, id: string): Promise<void> {
  const held = await commit.get('uniqueKeys', key);
  if (!held) return commit.put('uniqueKeys', key, { ownerId: id });
  const { ownerId, sharedWith = [] } = held;
  if (![ownerId, ...sharedWith].includes(id))
    commit.put('uniqueKeys', key, { ownerId, sharedWith: [...sharedWith, id] });
}

const addHolders = (server: Server, claims: { key: string; id: string }[]) =>
  Commit.run(server, async (commit) => {
    await Promise.all(claims.map(({ key }) => commit.get('uniqueKeys', key)));
    for (const { key, id } of claims) await addHolder(commit, key, id);
  });

async function rebuild<Name extends RecordName>(
  server: Server,
  name: Name,
  { fieldsOf, keyOf }: Derivation<Collections[Name]>,
): Promise<void> {
  for await (const documents of pagesOf(server, name)) {
    const reader = new Reader(server);
    // Each record is a commit of its own: a page's tokens could be too many index entries for one.
    const writes = documents.map(async (document) => {
      const stored = document.data();
      const fields = { ...(await fieldsOf?.(stored, reader)) };
      if (!isDeepStrictEqual(stored, { ...stored, ...fields }))
        await server.db.doc(document.ref.path).update(fields);
    });
    await Promise.all(writes);

    const claims = documents.flatMap((document) => {
      const key = keyOf?.(document.data());
      return key ? { key, id: document.id } : [];
    });
    if (claims.length > 0) await addHolders(server, claims);
  }
}

/** Makes search tokens, accounts' client names and unique keys anew. Nothing that was entered changes. */
export async function upgradeDirectory(server: Server): Promise<void> {
  await rebuild(server, 'offices', { fieldsOf: searchableOffice });
  await rebuild(server, 'groups', {
    fieldsOf: ({ name }) => searchable(name),
    keyOf: ({ officeId, name }) => uniqueKey.groupName(officeId, name),
  });
  await rebuild(server, 'clients', {
    fieldsOf: (client) => searchableClient(client, client.accounts),
    keyOf: ({ officeId, email }) => uniqueKey.clientEmail(officeId, email),
  });
  await rebuild(server, 'accounts', {
    async fieldsOf(account, reader) {
      const client = await reader.require('clients', account.clientId);
      return { clientName: fullName(client), ...searchableAccount(client, account) };
    },
    keyOf: ({ source, login }) => source && login && uniqueKey.loginInAnySpelling(source, login),
  });
  await rebuild(server, 'dealers', { keyOf: ({ email }) => uniqueKey.dealerEmail(email) });
}
