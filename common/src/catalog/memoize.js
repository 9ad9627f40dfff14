/** Returns a function that calls `createValue` once, at its first call, and caches the result. */
export function createLazyGetter(createValue) {
  let value;
  return () => {
    value ??= createValue();
    return value;
  };
}

/** Returns `createValue` with its results cached by the identity of its object argument. */
export function memoizeByIdentity(createValue) {
  const cache = new WeakMap();
  return (source) => {
    if (!cache.has(source)) {
      cache.set(source, createValue(source));
    }
    return cache.get(source);
  };
}
