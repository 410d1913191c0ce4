import { FORMAT_VERSION } from '@/domain/records/collections';
import { upgradeFormat } from '@/functions/src/upgrade/upgradeFormat';
import { runOperatorCommand } from './operator';
import { deployedParameters } from './parameters';

runOperatorCommand({
  usage: 'npm run upgrade-data -- --project ID',
  takesAnyFormat: true,
  async run({ projectId, connect }) {
    await upgradeFormat(await connect(deployedParameters(projectId).TIME_ZONE));
    console.log(`The database has format ${FORMAT_VERSION}.`);
  },
});
