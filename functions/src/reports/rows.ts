import type { Query } from 'firebase-admin/firestore';
import { QUERY_COMBINATIONS } from '@/domain/limits';
import { ascending, chunk, unique } from '@/domain/lists';
import type { AccountStamp } from '@/domain/records/history';
import type { Day, DayRange } from '@/domain/time';
import type { Reader } from '../database/Reader';
import type { Subject } from './subject';

type SortKey = (string | number)[];

/** Queries whose rows are merged, and the fields that give each row its one place among them. */
export interface Stream<Row> {
  queries: Query<Row>[];
  order: readonly (keyof Row & string)[];
}

/** Whole offices are asked for by office and not by group, which nearly always makes it one query. */
export function within<Row extends AccountStamp>(subject: Subject, rows: Query<Row>): Query<Row>[] {
  const { scope, account, group, filters } = subject;
  if (scope.subledgers.length === 0) return [];
  if (account) return [rows.where('accountId', '==', account.id)];

  const types = unique(scope.subledgers.map(({ accountType }) => accountType));
  const ofTypes = rows.where('accountType', 'in', types);
  // A currency is some groups. The other filters go by group too, and so need fewer indexes.
  const place = group || Object.values(filters).some(Boolean) ? 'group' : 'office';
  if (place === 'office' && scope.isWhole) return [ofTypes];
  const ids = unique(scope.subledgers.map((subledger) => subledger[place].id));
  return chunk(ids, QUERY_COMBINATIONS / types.length).map((some) =>
    ofTypes.where(`${place}Id`, 'in', some),
  );
}

/** By the stored day, as the day totals are, so that rows and totals cannot part. */
export const onDays = <Row extends { day: Day }>(rows: Query<Row>, { from, to }: DayRange) =>
  rows.where('day', '>=', from).where('day', '<=', to);

const compareKeys = (a: SortKey, b: SortKey) =>
  a.reduce<number>((sign, part, index) => sign || ascending(part, b[index] ?? part), 0);

/** A page of rows in order and, where more follow, the key of the last. */
export async function readRows<Row, Key extends SortKey>(
  reader: Reader,
  { queries, order }: Stream<Row>,
  after: Key | undefined,
  pageSize: number,
) {
  const parts = queries.map((query) => {
    const ordered = order.reduce((sorted, field) => sorted.orderBy(field), query);
    return reader.list((after ? ordered.startAfter(...after) : ordered).limit(pageSize + 1));
  });
  const keyed = (await Promise.all(parts))
    .flat()
    .map((row) => ({ row, key: order.map((field): unknown => row[field]) as Key }))
    .sort((a, b) => compareKeys(a.key, b.key));
  return {
    found: keyed.slice(0, pageSize).map(({ row }) => row),
    after: keyed.length > pageSize ? keyed[pageSize - 1]?.key : undefined,
  };
}
