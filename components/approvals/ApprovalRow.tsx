import { router } from 'expo-router';
import type { Tone } from '@/constants/palette';
import type { Approval, ApprovalRequest } from '@/domain/records/approvals';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { changeFigure } from '../transaction/MoneyRow';
import { EntryRow } from '../ui/EntryRow';
import type { FigureProps } from '../ui/Figure';
import type { IconName } from '../ui/Icon';

export const APPROVAL_LOOKS: Record<Approval['state'], { icon: IconName; tone: Tone }> = {
  pending: { icon: 'user-check', tone: 'warning' },
  approved: { icon: 'check', tone: 'up' },
  declined: { icon: 'x', tone: 'down' },
  withdrawn: { icon: 'corner-up-left', tone: 'muted' },
};

export const requestTitle = (request: ApprovalRequest): string =>
  request.kind === 'money'
    ? dotted(t(`terms.entry.${request.order.type}`), request.accountNumber)
    : dotted(t('controls.approval.limit'), request.officeCode);

export const requestFigure = (request: ApprovalRequest): FigureProps =>
  request.kind === 'money'
    ? changeFigure(request.order.change, request.currency)
    : { value: request.to, unit: request.currency, blank: t('controls.approval.noLimit') };

export function ApprovalRow({
  approval: { id, request, state, makerEmail, createdAt },
}: {
  approval: Approval;
}) {
  const { timeLabel } = useTimeLabels();
  return (
    <EntryRow
      {...APPROVAL_LOOKS[state]}
      title={requestTitle(request)}
      lines={[makerEmail, timeLabel(createdAt)]}
      figure={requestFigure(request)}
      note={t(`controls.approval.state.${state}`)}
      onPress={() => router.push(`/approvals/${id}`)}
    />
  );
}
