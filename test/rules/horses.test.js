import { buildHorse } from '../support/factories';
import { createRulesStable } from '../support/rules';

const bella = buildHorse();
let stable;

beforeEach(async () => {
  stable = await createRulesStable();
});

test('a member creates a horse with every field set', async () => {
  const horse = buildHorse({
    id: 'ember',
    breedingOnly: true,
    dateOfBirth: '2021-05-01',
    breed: 'BWP',
    colour: 'Chestnut',
    heightCm: 165,
    stallName: 'A4',
    microchip: '040098100123456',
    registrationNumbers: [{ body: 'FEI', number: '104PV85' }],
    sireName: 'Casimir',
    damName: 'Bella',
    damsireName: 'Darco',
    sireId: 'casimir',
    damId: 'bella',
    tags: ['Livery'],
    photoIds: ['photo'],
  });

  expect(await stable.actAs('tom').createRecord('horses', horse)).toBe('allowed');
});

test('a member marks a mare as breeding only', async () => {
  expect(await stable.actAs('tom').updateRecord('horses', bella, { breedingOnly: true })).toBe('allowed');
});

test.each([
  ['an empty name', { name: '' }],
  ['a name of 61 characters', { name: 'x'.repeat(61) }],
  ['an unknown sex', { sex: 'filly' }],
  ['an unknown status', { status: 'lame' }],
  ['breedingOnly on a gelding', { sex: 'gelding', breedingOnly: true }],
  ['a malformed date of birth', { dateOfBirth: '14/04/2015' }],
  ['a numeric microchip', { microchip: 528210004512377 }],
  ['itself as its dam', { damId: 'bella' }],
  ['31 tags', { tags: Array(31).fill('tag') }],
  ['51 photos', { photoIds: Array(51).fill('photo') }],
  ['an unknown field', { plan: 'pro' }],
])('a horse with %s is denied', async (_description, changedFields) => {
  expect(await stable.actAs('tom').updateRecord('horses', bella, changedFields)).toBe('denied');
});

test.each([
  ['repeats the version', { version: 1 }],
  ['skips a version', { version: 3 }],
  ['has a client timestamp', { updatedAt: Date.now() }],
  ['names another user in updatedBy', { updatedBy: 'anna' }],
  ['has six mutation ids', { mutationIds: Array(6).fill('id') }],
])('a write that %s is denied', async (_description, fields) => {
  const write = { collection: 'horses', previousRecord: bella, changedFields: { name: 'Bella II' }, fields };

  expect(await stable.actAs('tom').commitWrites([write])).toBe('denied');
});

test('a tombstone that keeps content is denied', async () => {
  const write = {
    collection: 'horses',
    previousRecord: bella,
    changedFields: { deleted: true },
    fields: { sex: 'mare' },
  };

  expect(await stable.actAs('anna').commitWrites([write])).toBe('denied');
});

test('a hard delete is denied', async () => {
  expect(await stable.actAs('anna').commitWrites([{ collection: 'horses', id: 'bella', fields: null }])).toBe(
    'denied',
  );
});

test('a limited member lists the horses shared with them', async () => {
  expect(await stable.actAs('okafor').listRecords('horses', ['id', 'in', ['bella']])).toBe('allowed');
});

test('one unshared id denies the list of a limited member', async () => {
  expect(await stable.actAs('okafor').listRecords('horses', ['id', 'in', ['bella', 'casimir']])).toBe(
    'denied',
  );
});
