import {
  collection,
  documentId,
  endBefore,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type { CollectionName, Collections } from '@/domain/records/collections';
import { definedEntries, type Selection } from '@/lib/lists/selection';

export function toQuery<Name extends CollectionName>(
  firestore: Firestore,
  selection: Selection<Name>,
) {
  const pathOf = (field: string) => (field === 'id' ? documentId() : field);
  const order = selection.orderBy ?? [];
  const constraints: QueryConstraint[] = [
    ...definedEntries<unknown>(selection.where).map(([field, value]) =>
      where(pathOf(field), '==', value),
    ),
    ...definedEntries<unknown>(selection.anyOf).map(([field, values]) =>
      where(pathOf(field), 'in', values),
    ),
    ...order.map(([field, direction]) => orderBy(field, direction)),
  ];
  if (selection.tokens)
    constraints.push(where('searchTokens', 'array-contains-any', selection.tokens));
  // Firestore's own last order, spelled out so that a place can end in an id.
  if (selection.after ?? selection.before)
    constraints.push(orderBy(documentId(), order.at(-1)?.[1]));
  if (selection.after) constraints.push(startAfter(...selection.after));
  if (selection.before) constraints.push(endBefore(...selection.before));
  if (selection.limit) constraints.push(limit(selection.limit));
  return query(collection(firestore, selection.from), ...constraints) as Query<Collections[Name]>;
}
