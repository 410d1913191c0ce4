import { startChild } from '../stack/children';
import { PlainError, runCommand } from '../stack/command';
import { startEmulators } from '../stack/emulators';

// Runs its arguments as a command, with the emulators up. Nested runs share the outer one's.
runCommand(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new PlainError('Name the command to run.');
  const emulators = process.env.OFFDESK_EMULATORS_UP ? [] : [(await startEmulators()).stopped];
  const { exitCode } = startChild(command, args, {
    env: { ...process.env, OFFDESK_EMULATORS_UP: '1' },
  });
  return Promise.race([exitCode, ...emulators]);
});
