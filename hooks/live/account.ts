import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { CallResult } from '@/domain/calls';
import type { AccountState } from '@/domain/ledger/decide';
import type { Account } from '@/domain/records/directory';
import { marginStateOf, type MarginState } from '@/domain/valuation/account';
import type { ValuedPosition } from '@/domain/valuation/position';
import type { Basis } from '@/lib/trust/doubts';
import { useCall, usePagedCall } from '../queries/useCall';
import type { Reading } from '../queries/reading';
import { useRefreshMs } from '../session/useDealer';
import { useIsOnline } from '../device/useConnection';
import { useLiveRecord } from './useLive';

export interface ValuedAccount {
  account: Account;
  accountState: AccountState;
  marginState: MarginState;
  positions: ValuedPosition[];
}

function bookedPartOf(account: Account) {
  const { balanceMinor, creditMinor, currency, status, blocks } = account;
  const { heldEvents, rejectedPostings, mismatch } = account;
  const serverGaps = { heldEvents, rejectedPostings, mismatch };
  return { balanceMinor, creditMinor, currency, status, blocks, ...serverGaps };
}

/** What the account's document tells by itself, which with no positions is everything. */
function stateWithoutPrices(account: Account): AccountState {
  const figure = account.hasPositions ? null : '0';
  return {
    ...bookedPartOf(account),
    floatingPl: figure,
    usedMargin: figure,
    marginCallPct: '0',
    missing: [],
    stale: [],
    oldestPriceAt: null,
    sourceSilent: false,
    oldPrices: false,
  };
}

function basisOf(account?: Account | null, valuation?: CallResult<'valueAccount'>): Basis {
  const { missing, stale } = valuation?.situation ?? {};
  return { accounts: account ? [account] : [], asOf: valuation?.asOf, missing, stale };
}

/** All of an account's open positions, a page at a time, at the prices of one instant. */
export function useOpenPositions(id: string) {
  const account = useLiveRecord('accounts', id).data;
  const reading = usePagedCall('valueAccount', { id });
  return { ...reading, basis: basisOf(account, reading.head) };
}

/** An account, live. The server values its positions at each booking and at the refresh interval. */
export function useValuedAccount(id: string | null): Reading<ValuedAccount | null> {
  const record = useLiveRecord('accounts', id);
  const account = record.data;
  const isOnline = useIsOnline();
  const everyMs = useRefreshMs();
  const valuation = useCall(
    'valueAccount',
    { id: id ?? '' },
    { enabled: account?.hasPositions === true, everyMs },
  );

  const revalue = useLatestCallback(valuation.refresh);
  useEffect(() => {
    void revalue();
  }, [account?.lastSeq, account?.updatedAt, account?.heldEvents, revalue]);

  const reading = {
    error: record.error,
    copyFromMs: valuation.copyFromMs ?? record.copyFromMs,
    basis: basisOf(account, valuation.data),
    refresh: valuation.refresh,
  };
  if (!account) return { ...reading, data: account };
  if (valuation.data) {
    const { legs, rows: positions } = valuation.data;
    // While the positions are the ones that were valued, a posting shows without waiting for a call.
    const accountState = {
      ...valuation.data.situation,
      ...(legs === account.legs && bookedPartOf(account)),
    };
    // A copy that an older release saved has none.
    const { marginState = marginStateOf(accountState) } = valuation.data;
    return { ...reading, data: { account, accountState, marginState, positions } };
  }
  const accountState = stateWithoutPrices(account);
  const isBeingValued = account.hasPositions && isOnline && !valuation.error;
  return {
    ...reading,
    error: valuation.error,
    data: isBeingValued
      ? undefined
      : { account, accountState, marginState: marginStateOf(accountState), positions: [] },
  };
}
