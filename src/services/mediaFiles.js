export const mediaFiles = {};
