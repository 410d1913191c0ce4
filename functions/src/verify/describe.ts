import type { Difference, VerifiedSubject } from '@/domain/calls/verify';
import { decimalsOf } from '@/domain/currency';
import { fitsDecimals, type Decimal } from '@/domain/decimal';
import { groupBy } from '@/domain/lists';
import type { Side } from '@/domain/records/history';
import { accountTypeOf, groupIdOf } from '@/domain/records/totals';
import type { Reader } from '../database/Reader';
import { IS_MONEY, SECTIONS, type Discrepancy } from './figures';

const LISTED_PER_SUBJECT = 20;

interface Owner {
  subject: VerifiedSubject;
  currency: string | null;
  isGone: boolean;
}

async function findAccount(reader: Reader, id: string): Promise<Owner> {
  const account = await reader.get('accounts', id);
  // A deleted account lives on in its transactions.
  const trace = reader.collection('moneyTransactions').where('accountId', '==', id).limit(1);
  const [row] = account ? [] : await reader.list(trace);
  return {
    subject: { kind: 'account', id, number: account?.number ?? row?.accountNumber ?? null },
    currency: (account ?? row)?.currency ?? null,
    isGone: !account,
  };
}

async function findBook(reader: Reader, bookId: string): Promise<Owner> {
  const id = groupIdOf(bookId);
  const group = await reader.get('groups', id);
  const office = group && (await reader.get('offices', group.officeId));
  return {
    subject: {
      kind: 'group',
      id,
      name: group?.name ?? id,
      officeCode: office?.code ?? '',
      accountType: accountTypeOf(bookId),
    },
    currency: group?.currency ?? null,
    isGone: false,
  };
}

/** Never rounds: a fraction of a cent that was typed in by hand is the very thing to show. */
function figureText(value: Decimal, currency: string | null): string {
  if (currency === null) return value.toFixed();
  const decimals = decimalsOf(currency);
  return value.times(`1e-${decimals}`).toFixed(fitsDecimals(value, 0) ? decimals : undefined);
}

function describe(owner: Owner, discrepancy: Discrepancy): Difference {
  const { spot, share, name, stored, recomputed, onRoster } = discrepancy;
  const [, section, part] = spot;
  const currency = IS_MONEY[name] ? owner.currency : null;
  return {
    subject: owner.subject,
    figure: name,
    day: section === SECTIONS.days ? part : null,
    leg: section === SECTIONS.legs ? { symbol: part, side: share as Side } : null,
    ...(onRoster && { onRoster }),
    currency,
    stored: figureText(stored, currency),
    recomputed: figureText(recomputed, currency),
  };
}

/** What is wrong with one account or book. */
export interface Finding {
  ownerId: string;
  subject: VerifiedSubject;
  discrepancies: Discrepancy[];
  /** The first few as people read them, running figures before legs and days. */
  listed: Difference[];
  isCorrectable: boolean;
}

export function findingsOf(reader: Reader, discrepancies: Discrepancy[]): Promise<Finding[]> {
  const findings = [...groupBy(discrepancies, ({ spot }) => spot[0])].map(async ([id, own]) => {
    const owner = await (own[0].ownerField === 'accountId' ? findAccount : findBook)(reader, id);
    own.sort((a, b) => b.spot[1] - a.spot[1]);
    return {
      ownerId: id,
      subject: owner.subject,
      discrepancies: own,
      listed: own.slice(0, LISTED_PER_SUBJECT).map((one) => describe(owner, one)),
      isCorrectable: !owner.isGone || own.some(({ spot }) => spot[1] === SECTIONS.days),
    };
  });
  return Promise.all(findings);
}
