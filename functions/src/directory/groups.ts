import { requireOffice, requirePermission } from '@/domain/access';
import { easedTerms } from '@/domain/approvals/terms';
import type { ParsedInput } from '@/domain/calls';
import { decimal } from '@/domain/decimal';
import { lockedGroupFields, requireUnchanged } from '@/domain/locks';
import type { Group } from '@/domain/records/directory';
import { fieldRefusal } from '@/domain/refusal';
import { searchable } from '@/domain/search/tokens';
import { hasLimit } from '../approvals/limits';
import { holdBack } from '../approvals/saves';
import type { Handler } from '../calls/context';
import type { Commit } from '../database/Commit';
import { uniqueKey } from '../database/uniqueKeys';
import { saveRecord, type RecordKind, type Save } from './save';

async function relist(commit: Commit, { id, officeId }: Group, entry: string[]): Promise<void> {
  const { groupIds } = await commit.require('offices', officeId);
  commit.patch('offices', officeId, {
    groupIds: [...groupIds.filter((other) => other !== id), ...entry],
  });
}

export const GROUPS: RecordKind<'groups'> = {
  collection: 'groups',
  subject: 'group',
  officeOf: ({ officeId }) => officeId,
  labelOf: ({ name }) => name,
  async auditedOf(
    { name, officeId, currency, leverage, marginCallPct, stopOutPct = null, hedging },
    commit,
  ) {
    const { code: office } = await commit.require('offices', officeId);
    return { name, office, currency, leverage, marginCallPct, stopOutPct, hedging };
  },
  claimsOf: ({ officeId, name }) => [
    { key: uniqueKey.groupName(officeId, name), field: 'name', refusal: 'name-taken' },
  ],
  async propagate(commit, before, after) {
    if (after && before?.officeId !== after.officeId) {
      if (before) await relist(commit, before, []);
      await relist(commit, after, [after.id]);
    }
  },
};

export const groupSave = (input: ParsedInput<'saveGroup'>): Save<'groups'> => ({
  authorise(_commit, dealer) {
    if (!input.updatedAt) requirePermission(dealer, 'manage-offices');
    requireOffice(dealer, input.officeId);
  },
  async decide(commit, before, isApproved) {
    if (before) requireUnchanged(lockedGroupFields(before), before, input);
    const isGuarded =
      (await hasLimit(commit, input.officeId)) ||
      (before && (await hasLimit(commit, before.officeId)));
    const { stopOutPct = before?.stopOutPct ?? null } = input;
    if (stopOutPct !== null && decimal(stopOutPct).gt(input.marginCallPct))
      throw fieldRefusal('stopOutPct', 'stop-out-level');

    const content = {
      ...input,
      stopOutPct,
      hedging: input.hedging ?? before?.hedging ?? 'both',
      hasHadAccounts: before?.hasHadAccounts ?? false,
      ...searchable(input.name),
    };
    if (!before || !isGuarded || isApproved) return { content };
    const meanwhile = easedTerms(before, content).map((term) => [term, before[term]] as const);
    return holdBack(content, 'easier-terms', Object.fromEntries(meanwhile));
  },
});

export const saveGroup: Handler<'saveGroup'> = (context, input) =>
  saveRecord(context, GROUPS, input, groupSave(input));
