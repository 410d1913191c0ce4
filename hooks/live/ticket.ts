import { useState } from 'react';
import { sumCloses } from '@/domain/ledger/ticket';
import { PAGE_SIZE } from '@/domain/limits';
import type { Position } from '@/domain/records/history';
import type { Entry } from '@/domain/records/journal';
import type { ListReading, Reading } from '../queries/reading';
import { useValuedPosition } from '../queries/useValuedPosition';
import { useLiveList, useLiveRecord } from './useLive';

export interface Ticket extends ReturnType<typeof sumCloses> {
  /** The lots that are still open or, once none is, the last that were. */
  position: Position;
  valued: ReturnType<typeof useValuedPosition>['data'];
  clientName: string | undefined;
}

/** A whole ticket, from the id of its position or of any part of it that was closed. */
export function useTicket(refId: string): Reading<Ticket | null> {
  const part = useLiveRecord('positions', refId);
  const officeId = part.data?.officeId;
  const link = useLiveList(
    { from: 'logEvents', where: { officeId, refId }, limit: 1 },
    { enabled: officeId !== undefined },
  );
  const positionId = link.data && (link.data[0]?.positionId ?? refId);
  const whole = useLiveRecord('positions', positionId);
  const closes = useLiveList(
    { from: 'logEvents', where: { officeId, positionId, kind: 'position_close' } },
    { enabled: positionId !== undefined },
  );
  const position = whole.data;
  const account = useLiveRecord('accounts', part.data?.accountId).data;
  const isOpen = position?.status === 'open';
  const { data: valued, ...valuation } = useValuedPosition(isOpen ? position : null);

  const ticket = closes.data &&
    position && { ...sumCloses(closes.data), position, valued, clientName: account?.clientName };
  return {
    data: part.data && ticket,
    error: part.error ?? link.error ?? whole.error ?? closes.error,
    copyFromMs: valuation.copyFromMs ?? whole.copyFromMs ?? closes.copyFromMs,
    refresh: valuation.refresh,
    basis: { ...valuation.basis, accounts: isOpen && account ? [account] : [] },
  };
}

/** Whatever the journal holds of a ticket, newest first. */
export function useTicketEntries({ id: positionId, officeId }: Position): ListReading<Entry> {
  const [limit, setLimit] = useState<number>(PAGE_SIZE);
  const reading = useLiveList({
    from: 'logEvents',
    where: { officeId, positionId },
    orderBy: [['accountSeq', 'desc']],
    limit,
  });
  return {
    ...reading,
    hasMore: reading.data?.length === limit,
    loadMore: () => setLimit(2 * limit),
  };
}
