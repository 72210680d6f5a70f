import { toDialString } from '../text/phoneNumbers';
import { toSearchKey } from '../text/search';
import { contactFormSchema, MAX_CONTACT_NAME_LENGTH } from './formSchema';
import { buildContactEntry, sortContactEntries } from './search';

// The same number is written with and without its country code, so only its last digits are compared.
const COMPARED_DIGIT_COUNT = 9;

function toName(text) {
  return text?.trim().slice(0, MAX_CONTACT_NAME_LENGTH) || null;
}

/** Returns an entry, in name order, for each of `deviceContacts` that has a name or a company. */
export function buildDeviceEntries(deviceContacts) {
  const contacts = deviceContacts.map(({ id, name, company, phone, email }) => ({
    id,
    name: toName(name) ?? toName(company),
    company: toName(name) && name !== company ? toName(company) : null,
    phone: phone?.trim() || null,
    email: email?.trim().toLowerCase() || null,
  }));
  return sortContactEntries(contacts.filter(({ name }) => name).map(buildContactEntry));
}

function listIdentityKeys({ name, phone, email }) {
  const keys = [phone && toDialString(phone).slice(-COMPARED_DIGIT_COUNT), email].filter(Boolean);
  return keys.length > 0 ? keys : [toSearchKey(name)];
}

/** Returns `isSaved(contact)`. A contact matches by phone or email, or by name if it has neither. */
export function createSavedPredicate(savedContacts) {
  const savedKeys = new Set(savedContacts.flatMap(listIdentityKeys));
  return (contact) => listIdentityKeys(contact).some((key) => savedKeys.has(key));
}

/** Returns the record fields of a device contact. A phone or email that the form would reject goes in `notes`. */
export function toImportedFields({ name, company, phone, email }, type) {
  const isPhoneValid = contactFormSchema.shape.phone.safeParse(phone ?? '').success;
  const isEmailValid = contactFormSchema.shape.email.safeParse(email ?? '').success;
  return {
    name,
    type,
    company,
    phone: isPhoneValid ? phone : null,
    email: isEmailValid ? email : null,
    notes: [!isPhoneValid && phone, !isEmailValid && email].filter(Boolean).join('\n') || null,
  };
}
