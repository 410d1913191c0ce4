import DataLoader from 'dataloader';
import {
  AggregateField,
  FieldPath,
  type AggregateSpec,
  type CollectionReference,
  type DocumentData,
  type Query,
  type ReadOptions,
  type Transaction,
} from 'firebase-admin/firestore';
import { QUERY_COMBINATIONS } from '@/domain/limits';
import { chunk, isPresent } from '@/domain/lists';
import { memoised } from '@/domain/memoised';
import type { CollectionName, Collections } from '@/domain/records/collections';
import type { MonthOfDays } from '@/domain/records/totals';
import { mustExist } from '@/domain/refusal';
import { instantOf, type Day, type Instant } from '@/domain/time';
import type { Server } from '../server';
import { ACCOUNT_FIELDS } from './accountFields';

/** Typed reads for one request. Documents asked for together travel together, and only once. */
export class Reader {
  private readonly loader = this.loaderOf();
  private readonly wholeAccountIds = new Set<string>();
  private readonly accountLoader = this.loaderOf({ fieldMask: ACCOUNT_FIELDS });
  private readonly remembered = new Map<string, Promise<unknown>>();
  private readonly dayLoaders = memoised((day: Day) =>
    this.loaderOf({ fieldMask: [new FieldPath('days', day)] }),
  );

  constructor(
    readonly server: Server,
    private readonly transaction?: Transaction,
    private fixedNowMs?: number,
  ) {}

  private loaderOf(options: ReadOptions = {}) {
    return new DataLoader<string, DocumentData | undefined>(async (paths) => {
      const { db } = this.server;
      const refs = paths.map((path) => db.doc(path));
      const snapshots = await (this.transaction ?? db).getAll(...refs, options);
      return snapshots.map((snapshot) => snapshot.data());
    });
  }

  /** Fixed at first use. In a transaction that is after its locks are held, so times follow commits. */
  get nowMs(): number {
    return (this.fixedNowMs ??= this.server.nowMs());
  }

  get now(): Instant {
    return instantOf(this.nowMs);
  }

  get today(): Day {
    return this.server.dayOf(this.now);
  }

  collection<Name extends CollectionName>(name: Name) {
    return this.server.db.collection(name) as CollectionReference<Collections[Name]>;
  }

  get<Name extends CollectionName>(name: Name, id: string) {
    return this.loader.load(`${name}/${id}`) as Promise<Collections[Name] | undefined>;
  }

  /**
   * From here on, `get` gives only the ledger's fields of the account, a fraction of its bytes.
   * Whatever puts the account back must first ask `getWholeAccount`.
   */
  async preloadAccount(id: string): Promise<void> {
    if (this.wholeAccountIds.has(id)) return;
    const path = `accounts/${id}`;
    this.loader.prime(path, await this.accountLoader.load(path));
  }

  /** From here on, `get` gives all of the account, preloaded or not. */
  getWholeAccount(id: string) {
    if (!this.wholeAccountIds.has(id)) this.loader.clear(`accounts/${id}`);
    this.wholeAccountIds.add(id);
    return this.get('accounts', id);
  }

  /** A month of a subledger's totals, with only one of its days. */
  async getDay(monthId: string, day: Day): Promise<Pick<MonthOfDays, 'days'> | undefined> {
    return this.dayLoaders(day).load(`subledgerMonths/${monthId}`);
  }

  /** Refuses with `not-found`. */
  async require<Name extends CollectionName>(name: Name, id: string): Promise<Collections[Name]> {
    return mustExist(await this.get(name, id));
  }

  /** Those that exist, in the order asked. */
  async getAll<Name extends CollectionName>(
    name: Name,
    ids: readonly string[],
  ): Promise<Collections[Name][]> {
    return (await Promise.all(ids.map((id) => this.get(name, id)))).filter(isPresent);
  }

  /** A read that many steps of one request need, and that may be made ahead of them. */
  once<Result>(key: string, read: () => Promise<Result>): Promise<Result> {
    if (!this.remembered.has(key)) this.remembered.set(key, read());
    return this.remembered.get(key) as Promise<Result>;
  }

  private async snapshots<Row>(query: Query<Row>) {
    return (await (this.transaction?.get(query) ?? query.get())).docs;
  }

  async list<Row>(query: Query<Row>): Promise<Row[]> {
    return (await this.snapshots(query)).map((document) => document.data());
  }

  async aggregate<Spec extends AggregateSpec>(query: Query<unknown>, spec: Spec) {
    const aggregated = query.aggregate(spec);
    return (await (this.transaction?.get(aggregated) ?? aggregated.get())).data();
  }

  async count(query: Query<unknown>): Promise<number> {
    return (await this.aggregate(query, { count: AggregateField.count() })).count;
  }

  async ids(query: Query<unknown>): Promise<string[]> {
    return (await this.snapshots(query.select())).map(({ id }) => id);
  }

  /** The ids of a query's first documents after one, or from the start. */
  idsAfter(query: Query<unknown>, afterId: string, most: number): Promise<string[]> {
    const inOrder = query.orderBy(FieldPath.documentId()).limit(most);
    return this.ids(afterId ? inOrder.startAfter(afterId) : inOrder);
  }

  /** `field in values` for any number of values. Order and limit hold within each part. */
  async listIn<Row>(
    query: Query<Row>,
    field: keyof Row & string,
    values: readonly string[],
  ): Promise<Row[]> {
    const parts = chunk(values, QUERY_COMBINATIONS).map((some) =>
      this.list(query.where(field, 'in', some)),
    );
    return (await Promise.all(parts)).flat();
  }
}
