import type { Tone } from '@/constants/palette';
import { NO_FUNDS, subtractFunds } from '@/domain/ledger/funds';
import type {
  Approval,
  ApprovalRequest,
  MoneyRequest,
  SaveRequest,
} from '@/domain/records/approvals';
import type { Announcement } from '@/hooks/device/useAnnounce';
import { t } from '@/i18n';
import { jobRowsLabel } from '@/lib/imports/labels';
import { dotted } from '@/lib/labels/format';
import type { BadgeProps } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

export const APPROVAL_LOOKS: Record<Approval['state'], { icon: IconName; tone: Tone }> = {
  pending: { icon: 'user-check', tone: 'warning' },
  approved: { icon: 'check', tone: 'up' },
  declined: { icon: 'x', tone: 'down' },
  withdrawn: { icon: 'slash', tone: 'muted' },
  lapsed: { icon: 'slash', tone: 'muted' },
};

export const RECORD_WORDS: Record<SaveRequest['collection'], string> = {
  offices: t('terms.office'),
  groups: t('terms.group'),
  accounts: t('terms.account'),
  dealers: t('terms.dealer'),
};

export const stateBadge = ({ state }: Approval): BadgeProps => ({
  label: t(`approvals.state.${state}`),
  tone: APPROVAL_LOOKS[state].tone,
});

export function requestTitle(request: ApprovalRequest): string {
  switch (request.kind) {
    case 'money':
      return dotted(t(`terms.entry.${request.order.type}`), request.accountNumber);
    case 'save':
      return dotted(RECORD_WORDS[request.collection], request.label);
    case 'import':
      return t('imports.accounts.run', { rows: jobRowsLabel('accounts', request.total) });
  }
}

/** A transfer as its receiving account sees it. It keeps the paying currency, having no rate yet. */
export function askedOf({ order, accountNumber }: MoneyRequest, accountId: string | undefined) {
  const { change, counterpart } = order;
  if (!counterpart || counterpart.accountId !== accountId) return order;
  return { change: subtractFunds(NO_FUNDS, change), counterpart: { accountNumber } };
}

export const nothingDoneLabel = ({ request }: Approval): string =>
  t(`approvals.nothingDone.${request.kind === 'money' ? 'money' : 'other'}`);

/** How a request ended, as a toast. */
export function endingOf(approval: Approval): [Announcement, string, string] {
  const { state, request, decision } = approval;
  const isApproved = state === 'approved';
  return [
    isApproved ? 'success' : state === 'declined' ? 'error' : 'neutral',
    t(`approvals.state.${state}`),
    dotted(requestTitle(request), decision?.comment, !isApproved && nothingDoneLabel(approval)),
  ];
}
