import { isDeepStrictEqual } from 'node:util';
import { requireOffice, requirePermission } from '@/domain/access';
import { easedTerms } from '@/domain/approvals/terms';
import type { ParsedInput } from '@/domain/calls';
import { decimal } from '@/domain/decimal';
import { groupBy, unique } from '@/domain/lists';
import { lockedGroupFields, requireUnchanged } from '@/domain/locks';
import type { Group, ServerGroup } from '@/domain/records/directory';
import { fieldRefusal } from '@/domain/refusal';
import { searchable } from '@/domain/search/tokens';
import { serverGroupsBeyond, serverGroupText } from '@/domain/serverGroups';
import { hasLimit, joinsGuardedSource } from '../approvals/limits';
import { holdBack } from '../approvals/saves';
import type { Handler } from '../calls/context';
import type { Commit } from '../database/Commit';
import { uniqueKey, type Claim } from '../database/uniqueKeys';
import { announceGroup } from '../feed/announce';
import { applyDue, readDue } from '../feed/arrivals';
import { noteLeverageChange } from '../outbox/groupLeverage';
import { saveRecord, type Content, type RecordKind, type Save } from './save';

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
  async auditedOf(group, commit) {
    const { name, currency, leverage, marginCallPct, stopOutPct = null, hedging } = group;
    const { code: office } = await commit.require('offices', group.officeId);
    const links = group.serverGroups?.map(serverGroupText);
    const serverGroups = links?.length ? links : null;
    return { name, office, currency, leverage, marginCallPct, stopOutPct, hedging, serverGroups };
  },
  claimsOf: ({ officeId, name, serverGroups = [] }) => [
    { key: uniqueKey.groupName(officeId, name), field: 'name', refusal: 'name-taken' },
    ...serverGroups.map((link): Claim => ({
      key: uniqueKey.serverGroup(link),
      field: 'serverGroups',
      refusal: 'name-taken',
    })),
  ],
  async propagate(commit, before, after, actor) {
    if (!after) return;
    await announceGroup(commit, after);
    if (actor?.id && before?.hasHadAccounts && before.leverage !== after.leverage)
      await noteLeverageChange(commit, after.id, actor.id);
    if (before?.officeId !== after.officeId) {
      if (before) await relist(commit, before, []);
      await relist(commit, after, [after.id]);
    }
  },
};

/** A link brings accounts onto its source, so it waits where the first of them would. */
async function guardedLinksOf(
  commit: Commit,
  before: Group | undefined,
  wanted: Content<'groups'>,
) {
  const known = before?.officeId === wanted.officeId ? before.serverGroups : [];
  const added = serverGroupsBeyond(wanted.serverGroups, known);
  const guarded: ServerGroup[] = [];
  for (const [source, links] of groupBy(added, (link) => link.source))
    if (await joinsGuardedSource(commit.unlocked, wanted.officeId, source)) guarded.push(...links);
  return guarded;
}

export const groupSave = ({
  serverGroups,
  ...input
}: ParsedInput<'saveGroup'>): Save<'groups'> => ({
  async authorise(commit, dealer) {
    if (!input.updatedAt) requirePermission(dealer, 'manage-offices');
    requireOffice(dealer, input.officeId);
    const stored = await commit.get('groups', input.id);
    if (serverGroups === undefined || stored?.updatedAt !== input.updatedAt) return;
    // Links decide which office sees a server's clients.
    if (!isDeepStrictEqual(serverGroups ?? [], stored.serverGroups ?? []))
      requirePermission(dealer, 'manage-offices');
  },
  async decide(commit, before, isApproved) {
    if (before) requireUnchanged(lockedGroupFields(before), before, input);
    const isGuarded =
      (await hasLimit(commit, input.officeId)) ||
      (before && (await hasLimit(commit, before.officeId)));
    const { stopOutPct = before?.stopOutPct ?? null } = input;
    if (stopOutPct !== null && decimal(stopOutPct).gt(input.marginCallPct))
      throw fieldRefusal('stopOutPct', 'stop-out-level');

    const links = serverGroups === undefined ? before?.serverGroups : serverGroups;
    const content = {
      ...input,
      ...((links?.length || before?.serverGroups) && { serverGroups: links ?? [] }),
      stopOutPct,
      hedging: input.hedging ?? before?.hedging ?? 'both',
      hasHadAccounts: before?.hasHadAccounts ?? false,
      ...searchable(input.name),
    };
    if (isApproved) return { content };
    const eased = before && isGuarded ? easedTerms(before, content) : [];
    const meanwhile = Object.fromEntries(eased.map((term) => [term, before?.[term]]));
    const guarded = await guardedLinksOf(commit, before, content);
    if (guarded.length === 0) return holdBack(content, 'easier-terms', meanwhile);
    const allowed = serverGroupsBeyond(content.serverGroups, guarded);
    return holdBack(content, 'shared-source', { ...meanwhile, serverGroups: allowed });
  },
});

export const saveGroup: Handler<'saveGroup'> = async (context, input) => {
  const saved = await saveRecord(context, GROUPS, input, groupSave(input));
  const sources = unique(input.serverGroups?.map(({ source }) => source) ?? []);
  const due = await Promise.all(sources.map((source) => readDue(context, source)));
  await applyDue(context, due.flat());
  return saved;
};
