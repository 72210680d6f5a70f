export function HorseCareCard() {
  return null;
}
