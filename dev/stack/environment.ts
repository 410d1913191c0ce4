import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { HOST, PORTS } from '../settings';
import { ROOT } from './children';

/** Points the Admin SDK, here and in every child, at the emulators and away from the cloud. */
export function pointAtEmulators(): void {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
    // Google's auth library takes an emulated function for a cloud host, and asks for its metadata.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${HOST}:${PORTS.hub}`,
  });
}

/** Gives the Firebase CLI settings of its own: no developer's login, no telemetry, no news. */
export function isolateFirebaseCli(): void {
  const home = path.join(ROOT, '.cache/config');
  mkdirSync(path.join(home, 'configstore'), { recursive: true });
  writeFileSync(
    path.join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  Object.assign(process.env, { XDG_CONFIG_HOME: home, NO_UPDATE_NOTIFIER: '1', DO_NOT_TRACK: '1' });
}
