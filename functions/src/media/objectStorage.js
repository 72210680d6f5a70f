export function createObjectStorage() {
  return {};
}
