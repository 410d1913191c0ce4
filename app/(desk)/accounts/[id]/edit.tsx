import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { AccountFormView } from '@/components/directory/forms/AccountFormView';

export default function EditAccountRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Permitted to="edit-records">
      <AccountFormView id={id} />
    </Permitted>
  );
}
