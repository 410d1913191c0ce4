import type { z } from 'zod';
import { directoryCalls } from './directory';
import { healthCalls } from './health';
import { importCalls } from './imports';
import { lookupCalls } from './lookups';
import { postingCalls } from './postings';
import { reportCalls } from './reports';
import { riskCalls } from './risk';
import { signOffCalls } from './signOff';
import { statusCalls } from './status';
import { teamCalls } from './team';
import { verifyCalls } from './verify';

/** Every callable. The app and the server both take their types from this map. */
export const CALLS = {
  ...directoryCalls,
  ...lookupCalls,
  ...teamCalls,
  ...postingCalls,
  ...importCalls,
  ...statusCalls,
  ...healthCalls,
  ...reportCalls,
  ...signOffCalls,
  ...riskCalls,
  ...verifyCalls,
};

type Calls = typeof CALLS;
export type CallName = keyof Calls;
/** What a caller sends. */
export type CallInput<Name extends CallName> = z.input<Calls[Name]['input']>;
/** What a handler gets. */
export type ParsedInput<Name extends CallName> = z.output<Calls[Name]['input']>;
export type CallResult<Name extends CallName> = NonNullable<Calls[Name]['result']>;
