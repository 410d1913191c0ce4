import { easedTerms } from '@/domain/approvals/terms';
import type { Account } from '@/domain/records/directory';
import type { Commit } from '../database/Commit';
import { hasLimit, joinsGuardedSource } from './limits';
import { holdBack } from './saves';

type Placing = Pick<Account, 'groupId' | 'leverage' | 'source' | 'login'>;

async function termsOf(commit: Commit, { groupId, leverage }: Placing) {
  const group = await commit.require('groups', groupId);
  return { ...group, leverage: leverage ?? group.leverage };
}

/** Easier terms wait, and so does a way onto a guarded server. A new account starts from neither. */
export async function holdBackAccount<Wanted extends Placing>(
  commit: Commit,
  stored: Placing | undefined,
  wanted: Wanted,
) {
  const before = stored ?? { groupId: wanted.groupId, leverage: null, source: null, login: null };
  const [from, to] = await Promise.all([termsOf(commit, before), termsOf(commit, wanted)]);
  const eases = easedTerms(from, to).length > 0 && (await hasLimit(commit, to.officeId));
  const joins =
    wanted.source !== null &&
    wanted.source !== before.source &&
    (await joinsGuardedSource(commit.unlocked, to.officeId, wanted.source));

  return holdBack(wanted, joins ? 'shared-source' : 'easier-terms', {
    ...wanted,
    ...(eases && { groupId: before.groupId, leverage: before.leverage }),
    ...(joins && { source: before.source, login: before.login }),
  });
}
