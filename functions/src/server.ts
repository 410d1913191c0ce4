import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Day, Instant } from '@/domain/time';

/** All that the handlers take from outside. */
export interface Server {
  db: Firestore;
  auth: Auth;
  timeZone: string;
  nowMs: () => number;
  dayOf: (time: Instant) => Day;
}

export function createServer(app: App, timeZone: string, nowMs = Date.now): Server {
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    timeZone,
    nowMs,
    dayOf: (time) => lightFormat(new TZDate(Date.parse(time), timeZone), 'yyyy-MM-dd'),
  };
}
