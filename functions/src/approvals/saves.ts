import { keysOf, recordOf } from '@/domain/lists';
import type { ApprovalCause, SaveRequest } from '@/domain/records/approvals';
import type { Collections } from '@/domain/records/collections';
import type { Dealer } from '@/domain/records/people';
import { changesBetween } from '../audit';
import type { Commit } from '../database/Commit';
import { moveClaims } from '../database/uniqueKeys';
import type { RecordKind, RecordName } from '../directory/save';
import { requestApproval } from './request';

/** The part of a save that needs a second person. */
export interface HeldBack extends Pick<SaveRequest, 'fields'> {
  cause: ApprovalCause;
}

/** Splits what was asked for. `meanwhile` has the values that stand until it is approved. */
export function holdBack<Wanted extends object>(
  wanted: Wanted,
  cause: ApprovalCause,
  meanwhile: Partial<NoInfer<Wanted>>,
): { content: Wanted; held?: HeldBack } {
  const names = keysOf(meanwhile).filter((name) => meanwhile[name] !== wanted[name]);
  if (names.length === 0) return { content: wanted };
  const fields = recordOf(names, (name) => wanted[name]) as HeldBack['fields'];
  return { content: { ...wanted, ...meanwhile }, held: { cause, fields } };
}

/** Asks for what was held back from a record that has just been saved. */
export async function requestRest<Name extends RecordName>(
  commit: Commit,
  maker: Dealer,
  kind: RecordKind<Name>,
  saved: Collections[Name],
  { cause, fields }: HeldBack,
): Promise<string> {
  const { id: recordId, updatedAt } = saved;
  const wanted = { ...saved, ...fields };
  // Taken and given back, so that the maker hears of a value in use, and not the approver.
  const [has = [], wants = []] = [saved, wanted].map((record) => kind.claimsOf?.(record));
  await moveClaims(commit, recordId, has, wants);
  await moveClaims(commit, recordId, wants, has);

  const collection = kind.collection as SaveRequest['collection'];
  const label = kind.labelOf(saved);
  const changes = changesBetween(
    await kind.auditedOf(saved, commit),
    await kind.auditedOf(wanted, commit),
  );
  return requestApproval(commit, maker, [recordId, updatedAt, fields], {
    officeId: kind.officeOf(saved),
    accountId: collection === 'accounts' ? recordId : null,
    cause,
    request: { kind: 'save', collection, recordId, label, updatedAt, fields, changes },
  });
}
