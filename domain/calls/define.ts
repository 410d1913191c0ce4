import type { z } from 'zod';
import type { Permission } from '../access';

export interface CallDefinition<Schema extends z.ZodType, Result> {
  /** What its caller must have. Handlers check the office. */
  permission: Permission;
  input: Schema;
  /** Carries the result's type, and is never set. */
  result?: Result;
}

export const call = <Schema extends z.ZodType>(permission: Permission, input: Schema) => ({
  returns: <Result>(): CallDefinition<Schema, Result> => ({ permission, input }),
});

export interface Page<Row> {
  rows: Row[];
  /** The next page's `cursor`; absent on the last. */
  next?: string;
}
