import { FieldPath, type DocumentData } from 'firebase-admin/firestore';
import type { CollectionName, Collections } from '@/domain/records/collections';
import { Reader } from '../database/Reader';
import type { Server } from '../server';

type Changes = DocumentData | null | undefined;

const DOCUMENTS_PER_COMMIT = 300;

export async function* pagesOf<Name extends CollectionName>(server: Server, name: Name) {
  const inOrder = new Reader(server).collection(name).orderBy(FieldPath.documentId());
  let { docs } = await inOrder.limit(DOCUMENTS_PER_COMMIT).get();
  while (docs.length > 0) {
    yield docs;
    ({ docs } = await inOrder.startAfter(docs.at(-1)).limit(DOCUMENTS_PER_COMMIT).get());
  }
}

/** Goes through a collection in pages. `changesOf` gives the fields to set, null to delete, or nothing. */
export async function rewriteEach<Name extends CollectionName>(
  server: Server,
  name: Name,
  changesOf: (stored: Collections[Name]) => Changes | Promise<Changes>,
): Promise<void> {
  for await (const docs of pagesOf(server, name)) {
    const batch = server.db.batch();
    for (const document of docs) {
      const changes = await changesOf(document.data());
      if (changes === null) batch.delete(document.ref);
      else if (changes) batch.update(document.ref, changes);
    }
    await batch.commit();
  }
}
