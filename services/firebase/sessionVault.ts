import { chunk } from '@/domain/lists';
import { oneAtATime } from '@/lib/async/oneAtATime';
import { STORAGE_KEYS } from '@/lib/storage/stored';

export interface TextStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Some iOS versions refuse a value over 2 KB, and a character can take four bytes. */
const PART_CHARACTERS = 500;

/** SecureStore's keys hold only letters, digits, `.`, `-` and `_`. */
const encodeKey = (key: string) =>
  key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);

/**
 * Keeps Firebase's session in SecureStore. A value is split into parts under one of two sides, and
 * a head written last names the side, so a write that is cut short leaves the old session whole.
 */
export function createSessionVault(secure: TextStore, plain: TextStore): TextStore {
  const partKey = (key: string, side: string, index: number) => `${key}.${side}.${index}`;

  async function readHead(key: string) {
    const [side = 'b', count = '0'] = (await secure.getItem(key))?.split(':') ?? [];
    return {
      side,
      partKeys: Array.from({ length: Number(count) }, (_, index) => partKey(key, side, index)),
    };
  }

  async function remove(key: string) {
    const { partKeys } = await readHead(key);
    await secure.removeItem(key);
    await Promise.all(partKeys.map((part) => secure.removeItem(part)));
  }

  async function read(key: string) {
    // The iOS keychain outlives the app. Its ordinary storage does not, so it marks what this install wrote.
    if ((await plain.getItem(STORAGE_KEYS.installed(key))) === null) await remove(key);
    const parts = await Promise.all(
      (await readHead(key)).partKeys.map((part) => secure.getItem(part)),
    );
    return parts.length === 0 || parts.includes(null) ? null : parts.join('');
  }

  async function write(key: string, value: string) {
    const old = await readHead(key);
    const side = old.side === 'a' ? 'b' : 'a';
    const parts = chunk([...value], PART_CHARACTERS);
    await Promise.all(
      parts.map((part, index) => secure.setItem(partKey(key, side, index), part.join(''))),
    );
    await secure.setItem(key, `${side}:${parts.length}`);
    await plain.setItem(STORAGE_KEYS.installed(key), 'yes');
    await Promise.all(old.partKeys.map((part) => secure.removeItem(part)));
  }

  // One at a time, or a sign-out could interleave with a token refresh.
  const inTurn = oneAtATime();

  return {
    getItem: (key) => inTurn(() => read(encodeKey(key))),
    setItem: (key, value) => inTurn(() => write(encodeKey(key), value)),
    removeItem: (key) => inTurn(() => remove(encodeKey(key))),
  };
}
