import { randomUUID } from 'node:crypto';
import { checkFile, importFile, importRequest } from '../support/imports';

/** For each use of a callable, a fresh request about one office that succeeds for the right person. */
export function requestsAbout(brokerage, { office, group, client, account, dealer }) {
  const { read, feed } = brokerage;
  const unique = () => randomUUID().slice(0, 8);
  const copyOf = async (collection, { id }, changes = {}) => ({
    ...(await read(collection, id)),
    id: randomUUID(),
    updatedAt: null,
    ...changes,
  });
  const idOf = async (made) => ({ id: (await made).id });
  // A larger deposit already waits, so every further one does.
  const awaitingApproval = () => idOf(dealer.post(account, 'deposit', '1'));
  const posted = () => idOf(awaitingApproval().then(brokerage.approve));
  const posting = () => ({
    accountId: account.id,
    type: 'adjustment',
    amount: '1',
    comment: 'Fee refund',
    idempotencyKey: unique(),
    acknowledgeRisk: true,
  });
  const accountsFile = () => `Name,Group\nAda ${unique()},${group.name}`;
  const twoDeposits = () => `Account,Amount,Memo${`\n${account.number},2,${unique()}`.repeat(2)}`;
  const scope = { officeId: office.id, groupId: group.id };

  return {
    'saveOffice: create': () => copyOf('offices', office, { code: unique().toUpperCase() }),
    'saveOffice: edit': () => read('offices', office.id),
    'saveGroup: create': () => copyOf('groups', group, { name: unique() }),
    'saveGroup: edit': () => read('groups', group.id),
    'saveClient: create': () => copyOf('clients', client, { email: `${unique()}@example.com` }),
    'saveClient: edit': () => read('clients', client.id),
    createAccount: () => copyOf('accounts', account, { login: null }),
    saveAccount: () => read('accounts', account.id),
    deleteClient: () => idOf(brokerage.client(office)),
    deleteAccount: () => idOf(brokerage.account(group)),
    addNote: () => ({ id: randomUUID(), clientId: client.id, accountId: account.id, text: 'Rang' }),
    'saveDealer: invite': () => copyOf('dealers', dealer, { email: `${unique()}@example.com` }),
    'saveDealer: edit': () => read('dealers', dealer.id),
    getStaff: () => ({}),
    getLastSignIn: () => ({ id: dealer.id }),
    postMoneyTransaction: posting,
    'postMoneyTransaction: book only': () => ({ ...posting(), bookOnly: true }),
    async transferMoney() {
      await posted();
      const { id: toAccountId } = await brokerage.account(group, { clientId: client.id });
      return { ...posting(), fromAccountId: account.id, toAccountId };
    },
    previewOrder: () => ({ accountId: account.id, entry: posting() }),
    resolvePosting: () => ({ idempotencyKey: unique() }),
    reverseTransaction: async () => ({ ...(await posted()), acknowledgeRisk: true }),
    decideApproval: async () => ({ ...(await awaitingApproval()), approve: true }),
    withdrawApproval: awaitingApproval,
    markDecisionsRead: async () => ({ ids: [(await awaitingApproval()).id] }),
    'checkImport: accounts': () => importRequest('accounts', office, accountsFile()),
    'checkImport: postings': () => importRequest('postings', office, twoDeposits()),
    'runImport: accounts': () =>
      idOf(checkFile(brokerage.admin, 'accounts', office, accountsFile())),
    'runImport: postings': () => idOf(checkFile(dealer, 'postings', office, twoDeposits())),
    async postLeftRow() {
      const { id } = await importFile(dealer, 'postings', office, twoDeposits());
      return { id, row: 3, acknowledgeRisk: true };
    },
    resendPosting: posted,
    markPostingEntered: posted,
    retryHeldEvents: () => ({ source: feed.source }),
    retireSource: () => ({ source: feed.source }),
    async roundHeldEvent() {
      const event = { kind: 'money', type: 'deposit', amount: '0.015', comment: unique() };
      await feed.events({ ...event, account: account.number });
      return idOf((await brokerage.list('heldEvents', { 'event.comment': event.comment }))[0]);
    },
    async dismissHeldEvent() {
      const position = await feed.open(account, { symbol: 'UNLISTED' });
      const [{ id }] = await brokerage.list('heldEvents', { 'event.position': position });
      return { id, comment: 'A test trade' };
    },
    verifyBooks: () => ({}),
    getServerTime: () => ({}),
    getStatus: () => scope,
    getBreakdown: () => ({ ...scope, figure: 'balance' }),
    valueAccount: () => ({ id: account.id }),
    valueClient: () => ({ id: client.id }),
    search: () => ({ text: client.lastName }),
    getMarginWatch: () => scope,
    getMarginPrices: () => ({ id: account.id }),
    prepareWriteOffs: () => ({
      id: randomUUID(),
      officeId: office.id,
      debts: [{ accountId: account.id, amount: '1' }],
    }),
    previewGroupTerms: () => ({ ...group, groupId: group.id }),
    getExposure: () => scope,
    getSymbolHolders: () => ({ ...scope, symbol: 'EURUSD' }),
    'runReport: account-statement': () => ({ report: 'account-statement', accountId: account.id }),
    'runReport: transactions': () => ({ ...scope, report: 'transactions' }),
    'runReport: office-summary': () => ({ ...scope, report: 'office-summary' }),
    'runReport: open-positions': () => ({ ...scope, report: 'open-positions' }),
    'runReport: balances': () => ({ ...scope, report: 'balances' }),
    'runReport: closed-trades': () => ({ ...scope, report: 'closed-trades' }),
    getUnfinished: () => ({ officeId: office.id }),
    signOff: () => ({ officeId: office.id, through: '2020-02-29' }),
  };
}
