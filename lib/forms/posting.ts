import { z } from 'zod';
import { POSTING_TYPES } from '@/domain/records/history';
import { canBeBookOnly, postingEntrySchema, transferEntrySchema } from '@/domain/schemas/posting';
import { readTypedAmount } from '@/domain/typedAmount';

export const ENTERED_TYPES = [...POSTING_TYPES, 'transfer'] as const;

const valuesSchema = z.object({
  type: z.enum(ENTERED_TYPES),
  subtracts: z.boolean(),
  amount: z.string(),
  reference: z.string(),
  comment: z.string(),
  bookOnly: z.boolean(),
  toAccountId: z.string(),
  /** The size of the difference that the form was opened to settle, if it was. */
  difference: z.string(),
});
export type PostingFormValues = z.input<typeof valuesSchema>;

export type PostingStart = Partial<Pick<PostingFormValues, 'type' | 'amount'>> & {
  settles?: boolean;
};

export function initialPosting({
  type = 'deposit',
  amount = '',
  settles = false,
}: PostingStart): PostingFormValues {
  const subtracts = type === 'adjustment' && amount.startsWith('-');
  const size = subtracts ? amount.slice(1) : amount;
  return {
    ...{ type, subtracts, amount: size, reference: '', comment: '', toAccountId: '' },
    ...{ bookOnly: settles, difference: settles ? size : '' },
  };
}

function parseEntry({ type, subtracts, difference, ...rest }: PostingFormValues) {
  if (type === 'transfer') return transferEntrySchema.safeParse(rest);
  const bookOnly = rest.bookOnly && canBeBookOnly(type);
  // A typed minus and the − control mean the same, also together.
  const amount = type === 'adjustment' && subtracts ? rest.amount.replace(/^-?/, '-') : rest.amount;
  return postingEntrySchema.safeParse({
    ...rest,
    type,
    amount,
    bookOnly,
    settles: bookOnly && difference !== '',
  });
}

/** From what a dealer types to a posting or a transfer. */
export const postingFormSchema = (currency: string) =>
  valuesSchema.transform((values, context) => {
    // A difference of 1.005 was not typed, and so is not ambiguous.
    const isGiven = values.amount !== '' && values.amount === values.difference;
    const read = isGiven ? { value: values.amount } : readTypedAmount(values.amount, currency);
    // A field shows its first problem.
    if ('problem' in read)
      context.addIssue({ code: 'custom', path: ['amount'], message: read.problem });
    const { data, error } = parseEntry({ ...values, amount: 'value' in read ? read.value : '' });
    for (const { path, message } of error?.issues ?? [])
      context.addIssue({ code: 'custom', path, message });
    return data ?? z.NEVER;
  });

export type EnteredOrder = z.output<ReturnType<typeof postingFormSchema>>;
