import { initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { batchSchema, type BatchInput } from '@/domain/schemas/feed';
import { ingestBatch } from '@/functions/src/feed/ingest';
import { createServer, type Server } from '@/functions/src/server';
import { PROJECT_ID } from '../settings';
import { refuseAsProductionDoes } from '../standIns/expiredTransactions';
import { pointAtEmulators } from './environment';

/** The server's handlers in this process, on the emulators. Much faster than calling over HTTP. */
export function connectServer({ projectId = PROJECT_ID, timeZone = 'UTC', nowMs = Date.now } = {}) {
  pointAtEmulators();
  const app = initializeApp({ projectId }, randomUUID());
  const server = createServer(app, timeZone, nowMs);
  refuseAsProductionDoes(server.db);
  return { app, server };
}

/** The same server with its clock stopped, for writing history. */
export const serverAt = (server: Server, atMs: number): Server => ({
  ...server,
  nowMs: () => atMs,
});

/** Hands batches to the feed's handler, with no HTTP and no signature. */
export const sendDirectly = (server: Server) => (batch: BatchInput) =>
  ingestBatch(server, batchSchema.parse(batch));
