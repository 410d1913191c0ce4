import { requireAdmin, requireOffice } from '@/domain/access';
import { lockedGroupFields, requireUnchanged } from '@/domain/locks';
import type { Group } from '@/domain/records/directory';
import { searchable } from '@/domain/search/tokens';
import type { Handler } from '../calls/context';
import type { Work } from '../store/Work';
import { saveRecord, type RecordKind } from './save';

async function relist(work: Work, { id, officeId }: Group, entry: string[]): Promise<void> {
  const { groupIds } = await work.require('offices', officeId);
  work.patch('offices', officeId, {
    groupIds: [...groupIds.filter((other) => other !== id), ...entry],
  });
}

const GROUPS: RecordKind<'groups'> = {
  collection: 'groups',
  subject: 'group',
  officeOf: ({ officeId }) => officeId,
  labelOf: ({ name }) => name,
  async auditedOf({ name, officeId, currency, leverage, marginCallPct, hedging }, work) {
    const { code: office } = await work.require('offices', officeId);
    return { name, office, currency, leverage, marginCallPct, hedging };
  },
  async propagate(work, before, after) {
    if (after && before?.officeId !== after.officeId) {
      if (before) await relist(work, before, []);
      await relist(work, after, [after.id]);
    }
  },
};

export const saveGroup: Handler<'saveGroup'> = (context, input) =>
  saveRecord(context, GROUPS, input, {
    authorise() {
      if (!input.updatedAt) requireAdmin(context.dealer);
      requireOffice(context.dealer, input.officeId);
    },
    async decide(work, before) {
      if (before) requireUnchanged(lockedGroupFields(before), before, input);
      await work.require('offices', input.officeId);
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
