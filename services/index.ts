import { createDevice } from './device';
import { createAuthService } from './firebase/auth';
import { createCaller } from './firebase/callables';
import { createDatabase } from './firebase/database';
import type { Firebase } from './firebase/open';
import type { Phone } from './phone';

export const createServices = (firebase: Firebase, phone: Phone) => ({
  auth: createAuthService(firebase.auth),
  database: createDatabase(firebase.firestore),
  call: createCaller(firebase.functions),
  device: createDevice(),
  phone,
});

/** Everything outside the app. The entry point builds it and hands it in. */
export type Services = ReturnType<typeof createServices>;
