import { tzOffset } from '@date-fns/tz';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { instantOf, type Day, type Instant } from '@/domain/time';
import type { MarketCache } from './market/tables';
import type { RosterCache } from './rosters/read';

/** All that the handlers take from outside, and what a warm function remembers. */
export interface Server {
  db: Firestore;
  auth: Auth;
  timeZone: string;
  nowMs: () => number;
  dayOf: (time: Instant) => Day;
  rosters: RosterCache;
  markets: MarketCache;
}

/** Looking up an offset is slow, and a batch's ticks and events mostly share their minute. */
function dayCutter(timeZone: string): Server['dayOf'] {
  let last = { minute: '', day: '' };
  return (time) => {
    const minute = time.slice(0, 16);
    if (minute !== last.minute) {
      const date = new Date(time);
      const local = instantOf(date.getTime() + tzOffset(timeZone, date) * 60_000);
      last = { minute, day: local.slice(0, 10) };
    }
    return last.day;
  };
}

export function createServer(app: App, timeZone: string, nowMs = Date.now): Server {
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    timeZone,
    nowMs,
    dayOf: dayCutter(timeZone),
    rosters: new Map(),
    markets: new Map(),
  };
}
