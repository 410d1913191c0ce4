import { useLocalSearchParams } from 'expo-router';
import { NoteFormView } from '@/components/client/NoteFormView';
import { Permitted } from '@/components/common/Permitted';

export default function AddNoteRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Permitted to="edit-records">
      <NoteFormView clientId={id} />
    </Permitted>
  );
}
