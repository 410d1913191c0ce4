import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import { CALLS, type CallName } from '@/domain/calls';
import { keysOf, recordOf } from '@/domain/lists';
import { callableOf } from './calls/callable';
import { toHttpsError } from './calls/httpsError';
import { receiveBatch } from './feed/receive';
import { feedSecret, region, timeZone } from './params';
import { createServer, type Server } from './server';
import { sizeOf } from './sizes';
import { requireKnownFormat } from './upgrade/format';
import { keepTimeZone } from './upgrade/timeZone';

const app = initializeApp();
let opened: Server | undefined;

async function openServer(): Promise<Server> {
  opened ??= await keepTimeZone(await requireKnownFormat(createServer(app, timeZone.value())));
  return opened;
}

const callable = (name: CallName) => callableOf(name, openServer, { region, ...sizeOf(name) });

const ingestTrading = onRequest(
  { region, ...sizeOf('ingestTrading'), secrets: [feedSecret] },
  async (request, response) => {
    try {
      const reply = await receiveBatch(await openServer(), request, feedSecret.value());
      response.status(reply.status).json(reply.body);
    } catch (error) {
      response.status(500).json({ error: toHttpsError(error).message });
    }
  },
);

// Firebase deploys each property of the module as a function of that name.
module.exports = { ...recordOf(keysOf(CALLS), callable), ingestTrading };
