import logins from '../logins.json';
import { seedSample } from '../sample/seed';
import { seedAdmin } from '../sample/staff';
import { APP_PORT, HOST, METRO_PORT, PORTS } from '../settings';
import { openAtPhoneSize } from '../stack/browser';
import { readArguments, runCommand } from '../stack/command';
import { startEmulators } from '../stack/emulators';
import { startMetro } from '../stack/metro';
import { forwardPort, lanAddress, requireFreePorts } from '../stack/ports';
import { connectServer } from '../stack/server';
import { callOverHttp, sendBatch, signIn } from '../stack/wire';
import { keepTrading } from '../trading/keepTrading';

const APP_URL = `http://localhost:${APP_PORT}`;

async function fillDatabase(isEmpty: boolean, ending: AbortSignal): Promise<void> {
  const { server } = connectServer();
  if (isEmpty) await seedAdmin(server);
  else void keepTrading(await seedSample(server), sendBatch, ending);
  // The functions connect to the database at their first call.
  await callOverHttp(await signIn(logins.admin), 'getStatus', {});
}

function announce(isEmpty: boolean, lanHost: string | null): void {
  const login = (role: string, { email, password }: typeof logins.admin) =>
    `  ${role.padEnd(15)}${email.padEnd(31)}${password}`;
  const lines = [`\nOffdesk is ready at ${APP_URL}\n`, login('Administrator', logins.admin)];
  if (!isEmpty)
    lines.push(
      login('Administrator', logins.secondAdmin),
      login('Dealer', logins.dealer),
      login('Viewer', logins.viewer),
    );
  if (lanHost)
    lines.push(
      `\nOn a phone, open http://${lanHost}:${APP_PORT} in a development build, or exp://${lanHost}:${APP_PORT} in Expo Go.`,
      "Anyone on this network can read and change the emulators' data.",
    );
  console.log([...lines, '\nCtrl-C ends it, and its data with it.'].join('\n'));
}

runCommand(async (ending) => {
  const flag = { type: 'boolean', default: false } as const;
  const { empty, lan } = readArguments('npm run dev -- [--empty] [--lan]', {
    options: { empty: flag, lan: flag },
  }).values;
  const lanHost = lan ? lanAddress() : null;
  await requireFreePorts([APP_PORT, METRO_PORT]);

  console.log('Starting the emulators…');
  const emulators = await startEmulators();
  console.log(empty ? 'Building the app…' : 'Building the app and the sample brokerage…');
  const metro = startMetro(lanHost ?? HOST);
  const stopped = Promise.race([emulators.stopped, metro.stopped]);
  await Promise.race([Promise.all([metro.built, fillDatabase(empty, ending)]), stopped]);

  if (lanHost) {
    for (const port of [PORTS.auth, PORTS.firestore, PORTS.functions])
      await forwardPort(lanHost, port);
    await forwardPort(lanHost, APP_PORT, METRO_PORT);
  }
  // Last, so that an open port tells a script that all is ready.
  await forwardPort(HOST, APP_PORT, METRO_PORT);
  announce(empty, lanHost);
  openAtPhoneSize(APP_URL, ending);
  return stopped;
});
