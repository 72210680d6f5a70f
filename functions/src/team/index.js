export function createTeamFunctions() {
  return {};
}
