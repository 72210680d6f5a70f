import isEqual from 'fast-deep-equal';
import { toPreviewText } from '../../../src/domain/chat/mentions';
import { buildLatestMessagesQuery } from '../../../src/domain/chat/queries';
import { getContent, isLiveRecord } from '../../../src/domain/records/records';
import { runTransaction } from '../common/documents';
import { readLiveRecords, readRecord, writeRecord } from '../common/records';

/** Returns the fields of the `channels` record whose latest message is `message`. */
function summariseMessage(message) {
  return {
    horseId: message.horseId,
    messageId: message.id,
    authorId: message.authorId,
    previewText: toPreviewText(message.text),
    hasPhoto: message.mediaId !== null,
    lastMessageAt: message.createdAt,
  };
}

/** Derives the record of `channel` from its latest message, so the order of the triggers does not matter. */
export function updateChannel({ stableId, channel }) {
  const location = { stableId, collection: 'channels', id: channel };
  return runTransaction(async (transaction) => {
    const previousRecord = await readRecord(location, transaction);
    const query = buildLatestMessagesQuery({ stableId, channel, limit: 1 });
    const [latestMessage] = await readLiveRecords('messages', query, transaction);

    const previousSummary = isLiveRecord(previousRecord) ? getContent(previousRecord) : null;
    const summary = latestMessage ? summariseMessage(latestMessage) : null;
    if (!isEqual(summary, previousSummary)) {
      writeRecord(transaction, { ...location, previousRecord, changedFields: summary ?? { deleted: true } });
    }
  });
}
