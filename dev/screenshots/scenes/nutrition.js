export const NUTRITION_SCENES = [];
