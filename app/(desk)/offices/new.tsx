import { AdminOnly } from '@/components/common/AdminOnly';
import { OfficeFormView } from '@/components/directory/forms/OfficeFormView';

export default function NewOfficeRoute() {
  return (
    <AdminOnly>
      <OfficeFormView />
    </AdminOnly>
  );
}
