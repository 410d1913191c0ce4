import { useDirectoryList } from '@/hooks/directory/useDirectoryList';
import { useDebounced } from '@/hooks/time/useDebounced';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { Picker, PickerList } from '../forms/PickerField';

interface Props {
  officeId: string;
  onPick: (accountId: string) => unknown;
  close: () => void;
}

function Accounts({ officeId, typed, onPick, close }: Props & { typed: string }) {
  return (
    <PickerList
      reading={useDirectoryList('accounts', { officeId }, useDebounced(typed.trim()))}
      optionOf={({ id, number, clientName, currency, type, login }) => ({
        value: id,
        label: dotted(number, clientName),
        detail: dotted(currency, t(`terms.accountType.${type}`), login),
      })}
      value={null}
      onPick={({ id }) => {
        close();
        onPick(id);
      }}
    />
  );
}

export function AccountPicker(props: Props) {
  return (
    <Picker label={t('imports.assign')} close={props.close}>
      {({ search }) => <Accounts {...props} typed={search} />}
    </Picker>
  );
}
