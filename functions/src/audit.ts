import { isDeepStrictEqual } from 'node:util';
import type { AuditEntry, AuditValue, FieldChange } from '@/domain/records/controls';
import type { Dealer } from '@/domain/records/people';
import { newId } from './database/ids';
import type { Commit } from './database/Commit';

/** A dealer, a trading server, or null for an operator's command. */
export type Actor = Pick<Dealer, 'id' | 'email'> | { id: null; email: null; source: string } | null;

export type AuditedFields = Record<string, AuditValue>;

type Deed = Pick<AuditEntry, 'subject' | 'subjectId' | 'label' | 'officeId' | 'action'> & {
  before?: AuditedFields;
  after?: AuditedFields;
  comment?: string;
};

export function changesBetween(before: AuditedFields, after: AuditedFields): FieldChange[] {
  return Object.keys({ ...before, ...after })
    .map((field) => ({ field, before: before[field] ?? null, after: after[field] ?? null }))
    .filter((change) => !isDeepStrictEqual(change.before, change.after));
}

/** Writes who did what, in the transaction that does it. */
export function audit(commit: Commit, actor: Actor, deed: Deed): void {
  const { before = {}, after = {}, comment = '', ...subject } = deed;
  const id = newId();
  commit.put('auditEntries', id, {
    id,
    ...subject,
    changes: changesBetween(before, after),
    comment,
    dealerId: actor?.id ?? null,
    dealerEmail: actor?.email ?? null,
    ...(actor?.id === null && { source: actor.source }),
    createdAt: commit.now,
    day: commit.today,
  });
}
