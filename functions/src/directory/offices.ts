import { decimal } from '@/domain/decimal';
import { lockedOfficeFields, requireUnchanged } from '@/domain/locks';
import type { ApprovalRequest } from '@/domain/records/approvals';
import { fieldRefusal, Refusal } from '@/domain/refusal';
import { searchable } from '@/domain/search/tokens';
import { requestApproval } from '../approvals/request';
import type { Actor } from '../audit';
import type { Handler } from '../calls/context';
import { uniqueKey } from '../database/uniqueKeys';
import type { Commit } from '../database/Commit';
import { hasTwoAdmins } from './dealers';
import { saveRecord, writeRecord, type RecordKind } from './save';

const OFFICES: RecordKind<'offices'> = {
  collection: 'offices',
  subject: 'office',
  officeOf: ({ id }) => id,
  labelOf: ({ code }) => code,
  auditedOf: ({ code, name, baseCurrency, approvalAbove }) => ({
    code,
    name,
    baseCurrency,
    approvalAbove,
  }),
  claimsOf: ({ code }) => [
    { key: uniqueKey.officeCode(code), field: 'code', refusal: 'code-taken' },
  ],
  async propagate(commit, before, after) {
    if (before || !after) return;
    const listed = (await commit.get('meta', 'offices'))?.officeIds ?? [];
    commit.put('meta', 'offices', { officeIds: [...listed, after.id] });
  },
};

export const saveOffice: Handler<'saveOffice'> = (context, input) =>
  saveRecord<'offices', { approvalId?: string }>(context, OFFICES, input, {
    async decide(commit, before) {
      const { id, code, name, baseCurrency, approvalAbove: to } = input;
      if (before) requireUnchanged(lockedOfficeFields(before), before, input);
      const from = before?.approvalAbove ?? null;
      if (from === null && to !== null && !(await hasTwoAdmins(commit)))
        throw fieldRefusal('approvalAbove', 'needs-two-admins');

      const content = {
        code,
        name,
        baseCurrency,
        approvalAbove: to,
        groupIds: before?.groupIds ?? [],
        sources: before?.sources ?? { live: [], demo: [] },
        ...searchable(`${code} ${name}`, [name]),
      };
      if (from === null || (to !== null && decimal(to).lte(from))) return { content };

      const request = {
        kind: 'limit',
        officeCode: code,
        currency: baseCurrency,
        from,
        to,
      } as const;
      const approvalId = await requestApproval(commit, context.dealer, {
        officeId: id,
        accountId: null,
        request,
      });
      return { content: { ...content, approvalAbove: from }, approvalId };
    },
  });

export async function applyApprovedLimit(
  commit: Commit,
  approver: Actor,
  officeId: string,
  request: Extract<ApprovalRequest, { kind: 'limit' }>,
): Promise<void> {
  const office = await commit.require('offices', officeId);
  if (office.approvalAbove !== request.from || office.baseCurrency !== request.currency)
    throw new Refusal('changed-by-someone-else');
  await writeRecord(commit, approver, OFFICES, officeId, { ...office, approvalAbove: request.to });
}
