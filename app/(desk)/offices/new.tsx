import { Permitted } from '@/components/common/Permitted';
import { OfficeFormView } from '@/components/directory/forms/OfficeFormView';

export default function NewOfficeRoute() {
  return (
    <Permitted to="manage-offices">
      <OfficeFormView />
    </Permitted>
  );
}
