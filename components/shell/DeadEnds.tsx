import { router, type ErrorBoundaryProps } from 'expo-router';
import { recoverFromCrash } from '@/hooks/session/transitions';
import { t } from '@/i18n';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';

export function CrashView({ retry }: ErrorBoundaryProps) {
  const goHome = () => {
    recoverFromCrash();
    router.replace('/');
    void retry();
  };
  return (
    <Page centred>
      <EmptyState
        icon="alert-octagon"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
        action={{ label: t('common.crash.action'), onPress: goHome }}
      />
    </Page>
  );
}

export function NotFoundView() {
  return (
    <Page centred>
      <EmptyState
        icon="compass"
        title={t('common.notFound.title')}
        body={t('common.notFound.body')}
        action={{ label: t('common.crash.action'), onPress: () => router.replace('/') }}
      />
    </Page>
  );
}

export function UnconfiguredView({ missing }: { missing: string[] }) {
  return (
    <Page centred>
      <EmptyState
        icon="tool"
        title={t('common.unconfigured.title')}
        body={t('common.unconfigured.body', { names: missing.join(', ') })}
      />
    </Page>
  );
}
