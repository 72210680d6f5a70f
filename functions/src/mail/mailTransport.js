export function createMailTransport() {
  return {};
}
