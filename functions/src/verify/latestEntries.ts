import { ACCOUNT_TYPES, type Account } from '@/domain/records/directory';
import { rosterIdOf, type RosterKey } from '@/domain/records/rosters';
import type { Reader } from '../database/Reader';
import { unpackHead } from '../rosters/line';
import type { Area, Recomputation } from './Recomputation';

export type LatestEntry = Pick<Account, 'id' | 'number' | 'lastSeq'>;

async function newLines(reader: Reader, books: Recomputation, id: string) {
  const [stored, known] = await Promise.all([reader.get('rosters', id), books.get('rosters', id)]);
  return Object.entries(stored?.lines ?? {})
    .filter(([number, line]) => line !== known?.lines?.[number])
    .map(([number, line]) => unpackHead(number, String(line)));
}

async function changedPages(reader: Reader, books: Recomputation, writer: RosterKey) {
  const id = rosterIdOf(writer);
  const [stored, known] = await Promise.all([
    reader.get('rosterVersions', id),
    books.get('rosterVersions', id),
  ]);
  return Object.entries(stored?.pages ?? {}).flatMap(([page, version]) =>
    version === known?.pages?.[page] ? [] : Number(page),
  );
}

/**
 * How far the journal has got for each account that an area depends on. Both the accounts and
 * their rosters tell, so that the loss of one hides nothing.
 */
export async function readLatestEntries(
  reader: Reader,
  books: Recomputation,
  { officeId, page }: Area,
): Promise<LatestEntry[]> {
  const { sources } = await reader.require('offices', officeId);
  const ofRosters = ACCOUNT_TYPES.flatMap((accountType) =>
    [null, ...sources[accountType]].map(async (source) => {
      const writer = { officeId, accountType, source };
      const pages = page === null ? await changedPages(reader, books, writer) : [page];
      const lines = pages.map((one) => newLines(reader, books, rosterIdOf(writer, one)));
      return (await Promise.all(lines)).flat();
    }),
  );
  const ofAccounts = (page === null ? [] : (['accounts', 'deletedAccounts'] as const)).map(
    (name) => {
      const ofOffice = reader.collection(name).where('officeId', '==', officeId);
      const ofPage = ofOffice.where('rosterPage', '==', page).select('id', 'number', 'lastSeq');
      return reader.list(ofPage) as Promise<LatestEntry[]>;
    },
  );

  const told = (await Promise.all([...ofRosters, ...ofAccounts]))
    .flat()
    .filter(({ lastSeq }) => Number.isInteger(lastSeq))
    .sort((a, b) => a.lastSeq - b.lastSeq);
  return [...new Map(told.map((one) => [one.id, one])).values()];
}
