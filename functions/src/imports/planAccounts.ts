import type { JobAmount } from '@/domain/ledger/jobTotals';
import { LIMITS } from '@/domain/limits';
import { isPresent } from '@/domain/lists';
import { sourceIdOf } from '@/domain/records/market';
import { fieldRefusal } from '@/domain/refusal';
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
  const candidates = await inWaves(rows, async (row) => {
    const read = readAccount(row, destination);
    if (!read) return undefined;
    const { login, client } = read.terms;
    const facts = [client.firstName, client.lastName, client.email, read.terms.groupId];
    const key =
      source && login
        ? uniqueKey.loginInAnySpelling(source, login)
        : uniqueKey.importedRow(officeId, ...facts, placeAmongEqual(...facts));
    if (await reader.get('uniqueKeys', key))
      return row.flag('login', login ? 'login-taken' : 'imported-before');
    return { ...read, row, key, held: await accountsOfClient(reader, officeId, client.email) };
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
