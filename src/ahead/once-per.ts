/** Remembers what was worked out for an immutable object, for as long as that object lives. */
export function oncePer<Key extends object, Value extends object | null>(
  work: (key: Key) => Value,
): (key: Key) => Value {
  const results = new WeakMap<Key, Value>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = work(key)));
    return result;
  };
}
