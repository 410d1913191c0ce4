import { FORMAT_VERSION } from '@/domain/records/collections';
import type { Server } from '../server';
import { Reader } from '../database/Reader';

export const formatStamp = (server: Server) => new Reader(server).collection('meta').doc('format');

/** Stamps a new database, and keeps this release from touching one of another format. */
export async function requireKnownFormat(server: Server): Promise<Server> {
  const stamp = formatStamp(server);
  const version = (await stamp.get()).data()?.version;
  if (version === undefined) await stamp.set({ version: FORMAT_VERSION });
  else if (version !== FORMAT_VERSION) {
    const remedy = version < FORMAT_VERSION ? 'Run npm run upgrade-data.' : 'Use a newer release.';
    const message = `The database has format ${version}, and this release reads ${FORMAT_VERSION}. ${remedy}`;
    // The log takes the message only of an error that has a code.
    throw Object.assign(new Error(message), { code: 'other-format' });
  }
  return server;
}
