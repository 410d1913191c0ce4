type Store<Key, Value> = Pick<Map<Key, Value>, 'get' | 'has'> & {
  set: (key: Key, value: Value) => unknown;
};

/** Works out each key's value once. It forgets nothing, so make one for a task and let it go. */
export function memoised<Key, Value>(
  valueOf: (key: Key) => Value,
  values: Store<Key, Value> = new Map<Key, Value>(),
): (key: Key) => Value {
  return (key) => {
    const known = values.get(key);
    if (known !== undefined || values.has(key)) return known as Value;
    const value = valueOf(key);
    values.set(key, value);
    return value;
  };
}

/** For keys that never change. A value is forgotten with its key. */
export const weaklyMemoised = <Key extends object, Value>(valueOf: (key: Key) => Value) =>
  memoised(valueOf, new WeakMap<Key, Value>());
