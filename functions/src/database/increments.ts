import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import { addMinor } from '@/domain/money';

/** Changes to a document's fields, at any depth: a number is added, a text replaces, null removes. */
export interface Amendments {
  [field: string]: number | string | null | Amendments;
}

const isNested = (change: Amendments[string] | undefined): change is Amendments =>
  typeof change === 'object' && change !== null;

/** Changes `sum` in place, and gives it. */
export function gather(sum: Amendments, changes: Amendments): Amendments {
  for (const [field, change] of Object.entries(changes)) {
    const earlier = sum[field];
    if (isNested(change)) sum[field] = gather(isNested(earlier) ? earlier : {}, change);
    else if (typeof change !== 'number') sum[field] = change;
    else sum[field] = addMinor(typeof earlier === 'number' ? earlier : 0, change);
  }
  return sum;
}

function toFieldValue(change: Amendments[string]) {
  if (isNested(change)) return toFieldValues(change);
  return typeof change === 'number'
    ? FieldValue.increment(change)
    : (change ?? FieldValue.delete());
}

export const toFieldValues = (changes: Amendments): DocumentData =>
  Object.fromEntries(
    Object.entries(changes).map(([field, change]) => [field, toFieldValue(change)]),
  );
