import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from '@/components/ui/Sheet';

// The library itself, since its stand-in has no portal to leave a sheet behind in.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.useFakeTimers();
// With no native view to find, it warns at length.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const desk = (isOpen) => (
  <SafeAreaInsetsContext value={INSETS}>
    <BottomSheetModalProvider>
      {isOpen && <Sheet title="Sending" closable={false} onClose={() => {}} />}
    </BottomSheetModalProvider>
  </SafeAreaInsetsContext>
);

test('a sheet that is closed before it has slid in does not stay', async () => {
  render(desk(true));
  await pass(50);
  expect(screen.queryAllByText('Sending').length).toBe(1);

  screen.rerender(desk(false));
  await pass(1000);
  expect(screen.queryAllByText('Sending').length).toBe(0);
});
