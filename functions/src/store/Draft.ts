import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { Server } from '../server';
import { failedWith } from '../database/failedWith';
import { afterWrite, Commit, type Write } from '../database/Commit';

interface Seen {
  ref: DocumentReference;
  /** Undefined where there was no such document. */
  version: Timestamp | undefined;
  /** With the earlier draft's write, which may not be stored yet. */
  data: DocumentData | undefined;
}

const LOST_RACES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
];

/** An account may have been read without some of its fields. */
const isAsSeen = (stored: DocumentData | undefined, seen: DocumentData | undefined) =>
  isDeepStrictEqual(stored, seen && { ...stored, ...seen });

/**
 * Commit that reads with no lock, so that it can be prepared while an earlier draft is being stored.
 * It is stored only if all that it read still stands, which makes it equal to a transaction.
 */
export class Draft extends Commit {
  private readonly seen = new Map<string, Seen>();
  private readonly assumed: ReadonlyMap<string, Write>;

  constructor(server: Server, earlier?: Draft) {
    super(server);
    this.assumed = earlier?.writes ?? new Map();
  }

  override snapshots(): never {
    throw new Error('A draft cannot tell whether the result of a query still stands.');
  }

  protected override dataOf(snapshot: DocumentSnapshot) {
    const { ref, updateTime: version } = snapshot;
    const { path } = ref;
    const data = afterWrite(snapshot.data(), this.assumed.get(path));
    if (this.seen.has(path)) throw new Error('A draft can check only one version of a document.');
    this.seen.set(path, { ref, version, data });
    return data;
  }

  /** The stored version that a write replaces, where the database can check it for nothing. */
  private replacedBy(path: string): Seen | undefined {
    const seen = this.assumed.has(path) ? undefined : this.seen.get(path);
    return this.writes.get(path)?.kind === (seen?.version ? 'patch' : 'put') ? seen : undefined;
  }

  protected override send(transaction: Transaction, path: string, write: Write): void {
    const replaced = this.replacedBy(path);
    if (!replaced || !write.data) super.send(transaction, path, write);
    else if (!replaced.version) transaction.create(replaced.ref, write.data);
    else transaction.update(replaced.ref, write.data, { lastUpdateTime: replaced.version });
  }

  /** False where something that it read has changed. Then nothing was written. */
  async store(onSending: () => void): Promise<boolean> {
    const toReread = [...this.seen]
      .filter(([path]) => !this.replacedBy(path))
      .map(([, one]) => one);
    const refs = toReread.map(({ ref }) => ref);
    try {
      return await this.server.db.runTransaction(async (transaction) => {
        const stored = refs.length > 0 ? await transaction.getAll(...refs) : [];
        const stands = toReread.every(({ data }, at) => isAsSeen(stored[at]?.data(), data));
        if (!stands) return false;
        this.flush(transaction);
        onSending();
        return true;
      });
    } catch (error) {
      if (failedWith(error, ...LOST_RACES)) return false;
      throw error;
    }
  }
}
