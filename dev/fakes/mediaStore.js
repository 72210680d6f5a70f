export function createFakeMediaStore() {
  return {};
}
