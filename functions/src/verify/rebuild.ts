import type { Difference, VerifiedSubject } from '@/domain/calls/verify';
import { isPresent } from '@/domain/lists';
import { Refusal } from '@/domain/refusal';
import { audit } from '../audit';
import { compareRosters, everyStretch, rewriteRosters, type Stretch } from '../rosters/compare';
import type { Server } from '../server';
import { Reader } from '../database/Reader';
import { readSnapshot } from '../paging/snapshot';
import { Commit } from '../database/Commit';
import { bringAlong, correctAccount, correctBook } from './correct';
import { findingsOf, type Finding } from './describe';
import { isLeftBehind } from './figures';
import { rosterDiscrepancies } from './rosters';
import { START, sweep, type SweepPlace } from './sweep';

/** A correction can need another, as when an account moves between the check and its correction. */
const MOST_ROUNDS = 3;

export const labelOf = (subject: VerifiedSubject): string =>
  subject.kind === 'account'
    ? String(subject.number ?? subject.id)
    : `${subject.officeCode} ${subject.name} (${subject.accountType})`;

export const figureLabelOf = ({ onRoster, day, leg, figure }: Difference): string =>
  [onRoster && 'roster', day, leg?.symbol, leg?.side, figure].filter(isPresent).join(' ');

function auditCorrection(commit: Commit, { subject, listed }: Finding): void {
  const side = (name: 'stored' | 'recomputed') =>
    Object.fromEntries(listed.map((difference) => [figureLabelOf(difference), difference[name]]));
  audit(commit, null, {
    subject: 'totals',
    subjectId: subject.id,
    label: labelOf(subject),
    officeId: null,
    action: 'rebuild',
    before: side('stored'),
    after: side('recomputed'),
  });
}

/** A check of the books as they stand, and the only way to write what follows from it. */
async function startRound(server: Server) {
  const counter = await new Reader(server).collection('counters').doc('rebuilds').get();
  let corrections = counter.data()?.corrections ?? 0;

  async function* findings() {
    for (let place: SweepPlace | null = START; place;) {
      const from: SweepPlace = place;
      const page = await readSnapshot({ ...server, readTime: counter.readTime }, async (reader) => {
        const { discrepancies, next } = await sweep(reader, from);
        return { found: await findingsOf(reader, discrepancies), next };
      });
      yield* page.found;
      place = page.next;
    }
  }

  /** Two rebuilds at once would each add the same correction, so the later one stops. */
  async function write(body: (commit: Commit) => Promise<void>) {
    await Commit.run(server, async (commit) => {
      const latest = await commit.get('counters', 'rebuilds');
      if ((latest?.corrections ?? 0) !== corrections) throw new Refusal('changed-by-someone-else');
      commit.put('counters', 'rebuilds', { corrections: corrections + 1 });
      await body(commit);
    });
    corrections += 1;
  }

  async function correct(finding: Finding) {
    const { ownerId, subject, discrepancies } = finding;
    await write(async (commit) => {
      if (subject.kind === 'account') await correctAccount(commit, subject, discrepancies);
      else await correctBook(commit, ownerId, discrepancies);
      auditCorrection(commit, finding);
    });
    const leftBehind = discrepancies.filter(isLeftBehind);
    if (leftBehind.length > 0) await write((commit) => bringAlong(commit, ownerId, leftBehind));
  }

  return { findings, correct };
}

type OnCorrected = (differences: Difference[]) => unknown;

async function correctTotals(server: Server, onCorrected: OnCorrected): Promise<Difference[]> {
  for (let count = 0; ; count += 1) {
    const round = await startRound(server);
    const remaining: Difference[] = [];
    let hasCorrected = false;
    for await (const finding of round.findings()) {
      if (count === MOST_ROUNDS || !finding.isCorrectable) remaining.push(...finding.listed);
      else {
        await round.correct(finding);
        await onCorrected(finding.listed);
        hasCorrected = true;
      }
    }
    if (!hasCorrected) return remaining;
  }
}

/** Looks before it locks, since the locks hold up the trading of a whole block of accounts. */
async function correctRosters(server: Server, stretch: Stretch): Promise<Finding[]> {
  const { lacking, stray } = await server.db.runTransaction(
    (transaction) => compareRosters(new Reader(server, transaction), stretch),
    { readOnly: true },
  );
  if (lacking.length + stray.length === 0) return [];

  return Commit.run(server, async (commit) => {
    const comparison = await compareRosters(commit, stretch);
    rewriteRosters(commit, comparison);
    const findings = await findingsOf(commit, await rosterDiscrepancies(commit, comparison));
    for (const finding of findings) auditCorrection(commit, finding);
    return findings;
  });
}

/**
 * Brings every balance, total and roster in line with history, while trading goes on.
 * Gives what is still wrong, such as money in the history of an account that is gone.
 */
export async function rebuildTotals(
  server: Server,
  onCorrected: OnCorrected = () => {},
): Promise<Difference[]> {
  const remaining = await correctTotals(server, onCorrected);
  for await (const stretch of everyStretch(server)) {
    for (const { listed } of await correctRosters(server, stretch)) await onCorrected(listed);
  }
  return remaining;
}
