export function HorseNutritionTab() {
  return null;
}
