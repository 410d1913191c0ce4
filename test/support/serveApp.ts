import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { APP_PORT, HOST } from '@/dev/settings';
import { findChromium } from '@/dev/stack/browser';

const BUILD = 'dev/dist';

/** Serves the dev entry's web build for as long as the browser tests run. */
export default async function serveApp() {
  if (!findChromium()) throw new Error('Chromium is missing: install it or set CHROMIUM_PATH.');
  if (!existsSync(BUILD)) throw new Error('Build the app first: npm run build:web');
  const server = createServer(sirv(BUILD, { single: true, dev: true, dotfiles: true })).listen(
    APP_PORT,
    HOST,
  );
  await once(server, 'listening');
  return () => void server.close();
}
