import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { accountForm } from '@/lib/forms/account';
import { COUNTRY_CHOICES, CURRENCY_CHOICES } from '@/lib/forms/choices';
import { clientForm } from '@/lib/forms/client';
import { dealerForm } from '@/lib/forms/dealer';
import { groupForm } from '@/lib/forms/group';
import { mergeEdits } from '@/lib/forms/merge';
import { officeForm } from '@/lib/forms/office';
import { safeVersion } from '@/lib/forms/recordForm';
import { matching } from '@/lib/lists/matching';

const id = randomUUID();
const FORMS = {
  office: [officeForm, { name: 'London', code: 'LDN', baseCurrency: 'GBP' }],
  group: [
    groupForm,
    { name: 'Retail', officeId: id, currency: 'GBP', leverage: 30, marginCallPct: '100' },
  ],
  client: [
    clientForm(),
    {
      lastName: 'Byron',
      email: 'ada@example.com',
      phone: '+442079460958',
      country: 'GB',
      idNumber: 'P1',
      officeId: id,
    },
  ],
  account: [accountForm, { clientId: id, groupId: id }],
  dealer: [dealerForm, { email: 'dealer@example.com' }],
};

function submit(name, typed) {
  const [{ schema, valuesOf }, record] = FORMS[name];
  return schema.safeParse({ ...valuesOf({ id, ...record }), ...typed });
}

const problemsOf = ({ error }) => error.issues.map(({ path, message }) => `${path}: ${message}`);

test.each([
  ['office', 'code', ' ldn2 ', 'LDN2'],
  ['office', 'name', '  New   York ', 'New York'],
  ['office', 'approvalAbove', '25 000,5', '25000.50'],
  ['office', 'approvalAbove', '  ', null],
  ['group', 'leverage', '1:500', 500],
  ['group', 'leverage', '30:1', 30],
  ['group', 'leverage', '1:1', 1],
  ['group', 'marginCallPct', '50,5', '50.5'],
  ['group', 'marginCallPct', '80 %', '80'],
  ['client', 'lastName', " O'Brien ", "O'Brien"],
  ['client', 'email', ' Ada@Example.COM ', 'ada@example.com'],
  ['client', 'phone', '(020) 7946-0000', '+442079460000'],
  ['account', 'login', ' ', null],
  ['account', 'leverage', '1:200', 200],
  ['account', 'leverage', ' ', null],
  ['group', 'stopOutPct', '30 %', '30'],
  ['group', 'stopOutPct', '', null],
  ['dealer', 'name', ' ', null],
])('%s %s: "%s" is saved as %j', (name, field, typed, saved) => {
  expect(submit(name, { [field]: typed }).data[field]).toBe(saved);
});

test.each([
  ['office', 'code', 'L N', 'office-code'],
  ['office', 'approvalAbove', '10,000', 'ambiguous-number'],
  ['office', 'approvalAbove', '0.005', 'too-many-decimals'],
  ['office', 'approvalAbove', '-1', 'negative'],
  ['group', 'leverage', '0', 'leverage'],
  ['group', 'leverage', '1001', 'leverage'],
  ['group', 'leverage', '2,5', 'leverage'],
  ['group', 'marginCallPct', 'half', 'not-a-number'],
  ['client', 'phone', '12', 'phone'],
  ['client', 'phone', '07911 12345', 'phone'],
  ['client', 'phone', '+971 50 123 456', 'phone'],
  ['dealer', 'officeIds', Array.from({ length: 25 }, () => randomUUID()), 'too-many-offices'],
])('%s %s is refused at its field (%#)', (name, field, typed, problem) => {
  expect(problemsOf(submit(name, { [field]: typed }))).toEqual([`${field}: ${problem}`]);
});

test.each(Object.keys(FORMS))('an empty %s form names all that is missing at once', (name) => {
  const [{ schema, valuesOf }, required] = FORMS[name];
  expect(problemsOf(schema.safeParse(valuesOf({ id }))).sort()).toEqual(
    Object.keys(required)
      .map((field) => `${field}: required`)
      .sort(),
  );
});

test.each(['5000.000', '1.234', '250.120', '0.000'])(
  'a stored limit of %s KWD is saved again unchanged',
  (approvalAbove) => {
    const office = { id, name: 'Kuwait', code: 'KWT', baseCurrency: 'KWD', approvalAbove };
    expect(officeForm.schema.parse(officeForm.valuesOf(office))).toMatchObject(office);
  },
);

test('a stored client is saved again with its gaps, and with a phone that is no real number', () => {
  const gaps = { firstName: '', email: '', country: '', idNumber: '' };
  for (const phone of ['+44791112345', '']) {
    const stored = { id, ...FORMS.client[1], ...gaps, phone };
    const { schema, valuesOf } = clientForm(stored);
    expect(schema.parse(valuesOf(stored))).toMatchObject(stored);
  }
});

test('a reload keeps what only the dealer changed, and names what it replaced', () => {
  const opened = { mine: 'a', theirs: ['a'], both: 'a', alike: 'a' };
  const typed = { mine: 'm', theirs: ['a'], both: 'm', alike: 'x' };
  const saved = { mine: 'a', theirs: ['t'], both: 't', alike: 'x' };
  expect(mergeEdits(opened, typed, saved)).toEqual({
    values: { ...saved, mine: 'm' },
    replaced: [
      { name: 'theirs', lostText: '' },
      { name: 'both', lostText: 'm' },
    ],
  });
});

describe('a save that met a conflict', () => {
  const [createdAt, editedAt] = ['2026-01-05T10:00:00.000Z', '2026-01-05T11:00:00.000Z'];
  const created = { id, ...FORMS.office[1], approvalAbove: null, createdAt, updatedAt: createdAt };
  const edited = { ...created, name: 'Leeds', updatedAt: editedAt };
  const versionFor = (typed, stored) =>
    safeVersion(officeForm, submit('office', typed).data, stored);

  test('goes on as an edit of what its own first attempt created', () => {
    expect(versionFor({ name: 'City' }, created)).toBe(createdAt);
  });

  test('goes on where the record already holds just what was typed', () => {
    expect(versionFor({ name: 'Leeds', updatedAt: createdAt }, edited)).toBe(editedAt);
  });

  test('never replaces what someone else wrote', () => {
    expect(versionFor({ name: 'City' }, edited)).toBeNull();
    expect(versionFor({ name: 'City', updatedAt: createdAt }, edited)).toBeNull();
  });
});

test.each([
  ['uk', 'GB', COUNTRY_CHOICES],
  ['kingdom united', 'GB', COUNTRY_CHOICES],
  ['de', 'DE', COUNTRY_CHOICES],
  ['osterreich', 'AT', COUNTRY_CHOICES],
  ['oesterreich', 'AT', COUNTRY_CHOICES],
  [' gbp ', 'GBP', CURRENCY_CHOICES],
  ['yen', 'JPY', CURRENCY_CHOICES],
])('a picker searched for "%s" offers %s first', (search, value, choices) => {
  expect(matching(choices, search, ({ names }) => names)[0].value).toBe(value);
});
