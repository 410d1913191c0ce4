/** Every bound that a dealer, an administrator or a connector can meet. */
export const LIMITS = {
  postingAmount: 10_000_000,
  postingDecimals: 2,
  commentLength: 500,
  referenceLength: 140,
  nameLength: 80,
  searchLength: 254,
  leverage: 1000,
  /** Custom claims hold 1,000 bytes. */
  officesPerDealer: 24,
  accountsPerClient: 200,
  serverGroupsPerGroup: 100,
  /** Positions or waiting postings that one edit of an account may rewrite. */
  rowsPerAccountEdit: 10_000,
  favourites: 200,
  writeOffs: 500,
  shocks: 500,
  shockPct: 1000,
  requestCharacters: 64_000,
  fileBytes: 10 * 1024 * 1024,
  unpackedFileBytes: 60 * 1024 * 1024,
  fileRows: 25_000,
  fileColumns: 100,
  batchBytes: 2 * 1024 * 1024,
  checkpointLength: 200,
  batchEvents: 1000,
  batchTicks: 10_000,
  batchSymbols: 2000,
  /** Of one source. Their definitions share a document, and so do a day's closing prices. */
  symbols: 3000,
  postingsPerReply: 100,
  /** A transaction's worth of these still adds up to a safe integer. */
  feedAmountMinor: 25_000_000_000_000,
} as const;

export const PAGE_SIZE = 25;

/** Firestore's limit on the combinations that one query's `in` filters make. */
export const QUERY_COMBINATIONS = 30;
