import { groupBy, unique, uniqueBy } from '@/domain/lists';
import { unpackLegs } from '@/domain/records/legs';
import {
  rosterIdOf,
  type RosterKey,
  type RosterLine,
  type RosterVersions,
} from '@/domain/records/rosters';
import { sharesOf, type Scope, type Subledger } from '@/domain/scope/scope';
import type { Reader } from '../database/Reader';
import { lacksLegs, unpackLine } from './line';

/** The pages that a warm function has unpacked, by id. It holds no more than one ranking needs. */
export type RosterCache = Map<string, { version: string; lines: Promise<RosterLine[]> }>;

/** Lines are kept from when they are asked for, or every dealer's call would read them after a cold start. */
function kept({ server }: Reader, id: string, version: string, read: () => Promise<RosterLine[]>) {
  const known = server.rosters.get(id);
  if (known?.version === version) return known.lines;
  const lines = read();
  server.rosters.set(id, { version, lines });
  lines.catch(() => server.rosters.delete(id));
  return lines;
}

const readRosterPage = (reader: Reader, id: string, version: string) =>
  kept(reader, id, version, async () => {
    const roster = await reader.get('rosters', id);
    return Object.entries(roster?.lines ?? {}).map((line) => unpackLine(...line));
  });

const pageNumbersOf = (versions: RosterVersions[]) =>
  unique(versions.flatMap(({ pages }) => Object.keys(pages).map(Number)));

const readVersions = (reader: Reader, writers: RosterKey[]) =>
  reader.getAll(
    'rosterVersions',
    writers.map((writer) => rosterIdOf(writer)),
  );

/** The pages that these writers have written. */
export const readPageNumbers = async (reader: Reader, writers: RosterKey[]): Promise<number[]> =>
  pageNumbersOf(await readVersions(reader, writers));

/** Page by page, each account's newest line among all writers' rosters of one office and type. */
async function readNewestLines(reader: Reader, writers: RosterKey[]): Promise<RosterLine[][]> {
  const [versions, rebuilds] = await Promise.all([
    readVersions(reader, writers),
    reader.get('counters', 'rebuilds'),
  ]);
  const pages = pageNumbersOf(versions).map((page) => {
    const written = versions
      .filter((writer) => page in writer.pages)
      .map((writer) => ({
        id: rosterIdOf(writer, page),
        version: `${writer.pages[page]} ${rebuilds?.corrections}`,
      }));
    const all = (field: 'id' | 'version') => written.map((one) => one[field]).join();
    return kept(reader, `newest of ${all('id')}`, all('version'), async () => {
      const reads = written.map(({ id, version }) => readRosterPage(reader, id, version));
      const newestFirst = (await Promise.all(reads)).flat().sort((a, b) => b.lastSeq - a.lastSeq);
      return uniqueBy(newestFirst, ({ number }) => number);
    });
  });
  return Promise.all(pages);
}

/** Every account in the scope. */
export async function readRosterLines(reader: Reader, scope: Scope) {
  const alike = groupBy(scope.subledgers, ({ office, accountType }) => office.id + accountType);
  const found: (RosterLine & { subledger: Subledger })[] = [];
  const reads = [...alike.values()].map(async (subledgers) => {
    const byGroup = new Map(subledgers.map((subledger) => [subledger.group.id, subledger]));
    for (const lines of await readNewestLines(reader, sharesOf(subledgers[0]))) {
      for (const line of lines) {
        const subledger = byGroup.get(line.groupId);
        if (subledger) found.push({ subledger, ...line });
      }
    }
  });
  await Promise.all(reads);

  const completions = found.filter(lacksLegs).map(async (line) => {
    await reader.preloadAccount(line.id);
    line.legs = unpackLegs((await reader.require('accounts', line.id)).legs);
  });
  await Promise.all(completions);
  return found;
}
