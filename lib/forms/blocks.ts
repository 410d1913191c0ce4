import { z } from 'zod';
import { BLOCKS } from '@/domain/records/directory';
import { commentText, problem } from '@/domain/schemas/fields';

export const blockFields = { blocks: z.array(z.enum(BLOCKS)), blockReason: commentText };

export const blockClientSchema = z.object({
  blocks: blockFields.blocks.min(1, problem('required')),
  blockReason: blockFields.blockReason.min(1, problem('required')),
});
export type ClientBlock = z.output<typeof blockClientSchema>;
