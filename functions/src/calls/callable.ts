import { onCall, type CallableOptions, type Request } from 'firebase-functions/https';
import { changesData } from '@/domain/access';
import { CALLS, type CallName } from '@/domain/calls';
import { Refusal } from '@/domain/refusal';
import { requireUnrevokedSignIn } from '../directory/signIns';
import type { Server } from '../server';
import { toHttpsError } from './httpsError';
import { runCall } from './runCall';

const MOST_LEVELS = 16;

const isDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner)));

export function callableOf(
  name: CallName,
  openServer: () => Promise<Server>,
  options: CallableOptions = {},
) {
  const tooDeep = new WeakSet<Request>();
  const callable = onCall<unknown>(options, async ({ auth, data, rawRequest }) => {
    try {
      if (tooDeep.has(rawRequest)) throw new Refusal('too-large');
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
  // The SDK walks a request's data before any handler runs, and would overflow its stack.
  return new Proxy(callable, {
    apply(serve, _, [request, response]: Parameters<typeof callable>) {
      if (isDeeperThan(MOST_LEVELS, request.body)) {
        tooDeep.add(request);
        request.body = { data: null };
      }
      return serve(request, response);
    },
  });
}
