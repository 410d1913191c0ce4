import { Permitted } from '@/components/common/Permitted';
import { ImportView } from '@/components/imports/ImportView';

export default function ImportAccountsRoute() {
  return (
    <Permitted to="manage-offices">
      <ImportView kind="accounts" />
    </Permitted>
  );
}
