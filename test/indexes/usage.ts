import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { HOST, PORTS } from '@/dev/settings';

export const USAGE_FOLDER = '.cache/index-usage';

/** As firestore.indexes.json has it: the document's name is implied, in the last field's order. */
function entryOf({ name, queryScope, fields }) {
  const [last, byName] = fields.slice(-2);
  const isImplied =
    byName?.fieldPath === '__name__' && byName.order === (last.order ?? 'ASCENDING');
  return {
    collectionGroup: name.split('/').at(-3),
    queryScope,
    fields: isImplied ? fields.slice(0, -1) : fields,
  };
}

/** The emulator demands no index, but tells which would serve each query on several fields. */
export async function indexesUsedBy(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) throw new Error(`The emulator gave no index usage: ${response.status}.`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => entryOf(index));
}

export async function recordIndexUsage(projectId) {
  mkdirSync(USAGE_FOLDER, { recursive: true });
  for (const entry of await indexesUsedBy(projectId)) {
    const text = JSON.stringify(entry);
    writeFileSync(path.join(USAGE_FOLDER, createHash('sha1').update(text).digest('hex')), text);
  }
}

export const recordedIndexUsage = () =>
  (existsSync(USAGE_FOLDER) ? readdirSync(USAGE_FOLDER) : []).map((file) =>
    JSON.parse(readFileSync(path.join(USAGE_FOLDER, file), 'utf8')),
  );
