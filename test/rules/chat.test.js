import { serverTimestamp } from 'firebase/firestore';
import { createRandomId } from '../../dev/seed/buildRecord';
import { buildLatestMessagesQuery, buildMessageDeltaQuery } from '../../src/domain/chat/queries';
import { buildLatestNotificationsQuery } from '../../src/domain/notifications/queries';
import { buildChannel, buildMessage } from '../support/factories';
import { buildNotification } from '../support/notifications';
import { actAs, createRulesStable, seedDocuments } from '../support/rules';

const BELLA_THREAD = { channel: 'horse:bella', horseId: 'bella' };

describe('a message', () => {
  const storedMessage = buildMessage({ id: 'stored', authorId: 'tom' });
  let stable;

  beforeEach(async () => {
    stable = await createRulesStable({ messages: [storedMessage], channels: [buildChannel()] });
  });

  function sendAs(userId, fields) {
    const message = { ...buildMessage({ authorId: userId }), createdAt: serverTimestamp(), ...fields };
    return stable.actAs(userId).createRecord('messages', message);
  }

  test.each([
    ['tom', {}, 'allowed'],
    ['tom', { text: '', mediaId: 'photo' }, 'allowed'],
    ['tom', { authorId: 'anna' }, 'denied'],
    ['tom', { text: '' }, 'denied'],
    ['tom', { createdAt: 0 }, 'denied'],
    ['tom', { isPinned: true }, 'denied'],
    ['tom', { channel: 'horse:deletedHorse', horseId: 'deletedHorse' }, 'denied'],
    ['okafor', BELLA_THREAD, 'allowed'],
    ['okafor', {}, 'denied'],
    ['okafor', { horseId: 'bella' }, 'denied'],
    ['okafor', { channel: 'horse:casimir', horseId: 'casimir' }, 'denied'],
    ['removedMember', BELLA_THREAD, 'denied'],
  ])('sent by %s with %j is %s', async (userId, fields, expectedDecision) => {
    expect(await sendAs(userId, fields)).toBe(expectedDecision);
  });

  test('of 4,001 characters is denied', async () => {
    expect(await sendAs('tom', { text: 'a'.repeat(4001) })).toBe('denied');
  });

  test('cannot be edited by its author', async () => {
    expect(await stable.actAs('tom').updateRecord('messages', storedMessage, { text: 'Edited' })).toBe(
      'denied',
    );
  });

  test.each([
    ['tom', 'allowed'],
    ['tove', 'denied'],
    ['anna', 'denied'],
  ])('deleted by %s is %s', async (userId, expectedDecision) => {
    expect(await stable.actAs(userId).deleteRecord('messages', storedMessage)).toBe(expectedDecision);
  });

  describe.each([
    ['page', buildLatestMessagesQuery],
    ['delta', buildMessageDeltaQuery],
  ])('%s', (_queryName, buildQuery) => {
    test.each([
      ['tom', 'stable', 'allowed'],
      ['okafor', 'horse:bella', 'allowed'],
      ['okafor', 'stable', 'denied'],
      ['okafor', 'horse:casimir', 'denied'],
    ])('read by %s in %s is %s', async (userId, channel, expectedDecision) => {
      const query = buildQuery({ stableId: stable.stableId, channel, updatedAt: 0 });

      expect(await actAs(userId).runQuery(query)).toBe(expectedDecision);
    });
  });

  test('preview of the stable channel is denied to a limited member', async () => {
    expect(await stable.actAs('okafor').getRecord('channels', 'stable')).toBe('denied');
  });
});

describe('a notification of tom', () => {
  let path;

  beforeEach(() => {
    path = `users/tom/notifications/${createRandomId()}`;
    return seedDocuments([[path, buildNotification()]]);
  });

  test.each([
    ['tom', 'allowed'],
    ['anna', 'denied'],
  ])('listed by %s is %s', async (userId, expectedDecision) => {
    expect(await actAs(userId).runQuery(buildLatestNotificationsQuery({ userId: 'tom' }))).toBe(
      expectedDecision,
    );
  });

  test.each([
    ['tom', { read: true }, 'allowed'],
    ['tom', { title: 'Edited' }, 'denied'],
    ['anna', { read: true }, 'denied'],
  ])('updated by %s to %j is %s', async (userId, fields, expectedDecision) => {
    expect(await actAs(userId).updateDocument(path, fields)).toBe(expectedDecision);
  });

  test('cannot be created by a client', async () => {
    expect(await actAs('tom').setDocument(`${path}2`, buildNotification())).toBe('denied');
  });
});

describe.each([
  ['pushTokens', { token: 'abc', platform: 'ios' }],
  ['readMarkers', { stableId: 'hilltop', channel: 'stable', lastReadAt: 1 }],
])('a document in the %s of tom', (collection, validFields) => {
  test.each([
    ['tom', {}, 'allowed'],
    ['tom', { role: 'owner' }, 'denied'],
    ['anna', {}, 'denied'],
  ])('written by %s with %j is %s', async (userId, fields, expectedDecision) => {
    const document = { ...validFields, updatedAt: serverTimestamp(), ...fields };

    expect(await actAs(userId).setDocument(`users/tom/${collection}/first`, document)).toBe(expectedDecision);
  });

  test('is not read by another user', async () => {
    expect(await actAs('anna').getDocument(`users/tom/${collection}/first`)).toBe('denied');
  });
});
