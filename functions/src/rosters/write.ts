import type { AccountLedger } from '@/domain/records/directory';
import type { Entry } from '@/domain/records/journal';
import { rosterIdOf } from '@/domain/records/rosters';
import type { Commit } from '../database/Commit';
import { packLine } from './line';

/** Writes without reading the roster. Whoever writes a line also writes its account, so none races. */
export function putOnRoster(store: Pick<Commit, 'add'>, entry: Entry, after: AccountLedger): void {
  const { officeId, accountType, source, rosterPage, accountNumber, seal } = entry;
  const key = { officeId, accountType, source };
  const lines = { [accountNumber]: packLine(entry, after) };
  store.add('rosters', rosterIdOf(key, rosterPage), key, { lines });
  // Steps of one would reach a version again, with other lines, after a backup was restored.
  store.add('rosterVersions', rosterIdOf(key), key, { pages: { [rosterPage]: 1 + (seal >>> 12) } });
}
