export const browserMediaFiles = {};
