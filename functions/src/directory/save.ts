import { requireOffice } from '@/domain/access';
import type { Saved } from '@/domain/calls/directory';
import { ascending, isPresent } from '@/domain/lists';
import type { Collections } from '@/domain/records/collections';
import type { AuditSubject } from '@/domain/records/controls';
import type { Editable } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import { mustExist, Refusal } from '@/domain/refusal';
import { nextUpdatedAt, type Instant } from '@/domain/time';
import { audit, type Actor, type AuditedFields } from '../audit';
import type { CallContext } from '../calls/context';
import { derivedId } from '../store/ids';
import { moveClaims, type Claim } from '../store/uniqueKeys';
import { Work } from '../store/Work';

type RecordName = 'offices' | 'groups' | 'clients' | 'accounts' | 'dealers';
export type Content<Name extends RecordName> = Omit<Collections[Name], keyof Editable>;

/** What the save path needs to know of one kind of record. */
export interface RecordKind<Name extends RecordName, Row = Collections[Name]> {
  collection: Name;
  subject: AuditSubject;
  /** Null where only administrators may touch it. */
  officeOf: (record: Row) => string | null;
  labelOf: (record: Row) => string;
  /** The fields that people set, as the audit trail shows them. */
  auditedOf: (record: Row, work: Work) => AuditedFields | Promise<AuditedFields>;
  claimsOf?: (record: Row) => Claim[];
  /** Keeps other documents in step with a create, an edit or a delete. */
  propagate?: (work: Work, before: Row | undefined, after: Row | undefined) => Promise<void>;
}

async function applyChange<Name extends RecordName>(
  work: Work,
  actor: Actor,
  kind: RecordKind<Name>,
  before: Collections[Name] | undefined,
  after: Collections[Name] | undefined,
): Promise<void> {
  const record = mustExist(after ?? before);
  const claimsOf = (row: typeof before) => (row && kind.claimsOf?.(row)) ?? [];
  await moveClaims(work, record.id, claimsOf(before), claimsOf(after));
  if (after) work.put(kind.collection, record.id, after);
  else work.remove(kind.collection, record.id);
  await kind.propagate?.(work, before, after);

  audit(work, actor, {
    subject: kind.subject,
    subjectId: record.id,
    label: kind.labelOf(record),
    officeId: kind.officeOf(record),
    action: !before ? 'create' : after ? 'edit' : 'delete',
    before: before && (await kind.auditedOf(before, work)),
    after: after && (await kind.auditedOf(after, work)),
  });
}

/** Writes a record with its unique keys, its consequences and its audit entry. Checks no rights. */
export async function writeRecord<Name extends RecordName>(
  work: Work,
  actor: Actor,
  kind: RecordKind<Name>,
  id: string,
  content: Content<Name>,
): Promise<Collections[Name]> {
  const before = await work.get(kind.collection, id);
  const updatedAt = nextUpdatedAt(before?.updatedAt, work.nowMs);
  const after = {
    ...content,
    id,
    createdAt: before?.createdAt ?? updatedAt,
    updatedAt,
  } as Collections[Name];
  await applyChange(work, actor, kind, before, after);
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

interface Save<Name extends RecordName, Extra> {
  /** Refuses a caller who may not write what the input names. */
  authorise?: (work: Work) => Promise<void> | void;
  /** The record's new content, and what the caller is told beside `id` and `updatedAt`. */
  decide: (
    work: Work,
    before: Collections[Name] | undefined,
  ) => Promise<{ content: Content<Name> } & Extra>;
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
): Promise<Saved & Omit<Extra, 'content'>> {
  type Result = Saved & Omit<Extra, 'content'>;
  const { id } = input;
  const creationId = `${kind.collection}_${id}`;
  const inputDigest = digestOf(input);

  return Work.run(context, async (work) => {
    const [before, creation] = await Promise.all([
      work.get(kind.collection, id),
      work.get('creations', creationId),
    ]);
    if (before) requireRecord(context.dealer, kind, before);
    await authorise?.(work);

    if (!input.updatedAt && creation?.inputDigest === inputDigest) return creation.result as Result;
    const isCurrent = input.updatedAt
      ? mustExist(before).updatedAt === input.updatedAt
      : !before && !creation;
    if (!isCurrent) throw new Refusal('changed-by-someone-else');

    const { content, ...extra } = await decide(work, before);
    const { updatedAt } = await writeRecord(work, context.dealer, kind, id, content);
    const result = { id, updatedAt, ...extra } as Result;
    if (!before) work.put('creations', creationId, { inputDigest, result });
    return result;
  });
}

export function deleteRecord<Name extends RecordName>(
  context: CallContext,
  kind: RecordKind<Name>,
  id: string,
  guard: (record: Collections[Name], work: Work) => Promise<void> | void,
): Promise<{ id: string }> {
  return Work.run(context, async (work) => {
    const record = await work.require(kind.collection, id);
    requireRecord(context.dealer, kind, record);
    await guard(record, work);
    await applyChange(work, context.dealer, kind, record, undefined);
    return { id };
  });
}
