import { z } from 'zod';
import { isCurrency } from '../currency';
import { LIMITS } from '../limits';
import type { FieldProblem } from '../refusal';
import { instantOf } from '../time';
import { readTypedNumber } from '../typedNumber';
import { visibleText } from '../visibleText';

/** Gives a check its message, from the closed list that the app can word. */
export const problem = (error: FieldProblem) => ({ error, abort: true });

export function reject(context: z.RefinementCtx, path: string, message: FieldProblem): never {
  context.addIssue({ code: 'custom', path: [path], message });
  return z.NEVER;
}

/** The callable protocol turns `undefined` into `null`, so both mean "absent". */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

export const flag = z.boolean().nullish().transform(Boolean);

const present = z.string(problem('required')).trim().min(1, problem('required'));

/** Half of a surrogate pair cannot be stored as UTF-8. */
const isWhole = (text: string) =>
  !/[\ud800-\udfff]/.test(text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, ''));

export const line = (maxLength: number) =>
  present
    .max(maxLength, problem('too-long'))
    .refine((text) => isWhole(text) && !/\p{Cc}/u.test(text), problem('invalid'));

/** Its invisible characters stay: Persian and Indic names are spelled with them. */
export const name = z
  .string(problem('required'))
  .overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' '))
  .pipe(line(LIMITS.nameLength).refine((text) => visibleText(text) !== '', problem('required')));

/** A name that becomes a document's id, where Firestore reserves dots and `__x__`. */
const documentName = (maxLength: number) =>
  line(maxLength).refine((text) => !/^(\.\.?|__.*__)$/.test(text), problem('invalid'));

export const sourceName = documentName(64);
export const symbolName = documentName(32);
export const login = line(64);

export const id = present.pipe(z.guid(problem('invalid')));

export const dealerId = present.regex(/^[a-z0-9][\w-]{0,127}$/i, problem('invalid'));

export const email = z
  .string(problem('required'))
  .overwrite(visibleText)
  .pipe(line(254).toLowerCase())
  .pipe(z.email({ pattern: /^[^\s@,;<>]+@[^\s@.,;<>]+(\.[^\s@.,;<>]+)+$/, ...problem('email') }));

export const currency = present.refine(isCurrency, problem('invalid'));

export const commentText = z
  .string()
  .trim()
  .refine((text) => [...text].length <= LIMITS.commentLength, problem('too-long'))
  .refine(isWhole, problem('invalid'));

export const comment = commentText.nullish().transform((text) => text ?? '');

export const requiredComment = comment.refine((text) => text !== '', problem('comment-required'));

export const plainDecimal = z
  .string(problem('not-a-number'))
  .regex(/^-?\d{1,16}(\.\d{1,16})?$/, problem('not-a-number'));

/** A number as people type it, turned into a plain decimal. For forms only, never the wire. */
export const typedDecimal = z.string().transform((typed, context) => {
  const read = readTypedNumber(typed);
  if ('value' in read) return read.value;
  context.addIssue({ code: 'custom', message: read.problem });
  return z.NEVER;
});

const FIRST_DAY = '1970-01-01';
const LAST_DAY = '2999-12-31';

export const isWithinCalendar = (time: string): boolean => time > FIRST_DAY && time < LAST_DAY;

/** Databases print a space for the `T`, and `strftime` an offset with no colon. */
export const anyInstant = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/, {
    error: 'Invalid ISO datetime',
    abort: true,
  })
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, abort: true }))
  .transform((text) => instantOf(Date.parse(text)));

export const instant = anyInstant.refine(isWithinCalendar, problem('invalid'));

/** `updatedAt` is absent to create, and is the loaded value to edit. */
export const saved = { id, updatedAt: optional(instant) };

/** Nothing is booked beyond these days, so a range up to `9999-12-31` loses nothing by ending there. */
export const day = z.iso
  .date(problem('invalid'))
  .overwrite((text) => (text < FIRST_DAY ? FIRST_DAY : text > LAST_DAY ? LAST_DAY : text));

export const cursor = optional(z.string().max(32_000));

export const byId = z.object({ id });

export const noInput = z.object({}).nullish();
