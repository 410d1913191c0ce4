import type { Account } from '@/domain/records/directory';
import { useDirectoryList } from '@/hooks/directory/useDirectoryList';
import { useDebounced } from '@/hooks/time/useDebounced';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { PickerField, PickerList } from '../forms/PickerField';
import { Button } from '../ui/Button';

interface Props {
  value: Account | null;
  onChange: (account: Account) => void;
  error?: string;
  /** Makes the account optional. */
  onClear?: () => void;
}

const labelOf = (account: Account) => dotted(account.number, account.clientName);

function Accounts({ search, value, onChange }: Props & { search: string }) {
  return (
    <PickerList
      reading={useDirectoryList('accounts', undefined, useDebounced(search))}
      value={value?.id ?? null}
      onPick={onChange}
      optionOf={(account) => ({
        value: account.id,
        label: labelOf(account),
        detail: dotted(
          account.currency,
          t(`terms.accountType.${account.type}`),
          account.status === 'disabled' && t('terms.accountStatus.disabled'),
        ),
      })}
    />
  );
}

export function AccountField({ value, onChange, error, onClear }: Props) {
  return (
    <>
      <PickerField
        label={t('terms.account')}
        chosen={value ? labelOf(value) : onClear && t('reports.anyAccount')}
        error={error}
      >
        {({ search, close }) => (
          <Accounts
            search={search}
            value={value}
            onChange={(account) => {
              close();
              onChange(account);
            }}
          />
        )}
      </PickerField>
      {value && onClear && (
        <Button kind="link" label={t('reports.clearAccount')} onPress={onClear} />
      )}
    </>
  );
}
