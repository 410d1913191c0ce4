import { z } from 'zod';
import type { Editable } from '@/domain/records/directory';
import type { Instant } from '@/domain/time';

/** With no `updatedAt`, it creates the record. */
export interface SaveInput {
  id: string;
  updatedAt: Instant | null;
}

/** One kind of record as a form. Its schema only tidies typing: the rules are the domain's. */
export interface RecordForm<Row, Values, Input extends SaveInput> {
  schema: z.ZodType<Input, Values>;
  /** Given nothing but an id, the empty form. */
  valuesOf: (record: Start<Row>) => Values;
}

export type Start<Row> = Partial<Row> & { id: string };

export const stampOf = ({ id, updatedAt }: Start<Editable>) => ({
  id,
  updatedAt: updatedAt ?? null,
});

export const blankAsNull = z.string().transform((typed) => typed.trim() || null);

/**
 * The `updatedAt` with which a save that met a conflict can go again and lose nobody's work, if
 * there is one. After a lost answer, the "someone else" is the dealer's own first attempt.
 */
export function safeVersion<Row extends Editable, Values, Input extends SaveInput>(
  { schema, valuesOf }: RecordForm<Row, Values, Input>,
  input: Input,
  stored: Row,
): Instant | null {
  const contentOf = (saved?: Input) => JSON.stringify({ ...saved, updatedAt: null });
  const isOwnCreation = input.updatedAt === null && stored.updatedAt === stored.createdAt;
  const changesNothing = contentOf(schema.safeParse(valuesOf(stored)).data) === contentOf(input);
  return isOwnCreation || changesNothing ? stored.updatedAt : null;
}
