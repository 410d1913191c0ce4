import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Collections } from '@/domain/records/collections';
import { useDirectoryList } from '@/hooks/directory/useDirectoryList';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useDealer } from '@/hooks/session/useDealer';
import { useServices } from '@/hooks/session/useServices';
import { useDebounced } from '@/hooks/time/useDebounced';
import type { Selection } from '@/lib/lists/selection';
import { useCreatedStore } from '@/stores/created';
import { PickerField, PickerList } from '../../forms/PickerField';
import { NO_MATCHES } from '../../ui/EmptyState';
import type { FieldProps } from '../../ui/Field';
import type { Option } from '../../ui/Segments';
import { promptToCreate } from '../emptyStates';

type Pickable = 'clients' | 'groups';

interface Props<Name extends Pickable> {
  from: Name;
  /** Undefined is any of the dealer's. */
  officeId: string | undefined;
  accepts?: (record: Collections[Name]) => boolean;
  chosen: Collections[Name] | null | undefined;
  optionOf: (record: Collections[Name]) => Option<string>;
  onPick: (record: Collections[Name]) => void;
}

function Records<Name extends Pickable>({
  from,
  officeId,
  accepts = () => true,
  chosen,
  optionOf,
  onPick,
  typed,
  close,
  onCreate,
}: Props<Name> & { typed: string; close: () => void; onCreate: () => void }) {
  const dealer = useDealer();
  const search = useDebounced(typed.trim());
  const reading = useDirectoryList(from, { officeId } as Selection<Name>['where'], search);
  const prompt = promptToCreate(from, dealer, () => {
    close();
    onCreate();
  });

  return (
    <PickerList
      reading={{ ...reading, data: reading.data?.filter(accepts) }}
      optionOf={optionOf}
      value={chosen?.id ?? null}
      empty={search === '' ? prompt : { ...NO_MATCHES, action: prompt.action }}
      onPick={(record) => {
        close();
        onPick(record);
      }}
    />
  );
}

/** Gives a function that opens the form for a new record, and picks that once it is saved. */
function useCreateAndPick<Name extends Pickable>({ from, officeId, onPick }: Props<Name>) {
  const { device } = useServices();
  const [request, setRequest] = useState<string | null>(null);
  const id = useCreatedStore((last) => (last.request === request ? last.id : null));
  const created = useLiveRecord(from, id).data;
  const pick = useLatestCallback((record: Collections[Name]) => {
    setRequest(null);
    onPick(record);
  });
  useEffect(() => {
    if (created) pick(created);
  }, [created, pick]);

  return () => {
    const list: Pickable = from;
    const forPicker = device.newId();
    setRequest(forPicker);
    router.navigate({ pathname: `/${list}/new`, params: { officeId, forPicker } });
  };
}

/** A picker that searches the whole book, a page at a time. */
export function RecordPicker<Name extends Pickable>({
  field,
  ...records
}: Props<Name> & { field: FieldProps }) {
  const { chosen, optionOf } = records;
  const create = useCreateAndPick(records);
  return (
    <PickerField chosen={chosen ? optionOf(chosen).label : undefined} {...field}>
      {({ search, close }) => (
        <Records {...records} typed={search} close={close} onCreate={create} />
      )}
    </PickerField>
  );
}
