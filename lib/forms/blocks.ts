import { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import { BLOCKS } from '@/domain/records/directory';
import { commentText, problem } from '@/domain/schemas/fields';
import { clip } from '@/domain/search/normalise';

export const blockFields = { blocks: z.array(z.enum(BLOCKS)), blockReason: commentText };

export const blockClientSchema = z.object({
  blocks: blockFields.blocks.min(1, problem('required')),
  blockReason: blockFields.blockReason.min(1, problem('required')),
});
export type ClientBlock = z.output<typeof blockClientSchema>;

/** An account has one reason, so a further block must not wipe out why the first one stands. */
export const reasonBeside = (earlier: string | null | undefined, added: string): string =>
  earlier && !added.includes(earlier) ? clip(`${added}; ${earlier}`, LIMITS.commentLength) : added;
