import type { ServerGroup } from '@/domain/records/directory';
import { Refusal, type RefusalReason } from '@/domain/refusal';
import { comparableText } from '@/domain/visibleText';
import { derivedId } from './ids';
import type { Reader } from './Reader';
import type { Commit } from './Commit';

export const uniqueKey = {
  officeCode: (code: string) => derivedId('office-code', code),
  groupName: (officeId: string, name: string) =>
    derivedId('group-name', officeId, comparableText(name)),
  serverGroup: ({ source, name }: ServerGroup) =>
    derivedId('server-group', source, comparableText(name)),
  clientEmail: (officeId: string, email: string) =>
    derivedId('client-email', officeId, comparableText(email)),
  dealerEmail: (email: string) => derivedId('dealer-email', comparableText(email)),
  heldOpen: (source: string, ticket: string) => derivedId('held-open', source, ticket),
  heldOpening: (source: string, login: string) =>
    derivedId('held-opening', source, comparableText(login)),
  accountNumber: (number: number) => derivedId('account-number', number),
  login: (source: string, login: string) => derivedId('login', source, login),
  loginInAnySpelling: (source: string, login: string) =>
    derivedId('login-in-any-spelling', source, comparableText(login)),
  reference: (officeId: string, referenceKey: string) =>
    derivedId('reference', officeId, referenceKey),
  importedRow: (officeId: string, ...facts: unknown[]) =>
    derivedId('imported-row', officeId, ...facts),
  request: (...subject: unknown[]) => derivedId('request', ...subject),
};

export const accountIdOf = async (reader: Reader, number: number) =>
  (await reader.get('uniqueKeys', uniqueKey.accountNumber(number)))?.ownerId;

/** Any spelling finds a login, unless the server has had two that only spelling tells apart. */
export async function accountIdOfLogin(reader: Reader, source: string, login: string) {
  const exact = await reader.get('uniqueKeys', uniqueKey.login(source, login));
  if (exact) return exact.ownerId;
  const alike = await reader.get('uniqueKeys', uniqueKey.loginInAnySpelling(source, login));
  return alike?.sharedWith ? undefined : alike?.ownerId;
}

export interface Claim {
  key: string;
  field: string;
  refusal: RefusalReason;
}

/** A value that older records share stays taken until the last of them lets go. */
async function release(commit: Commit, key: string, holderId: string): Promise<void> {
  const held = await commit.get('uniqueKeys', key);
  if (!held) return;
  const [ownerId, ...sharedWith] = [held.ownerId, ...(held.sharedWith ?? [])].filter(
    (id) => id !== holderId,
  );
  if (ownerId) commit.put('uniqueKeys', key, { ownerId, sharedWith });
  else commit.remove('uniqueKeys', key);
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

  const wanted = without(after, before);
  const holders = await Promise.all(wanted.map(({ key }) => commit.get('uniqueKeys', key)));
  const taken = wanted.find((_, index) => holders[index]);
  if (taken) throw new Refusal(taken.refusal, { fields: { [taken.field]: 'taken' } });

  for (const { key } of wanted) commit.put('uniqueKeys', key, { ownerId });
  await Promise.all(without(before, after).map(({ key }) => release(commit, key, ownerId)));
}
