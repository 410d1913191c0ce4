import type { ReactNode } from 'react';
import type { Collections } from '@/domain/records/collections';
import { useOffices } from '@/hooks/live/places';
import { useLiveRecord } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import type { RecordName } from '@/lib/lists/directory';
import { FormLoader } from './FormLoader';

export interface Opened<Name extends RecordName> {
  title: string;
  /** Undefined where the form creates. */
  record: Collections[Name] | undefined;
}

interface Props<Name extends RecordName> {
  from: Name;
  id: string | undefined;
  children: (opened: Opened<Name>) => ReactNode;
}

/** Opens an edit only on the server's own record: the offline copy is older, and has no ID numbers. */
export function RecordLoader<Name extends RecordName>({ from, id, children }: Props<Name>) {
  const live = useLiveRecord(from, id);
  const offices = useOffices();
  const list: RecordName = from;
  const title = t(`directory.${list}.${id ? 'edit' : 'new'}`);
  return id ? (
    <FormLoader title={title} reading={{ ...live, data: live.isConfirmed ? live.data : undefined }}>
      {(record) => children({ title, record })}
    </FormLoader>
  ) : (
    <FormLoader title={title} reading={offices}>
      {() => children({ title, record: undefined })}
    </FormLoader>
  );
}
