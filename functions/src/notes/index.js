export function createNoteFunctions() {
  return {};
}
