import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { HOST, PORTS } from '@/dev/settings';

/** Leaves a session where Firebase looks for one, for the page's next load alone. */
export async function keepSession(page, { tenantId }, { email, password }) {
  const app = initializeApp({ apiKey: 'dev' }, randomUUID());
  const auth = Object.assign(getAuth(app), { tenantId });
  connectAuthEmulator(auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  await page.addInitScript(
    ([mark, session]) => {
      if (location.protocol !== 'http:' || sessionStorage.getItem(mark)) return;
      sessionStorage.setItem(mark, 'used');
      localStorage.setItem('firebase:authUser:dev:[DEFAULT]', session);
    },
    [app.name, JSON.stringify(user)],
  );
  await deleteApp(app);
}
