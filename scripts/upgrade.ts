import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { FORMAT_VERSION } from '@/domain/records/collections';
import { upgradeFormat } from '@/functions/src/upgrade/upgradeFormat';
import { runOperatorCommand } from './operator';

/** The Firebase CLI keeps a deployment's parameters in this file. */
function deployedTimeZone(projectId = ''): string {
  const file = `functions/.env.${projectId}`;
  const parameters: { TIME_ZONE?: string } = existsSync(file)
    ? parseEnv(readFileSync(file, 'utf8'))
    : {};
  return parameters.TIME_ZONE ?? 'UTC';
}

runOperatorCommand({
  usage: 'npm run upgrade-data -- --project ID',
  takesAnyFormat: true,
  async run({ options, connect }) {
    await upgradeFormat(await connect(deployedTimeZone(options.project)));
    console.log(`The database has format ${FORMAT_VERSION}.`);
  },
});
