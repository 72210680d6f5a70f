export function createTaskFunctions() {
  return {};
}
