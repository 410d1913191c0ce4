import type { DocumentData, Transaction } from 'firebase-admin/firestore';
import type { CollectionName, Collections } from '@/domain/records/collections';
import type { Server } from '../server';
import { gather, toFieldValues, type Amendments } from './increments';
import { Reader } from './Reader';

export type Write =
  | { kind: 'put' | 'patch'; data: DocumentData }
  | { kind: 'amend'; data: DocumentData; changes: Amendments }
  | { kind: 'remove'; data?: undefined };

/** What an amendment makes of a document is known only once it is stored. */
export function afterWrite(stored: DocumentData | undefined, write: Write | undefined) {
  if (!write || write.kind === 'amend') return stored;
  return write.kind === 'patch' ? { ...stored, ...write.data } : write.data;
}

const MAX_ATTEMPTS = 12;

/**
 * One transaction. Its writes wait until the end, so reads may follow them, `get` sees them
 * (queries do not), and a document is written once however often it changed.
 */
export class Commit extends Reader {
  /** For what the feed writes all the time: reading it under lock would make the two wait in turn. */
  readonly unlocked = new Reader(this.server);
  protected readonly writes = new Map<string, Write>();

  static run<Result>(server: Server, body: (commit: Commit) => Promise<Result>): Promise<Result> {
    const attempt = async (transaction: Transaction) => {
      const commit = new Commit(server, transaction);
      const result = await body(commit);
      commit.flush(transaction);
      return result;
    };
    return server.db.runTransaction(attempt, { maxAttempts: MAX_ATTEMPTS });
  }

  override async get<Name extends CollectionName>(name: Name, id: string) {
    const write = this.writes.get(`${name}/${id}`);
    const isWhole = write?.kind === 'put' || write?.kind === 'remove';
    const data = isWhole ? write.data : afterWrite(await super.get(name, id), write);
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

  /** Writes without reading, so that concurrent writers never conflict. `data` is set as it is. */
  amend<Name extends CollectionName>(
    name: Name,
    id: string,
    data: Partial<Collections[Name]>,
    changes: Amendments,
  ): void {
    const earlier = this.writes.get(`${name}/${id}`);
    const sum = gather(earlier?.kind === 'amend' ? earlier.changes : {}, changes);
    this.writes.set(`${name}/${id}`, { kind: 'amend', data, changes: sum });
  }

  remove(name: CollectionName, id: string): void {
    this.writes.set(`${name}/${id}`, { kind: 'remove' });
  }

  protected flush(transaction: Transaction): void {
    for (const [path, write] of this.writes) this.send(transaction, path, write);
  }

  protected send(transaction: Transaction, path: string, write: Write): void {
    const ref = this.server.db.doc(path);
    if (write.kind === 'remove') transaction.delete(ref);
    else if (write.kind === 'amend')
      transaction.set(ref, { ...write.data, ...toFieldValues(write.changes) }, { merge: true });
    else if (write.kind === 'patch') transaction.update(ref, write.data);
    else transaction.set(ref, write.data);
  }
}
