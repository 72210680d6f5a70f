export function HorseBreedingTab() {
  return null;
}
