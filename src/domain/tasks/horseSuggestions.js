/** True when choosing `horse` for a task of `category` needs a confirmation. */
export function isExcludedFromCategory(horse, category) {
  return category === 'training' && horse.breedingOnly;
}

export function isSuggestedHorse(horse, category) {
  return horse.status !== 'sold' && !isExcludedFromCategory(horse, category);
}
