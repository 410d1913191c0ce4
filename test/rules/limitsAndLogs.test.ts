import { write } from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import logins from '@/dev/logins.json';
import { LIMITS } from '@/domain/limits';
import { toHttpsError } from '@/functions/src/calls/httpsError';
import { refusalOf } from '../support/serverTest';
import { CALLABLES } from './accessTable';
import { fieldsOf, shareWorld } from './world';

vi.mock('firebase-functions/logger', () => ({ write: vi.fn() }));

const world = shareWorld();

// Each fits a request, so only the field's own limit can refuse it.
const OVERSIZED = [
  'a'.repeat(40_000),
  '1'.repeat(40_000),
  Array.from({ length: 1000 }, () => randomUUID()),
  { nested: 'a'.repeat(40_000) },
  1e300,
];

test.for(Object.keys(CALLABLES))('%s limits its request, and each field of it', async (use) => {
  const input = await world.requests[use]();
  const refusalWith = (field, value) =>
    refusalOf(world.call(CALLABLES[use][0], use, { ...input, [field]: value }));

  const padded = await refusalWith('padding', 'a'.repeat(LIMITS.requestCharacters));
  expect(padded.reason).toBe('too-large');
  for (const field of fieldsOf(use)) {
    const refusals = await Promise.all(OVERSIZED.map((value) => refusalWith(field, value)));
    for (const { fields } of refusals) expect(fields).toHaveProperty(field);
  }
});

describe('logs', () => {
  test('are a fixed sentence with an error code, except for a failed call', () => {
    const fixedLine =
      /import \{ warn \} from 'firebase-functions\/logger'|\bwarn\('[\w ]+', \{ code \}\)/g;
    const anyLogging = /\bconsole\.\w|\blogger\b|\bwarn\(|process\.std/;
    const writers = ['functions/src', 'domain']
      .flatMap((folder) =>
        readdirSync(folder, { recursive: true }).map((file) => path.join(folder, String(file))),
      )
      .filter((file) => file.endsWith('.ts'))
      .filter((file) => anyLogging.test(readFileSync(file, 'utf8').replace(fixedLine, '')));
    expect(writers).toEqual([path.join('functions/src/calls/httpsError.ts')]);
  });

  test('hold nothing of a refusal', async () => {
    vi.mocked(write).mockClear();
    const taken = {
      ...(await world.requests['saveClient: create']()),
      email: world.home.client.email,
    };
    const reply = await world.call('administrator', 'saveClient', taken).catch(toHttpsError);
    expect(reply).toMatchObject({ details: { reason: 'email-taken' } });
    expect(write).not.toHaveBeenCalled();
  });

  test.for([
    [9, 'The query requires an index. You can create it here: https://console.example/x'],
    [7, 'Missing or insufficient permissions.'],
    [3, 'Transaction too big. Decrease transaction size.', 'too big'],
    ['auth/internal-error', 'No user "ada@example.com"', 'No user "(an address)"'],
  ])('tell the cause of error %s', ([code, message, cause = message]) => {
    toHttpsError(Object.assign(new Error(message), { code }));
    expect(write).toHaveBeenLastCalledWith(expect.objectContaining({ code, cause }));
  });

  test("tell a failure's kind and place, and neither they nor the reply quote it", () => {
    vi.mocked(write).mockClear();
    const { lastName, email, phone, idNumber } = world.home.client;
    const secrets = [lastName, email, phone, idNumber, logins.feedSecret, logins.admin.password];
    const quoted = secrets.map((secret) => `    at ${secret}`).join('\n');
    const failure = Object.assign(new TypeError(`Cannot store\n${quoted}`, { cause: quoted }), {
      code: 3,
      details: quoted,
    });

    const reply = toHttpsError(failure).toJSON();
    const logged = JSON.stringify(vi.mocked(write).mock.calls);
    expect(logged).toMatch(/TypeError.*limitsAndLogs\.test\.ts/);
    for (const secret of secrets) expect(logged + JSON.stringify(reply)).not.toContain(secret);
  });
});
