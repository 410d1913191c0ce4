import { router } from 'expo-router';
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

export const mayCreate = (list: DirectoryList, managesOffices: boolean) =>
  managesOffices || list === 'clients' || list === 'accounts';

export function promptToCreate(
  list: PagedList,
  managesOffices: boolean,
  onPress = () => router.push(`/${list}/new`),
): EmptyStateProps {
  const head = { icon: LIST_ICONS[list], title: t(`directory.${list}.none`) };
  if (!mayCreate(list, managesOffices)) return { ...head, body: t('directory.groups.askAdmin') };
  return {
    ...head,
    body: t(`directory.${list}.noneHint`),
    action: { writes: true, label: t(`directory.${list}.add`), onPress },
  };
}
