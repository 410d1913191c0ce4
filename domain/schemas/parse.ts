import type { z } from 'zod';
import { fieldProblemSchema, Refusal, type FieldProblem, type RefusalReason } from '../refusal';

function reasonFor(fields: Record<string, FieldProblem>): RefusalReason {
  const { amount, ...others } = fields;
  const problems = Object.values(others);
  const only = (problem: FieldProblem) => problems.every((other) => other === problem);
  if (only('comment-required')) return amount ? 'invalid-amount' : 'comment-required';
  return only('too-many-offices') ? 'too-many-offices' : 'invalid-input';
}

/** The parsed input, or a refusal with the first problem of each field. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;

  const fields: Record<string, FieldProblem> = {};
  for (const { path, message } of parsed.error.issues) {
    fields[String(path[0] ?? 'input')] ??= fieldProblemSchema.parse(message);
  }
  throw new Refusal(reasonFor(fields), { fields });
}
