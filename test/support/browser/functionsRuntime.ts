// firebase-functions reads these as it loads, so Playwright's configuration imports this first.

// What the Functions emulator sets for its own processes: the Auth emulator signs no token.
process.env.FIREBASE_DEBUG_MODE = 'true';
process.env.FIREBASE_DEBUG_FEATURES = JSON.stringify({ skipTokenVerification: true });

// It logs a line at this level for every call.
console.debug = () => {};
