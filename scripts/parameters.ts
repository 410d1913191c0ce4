import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** The Firebase CLI keeps a deployment's parameters in this file. */
export function deployedParameters(projectId: string) {
  const file = `functions/.env.${projectId}`;
  const set = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
  return { REGION: 'us-central1', TIME_ZONE: 'UTC', ...set };
}
