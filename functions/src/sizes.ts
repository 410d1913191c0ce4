import type { CallableOptions } from 'firebase-functions/https';
import type { CallName } from '@/domain/calls';
import { warmInstances } from './params';

// Each function is a service of its own, and a project may have a quota of 20 CPUs for them all.

/** A sixth of a CPU, and one request at a time. */
const RARE = { memory: '256MiB', cpu: 'gcf_gen1', concurrency: 1, maxInstances: 4 } as const;
/** A third of a CPU. */
const OCCASIONAL = { ...RARE, memory: '512MiB' } as const;
const BUSY = { memory: '1GiB', cpu: 1, concurrency: 40, maxInstances: 2 } as const;
const WARM = { ...BUSY, minInstances: warmInstances };
/** These hold the rosters, or a whole file, in memory. */
const SCANNING = { ...BUSY, memory: '2GiB', concurrency: 8 } as const;

const SIZES: Partial<Record<CallName | 'ingestTrading', CallableOptions>> = {
  ingestTrading: BUSY,
  postMoneyTransaction: WARM,
  previewOrder: WARM,
  getStatus: WARM,
  valueAccount: BUSY,
  runReport: { ...BUSY, concurrency: 16 },
  getBreakdown: SCANNING,
  getMarginWatch: SCANNING,
  getSymbolHolders: { ...SCANNING, maxInstances: 1 },
  previewGroupTerms: { ...RARE, memory: '1GiB', maxInstances: 2 },
  checkImport: { ...SCANNING, concurrency: 2, maxInstances: 1, timeoutSeconds: 180 },
  runImport: { ...BUSY, concurrency: 4, maxInstances: 1 },
  signOff: { ...OCCASIONAL, maxInstances: 1, timeoutSeconds: 180 },
  getUnfinished: RARE,
  saveOffice: RARE,
  saveDealer: RARE,
  deleteClient: RARE,
  deleteAccount: RARE,
  withdrawApproval: RARE,
  markDecisionsRead: RARE,
  resendPosting: RARE,
  markPostingEntered: RARE,
  resolvePosting: RARE,
  getServerTime: RARE,
  addNote: RARE,
  getStaff: RARE,
  getLastSignIn: RARE,
  retireSource: RARE,
  dismissHeldEvent: RARE,
};

export const sizeOf = (name: keyof typeof SIZES): CallableOptions => SIZES[name] ?? OCCASIONAL;
