/** Network status that a test switches with `setIsOnline`. */
export function createFakeNetworkStatus(initialIsOnline) {
  let isOnline = initialIsOnline;
  const listeners = new Set();
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener());
    },
  };
}
