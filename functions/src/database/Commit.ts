import {
  GrpcStatus,
  type DocumentData,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { CollectionName, Collections } from '@/domain/records/collections';
import type { Server } from '../server';
import { failedWith } from './failedWith';
import { toFieldValues, withIncrements, type Increments } from './increments';
import { Reader } from './Reader';
import { estimatedBytes } from './writeSize';

type Write =
  | { kind: 'create' | 'put' | 'patch'; data: DocumentData }
  | { kind: 'add'; data: DocumentData; increments: Increments }
  | { kind: 'remove'; data?: undefined };

/** The SDK's pauses grow with each attempt, so it is started again after a few. */
const ATTEMPTS_PER_RUN = 3;
/** A function has 60 seconds. */
const RETRY_FOR_MS = 40_000;

/** A commit holds 10 MiB, index entries included, and the account that passes this adds under 4. */
const FULL_AT_BYTES = 4.5 * 2 ** 20;

/**
 * One database transaction. Its writes wait until the end, so reads may follow them, `get` sees
 * them (queries do not), and a document is written once however often it changed.
 */
export class Commit extends Reader {
  /** For what the feed writes all the time: reading it under lock would make the two wait in turn. */
  readonly unlocked = new Reader(this.server);
  /** What its writes will count for, by estimate. Those that were taken back still count. */
  bytes = 0;
  private readonly writes = new Map<string, Write>();
  private readonly replaced: [path: string, earlier: Write | undefined][] = [];

  static run<Result>(server: Server, body: (commit: Commit) => Promise<Result>): Promise<Result> {
    const attempt = async (transaction: Transaction) => {
      const commit = new Commit(server, transaction);
      const result = await body(commit);
      commit.flush(transaction);
      return result;
    };
    const endMs = performance.now() + RETRY_FOR_MS;
    const run = (): Promise<Result> =>
      server.db
        .runTransaction(attempt, { maxAttempts: ATTEMPTS_PER_RUN })
        .catch((error: unknown) => {
          const hasLost =
            failedWith(error, GrpcStatus.ABORTED) || /transaction has expired/.test(String(error));
          if (hasLost && performance.now() < endMs) return run();
          throw error;
        });
    return run();
  }

  override async get<Name extends CollectionName>(name: Name, id: string) {
    const write = this.writes.get(`${name}/${id}`);
    if (!write) return super.get(name, id);
    const isPart = write.kind === 'patch' || write.kind === 'add';
    const data = isPart ? { ...(await super.get(name, id)), ...write.data } : write.data;
    const sum = write.kind === 'add' ? withIncrements(data, write.increments) : data;
    return sum as Collections[Name] | undefined;
  }

  /**
   * The documents with these values, in no order, as this commit's writes leave them. `first`
   * bounds the stored ones. The query takes no lock: hold whatever their writers must take.
   */
  async matching<
    Name extends 'logEvents' | 'heldEvents' | Collections['staleCopies']['collection'],
  >(
    name: Name,
    where: Partial<Collections[Name]>,
    first?: { limit: number; orderBy?: string },
  ): Promise<Collections[Name][]> {
    const filters = Object.entries(where);
    const stored = await this.once(JSON.stringify([name, where, first]), () => {
      let query: Query<Collections[Name]> = this.collection(name);
      for (const [field, value] of filters) query = query.where(field, '==', value);
      if (first?.orderBy) query = query.orderBy(first.orderBy);
      return this.unlocked.list(first ? query.limit(first.limit) : query);
    });
    const written = [...this.writes.keys()].flatMap((path) =>
      path.startsWith(`${name}/`) ? path.slice(name.length + 1) : [],
    );
    const matches = (row: DocumentData) => filters.every(([field, value]) => row[field] === value);
    return [
      ...stored.filter(({ id }) => !this.writes.has(`${name}/${id}`)),
      ...(await this.getAll(name, written)).filter(matches),
    ];
  }

  /** By estimate. Work that opens or edits many accounts goes on in another commit from here. */
  get isFull(): boolean {
    return this.bytes > FULL_AT_BYTES;
  }

  /** The commit fails if the document exists. */
  create<Name extends CollectionName>(name: Name, id: string, data: Collections[Name]): void {
    this.write(`${name}/${id}`, () => ({ kind: 'create', data }));
  }

  put<Name extends CollectionName>(name: Name, id: string, data: Collections[Name]): void {
    this.write(`${name}/${id}`, () => ({ kind: 'put', data }));
  }

  patch<Name extends CollectionName>(
    name: Name,
    id: string,
    changes: Partial<Collections[Name]>,
  ): void {
    this.write(`${name}/${id}`, (earlier) => ({
      kind: earlier?.kind === 'put' ? 'put' : 'patch',
      data: { ...earlier?.data, ...changes },
    }));
  }

  /** Writes without reading, so that concurrent writers never conflict. `data` is set as it is. */
  add<Name extends CollectionName>(
    name: Name,
    id: string,
    data: Partial<Collections[Name]>,
    more: Increments,
  ): void {
    this.write(`${name}/${id}`, (earlier) => ({
      kind: 'add',
      data,
      increments: withIncrements(earlier?.kind === 'add' ? earlier.increments : {}, more),
    }));
  }

  remove(name: CollectionName, id: string): void {
    this.write(`${name}/${id}`, () => ({ kind: 'remove' }));
  }

  /** If `part` throws, its writes are taken back and the commit can go on. Run one at a time. */
  async wholly<Result>(part: () => Promise<Result>): Promise<Result> {
    const start = this.replaced.length;
    try {
      return await part();
    } catch (error) {
      for (const [path, earlier] of this.replaced.splice(start).reverse()) {
        if (earlier) this.writes.set(path, earlier);
        else this.writes.delete(path);
      }
      throw error;
    }
  }

  private write(path: string, after: (earlier: Write | undefined) => Write): void {
    const earlier = this.writes.get(path);
    const write = after(earlier);
    this.writes.set(path, write);
    this.bytes += estimatedBytes(path, write) - (earlier ? estimatedBytes(path, earlier) : 0);
    this.replaced.push([path, earlier]);
  }

  private flush(transaction: Transaction): void {
    for (const [path, write] of this.writes) {
      const ref = this.server.db.doc(path);
      if (write.kind === 'remove') transaction.delete(ref);
      else if (write.kind === 'add') {
        const fields = { ...write.data, ...toFieldValues(write.increments) };
        transaction.set(ref, fields, { merge: true });
      } else if (write.kind === 'patch') transaction.update(ref, write.data);
      else if (write.kind === 'create') transaction.create(ref, write.data);
      else transaction.set(ref, write.data);
    }
  }
}

/** For checks that run in a transaction and in a preview alike. */
export const unlockedOf = (reader: Reader): Reader =>
  reader instanceof Commit ? reader.unlocked : reader;
