import type { z } from 'zod';
import type { Role } from '../records/people';

export interface CallDefinition<Schema extends z.ZodType, Result> {
  /** The least role that may call it. Handlers check the office. */
  role: Role;
  input: Schema;
  /** Carries the result's type, and is never set. */
  result?: Result;
}

export const call = <Schema extends z.ZodType>(role: Role, input: Schema) => ({
  returns: <Result>(): CallDefinition<Schema, Result> => ({ role, input }),
});

export interface Page<Row> {
  rows: Row[];
  /** The next page's `cursor`; absent on the last. */
  next?: string;
}
