export function NutritionBoardScreen() {
  return null;
}
