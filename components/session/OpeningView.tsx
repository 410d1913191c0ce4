import { ActivityIndicator } from 'react-native';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useIsOnline } from '@/hooks/device/useConnection';
import { usePalette } from '@/hooks/appearance/usePalette';
import { t } from '@/i18n';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';

/** Someone is signed in, and the server has yet to say what they may see. */
export function OpeningView() {
  const { tone } = usePalette();
  const signOut = useSignOut();
  return (
    <Page centred>
      {useIsOnline() ? (
        <ActivityIndicator size="large" color={tone.accent} aria-label={t('session.opening')} />
      ) : (
        <EmptyState
          icon="wifi-off"
          title={t('common.connection.noCopy')}
          body={t('common.connection.noCopyHint')}
          action={{ kind: 'outline', label: t('session.signOut'), onPress: signOut }}
        />
      )}
    </Page>
  );
}
