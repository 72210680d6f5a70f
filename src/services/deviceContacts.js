import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES, ContactField.EMAILS];

export const deviceContacts = {
  /** Resolves to "granted", "denied", or on iOS "limited" if the user shared only some contacts. */
  async requestPermission() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) {
      return 'denied';
    }
    return accessPrivileges === 'limited' ? 'limited' : 'granted';
  },

  /** Resolves to `{ id, name, company, phone, email }` per contact. Every field but `id` can be absent. */
  async listContacts() {
    const contacts = await Contact.getAllDetails(FIELDS);
    return contacts.map(({ id, fullName, company, phones, emails }) => ({
      id,
      name: fullName,
      company,
      phone: phones?.[0]?.number,
      email: emails?.[0]?.address,
    }));
  },

  /** With the "limited" permission, opens the system picker that shares more contacts. */
  async shareMoreContacts() {
    await Contact.presentAccessPicker();
  },
};
