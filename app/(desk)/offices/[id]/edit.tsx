import { useLocalSearchParams } from 'expo-router';
import { AdminOnly } from '@/components/common/AdminOnly';
import { OfficeFormView } from '@/components/directory/forms/OfficeFormView';

export default function EditOfficeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AdminOnly>
      <OfficeFormView id={id} />
    </AdminOnly>
  );
}
