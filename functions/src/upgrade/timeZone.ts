import { Reader } from '../database/Reader';
import type { Server } from '../server';

/** The log takes the message only of an error that has a code. */
const wrongZone = (message: string) => Object.assign(new Error(message), { code: 'time-zone' });

function canonical(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw wrongZone(`TIME_ZONE must be a name such as Europe/London, not "${timeZone}".`);
  }
}

/** Stored days are never cut again, so the zone stands from the first account on. */
export async function requireKeptTimeZone(server: Server): Promise<Server> {
  const asked = canonical(server.timeZone);
  const reader = new Reader(server);
  const kept = (await reader.get('meta', 'days'))?.timeZone ?? asked;
  if (canonical(kept) !== asked && (await reader.get('counters', 'accounts')))
    throw wrongZone(`The stored days were cut in ${kept}, so TIME_ZONE cannot be ${asked}.`);
  return server;
}

/** The functions note the zone that they were deployed with. */
export async function keepTimeZone(server: Server): Promise<Server> {
  const { timeZone } = await requireKeptTimeZone(server);
  await new Reader(server).collection('meta').doc('days').set({ timeZone });
  return server;
}
