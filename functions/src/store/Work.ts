import type { DocumentData, Transaction } from 'firebase-admin/firestore';
import type { CollectionName, Collections } from '@/domain/records/collections';
import type { Server } from '../server';
import { addDeltas, toIncrements, type Deltas } from './deltas';
import { Reader } from './Reader';

type Write =
  | { kind: 'put' | 'patch'; data: DocumentData }
  | { kind: 'increment'; data: DocumentData; deltas: Deltas }
  | { kind: 'remove'; data?: undefined };

const MAX_ATTEMPTS = 12;

/**
 * One transaction. Its writes wait until the end, so reads may follow them, `get` sees them
 * (queries do not), and a document is written once however often it changed.
 */
export class Work extends Reader {
  /** For what the feed writes all the time: reading it under lock would make the two wait in turn. */
  readonly unlocked = new Reader(this.server);
  private readonly writes = new Map<string, Write>();

  static run<Result>(server: Server, body: (work: Work) => Promise<Result>): Promise<Result> {
    const attempt = async (transaction: Transaction) => {
      const work = new Work(server, transaction);
      const result = await body(work);
      work.flush(transaction);
      return result;
    };
    return server.db.runTransaction(attempt, { maxAttempts: MAX_ATTEMPTS });
  }

  override async get<Name extends CollectionName>(name: Name, id: string) {
    const write = this.writes.get(`${name}/${id}`);
    if (!write || write.kind === 'increment') return super.get(name, id);
    const data =
      write.kind === 'patch' ? { ...(await super.get(name, id)), ...write.data } : write.data;
    return data as Collections[Name] | undefined;
  }

  put<Name extends CollectionName>(name: Name, id: string, data: Collections[Name]): void {
    this.writes.set(`${name}/${id}`, { kind: 'put', data });
  }

  patch<Name extends CollectionName>(
    name: Name,
    id: string,
    changes: Partial<Collections[Name]>,
  ): void {
    const earlier = this.writes.get(`${name}/${id}`);
    const kind = earlier?.kind === 'put' ? 'put' : 'patch';
    this.writes.set(`${name}/${id}`, { kind, data: { ...earlier?.data, ...changes } });
  }

  /** Adds without reading, so that concurrent writers never conflict. `data` is set as it is. */
  increment<Name extends CollectionName>(
    name: Name,
    id: string,
    data: Partial<Collections[Name]>,
    deltas: Deltas,
  ): void {
    const earlier = this.writes.get(`${name}/${id}`);
    const sum = addDeltas(earlier?.kind === 'increment' ? earlier.deltas : {}, deltas);
    this.writes.set(`${name}/${id}`, { kind: 'increment', data, deltas: sum });
  }

  remove(name: CollectionName, id: string): void {
    this.writes.set(`${name}/${id}`, { kind: 'remove' });
  }

  private flush(transaction: Transaction): void {
    for (const [path, write] of this.writes) {
      const ref = this.server.db.doc(path);
      if (write.kind === 'remove') transaction.delete(ref);
      else if (write.kind === 'increment')
        transaction.set(ref, { ...write.data, ...toIncrements(write.deltas) }, { merge: true });
      else if (write.kind === 'patch') transaction.update(ref, write.data);
      else transaction.set(ref, write.data);
    }
  }
}
