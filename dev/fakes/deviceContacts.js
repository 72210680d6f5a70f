const SAMPLE_CONTACTS = [
  { name: 'Alice Thornton', phone: '07700 900731', email: 'alice@thornton.example' },
  { name: 'Ben Whitlock', company: 'Whitlock Horse Transport', phone: '07700 900284' },
  { name: 'Chloé Marchand', phone: '+33 6 39 98 12 34' },
  { company: 'Dales Shavings', phone: '01632 960118', email: 'orders@dales.example' },
  { name: 'Hugh Pemberton', email: 'hugh@pemberton.example' },
  { name: 'Imogen Clarke', company: 'Clarke Equine Physio', phone: '07700 900552' },
  { name: 'Piet Farrier', phone: '07700 900412' },
  { name: 'Rosie Dunn', phone: '07700 900067' },
].map((contact, index) => ({ ...contact, id: String(index) }));

const LIMITED_CONTACT_COUNT = 2;

/**
 * A phone's address book. With the "limited" `permission` it lists two contacts until more are shared.
 * In the browser preview, setting the global `contactsPermission` overrides `permission`.
 */
export function createFakeDeviceContacts({ permission = 'granted', contacts = SAMPLE_CONTACTS } = {}) {
  const getPermission = () => globalThis.contactsPermission ?? permission;
  let sharedCount = LIMITED_CONTACT_COUNT;
  return {
    requestPermission: async () => getPermission(),

    async listContacts() {
      if (getPermission() === 'denied') {
        throw new Error('listContacts requires a permission other than "denied"');
      }
      return getPermission() === 'limited' ? contacts.slice(0, sharedCount) : contacts;
    },

    async shareMoreContacts() {
      sharedCount = contacts.length;
    },
  };
}
