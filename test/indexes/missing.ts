/**
 * Queries with equality filters alone, which Firestore serves by merging single-field indexes.
 * The emulator reports `a == 1, b == 2` just like `a == 1` ordered by `b`, so these are named here.
 */
const EQUALITY_ONLY = [
  'accounts: clientId, officeId',
  'accounts: groupId, source',
  'approvals: accountId, officeId, state',
  'approvals: accountId, request.order.referenceKey, state',
  'approvals: officeId, request.order.referenceKey, state',
  'dealers: active, role',
  'deliveries: accountId, officeId, state',
  'deliveries: accountId, state',
  'deliveries: officeId, state',
  'heldEvents: accountId, state',
  'heldEvents: accountType, officeId, state',
  'moneyTransactions: accountId, referenceKey',
  'moneyTransactions: officeId, referenceKey',
  'moneyTransactions: officeId, reversesId',
  'positions: accountId, status',
];

const MARKS = { ASCENDING: '', DESCENDING: ' descending', CONTAINS: ' contains' };

export function nameOf({ collectionGroup, queryScope, fields }) {
  const names = fields.map((field) => field.fieldPath + MARKS[field.order ?? field.arrayConfig]);
  return `${collectionGroup}${queryScope === 'COLLECTION' ? '' : ' group'}: ${names.join(', ')}`;
}

/** Those of the used indexes that production would ask for, given this index file. */
export function missingIndexes(used, { indexes, fieldOverrides }) {
  const declared = new Set(indexes.map(nameOf));
  const hasExemptField = ({ collectionGroup, fields }) =>
    fieldOverrides.some(
      (override) =>
        override.collectionGroup === collectionGroup &&
        fields.some(({ fieldPath }) => ['*', fieldPath].includes(override.fieldPath)),
    );
  const isMerged = (entry) => EQUALITY_ONLY.includes(nameOf(entry)) && !hasExemptField(entry);
  return used.filter((entry) => !declared.has(nameOf(entry)) && !isMerged(entry));
}
