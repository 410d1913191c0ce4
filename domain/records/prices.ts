import type { SymbolSpec } from '../schemas/symbols';
import type { Day, Instant } from '../time';
import type { AccountType } from './directory';

/** A symbol's last tick, until now or until the end of some day. */
export interface LastTick {
  symbol: string;
  bid: string;
  ask: string;
  day: Day;
  updatedAt: Instant;
}

/** A symbol's latest tick, with the figures of that tick's day. */
export interface Price extends LastTick {
  high: string;
  low: string;
  /** What change % is measured against. */
  referenceBid: string;
}

export interface Quote extends Price {
  digits: number;
  changePct: string;
}

/** The day's finished five-minute bid closes, by the epoch milliseconds at which each began. */
export interface QuoteCloses {
  day: Day;
  closes: Record<string, string>;
}

export const quoteIdOf = (symbol: string): string => encodeURIComponent(symbol);

/** Whose symbols and prices these are. What a source sends as a demo is kept apart. */
export interface MarketKey {
  source: string;
  accountType: AccountType;
}

/** The symbols and prices that were stored before each source had its own. */
export const UNSOURCED: MarketKey = { source: '', accountType: 'live' };

/** The id of a source's market or, with a page or a day, of a part of it. */
export const marketIdOf = ({ source, accountType }: MarketKey, part?: number | Day): string =>
  `${accountType}_${encodeURIComponent(source)}${part === undefined ? '' : `@${part}`}`;

export type DropProblem =
  | 'invalid-value'
  | 'unknown-symbol'
  | 'too-many-symbols'
  | 'no-price'
  | 'negative'
  | 'crossed'
  | 'late'
  | 'not-stored';

/** A definition or a tick that was not taken. */
export interface Dropped {
  symbol: string;
  problem: DropProblem;
  /** Where the invalid value was. */
  field?: string;
}

/** What one source has sent. Only that source writes it, or anything that it points to. */
export interface MarketHead extends MarketKey {
  since: Instant;
  /** Its symbol table, and the day on which that last changed. */
  symbols: { version: string; day: Day } | null;
  /** Its pages of prices, and the day of their newest tick. */
  prices: { versions: string[]; day: Day } | null;
  /** The newest of those that have not been put right since. */
  dropped: Dropped[];
}

/** Many rows in one field, which is cheap to read and needs no index. */
export interface PackedTable {
  packed: string;
}

export interface MarketTable extends PackedTable, MarketKey {
  /** A digest of the rows, so that a warm function knows what to read again. */
  version: string;
}

/** Each symbol's first closing price, and the days that have a table of closing prices. */
export interface FirstCloses extends PackedTable {
  days: Day[];
}

export interface TableFormat<Row> {
  pack: (rows: Iterable<Row>) => PackedTable;
  /** By symbol. */
  unpack: (table: PackedTable | undefined) => Map<string, Row>;
}

/** A JSON list of rows, each a list of these fields. Their order is part of the stored format. */
const formatOf = <Row extends { symbol: string }>(...fields: (keyof Row)[]): TableFormat<Row> => ({
  pack: (rows) => ({
    packed: JSON.stringify([...rows].map((row) => fields.map((name) => row[name]))),
  }),
  unpack(table) {
    const rows = new Map<string, Row>();
    for (const values of JSON.parse(table?.packed ?? '[]') as unknown[][]) {
      const row = {} as Row;
      fields.forEach((name, index) => (row[name] = values[index] as Row[keyof Row]));
      rows.set(row.symbol, row);
    }
    return rows;
  },
});

export const SYMBOL_TABLE = formatOf<SymbolSpec>(
  'symbol',
  'baseCurrency',
  'quoteCurrency',
  'digits',
  'contractSize',
  'margin',
  'maxLeverage',
  'marginRate',
  'marginPerLot',
);

const TICK_FIELDS = ['symbol', 'bid', 'ask', 'day', 'updatedAt'] as const;
export const CLOSE_TABLE = formatOf<LastTick>(...TICK_FIELDS);
export const PRICE_TABLE = formatOf<Price>(...TICK_FIELDS, 'high', 'low', 'referenceBid');
