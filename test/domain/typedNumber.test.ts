import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decimal } from '@/domain/decimal';
import { readTypedAmount } from '@/domain/typedAmount';
import { readTypedNumber } from '@/domain/typedNumber';

test.for([
  ['1234.5', ['1234.5', '1234,50', '1,234.50', '1.234,50', '1 234,50', '1\u202f234,5', '1’234.50']],
  ['1234.5', ['١٢٣٤٫٥', '۱۲۳۴٫۵', '１２３４．５', ' 01234.50\n']],
  ['1234567', ['1,234,567', '1.234.567', '1 234 567', '12,34,567']],
  ['5', ['+5', '5.', '5,00']],
  ['-20', ['\u221220', '-20', '- 20', '\u200e-20']],
  ['0.5', ['.5', ',5', '0,500']],
  ['0', ['0', '-0']],
] as const)('%s may be typed as %j', ([value, spellings]) => {
  expect(spellings.map(readTypedNumber)).toEqual(spellings.map(() => ({ value })));
});

test.for([
  ['ambiguous-number', ['1,234', '1.234', '-12,500', '100.000', '1000,000', '2500.000']],
  ['not-a-number', ['abc', '1e3', '0x10', '.', '-', '--5', '5-', '$5', '5k', '5²', 'Infinity']],
  ['not-a-number', ['1,23,4', '1.2.3', '12 34', '1,234,56', '1.234.50', '1,234 567']],
  ['required', ['', '  ']],
  ['too-long', ['1'.repeat(41)]],
] as const)('%s is said of %j', ([problem, spellings]) => {
  expect(spellings.map(readTypedNumber)).toEqual(spellings.map(() => ({ problem })));
});

test.for([
  ['USD', { value: '500' }, ['$500', '500 USD', 'usd500', 'US$ 500.00', '500$', '+$500']],
  ['USD', { value: '-20' }, ['−$20', '$-20', '-20 USD']],
  ['EUR', { value: '1234.5' }, ['1.234,50\u00a0€', '€1,234.50', 'EUR 1 234,5']],
  ['BRL', { value: '1234.5' }, ['R$ 1.234,50']],
  ['DKK', { value: '75' }, ['75,00 kr.']],
  ['JPY', { value: '1234' }, ['1,234', '1.234', '￥1,234']],
  ['USD', { problem: 'ambiguous-number', thousands: '1234' }, ['1,234', '$1.234']],
  ['KWD', { problem: 'ambiguous-number', thousands: '-1005' }, ['−1.005']],
  ['JPY', { problem: 'ambiguous-number' }, ['1000,000']],
  ['USD', { problem: 'foreign-currency', foreign: '€' }, ['€500', '500 €', 'USD 500 €']],
  ['USD', { problem: 'foreign-currency', foreign: 'GBP' }, ['500 GBP', '$500 GBP']],
  ['USD', { problem: 'foreign-currency', foreign: 'HK$' }, ['HK$500']],
  ['USD', { problem: 'too-many-decimals' }, ['25,0000', '25.00000 USD']],
  ['PGK', { problem: 'not-a-number' }, ['5K', '5 mil', '1e3', '5²', 'abc']],
] as const)('in %s, %j comes of %j', ([currency, read, spellings]) => {
  expect(spellings.map((typed) => readTypedAmount(typed, currency))).toEqual(
    spellings.map(() => read),
  );
});

test('an amount as any locale prints it is read right, or called ambiguous', () => {
  const locales = fc.constantFrom(
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'sv-SE',
    'ar-EG',
    'fa-IR',
  );
  const cents = fc.oneof(
    fc.integer({ min: -1e9, max: 1e9 }),
    fc.nat(2e6).map((whole) => whole * 100),
  );
  const property = fc.property(cents, locales, (minor, locale) => {
    const read = readTypedNumber((minor / 100).toLocaleString(locale));
    const hasOneSeparator = minor % 100 === 0 && Math.abs(minor) >= 1e5 && Math.abs(minor) < 1e8;
    if ('problem' in read && hasOneSeparator) expect(read.problem).toBe('ambiguous-number');
    else expect(read).toEqual({ value: decimal(minor).div(100).toFixed() });
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('whatever is typed keeps its digits and sign, or is refused with a cause', () => {
  const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const keys = fc.string({ unit: fc.constantFrom(...'0123456789.,.,  -+e') });
  const property = fc.property(keys, (typed) => {
    const read = readTypedNumber(typed);
    if ('problem' in read) {
      expect(['required', 'not-a-number', 'ambiguous-number']).toContain(read.problem);
      return;
    }
    expect(read.value).toMatch(/^-?\d+(\.\d+)?$/);
    expect(significant(read.value)).toBe(significant(typed));
    expect(read.value.startsWith('-')).toBe(typed.includes('-') && read.value !== '0');
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
