import { TZDate } from '@date-fns/tz';
import { areColleagues, requireOffice } from '@/domain/access';
import type { ReportHeading, ReportQuery } from '@/domain/calls/reports';
import type { Account } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import type { SignOff } from '@/domain/records/signOffs';
import { mustExist, Refusal } from '@/domain/refusal';
import type { RateChoice } from '@/domain/reports/rates';
import type { InZone } from '@/domain/reports/terms';
import type { Scope } from '@/domain/scope/scope';
import type { Instant } from '@/domain/time';
import { countHeldEvents } from '../scope/heldEvents';
import { readScope } from '../scope/readScope';
import type { Reader } from '../database/Reader';
import { readSignedDays } from '../signOff/read';
import { readAnyAccount } from './owners';

/** What a report is about. */
export interface Subject {
  scope: Scope;
  /** Its name, where the scope is one group and not whole offices. */
  group: string | null;
  account: Account | null;
  filters: ReportHeading['filters'] & Pick<ReportQuery, 'dealerId'>;
  rates: RateChoice;
  /** By office: the sign-off that closed the range's last day. */
  signOffs: Map<string, SignOff>;
}

const groupNameOf = ({ subledgers }: Scope) => mustExist(subledgers[0]).group.name;

async function readAccounts(reader: Reader, dealer: Dealer, request: ReportQuery) {
  const { report, accountId, officeId, groupId } = request;
  const account = accountId ? await readAnyAccount(reader, accountId) : null;
  if (account) requireOffice(dealer, account.officeId);
  if (!account || report === 'office-summary' || report === 'balances') {
    const scope = await readScope(reader, dealer, request);
    return { scope, group: groupId && groupNameOf(scope), account: null };
  }

  // An account stands above the other filters, which must still be the dealer's to ask for.
  if (officeId ?? groupId) await readScope(reader, dealer, request);
  const own = { officeId: null, groupId: account.groupId, accountType: account.type };
  const scope = await readScope(reader, dealer, { ...request, ...own });
  return { scope, group: groupNameOf(scope), account };
}

const NO_FILTERS = { type: null, currency: null, dealerId: null, dealer: null };

async function readFilters(reader: Reader, caller: Dealer, request: ReportQuery) {
  const { report, type, currency, dealerId } = request;
  const asked = dealerId ? await reader.require('dealers', dealerId) : null;
  if (asked && !areColleagues(caller, asked)) throw new Refusal('not-allowed');
  if (report !== 'transactions') return NO_FILTERS;
  return { type, currency, dealerId, dealer: asked && asked.email };
}

export async function readSubject(
  reader: Reader,
  dealer: Dealer,
  request: ReportQuery,
): Promise<Subject> {
  const { scope, ...rest } = await readAccounts(reader, dealer, request);
  const filters = await readFilters(reader, dealer, request);
  const { to } = scope.range;
  const isOfNow = request.report === 'open-positions';
  const signed = isOfNow ? [] : await readSignedDays(reader, scope.offices, to);
  const { currency } = filters;
  return {
    ...rest,
    scope: {
      ...scope,
      subledgers: scope.subledgers.filter(({ group }) => !currency || group.currency === currency),
      range: request.report === 'balances' ? { from: to, to } : scope.range,
    },
    filters,
    rates: isOfNow ? 'latest' : (request.rates ?? 'closing'),
    signOffs: new Map(signed.map(({ officeId, signOff }) => [officeId, signOff])),
  };
}

/** What came later stays out of a signed-off report, where it would add a row or change one. */
export function isAfterSignOff(subject: Subject, record: { officeId: string; createdAt: Instant }) {
  const signOff = subject.signOffs.get(record.officeId);
  return signOff !== undefined && record.createdAt > signOff.at;
}

export const inZoneOf =
  ({ server }: Reader): InZone =>
  (time) =>
    new TZDate(Date.parse(time), server.timeZone).toISOString();

export async function readHeading(
  reader: Reader,
  { scope, group, account, filters, rates, signOffs }: Subject,
): Promise<ReportHeading> {
  const { type, currency, dealer } = filters;
  // A held event will count on an open day, so it casts no doubt on signed-off figures.
  const offices = scope.offices.filter(({ id }) => !signOffs.has(id));
  const heldEvents =
    offices.length === 0
      ? 0
      : (account?.heldEvents ?? (await countHeldEvents(reader, { ...scope, offices })));
  return {
    ...scope.range,
    asOf: inZoneOf(reader)(reader.now),
    timeZone: reader.server.timeZone,
    offices: scope.offices.map(({ code, name }) => ({ code, name })),
    group,
    account: account && {
      id: account.id,
      number: account.number,
      clientName: account.clientName,
      status: account.status,
      login: account.login,
    },
    accountType: scope.accountType,
    heldEvents,
    filters: { type, currency, dealer },
    rates,
    signOffs: scope.offices.flatMap(({ id, code: office }) => {
      const signOff = signOffs.get(id);
      // At other rates, these are not the figures that were signed.
      if (!signOff || rates === 'latest') return [];
      return {
        office,
        through: signOff.through,
        at: inZoneOf(reader)(signOff.at),
        by: signOff.byEmail,
      };
    }),
  };
}
