import { may, requireOffice } from '@/domain/access';
import { ascending } from '@/domain/lists';
import type { Group, Office } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import { fieldRefusal } from '@/domain/refusal';
import { rangeOfScope, type ScopeRequest } from '@/domain/schemas/scope';
import { subledgersOf, type Scope } from '@/domain/scope/scope';
import { PIVOT_CURRENCY } from '@/domain/valuation/Rates';
import type { Reader } from '../database/Reader';
import { readHeads } from '../market/read';

async function officeIdsOf(reader: Reader, dealer: Dealer): Promise<string[]> {
  return may(dealer, 'see-all-offices')
    ? ((await reader.get('meta', 'offices'))?.officeIds ?? [])
    : dealer.officeIds;
}

async function readPlaces(
  reader: Reader,
  dealer: Dealer,
  { officeId, groupId }: ScopeRequest,
): Promise<[Office[], Group[]]> {
  if (officeId) requireOffice(dealer, officeId);
  if (groupId) {
    const group = await reader.require('groups', groupId);
    requireOffice(dealer, group.officeId);
    if (officeId && officeId !== group.officeId) throw fieldRefusal('groupId', 'other-office');
    return [[await reader.require('offices', group.officeId)], [group]];
  }

  const officeIds = officeId ? [officeId] : await officeIdsOf(reader, dealer);
  const offices = await Promise.all(officeIds.map((id) => reader.require('offices', id)));
  const groupIds = offices.flatMap((office) => office.groupIds);
  return [offices, await reader.getAll('groups', groupIds)];
}

export async function readScope(
  reader: Reader,
  dealer: Dealer,
  request: ScopeRequest,
): Promise<Scope> {
  const [[offices, groups], preferences] = await Promise.all([
    readPlaces(reader, dealer, request),
    reader.get('preferences', dealer.id),
    // Asked for now, so that they travel with the offices.
    readHeads(reader, 'all'),
  ]);
  offices.sort((a, b) => ascending(a.code, b.code));
  groups.sort((a, b) => ascending(a.sortKey, b.sortKey) || ascending(a.id, b.id));

  const home = offices.find(({ id }) => id === preferences?.defaultOfficeId) ?? offices[0];
  const accountType = request.accountType ?? 'live';
  return {
    offices,
    subledgers: subledgersOf(offices, groups, accountType),
    isWhole: may(dealer, 'see-all-offices') && !request.officeId && !request.groupId,
    accountType,
    currency: home?.baseCurrency ?? PIVOT_CURRENCY,
    range: rangeOfScope(request, reader.today),
  };
}

export const subledgerIdsOf = (scope: Pick<Scope, 'subledgers'>): string[] =>
  scope.subledgers.map(({ id }) => id);
