import { onCall, type CallableOptions } from 'firebase-functions/https';
import type { CallName } from '@/domain/calls';
import type { Server } from '../server';
import { toHttpsError } from './httpsError';
import { runCall } from './runCall';

export const callableOf = (
  name: CallName,
  openServer: () => Promise<Server>,
  options: CallableOptions = {},
) =>
  onCall<unknown>(options, async ({ auth, data }) => {
    try {
      const caller = auth && { uid: auth.uid, signedInAtSec: auth.token.auth_time };
      return await runCall(await openServer(), name, caller, data);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
