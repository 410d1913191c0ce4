import { BEFORE_ANY_ENTRY } from '@/domain/ledger/effects';
import { enteredAmountOf } from '@/domain/ledger/funds';
import { isPresent } from '@/domain/lists';
import type { CollectionName } from '@/domain/records/collections';
import type { Entry } from '@/domain/records/journal';
import { unpackLegs } from '@/domain/records/legs';
import { addToPacked } from '@/domain/valuation/legs';
import { entryIdOf } from '../database/ids';
import type { Reader } from '../database/Reader';
import { sealOf } from '../ledger/seal';
import { applyEntry, type TotalsStore } from '../totals/applyEntry';
import { readLegTotals } from '../totals/legs';
import type { LatestEntry } from './latestEntries';
import type { Recomputation } from './Recomputation';
import { STEP_SIZE } from './stepSize';

const OF_A_PAGE: CollectionName[] = ['accountMonths', 'rosters'];

async function replay(books: Recomputation, entry: Entry): Promise<void> {
  const { officeId, accountId, accountNumber, currency, refId, positionId, change } = entry;
  const page = { officeId, page: entry.rosterPage };
  const owner = { accountId, accountNumber, currency };
  const store: TotalsStore = {
    get: (name, id) => books.get(name, id),
    add: (name, id, ...rest) =>
      books.add(OF_A_PAGE.includes(name) ? page : { officeId, page: null }, [name, id], ...rest),
  };
  const before = (await books.get('accounts', accountId)) ?? BEFORE_ANY_ENTRY;
  const after = { ...before, ...(await applyEntry(store, entry, before)) };
  books.add(page, ['accounts', accountId], { ...after, number: accountNumber, currency });

  // What the records that it points to should say.
  const { type, countsAs, day } = entry;
  if (entry.kind === 'money') {
    const facts = { type, countsAs, day, change, amountMinor: enteredAmountOf(type, change) };
    books.add(page, ['moneyTransactions', refId], { ...owner, ...facts });
  }
  if (entry.kind === 'position_close')
    books.add(page, ['positions', refId], owner, { settledPlMinor: change.balanceMinor });
  if (positionId && entry.movedCloseId) {
    const settledPlMinor = (await books.get('positions', positionId))?.settledPlMinor ?? 0;
    books.add(page, ['positions', entry.movedCloseId], owner, { settledPlMinor });
    books.add(page, ['positions', positionId], owner, { settledPlMinor: 0 - settledPlMinor });
  }
  if (positionId && entry.legs) {
    const { legs = '' } = { ...(await books.get('positions', positionId)) } as { legs?: string };
    const sum = unpackLegs(entry.legs).reduce(addToPacked, legs);
    books.add(page, ['positions', positionId], owner, { legs: sum });
  }
}

/** Replays a step's worth of the entries that are new. It stops at one that is damaged. */
export async function catchUp(reader: Reader, books: Recomputation, latest: LatestEntry[]) {
  const replayed = await Promise.all(latest.map(({ id }) => books.get('accounts', id)));
  const unread = latest.flatMap((account, index) => {
    const done = replayed[index]?.lastSeq ?? 0;
    const length = Math.min(account.lastSeq - done, STEP_SIZE + 1);
    return Array.from({ length }, (_, n) => ({ ...account, seq: done + n + 1 }));
  });
  const next = unread.slice(0, STEP_SIZE);
  const entries = await Promise.all(
    next.map(async ({ id, seq }) => {
      const entry = await reader.get('logEvents', entryIdOf(id, seq));
      return entry && entry.seal === sealOf(entry) ? entry : undefined;
    }),
  );
  await Promise.all(
    entries
      .filter(isPresent)
      .flatMap((entry) =>
        entry.positionId
          ? [books.get('positions', entry.positionId), readLegTotals(books, entry)]
          : [],
      ),
  );

  const damagedAt = entries.indexOf(undefined);
  for (const entry of entries.slice(0, damagedAt < 0 ? undefined : damagedAt).filter(isPresent))
    await replay(books, entry);
  return { isBehind: unread.length > next.length, damaged: next[damagedAt] };
}
