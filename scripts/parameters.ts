import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { OperatorError } from './operator';

/** The Firebase CLI keeps a deployment's parameters in this file. */
export function deployedParameters(projectId: string) {
  const file = `functions/.env.${projectId}`;
  // A demo project exists only on the emulators, where the defaults apply.
  if (!existsSync(file) && !projectId.startsWith('demo-'))
    throw new OperatorError(
      `${file} is missing. It has the region and time zone: copy it from the checkout that you deployed from.`,
    );
  const set = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
  return { REGION: 'us-central1', TIME_ZONE: 'UTC', ...set };
}
