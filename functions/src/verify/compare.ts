import type { DocumentData } from 'firebase-admin/firestore';
import {
  VERIFIED_AMOUNTS,
  VERIFIED_FIGURES,
  type Difference,
  type VerifiedSubject,
} from '@/domain/calls/verify';
import { decimalsOf } from '@/domain/currency';
import { decimal } from '@/domain/decimal';
import { recordOf } from '@/domain/lists';
import type { CollectionName } from '@/domain/records/collections';
import type { Commit } from '../database/Commit';
import type { Reader } from '../database/Reader';
import { accountIdOf } from '../database/uniqueKeys';
import { discrepanciesOf, legsHeldBy, type Discrepancy } from './figures';
import type { Address, Area, Recomputation } from './Recomputation';

/** What is wrong with one document. */
export interface Finding {
  differences: Difference[];
  /** Absent where the journal cannot put it right. */
  correct?: (commit: Commit) => void;
}

/** These hold more than the journal knows, and only that part is compared. */
const RECORDS: CollectionName[] = ['accounts', 'moneyTransactions', 'positions'];

async function ownerOf(reader: Reader, officeId: string, facts: DocumentData, path: string[]) {
  const number = Number(path[0] === 'lines' ? path[1] : (facts.accountNumber ?? facts.number));
  const id = String(facts.accountId ?? (number && (await accountIdOf(reader, number))));
  const [{ code: officeCode }, group, account] = await Promise.all([
    reader.require('offices', officeId),
    reader.get('groups', String(facts.groupId)),
    reader.get('accounts', id),
  ]);
  const subject: VerifiedSubject = number
    ? { kind: 'account', id, number }
    : group
      ? {
          kind: 'group',
          id: group.id,
          name: group.name,
          officeCode,
          accountType: facts.accountType,
        }
      : { kind: 'office', id: officeId, officeCode };
  return { subject, currency: (account ?? group ?? facts).currency as string | undefined };
}

/** Never rounds: a fraction of a cent that was typed in by hand is the very thing to show. */
function figureText(json: string, currency: string | null): string {
  if (currency === null || Number.isNaN(Number(json))) return json.replaceAll('"', '');
  const decimals = decimalsOf(currency);
  const amount = decimal(json).times(`1e-${decimals}`);
  return amount.toFixed(Number.isInteger(Number(json)) ? decimals : undefined);
}

async function describe(reader: Reader, area: Area, facts: DocumentData, found: Discrepancy) {
  const { path, leg } = found;
  const isSettled = path[0] === 'lines' && path.length === 2;
  const name = isSettled ? 'settledPl' : path.at(-1)?.replace(/Minor$/, '');
  const { subject, currency: own } = await ownerOf(reader, area.officeId, facts, path);
  const currency = (VERIFIED_AMOUNTS.some((amount) => amount === name) && own) || null;
  const days: string[] = [...path, facts.period, facts.day];
  return {
    subject,
    figure: VERIFIED_FIGURES.find((figure) => figure === name) ?? 'other',
    day: days.find((part) => /^\d{4}-\d\d-\d\d$/.test(part)) ?? null,
    leg: leg ? { symbol: leg.symbol, side: leg.side } : null,
    ...(path[0] === 'lines' && { onRoster: true as const }),
    currency,
    stored: figureText(found.stored, currency),
    recomputed: figureText(found.recomputed, currency),
  } satisfies Difference;
}

/** Holds a stored document to what the journal makes of it. Null where they agree. */
export async function compare(
  reader: Reader,
  books: Recomputation,
  area: Area,
  [collection, id]: Address,
): Promise<Finding | null> {
  const isRecord = RECORDS.includes(collection);
  if (collection === 'accounts') await reader.preloadAccount(id);
  const isDeleted = collection === 'accounts' && !(await reader.get(collection, id));
  const name = isDeleted ? 'deletedAccounts' : collection;
  const [stored, due = {}]: (DocumentData | undefined)[] = await Promise.all([
    reader.get(name, id),
    books.get(collection, id),
  ]);
  const isStray = Object.keys(due).length === 0;
  const held =
    isRecord && !isStray ? recordOf(Object.keys(due), (field) => stored?.[field]) : stored;
  const ofPosition = { legs: legsHeldBy(stored), settledPlMinor: stored?.settledPlMinor ?? 0 };
  const found = discrepanciesOf({ ...held, ...(name === 'positions' && ofPosition) }, due);
  if (found.length === 0) return null;

  const facts = { ...stored, ...due };
  const all = await Promise.all(found.map((one) => describe(reader, area, facts, one)));
  // A lost document differs in every field, and its figures say enough.
  const named = all.filter(({ figure }) => figure !== 'other');
  const differences = named.length > 0 ? named : all;
  if (isRecord && (!stored || isStray || name === 'positions')) return { differences };
  return {
    differences,
    correct(commit) {
      if (isRecord) commit.patch(name, id, due);
      else if (isStray) commit.remove(name, id);
      else commit.put(name, id, due);
    },
  };
}
