import firebaseConfig from '../firebase.json';

/** Firebase treats a `demo-` project as emulators only, and reaches no real service for it. */
export const PROJECT_ID = 'demo-offdesk';
export const REGION = 'us-central1';
export const HOST = '127.0.0.1';
export const APP_PORT = 8081;
/** Metro works here while the stack starts. The app's port leads to it once all is ready. */
export const METRO_PORT = 19081;

const { auth, firestore, functions, hub, logging } = firebaseConfig.emulators;

export const PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  firestoreSocket: firestore.websocketPort,
  functions: functions.port,
  hub: hub.port,
  logging: logging.port,
  inspector: 9339,
};

/** What the dev entry talks to, unless a browser test hands it another. */
export const BACKEND = {
  projectId: PROJECT_ID,
  tenantId: null as string | null,
  functionsPort: PORTS.functions,
};
