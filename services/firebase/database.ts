import {
  arrayRemove,
  arrayUnion,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  onSnapshot,
  setDoc,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';
import { isPresent } from '@/domain/lists';
import type { CollectionName, Collections } from '@/domain/records/collections';
import type { Preferences } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import { IndexNotReady } from '@/lib/labels/failures';
import { mergeRows, splitSelection, type Selection } from '@/lib/lists/selection';
import type { Subscribe } from '../keepListening';
import { toQuery } from './toQuery';

// A dropped network raises no error: it shows only as a change of metadata.
const WITH_METADATA = { includeMetadataChanges: true };

function translate(error: FirestoreError): Error {
  if (error.code === 'failed-precondition') return new IndexNotReady(error.message);
  return error.code === 'permission-denied' ? new Refusal('not-allowed') : error;
}

export const createDatabase = (firestore: Firestore) => ({
  async fetch<Name extends CollectionName>(
    selection: Selection<Name>,
  ): Promise<Collections[Name][]> {
    const parts = splitSelection(selection).map((part) =>
      getDocsFromServer(toQuery(firestore, part)).then(
        ({ docs }) => docs.map((document) => document.data()),
        (error: FirestoreError) => Promise.reject(translate(error)),
      ),
    );
    return mergeRows(await Promise.all(parts), selection);
  },

  watchRecord<Name extends CollectionName>(
    from: Name,
    id: string,
  ): Subscribe<Collections[Name] | null> {
    return ({ onData, onUnconfirmed, onError }) =>
      onSnapshot(doc(firestore, from, id), WITH_METADATA, {
        next: (snapshot) =>
          snapshot.metadata.fromCache
            ? onUnconfirmed()
            : onData((snapshot.data() ?? null) as Collections[Name] | null),
        error: (error) => onError(translate(error)),
      });
  },

  /** A row that did not change stays the same object, so lists redraw only what did. */
  watchList<Name extends CollectionName>(
    selection: Selection<Name>,
  ): Subscribe<Collections[Name][]> {
    return ({ onData, onUnconfirmed, onError }) => {
      const parts = splitSelection(selection);
      const answers: (Collections[Name][] | null)[] = parts.map(() => null);
      const report = () =>
        answers.every(isPresent) ? onData(mergeRows(answers, selection)) : onUnconfirmed();
      if (parts.length === 0) report();

      const stops = parts.map((part, index) => {
        const rows = new Map<string, Collections[Name]>();
        return onSnapshot(toQuery(firestore, part), WITH_METADATA, {
          next(snapshot) {
            for (const change of snapshot.docChanges()) {
              if (change.type === 'removed') rows.delete(change.doc.id);
              else rows.set(change.doc.id, change.doc.data());
            }
            answers[index] = snapshot.metadata.fromCache
              ? null
              : snapshot.docs.map(({ id }) => rows.get(id)).filter(isPresent);
            report();
          },
          error: (error) => onError(translate(error)),
        });
      });
      return () => stops.forEach((stop) => stop());
    };
  },

  savePreferences: (uid: string, changes: Partial<Preferences>) =>
    setDoc(doc(firestore, 'preferences', uid), changes, { merge: true }),

  /** Sends the one symbol, so that it cannot undo a star that this phone has yet to hear of. */
  saveFavourite: (uid: string, symbol: string, isFavourite: boolean) =>
    setDoc(
      doc(firestore, 'preferences', uid),
      { favourites: (isFavourite ? arrayUnion : arrayRemove)(symbol) },
      { merge: true },
    ),

  /** On a phone the SDK misses the network's return, and would wait up to a minute. */
  async reconnect() {
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  },
});
