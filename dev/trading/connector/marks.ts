import { parse, stringify } from 'uuid';
import type { Row } from '../server/history';

// The server has no idempotency key, so what Offdesk asks for carries its id as the comment.
// A receipt would be shorter, but may be given again after a restored backup.

/** 25 characters. */
export const markOf = (id: string): string => `OD:${Buffer.from(parse(id)).toString('base64url')}`;

/** The posting or command that this row answers, if any. */
export function markedIdOf(row: Row): string | undefined {
  const encoded = 'comment' in row ? /^OD:([\w-]{22})$/.exec(row.comment)?.[1] : undefined;
  return encoded && stringify(Buffer.from(encoded, 'base64url'));
}
