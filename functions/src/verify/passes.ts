import type { DocumentData, Query } from 'firebase-admin/firestore';
import type { Flows } from '@/domain/ledger/flows';
import type { CollectionName, Collections } from '@/domain/records/collections';
import type { Funds } from '@/domain/records/directory';
import type { MonthOfDays, Writer } from '@/domain/records/totals';
import { legOf } from '@/domain/valuation/legs';
import type { Reader } from '../database/Reader';
import {
  dayFigures,
  fundsFigures,
  legFigures,
  runningFigure,
  SECTIONS,
  storedLegs,
  type Figure,
  type OwnerField,
  type Spot,
} from './figures';

/** Documents that are read in their owners' order, and the figures that each adds to or holds. */
export interface Stream {
  rows: (reader: Reader) => Query;
  section: number;
  /** The field that orders one owner's rows. */
  partField?: string;
  figuresOf: (row: DocumentData, spot: Spot) => Figure[];
}

/** One walk through all history, beside the totals that are stored for one kind of owner. */
export interface Pass {
  ownerField: OwnerField;
  history: Stream[];
  stored: (Stream & { ownerField?: 'id' })[];
}

function stream<Name extends CollectionName, Field extends keyof Collections[Name] & string>(
  collection: Name,
  fields: Field[],
  figuresOf: (row: Pick<Collections[Name], Field>, spot: Spot) => Figure[],
  order: { section?: number; partField?: Field; status?: 'open' | 'closed' } = {},
): Stream {
  const { section = SECTIONS.days, partField, status } = order;
  return {
    section,
    partField,
    figuresOf: figuresOf as Stream['figuresOf'],
    rows(reader) {
      const rows = reader.collection(collection).select('accountId', ...fields);
      return status ? rows.where('status', '==', status) : rows;
    },
  };
}

interface Effect {
  bookId: string;
  writer: Writer;
  change: Funds;
  flows: Partial<Flows>;
}

/** Unguarded, so that a row which was spoilt by hand shows as a difference and stops no check. */
const netOf = (change: Funds) => change.balanceMinor + change.creditMinor;

/** Every row that moves money. */
const moneyStreams = (figuresOf: (effect: Effect, spot: Spot) => Figure[]): Stream[] => [
  stream(
    'moneyTransactions',
    ['bookId', 'day', 'source', 'countsAs', 'change'],
    ({ bookId, source, countsAs, change }, spot) => {
      const flows = { [countsAs]: netOf(change), moneyCount: 1 };
      return figuresOf({ bookId, writer: source === null ? 'desk' : 'feed', change, flows }, spot);
    },
    { partField: 'day' },
  ),
  stream(
    'positions',
    ['bookId', 'closedDay', 'settledPlMinor'],
    ({ bookId, settledPlMinor }, spot) => {
      const change = { balanceMinor: settledPlMinor ?? 0, creditMinor: 0 };
      const flows = { settledPl: change.balanceMinor, tradeCount: 1 };
      return figuresOf({ bookId, writer: 'feed', change, flows }, spot);
    },
    { partField: 'closedDay', status: 'closed' },
  ),
  stream(
    'accountMoves',
    ['bookId', 'day', 'change'],
    ({ bookId, change }, spot) => {
      const flows = { movedBalance: change.balanceMinor, movedCredit: change.creditMinor };
      return figuresOf({ bookId, writer: 'desk', change, flows }, spot);
    },
    { partField: 'day' },
  ),
];

const openPositions = (alsoOf: (owner: string) => Figure[] = () => []): Stream =>
  stream(
    'positions',
    ['bookId', 'symbol', 'side', 'volume', 'contractSize', 'openPrice'],
    (position, [owner]) => [...legFigures(owner, legOf(position)), ...alsoOf(owner)],
    { section: SECTIONS.legs, partField: 'symbol', status: 'open' },
  );

const monthFigures = (owner: string, share: string, days: MonthOfDays['days'] | undefined) =>
  Object.entries(days ?? {}).flatMap(([day, flows]) => dayFigures(owner, share, day, { ...flows }));

const packedLegFigures = (owner: string, legs: string) =>
  storedLegs(legs).flatMap((leg) => legFigures(owner, leg));

const BY_ACCOUNT: Pass = {
  ownerField: 'accountId',
  history: [
    ...moneyStreams(({ bookId, change, flows }, [id, , day]) => [
      ...dayFigures(id, bookId, day, flows),
      ...fundsFigures(id, '', change),
      runningFigure(id, bookId, 'balanceLeftBehind', change.balanceMinor),
      runningFigure(id, bookId, 'creditLeftBehind', change.creditMinor),
    ]),
    openPositions((id) => [runningFigure(id, '', 'openPositions', 1)]),
  ],
  stored: [
    {
      ownerField: 'id',
      ...stream(
        'accounts',
        ['id', 'bookId', 'balanceMinor', 'creditMinor', 'legs', 'openPositions'],
        (account, [id]) => [
          ...fundsFigures(id, '', account),
          runningFigure(id, '', 'openPositions', account.openPositions),
          ...packedLegFigures(id, account.legs),
        ],
      ),
    },
    stream('accountMonths', ['bookId', 'days'], ({ bookId, days }, [id]) =>
      monthFigures(id, bookId, days),
    ),
  ],
};

const BY_BOOK: Pass = {
  ownerField: 'bookId',
  history: [
    ...moneyStreams(({ writer, change, flows }, [id, , day]) => [
      ...dayFigures(id, writer, day, flows),
      ...fundsFigures(id, writer, change),
    ]),
    openPositions(),
    stream('accounts', ['bookId'], (_, [id]) => [runningFigure(id, 'desk', 'accounts', 1)], {
      section: SECTIONS.members,
    }),
  ],
  stored: [
    stream('deskTotals', ['bookId', 'balanceMinor', 'creditMinor', 'accounts'], (totals, [id]) => [
      ...fundsFigures(id, 'desk', totals),
      runningFigure(id, 'desk', 'accounts', totals.accounts),
    ]),
    stream('feedTotals', ['bookId', 'balanceMinor', 'creditMinor', 'legs'], (totals, [id]) => [
      ...fundsFigures(id, 'feed', totals),
      ...packedLegFigures(id, totals.legs),
    ]),
    stream('bookMonths', ['bookId', 'writer', 'days'], ({ writer, days }, [id]) =>
      monthFigures(id, writer, days),
    ),
  ],
};

/** Books are held to history and not to their accounts, so a wrong account blames no group. */
export const PASSES = [BY_ACCOUNT, BY_BOOK] as const;
