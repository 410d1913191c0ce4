import type { JobAmount } from '@/domain/ledger/jobTotals';
import { LIMITS } from '@/domain/limits';
import { isPresent } from '@/domain/lists';
import { fullName } from '@/domain/records/directory';
import { sourceIdOf } from '@/domain/records/market';
import { fieldRefusal } from '@/domain/refusal';
import { wordsOf } from '@/domain/search/normalise';
import { newId } from '../database/ids';
import type { Reader } from '../database/Reader';
import { uniqueKey } from '../database/uniqueKeys';
import type { IncomingRow } from '../jobs/openAccounts';
import { inWaves, tally, type Planner } from './plan';
import { readAccount } from './readAccount';

/** A phone's clock may be a little ahead. */
const CLOCK_ROOM_MS = 60_000;

async function accountsOfClient(reader: Reader, officeId: string, email: string) {
  const key = email && (await reader.get('uniqueKeys', uniqueKey.clientEmail(officeId, email)));
  return key ? (await reader.require('clients', key.ownerId)).accounts.length : 0;
}

/** Stricter than a payer's name: another initial is another person. */
const spellingOf = (name: string) => wordsOf(name).sort().join(' ');

/** A login that the office has for a client of that name was brought in before, and needs no fixing. */
async function takenLoginProblem(reader: Reader, officeId: string, id: string, names: string[]) {
  await reader.preloadAccount(id);
  const account = await reader.get('accounts', id);
  const isSame =
    account?.officeId === officeId &&
    names.map(spellingOf).includes(spellingOf(account.clientName));
  return isSame ? 'account-exists' : 'login-taken';
}

function amountsOf({
  account: { type: accountType, opening },
  currency,
}: IncomingRow): JobAmount[] {
  if (!opening) return [];
  return (['balance', 'credit'] as const).map((figure) => {
    return { figure, accountType, currency, minor: opening.funds[`${figure}Minor`] };
  });
}

export const planAccounts: Planner = async (reader, input, rows) => {
  const { officeId, source, group } = input;
  if (input.asAt && Date.parse(input.asAt) > reader.nowMs + CLOCK_ROOM_MS)
    throw fieldRefusal('asAt', 'in-the-future');
  const asAt = input.asAt && input.asAt < reader.now ? input.asAt : reader.now;
  const { groupIds } = await reader.require('offices', officeId);
  const groups = await reader.getAll('groups', groupIds);
  const server = source === null ? undefined : await reader.get('sources', sourceIdOf(source));
  const destination = {
    officeId,
    source,
    groups,
    sourceType: server?.accountType ?? null,
    defaultGroup: group ?? (groups.length === 1 ? groups[0]?.name : undefined),
  };

  const placeAmongEqual = tally();
  const namesByEmail = new Map<string, string>();
  const candidates = await inWaves(rows, async (row) => {
    const read = readAccount(row, destination);
    if (!read) return undefined;
    const { login, client } = read.terms;
    const facts = [client.firstName, client.lastName, client.email, read.terms.groupId];
    const key =
      source && login
        ? uniqueKey.loginInAnySpelling(source, login)
        : uniqueKey.importedRow(officeId, ...facts, placeAmongEqual(...facts));
    // Rows with one e-mail are one client, who has the first row's name.
    const clientName = namesByEmail.get(client.email) ?? fullName(client);
    if (client.email) namesByEmail.set(client.email, clientName);

    const taken = await reader.get('uniqueKeys', key);
    if (!taken)
      return { ...read, row, key, held: await accountsOfClient(reader, officeId, client.email) };
    if (!login) return row.flag('login', 'imported-before');
    const names = [fullName(client), clientName];
    return row.flag('login', await takenLoginProblem(reader, officeId, taken.ownerId, names));
  });

  const [uses, ofClient] = [tally(), tally()];
  const ready = candidates
    .filter(isPresent)
    .map(({ row, key, held, terms, funds, currency }): IncomingRow | undefined => {
      const { email } = terms.client;
      if (uses(key) > 1) return row.flag('login', 'repeated');
      if (email && held + ofClient(email) > LIMITS.accountsPerClient)
        return row.flag('email', 'too-many-accounts');
      const account = { ...terms, id: newId(), opening: funds && { funds, asAt, seq: null } };
      return { row: row.number, account, currency, mark: terms.login ? null : key };
    })
    .filter(isPresent);
  return { ready, amounts: ready.flatMap(amountsOf) };
};
