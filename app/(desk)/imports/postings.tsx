import { Permitted } from '@/components/common/Permitted';
import { ImportView } from '@/components/imports/ImportView';

export default function ImportPostingsRoute() {
  return (
    <Permitted to="post">
      <ImportView kind="postings" />
    </Permitted>
  );
}
