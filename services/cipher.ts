import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { TextStore } from './firebase/sessionVault';

const KEY_NAME = 'offdesk.key';
/** Sealed text is base64, and starts with its 12-byte nonce. */
const NONCE_CHARACTERS = 16;

/** AES-256-GCM, by the system and off the screen's thread, under a key that `secure` keeps. */
export function createCipher(secure: TextStore) {
  async function readKey() {
    const kept = await secure.getItem(KEY_NAME);
    return kept === null ? null : AESEncryptionKey.import(kept, 'hex');
  }

  async function makeKey() {
    const made = await AESEncryptionKey.generate();
    await secure.setItem(KEY_NAME, await made.encoded('hex'));
    return made;
  }

  // An unreadable key is replaced, so seal only what the app can do without.
  let loading: Promise<AESEncryptionKey> | undefined;
  const key = () =>
    (loading ??= readKey()
      .then((kept) => kept ?? makeKey(), makeKey)
      .catch((failure: unknown) => {
        loading = undefined;
        throw failure;
      }));

  async function seal(text: string) {
    const sealed = await aesEncryptAsync(new TextEncoder().encode(text), await key());
    return sealed.combined('base64');
  }

  async function open(text: string) {
    // On Android, `fromCombined` takes no base64.
    const sealed = AESSealedData.fromParts(
      text.slice(0, NONCE_CHARACTERS),
      text.slice(NONCE_CHARACTERS),
    );
    const base64 = await aesDecryptAsync(sealed, await key(), { output: 'base64' });
    // These are built into Hermes, whose TextDecoder is a script that goes byte by byte.
    return decodeURIComponent(escape(atob(base64)));
  }

  return {
    /** Null while the phone cannot keep a key. */
    seal: (text: string) => seal(text).catch(() => null),
    /** Null where the text is damaged, or its key is lost. */
    open: (text: string) => open(text).catch(() => null),
  };
}
