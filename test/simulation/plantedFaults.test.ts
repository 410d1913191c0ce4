import { build } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { audit } from './auditor';

/** A piece of the ledger's code, what takes its place, and what the auditor then says. */
const FAULTS = {
  'a close that counts as a charge': [
    '{ settledPl: change.balanceMinor,',
    '{ charges: change.balanceMinor,',
    /: settledPl is/,
  ],
  'a late entry that stays in the old group': [
    'stays.slice(-1 - movesSince)',
    '[]',
    /: movedBalance is/,
  ],
  'a move that leaves its positions behind': [
    'legs: unpackLegs(before.legs), accounts',
    'legs: [], accounts',
    /^subledger .* lots is/,
  ],
  'an entry that counts on the day that it arrived': [
    '.dayOf(occurredAt)',
    '.dayOf(commit.now)',
    /: tradeCount is/,
  ],
  'a roster that is one entry behind': ['{ ...before, ...account });', 'before);', /^roster /],
};

let code;

beforeAll(async () => {
  const contents = `export * from './simulate'; export * from '../support/brokerage';`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: import.meta.dirname },
    bundle: true,
    platform: 'node',
    packages: 'external',
    write: false,
  });
  code = outputFiles[0].text;
});

// "Verify books" runs the same code, and so cannot see these.
test.for(Object.keys(FAULTS))('the auditor catches %s', async (name) => {
  const [sound, faulty, finding] = FAULTS[name];
  expect(code.split(sound).length - 1).toBe(1);
  const file = path.resolve('.cache/planted-faults', `${name}.cjs`);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, code.replace(sound, faulty));

  const { openBrokerage, simulate, TIME_ZONE } = createRequire(file)(file);
  const brokerage = await openBrokerage({ timeZone: TIME_ZONE });
  const run = await simulate(brokerage, { seed: 'planted', operations: 60, isGentle: true });
  await brokerage.close();
  expect(audit(run.stored, run.witnessed)).toContainEqual(expect.stringMatching(finding));
});
