import { expect, test } from 'vitest';
import { CALLS } from '@/domain/calls';
import { attempt } from '@/domain/refusal';
import { batchSchema } from '@/domain/schemas/feed';
import { parseOrRefuse } from '@/domain/schemas/parse';
import { cfd, forex } from '../support/symbols';

const id = '3f2b8c1e-5a4d-4e6f-8a7b-9c0d1e2f3a4b';
const SOUND = {
  saveOffice: { id, code: 'LDN', name: 'London', baseCurrency: 'GBP' },
  saveGroup: { id, officeId: id, name: 'VIP', currency: 'USD', leverage: 1, marginCallPct: '50' },
  saveClient: {
    id,
    officeId: id,
    firstName: 'Seán',
    lastName: "O'Brien",
    email: 'sean@example.com',
    phone: '+442079460958',
    country: 'GB',
    idNumber: 'P1',
  },
  createAccount: { id, clientId: id, groupId: id, type: 'live' },
  postMoneyTransaction: { accountId: id, type: 'deposit', amount: '5', idempotencyKey: 'k' },
};

const parse = (call, changes) =>
  attempt(() => parseOrRefuse(CALLS[call].input, { ...SOUND[call], ...changes }));

test.for([
  ['saveOffice', 'name', '  New   York ', 'New York'],
  ['saveOffice', 'approvalAbove', '1000', '1000.00'],
  ['saveOffice', 'updatedAt', '2024-03-04T11:00:00+01:00', '2024-03-04T10:00:00.000Z'],
  ['saveGroup', 'leverage', 1000, 1000],
  ['saveGroup', 'marginCallPct', '50.50', '50.5'],
  ['saveClient', 'email', " O'Brien+fx@Example.COM ", "o'brien+fx@example.com"],
  ['saveClient', 'phone', '020 7946 0958', '+442079460958'],
  ['saveClient', 'phone', '0049 (30) 901820', '+4930901820'],
  ['saveClient', 'phone', '\u202a+44 20\u200b 7946 0958\u202c', '+442079460958'],
  ['saveClient', 'email', '\u200bsean@exam\u00adple.com \u200e', 'sean@example.com'],
  ['saveClient', 'firstName', '伟', '伟'],
  ['saveClient', 'firstName', null, ''],
  ['saveClient', 'lastName', 'علی\u200cزاده', 'علی\u200cزاده'],
  ['postMoneyTransaction', 'amount', 19.99, '19.99'],
  ['postMoneyTransaction', 'amount', '10000000.00', '10000000.00'],
  ['postMoneyTransaction', 'comment', '💶'.repeat(500), '💶'.repeat(500)],
] as const)('%s takes a sound %s (%#)', ([call, field, given, kept]) => {
  expect(parse(call, { [field]: given })[field]).toBe(kept);
});

test.for([
  ['saveOffice', 'code', 'office-code', ['ldn', 'LD', 'LONDONCITY', 'L N']],
  ['saveOffice', 'name', 'required', ['  ', '\u200e', null, undefined]],
  ['saveOffice', 'name', 'invalid', ['a\u0000b', '\ud800']],
  ['saveOffice', 'name', 'too-long', ['x'.repeat(81)]],
  ['saveOffice', 'baseCurrency', 'invalid', ['gbp', 'ABC']],
  ['saveOffice', 'approvalAbove', 'negative', ['-1']],
  ['saveOffice', 'approvalAbove', 'too-many-decimals', ['0.001']],
  ['saveGroup', 'leverage', 'leverage', [0, 1001, 1.5, '100']],
  ['saveGroup', 'marginCallPct', 'not-a-number', ['50,5', '50%']],
  ['saveGroup', 'officeId', 'invalid', ['a/b']],
  ['saveClient', 'email', 'email', ['sean', 'sean@example', 'a@b.c, d@e.f']],
  ['saveClient', 'phone', 'phone', ['12', 'none']],
  ['saveClient', 'country', 'invalid', ['ZZ']],
  ['createAccount', 'source', 'invalid', ['..', '__x__']],
  ['postMoneyTransaction', 'comment', 'too-long', ['x'.repeat(501)]],
  ['postMoneyTransaction', 'idempotencyKey', 'required', ['', null]],
  ['postMoneyTransaction', 'bookOnly', 'invalid', [true]],
] as const)('%s refuses its %s as %s', ([call, field, problem, values]) => {
  for (const value of values) {
    const { details } = parse(call, { [field]: value });
    expect(details).toEqual({ reason: 'invalid-input', fields: { [field]: problem } });
  }
});

test.for([
  ['zero', ['0', '-0.00', 0]],
  ['negative', ['-5']],
  ['too-many-decimals', ['1.234', 0.001]],
  ['above-limit', ['10000000.01']],
  ['above-limit', ['-10000000.01'], 'adjustment'],
  ['not-a-number', ['1,5', '1e3', '+5', ' 5', '', null, true, ['5'], 1e21, 0.1 + 0.2, NaN]],
] as const)('an amount on the wire is %s: %j', ([problem, amounts, type = 'deposit']) => {
  for (const amount of amounts) {
    const { details } = parse('postMoneyTransaction', { amount, type, comment: 'Fee' });
    expect(details).toEqual({ reason: 'invalid-amount', fields: { amount: problem } });
  }
});

test('a form hears of all its faults at once', () => {
  expect(parse('saveClient', { lastName: '', email: 'sean', phone: '12' }).details.fields).toEqual({
    lastName: 'required',
    email: 'email',
    phone: 'phone',
  });
});

test('a login needs a source', () => {
  expect(parse('createAccount', { login: '7' }).details.fields).toEqual({
    source: 'login-needs-source',
  });
});

const MONEY = { seq: 1, time: '2024-03-04T10:00:00Z', kind: 'money', type: 'deposit', amount: '1' };

test.for([
  ['none', { symbols: [cfd('FTSE100', 'GBP'), cfd('BTCUSDT', 'USDT')], quotes: null, extra: 1 }],
  ['none', { events: [{ ...MONEY, login: '7', account: null }] }],
  ['symbols.0.baseCurrency', { symbols: [forex('EURUSD', { baseCurrency: 5 })] }],
  ['events.0.account', { events: [MONEY] }],
  ['events.0.account', { events: [{ ...MONEY, login: '7', account: 100001 }] }],
  ['events.0.amount', { events: [{ ...MONEY, login: '7', amount: '1,5' }] }],
] as const)('a batch’s fault is %s (%#)', ([field, batch]) => {
  const { error } = batchSchema.safeParse({ source: 'live-1', ...batch });
  expect(error?.issues[0]?.path.join('.') ?? 'none').toBe(field);
});
