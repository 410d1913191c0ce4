import { beforeAll, describe, expect, test } from 'vitest';
import { PAGE_SIZE } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { cfd } from '../support/symbols';
import { ADMINS, CALLABLES } from './accessTable';
import { fieldsOf, outcomeOf, shareWorld, tracesIn } from './world';

const HOUR_MICROS = 3600e6;
/** One has no pages, and the other's cursor holds no instant. */
const NEVER_PINNED = ['runReport: office-summary', 'verifyBooks'];
const pagedUses = Object.keys(CALLABLES).filter(
  (use) => fieldsOf(use).includes('cursor') && !NEVER_PINNED.includes(use),
);
const world = shareWorld();

// More than a page of accounts in margin call, of symbols held, and of one account's rows.
beforeAll(async () => {
  const { brokerage, home } = world;
  const symbols = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `SHARE${index}`);
  await brokerage.feed.symbols(...symbols.map((symbol) => cfd(symbol, 'USD')));
  await brokerage.feed.quote(Object.fromEntries(symbols.map((symbol) => [symbol, '1.2'])));
  const trade = { kind: 'open', side: 'buy', volume: '1', price: '1.2' };
  const events = [];
  for (const symbol of symbols) {
    const { number } = await brokerage.account(home.group, { clientId: home.client.id });
    events.push(
      { ...trade, position: `${number}`, account: number, symbol: 'EURUSD' },
      { ...trade, position: symbol, account: home.account.number, symbol },
      { ...trade, kind: 'close', position: symbol, volume: '0.5', settledPl: '0' },
      { kind: 'money', account: home.account.number, type: 'deposit', amount: '1' },
    );
  }
  await brokerage.feed.events(...events);
});

const decode = (cursor) => JSON.parse(Buffer.from(cursor, 'base64url').toString());
const encode = (content) => Buffer.from(JSON.stringify(content)).toString('base64url');

/** The value with one of its leaves replaced, in every way. A long list gives its first items. */
function* alterations(value, replacementsOf) {
  if (value === null || typeof value !== 'object') return yield* replacementsOf(value);
  for (const key of Object.keys(value).slice(0, Array.isArray(value) ? 4 : undefined)) {
    for (const altered of alterations(value[key], replacementsOf))
      yield Object.assign(structuredClone(value), { [key]: altered });
  }
}

describe.for(pagedUses)('%s', (use) => {
  const [person] = CALLABLES[use];
  let input;
  let content;
  const turnTo = (cursor) => world.call(person, use, { ...input, cursor });

  beforeAll(async () => {
    input = { ...(await world.requests[use]()), pageSize: PAGE_SIZE };
    content = decode((await turnTo(null)).next);
  });

  test('refuses a cursor that is broken, from the future or too old', async () => {
    const [micros, place] = content;
    const broken = ['', 'nonsense', encode(content).slice(0, -4), encode([micros, true])];
    for (const cursor of [...broken, encode([micros + HOUR_MICROS, place])])
      expect(await outcomeOf(turnTo(cursor)), cursor).toBe('invalid-input');
    expect(await outcomeOf(turnTo(encode([micros - HOUR_MICROS, place])))).toBe('cursor-expired');
    expect(await outcomeOf(turnTo(encode(content)))).toBe('allowed');
  });

  test('neither crashes nor opens another office, whatever place a cursor names', async () => {
    const { office, group, account } = world.abroad;
    const replacementsOf = (leaf) =>
      typeof leaf === 'number'
        ? [-1, 0.5, account.number, Number.MAX_SAFE_INTEGER]
        : ['', 'a/b', office.id, `${group.id}_live`, account.id];
    for (const place of alterations(content[1], replacementsOf)) {
      const reply = await turnTo(encode([content[0], place])).catch((error) => {
        expect(error, JSON.stringify(place)).toBeInstanceOf(Refusal);
        return error.details;
      });
      // A reply may repeat what its cursor said, and no more.
      expect(tracesIn([reply, place], world.abroad)).toEqual(tracesIn(place, world.abroad));
    }
  });

  test("shows nothing of the office to another's dealer who got hold of a cursor", async () => {
    const borrow = (changes) =>
      world.call("another office's dealer", use, { ...input, ...changes, cursor: encode(content) });
    expect(await outcomeOf(borrow({}))).toBe('not-allowed');
    if (CALLABLES[use] === ADMINS || !input.officeId) return;
    const reply = await borrow({ officeId: null, groupId: null }).catch((error) => error.details);
    expect(tracesIn(reply, world.home)).toEqual([]);
  });
});

test('verifyBooks refuses a cursor that names no place in the books', async () => {
  const place = { areaId: `${world.home.office.id} null`, progress: { searching: 0, after: '' } };
  const turnTo = (cursor) => outcomeOf(world.call('administrator', 'verifyBooks', { cursor }));
  const altered = [...alterations(place, () => ['a/b', 99])].map(encode);
  for (const cursor of ['nonsense', ...altered]) expect(await turnTo(cursor)).toBe('invalid-input');
  expect(await turnTo(encode(place))).toBe('allowed');
});
