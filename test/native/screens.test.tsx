import { readdirSync } from 'node:fs';
import { act, fireEvent, render, renderRouter, screen } from 'expo-router/testing-library';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from '@/components/shell/AppShell';
import { UnconfiguredView } from '@/components/shell/DeadEnds';
import { readConfig } from '@/services/config';
import { useSessionStore } from '@/stores/session';
import { addressOf, SCREENS } from '../support/screens';
import { book, recordedServices } from './recordedServices';

async function settle() {
  for (let turn = 0; turn < 6; turn++) await act(() => jest.advanceTimersByTimeAsync(150));
}

async function open(initialUrl, uid = book.adminId) {
  const services = recordedServices(uid);
  useSessionStore.setState(useSessionStore.getInitialState());
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppShell services={services}>{children}</AppShell>,
  });
  await settle();
  return services;
}

test('Sign-in renders, hidden from the app switcher', async () => {
  const { phone } = await open('/', null);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(phone.hideFromSwitcher).toHaveBeenCalled();
});

test.each(Object.entries(SCREENS))('%s renders', async (address, text) => {
  await open(addressOf(address, book.ids));
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
});

test('every route is in the list of screens', () => {
  const routes = readdirSync('app/(desk)', { recursive: true }).filter((file) =>
    /(?<!_layout)\.tsx$/.test(file),
  );
  const patternOf = (file) =>
    new RegExp(`^/${file.replace(/\(tabs\)\/|\/?index|\.tsx/g, '').replace(/\[\w+\]/g, '[^/]+')}$`);
  expect(
    routes.filter((file) => !Object.keys(SCREENS).some((address) => patternOf(file).test(address))),
  ).toEqual([]);
});

test('an adjustment is posted from a keypad that has a comma and no minus', async () => {
  const { call } = await open(addressOf('/accounts/:id/post', book.ids));
  const press = async (role, name) => {
    fireEvent.press(screen.getByRole(role, { name }));
    await settle();
  };
  await press('radio', 'Adjustment');
  await press('radio', '− Subtract');
  fireEvent.changeText(screen.getByLabelText('Amount'), '12,50');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Fee');
  await press('button', 'Review');
  await press('checkbox', /I accept this risk/);
  await press('button', 'Confirm');
  expect(call).toHaveBeenCalledWith(
    'postMoneyTransaction',
    expect.objectContaining({
      amount: '-12.5',
      acknowledgeRisk: expect.arrayContaining(['rejected-postings']),
    }),
  );
});

test('a build with no configuration says what is missing', () => {
  render(
    <SafeAreaProvider initialMetrics={{ insets: { top: 47, right: 0, bottom: 34, left: 0 } }}>
      <UnconfiguredView {...readConfig()} />
    </SafeAreaProvider>,
  );
  expect(
    screen.getByText(/EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_PROJECT_ID/),
  ).toBeOnTheScreen();
});
