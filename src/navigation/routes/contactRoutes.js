export const CONTACT_ROUTES = [];
