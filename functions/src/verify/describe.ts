import type { Difference, VerifiedSubject } from '@/domain/calls/verify';
import { decimalsOf } from '@/domain/currency';
import { fitsDecimals, type Decimal } from '@/domain/decimal';
import { groupBy } from '@/domain/lists';
import type { Side } from '@/domain/records/history';
import type { Reader } from '../store/Reader';
import { IS_MONEY, SECTIONS } from './figures';
import type { Discrepancy } from './sweep';

export interface Owner {
  subject: VerifiedSubject;
  currency: string | null;
}

async function findAccount(reader: Reader, id: string): Promise<Owner> {
  const account = await reader.get('accounts', id);
  // A deleted account lives on in its transactions.
  const trace = reader.collection('moneyTransactions').where('accountId', '==', id).limit(1);
  const [row] = account ? [] : await reader.list(trace);
  return {
    subject: { kind: 'account', id, number: account?.number ?? row?.accountNumber ?? null },
    currency: (account ?? row)?.currency ?? null,
  };
}

async function findBook(reader: Reader, bookId: string): Promise<Owner> {
  const [id = bookId, type] = bookId.split('_');
  const group = await reader.get('groups', id);
  const office = group && (await reader.get('offices', group.officeId));
  return {
    subject: {
      kind: 'group',
      id,
      name: group?.name ?? id,
      officeCode: office?.code ?? '',
      accountType: type === 'demo' ? 'demo' : 'live',
    },
    currency: group?.currency ?? null,
  };
}

/** Each owner with its discrepancies, running figures first. */
export const byOwner = (reader: Reader, discrepancies: Discrepancy[]) =>
  Promise.all(
    [...groupBy(discrepancies, ({ spot }) => spot[0])].map(async ([id, own]) => ({
      owner: await (own[0].ownerField === 'accountId' ? findAccount : findBook)(reader, id),
      discrepancies: own.sort((a, b) => b.spot[1] - a.spot[1]),
    })),
  );

/** Never rounds: a fraction of a cent that was typed in by hand is the very thing to show. */
function figureText(value: Decimal, currency: string | null): string {
  if (currency === null) return value.toFixed();
  const decimals = decimalsOf(currency);
  return value.times(`1e-${decimals}`).toFixed(fitsDecimals(value, 0) ? decimals : undefined);
}

export function describe(owner: Owner, discrepancy: Discrepancy): Difference {
  const { spot, share, name, stored, recomputed } = discrepancy;
  const [, section, part] = spot;
  const currency = IS_MONEY[name] ? owner.currency : null;
  return {
    subject: owner.subject,
    figure: name,
    day: section === SECTIONS.days ? part : null,
    leg: section === SECTIONS.legs ? { symbol: part, side: share as Side } : null,
    currency,
    stored: figureText(stored, currency),
    recomputed: figureText(recomputed, currency),
  };
}
