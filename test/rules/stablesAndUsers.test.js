import { serverTimestamp } from 'firebase/firestore';
import { createRandomId } from '../../dev/seed/buildRecord';
import { buildMembershipsQuery } from '../../src/domain/stables/queries';
import { buildMember } from '../support/factories';
import { actAs, createRulesStable, seedDocuments } from '../support/rules';

describe('a stable', () => {
  let stable;

  beforeEach(async () => {
    stable = await createRulesStable();
  });

  test.each([
    ['anna', 'allowed'],
    ['tom', 'allowed'],
    ['okafor', 'allowed'],
    ['removedMember', 'denied'],
    ['otherOwner', 'denied'],
    [null, 'denied'],
  ])('read by %s is %s', async (userId, expectedDecision) => {
    expect(await actAs(userId).getDocument(`stables/${stable.stableId}`)).toBe(expectedDecision);
  });

  test.each([
    ['anna', 'allowed'],
    ['tom', 'denied'],
    ['okafor', 'denied'],
    ['removedMember', 'denied'],
    ['otherOwner', 'denied'],
    [null, 'denied'],
  ])('rename by %s is %s', async (userId, expectedDecision) => {
    const fields = { name: 'Hilltop Stud', timeZone: 'Europe/Dublin' };

    expect(await actAs(userId).updateDocument(`stables/${stable.stableId}`, fields)).toBe(expectedDecision);
  });

  test.each([{ ownerId: 'tom' }, { plan: 'pro' }, { name: '' }, { timeZone: 5 }])(
    'update to %j by its owner is denied',
    async (fields) => {
      expect(await actAs('anna').updateDocument(`stables/${stable.stableId}`, fields)).toBe('denied');
    },
  );

  test('cannot be created by a client', async () => {
    expect(
      await actAs('anna').setDocument('stables/new', { name: 'New', timeZone: 'UTC', ownerId: 'anna' }),
    ).toBe('denied');
  });

  test('cannot be deleted by a client', async () => {
    expect(await actAs('anna').setDocument(`stables/${stable.stableId}`, null)).toBe('denied');
  });

  test.each(['anna', 'tom'])('role change by %s is denied', async (userId) => {
    expect(await stable.actAs(userId).updateRecord('members', buildMember(), { role: 'owner' })).toBe(
      'denied',
    );
  });

  test('cannot be joined by writing a membership', async () => {
    const member = buildMember({ id: 'otherOwner', userId: 'otherOwner' });

    expect(await stable.actAs('otherOwner').createRecord('members', member)).toBe('denied');
  });

  test.each([
    ['tom', 'allowed'],
    ['anna', 'denied'],
    [null, 'denied'],
  ])('query for the memberships of tom by %s is %s', async (userId, expectedDecision) => {
    expect(await actAs(userId).runQuery(buildMembershipsQuery({ userId: 'tom' }))).toBe(expectedDecision);
  });
});

describe('a user document', () => {
  let userId;
  let path;
  let user;

  beforeEach(() => {
    userId = createRandomId();
    path = `users/${userId}`;
    user = {
      authSubject: userId,
      displayName: 'Sam',
      email: `${userId}@test.example`,
      createdAt: serverTimestamp(),
    };
  });

  test('is created by its user', async () => {
    expect(await actAs(userId).setDocument(path, user)).toBe('allowed');
  });

  test('is not created by another user', async () => {
    expect(await actAs('anna').setDocument(path, user)).toBe('denied');
  });

  test.each([{ plan: 'pro' }, { role: 'owner' }, { authSubject: 'anna' }, { email: 'anna@test.example' }])(
    'is not created with %j',
    async (fields) => {
      expect(await actAs(userId).setDocument(path, { ...user, ...fields })).toBe('denied');
    },
  );

  test.each([
    [{ displayName: 'Samira' }, 'allowed'],
    [{ displayName: '' }, 'denied'],
    [{ plan: 'pro' }, 'denied'],
    [{ email: 'anna@test.example' }, 'denied'],
  ])('update to %j is %s', async (fields, expectedDecision) => {
    await seedDocuments([[path, user]]);

    expect(await actAs(userId).updateDocument(path, fields)).toBe(expectedDecision);
  });

  test('is not read by another user', async () => {
    await seedDocuments([[path, user]]);

    expect(await actAs('anna').getDocument(path)).toBe('denied');
  });
});
