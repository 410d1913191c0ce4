import { requireOffice, seesOffice } from '@/domain/access';
import type { AccountFacts, Lifetime } from '@/domain/calls/lookups';
import { groupBy, unique } from '@/domain/lists';
import { minorText, sumMinor } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import { figuresOf, valuationOf } from '@/domain/valuation/account';
import type { Handler } from '../calls/context';
import { readMarket } from '../market/read';
import { readSnapshot } from '../paging/snapshot';
import { readMarginState } from './valueAccount';

function factsOf(account: Account): AccountFacts {
  const { id, number, currency, type, status, blocks = [], source, login } = account;
  const { hasPositions, heldEvents } = account;
  return { id, number, currency, type, status, blocks, source, login, hasPositions, heldEvents };
}

function lifetimeOf(accounts: Account[]): Lifetime[] {
  const live = accounts.filter(({ type }) => type === 'live');
  return [...groupBy(live, ({ currency }) => currency)].map(([currency, some]) => {
    const paidIn = sumMinor(some.map(({ depositedMinor }) => depositedMinor));
    const paidOut = sumMinor(some.map(({ withdrawnMinor }) => withdrawnMinor));
    const text = (minor: bigint) => minorText(minor, currency);
    return {
      currency,
      deposits: text(paidIn),
      withdrawals: text(paidOut),
      net: text(paidIn - paidOut),
    };
  });
}

export const valueClient: Handler<'valueClient'> = (context, { id }) =>
  readSnapshot(context, async (reader) => {
    const client = await reader.require('clients', id);
    requireOffice(context.dealer, client.officeId);
    const ids = client.accounts.map((account) => account.id);
    const [gone, market] = await Promise.all([
      reader.list(reader.collection('deletedAccounts').where('clientId', '==', id)),
      readMarket(reader),
      Promise.all(ids.map((accountId) => reader.preloadAccount(accountId))),
    ]);
    // A client who has changed office leaves their deleted accounts with the old one.
    const deleted = gone
      .filter(({ hasHistory, officeId }) => hasHistory && seesOffice(context.dealer, officeId))
      .sort((a, b) => a.number - b.number);
    const all = [...(await reader.getAll('accounts', ids)), ...deleted];

    const valued = await Promise.all(
      all.map(async (account) => ({
        account,
        valuation: valuationOf(account, await reader.require('groups', account.groupId), market),
        marginState: await readMarginState(reader, account, market),
      })),
    );
    return {
      accounts: valued.map(({ account, valuation, marginState }) => ({
        ...factsOf(account),
        equity: figuresOf(valuation).equity,
        marginState,
        isDeleted: deleted.includes(account),
      })),
      lifetime: lifetimeOf(all),
      asOf: reader.now,
      missing: unique(valued.flatMap(({ valuation }) => valuation.missing)),
      stale: unique(valued.flatMap(({ valuation }) => valuation.stale)),
    };
  });
