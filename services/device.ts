import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { AppState } from 'react-native';
import { createCipher } from './cipher';
import type { TextStore } from './firebase/sessionVault';

const FEELS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Null where none was chosen. One over `mostBytes` is not read. */
async function pickSpreadsheet(mostBytes: number) {
  // Any type, since mail apps and drives each give a CSV another.
  const { name, uri, size = 0, base64: dataUrl } = (await getDocumentAsync()).assets?.[0] ?? {};
  if (uri === undefined) return null;
  const fits = size <= mostBytes;
  // A browser hands over the content. A phone makes a copy, which must not stay on it.
  if (dataUrl) return { name, base64: fits ? dataUrl.replace(/^[^,]*,?/, '') : null };
  const copy = new File(uri);
  try {
    return { name, base64: fits ? await copy.base64() : null };
  } finally {
    copy.delete();
  }
}

/** What phones and browsers both have. */
export function createDevice(secure: TextStore) {
  // NetInfo would poll a Google address, which must not decide whether a dealer can post.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const storage: TextStore & Pick<typeof AsyncStorage, 'getAllKeys'> = AsyncStorage;

  return {
    storage,
    cipher: createCipher(secure),
    newId: (): string => randomUUID(),
    /** False where the clipboard did not take it. */
    copyText: (text: string) => setStringAsync(text),
    pickSpreadsheet,
    feel: (kind: keyof typeof FEELS) => void FEELS[kind]().catch(() => {}),

    watchNetwork: (onChange: (hasNetwork: boolean) => void) =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),

    watchForeground(onChange: (inForeground: boolean) => void) {
      // Android can rebuild the screens in a running app, and nobody listens in between.
      onChange(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) =>
        onChange(state !== 'background'),
      );
      return () => subscription.remove();
    },
  };
}
