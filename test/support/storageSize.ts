import declared from '@/firestore.indexes.json';

// Firestore's own rules for the size of documents and of their index entries.

const OVERHEAD_BYTES = 32;

function sizeOf(value): number {
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (typeof value === 'number') return 8;
  if (typeof value !== 'object' || value === null) return 1;
  const parts = Array.isArray(value) ? value : Object.entries(value).flat();
  return parts.reduce((sum, part) => sum + sizeOf(part), 0);
}

const nameBytes = (path: string) => sizeOf(path) + 16;

export const documentBytes = (path: string, data): number =>
  data ? nameBytes(path) + sizeOf(data) + OVERHEAD_BYTES : 0;

const OVERRIDES = new Map(
  declared.fieldOverrides.map((one) => [
    `${one.collectionGroup}.${one.fieldPath}`,
    one.indexes.length,
  ]),
);

/** Each field at any depth, with the number of its single-field indexes where that is set. */
const fieldsOf = (data, parent: string, inherited?: number) =>
  Object.entries(data).flatMap(([name, value]) => {
    const field = `${parent}.${name}`;
    const indexes = OVERRIDES.get(field) ?? inherited;
    const isMap = typeof value === 'object' && value !== null && !Array.isArray(value);
    return isMap ? fieldsOf(value, field, indexes) : { field, value, indexes };
  });

/** The size of each of a document's index entries, by a key that changes when the entry does. */
export function indexEntriesOf(path: string, data): Map<string, number> {
  const [collection] = path.split('/');
  const entries = new Map();
  const add = (index: string, values) =>
    entries.set(
      index + JSON.stringify(values),
      nameBytes(path) + Math.min(sizeOf(values), 1500) + OVERHEAD_BYTES,
    );

  const fields = fieldsOf(data ?? {}, collection, OVERRIDES.get(`${collection}.*`));
  for (const { field, value, indexes } of fields) {
    for (let order = 0; order < (indexes ?? 2); order++) add(`${order}`, [field, value]);
    if (indexes === undefined && Array.isArray(value))
      for (const element of value) add('contains', [field, element]);
  }
  const values = new Map(fields.map(({ field, value }) => [field, value]));
  for (const [at, index] of declared.indexes.entries()) {
    if (index.collectionGroup !== collection) continue;
    const parts = index.fields.map(({ fieldPath }) => values.get(`${collection}.${fieldPath}`));
    if (parts.includes(undefined)) continue;
    const list = index.fields.findIndex((field) => 'arrayConfig' in field);
    for (const row of list < 0 ? [parts] : parts[list].map((one) => parts.with(list, one)))
      add(`#${at}`, row);
  }
  return entries;
}
