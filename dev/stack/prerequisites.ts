import { spawnSync } from 'node:child_process';
import { PlainError } from './command';

const PROGRAMS = [
  { command: 'java', flag: '-version', advice: 'Java is missing: install Java 17 or later.' },
  {
    command: 'firebase',
    flag: '--version',
    advice: 'The Firebase CLI is missing: npm install --global firebase-tools@14',
  },
];

export function requirePrograms(): void {
  for (const { command, flag, advice } of PROGRAMS) {
    if (spawnSync(command, [flag], { stdio: 'ignore' }).status !== 0) throw new PlainError(advice);
  }
}
