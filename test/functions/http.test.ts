import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import logins from '@/dev/logins.json';
import { PROJECT_ID } from '@/dev/settings';
import { callOverHttp, functionUrl, sendBatch, signatureHeaders, signIn } from '@/dev/stack/wire';
import { receiveBatch } from '@/functions/src/feed/receive';
import { openBrokerage } from '../support/brokerage';
import { importRequest } from '../support/imports';
import { moneyEvent, times } from './scenes';

// The one file that uses the Functions emulator's project, so its tests run in turn.

let brokerage;
let account;
let token;

beforeAll(async () => {
  brokerage = await openBrokerage({ projectId: PROJECT_ID });
  ({ account } = await brokerage.desk());
  token = await signIn(logins.admin);
});

afterAll(() => brokerage.close());

async function post(name, body, headers) {
  const response = await fetch(functionUrl(name), {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', ...headers },
  });
  return { status: response.status, body: await response.json() };
}

describe('a callable', () => {
  const posting = (type, amount) => ({
    accountId: account.id,
    type,
    amount,
    idempotencyKey: randomUUID(),
  });
  const call = (data, headers = { authorization: `Bearer ${token}` }) =>
    post('postMoneyTransaction', JSON.stringify({ data }), headers);

  test('refuses arrays nested 3,000 deep', async () => {
    const body = `{"data":${'['.repeat(3000)}${']'.repeat(3000)}}`;
    expect(await post('getStatus', body, { authorization: `Bearer ${token}` })).toMatchObject({
      status: 400,
      body: { error: { details: { reason: 'too-large' } } },
    });
  });

  test('takes null for an absent field and a number for an amount', async () => {
    const nulls = { comment: null, acknowledgeRisk: null, bookOnly: null };
    expect(
      await callOverHttp(token, 'postMoneyTransaction', { ...posting('deposit', 500), ...nulls }),
    ).toEqual({
      outcome: 'posted',
      id: expect.any(String),
      receipt: '100001-2',
      balance: '500.00',
      credit: '0.00',
    });
  });

  test.for([
    [
      'deposit',
      '1,5',
      'INVALID_ARGUMENT',
      { reason: 'invalid-amount', fields: { amount: 'not-a-number' } },
    ],
    ['withdrawal', '600', 'FAILED_PRECONDITION', { reason: 'insufficient-funds' }],
  ])('refuses a %s of %s with a typed error', async ([type, amount, status, details]) => {
    expect(await call(posting(type, amount))).toMatchObject({
      status: 400,
      body: { error: { status, details } },
    });
  });

  test('takes a file of 20,000 rows, far past the limit of other requests', async () => {
    const rows = Array.from({ length: 20_000 }, (_, n) => `${n},Client ${n},0.01`);
    const file = ['Login,Name,Balance', ...rows].join('\n');
    const request = importRequest('accounts', { id: account.officeId }, file, { source: 'old' });
    expect(await callOverHttp(token, 'checkImport', request)).toMatchObject({
      ready: 20_000,
      problems: [],
      totals: expect.arrayContaining([expect.objectContaining({ amount: '200.00' })]),
    });
  });

  test('tells a call with no token from one with no rights', async () => {
    const stranger = { email: 'stranger@example.com', password: randomUUID() };
    await brokerage.server.auth.createUser(stranger);
    for (const [headers, status] of [
      [{}, 'UNAUTHENTICATED'],
      [{ authorization: `Bearer ${await signIn(stranger)}` }, 'PERMISSION_DENIED'],
    ]) {
      const { body } = await call(posting('deposit', '1'), headers);
      expect(body.error).toMatchObject({ status, details: { reason: 'not-allowed' } });
    }
  });
});

describe('the feed', () => {
  const BODY = '{ "source": "Zürich" }';
  const OTHER_SECRET = `whsec_${randomBytes(24).toString('base64')}`;
  const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000);

  test.for([
    ['missing', 401, () => ({})],
    ['by another secret', 401, () => signatureHeaders(BODY, OTHER_SECRET)],
    ['of another body', 401, () => signatureHeaders('{}')],
    ['six minutes old', 401, () => signatureHeaders(BODY, logins.feedSecret, minutesAgo(6))],
    ['two minutes old', 200, () => signatureHeaders(BODY, logins.feedSecret, minutesAgo(2))],
  ] as const)('answers a signature that is %s with %i', async ([, status, headers]) => {
    expect((await post('ingestTrading', BODY, headers())).status).toBe(status);
  });

  // The emulator's secret is fixed, so these hand the setting to the receiver.
  test.for([
    ['no secret', 401, ''],
    ['an empty secret', 401, 'whsec_'],
    ['a new secret beside the old', 200, `${OTHER_SECRET} ${logins.feedSecret}`],
    ['a new secret alone', 401, OTHER_SECRET],
  ] as const)('with %s answers %i', async ([, status, secrets]) => {
    const request = { method: 'POST', headers: signatureHeaders(BODY), rawBody: Buffer.from(BODY) };
    expect((await receiveBatch(brokerage.server, request, secrets)).status).toBe(status);
  });

  test('takes only POST', async () => {
    expect((await fetch(functionUrl('ingestTrading'))).status).toBe(405);
  });

  test('answers a batch, a gap, a restart and a malformed event', async () => {
    for (const [seq, time, status, body] of [
      [1, '2024-03-04T10:00:00Z', 200, { nextSeq: 2, held: [] }],
      [3, '2024-03-04T11:00:00Z', 409, { nextSeq: 2 }],
      [1, '2024-03-04T11:00:00Z', 422, { nextSeq: 2 }],
      [2, '2024-03-04T11:00:00', 400, { field: 'events.0.time', error: expect.any(String) }],
    ]) {
      const events = [moneyEvent(account, '1', { seq, time })];
      expect(await sendBatch({ source: 'live-1', events })).toEqual({ status, body });
    }
  });

  test.for([
    ['events', times(1001, () => ({}))],
    ['quotes', times(10_001, () => ({}))],
    ['symbols', times(2001, () => ({}))],
    ['bytes', ' '.repeat(2 * 1024 * 1024)],
  ] as const)('refuses too many %s, and applies nothing', async ([field, content]) => {
    expect((await sendBatch({ source: 'flood', [field]: content })).status).toBe(413);
    expect(await brokerage.read('sources', 'flood')).toBeUndefined();
  });
});
