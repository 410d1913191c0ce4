import { instantOf } from '@/domain/time';
import type { Handler } from '../calls/context';

export const getServerTime: Handler<'getServerTime'> = async ({ nowMs, dayOf, timeZone }) => {
  const now = instantOf(nowMs());
  return { now, today: dayOf(now), timeZone };
};
