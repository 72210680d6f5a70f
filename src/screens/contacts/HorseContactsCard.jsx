export function HorseContactsCard() {
  return null;
}
