export const deviceContacts = {};
