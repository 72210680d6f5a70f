export function usePrint() {
  return { printHorseProfile() {}, printStallCard() {}, printFeedChart() {} };
}
