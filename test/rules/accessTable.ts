// Who may do what with the things of one office. Whatever is not granted here must be refused.

export const PEOPLE = [
  'signed out',
  'signed in but no dealer',
  'suspended with a live token',
  're-enabled with the old token',
  "another office's dealer",
  "another office's dealer whose token still says administrator",
  "the office's viewer",
  "the office's dealer",
  'administrator',
];

const from = (least) => PEOPLE.slice(PEOPLE.indexOf(least));

export const NOBODY = [];
export const ADMINS = from('administrator');
export const OFFICE = from("the office's viewer");
export const OFFICE_DEALERS = from("the office's dealer");
const STAFF = from("another office's dealer");
const DEALERS = STAFF.filter((person) => person !== "the office's viewer");
/** Prices go by the token alone, until it expires. */
const TOKEN_HOLDERS = from('suspended with a live token');
/** The document, or the request, is this dealer's own. */
const OWNER = ["the office's dealer"];

/** `listOffice` is a query for the office's documents, and `listAll` one with no filter. */
const row = (get, listOffice, listAll, write = NOBODY) => ({ get, listOffice, listAll, write });

const OF_AN_OFFICE = row(OFFICE, OFFICE, ADMINS);
const PRICES = row(TOKEN_HOLDERS, TOKEN_HOLDERS, TOKEN_HOLDERS);
const SERVER_ONLY = row(NOBODY, NOBODY, NOBODY);

export const COLLECTIONS = {
  preferences: row(OWNER, NOBODY, NOBODY, OWNER),
  dealers: row([...OWNER, ...ADMINS], ADMINS, ADMINS),
  offices: OF_AN_OFFICE,
  groups: OF_AN_OFFICE,
  clients: OF_AN_OFFICE,
  notes: OF_AN_OFFICE,
  accounts: OF_AN_OFFICE,
  moneyTransactions: OF_AN_OFFICE,
  positions: OF_AN_OFFICE,
  logEvents: OF_AN_OFFICE,
  deliveries: OF_AN_OFFICE,
  approvals: OF_AN_OFFICE,
  auditEntries: OF_AN_OFFICE,
  jobs: OF_AN_OFFICE,
  jobParts: SERVER_ONLY,
  quotes: PRICES,
  quoteCloses: PRICES,
  market: PRICES,
  marketHeads: row(ADMINS, ADMINS, ADMINS),
  prices: SERVER_ONLY,
  pastSymbols: SERVER_ONLY,
  closingPrices: SERVER_ONLY,
  firstCloses: SERVER_ONLY,
  signedDays: SERVER_ONLY,
  frozenTables: SERVER_ONLY,
  sources: row(STAFF, STAFF, STAFF),
  heldEvents: row(ADMINS, ADMINS, ADMINS),
  deletedAccounts: OF_AN_OFFICE,
  awaited: row(ADMINS, ADMINS, ADMINS),
  eventDigests: SERVER_ONLY,
  runningTotals: SERVER_ONLY,
  subledgerMonths: SERVER_ONLY,
  dayLegs: SERVER_ONLY,
  monthEndLegs: SERVER_ONLY,
  closedMonths: SERVER_ONLY,
  staleCopies: SERVER_ONLY,
  recomputed: SERVER_ONLY,
  verification: SERVER_ONLY,
  rosterVersions: SERVER_ONLY,
  accountMonths: SERVER_ONLY,
  rosters: SERVER_ONLY,
  settledRosters: SERVER_ONLY,
  postingKeys: SERVER_ONLY,
  uniqueKeys: SERVER_ONLY,
  creations: SERVER_ONLY,
  counters: SERVER_ONLY,
  meta: SERVER_ONLY,
};

/** What follows a colon tells apart the uses of one callable. */
export const CALLABLES = {
  'saveOffice: create': ADMINS,
  'saveOffice: edit': ADMINS,
  'saveGroup: create': ADMINS,
  'saveGroup: edit': OFFICE_DEALERS,
  'saveClient: create': OFFICE_DEALERS,
  'saveClient: edit': OFFICE_DEALERS,
  createAccount: OFFICE_DEALERS,
  saveAccount: OFFICE_DEALERS,
  deleteClient: OFFICE_DEALERS,
  deleteAccount: OFFICE_DEALERS,
  addNote: OFFICE_DEALERS,
  'saveDealer: invite': ADMINS,
  'saveDealer: edit': ADMINS,
  getStaff: STAFF,
  getLastSignIn: ADMINS,
  postMoneyTransaction: OFFICE_DEALERS,
  'postMoneyTransaction: book only': ADMINS,
  transferMoney: OFFICE_DEALERS,
  previewOrder: OFFICE_DEALERS,
  resolvePosting: DEALERS,
  reverseTransaction: ADMINS,
  decideApproval: ADMINS,
  withdrawApproval: OWNER,
  markDecisionsRead: OWNER,
  'checkImport: accounts': ADMINS,
  'checkImport: postings': OFFICE_DEALERS,
  'runImport: accounts': ADMINS,
  'runImport: postings': OWNER,
  postLeftRow: OWNER,
  resendPosting: ADMINS,
  markPostingEntered: ADMINS,
  retryHeldEvents: ADMINS,
  roundHeldEvent: ADMINS,
  dismissHeldEvent: ADMINS,
  retireSource: ADMINS,
  verifyBooks: ADMINS,
  getServerTime: STAFF,
  getStatus: OFFICE,
  getBreakdown: OFFICE,
  valueAccount: OFFICE,
  valueClient: OFFICE,
  search: STAFF,
  getMarginWatch: OFFICE,
  getMarginPrices: OFFICE,
  prepareWriteOffs: ADMINS,
  previewGroupTerms: OFFICE_DEALERS,
  getExposure: OFFICE,
  getSymbolHolders: OFFICE,
  'runReport: account-statement': OFFICE,
  'runReport: transactions': OFFICE,
  'runReport: office-summary': OFFICE,
  'runReport: open-positions': OFFICE,
  'runReport: balances': OFFICE,
  'runReport: closed-trades': OFFICE,
  getUnfinished: ADMINS,
  signOff: ADMINS,
};

export const callableOf = (use) => use.split(':')[0];
