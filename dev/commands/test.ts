import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { startChild } from '../stack/children';
import { runCommand } from '../stack/command';
import { startEmulators } from '../stack/emulators';

const LOGS = '.cache/test-logs';
const TIMED = 'check 3:';

const logOf = (stage: string) => `${LOGS}/${stage}.log`;
const failed: string[] = [];

async function run(stage: string, script: string, ...args: string[]): Promise<boolean> {
  const startedAt = Date.now();
  const log = openSync(logOf(stage), 'w');
  const { exitCode } = startChild('npm', ['run', '--silent', script, '--', ...args], {
    stdio: ['ignore', log, log],
    env: { ...process.env, OFFDESK_EMULATORS_UP: '1' },
  });
  const hasPassed = (await exitCode) === 0;
  if (!hasPassed) failed.push(stage);
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  const whySkipped = hasPassed && /^Skipped: (.*)/.exec(readFileSync(logOf(stage), 'utf8'))?.[1];
  if (whySkipped) console.log(`skipped ${stage}: ${whySkipped}`);
  else console.log(`${hasPassed ? 'passed' : 'FAILED'}  ${stage} (${seconds} s)`);
  return hasPassed;
}

async function runStages(emulators: Promise<unknown>): Promise<void> {
  const unit = run('unit', 'test:unit').then(() => run('hermes', 'test:hermes'));
  const built = run('web-build', 'build:web');
  await emulators;
  const native = run('native', 'test:native');
  // The server's tests and the acceptance checks both use the Functions emulator's one project.
  await run('server', 'test:server');
  if (await built) await run('browser', 'test:browser', '--grep-invert', TIMED);
  await Promise.all([unit, native]);
  // With the machine to itself, since it holds the app to two seconds.
  if (await built)
    await run('timed-check', 'test:browser', '--grep', TIMED, '--output', 'test-results/timed');
  await run('indexes', 'test:indexes');
}

// Runs each stage as soon as it can. Only those that fail have their output shown, at the end.
runCommand(async () => {
  mkdirSync(LOGS, { recursive: true });
  console.log(`Testing. Each stage writes to ${LOGS}/.`);
  const emulators = startEmulators();
  await Promise.race([runStages(emulators), emulators.then(({ stopped }) => stopped)]);

  for (const stage of failed)
    console.log(`\n===== ${stage} =====\n${readFileSync(logOf(stage), 'utf8')}`);
  console.log(failed.length > 0 ? `Failed: ${failed.join(', ')}.` : 'All passed.');
  return failed.length > 0 ? 1 : 0;
});
