import { initializeApp } from 'firebase-admin/app';
import { onRequest, type CallableOptions } from 'firebase-functions/https';
import { CALLS, type CallName } from '@/domain/calls';
import { keysOf, recordOf } from '@/domain/lists';
import { callableOf } from './calls/callable';
import { toHttpsError } from './calls/httpsError';
import { receiveBatch } from './feed/receive';
import { feedSecret, region, timeZone, warmInstances } from './params';
import { createServer, type Server } from './server';
import { requireKnownFormat } from './upgrade/format';

const app = initializeApp();
let opened: Server | undefined;

async function openServer(): Promise<Server> {
  return (opened ??= await requireKnownFormat(createServer(app, timeZone.value())));
}

const ORDINARY = { region, memory: '512MiB' } as const;
const WARM = { minInstances: warmInstances };
/** These may hold a large part of the book in memory. */
const SCANNING = { memory: '2GiB', concurrency: 8 } as const;

const SIZES: Partial<Record<CallName, CallableOptions>> = {
  postMoneyTransaction: WARM,
  getStatus: WARM,
  getBreakdown: SCANNING,
  verifyBooks: SCANNING,
  getMarginWatch: SCANNING,
  getSymbolHolders: SCANNING,
  previewGroupTerms: SCANNING,
  checkImport: { memory: '2GiB', concurrency: 2, timeoutSeconds: 180 },
  runReport: { memory: '1GiB', concurrency: 16 },
};

const callable = (name: CallName) => callableOf(name, openServer, { ...ORDINARY, ...SIZES[name] });

const ingestTrading = onRequest(
  { ...ORDINARY, secrets: [feedSecret] },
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
