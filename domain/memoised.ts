/** Works out each key's value once. It forgets nothing, so make one for a task and let it go. */
export function memoised<Key, Value>(valueOf: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, valueOf(key));
    return values.get(key) as Value;
  };
}
