import type { ParsedInput } from '@/domain/calls';
import { decimal } from '@/domain/decimal';
import { lockedOfficeFields, requireUnchanged } from '@/domain/locks';
import { fieldRefusal } from '@/domain/refusal';
import { searchableOffice } from '@/domain/search/tokens';
import { holdBack } from '../approvals/saves';
import type { Handler } from '../calls/context';
import { uniqueKey } from '../database/uniqueKeys';
import { hasTwoAdmins } from './dealers';
import { saveRecord, type RecordKind, type Save } from './save';

export const OFFICES: RecordKind<'offices'> = {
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

export const officeSave = (input: ParsedInput<'saveOffice'>): Save<'offices'> => ({
  async decide(commit, before, isApproved) {
    const { code, name, baseCurrency, approvalAbove: to } = input;
    if (before) requireUnchanged(lockedOfficeFields(before), before, input);
    const from = before?.approvalAbove ?? null;
    if (from === null && to !== null && !(await hasTwoAdmins(commit)))
      throw fieldRefusal('approvalAbove', 'needs-two-admins');

    const content = {
      groupIds: [],
      sources: { live: [], demo: [] },
      ...before,
      code,
      name,
      baseCurrency,
      approvalAbove: to,
      ...searchableOffice(input),
    };
    const isHigher = from !== null && (to === null || decimal(to).gt(from));
    return holdBack(
      content,
      'higher-limit',
      isHigher && !isApproved ? { approvalAbove: from } : {},
    );
  },
});

export const saveOffice: Handler<'saveOffice'> = (context, input) =>
  saveRecord(context, OFFICES, input, officeSave(input));
