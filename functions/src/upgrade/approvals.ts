import type { Approval, MoneyRequest, SaveRequest } from '@/domain/records/approvals';
import type { Office } from '@/domain/records/directory';
import { Reader } from '../database/Reader';
import type { Server } from '../server';
import { rewriteEach } from './rewriteEach';

interface LimitRequest {
  kind: 'limit';
  officeCode: string;
  currency: string;
  from: string;
  to: string | null;
}

type OldApproval = Pick<Approval, 'createdAt'> & {
  officeId: string;
  accountId: string;
  request: Omit<MoneyRequest, 'accountType'> | LimitRequest;
};

function limitAsSave(old: LimitRequest, askedAt: string, office: Office): SaveRequest {
  const stillApplies = office.approvalAbove === old.from && office.baseCurrency === old.currency;
  return {
    kind: 'save',
    collection: 'offices',
    recordId: office.id,
    label: old.officeCode,
    updatedAt: stillApplies ? office.updatedAt : askedAt,
    fields: { approvalAbove: old.to },
    changes: [{ field: 'approvalAbove', before: old.from, after: old.to }],
  };
}

async function upgraded(reader: Reader, old: OldApproval): Promise<Partial<Approval>> {
  const { request } = old;
  if (request.kind === 'limit') {
    const office = await reader.require('offices', old.officeId);
    return { cause: 'higher-limit', request: limitAsSave(request, old.createdAt, office) };
  }
  const accountType = (await reader.get('accounts', old.accountId))?.type ?? 'live';
  return { cause: 'over-limit', request: { ...request, accountType } };
}

/** Before format 3, a change of limit was a kind of request of its own, and dealers had no names. */
export async function upgradeApprovals(server: Server): Promise<void> {
  const reader = new Reader(server);
  await rewriteEach(server, 'approvals', async (stored: Approval | OldApproval) =>
    'cause' in stored ? undefined : { ...(await upgraded(reader, stored)), isUnread: false },
  );
  await rewriteEach(server, 'groups', ({ stopOutPct = null }) => ({ stopOutPct }));
  await rewriteEach(server, 'dealers', ({ name = null, formerEmails = [] }) => ({
    name,
    formerEmails,
  }));
}
