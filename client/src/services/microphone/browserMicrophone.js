export function createBrowserMicrophone() {
  return {};
}
