import { formatMessageText } from '../../../src/domain/chat/mentions';
import { FORMER_MEMBER_NAME } from '../../../src/domain/team/schema';
import { getShortName } from '../../../src/domain/text/format';
import { readHorseName, readMemberName } from './names';
import { createNotifications, removeNotifications } from './notifications';

async function describeMention(stableId, { authorId, horseId, text, mentionedUserIds }) {
  const nameEntries = await Promise.all(
    [authorId, ...mentionedUserIds].map(async (userId) => [userId, await readMemberName(stableId, userId)]),
  );
  const namesByUserId = new Map(nameEntries);
  const channelName = horseId ? `${await readHorseName(stableId, horseId)}’s thread` : 'the stable chat';
  return {
    title: `${getShortName(namesByUserId.get(authorId))} mentioned you in ${channelName}`,
    body: formatMessageText(text, (userId) => namesByUserId.get(userId) ?? FORMER_MEMBER_NAME),
  };
}

/** Notifies the people whom the message `record` mentions, and withdraws that when it is deleted. */
export async function updateMentionNotifications({ pushTransport, stableId, record, previousRecord }) {
  const subject = { stableId, type: 'mention', recordId: record.id };
  if (record.deleted && previousRecord?.mentionedUserIds?.length > 0) {
    await removeNotifications(subject);
  }
  if (!record.deleted && record.mentionedUserIds.length > 0) {
    await createNotifications({
      ...subject,
      ...(await describeMention(stableId, record)),
      pushTransport,
      recipientIds: record.mentionedUserIds,
      horseId: record.horseId,
      actorId: record.authorId,
    });
  }
}
