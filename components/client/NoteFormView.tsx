import { useState } from 'react';
import { fullName } from '@/domain/records/directory';
import { noteSchema } from '@/domain/schemas/note';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { useDeskForm } from '@/hooks/forms/useDeskForm';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useAddNote } from '@/hooks/mutations/useAddNote';
import { useServices } from '@/hooks/session/useServices';
import { t } from '@/i18n';
import { goBack } from '../common/Screen';
import { FormScreen } from '../forms/FormScreen';
import { FormText } from '../forms/FormText';
import { RecordRow } from '../ui/RecordRow';

export function NoteFormView({ clientId }: { clientId: string }) {
  const { newId } = useServices().device;
  const client = useLiveRecord('clients', clientId).data;
  const announce = useAnnounce();
  const [initial] = useState(() => ({ id: newId(), clientId, text: '' }));
  const form = useDeskForm({ schema: noteSchema, initial });
  const addNote = useAddNote((id) => form.setValue('id', id));

  const save = () =>
    form.submit(async (note) => {
      await addNote(note);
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
