import { router } from 'expo-router';
import type { Collections } from '@/domain/records/collections';
import { useDirectoryList } from '@/hooks/directory/useDirectoryList';
import { useMay } from '@/hooks/session/useDealer';
import { useDebounced } from '@/hooks/time/useDebounced';
import type { Selection } from '@/lib/lists/selection';
import { PickerField, PickerList } from '../../forms/PickerField';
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
}: Props<Name> & { typed: string; close: () => void }) {
  const managesOffices = useMay('manage-offices');
  const search = useDebounced(typed.trim());
  const reading = useDirectoryList(from, { officeId } as Selection<Name>['where'], search);
  const list: Pickable = from;

  function create() {
    close();
    router.push({ pathname: `/${list}/new`, params: { officeId } });
  }

  return (
    <PickerList
      reading={{ ...reading, data: reading.data?.filter(accepts) }}
      optionOf={optionOf}
      value={chosen?.id ?? null}
      empty={search === '' ? promptToCreate(from, managesOffices, create) : undefined}
      onPick={(record) => {
        close();
        onPick(record);
      }}
    />
  );
}

/** A picker that searches the whole book, a page at a time. */
export function RecordPicker<Name extends Pickable>({
  field,
  ...records
}: Props<Name> & { field: FieldProps }) {
  const { chosen, optionOf } = records;
  return (
    <PickerField chosen={chosen ? optionOf(chosen).label : undefined} {...field}>
      {({ search, close }) => <Records {...records} typed={search} close={close} />}
    </PickerField>
  );
}
