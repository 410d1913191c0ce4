import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { deleteApp } from 'firebase-admin/app';
import { HOST } from '@/dev/settings';
import { connectServer } from '@/dev/stack/server';
import { callableOf } from '@/functions/src/calls/callable';
import { openBrokerage } from '../brokerage';

async function serveCallables(server) {
  const answer = (request, response) =>
    callableOf(request.params.name, async () => server)(request, response);
  const host = express()
    .use(express.json({ limit: '32mb' }))
    .all('/:project/:region/:name', answer)
    .listen(0, HOST);
  await once(host, 'listening');
  return host;
}

/**
 * A brokerage that no other test sees. For a browser, the Auth and Functions emulators serve one
 * project only: so its logins are in a tenant, and this process serves the product's callables.
 */
export async function openOwnBackend(timeZone) {
  const tenantId = randomUUID();
  const { app, server } = connectServer();
  const tenant = server.auth.tenantManager().authForTenant(tenantId);
  const brokerage = await openBrokerage({ tenant, timeZone });
  const host = await serveCallables({ ...brokerage.server, nowMs: Date.now });
  return {
    address: { projectId: brokerage.projectId, tenantId, functionsPort: host.address().port },
    brokerage,
    async close() {
      await once(host.close(), 'close');
      await Promise.all([brokerage.close(), deleteApp(app)]);
    },
  };
}
