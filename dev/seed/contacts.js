export async function seedContacts() {}
