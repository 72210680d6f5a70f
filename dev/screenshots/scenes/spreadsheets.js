export const SPREADSHEET_SCENES = [];
