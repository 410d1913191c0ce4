import { instant } from '@/domain/schemas/fields';
import { resumeAfterRestore } from '@/functions/src/upgrade/afterRestore';
import { OperatorError, runOperatorCommand } from './operator';

runOperatorCommand({
  usage: 'npm run after-restore -- --project ID --backup-time TIME',
  options: ['backup-time'],
  async run({ options, connect }) {
    const backupAtMs = Date.parse(instant.safeParse(options['backup-time']).data ?? '');
    if (!(backupAtMs <= Date.now()))
      throw new OperatorError("Give the backup's time, as in --backup-time 2027-01-07T03:00:00Z.");
    const next = await resumeAfterRestore(await connect(), backupAtMs);
    console.log(`The next account gets number ${next}. Deploy the functions now.`);
  },
});
