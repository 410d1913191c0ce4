import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decimal, sumDecimals } from '@/domain/decimal';
import { addMinor, amountText, minorText, negateMinor, toMinor } from '@/domain/money';

test.for([
  ['0.29', 'USD', 29],
  ['-0', 'USD', 0],
  ['500.00', 'JPY', 500],
  ['1.005', 'KWD', 1005],
  ['90071992547409.91', 'USD', Number.MAX_SAFE_INTEGER],
] as const)('%s %s is %i minor units', ([amount, currency, minor]) => {
  expect(toMinor(amount, currency)).toBe(minor);
});

test('booked money is never a fraction, an unsafe integer or minus zero', () => {
  expect(() => toMinor('0.001', 'USD')).toThrow('invalid-amount');
  expect(() => toMinor('90071992547409.92', 'USD')).toThrow('too-large');
  expect(() => addMinor(Number.MAX_SAFE_INTEGER, 2, -2)).toThrow('too-large');
  expect(() => addMinor(0.5, 0.5)).toThrow('too-large');
  expect(negateMinor(0)).toBe(0);
});

test('every safe amount survives the trip to text and back', () => {
  const currencies = fc.constantFrom('JPY', 'USD', 'KWD', 'CLF');
  const property = fc.property(fc.maxSafeInteger(), currencies, (minor, currency) => {
    expect(toMinor(minorText(minor, currency), currency)).toBe(minor);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.for([
  ['1.005', 'USD', '1.01'],
  ['-1.005', 'USD', '-1.01'],
  ['1.00499999', 'USD', '1.00'],
  ['-0.004', 'USD', '0.00'],
  ['2.5', 'JPY', '3'],
  ['1', 'KWD', '1.000'],
  ['1e21', 'JPY', '1000000000000000000000'],
] as const)('%s %s is printed as %s', ([amount, currency, text]) => {
  expect(amountText(decimal(amount), currency)).toBe(text);
});

test('thirds that make half a cent round as half a cent', () => {
  const third = decimal('0.001').div(3);
  expect(amountText(sumDecimals([third, third, third, '0.004']), 'USD')).toBe('0.01');
});
