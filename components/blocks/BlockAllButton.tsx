import { router } from 'expo-router';
import type { Client } from '@/domain/records/directory';
import { t } from '@/i18n';
import { Button } from '../ui/Button';

export function BlockAllButton({ client: { id, accounts } }: { client: Client }) {
  if (accounts.length === 0) return null;
  return (
    <Button
      writes
      compact
      kind="outline"
      needs="edit-records"
      label={t('serverLink.blocks.all')}
      onPress={() => router.navigate(`/clients/${id}/block`)}
    />
  );
}
