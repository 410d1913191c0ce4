import type { ReactNode } from 'react';
import { may, type Permission } from '@/domain/access';
import { useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { EmptyState } from '../ui/EmptyState';
import { PushedScreen } from './Screen';

/** For a dealer who follows a link, or is demoted with the screen open. The server refuses them anyway. */
export function Permitted({ to, children }: { to: Permission; children: ReactNode }) {
  if (useMay(to)) return children;
  return (
    <PushedScreen title={t('common.gone')}>
      <EmptyState
        icon="lock"
        title={t(may({ role: 'dealer' }, to) ? 'common.notForViewers' : 'common.adminOnly')}
      />
    </PushedScreen>
  );
}
