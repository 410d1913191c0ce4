import type { ClientAccount } from '@/domain/calls/lookups';
import { isInCall } from '@/domain/valuation/account';
import { t } from '@/i18n';
import type { BadgeProps } from '../ui/Badge';

/** Whatever is out of the ordinary, among the facts that are given of an account. */
export function accountBadges(account: Partial<ClientAccount>): BadgeProps[] {
  const { type, status, blocks = [], marginState = 'safe', isDeleted } = account;
  const badges: BadgeProps[] = [];
  if (marginState !== 'safe') {
    const tone = isInCall(marginState) ? 'down' : 'warning';
    badges.push({ label: t(`terms.marginState.${marginState}`), tone });
  }
  if (type === 'demo') badges.push({ label: t('terms.accountType.demo'), tone: 'second' });
  if (isDeleted) return [...badges, { label: t('account.deleted'), tone: 'muted' }];
  if (status === 'disabled')
    badges.push({ label: t('terms.accountStatus.disabled'), tone: 'down' });
  for (const block of blocks) badges.push({ label: t(`account.block.${block}`), tone: 'warning' });
  return badges;
}
