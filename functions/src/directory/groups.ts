import { requireOffice, requirePermission } from '@/domain/access';
import { lockedGroupFields, requireUnchanged } from '@/domain/locks';
import type { Group } from '@/domain/records/directory';
import { searchable } from '@/domain/search/tokens';
import type { Handler } from '../calls/context';
import type { Commit } from '../database/Commit';
import { uniqueKey } from '../database/uniqueKeys';
import { saveRecord, type RecordKind } from './save';

async function relist(commit: Commit, { id, officeId }: Group, entry: string[]): Promise<void> {
  const { groupIds } = await commit.require('offices', officeId);
  commit.patch('offices', officeId, {
    groupIds: [...groupIds.filter((other) => other !== id), ...entry],
  });
}

const GROUPS: RecordKind<'groups'> = {
  collection: 'groups',
  subject: 'group',
  officeOf: ({ officeId }) => officeId,
  labelOf: ({ name }) => name,
  async auditedOf({ name, officeId, currency, leverage, marginCallPct, hedging }, commit) {
    const { code: office } = await commit.require('offices', officeId);
    return { name, office, currency, leverage, marginCallPct, hedging };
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

export const saveGroup: Handler<'saveGroup'> = (context, input) =>
  saveRecord(context, GROUPS, input, {
    authorise() {
      if (!input.updatedAt) requirePermission(context.dealer, 'manage-offices');
      requireOffice(context.dealer, input.officeId);
    },
    async decide(commit, before) {
      if (before) requireUnchanged(lockedGroupFields(before), before, input);
      await commit.require('offices', input.officeId);
      const hedging = input.hedging ?? before?.hedging ?? 'both';
      return {
        content: {
          ...input,
          hedging,
          hasHadAccounts: before?.hasHadAccounts ?? false,
          ...searchable(input.name),
        },
      };
    },
  });
