import type { z } from 'zod';
import type { Permission } from '@/domain/access';
import { CALLS, type ParsedInput } from '@/domain/calls';
import type { CallDefinition } from '@/domain/calls/define';
import type { PostingResult } from '@/domain/calls/postings';
import type {
  Approval,
  ApprovalRequest,
  MoneyRequest,
  SaveRequest,
} from '@/domain/records/approvals';
import type { Dealer } from '@/domain/records/people';
import { mustExist, Refusal } from '@/domain/refusal';
import { parseOrRefuse } from '@/domain/schemas/parse';
import type { Commit } from '../database/Commit';
import { ACCOUNTS } from '../directory/accountKind';
import { accountSave } from '../directory/accounts';
import { DEALERS, dealerSave } from '../directory/dealers';
import { GROUPS, groupSave } from '../directory/groups';
import { OFFICES, officeSave } from '../directory/offices';
import { writeRecord, type RecordKind, type Save } from '../directory/save';
import { bookOrder, checkOrder } from '../postings/orders';
import { requireUnreversed } from '../postings/reverse';

// Each kind of request is one case of `permissionFor` and one of `carryOut`.

interface Approving {
  commit: Commit;
  approval: Approval;
  maker: Dealer;
  approver: Dealer;
  acknowledgeRisk: ParsedInput<'decideApproval'>['acknowledgeRisk'];
}

/** Runs the call's own decision again, on the stored record with the fields that waited. */
const approvedSave = <Name extends SaveRequest['collection'], Schema extends z.ZodType>(
  { permission, input }: CallDefinition<Schema, unknown>,
  kind: RecordKind<Name>,
  saveOf: (input: z.output<Schema>) => Save<Name>,
) => ({
  permission,
  async apply(commit: Commit, approver: Dealer, { recordId, updatedAt, fields }: SaveRequest) {
    const before = await commit.require(kind.collection, recordId);
    if (before.updatedAt !== updatedAt) throw new Refusal('changed-by-someone-else');
    const save = saveOf(parseOrRefuse(input, { ...before, ...fields }));
    const { content } = await save.decide(commit, before, true);
    await writeRecord(commit, approver, kind, recordId, content);
  },
});

const SAVES = {
  offices: approvedSave(CALLS.saveOffice, OFFICES, officeSave),
  groups: approvedSave(CALLS.saveGroup, GROUPS, groupSave),
  accounts: approvedSave(CALLS.saveAccount, ACCOUNTS, accountSave),
  dealers: approvedSave(CALLS.saveDealer, DEALERS, dealerSave),
} satisfies Record<SaveRequest['collection'], unknown>;

/** What its maker must still be allowed when it is approved. */
export function permissionFor(request: ApprovalRequest): Permission {
  switch (request.kind) {
    case 'money':
      if (request.order.reversesId) return 'reverse';
      return request.order.bookOnly || request.order.writesOff ? 'reconcile' : 'post';
    case 'save':
      return SAVES[request.collection].permission;
    case 'import':
      return 'manage-offices';
  }
}

async function bookApproved(
  { commit, approval, maker, approver, acknowledgeRisk }: Approving,
  { order, clientId }: MoneyRequest,
): Promise<PostingResult> {
  if (order.reversesId) await requireUnreversed(commit, order.reversesId);
  const account = await commit.require('accounts', mustExist(approval.accountId));
  // Format 2 let the client change under a request. The approver was shown one, and must not pay another.
  if (account.clientId !== clientId) throw new Refusal('changed-by-someone-else');
  await checkOrder(commit, account, order, acknowledgeRisk);
  return bookOrder(commit, account, order, maker, approver.email);
}

/** Does what was asked, with every check made again. */
export async function carryOut(approving: Approving): Promise<PostingResult> {
  const { commit, approval, approver } = approving;
  const { id, request } = approval;
  switch (request.kind) {
    case 'money':
      return bookApproved(approving, request);
    case 'save':
      await SAVES[request.collection].apply(commit, approver, request);
      break;
    case 'import':
    // Closing the request has let its job run.
  }
  return { outcome: 'posted', id, balance: null, credit: null };
}
