import { EMPTY_DRAFT } from '../../src/domain/chat/drafts';
import { MINUTE_MS } from '../../src/domain/time/calendar';
import { selectChannelCursor, selectMessages } from '../../src/store/chat/selectors';
import { sendMessage } from '../../src/store/chat/thunks';
import { openThread } from '../../src/store/slices/routing';
import { buildMessage } from './factories';

/** Returns "Message 1" to "Message {count}" by Tom, `intervalMs` apart, the last of them now. */
export function buildMessageSeries(count, { intervalMs = 5 * MINUTE_MS, ...fields } = {}) {
  const now = Date.now();
  return Array.from({ length: count }, (_, index) => {
    const createdAt = now - (count - 1 - index) * intervalMs;
    return buildMessage({
      text: `Message ${index + 1}`,
      authorId: 'tom',
      createdAt,
      updatedAt: createdAt,
      ...fields,
    });
  });
}

/** Opens `channel` on `client`, and resolves once its messages have loaded. */
export function openChannel(client, channel = 'stable') {
  client.dispatch(openThread(channel));
  return client.waitForState(selectChannelCursor, channel);
}

export function sendText(client, text, channel = 'stable') {
  client.dispatch(sendMessage(channel, { ...EMPTY_DRAFT, text }));
}

/** Resolves to the texts of `channel`, oldest first, once `client` has `messageCount` of them. */
export async function waitForTexts(client, messageCount, channel = 'stable') {
  await client.waitForState((state) => selectMessages(state, channel).length === messageCount);
  return client.select(selectMessages, channel).map(({ text }) => text);
}
