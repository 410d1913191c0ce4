import { router } from 'expo-router';
import { useCanWrite } from '@/hooks/device/useConnection';
import { useLiveList } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

const importAccounts = () => router.navigate('/imports/accounts');

export function ImportAccountsButton() {
  return (
    <IconButton
      icon="upload"
      label={t('imports.accounts.title')}
      disabled={!useCanWrite()}
      onPress={importAccounts}
    />
  );
}

/** Stands until the brokerage has its first client. */
export function ImportOffer() {
  const isEmpty = useLiveList({ from: 'clients', limit: 1 }).data?.length === 0;
  return (
    isEmpty && (
      <Notice tone="accent" icon="upload" text={t('imports.offer')} onPress={importAccounts} />
    )
  );
}

export function PostManyButton() {
  return (
    <Button
      writes
      needs="post"
      kind="outline"
      label={t('imports.postings.title')}
      onPress={() => router.navigate('/imports/postings')}
    />
  );
}
