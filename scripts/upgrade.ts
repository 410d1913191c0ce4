import { FORMAT_VERSION } from '@/domain/records/collections';
import { upgradeFormat } from '@/functions/src/upgrade/upgradeFormat';
import { runOperatorCommand } from './operator';

runOperatorCommand({
  usage: 'npm run upgrade-data -- --project ID',
  takesAnyFormat: true,
  async run({ connect }) {
    await upgradeFormat(await connect());
    console.log(`The database has format ${FORMAT_VERSION}.`);
  },
});
