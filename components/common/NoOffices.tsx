import { router } from 'expo-router';
import { useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { EmptyState } from '../ui/EmptyState';

export function NoOffices() {
  if (!useMay('manage-offices'))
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
        onPress: () => router.navigate('/offices/new'),
      }}
    />
  );
}
