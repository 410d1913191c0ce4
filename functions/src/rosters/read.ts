import { groupBy, unique } from '@/domain/lists';
import { unpackLegs } from '@/domain/records/legs';
import { rosterIdOf, type RosterKey, type RosterLine } from '@/domain/records/rosters';
import { sharesOf, type Scope, type Subledger } from '@/domain/scope/scope';
import type { Reader } from '../database/Reader';
import { lacksLegs, unpackLine } from './line';

/** The pages that a warm function has unpacked, by id. It holds no more than one ranking needs. */
export type RosterCache = Map<string, { version: string; lines: Promise<RosterLine[]> }>;

/** A page is kept from when it is asked for, or every dealer's call would read it after a cold start. */
function readRosterPage(reader: Reader, id: string, version: string): Promise<RosterLine[]> {
  const { rosters } = reader.server;
  const known = rosters.get(id);
  if (known?.version === version) return known.lines;
  const lines = reader
    .get('rosters', id)
    .then((roster) => Object.entries(roster?.lines ?? {}).map((line) => unpackLine(...line)));
  rosters.set(id, { version, lines });
  lines.catch(() => rosters.delete(id));
  return lines;
}

const readVersions = (reader: Reader, writers: RosterKey[]) =>
  reader.getAll(
    'rosterVersions',
    writers.map((writer) => rosterIdOf(writer)),
  );

/** The pages that these writers have written. */
export async function readPageNumbers(reader: Reader, writers: RosterKey[]): Promise<number[]> {
  const versions = await readVersions(reader, writers);
  return unique(versions.flatMap(({ pages }) => Object.keys(pages).map(Number)));
}

/** Each account's newest line, among all writers' rosters of one office and type. */
async function readNewestLines(reader: Reader, writers: RosterKey[]): Promise<RosterLine[]> {
  const [versions, rebuilds] = await Promise.all([
    readVersions(reader, writers),
    reader.get('counters', 'rebuilds'),
  ]);
  const pages = versions.flatMap((writer) =>
    Object.entries(writer.pages).map(([page, version]) =>
      readRosterPage(
        reader,
        rosterIdOf(writer, Number(page)),
        `${version} ${rebuilds?.corrections}`,
      ),
    ),
  );
  const newest = new Map<number, RosterLine>();
  for (const lines of await Promise.all(pages)) {
    for (const line of lines)
      if (line.lastSeq > (newest.get(line.number)?.lastSeq ?? 0)) newest.set(line.number, line);
  }
  return [...newest.values()];
}

/** Every account in the scope. */
export async function readRosterLines(reader: Reader, scope: Scope) {
  const alike = groupBy(scope.subledgers, ({ office, accountType }) => office.id + accountType);
  const found: (RosterLine & { subledger: Subledger })[] = [];
  const reads = [...alike.values()].map(async (subledgers) => {
    const byGroup = new Map(subledgers.map((subledger) => [subledger.group.id, subledger]));
    for (const line of await readNewestLines(reader, sharesOf(subledgers[0]))) {
      const subledger = byGroup.get(line.groupId);
      if (subledger) found.push({ subledger, ...line });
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
