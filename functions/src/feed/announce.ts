import type { Account, Group } from '@/domain/records/directory';
import type { Commit } from '../database/Commit';
import { uniqueKey } from '../database/uniqueKeys';
import { readAwaiting, reattribute } from './held';
import { findAccount, groupKeyOf } from './lookup';

// A save only marks the events that waited for it as due. They are booked in commits of their own,
// so that a dealer never waits for a source's totals.

/** Events that name a new account or login count against it from this commit on. */
export async function announceAccount(commit: Commit, { number, source, login }: Account) {
  const keys = [uniqueKey.accountNumber(number)];
  if (source && login) keys.push(uniqueKey.loginInAnySpelling(source, login));
  for (const { id } of await commit.getAll('awaited', keys)) {
    commit.patch('awaited', id, { isDue: true });
    const waiting = await readAwaiting(commit, id);
    await Promise.all(waiting.map((held) => findAccount(commit, held, held.event)));
    for (const held of waiting) await reattribute(commit, held, id);
  }
}

export async function announceGroup(commit: Commit, group: Group): Promise<void> {
  const keys = group.serverGroups?.flatMap((link) => [groupKeyOf(link), groupKeyOf(link, group)]);
  for (const { id } of await commit.getAll('awaited', keys ?? []))
    commit.patch('awaited', id, { isDue: true });
}
