import { isDeepStrictEqual } from 'node:util';
import { requireOffice } from '@/domain/access';
import type { Saved } from '@/domain/calls/directory';
import { ascending, isPresent } from '@/domain/lists';
import type { Collections } from '@/domain/records/collections';
import type { AuditSubject } from '@/domain/records/controls';
import type { Editable } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import { mustExist, Refusal } from '@/domain/refusal';
import { nextUpdatedAt, type Instant } from '@/domain/time';
import { lapseRequests } from '../approvals/request';
import { requestRest, type HeldBack } from '../approvals/saves';
import { audit, type Actor, type AuditedFields } from '../audit';
import type { CallContext } from '../calls/context';
import { derivedId } from '../database/ids';
import { moveClaims, type Claim } from '../database/uniqueKeys';
import { Commit } from '../database/Commit';

export type RecordName = 'offices' | 'groups' | 'clients' | 'accounts' | 'dealers';
export type Content<Name extends RecordName> = Omit<Collections[Name], keyof Editable>;

/** What the save path needs to know of one kind of record. */
export interface RecordKind<Name extends RecordName, Row = Collections[Name]> {
  collection: Name;
  subject: AuditSubject;
  /** Null where only administrators may touch it. */
  officeOf: (record: Row) => string | null;
  labelOf: (record: Row) => string;
  /** The fields that people set, as the audit trail shows them. */
  auditedOf: (record: Row, commit: Commit) => AuditedFields | Promise<AuditedFields>;
  claimsOf?: (record: Row) => Claim[];
  /** Keeps other documents in step with a create, an edit or a delete. */
  propagate?: (
    commit: Commit,
    before: Row | undefined,
    after: Row | undefined,
    actor: Actor,
  ) => Promise<void>;
}

async function applyChange<Name extends RecordName>(
  commit: Commit,
  actor: Actor,
  kind: RecordKind<Name>,
  before: Collections[Name] | undefined,
  after: Collections[Name] | undefined,
): Promise<void> {
  const record = mustExist(after ?? before);
  const claimsOf = (row: typeof before) => (row && kind.claimsOf?.(row)) ?? [];
  await moveClaims(commit, record.id, claimsOf(before), claimsOf(after));
  if (after) commit.put(kind.collection, record.id, after);
  else commit.remove(kind.collection, record.id);
  await kind.propagate?.(commit, before, after, actor);
  if (before) await lapseRequests(commit, actor, record.id);

  audit(commit, actor, {
    subject: kind.subject,
    subjectId: record.id,
    label: kind.labelOf(record),
    officeId: kind.officeOf(record),
    action: !before ? 'create' : after ? 'edit' : 'delete',
    before: before && (await kind.auditedOf(before, commit)),
    after: after && (await kind.auditedOf(after, commit)),
  });
}

/**
 * Writes a record with its unique keys, its consequences and its audit entry, unless it is already
 * stored just so. Checks no rights.
 */
export async function writeRecord<Name extends RecordName>(
  commit: Commit,
  actor: Actor,
  kind: RecordKind<Name>,
  id: string,
  content: Content<Name>,
): Promise<Collections[Name]> {
  const before = await commit.get(kind.collection, id);
  const updatedAt = nextUpdatedAt(before?.updatedAt, commit.nowMs);
  const after = {
    ...content,
    id,
    createdAt: before?.createdAt ?? updatedAt,
    updatedAt,
  } as Collections[Name];
  if (before && isDeepStrictEqual({ ...before, updatedAt }, after)) return before;
  await applyChange(commit, actor, kind, before, after);
  return after;
}

function requireRecord<Name extends RecordName>(
  dealer: Dealer,
  kind: RecordKind<Name>,
  record: Collections[Name],
): void {
  const officeId = kind.officeOf(record);
  if (officeId !== null) requireOffice(dealer, officeId);
}

export interface Save<Name extends RecordName, Extra = object> {
  /** Refuses a caller who may not write what the input names. */
  authorise?: (commit: Commit, dealer: Dealer) => Promise<void> | void;
  /**
   * The record's new content, what is held back from it unless `isApproved`, and what the caller
   * is told beside `id` and `updatedAt`.
   */
  decide: (
    commit: Commit,
    before: Collections[Name] | undefined,
    isApproved: boolean,
  ) => Promise<{ content: Content<Name>; held?: HeldBack } & Extra>;
}

/** It is stored, so it must not change when a schema reorders its fields or gains an optional one. */
const digestOf = (input: object) =>
  derivedId(
    Object.entries(input)
      .filter(([, value]) => isPresent(value))
      .sort(([a], [b]) => ascending(a, b)),
  );

/** The one save path: rights, then a retried create or the `updatedAt` check, then the write. */
export function saveRecord<Name extends RecordName, Extra extends object = object>(
  context: CallContext,
  kind: RecordKind<Name>,
  input: { id: string; updatedAt?: Instant | null },
  { authorise, decide }: Save<Name, Extra>,
): Promise<Saved & Omit<Extra, 'content' | 'held'>> {
  type Result = Saved & Omit<Extra, 'content' | 'held'>;
  const { id } = input;
  const creationId = `${kind.collection}_${id}`;
  const inputDigest = digestOf(input);

  return Commit.run(context, async (commit) => {
    const [before, creation] = await Promise.all([
      commit.get(kind.collection, id),
      commit.get('creations', creationId),
    ]);
    if (before) requireRecord(context.dealer, kind, before);
    await authorise?.(commit, context.dealer);

    if (!input.updatedAt && creation?.inputDigest === inputDigest) return creation.result as Result;
    const isCurrent = input.updatedAt
      ? mustExist(before).updatedAt === input.updatedAt
      : !before && !creation;
    if (!isCurrent) throw new Refusal('changed-by-someone-else');

    const { content, held, ...extra } = await decide(commit, before, false);
    const saved = await writeRecord(commit, context.dealer, kind, id, content);
    const waits = held && {
      approvalId: await requestRest(commit, context.dealer, kind, saved, held),
    };
    const result = { id, updatedAt: saved.updatedAt, ...extra, ...waits } as Result;
    if (!before) commit.put('creations', creationId, { inputDigest, result });
    return result;
  });
}

export function deleteRecord<Name extends RecordName>(
  context: CallContext,
  kind: RecordKind<Name>,
  id: string,
  guard: (record: Collections[Name], commit: Commit) => Promise<void> | void,
): Promise<{ id: string }> {
  return Commit.run(context, async (commit) => {
    const record = await commit.require(kind.collection, id);
    requireRecord(context.dealer, kind, record);
    await guard(record, commit);
    await applyChange(commit, context.dealer, kind, record, undefined);
    return { id };
  });
}
