import { buildDeviceEntries, createSavedPredicate, toImportedFields } from './deviceImport';
import { contactFormSchema, toContactFormValues } from './formSchema';
import { getContactUrls } from './links';

test.each([
  ['+44 7700 900 412', 'tel:+447700900412'],
  ['+44 (0)1632 960204', 'tel:+441632960204'],
  ['(01632) 960-204 ext. 12', 'tel:01632960204'],
  ['\u202a+44\u00a07700\u2011900412\u202c', 'tel:+447700900412'],
])('the call URL of %j is %s', (phone, expectedUrl) => {
  expect(getContactUrls({ phone }, 'GB').call).toBe(expectedUrl);
});

test.each([
  ['+44 7700 900 412', 'NL', 'https://wa.me/447700900412'],
  ['06 12345678', 'NL', 'https://wa.me/31612345678'],
  ['06 12345678', 'US', null],
  ['06 12345678', null, null],
])('the WhatsApp URL of %j in region %s is %s', (phone, regionCode, expectedUrl) => {
  expect(getContactUrls({ phone }, regionCode).whatsApp).toBe(expectedUrl);
});

test('an email address cannot add headers to its URL', () => {
  expect(getContactUrls({ email: 'a@b.example?cc=c' }).email).toBe('mailto:a@b.example%3Fcc%3Dc');
});

test('the contact form stores blank details as null', () => {
  expect(contactFormSchema.parse(toContactFormValues({ name: ' Piet ', email: ' ' }))).toEqual({
    name: 'Piet',
    type: 'client',
    company: null,
    phone: null,
    email: null,
    notes: null,
    horseIds: [],
  });
});

test.each([
  [{ name: '' }, 'Enter a name.'],
  [{ phone: 'ask Tom' }, 'That doesn’t look like a phone number.'],
  [{ email: 'piet@' }, 'That doesn’t look like an email address.'],
  [{ notes: 'a'.repeat(4001) }, 'Use 4,000 characters or fewer.'],
])('the contact form rejects invalid input %#', (fields, expectedMessage) => {
  const { error } = contactFormSchema.safeParse(toContactFormValues({ name: 'Piet', ...fields }));

  expect(error.issues[0].message).toBe(expectedMessage);
});

test('buildDeviceEntries names a contact by its company if it has no name', () => {
  const [{ contact }] = buildDeviceEntries([{ id: '1', name: '', company: 'Dales Shavings' }]);

  expect(contact).toMatchObject({ name: 'Dales Shavings', company: null });
});

test('buildDeviceEntries omits a contact without a name or a company', () => {
  expect(buildDeviceEntries([{ id: '1', phone: '123' }])).toEqual([]);
});

test.each([
  [{ name: 'Farrier', phone: '07700 900412' }, true],
  [{ name: 'Farrier', email: 'piet@farriery.example' }, true],
  [{ name: 'Piet Lammers', phone: '07700 900999' }, false],
  [{ name: 'rosie dunn' }, true],
])('the device contact %j is already saved: %s', (contact, expectedResult) => {
  const isSaved = createSavedPredicate([
    { name: 'Piet Lammers', phone: '+44 7700 900 412', email: 'piet@farriery.example' },
    { name: 'Rosie Dunn' },
  ]);

  expect(isSaved(contact)).toBe(expectedResult);
});

test('toImportedFields keeps an invalid email in the notes', () => {
  const fields = toImportedFields({ name: 'Piet', phone: null, email: 'piet at home' }, 'other');

  expect(fields).toMatchObject({ email: null, notes: 'piet at home' });
});
