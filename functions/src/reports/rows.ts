import type { Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { QUERY_COMBINATIONS } from '@/domain/limits';
import { ascending, chunk, unique } from '@/domain/lists';
import type { AccountStamp, MoneyTransaction } from '@/domain/records/history';
import { day, instant } from '@/domain/schemas/fields';
import { subledgerIdsOf } from '../scope/readScope';
import type { Reader } from '../database/Reader';
import type { Subject } from './subject';

type SortKey = (string | number)[];

/** Queries whose rows are merged, and the fields that give each row its one place among them. */
export interface Stream<Row> {
  queries: Query<Row>[];
  order: readonly (keyof Row & string)[];
}

/** Whole offices are asked for by office and not by subledger, which nearly always makes it one query. */
export function within<Row extends AccountStamp>(subject: Subject, rows: Query<Row>): Query<Row>[] {
  const { scope, account, isOneGroup } = subject;
  if (account) return [rows.where('accountId', '==', account.id)];
  if (scope.subledgers.length === 0) return [];
  if (isOneGroup) return [rows.where('bookId', 'in', subledgerIdsOf(scope))];

  const types = unique(scope.subledgers.map(({ accountType }) => accountType));
  const ofTypes = rows.where('accountType', 'in', types);
  if (scope.isWhole) return [ofTypes];
  const officeIds = unique(scope.subledgers.map(({ office }) => office.id));
  return chunk(officeIds, QUERY_COMBINATIONS / types.length).map((some) =>
    ofTypes.where('officeId', 'in', some),
  );
}

/** Day, time, account number and the account's own sequence. */
export const historyKeySchema = z.tuple([day, instant, z.int(), z.int()]);
export type HistoryKey = z.infer<typeof historyKeySchema>;

/** By the stored day, as the day totals are, so that rows and totals cannot part. */
export function moneyStream(reader: Reader, subject: Subject): Stream<MoneyTransaction> {
  const { from, to } = subject.scope.range;
  const inRange = reader
    .collection('moneyTransactions')
    .where('day', '>=', from)
    .where('day', '<=', to);
  return {
    queries: within(subject, inRange),
    order: ['day', 'createdAt', 'accountNumber', 'accountSeq'],
  };
}

interface Keyed<Row, Key> {
  row: Row;
  key: Key;
}

/** More than a page from each query, unless it ends first. */
export async function readStream<Row, Key extends SortKey>(
  reader: Reader,
  { queries, order }: Stream<Row>,
  after: Key | undefined,
  pageSize: number,
): Promise<Keyed<Row, Key>[]> {
  const parts = queries.map((query) => {
    const ordered = order.reduce((sorted, field) => sorted.orderBy(field), query);
    return reader.list((after ? ordered.startAfter(...after) : ordered).limit(pageSize + 1));
  });
  return (await Promise.all(parts))
    .flat()
    .map((row) => ({ row, key: order.map((field): unknown => row[field]) as Key }));
}

const compareKeys = (a: SortKey, b: SortKey) =>
  a.reduce<number>((sign, part, index) => sign || ascending(part, b[index] ?? part), 0);

/** The first rows in order and, where more follow, the key of the last. */
export function takePage<Row, Key extends SortKey>(found: Keyed<Row, Key>[], pageSize: number) {
  const page = found.sort((a, b) => compareKeys(a.key, b.key)).slice(0, pageSize);
  return {
    entries: page.map(({ row }) => row),
    after: found.length > pageSize ? page.at(-1)?.key : undefined,
  };
}
