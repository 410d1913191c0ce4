import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsAdmin } from '@/hooks/session/useDealer';
import { t } from '@/i18n';

export function NoOffices() {
  if (!useIsAdmin())
    return (
      <EmptyState
        icon="briefcase"
        title={t('status.noOffice.title')}
        body={t('status.noOffice.body')}
      />
    );
  return (
    <EmptyState
      icon="briefcase"
      title={t('status.firstOffice.title')}
      body={t('status.firstOffice.body')}
      action={{
        writes: true,
        label: t('status.firstOffice.action'),
        onPress: () => router.push('/offices/new'),
      }}
    />
  );
}
