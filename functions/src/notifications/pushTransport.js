export function createPushTransport() {
  return {};
}
