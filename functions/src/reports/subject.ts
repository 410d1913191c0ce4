import { TZDate } from '@date-fns/tz';
import { requireOffice } from '@/domain/access';
import type { ParsedInput } from '@/domain/calls';
import type { ReportHeading } from '@/domain/calls/reports';
import type { Account } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import type { InZone } from '@/domain/reports/terms';
import type { Scope } from '@/domain/scope/scope';
import { countHeldEvents } from '../scope/heldEvents';
import { readScope } from '../scope/readScope';
import type { Reader } from '../database/Reader';

/** What a report is about. */
export interface Subject {
  scope: Scope;
  /** The scope is one group, and not whole offices. */
  isOneGroup: boolean;
  account: Account | null;
}

export async function readSubject(
  reader: Reader,
  dealer: Dealer,
  request: ParsedInput<'runReport'>,
): Promise<Subject> {
  const { report, accountId, officeId, groupId } = request;
  const account = accountId
    ? ((await reader.get('accounts', accountId)) ??
      (await reader.require('deletedAccounts', accountId)))
    : null;
  if (account) requireOffice(dealer, account.officeId);
  if (!account || report === 'office-summary') {
    const scope = await readScope(reader, dealer, request);
    return { scope, isOneGroup: groupId !== null, account: null };
  }

  // An account stands above the other filters, which must still be the dealer's to ask for.
  if (officeId ?? groupId) await readScope(reader, dealer, request);
  const own = { officeId: null, groupId: account.groupId, accountType: account.type };
  const scope = await readScope(reader, dealer, { ...request, ...own });
  return { scope, isOneGroup: true, account };
}

export const inZoneOf =
  ({ server }: Reader): InZone =>
  (time) =>
    new TZDate(Date.parse(time), server.timeZone).toISOString();

export async function readHeading(
  reader: Reader,
  { scope, isOneGroup, account }: Subject,
): Promise<ReportHeading> {
  return {
    ...scope.range,
    asOf: inZoneOf(reader)(reader.now),
    timeZone: reader.server.timeZone,
    offices: scope.offices.map(({ code, name }) => ({ code, name })),
    group: (isOneGroup && scope.subledgers[0]?.group.name) || null,
    account: account && {
      id: account.id,
      number: account.number,
      clientName: account.clientName,
      status: account.status,
      login: account.login,
    },
    accountType: scope.accountType,
    heldEvents: account?.heldEvents ?? (await countHeldEvents(reader, scope)),
  };
}
