import { useState } from 'react';
import { fullName } from '@/domain/records/directory';
import { noteSchema } from '@/domain/schemas/note';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { useDeskForm } from '@/hooks/forms/useDeskForm';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useServices } from '@/hooks/session/useServices';
import { t } from '@/i18n';
import { isRefused } from '@/lib/labels/failures';
import { goBack } from '../common/Screen';
import { FormScreen } from '../forms/FormScreen';
import { FormText } from '../forms/FormText';
import { RecordRow } from '../ui/RecordRow';

export function NoteFormView({ clientId }: { clientId: string }) {
  const { newId } = useServices().device;
  const client = useLiveRecord('clients', clientId).data;
  const addNote = useCommand('addNote');
  const announce = useAnnounce();
  const [initial] = useState(() => ({ id: newId(), clientId, text: '' }));
  const form = useDeskForm({ schema: noteSchema, initial });

  const save = () =>
    form.submit(async (note) => {
      await addNote(note).catch((error: Error) => {
        if (!isRefused(error, 'changed-by-someone-else')) return Promise.reject(error);
        // A try whose answer was lost did arrive, and the text has changed since.
        const id = newId();
        form.setValue('id', id);
        return addNote({ ...note, id });
      });
      announce('success', t('notes.added'));
      form.leave(goBack);
    });

  return (
    <FormScreen title={t('notes.add')} form={form} submit={{ onPress: save }}>
      {client && <RecordRow title={fullName(client)} />}
      <FormText
        control={form.control}
        name="text"
        label={t('notes.text')}
        hint={t('notes.hint')}
        multiline
        autoCorrect
        autoFocus
      />
    </FormScreen>
  );
}
