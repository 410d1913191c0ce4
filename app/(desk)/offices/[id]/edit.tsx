import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { OfficeFormView } from '@/components/directory/forms/OfficeFormView';

export default function EditOfficeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Permitted to="manage-offices">
      <OfficeFormView id={id} />
    </Permitted>
  );
}
