import { createDecipheriv } from 'node:crypto';

export function textStore(check = () => {}) {
  const items = new Map();
  const checked = (act) => async (key, value) => {
    check(key, value);
    return act(key, value);
  };
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: checked((key) => items.get(key) ?? null),
    setItem: checked((key, value) => void items.set(key, value)),
    removeItem: checked((key) => void items.delete(key)),
  };
}

/** Refuses what SecureStore refuses on a phone. */
export const keychain = () =>
  textStore((key, value = '') => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
    if (Buffer.byteLength(value) > 2048) throw new Error('The value is over 2,048 bytes.');
    if (!value.isWellFormed()) throw new Error('The value is no UTF-8.');
  });

/** Reads sealed text without the app: AES-256-GCM, as nonce, content and tag in base64. */
export function unseal(text, hexKey) {
  const bytes = Buffer.from(text, 'base64');
  const decipher = createDecipheriv(
    'aes-256-gcm',
    Buffer.from(hexKey, 'hex'),
    bytes.subarray(0, 12),
  );
  decipher.setAuthTag(bytes.subarray(-16));
  return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]).toString();
}
