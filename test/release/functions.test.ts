import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import logins from '@/dev/logins.json';
import { HOST } from '@/dev/settings';
import { signatureHeaders } from '@/dev/stack/wire';
import { CALLS } from '@/domain/calls';

// What the platform does with a deployed folder: load it, and hand a function each request.
const SERVE = `
  const functions = require('.');
  const express = require('express');
  const keepRawBody = express.json({ verify: (request, _, body) => (request.rawBody = body) });
  const server = express().use(keepRawBody, functions.ingestTrading).listen(0, '${HOST}', () =>
    process.send({ port: server.address().port, names: Object.keys(functions) }));`;

test('the functions folder, installed alone from its lock file, loads and serves', async () => {
  const cwd = mkdtempSync(path.join(tmpdir(), 'offdesk-functions-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  for (const name of ['package.json', 'package-lock.json', 'lib'])
    cpSync(`functions/${name}`, path.join(cwd, name), { recursive: true });
  execFileSync('npm', ['ci', '--no-audit', '--no-fund', '--loglevel=error'], { cwd });

  const env = {
    ...process.env,
    NODE_PATH: '',
    GCLOUD_PROJECT: 'demo-release',
    FEED_SECRET: logins.feedSecret,
    TIME_ZONE: 'UTC',
  };
  const child = spawn('node', ['--eval', SERVE], {
    cwd,
    env,
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  onTestFinished(() => void child.kill());
  const [{ port, names }] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  expect(names).toEqual([...Object.keys(CALLS), 'ingestTrading']);

  const body = JSON.stringify({ source: 'live-1' });
  const reply = await fetch(`http://${HOST}:${port}`, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', ...signatureHeaders(body) },
  });
  expect(await reply.json()).toEqual({ nextSeq: 1, held: [] });
});
