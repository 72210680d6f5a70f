export const browserMediaPicker = {};
