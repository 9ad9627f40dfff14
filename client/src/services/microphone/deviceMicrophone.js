export function createDeviceMicrophone() {
  return {};
}
