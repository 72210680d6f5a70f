export const TODAY_SCENES = [];
