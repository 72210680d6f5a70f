export const BREEDING_SCENES = [];
