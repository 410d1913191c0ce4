import { router } from 'expo-router';
import type { Approval } from '@/domain/records/approvals';
import { useClientName } from '@/hooks/directory/useClientName';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { changeLabel, fieldLabel } from '@/lib/labels/changes';
import { dotted } from '@/lib/labels/format';
import { changeFigure } from '../transaction/MoneyRow';
import { EntryRow } from '../ui/EntryRow';
import { APPROVAL_LOOKS, requestTitle } from './requestLooks';

export function ApprovalRow({ approval }: { approval: Approval }) {
  const { id, request, state, makerEmail, createdAt } = approval;
  const { timeLabel } = useTimeLabels();
  const staffName = useStaffName();
  const money = request.kind === 'money' ? request : undefined;
  const clientName = useClientName(approval.accountId) ?? money?.clientName ?? '';
  const changes = request.kind === 'save' ? request.changes : [];
  return (
    <EntryRow
      {...APPROVAL_LOOKS[state]}
      title={requestTitle(request)}
      lines={[
        clientName,
        ...changes.map((change) => `${fieldLabel(change)}: ${changeLabel(change)}`),
        dotted(staffName(makerEmail), timeLabel(createdAt)),
      ]}
      figure={money && changeFigure(money.order.change, money.currency)}
      note={t(`approvals.state.${state}`)}
      onPress={() => router.push(`/approvals/${id}`)}
    />
  );
}
