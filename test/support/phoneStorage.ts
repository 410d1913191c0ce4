export function textStore(check = () => {}) {
  const items = new Map();
  const checked = (act) => async (key, value) => {
    check(key, value);
    return act(key, value);
  };
  return {
    items,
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
