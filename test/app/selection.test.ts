import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeRows, splitSelection, withinOffices } from '@/lib/lists/selection';

const names = (prefix, count) => Array.from({ length: count }, (_, index) => `${prefix}${index}`);
const pairsOf = ({ anyOf }) =>
  anyOf.officeId.flatMap((office) => anyOf.type.map((type) => `${office} ${type}`));

test('a split selection asks for each combination once, at most 30 to a query', () => {
  const sizes = [fc.nat(70), fc.nat(8), fc.integer({ min: 1, max: 2 })];
  const property = fc.property(...sizes, (offices, types, tokens) => {
    const whole = {
      from: 'logEvents',
      anyOf: { officeId: names('o', offices), type: names('t', types) },
      tokens: names('w', tokens),
    };
    const parts = splitSelection(whole);
    expect(parts.flatMap(pairsOf).sort()).toEqual(pairsOf(whole).sort());
    expect(
      parts.filter((part) => pairsOf(part).length * tokens > 30 || pairsOf(part).length === 0),
    ).toEqual([]);
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});

test('merged answers keep the order, ties by id, and the limit', () => {
  const row = (id, createdAt, ordinal) => ({ id, createdAt, ordinal });
  const selection = {
    from: 'logEvents',
    orderBy: [
      ['createdAt', 'desc'],
      ['ordinal', 'desc'],
    ],
    limit: 4,
  };
  const parts = [
    [row('a', '2', 10), row('b', '1', 0), row('e', '0', 0)],
    [row('c', '2', 9), row('d', '1', 0)],
  ];
  expect(mergeRows(parts, selection).map(({ id }) => id)).toEqual(['a', 'c', 'd', 'b']);
});

test('a dealer’s query names their offices, and with none asks nothing', () => {
  const clients = { from: 'clients' };
  expect(withinOffices(clients, { role: 'dealer', officeIds: ['x'] }).anyOf).toEqual({
    officeId: ['x'],
  });
  expect(withinOffices(clients, { role: 'admin', officeIds: [] })).toBe(clients);
  expect(splitSelection(withinOffices(clients, { role: 'dealer', officeIds: [] }))).toEqual([]);
});
