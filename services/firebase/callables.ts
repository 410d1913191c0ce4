import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import type { CallInput, CallName, CallResult } from '@/domain/calls';
import { Refusal, refusalDetailsSchema } from '@/domain/refusal';

/** A dealer should not stare at a posting for the default 70 s before it is settled by its key. */
const TIMEOUTS_MS: Partial<Record<CallName, number>> = {
  postMoneyTransaction: 20_000,
  transferMoney: 20_000,
  resolvePosting: 20_000,
  // These are light, and the next refresh waits behind one that hangs.
  getServerTime: 20_000,
  getStatus: 20_000,
  getExposure: 20_000,
  valueAccount: 20_000,
  // It carries a file, and looks up every row.
  checkImport: 190_000,
};

/** Rejects with a `Refusal` where the server said no. After any other error the outcome is unknown. */
export function createCaller(functions: Functions) {
  return async <Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
  ): Promise<CallResult<Name>> => {
    try {
      const callable = httpsCallable<CallInput<Name>, CallResult<Name>>(functions, name, {
        timeout: TIMEOUTS_MS[name],
      });
      return (await callable(input)).data;
    } catch (error) {
      // A failed token refresh sends the call with no token, which says nothing of the dealer's rights.
      const isAnswer =
        error instanceof FunctionsError && error.code !== 'functions/unauthenticated';
      const details = isAnswer && refusalDetailsSchema.safeParse(error.details).data;
      throw details ? new Refusal(details.reason, details) : error;
    }
  };
}
