export function createFakeObjectStorage() {
  return {};
}
