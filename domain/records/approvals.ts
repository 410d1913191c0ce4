import type { Instant } from '../time';
import type { MoneyOrder } from './controls';

export type ApprovalRequest =
  | {
      kind: 'money';
      order: MoneyOrder;
      accountNumber: number;
      clientId: string;
      clientName: string;
      currency: string;
    }
  | { kind: 'limit'; officeCode: string; currency: string; from: string; to: string | null };

export interface Approval {
  id: string;
  officeId: string;
  accountId: string | null;
  request: ApprovalRequest;
  state: 'pending' | 'approved' | 'declined' | 'withdrawn';
  makerId: string;
  makerEmail: string;
  createdAt: Instant;
  decision: { byEmail: string; at: Instant; comment: string } | null;
}
