import type { Query } from 'firebase-admin/firestore';
import { ascending } from '@/domain/lists';
import type { Client } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import { foundAccount, foundClient } from '@/domain/search/found';
import type { SearchQuery } from '@/domain/search/query';
import { searchableClient } from '@/domain/search/tokens';
import type { Reader } from '../database/Reader';
import { inOffices } from './inOffices';

const MOST_CLIENTS = 28;
const MOST_ACCOUNTS = 10;
const MOST_PAGES = 10;

/** Tokens hold only the starts of two words, so a whole page can be of namesakes. */
async function firstMatches(page: Query<Client>, size: number, { matches }: SearchQuery) {
  for (let pages = 1, next = page; ; pages++) {
    const { docs } = await next.limit(size).get();
    const clients = docs.map((document) => document.data()).filter(matches);
    const hasMore = docs.length === size;
    if (clients.length > 0 || !hasMore || pages === MOST_PAGES) return { clients, hasMore };
    next = page.startAfter(docs.at(-1));
  }
}

/** All of them where the text names the person, and else those whose number or login it names. */
function accountsNamed(client: Client, { matches }: SearchQuery) {
  if (matches(searchableClient(client, []))) return client.accounts;
  return client.accounts.filter((account) => matches(searchableClient(client, [account])));
}

/** Clients by last name, the first few followed by their accounts. */
export async function findPeople(reader: Reader, dealer: Dealer, query: SearchQuery) {
  const holding = reader
    .collection('clients')
    .where('searchTokens', 'array-contains-any', query.tokens)
    .orderBy('sortKey');
  const parts = inOffices(dealer, holding, query.tokens.length);
  const size = Math.floor(MOST_CLIENTS / parts.length);
  const answers = await Promise.all(parts.map((part) => firstMatches(part, size, query)));
  const clients = answers
    .flatMap((answer) => answer.clients)
    .sort((a, b) => ascending(a.sortKey, b.sortKey));

  const named = clients.flatMap((client) => accountsNamed(client, query).map(({ id }) => id));
  const ids = named.slice(0, MOST_ACCOUNTS);
  await Promise.all(ids.map((id) => reader.preloadAccount(id)));
  const accounts = await reader.getAll('accounts', ids);
  return {
    rows: clients.flatMap((client) => [
      foundClient(client),
      ...accounts.filter(({ clientId }) => clientId === client.id).map((one) => foundAccount(one)),
    ]),
    hasMore: named.length > ids.length || answers.some(({ hasMore }) => hasMore),
  };
}
