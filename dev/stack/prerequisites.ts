import { spawnSync } from 'node:child_process';
import { connect } from 'node:net';
import { HOST } from '../settings';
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

export const isListening = (port: number) =>
  new Promise<boolean>((resolve) => {
    const socket = connect(port, HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isListening(port))
      throw new PlainError(`Port ${port} is busy: stop the program that uses it.`);
  }
}
