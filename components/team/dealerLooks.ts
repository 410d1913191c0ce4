import { may } from '@/domain/access';
import type { Office } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import { t } from '@/i18n';
import type { BadgeProps } from '../ui/Badge';

export const roleBadge = (dealer: Dealer): BadgeProps => ({
  label: t(`terms.role.${dealer.role}`),
  tone: dealer.role === 'admin' ? 'second' : 'accent',
});

/** What sets a dealer apart in the team: being suspended, or being the one who looks. */
export function statusBadges({ id, active }: Dealer, me: Dealer): BadgeProps[] {
  if (!active) return [{ label: t('directory.dealers.suspended'), tone: 'down' }];
  return id === me.id ? [{ label: t('directory.dealers.you'), tone: 'muted' }] : [];
}

/** The offices that a dealer sees, in words. */
export function reachOf(dealer: Dealer, offices: Office[] = []): string[] {
  if (may(dealer, 'see-all-offices')) return [t('terms.allOffices')];
  if (dealer.officeIds.length === 0) return [t('directory.dealers.noOffice')];
  return offices.filter(({ id }) => dealer.officeIds.includes(id)).map(({ code }) => code);
}
