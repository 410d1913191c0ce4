import type { Entry } from '../records/journal';

/** What people know a transaction by. */
export interface ReceiptCells {
  receipt?: string;
  reference?: string;
  /** The other side of a transfer. */
  otherAccount?: number;
  /** A reversal's original. */
  reversesReceipt?: string;
}

export const RECEIPT_COLUMNS = ['receipt', 'reference', 'otherAccount'] as const;

export const receiptCells = ({
  receipt,
  reference,
  counterpart,
}: Pick<Entry, 'receipt' | 'reference' | 'counterpart'>): ReceiptCells => ({
  ...(receipt && { receipt }),
  ...(reference && { reference }),
  ...(counterpart && { otherAccount: counterpart.accountNumber }),
});
