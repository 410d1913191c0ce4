import { initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { createServer } from '@/functions/src/server';
import { PROJECT_ID } from '../settings';
import { pointAtEmulators } from './environment';

/** The server's handlers in this process, on the emulators. Much faster than calling over HTTP. */
export function connectServer({ projectId = PROJECT_ID, timeZone = 'UTC', nowMs = Date.now } = {}) {
  pointAtEmulators();
  const app = initializeApp({ projectId }, randomUUID());
  return { app, server: createServer(app, timeZone, nowMs) };
}
