/** Caches `computeResult` for each immutable argument, for as long as that argument is reachable. */
export function memoizeByReference<Key extends object, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  const cache = new WeakMap<Key, Result>();
  return (key) => {
    let result = cache.get(key);
    if (result === undefined) {
      result = computeResult(key);
      cache.set(key, result);
    }
    return result;
  };
}
