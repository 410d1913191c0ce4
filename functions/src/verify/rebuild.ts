import type { Difference, VerifiedSubject } from '@/domain/calls/verify';
import { groupBy, isPresent } from '@/domain/lists';
import { audit } from '../audit';
import { Commit } from '../database/Commit';
import { Reader } from '../database/Reader';
import type { Server } from '../server';
import { NOT_BEGUN, readAreas, takeStep, takeStepLocked, type Progress } from './step';
import type { Area } from './Recomputation';

const AUDITED_PER_SUBJECT = 20;

export function labelOf(subject: VerifiedSubject): string {
  if (subject.kind === 'account') return String(subject.number);
  if (subject.kind === 'office') return subject.officeCode;
  return `${subject.officeCode} ${subject.name} (${subject.accountType})`;
}

export const figureLabelOf = ({ onRoster, day, leg, figure }: Difference): string =>
  [onRoster && 'roster', day, leg?.symbol, leg?.side, figure].filter(isPresent).join(' ');

function auditCorrections(commit: Commit, corrected: Difference[]): void {
  for (const own of groupBy(corrected, ({ subject }) => labelOf(subject)).values()) {
    const listed = own.slice(0, AUDITED_PER_SUBJECT);
    const side = (name: 'stored' | 'recomputed') =>
      Object.fromEntries(listed.map((difference) => [figureLabelOf(difference), difference[name]]));
    audit(commit, null, {
      subject: 'totals',
      subjectId: own[0].subject.id,
      label: labelOf(own[0].subject),
      officeId: null,
      action: 'rebuild',
      before: side('stored'),
      after: side('recomputed'),
    });
  }
}

const correctStep = (server: Server, area: Area, progress: Progress) =>
  Commit.run(server, async (commit) => {
    const step = await takeStepLocked(commit, area, progress);
    for (const { correct } of step.findings) correct?.(commit);
    auditCorrections(
      commit,
      step.findings.flatMap(({ correct, differences }) => (correct ? differences : [])),
    );
    // Warm functions then read the rosters again.
    commit.add('counters', 'rebuilds', {}, { corrections: 1 });
    return step;
  });

/**
 * Brings every balance, total and roster in line with the journal, while trading goes on. It can be
 * stopped and run again. Gives what is still wrong, such as an account that was removed by hand.
 */
export async function rebuildTotals(
  server: Server,
  onCorrected: (differences: Difference[]) => unknown = () => {},
): Promise<Difference[]> {
  const remaining: Difference[] = [];
  for (const area of await readAreas(new Reader(server))) {
    for (let progress: Progress | null = NOT_BEGUN; progress;) {
      // It looks before it locks, since the locks hold up the area's trading.
      let step = await takeStep(server, area, progress);
      if (step.findings.some(({ correct }) => correct))
        step = await correctStep(server, area, progress);
      for (const { correct, differences } of step.findings) {
        if (correct) await onCorrected(differences);
        else remaining.push(...differences);
      }
      progress = step.next;
    }
  }
  return remaining;
}
