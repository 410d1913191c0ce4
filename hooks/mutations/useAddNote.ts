import type { CallInput } from '@/domain/calls';
import { isRefused } from '@/lib/labels/failures';
import { useServices } from '../session/useServices';
import { useCommand } from './useCommand';

/** `keepId` gets the id that any further try must use. */
export function useAddNote(keepId: (id: string) => void) {
  const { newId } = useServices().device;
  const addNote = useCommand('addNote');
  return (note: CallInput<'addNote'>) =>
    addNote(note).catch((error: Error) => {
      if (!isRefused(error, 'changed-by-someone-else')) return Promise.reject(error);
      // A try whose answer was lost did arrive, and the note has changed since.
      const id = newId();
      keepId(id);
      return addNote({ ...note, id });
    });
}
