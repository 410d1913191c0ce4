import { FieldValue } from 'firebase-admin/firestore';
import { documentBytes, indexEntriesOf } from './storageSize';

const MOST = { commitBytes: 10 * 2 ** 20, indexEntries: 40_000, transforms: 500 };
/** Up to this many writes are measured by what they send, which spares each small commit a read. */
const FEW_WRITES = 16;

/** Changes `stored` as a merging write does. */
export function mergeInto(stored, fields) {
  for (const [name, value] of Object.entries<typeof stored>(fields)) {
    if (value instanceof FieldValue) stored[name] = (stored[name] ?? 0) + value['operand'];
    else if (value && typeof value === 'object')
      stored[name] = mergeInto(stored[name] ?? {}, value);
    else stored[name] = value;
  }
  return stored;
}

const transformsIn = (value): number =>
  value instanceof FieldValue
    ? 1
    : Object.values(typeof value === 'object' ? { ...value } : {}).reduce<number>(
        (sum, inner) => sum + transformsIn(inner),
        0,
      );

function requireAtMost(limit: keyof typeof MOST, count: number, what: string): void {
  if (count > MOST[limit])
    throw new Error(`Production would refuse ${what}: ${limit} is ${count}.`);
}

/** A write counts with its whole document, and with each index entry that it adds or removes. */
function bytesOf({ method, ref: { path }, data, options }, before): number {
  const after = {
    create: data,
    update: { ...before, ...data },
    set: options ? mergeInto(structuredClone(before ?? {}), data) : data,
  }[method];
  const [old, fresh] = [indexEntriesOf(path, before), indexEntriesOf(path, after)];
  requireAtMost('indexEntries', fresh.size, path);
  requireAtMost('transforms', options ? transformsIn(data) : 0, path);
  const changed = [...old, ...fresh].filter(([key]) => old.has(key) !== fresh.has(key));
  return changed.reduce((sum, [, bytes]) => sum + bytes, documentBytes(path, after ?? before));
}

/**
 * The emulator takes commits that production refuses. Here they fail, with an error that no code
 * of the server's recovers from: a commit's size must be known beforehand.
 */
export function holdToProductionLimits(db): void {
  const { runTransaction, batch } = db;

  function watch(writer) {
    const writes = [];
    for (const method of ['create', 'set', 'update', 'delete']) {
      writer[method] = (...call) => {
        writes.push({ method, ref: call[0], data: call[1], options: call[2] });
        return Object.getPrototypeOf(writer)[method].apply(writer, call);
      };
    }
    return async () => {
      const known =
        writes.length > FEW_WRITES ? writes.filter(({ method }) => method !== 'create') : [];
      const stored = known.length > 0 ? await db.getAll(...known.map(({ ref }) => ref)) : [];
      const before = new Map(stored.map((one) => [one.ref.path, one.data()]));
      const bytes = writes.reduce(
        (sum, write) => sum + bytesOf(write, before.get(write.ref.path)),
        0,
      );
      requireAtMost('commitBytes', bytes, `a commit of ${writes.length} writes`);
    };
  }

  db.runTransaction = (body, options) =>
    runTransaction.call(
      db,
      async (transaction) => {
        const check = watch(transaction);
        const result = await body(transaction);
        await check();
        return result;
      },
      options,
    );
  db.batch = () => {
    const writes = batch.call(db);
    const [check, commit] = [watch(writes), writes.commit.bind(writes)];
    return Object.assign(writes, { commit: () => check().then(commit) });
  };
}
