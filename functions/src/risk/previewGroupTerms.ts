import { easedTerms } from '@/domain/approvals/terms';
import { memoised } from '@/domain/memoised';
import { findAtRisk, type Finding } from '@/domain/risk/watch';
import { scopeSchema } from '@/domain/schemas/scope';
import type { Subledger } from '@/domain/scope/scope';
import { isInCall } from '@/domain/valuation/account';
import { hasLimit } from '../approvals/limits';
import type { Handler } from '../calls/context';
import { readMarket } from '../market/read';
import { readSnapshot } from '../paging/snapshot';
import { readRosterLines } from '../rosters/read';
import { readScope } from '../scope/readScope';

const idsInCall = (findings: Finding[]) =>
  new Set(findings.filter(({ state }) => isInCall(state)).map(({ account }) => account.id));

const countOnlyIn = (ids: Set<string>, others: Set<string>) =>
  [...ids].filter((id) => !others.has(id)).length;

export const previewGroupTerms: Handler<'previewGroupTerms'> = (context, { groupId, ...terms }) =>
  readSnapshot(context, async (reader) => {
    const request = scopeSchema.parse({ groupId, accountType: 'all' });
    const scope = await readScope(reader, context.dealer, request);
    const [group, market, lines] = await Promise.all([
      reader.require('groups', groupId),
      readMarket(reader),
      readRosterLines(reader, scope),
    ]);
    const withTerms = memoised((own: Subledger) => ({ ...own, group: { ...group, ...terms } }));
    const changed = lines.map((line) => ({ ...line, subledger: withTerms(line.subledger) }));
    const atRisk = findAtRisk(changed, market);
    const [before, after] = [idsInCall(findAtRisk(lines, market)), idsInCall(atRisk)];
    return {
      entering: countOnlyIn(after, before),
      leaving: countOnlyIn(before, after),
      unvalued: atRisk.filter(({ state }) => state === 'unknown').length,
      waits: easedTerms(group, terms).length > 0 && (await hasLimit(reader, group.officeId)),
    };
  });
