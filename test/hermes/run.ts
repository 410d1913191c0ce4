import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const BUNDLE = '.cache/hermes-tests.js';
const BUILDS = { 'linux-x64': 'linux64-bin', 'darwin-x64': 'osx-bin', 'win32-x64': 'win64-bin' };
const TESTS_PHONE_CODE = /from '@\/(domain|lib)\//;
const NEEDS_NODE = /from '(@\/(dev|functions|hooks|scripts|services)\b|node:(?!crypto))/;

const testFiles = ['test/domain', 'test/app']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`))
  .filter((file) => file.endsWith('.test.ts') && TESTS_PHONE_CODE.test(readFileSync(file, 'utf8')));
const needsNode = (file) => NEEDS_NODE.test(readFileSync(file, 'utf8'));

/** One script, in the syntax that Expo's Babel preset leaves for a phone. */
function bundle(files) {
  const loaders = files.map((file) => `'${file}': () => require('./${file}')`);
  const { outputFiles } = buildSync({
    stdin: {
      contents: `require('./test/hermes/globals'); require('vitest').runFiles({${loaders}});`,
      resolveDir: '.',
    },
    alias: { vitest: './test/hermes/vitest.ts', 'node:crypto': './test/hermes/nodeCrypto.ts' },
    bundle: true,
    write: false,
  });
  return transformSync(outputFiles[0].text, {
    filename: BUNDLE,
    presets: [
      [
        require.resolve('expo/internal/babel-preset'),
        { enableBabelRuntime: false, worklets: false, reanimated: false },
      ],
    ],
    caller: { name: 'metro', bundler: 'metro', platform: 'android', engine: 'hermes' },
    compact: true,
    retainLines: true,
  }).code;
}

function run() {
  const machine = `${process.platform}-${process.arch}`;
  if (!BUILDS[machine]) {
    console.log(`Skipped: Hermes has no build for ${machine}.`);
    return 0;
  }
  console.log(`Left to Node: ${testFiles.filter(needsNode).join(', ')}`);
  mkdirSync('.cache', { recursive: true });
  writeFileSync(BUNDLE, bundle(testFiles.filter((file) => !needsNode(file))));
  const hermes = `node_modules/hermes-engine-cli/${BUILDS[machine]}/hermes`;
  const { stdout, stderr, error } = spawnSync(hermes, ['-w', BUNDLE], { encoding: 'utf8' });
  if (error) throw error;
  console.log(stdout + stderr);
  // Hermes exits with 0 even when a test never ends, so only the last line counts.
  return /\n[1-9]\d* passed, 0 failed\s*$/.test(stdout) ? 0 : 1;
}

process.exitCode = run();
