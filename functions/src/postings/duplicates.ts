import { millisecondsInDay } from 'date-fns/constants';
import type { Query } from 'firebase-admin/firestore';
import { PAGE_SIZE } from '@/domain/limits';
import type { Approval } from '@/domain/records/approvals';
import type { MoneyOrder } from '@/domain/records/controls';
import type { Account } from '@/domain/records/directory';
import type { MoneyTransaction } from '@/domain/records/history';
import { Refusal, type EarlierPosting } from '@/domain/refusal';
import { instantOf } from '@/domain/time';
import { unlockedOf, type Commit } from '../database/Commit';
import { reversalIdOf } from '../database/ids';
import type { Reader } from '../database/Reader';
import { uniqueKey } from '../database/uniqueKeys';

const LOOK_BACK_MS = millisecondsInDay;
const MOST_COMPARED = 100;

/** A posting that stands or waits, and that an order may be repeating. */
export interface Twin {
  terms: Pick<MoneyOrder, 'type' | 'amountMinor' | 'referenceKey' | 'settles'>;
  earlier: EarlierPosting;
}

async function standing(reader: Reader, transactions: Query<MoneyTransaction>): Promise<Twin[]> {
  const found = await reader.list(transactions);
  const reversals = await reader.getAll(
    'moneyTransactions',
    found.map(({ id }) => reversalIdOf(id)),
  );
  return found
    .filter(({ id }) => !reversals.some(({ reversesId }) => reversesId === id))
    .map((terms) => {
      const { id, accountNumber, receipt, dealerEmail, createdAt } = terms;
      return { terms, earlier: { id, accountNumber, receipt, dealerEmail, createdAt } };
    });
}

async function waiting(reader: Reader, requests: Query<Approval>): Promise<Twin[]> {
  const found = await reader.list(requests.where('state', '==', 'pending').limit(MOST_COMPARED));
  return found.flatMap(({ id, request, makerEmail: dealerEmail, createdAt }) => {
    if (request.kind !== 'money') return [];
    const { order: terms, accountNumber } = request;
    return { terms, earlier: { id, accountNumber, receipt: null, dealerEmail, createdAt } };
  });
}

async function withReference(reader: Reader, key: string, field: string, ownerId: string) {
  const booked = reader.collection('moneyTransactions').where(field, '==', ownerId);
  const asked = reader.collection('approvals').where(field, '==', ownerId);
  const found = await Promise.all([
    standing(reader, booked.where('referenceKey', '==', key).limit(PAGE_SIZE)),
    waiting(reader, asked.where('request.order.referenceKey', '==', key)),
  ]);
  return found.flat();
}

/** Refuses a reference that the account has for this type. Gives its use on another account. */
export async function checkReference(
  reader: Reader,
  { id, officeId, number }: Pick<Account, 'id' | 'officeId' | 'number'>,
  { referenceKey, type }: Twin['terms'],
): Promise<Twin | undefined> {
  if (!referenceKey) return;
  if (!(await reader.get('uniqueKeys', uniqueKey.reference(officeId, referenceKey)))) return;
  const [own, inOffice] = await Promise.all([
    withReference(unlockedOf(reader), referenceKey, 'accountId', id),
    withReference(unlockedOf(reader), referenceKey, 'officeId', officeId),
  ]);
  const first = own.find(({ terms }) => terms.type === type);
  if (first) throw new Refusal('duplicate-reference', { earlier: first.earlier });
  return inOffice.find(({ earlier }) => earlier.accountNumber !== number);
}

/** Every use of a reference writes one document, so racers meet on it and the queries need no lock. */
export function markReferenceUsed(commit: Commit, { officeId }: Account, order: MoneyOrder): void {
  const { referenceKey, transactionId: ownerId } = order;
  if (referenceKey)
    commit.put('uniqueKeys', uniqueKey.reference(officeId, referenceKey), { ownerId });
}

/** The same type and amount within 24 hours, unless two references tell them apart. */
export async function findLookalike(
  reader: Reader,
  account: Account,
  { type, amountMinor, referenceKey, reversesId }: MoneyOrder,
): Promise<Twin | undefined> {
  if (reversesId) return;
  const since = instantOf(reader.nowMs - LOOK_BACK_MS);
  const recent = reader
    .collection('moneyTransactions')
    .where('accountId', '==', account.id)
    .where('amountMinor', '==', amountMinor)
    .where('createdAt', '>', since)
    .orderBy('createdAt', 'desc')
    .limit(MOST_COMPARED);
  const found = await Promise.all([
    standing(unlockedOf(reader), recent),
    waiting(
      unlockedOf(reader),
      reader.collection('approvals').where('accountId', '==', account.id),
    ),
  ]);
  return found
    .flat()
    .filter(({ terms }) => terms.type === type && terms.amountMinor === amountMinor)
    .find(({ terms }) => !referenceKey || !terms.referenceKey);
}
