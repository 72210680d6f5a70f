export function createFakePushTransport() {
  return {};
}
