import { router } from 'expo-router';
import type { Approval } from '@/domain/records/approvals';
import { useClientName } from '@/hooks/directory/useClientName';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { changeLabel, fieldLabel } from '@/lib/labels/changes';
import { dotted } from '@/lib/labels/format';
import { counterpartLabel } from '@/lib/labels/transfer';
import { changeFigure } from '../transaction/MoneyRow';
import { EntryRow } from '../ui/EntryRow';
import { APPROVAL_LOOKS, askedOf, requestTitle } from './requestLooks';

interface Props {
  approval: Approval;
  /** The account that lists it. */
  accountId?: string;
}

export function ApprovalRow({ approval, accountId }: Props) {
  const { id, request, state, makerEmail, createdAt } = approval;
  const { timeLabel } = useTimeLabels();
  const staffName = useStaffName();
  const money = request.kind === 'money' ? request : undefined;
  const asked = money && askedOf(money, accountId);
  const clientName = useClientName(approval.accountId) ?? money?.clientName ?? '';
  const changes = request.kind === 'save' ? request.changes : [];
  return (
    <EntryRow
      {...APPROVAL_LOOKS[state]}
      title={requestTitle(request)}
      lines={[
        dotted(clientName, asked && counterpartLabel(asked)),
        ...changes.map((change) => `${fieldLabel(change)}: ${changeLabel(change)}`),
        dotted(staffName(makerEmail), timeLabel(createdAt)),
      ]}
      figure={money && asked && changeFigure(asked.change, money.currency)}
      note={t(`approvals.state.${state}`)}
      onPress={() => router.navigate(`/approvals/${id}`)}
    />
  );
}
