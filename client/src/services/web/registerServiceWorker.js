/** Makes the web build load offline. Does nothing on a phone or in an insecure context. */
export function registerServiceWorker() {
  // After a failed registration the app still works online, and the next launch tries again.
  navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
