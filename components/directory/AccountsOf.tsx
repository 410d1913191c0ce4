import { router } from 'expo-router';
import { useDirectoryList } from '@/hooks/directory/useDirectoryList';
import { t } from '@/i18n';
import { RelatedRows } from '../common/RelatedRows';
import type { ButtonProps } from '../ui/Button';
import { AccountRow } from './rows';

interface Props {
  officeId: string;
  owner: { clientId: string } | { groupId: string };
}

export const addAccountTo = (owner: Props['owner']): ButtonProps => ({
  label: t('directory.accounts.add'),
  needs: 'edit-records',
  onPress: () => router.navigate({ pathname: '/accounts/new', params: owner }),
});

export function AccountsOf({ officeId, owner }: Props) {
  return (
    <RelatedRows
      title={t('directory.accounts.title')}
      none={t('directory.accounts.none')}
      reading={useDirectoryList('accounts', { officeId, ...owner })}
      add={addAccountTo(owner)}
    >
      {(account) => <AccountRow record={account} />}
    </RelatedRows>
  );
}
