import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Refusal } from '@/domain/refusal';
import { keepListening, STALL_AFTER_MS } from '@/services/keepListening';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function listen() {
  const observers = [];
  const heard = { data: [], isStalled: false, denials: 0, open: 0 };
  const subscribe = (observer) => {
    observers.push(observer);
    heard.open += 1;
    return () => (heard.open = 0);
  };
  const stop = keepListening(subscribe, {
    onData: (data) => heard.data.push(data),
    onTrouble: (trouble) => (heard.isStalled = trouble === 'stalled'),
    onDenied: () => (heard.denials += 1),
  });
  return { observers, heard, stop };
}

test('a dropped network raises no error, and still shows as a stall', () => {
  const { observers, heard } = listen();
  observers[0].onData('rows');
  observers[0].onUnconfirmed();
  vi.advanceTimersByTime(STALL_AFTER_MS - 1);
  expect(heard.isStalled).toBe(false);
  vi.advanceTimersByTime(1);
  expect(heard).toMatchObject({ isStalled: true, data: ['rows'] });

  observers[0].onData('newer rows');
  expect(heard.isStalled).toBe(false);
});

test('after errors it subscribes again, waiting longer each time, until data resets the wait', () => {
  const { observers } = listen();
  const waitAfterError = () => {
    const failedAt = Date.now();
    observers.at(-1).onError(new Error('unavailable'));
    vi.advanceTimersToNextTimer();
    return (Date.now() - failedAt) / 1000;
  };
  expect(Array.from({ length: 7 }, waitAfterError)).toEqual([1, 2, 4, 8, 16, 30, 30]);
  observers.at(-1).onData('rows');
  expect(waitAfterError()).toBe(1);
  expect(observers).toHaveLength(9);
});

test('a refusal by the rules is no stall, and stopping leaves nothing running', () => {
  const { observers, heard, stop } = listen();
  observers[0].onError(new Refusal('not-allowed'));
  expect(heard).toMatchObject({ isStalled: false, denials: 1 });
  stop();
  expect([vi.getTimerCount(), heard.open]).toEqual([0, 0]);
});
