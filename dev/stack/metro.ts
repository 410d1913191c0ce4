import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { APP_PORT, HOST, METRO_PORT } from '../settings';
import { ROOT } from './children';
import { startService } from './service';

const LOG = 'expo.log';

/** An open port is no proof: Expo opens it once just to see that it is free. */
const pageOnceServed = (origin: string): Promise<Response> =>
  fetch(origin, { headers: { accept: 'text/html' } }).catch(() =>
    sleep(200).then(() => pageOnceServed(origin)),
  );

async function buildWebBundle(): Promise<void> {
  const origin = `http://${HOST}:${METRO_PORT}`;
  const page = await pageOnceServed(origin);
  const [, script] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  const bundle = script ? await fetch(new URL(script, origin)) : undefined;
  await bundle?.arrayBuffer();
  // Not fatal: Metro builds again as soon as the mistake is put right.
  if (!bundle?.ok) console.error(`The app does not build: see ${LOG}.`);
}

/** Serves the dev entry on a port of its own. `publicHost` is where the app will find the stack. */
export function startMetro(publicHost: string) {
  const args = [
    require.resolve('expo/bin/cli'),
    'start',
    '--localhost',
    '--port',
    String(METRO_PORT),
  ];
  const { stopped } = startService(
    { name: 'Expo', log: LOG },
    process.execPath,
    // Metro listens on "localhost", which must then mean 127.0.0.1.
    ['--dns-result-order=ipv4first', ...args],
    {
      cwd: path.join(ROOT, 'dev'),
      env: {
        ...process.env,
        EXPO_PUBLIC_EMULATOR_HOST: publicHost,
        EXPO_PACKAGER_PROXY_URL: `http://${publicHost}:${APP_PORT}`,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  return { built: Promise.race([buildWebBundle(), stopped]), stopped };
}
