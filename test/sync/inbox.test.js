import { EMPTY_DRAFT } from '../../src/domain/chat/drafts';
import { buildPushTokensQuery } from '../../src/domain/notifications/queries';
import { markChannelRead } from '../../src/store/chat/readMarkers';
import { selectUnreadChannelCount } from '../../src/store/chat/selectors';
import { saveDraft } from '../../src/store/chat/thunks';
import { selectUnreadNotificationCount } from '../../src/store/notifications/selectors';
import { requestPushPermission } from '../../src/store/notifications/thunks';
import { selectAccessNotice, selectSessionStatus } from '../../src/store/session/selectors';
import { signOut } from '../../src/store/session/thunks';
import { markNotificationsRead } from '../../src/store/slices/inbox';
import { openChannel } from '../support/chat';
import { startMemoryClient } from '../support/client';
import { buildChannel, buildHorse, buildMessage } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { addMemoryNotification } from '../support/notifications';
import { readStoredText } from '../support/storedText';
import { waitUntil } from '../support/waitUntil';

const CHANNEL = 'horse:bella';
let stable;

beforeEach(() => {
  stable = createMemoryStable({
    horses: [buildHorse()],
    messages: [buildMessage({ id: 'message', channel: CHANNEL, horseId: 'bella' })],
    channels: [buildChannel({ id: CHANNEL, horseId: 'bella' })],
  });
});

const listPushTokens = () => stable.server.getDocuments(buildPushTokensQuery({ userId: 'anna' }));

async function startClientWithPush() {
  const client = await startMemoryClient(stable);
  await client.dispatch(requestPushPermission());
  await waitUntil(() => listPushTokens().length === 1);
  return client;
}

test.each([
  ['tom', 1],
  ['anna', 0],
])('a message by anna gives %s %i unread channels', async (userId, expectedCount) => {
  const client = await startMemoryClient(stable, userId);

  expect(client.select(selectUnreadChannelCount)).toBe(expectedCount);
});

test('a message from before a member joined is not unread', async () => {
  stable.updateRecord('members', 'tom', { joinedAt: Date.parse('2027-01-05') });

  const client = await startMemoryClient(stable, 'tom');

  expect(client.select(selectUnreadChannelCount)).toBe(0);
});

test('the thread of a deleted horse is not unread', async () => {
  stable.updateRecord('horses', 'bella', { deleted: true });

  const client = await startMemoryClient(stable, 'tom');

  expect(client.select(selectUnreadChannelCount)).toBe(0);
});

test('a thread that is read offline becomes read on the user’s other phone', async () => {
  const client = await startMemoryClient(stable, 'tom');
  await openChannel(client, CHANNEL);
  await client.setOnline(false);

  client.dispatch(markChannelRead(CHANNEL));
  await client.setOnline(true);

  await waitUntil(() => stable.server.getDocument('users/tom/readMarkers/hilltop_horse:bella'));
  const otherClient = await startMemoryClient(stable, 'tom');
  expect(otherClient.select(selectUnreadChannelCount)).toBe(0);
});

test('reading a thread marks its mentions as read', async () => {
  addMemoryNotification(stable.server, 'tom');
  addMemoryNotification(stable.server, 'tom', { type: 'alert' });
  const client = await startMemoryClient(stable, 'tom');
  await openChannel(client, CHANNEL);

  client.dispatch(markChannelRead(CHANNEL));

  expect(client.select(selectUnreadNotificationCount)).toBe(1);
});

test('a notification that is read offline is marked on the server, even if another was deleted', async () => {
  addMemoryNotification(stable.server, 'anna', { id: 'kept' });
  const client = await startMemoryClient(stable);
  await client.setOnline(false);

  client.dispatch(markNotificationsRead(['deleted', 'kept']));
  await client.setOnline(true);

  await waitUntil(() => stable.server.getDocument('users/anna/notifications/kept').read);
  expect(stable.server.getDocument('users/anna/notifications/deleted')).toBeNull();
});

test.each([
  ['unsharing its horse', 'okafor', { sharedHorseIds: [] }],
  ['a lowered role', 'tom', { role: 'limited' }],
  ['removal from the stable', 'tom', { status: 'removed' }],
])(
  '%s purges the messages, draft, read marker and notifications of a thread',
  async (_cause, userId, fields) => {
    const threadPattern = /Hay arrives|Half-written|Left fore|horse:bella/g;
    addMemoryNotification(stable.server, userId);
    const client = await startMemoryClient(stable, userId);
    await openChannel(client, CHANNEL);
    client.dispatch(markChannelRead(CHANNEL));
    client.dispatch(
      saveDraft({ stableId: 'hilltop', channel: CHANNEL, draft: { ...EMPTY_DRAFT, text: 'Half-written' } }),
    );
    expect(new Set((await readStoredText(client)).match(threadPattern)).size).toBe(4);

    stable.updateRecord('members', userId, fields);

    await client.waitForState(selectAccessNotice);
    expect((await readStoredText(client)).match(threadPattern)).toBeNull();
  },
);

test('denying the push permission registers no token', async () => {
  const client = await startMemoryClient(stable);
  client.services.push.requestPermission = async () => 'denied';

  await client.dispatch(requestPushPermission());

  expect(client.services.push.isRegistered).toBe(false);
});

test('signing out deletes the push token', async () => {
  const client = await startClientWithPush();

  await client.dispatch(signOut());

  expect(listPushTokens()).toEqual([]);
});

test('signing out completes when deleting the push token stalls', async () => {
  const client = await startClientWithPush();
  client.services.database.waitForRoundTrip = () => new Promise(() => {});

  await client.dispatch(signOut());

  expect(client.select(selectSessionStatus)).toBe('signedOut');
});
