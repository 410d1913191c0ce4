import { act, renderHook } from '@testing-library/react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createDevice } from '@/services/device';
import { runSession } from '@/hooks/session/runSession';
import { useConnectionStore } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';
import { useDraftStore } from '@/stores/draft';
import { useSendPosting } from '@/hooks/postings/useSendPosting';
import { useUnknownOutcomes } from '@/hooks/postings/useUnknownOutcomes';
import { useServerClock } from '@/hooks/time/useServerClock';
import { queryClient } from '@/hooks/queries/queryClient';
import { ServicesContext } from '@/hooks/session/useServices';
import { DealerContext } from '@/hooks/session/useDealer';
import { textStore } from '../support/phoneStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
function inDesk(useSubject, call) {
  const cipher = { seal: async () => null };
  const services = { call, device: { storage: textStore(), cipher, newId: () => 'key' } };
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <DealerContext value={{ id: 'anna' }}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </DealerContext>
    </ServicesContext>
  );
  return { ...renderHook(useSubject, { wrapper }), storage: services.device.storage };
}
const usePosting = () => ({
  ...useUnknownOutcomes(),
  send: useSendPosting({ id: 'a1', number: 1, currency: 'USD' }),
});
const DEPOSIT = { type: 'deposit', amount: '10' };

beforeEach(() => {
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useSessionStore.setState({ isConfirmed: true });
});

test('an answer that comes in the background is kept until the dealer has seen it', async () => {
  const { result, storage } = inDesk(usePosting, async () => {
    useConnectionStore.setState({ inForeground: false });
    return { outcome: 'posted', id: 't1' };
  });
  await pass(10);
  await act(() => result.current.send(DEPOSIT, false));
  await pass(10);
  expect(storage.items.size).toBe(1);
  expect(result.current.settled.settlement.outcome).toBe('posted');
});

test('the draft of a posting that went through is dropped, though its form has yet to open', async () => {
  const { result } = inDesk(usePosting, async (name) =>
    name === 'resolvePosting' ? { outcome: 'posted', id: 't1' } : Promise.reject(new Error('cut')),
  );
  await pass(10);
  useDraftStore.setState({
    draft: { ownerId: 'anna', pathname: '/accounts/a1/post', values: DEPOSIT },
  });
  await act(() => result.current.send(DEPOSIT, false));
  await pass(10);
  await act(async () => result.current.acknowledge('key'));
  expect(useDraftStore.getState().draft).toBeNull();
});

test('a time that waited while the app slept does not set the clock', async () => {
  const delays = [120_000];
  const { result } = inDesk(useServerClock, () => {
    const now = new Date().toISOString();
    return new Promise((answer) => setTimeout(() => answer({ now }), delays.shift() ?? 50));
  });
  await pass(121_000);
  expect(Math.abs(result.current.offsetMs)).toBeLessThan(1000);
});

test('an app that Android rebuilt in the background knows that it is back', () => {
  const services = {
    device: createDevice(textStore()),
    database: { reconnect: jest.fn() },
    phone: { canLock: async () => false, hideFromSwitcher() {}, forgetShared() {} },
  };
  AppState.currentState = 'active';
  const stop = runSession(services);
  AppState.addEventListener.mock.calls.at(-1)[1]('background');
  stop();

  runSession(services)();
  expect(useConnectionStore.getState().inForeground).toBe(true);
  expect(services.database.reconnect).toHaveBeenCalledTimes(1);
});
