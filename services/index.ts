import { createDevice } from './device';
import { createAuthService } from './firebase/auth';
import { createCaller } from './firebase/callables';
import { createDatabase } from './firebase/database';
import type { Firebase } from './firebase/open';
import type { TextStore } from './firebase/sessionVault';
import type { Phone } from './phone';

export function createServices(firebase: Firebase, phone: Phone, secure: TextStore) {
  const device = createDevice(secure);
  return {
    auth: createAuthService(firebase.auth, device.storage),
    database: createDatabase(firebase.firestore),
    call: createCaller(firebase.functions),
    device,
    phone,
  };
}

/** Everything outside the app. The entry point builds it and hands it in. */
export type Services = ReturnType<typeof createServices>;
