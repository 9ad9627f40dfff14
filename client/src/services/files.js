export function createBrowserFiles() {
  return {};
}
export function createDeviceFiles() {
  return {};
}
