import { FORMAT_VERSION } from '@/domain/records/collections';
import type { Server } from '../server';
import { Reader } from './Reader';

/** Stamps a new database, and keeps an older release from writing to a newer one. */
export async function requireKnownFormat(server: Server): Promise<Server> {
  const stamp = new Reader(server).collection('meta').doc('format');
  const version = (await stamp.get()).data()?.version;
  if (version === undefined) await stamp.set({ version: FORMAT_VERSION });
  else if (version !== FORMAT_VERSION) {
    throw Object.assign(
      new Error(`The database has format ${version}, and this release reads ${FORMAT_VERSION}.`),
      {
        code: 'unknown-database-format',
      },
    );
  }
  return server;
}
