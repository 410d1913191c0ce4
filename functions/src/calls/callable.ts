import { onCall, type CallableOptions } from 'firebase-functions/https';
import { changesData } from '@/domain/access';
import { CALLS, type CallName } from '@/domain/calls';
import { requireUnrevokedSignIn } from '../directory/signIns';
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
      const caller = auth && {
        uid: auth.uid,
        signedInAtSec: auth.token.auth_time,
        email: auth.token.email,
      };
      const server = await openServer();
      if (caller && changesData(CALLS[name].permission))
        await requireUnrevokedSignIn(server, caller.uid, caller.signedInAtSec);
      return await runCall(server, name, caller, data);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
