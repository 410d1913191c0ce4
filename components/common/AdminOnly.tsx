import type { ReactNode } from 'react';
import { useIsAdmin } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { EmptyState } from '../ui/EmptyState';
import { PushedScreen } from './Screen';

/** For a dealer who follows a link, or is demoted with the screen open. The server refuses them anyway. */
export function AdminOnly({ children }: { children: ReactNode }) {
  if (useIsAdmin()) return children;
  return (
    <PushedScreen title={t('common.gone')}>
      <EmptyState icon="lock" title={t('common.adminOnly')} />
    </PushedScreen>
  );
}
