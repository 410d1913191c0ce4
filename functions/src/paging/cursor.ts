import type { z } from 'zod';
import { fieldRefusal } from '@/domain/refusal';

export const encodeCursor = (content: unknown): string =>
  Buffer.from(JSON.stringify(content)).toString('base64url');

export function decodeCursor<Content>(cursor: string, schema: z.ZodType<Content>): Content {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw fieldRefusal('cursor', 'invalid');
  }
}
