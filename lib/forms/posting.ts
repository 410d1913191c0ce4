import { z } from 'zod';
import { POSTING_TYPES } from '@/domain/records/history';
import { typedDecimal } from '@/domain/schemas/fields';
import { postingEntrySchema } from '@/domain/schemas/posting';

/** From what a dealer types to a posting. A typed minus and the − control mean the same, also together. */
export const postingFormSchema = z
  .object({
    type: z.enum(POSTING_TYPES),
    subtracts: z.boolean(),
    amount: typedDecimal,
    comment: z.string(),
    bookOnly: z.boolean(),
  })
  .transform(({ subtracts, ...entry }): z.input<typeof postingEntrySchema> => {
    if (entry.type !== 'adjustment') return { ...entry, bookOnly: false };
    return subtracts ? { ...entry, amount: entry.amount.replace(/^-?/, '-') } : entry;
  })
  .pipe(postingEntrySchema);

export type PostingFormValues = z.input<typeof postingFormSchema>;
