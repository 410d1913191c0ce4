import { router } from 'expo-router';
import { useInboxCount } from '@/hooks/live/inbox';
import { t } from '@/i18n';
import { IconButton } from '../ui/IconButton';

export function InboxButton() {
  return (
    <IconButton
      look="large"
      icon="inbox"
      label={t('approvals.inbox.title')}
      count={useInboxCount()}
      onPress={() => router.navigate('/inbox')}
    />
  );
}
