import { EMPTY_DRAFT } from '../../src/domain/chat/drafts';
import { DAY_MS } from '../../src/domain/time/calendar';
import { evictEarlierMessages, loadEarlierMessages } from '../../src/store/chat/messageCache';
import {
  selectChannelCursor,
  selectDraft,
  selectMessages,
  selectOutbox,
} from '../../src/store/chat/selectors';
import { saveDraft } from '../../src/store/chat/thunks';
import { selectHorse } from '../../src/store/horses/selectors';
import { openThread } from '../../src/store/slices/routing';
import { buildMessageSeries, openChannel, sendText, waitForTexts } from '../support/chat';
import { launchClient, startMemoryClient } from '../support/client';
import { buildHorse } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { shiftPhoneClock } from '../support/phoneClock';

async function startThread(messages = []) {
  const stable = createMemoryStable({ messages });
  const client = await startMemoryClient(stable);
  await openChannel(client);
  return { stable, client };
}

const waitForEmptyOutbox = (client) => client.waitForState((state) => selectOutbox(state).length === 0);

test('opening a thread of 10,000 messages reads one page, and its newest message again as a delta', async () => {
  const client = await startMemoryClient(createMemoryStable({ messages: buildMessageSeries(10_000) }));
  client.services.database.readCount = 0;

  await openChannel(client);

  expect(client.services.database.readCount).toBe(51);
});

test('earlier pages lead to the first message', async () => {
  const { client } = await startThread(buildMessageSeries(120));

  await client.dispatch(loadEarlierMessages('stable'));
  await client.dispatch(loadEarlierMessages('stable'));

  expect(client.select(selectMessages, 'stable')).toHaveLength(120);
  expect(client.select(selectChannelCursor, 'stable').hasEarlierMessages).toBe(false);
});

test('an earlier page skips no message that shares an instant with the cached ones', async () => {
  const [, newestMessage] = buildMessageSeries(2);
  const { client } = await startThread([
    ...buildMessageSeries(70, { createdAt: 1, updatedAt: 1 }),
    newestMessage,
  ]);

  await client.dispatch(loadEarlierMessages('stable'));

  expect(client.select(selectMessages, 'stable')).toHaveLength(71);
});

test('a page that arrives after the thread was evicted leaves no gap', async () => {
  const { client } = await startThread(buildMessageSeries(200));
  await client.dispatch(loadEarlierMessages('stable'));

  const request = client.dispatch(loadEarlierMessages('stable'));
  client.dispatch(evictEarlierMessages({ stableId: 'hilltop', channel: 'stable' }));
  await request;

  expect(client.select(selectMessages, 'stable')[0].text).toBe('Message 151');
});

test('cached messages show after a restart without a connection', async () => {
  const { client } = await startThread(buildMessageSeries(2));
  await client.setOnline(false);

  const restartedClient = await client.restartApp();

  expect(await waitForTexts(restartedClient, 2)).toEqual(['Message 1', 'Message 2']);
});

test('a thread whose stored messages are unreadable loads them again', async () => {
  const { client } = await startThread(buildMessageSeries(3));
  await client.closeApp();
  const { values } = client.services.storage;
  values.set(
    [...values.keys()].find((key) => key.endsWith('/messages/stable')),
    '{"truncated',
  );

  const restartedClient = await launchClient(client);
  restartedClient.dispatch(openThread('stable'));

  expect(await waitForTexts(restartedClient, 3)).toEqual(['Message 1', 'Message 2', 'Message 3']);
});

test('a message that was deleted while the phone was offline leaves the cache', async () => {
  const messages = buildMessageSeries(3);
  const { stable, client } = await startThread(messages);
  await client.setOnline(false);

  stable.updateRecord('messages', messages[0].id, { deleted: true });
  await client.setOnline(true);

  expect(await waitForTexts(client, 2)).toEqual(['Message 2', 'Message 3']);
});

test('a phone that returns after 60 days loads only the latest page', async () => {
  const { stable, client } = await startThread(buildMessageSeries(1, { createdAt: 1, updatedAt: 1 }));
  await client.setOnline(false);
  buildMessageSeries(500).forEach((message) => stable.addRecord('messages', message));

  shiftPhoneClock(60 * DAY_MS);
  await client.setOnline(true);

  const [oldestText] = await waitForTexts(client, 50);
  expect(oldestText).toBe('Message 451');
});

test('a message is ordered by server time when the phone clock is a day behind', async () => {
  const { stable, client } = await startThread(buildMessageSeries(1, { createdAt: Date.now() - 1000 }));
  const reader = await startMemoryClient(stable, 'tom');
  await openChannel(reader);
  shiftPhoneClock(-DAY_MS);

  sendText(client, 'Reply');

  expect(await waitForTexts(reader, 2)).toEqual(['Message 1', 'Reply']);
});

test('a retry after a lost reply does not duplicate the message', async () => {
  const { stable, client } = await startThread();
  client.services.database.lostReplyCount = 1;

  sendText(client, 'Hay is here');

  await waitForEmptyOutbox(client);
  expect(stable.listRecords('messages')).toMatchObject([{ text: 'Hay is here', version: 1 }]);
});

test('messages that were unsent at a restart are sent in their order', async () => {
  const { stable, client } = await startThread();
  await client.setOnline(false);
  sendText(client, 'First');
  sendText(client, 'Second');

  const restartedClient = await client.restartApp();
  await restartedClient.setOnline(true);

  await waitForEmptyOutbox(restartedClient);
  expect(stable.listRecords('messages').map(({ text }) => text)).toEqual(['First', 'Second']);
});

test('the cached thread of a deleted horse is evicted', async () => {
  const messages = buildMessageSeries(2, { channel: 'horse:bella', horseId: 'bella' });
  const stable = createMemoryStable({ horses: [buildHorse()], messages });
  const client = await startMemoryClient(stable);
  await openChannel(client, 'horse:bella');
  await openChannel(client);

  stable.updateRecord('horses', 'bella', { deleted: true });

  await client.waitForState((state) => !selectHorse(state, 'bella'));
  expect(client.select(selectMessages, 'horse:bella')).toEqual([]);
});

test('the draft for a deleted horse is evicted', async () => {
  const stable = createMemoryStable({ horses: [buildHorse()] });
  const client = await startMemoryClient(stable);
  client.dispatch(
    saveDraft({ stableId: 'hilltop', channel: 'horse:bella', draft: { ...EMPTY_DRAFT, text: 'Hello' } }),
  );

  stable.updateRecord('horses', 'bella', { deleted: true });
  await client.waitForState((state) => !selectHorse(state, 'bella'));

  expect(client.select(selectDraft, 'horse:bella')).toBeUndefined();
});
