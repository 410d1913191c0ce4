import type { Query } from 'firebase-admin/firestore';
import { seesOffice } from '@/domain/access';
import { referenceKeyOf } from '@/domain/ledger/orders';
import { unique } from '@/domain/lists';
import type { Entry } from '@/domain/records/journal';
import type { Dealer } from '@/domain/records/people';
import { mustExist } from '@/domain/refusal';
import { foundAccount, foundTrade, foundTransaction, type Found } from '@/domain/search/found';
import { wordsOf } from '@/domain/search/normalise';
import { toLatinDigits } from '@/domain/typedNumber';
import { visibleText } from '@/domain/visibleText';
import type { Reader } from '../database/Reader';
import { inOffices } from './inOffices';

/** A login or a ticket is unique only on its own trading server. */
const MOST_SERVERS = 4;
const MOST_REFERENCES = 6;
/** A number is copied from a screen or an e-mail with its label. */
const LABEL = /^\s*(account|login|ticket|receipt)[\s:]+(?=\S)/i;

const asTransaction = (entry: Entry) => foundTransaction({ ...entry, id: entry.refId });

const asTrade = (entry: Entry) =>
  foundTrade({ ...entry, ...mustExist(entry.trade), id: entry.refId, openedAt: entry.occurredAt });

/** Whatever has just this account number, login, receipt number, ticket or bank reference. */
export function findNumbered(reader: Reader, dealer: Dealer, text: string) {
  async function some<Row>(query: Query<Row>, most: number, foundOf: (row: Row) => Found) {
    const parts = inOffices(dealer, query.limit(most)).map((part) => reader.list(part));
    const rows = (await Promise.all(parts)).flat().map((row) => foundOf(row));
    return { rows, hasMore: rows.length === most };
  }
  async function one<Row extends { officeId: string }>(
    query: Query<Row>,
    foundOf: (row: Row) => Found,
  ) {
    const [row] = await reader.list(query.limit(1));
    return { rows: row && seesOffice(dealer, row.officeId) ? [foundOf(row)] : [], hasMore: false };
  }

  const accounts = reader.collection('accounts');
  const deleted = reader.collection('deletedAccounts');
  const journal = reader.collection('logEvents');
  const opens = journal.where('type', '==', 'position_open');
  const referenced = journal.where('referenceKey', '==', referenceKeyOf(text));
  const unlabelled = text.replace(LABEL, '');
  const words = wordsOf(unlabelled);
  const number = /^\d+$/.test(words.join('')) ? Number(words.join('')) : 0;
  const code = toLatinDigits(visibleText(unlabelled)).replace(/^#\s*/, '');
  return Promise.all([
    one(accounts.where('number', '==', number), foundAccount),
    one(deleted.where('number', '==', number), (account) => foundAccount(account, true)),
    some(accounts.where('login', '==', code), MOST_SERVERS, foundAccount),
    one(journal.where('receipt', '==', words.join('-')), asTransaction),
    ...unique([code, code.toUpperCase()]).map((ticket) =>
      some(opens.where('trade.ticket', '==', ticket), MOST_SERVERS, asTrade),
    ),
    some(referenced.orderBy('createdAt', 'desc'), MOST_REFERENCES, asTransaction),
  ]);
}
