import { Directory, File, Paths } from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import { printToFileAsync } from 'expo-print';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import type { TextStore } from './firebase/sessionVault';

/** What only a phone has. */
export interface Phone {
  /** Whether it has biometrics or a passcode. */
  canLock: () => Promise<boolean>;
  unlock: (prompt: string) => Promise<boolean>;
  hideFromSwitcher: () => Promise<void>;
  dial: (number: string) => Promise<void>;
  shareCsv: (fileName: string, csv: string) => Promise<void>;
  shareXlsx: (fileName: string, workbook: Uint8Array<ArrayBuffer>) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Deletes the files that were made for sharing. */
  forgetShared: () => void;
}

// The phone may be locked as the app starts, and Firebase takes a keychain it cannot use for no session.
const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: TextStore = {
  getItem: (key) => SecureStore.getItemAsync(key, THIS_DEVICE_ONLY),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, THIS_DEVICE_ONLY),
  removeItem: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE_ONLY),
};

// In points. iOS ignores the page's own margins, and would print US Letter.
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

const sharedFolder = () => new Directory(Paths.cache, 'shared');

function forgetShared(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

function freshFile(name: string): File {
  forgetShared();
  sharedFolder().create();
  return new File(sharedFolder(), name);
}

const sharing = (kind: SharingOptions) => async (name: string, content: string | Uint8Array) => {
  const file = freshFile(name);
  file.write(content);
  await shareAsync(file.uri, kind);
};

export const phone: Phone = {
  canLock: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,

  unlock: async (promptMessage) =>
    (await LocalAuthentication.authenticateAsync({ promptMessage })).success,

  dial: async (number) => Linking.openURL(`tel:${number}`),

  // Android blanks an app in the switcher only by the flag that also stops screenshots. A rebuilt
  // activity has lost the flag, and the library sets it again only after it was lifted.
  hideFromSwitcher: () =>
    Platform.OS === 'ios'
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.allowScreenCaptureAsync().then(() =>
          ScreenCapture.preventScreenCaptureAsync(),
        ),

  shareCsv: sharing({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),

  shareXlsx: sharing({
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  }),

  async sharePdf(fileName, html) {
    const file = freshFile(fileName);
    new File((await printToFileAsync({ html, ...A4 })).uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  forgetShared,
};
