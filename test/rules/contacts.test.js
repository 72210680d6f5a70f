import { MEMBER_CONTACT_TYPES } from '../../src/domain/contacts/schema';
import { buildContact } from '../support/factories';
import { createRulesStable } from '../support/rules';

const farrier = buildContact({ id: 'farrier' });
let stable;

beforeEach(async () => {
  stable = await createRulesStable({ contacts: [farrier, buildContact({ id: 'client', type: 'client' })] });
});

test.each([
  ['client', 'anna', 'allowed'],
  ['client', 'tom', 'denied'],
  ['farrier', 'tom', 'allowed'],
  ['farrier', 'okafor', 'denied'],
])('reading the %s as %s is %s', async (contactId, userId, expectedDecision) => {
  expect(await stable.actAs(userId).getRecord('contacts', contactId)).toBe(expectedDecision);
});

test.each([
  ['tom', 'allowed'],
  ['okafor', 'denied'],
])('listing the contacts that members share as %s is %s', async (userId, expectedDecision) => {
  expect(await stable.actAs(userId).listRecords('contacts', ['type', 'in', MEMBER_CONTACT_TYPES])).toBe(
    expectedDecision,
  );
});

describe.each([
  ['anna', 'allowed'],
  ['tom', 'denied'],
])('as %s', (userId, expectedDecision) => {
  test(`creating a contact is ${expectedDecision}`, async () => {
    expect(await stable.actAs(userId).createRecord('contacts', buildContact())).toBe(expectedDecision);
  });

  test(`editing a contact is ${expectedDecision}`, async () => {
    expect(await stable.actAs(userId).updateRecord('contacts', farrier, { phone: '123' })).toBe(
      expectedDecision,
    );
  });

  test(`deleting a contact is ${expectedDecision}`, async () => {
    expect(await stable.actAs(userId).deleteRecord('contacts', farrier)).toBe(expectedDecision);
  });
});

test.each([{ name: '' }, { type: 'vet' }, { phone: 123 }, { horseIds: 'bella' }, { plan: 'pro' }])(
  'editing a contact to %j is denied',
  async (fields) => {
    expect(await stable.actAs('anna').updateRecord('contacts', farrier, fields)).toBe('denied');
  },
);
