import type { Difference } from '@/domain/calls/verify';
import { figureLabelOf, labelOf, rebuildTotals } from '@/functions/src/verify/rebuild';
import { OperatorError, runOperatorCommand } from './operator';

const lineOf = (difference: Difference) =>
  `${labelOf(difference.subject)}, ${figureLabelOf(difference)}: stored ${difference.stored}, by the journal ${difference.recomputed}`;

function requireTimeZone(timeZone = ''): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new OperatorError("Give the deployment's TIME_ZONE, as in --time-zone Europe/London.");
  }
}

runOperatorCommand({
  usage: 'npm run rebuild-totals -- --project ID --time-zone ZONE',
  options: ['time-zone'],
  async run({ options, connect }) {
    const server = await connect(requireTimeZone(options['time-zone']));
    const remaining = await rebuildTotals(server, (corrected) => {
      for (const difference of corrected) console.log(`Corrected ${lineOf(difference)}`);
    });
    for (const difference of remaining) console.error(`Still wrong: ${lineOf(difference)}`);
    if (remaining.length > 0)
      throw new OperatorError('The journal cannot put these right. Restore them from a backup.');
    console.log('Every balance and total agrees with the journal.');
  },
});
