/** The backend receives locales from requests, so a cache must not grow with them. */
const MAX_CACHE_SIZE = 200;

/** Returns `createValue({ currency, locale })` with its results cached by those two fields. */
export function memoizeByLocale(createValue) {
  const cache = new Map();
  return ({ currency, locale } = {}) => {
    const key = `${locale} ${currency}`;
    if (!cache.has(key)) {
      if (cache.size >= MAX_CACHE_SIZE) {
        cache.clear();
      }
      cache.set(key, createValue({ currency, locale }));
    }
    return cache.get(key);
  };
}
