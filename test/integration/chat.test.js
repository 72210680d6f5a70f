import { markChannelRead } from '../../src/store/chat/readMarkers';
import { selectChannelSummary, selectMessages } from '../../src/store/chat/selectors';
import { deleteMessage, sendMessage } from '../../src/store/chat/thunks';
import { selectNotifications, selectUnreadNotificationCount } from '../../src/store/notifications/selectors';
import { buildMessageSeries, openChannel, sendText, waitForTexts } from '../support/chat';
import { startClient } from '../support/client';
import { readDocument, seedMember, seedRecords, seedStable } from '../support/emulatorData';
import { createEmulatorDevice } from '../support/emulatorDevice';
import { waitUntil } from '../support/waitUntil';

let stableId;
let member;
let ownerClient;
let memberClient;

async function startThread(account) {
  const client = await startClient(await createEmulatorDevice(), account);
  await openChannel(client);
  return client;
}

beforeEach(async () => {
  const stable = await seedStable();
  stableId = stable.stableId;
  member = await seedMember(stableId);
  [ownerClient, memberClient] = await Promise.all([stable.owner, member].map(startThread));
});

const waitForPreview = (text) =>
  memberClient.waitForState((state) => selectChannelSummary(state, 'stable')?.previewText === text);

test('messages reach a second phone live and in order', async () => {
  sendText(ownerClient, 'Hay is here');
  sendText(ownerClient, 'Can someone help?');

  expect(await waitForTexts(memberClient, 2)).toEqual(['Hay is here', 'Can someone help?']);
});

test('a thread refills without a gap after missing 120 messages', async () => {
  sendText(ownerClient, 'Before the cut');
  await waitForPreview('Before the cut');
  await waitForTexts(memberClient, 1);
  await memberClient.setOnline(false);
  const cutAt = Date.now();
  const missedMessages = buildMessageSeries(120).map((message, index) => ({
    ...message,
    createdAt: cutAt + index,
    updatedAt: cutAt + index,
  }));
  await seedRecords(stableId, 'messages', missedMessages);

  await memberClient.setOnline(true);

  expect(await waitForTexts(memberClient, 121)).toEqual([
    'Before the cut',
    ...missedMessages.map(({ text }) => text),
  ]);
});

test('mentioning a person twice in a message gives them one notification', async () => {
  const mentions = [0, 5].map((start) => ({ userId: member.id, label: '@Tom', start }));

  ownerClient.dispatch(sendMessage('stable', { text: '@Tom @Tom', mentions, photo: null }));

  await memberClient.waitForState(selectUnreadNotificationCount);
  expect(memberClient.select(selectNotifications)).toMatchObject([
    { title: 'Anna mentioned you in the stable chat' },
  ]);
});

test('a read marker stores the server time of the latest message', async () => {
  sendText(ownerClient, 'Hay is here');
  await Promise.all([waitForTexts(memberClient, 1), waitForPreview('Hay is here')]);

  memberClient.dispatch(markChannelRead('stable'));

  const marker = await waitUntil(() => readDocument(`users/${member.id}/readMarkers/${stableId}_stable`));
  expect(marker.lastReadAt).toBe(memberClient.select(selectChannelSummary, 'stable').lastMessageAt);
});

test('a message that the owner removes leaves the thread and its preview', async () => {
  sendText(memberClient, 'Hay is here');
  sendText(memberClient, 'Wrong chat');
  await Promise.all([waitForTexts(ownerClient, 2), waitForPreview('Wrong chat')]);

  await ownerClient.dispatch(deleteMessage(ownerClient.select(selectMessages, 'stable')[1]));

  await waitForPreview('Hay is here');
  expect(await waitForTexts(memberClient, 1)).toEqual(['Hay is here']);
});
