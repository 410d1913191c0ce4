import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { listenIntoCache } from '@/hooks/live/listenIntoCache';
import { watchPulse } from '@/hooks/session/watchPulse';
import { IndexNotReady } from '@/lib/labels/failures';
import { resetCache, useCacheStore } from '@/stores/cache';
import { isOnline, useConnectionStore } from '@/stores/connection';

const ANSWERS = {
  alive: async () => [],
  dropped: () => new Promise(() => {}),
  unreachable: () => Promise.reject(new Error('unavailable')),
};
let line;
let stops;
const database = { fetch: vi.fn(() => ANSWERS[line]()), reconnect: vi.fn() };
const connection = () => useConnectionStore.getState();
const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => {
  vi.useFakeTimers();
  vi.clearAllMocks();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  resetCache('anna');
  line = 'alive';
  stops = watchPulse({ database });
});

afterEach(() => {
  stops.forEach((stop) => stop());
  vi.useRealTimers();
});

function listen(key) {
  const heard = {};
  const subscribe = (observer) => {
    heard.observer = observer;
    return () => {};
  };
  stops.push(listenIntoCache(key, subscribe, null, vi.fn(), (error) => (heard.error = error)));
  return heard;
}

test('dropped traffic is found within 20 seconds, and data is as old as the last answer', async () => {
  listen('balance').observer.onData(500);
  await pass(60);
  const droppedAtMs = Date.now();
  line = 'dropped';
  await pass(19);
  expect(isOnline(connection())).toBe(true);
  await pass(1);
  expect(isOnline(connection())).toBe(false);
  expect(database.reconnect).toHaveBeenCalledOnce();
  expect(useCacheStore.getState().entries.balance).toEqual({ data: 500, savedAtMs: droppedAtMs });
});

test('a read that fails for a moment, as on reconnecting, raises no alarm', async () => {
  line = 'unreachable';
  await pass(15);
  line = 'alive';
  await pass(60);
  expect(database.reconnect).not.toHaveBeenCalled();
});

test('the phone’s word that it is offline holds only until a request is answered', async () => {
  line = 'unreachable';
  useConnectionStore.setState({ hasNetwork: false });
  await pass(60);
  expect(connection().hasNetwork).toBe(false);
  line = 'alive';
  await pass(1);
  expect(isOnline(connection())).toBe(true);
});

test('nothing is asked in the background or when signed out', async () => {
  useConnectionStore.setState({ inForeground: false });
  await pass(60);
  resetCache(null);
  useConnectionStore.setState({ inForeground: true });
  await pass(60);
  expect(database.fetch).toHaveBeenCalledOnce();
});

test('a list whose index is building fails by itself, and leaves the app online', async () => {
  const list = listen('audit');
  const error = new IndexNotReady();
  for (const seconds of [1, 2, 4, 8, 16]) {
    list.observer.onError(error);
    await pass(seconds);
    expect([isOnline(connection()), connection().failing, list.error]).toEqual([true, 1, error]);
  }
  list.observer.onData([]);
  expect(connection().failing).toBe(0);
});
