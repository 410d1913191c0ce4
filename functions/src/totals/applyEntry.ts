import { effectsOf, type Effect } from '@/domain/ledger/effects';
import { changeOfFlows } from '@/domain/ledger/flows';
import { periodsOf } from '@/domain/ledger/periods';
import type { CollectionName, Collections } from '@/domain/records/collections';
import type { AccountLedger } from '@/domain/records/directory';
import type { Entry } from '@/domain/records/journal';
import { settledBlockOf } from '@/domain/records/rosters';
import { accountMonthIdOf, shareIdOf } from '@/domain/records/totals';
import { monthOf } from '@/domain/time';
import type { Commit } from '../database/Commit';
import type { Increments } from '../database/increments';
import { putOnRoster } from '../rosters/write';
import { closedSumsAfter } from './closedSums';
import { legsAfter } from './legs';

/** The stored totals, or the copy that Verify books recomputes. */
export type TotalsStore = Pick<Commit, 'get' | 'add'>;

/** A million amounts of this size fit between the largest sum and the end of the safe integers. */
const SMALL_AMOUNT_MINOR = 1e9;

async function addEffect(store: TotalsStore, entry: Entry, effect: Effect): Promise<void> {
  const { officeId, accountType, source, accountId, accountNumber } = entry;
  const { groupId, day, flows } = effect;
  const month = monthOf(day);
  const share = { officeId, groupId, accountType, source };
  const owner = { officeId, groupId, accountType, accountId, accountNumber };
  const key = { ...share, accountId, day };
  const closed = effect.closed && (await closedSumsAfter(store, key, effect.closed));
  const legs = await legsAfter(store, key, effect.legs);

  const isLarge = Object.values(flows).some((minor) => Math.abs(minor) > SMALL_AMOUNT_MINOR);
  const written: [CollectionName, string][] = [];
  function add<Name extends CollectionName>(
    name: Name,
    id: string,
    data: Partial<Collections[Name]>,
    increments: Increments,
  ) {
    store.add(name, id, data, increments);
    written.push([name, id]);
  }

  const { balanceMinor, creditMinor } = changeOfFlows(flows);
  const { accounts, settledPl } = flows;
  const change = { balanceMinor: Number(balanceMinor), creditMinor: Number(creditMinor), accounts };
  const ofMonth = { ...change, settledPl, entries: 1, legEntries: legs ? 1 : 0 };
  add('runningTotals', shareIdOf(share), share, {
    ...change,
    legs: legs?.running,
    months: { [month]: ofMonth },
  });
  for (const [name, period, packed] of legs?.periods ?? [])
    add(name, shareIdOf(share, period), { ...share, period }, { legs: packed });
  if (closed) {
    add('dayLegs', shareIdOf(share, day), { ...share, period: day }, { closed: closed.ofDay });
    add(
      'closedMonths',
      shareIdOf(share, month),
      { ...share, period: month },
      { closed: closed.ofMonth },
    );
  }

  const days = { [day]: flows };
  add(
    'accountMonths',
    accountMonthIdOf(owner, month),
    { ...owner, month },
    { days, legs: { [day]: legs?.ofAccount }, closed: { [day]: closed?.ofAccount } },
  );
  if (Object.values(flows).some(Boolean))
    add('subledgerMonths', shareIdOf(share, month), { ...share, month }, { days });
  for (const period of settledPl ? periodsOf(day) : []) {
    const id = shareIdOf(share, period, settledBlockOf(entry.rosterPage));
    add('settledRosters', id, { ...share, period }, { lines: { [accountNumber]: settledPl } });
  }

  // Reading a total refuses it if it has grown too large.
  if (isLarge) await Promise.all(written.map(([name, id]) => store.get(name, id)));
}

/** Adds an entry to every total and roster, and gives the fields of its account that change. */
export async function applyEntry(store: TotalsStore, entry: Entry, before: AccountLedger) {
  const { account, totals } = effectsOf(entry, before);
  for (const effect of totals) await addEffect(store, entry, effect);
  putOnRoster(store, entry, { ...before, ...account });
  return account;
}
