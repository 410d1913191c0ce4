import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchQueryOf } from '@/domain/search/query';
import { searchableClient } from '@/domain/search/tokens';

const DETAILS = {
  email: 'the.boss+fx@example.com',
  phone: '+442079460958',
  idNumber: 'QQ-123456-C',
};

const clientNamed = (firstName, lastName) =>
  searchableClient({ firstName, lastName, ...DETAILS }, [
    { id: '', number: 100042, login: 'MT-88007' },
  ]);

/** As the database and then the app would decide it. */
function finds(record, typed) {
  const { tokens, matches } = searchQueryOf(typed);
  return tokens.some((token) => record.searchTokens.includes(token)) && matches(record);
}

test.for([
  ['John', 'Smith', ['j', 'SMI', 'jo sm', 'sm jo', ' smith,  john ']],
  ['José María', 'Núñez-García', ['jose', 'NUNEZ', 'garcía mar', 'nunezgar', 'ga jo nu']],
  ['Seán', "O'Brien", ["o'brien", 'O’Br', 'obrien', 'o brien', 'brien', "se o'b", 'obr sean']],
  ['Łukasz', 'Großøy', ['lukasz', 'grossoy']],
  ['Işık', 'İnan', ['isik inan', 'IŞIK']],
  ['Οδυσσέας', 'Ελύτης', ['ΟΔΥΣ', 'ελυτης']],
  ['Пётр', 'Чайковский', ['петр', 'ЧАЙК пё']],
  ['أَحْمَد', 'مصطفى', ['احمد', 'أح', 'مصطفي احم']],
  ['عبدالله', 'الرشيد', ['رشيد', 'عبد الله', 'عبد ال', 'عبد الله الرشيد', 'رشيد عبدالله', 'الر']],
  ['محمد عبد الرحمن', 'رشيد', ['عبدالرحمن', 'الرشيد', 'عبدالرحمن الرشيد', 'محمد عبدالرحمن']],
  [
    'Jürgen',
    'Müller-Groß',
    ['mueller', 'muel', 'juergen muller', 'gross mueller', 'Jürgen Müller'],
  ],
  ['Soeren', 'Mueller', ['müller', 'Sören Müller']],
  ['', 'Acme Trading Ltd.', ['acme', 'trading acme', 'acmetr']],
  ['小明', '王', ['王', '王小', '王小明', '小明 王']],
  ['민준', '김', ['김', '김민', '김미', '민준 김']],
  ['𠮷子', '田中', ['𠮷', '田中𠮷']],
] as const)('%s %s is found by %j', ([firstName, lastName, searches]) => {
  const client = clientNamed(firstName, lastName);
  expect(searches.filter((typed) => !finds(client, typed))).toEqual([]);
});

test.for([
  ['e-mail', ['The.Boss+FX@example.com', 'the.bo', 'the.boss+fx@']],
  [
    'phone',
    ['+44 20 7946 0958', '020-7946-0958', '2079 46', '0044 2079', '+44 (0)20 7946', '٠٢٠٧٩'],
  ],
  ['phone with a needless zero', ['+44 020 7946 0958', '+44020794', '0044 020 7946']],
  ['the end of the phone', ['946 0958', '460958', '0958', 'smith 0958']],
  ['ID number', ['qq123456c', 'QQ 12 34', 'smith qq123456']],
  ['account number', ['100042', '#10004', 'smith 100042']],
  ['login', ['mt-88007', 'MT88']],
] as const)('a client is found by %s', ([, searches]) => {
  const client = clientNamed('John', 'Smith');
  expect(searches.filter((typed) => !finds(client, typed))).toEqual([]);
});

test.for([
  ['0050216', ['50216', '502', '0050216']],
  ['MT5-7001', ['7001', 'mt5 7001', 'MT5-70']],
  ['007001-mt5', ['7001', '007001']],
] as const)('login %s is found by %j', ([login, searches]) => {
  const client = searchableClient({ firstName: 'John', lastName: 'Smith', ...DETAILS }, [
    { id: '', number: 100042, login },
  ]);
  expect(searches.filter((typed) => !finds(client, typed))).toEqual([]);
});

test('an Italian phone is found with the zero that it keeps abroad', () => {
  const person = { ...DETAILS, firstName: '', lastName: 'Rossi', phone: '+390236618300' };
  expect(finds(searchableClient(person, []), '+39 02 3661')).toBe(true);
});

test('a search asks for at most two tokens, and long names store few', () => {
  for (const typed of ['Jürgen Müller', 'عبدالله الرشيد', '+44 07911', 'jo sm'])
    expect(searchQueryOf(typed).tokens).toHaveLength(2);
  expect(clientNamed('Konstantinos', 'Papadopoulos').searchTokens.length).toBeLessThan(200);
});

test('every word typed must fit, from the start of a word', () => {
  const client = clientNamed('John', 'Smith');
  const misses = [
    'mith',
    'john smythe',
    'john smith x',
    'jones 100042',
    '100043',
    '0001',
    'joe',
    'the.boss@example',
  ];
  expect(misses.filter((typed) => finds(client, typed))).toEqual([]);
  expect(searchQueryOf(' -, ')).toBeNull();
});

test('any starts of both names find their client, in either order', () => {
  const name = fc.string({
    unit: fc.constantFrom(...'abÉñßøЖйعلي王明김민'),
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  const cut = fc.integer({ min: 1, max: 40 });
  const property = fc.property(name, name, cut, cut, (first, last, a, b) => {
    const starts = [first.slice(0, a), last.slice(0, b)];
    const client = clientNamed(first, last);
    return finds(client, starts.join(' ')) && finds(client, starts.reverse().join(' '));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
