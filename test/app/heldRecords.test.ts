import { expect, test } from 'vitest';
import { searchHeldRecords } from '@/lib/lists/heldRecords';
import { cacheKey } from '@/lib/storage/cacheKey';

/** As the offline copy keeps one. */
const client = (id, lastName) => ({
  id,
  firstName: 'Ada',
  lastName,
  email: '',
  phone: '',
  idNumber: '',
  accounts: [],
  sortKey: lastName.toLowerCase(),
  searchTokens: [],
});
const account = {
  id: 'a',
  number: 100001,
  login: 'MT5-7001',
  clientName: 'Ada Zeller',
  searchTokens: [],
};
const read = (key, savedAtMs, data) => [key, { data, savedAtMs }];

const READS = [
  read(cacheKey.record('clients', '4'), 1, client('4', 'Zeller')),
  read(cacheKey.record('clients', '2'), 3, client('2', 'Lovelace')),
  read(cacheKey.record('clients', '3'), 3, null),
  read(cacheKey.pages({ from: 'clients' }, ''), 2, {
    rows: [client('1', 'Abbott'), client('2', 'Byron'), client('3', 'Clarke')],
  }),
  read(cacheKey.pages({ from: 'clients' }, 'mor'), 2, { rows: [client('5', 'Moreau')] }),
  read(cacheKey.live({ from: 'accounts' }), 2, [account]),
  read(cacheKey.call('getStatus', {}), 2, { balance: '0.00' }),
];
const found = (list, search) => searchHeldRecords(list, READS, search).map(({ data }) => data);

test('every record that was read is found once, as it last stood, in the Directory’s order', () => {
  const names = (search) => found('clients', search).map(({ lastName }) => lastName);
  expect(names('')).toEqual(['Abbott', 'Lovelace', 'Moreau', 'Zeller']);
  expect(['zel ada', 'byron', 'clarke'].map(names)).toEqual([['Zeller'], [], []]);
});

test.for(['zeller', '100001', '7001'])('a held account is found by %s', (search) => {
  expect(found('accounts', search)).toEqual([account]);
});
