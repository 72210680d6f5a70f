export function createMediaFunctions() {
  return {};
}
