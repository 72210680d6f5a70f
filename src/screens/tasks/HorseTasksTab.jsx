export function HorseTasksTab() {
  return null;
}
