import { z } from 'zod';
import { comment, id, instant, optional, problem } from './fields';

export const noteSchema = z
  .object({
    id,
    clientId: id,
    accountId: optional(id),
    text: comment,
    outcome: comment.transform((text) => text || null),
    promisedBy: optional(instant),
  })
  .refine(({ text, outcome }) => text !== '' || outcome !== null, {
    path: ['text'],
    ...problem('required'),
  });
