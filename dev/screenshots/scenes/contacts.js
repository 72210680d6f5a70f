export const CONTACT_SCENES = [];
