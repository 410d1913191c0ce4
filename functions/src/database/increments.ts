import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';

/** Changes to a document's fields, at any depth: a number is added, and a text replaces. */
export interface Increments {
  [field: string]: number | string | undefined | Increments;
}

/** What is left of the safe integers is room for the small amounts that are added unread. */
const LARGEST_SUM = 8e15;

/** Gives a copy. Refuses with `too-large`. */
export function withIncrements(fields: DocumentData | undefined, increments: Increments) {
  const sum: Increments = { ...fields };
  for (const [field, change] of Object.entries(increments)) {
    const earlier = sum[field];
    if (typeof change === 'string') sum[field] = change;
    else if (typeof change === 'object') {
      const nested = withIncrements(typeof earlier === 'object' ? earlier : {}, change);
      // Firestore would put an empty map in the place of the stored one.
      if (earlier ?? Object.keys(nested).length > 0) sum[field] = nested;
    } else if (change) {
      const total = change + (typeof earlier === 'number' ? earlier : 0);
      if (Math.abs(total) > LARGEST_SUM) throw new Refusal('too-large');
      sum[field] = total;
    }
  }
  return sum;
}

function toFieldValue(change: Increments[string]) {
  if (typeof change === 'object') return toFieldValues(change);
  return typeof change === 'number' ? FieldValue.increment(change) : change;
}

export const toFieldValues = (increments: Increments): DocumentData =>
  Object.fromEntries(
    Object.entries(increments).map(([field, change]) => [field, toFieldValue(change)]),
  );
