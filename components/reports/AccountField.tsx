import type { Account } from '@/domain/records/directory';
import { useDirectoryList } from '@/hooks/directory/useDirectoryList';
import { usePagedList } from '@/hooks/queries/usePagedList';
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

/** A deleted account keeps its history, so a search finds those too, after the others. */
function Accounts({ search: typed, value, onChange }: Props & { search: string }) {
  const search = useDebounced(typed);
  const existing = useDirectoryList('accounts', undefined, search);
  const enabled = search.trim() !== '' && existing.data !== undefined && !existing.hasMore;
  const deleted = usePagedList(
    { from: 'deletedAccounts', orderBy: [['sortKey', 'asc']] },
    { search, enabled },
  );
  const isDeleted = (id: string) => deleted.data?.some((account) => account.id === id);
  const reading = deleted.data?.length
    ? {
        ...deleted,
        data: [...(existing.data ?? []).filter(({ id }) => !isDeleted(id)), ...deleted.data],
      }
    : existing;
  return (
    <PickerList
      reading={reading}
      value={value?.id ?? null}
      onPick={onChange}
      optionOf={(account) => ({
        value: account.id,
        label: labelOf(account),
        detail: dotted(
          account.currency,
          t(`terms.accountType.${account.type}`),
          isDeleted(account.id)
            ? t('account.deleted')
            : account.status === 'disabled' && t('terms.accountStatus.disabled'),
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
