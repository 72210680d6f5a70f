import { buildDeviceEntries, createSavedPredicate, toImportedFields } from './deviceImport';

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
