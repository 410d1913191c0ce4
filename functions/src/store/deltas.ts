import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import { addMinor } from '@/domain/money';

/** Whole numbers to add to a document's fields, at any depth. */
export interface Deltas {
  [field: string]: number | Deltas;
}

export function addDeltas(sum: Deltas, deltas: Deltas): Deltas {
  const result = { ...sum };
  for (const [field, delta] of Object.entries(deltas)) {
    const earlier = sum[field];
    result[field] =
      typeof delta === 'number'
        ? addMinor(typeof earlier === 'number' ? earlier : 0, delta)
        : addDeltas(typeof earlier === 'object' ? earlier : {}, delta);
  }
  return result;
}

export function toIncrements(deltas: Deltas): DocumentData {
  return Object.fromEntries(
    Object.entries(deltas).map(([field, delta]) => [
      field,
      typeof delta === 'number' ? FieldValue.increment(delta) : toIncrements(delta),
    ]),
  );
}
