import type { CallName } from '@/domain/calls';
import { Refusal } from '@/domain/refusal';
import logins from '../logins.json';
import { callOverHttp, functionUrl, signIn } from './wire';

const MOST_USED: CallName[] = [
  'getServerTime',
  'getStatus',
  'getBreakdown',
  'getMarginWatch',
  'valueAccount',
  'postMoneyTransaction',
];

/** The emulator starts a function at its first call. These calls carry no input, and write nothing. */
export async function warmFunctions(): Promise<void> {
  const idToken = await signIn(logins.admin);
  const calls = MOST_USED.map((name) =>
    callOverHttp(idToken, name, {}).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    }),
  );
  await Promise.all([...calls, fetch(functionUrl('ingestTrading'))]);
}
