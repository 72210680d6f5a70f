export function createHorseFunctions() {
  return {};
}
