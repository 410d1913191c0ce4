import type { AccountType } from '@/domain/records/directory';
import { mustExist } from '@/domain/refusal';
import type { MarginTerms } from '@/domain/valuation/margin';
import { derivedId } from '@/functions/src/database/ids';
import type { Dice } from '../trading/Dice';
import { personOf, type Origin } from './people';

// Who and what the sample brokerage holds. Nothing here writes.

const CLIENTS = 160;
const ACCOUNTS = 200;

const group = (
  name: string,
  currency: string,
  leverage: number,
  marginCallPct = '100',
  hedging: MarginTerms['hedging'] = 'both',
) => ({ name, currency, leverage, marginCallPct, hedging });

function office(
  record: { code: string; name: string; baseCurrency: string },
  origins: Origin[],
  groups: ReturnType<typeof group>[],
) {
  const officeId = derivedId('sample', record.code);
  return {
    record: { id: officeId, ...record },
    origins,
    groups: groups.map((terms) => ({ id: derivedId(officeId, terms.name), officeId, ...terms })),
  };
}

export const OFFICES = [
  office(
    { code: 'LDN', name: 'London', baseCurrency: 'GBP' },
    ['GB', 'GB', 'DE', 'GB', 'FR'],
    [
      group('UK Retail', 'GBP', 30),
      group('Europe Retail', 'EUR', 30),
      group('Professional', 'USD', 200, '80', 'larger'),
    ],
  ),
  office(
    { code: 'DXB', name: 'Dubai', baseCurrency: 'USD' },
    ['IN', 'AE', 'KZ', 'GB', 'AE', 'IN'],
    [group('Gulf Standard', 'USD', 50), group('Gulf Premier', 'USD', 400, '50', 'larger')],
  ),
  office(
    { code: 'TYO', name: 'Tokyo', baseCurrency: 'JPY' },
    ['JP', 'JP', 'CN', 'JP', 'GB'],
    [group('Japan Retail', 'JPY', 25), group('Asia Dollar', 'USD', 100)],
  ),
];

/** By the order of opening: where each ends, as a multiple of its group's margin-call level. */
const OVERREACHES = new Map([
  [12, { symbol: 'GBPJPY', factor: 0.78 }],
  [22, { symbol: 'EURUSD', factor: 0.86 }],
  [38, { symbol: 'USDJPY', factor: 1.14 }],
  [57, { symbol: 'GBPUSD', factor: 1.22 }],
  [73, { symbol: 'AUDUSD', factor: 1.3 }],
]);
const DISABLED = 45;
const ON_NO_SERVER = [150, 151, 152, 154];

const OPENING_DOLLARS = [1500, 2500, 4000, 5000, 7500, 10_000, 15_000, 25_000, 50_000, 90_000];

/** A round sum of about this many dollars. */
export const roundSum = (dollars: number, currency: string): string =>
  String(Math.ceil(dollars / 5) * 5 * (currency === 'JPY' ? 200 : 1));

export const inTurn = <Item>(items: Item[], turn: number) => mustExist(items[turn % items.length]);

function planClients() {
  const counts = new Map<Origin, number>();
  return Array.from({ length: CLIENTS }, (_, index) => {
    const { record, origins, groups } = inTurn(OFFICES, index);
    const origin = inTurn(origins, Math.floor(index / OFFICES.length));
    const nth = counts.get(origin) ?? 0;
    counts.set(origin, nth + 1);
    const id = derivedId('sample-client', index);
    return { groups, record: { id, officeId: record.id, ...personOf(origin, nth) } };
  });
}

/** Each client has a live account. The first ones also have a second, mostly a demo. */
export function planBook(dice: Dice) {
  const clients = planClients();
  const accounts = Array.from({ length: ACCOUNTS }, (_, index) => {
    const { groups, record: client } = inTurn(clients, index);
    const overreach = OVERREACHES.get(index);
    const group = overreach || dice.chance(0.3) ? inTurn(groups, 0) : dice.pick(groups);
    const type: AccountType = index >= CLIENTS && index % 5 < 3 ? 'demo' : 'live';
    const firstLogin = type === 'demo' ? 9_004_100 : 5_021_300;
    return {
      id: derivedId('sample-account', index),
      clientId: client.id,
      group,
      type,
      login: ON_NO_SERVER.includes(index) ? null : String(firstLogin + index * 3),
      openingDollars: dice.pick(OPENING_DOLLARS),
      overreach,
      isDisabled: index === DISABLED,
    };
  });
  return { clients: clients.map(({ record }) => record), accounts };
}

export type BookPlan = ReturnType<typeof planBook>;
export type PlannedAccount = BookPlan['accounts'][number];
