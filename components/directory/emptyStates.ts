import { router } from 'expo-router';
import { may, type Permission } from '@/domain/access';
import type { Dealer } from '@/domain/records/people';
import { t } from '@/i18n';
import type { DirectoryList, PagedList } from '@/lib/lists/directory';
import type { EmptyStateProps } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';

export const LIST_ICONS: Record<DirectoryList, IconName> = {
  offices: 'briefcase',
  groups: 'layers',
  clients: 'user',
  accounts: 'credit-card',
};

export const permissionToCreate = (list: DirectoryList): Permission =>
  list === 'clients' || list === 'accounts' ? 'edit-records' : 'manage-offices';

export function promptToCreate(
  list: PagedList,
  dealer: Dealer,
  onPress = () => router.navigate(`/${list}/new`),
): EmptyStateProps {
  const head = { icon: LIST_ICONS[list], title: t(`directory.${list}.none`) };
  if (!may(dealer, 'edit-records')) return head;
  if (!may(dealer, permissionToCreate(list)))
    return { ...head, body: t('directory.groups.askAdmin') };
  return {
    ...head,
    body: t(`directory.${list}.noneHint`),
    action: { writes: true, label: t(`directory.${list}.add`), onPress },
  };
}
