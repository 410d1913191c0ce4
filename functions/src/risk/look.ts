import type { Query, Timestamp } from 'firebase-admin/firestore';
import { QUERY_COMBINATIONS } from '@/domain/limits';
import { chunk, groupBy } from '@/domain/lists';
import { mustExist } from '@/domain/refusal';
import { driftOf, NEW_ODOMETER, type Odometer } from '@/domain/risk/odometer';
import { assess, WATCHED_FIELDS, type Assessment, type WatchedAccount } from '@/domain/risk/watch';
import type { Book, Scope } from '@/domain/status/scope';
import type { Market } from '@/domain/valuation/Market';
import { bookIdsOf } from '../status/scope';
import type { Reader } from '../store/Reader';

/** The accounts of one office that are not known to be safe, and the versions that were read. */
export interface OfficeLook {
  officeId: string;
  market: Market;
  odometer: Odometer;
  odometerVersion: Timestamp | undefined;
  assessments: Assessment[];
  accountVersions: Map<string, Timestamp>;
}

async function lookAtOffice(
  reader: Reader,
  officeId: string,
  books: Book[],
  market: Market,
): Promise<OfficeLook> {
  const [stored] = await reader.snapshots(
    reader.collection('marginOdometers').where('officeId', '==', officeId),
  );
  const odometer = stored?.data() ?? NEW_ODOMETER;
  const due = reader
    .collection('accounts')
    .where('hasPositions', '==', true)
    .where('safeUntil', '<=', odometer.reading + driftOf(odometer, market))
    .select(...WATCHED_FIELDS) as Query<WatchedAccount>;
  const parts = chunk(bookIdsOf({ books }), QUERY_COMBINATIONS).map((bookIds) =>
    reader.snapshots(due.where('bookId', 'in', bookIds)),
  );
  const documents = (await Promise.all(parts)).flat();

  const groups = new Map(books.map(({ group }) => [group.id, group]));
  return {
    officeId,
    market,
    odometer,
    odometerVersion: stored?.updateTime,
    assessments: documents
      .map((document) => document.data())
      .map((account) => assess(account, mustExist(groups.get(account.groupId)), market)),
    accountVersions: new Map(documents.map(({ id, updateTime }) => [id, updateTime])),
  };
}

export function lookAtScope(reader: Reader, scope: Scope, market: Market): Promise<OfficeLook[]> {
  const offices = [...groupBy(scope.books, ({ office }) => office.id)];
  return Promise.all(offices.map(([id, books]) => lookAtOffice(reader, id, books, market)));
}
