export function createMediaStore() {
  return {};
}
