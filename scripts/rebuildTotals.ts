import type { Difference } from '@/domain/calls/verify';
import { requireKeptTimeZone } from '@/functions/src/upgrade/timeZone';
import { figureLabelOf, labelOf, rebuildTotals } from '@/functions/src/verify/rebuild';
import { OperatorError, runOperatorCommand } from './operator';

const lineOf = (difference: Difference) =>
  `${labelOf(difference.subject)}, ${figureLabelOf(difference)}: stored ${difference.stored}, by the journal ${difference.recomputed}`;

runOperatorCommand({
  usage: 'npm run rebuild-totals -- --project ID --time-zone ZONE',
  options: ['time-zone'],
  async run({ options, connect }) {
    const server = await requireKeptTimeZone(await connect(options['time-zone'] ?? ''));
    const remaining = await rebuildTotals(server, (corrected) => {
      for (const difference of corrected) console.log(`Corrected ${lineOf(difference)}`);
    });
    for (const difference of remaining) console.error(`Still wrong: ${lineOf(difference)}`);
    if (remaining.length > 0)
      throw new OperatorError('The journal cannot put these right. Restore them from a backup.');
    console.log('Every balance and total agrees with the journal.');
  },
});
