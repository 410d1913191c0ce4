import { Refusal, type RefusalReason } from '@/domain/refusal';
import { comparableText } from '@/domain/visibleText';
import { derivedId } from './ids';
import type { Reader } from './Reader';
import type { Commit } from './Commit';

export const uniqueKey = {
  officeCode: (code: string) => derivedId('office-code', code),
  groupName: (officeId: string, name: string) =>
    derivedId('group-name', officeId, comparableText(name)),
  clientEmail: (officeId: string, email: string) =>
    derivedId('client-email', officeId, comparableText(email)),
  dealerEmail: (email: string) => derivedId('dealer-email', comparableText(email)),
  accountNumber: (number: number) => derivedId('account-number', number),
  login: (source: string, login: string) => derivedId('login', source, login),
  request: (...subject: unknown[]) => derivedId('request', ...subject),
};

export const accountIdOf = async (reader: Reader, number: number) =>
  (await reader.get('uniqueKeys', uniqueKey.accountNumber(number)))?.ownerId;

export interface Claim {
  key: string;
  field: string;
  refusal: RefusalReason;
}

/** Takes a record's unique values and frees those it had. Racers meet on the key's document. */
export async function moveClaims(
  commit: Commit,
  ownerId: string,
  before: Claim[],
  after: Claim[],
): Promise<void> {
  const without = (claims: Claim[], others: Claim[]) =>
    claims.filter(({ key }) => !others.some((other) => other.key === key));

  for (const { key, field, refusal } of without(after, before)) {
    if (await commit.get('uniqueKeys', key))
      throw new Refusal(refusal, { fields: { [field]: 'taken' } });
    commit.put('uniqueKeys', key, { ownerId });
  }
  for (const { key } of without(before, after)) commit.remove('uniqueKeys', key);
}
