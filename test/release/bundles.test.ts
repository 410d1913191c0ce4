import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import logins from '@/dev/logins.json';
import { PROJECT_ID } from '@/dev/settings';
import { devDependencies } from '@/package.json';

const OUTPUT = '.cache/release';

beforeAll(() => {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'release-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-project',
  };
  // As text, so that it can be searched; Hermes's compiler also has no build for Arm.
  execFileSync(
    'npx',
    ['expo', 'export', '--clear', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT],
    { env },
  );
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function read(ending) {
    const folder = `${OUTPUT}/_expo/static/js/${platform}`;
    return readFileSync(
      `${folder}/${readdirSync(folder).find((name) => name.endsWith(ending))}`,
      'utf8',
    );
  }

  test('holds the app, and nothing from dev/, test/ or the server', () => {
    const own = JSON.parse(read('.map')).sources.map((source) => source.replace(process.cwd(), ''));
    expect(own).toContain('/components/status/StatusView.tsx');
    expect(own.filter((source) => /^\/(dev|test|functions|scripts)\//.test(source))).toEqual([]);
  });

  test('holds no library that only the server or the tests need', () => {
    const { sources } = JSON.parse(read('.map'));
    const isBundled = (name) => sources.some((source) => source.includes(`/node_modules/${name}/`));
    expect(isBundled('zod')).toBe(true);
    expect(Object.keys(devDependencies).filter(isBundled)).toEqual([]);
  });

  test('holds its configuration, and no test login', () => {
    const code = read('.js');
    const present = [
      'release-project',
      PROJECT_ID,
      logins.admin.password,
      logins.feedSecret,
    ].filter((text) => code.includes(text));
    expect(present).toEqual(['release-project']);
  });
});
