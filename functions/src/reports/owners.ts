import type { AccountStamp } from '@/domain/records/history';
import { ownerCells, type OwnerCells } from '@/domain/reports/ownerCells';
import type { Reader } from '../database/Reader';

async function readOwner(reader: Reader, stamp: AccountStamp): Promise<OwnerCells> {
  const { accountId, officeId, groupId, accountType } = stamp;
  await reader.preloadAccount(accountId);
  const [account, office, group] = await Promise.all([
    readAnyAccount(reader, accountId),
    reader.require('offices', officeId),
    reader.require('groups', groupId),
  ]);
  return ownerCells(account, { office, group, accountType });
}

/** History outlives a deleted account. */
export const readAnyAccount = async (reader: Reader, id: string) =>
  (await reader.get('accounts', id)) ?? reader.require('deletedAccounts', id);

/** Makes a page's rows, reading each of its accounts once. */
export const withOwners = <Stamped extends AccountStamp, Row>(
  reader: Reader,
  records: readonly Stamped[],
  rowOf: (record: Stamped, owner: OwnerCells) => Row,
): Promise<Row[]> =>
  Promise.all(records.map(async (record) => rowOf(record, await readOwner(reader, record))));
