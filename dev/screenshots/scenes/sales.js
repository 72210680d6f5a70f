export const SALES_SCENES = [];
