import { MINUTE_MS, toCalendarDate } from '../time/calendar';

const MAX_GROUP_GAP_MS = 10 * MINUTE_MS;

function isSameGroup(previousMessage, message) {
  return (
    previousMessage.authorId === message.authorId &&
    message.createdAt - previousMessage.createdAt <= MAX_GROUP_GAP_MS
  );
}

/** Returns the id of the first of `messages` between `lastReadAt` and `openedAt` that `userId` has not replied to. */
export function findFirstUnreadId(messages, { userId, lastReadAt, openedAt }) {
  const lastOwnIndex = messages.findLastIndex(({ authorId }) => authorId === userId);
  return messages
    .slice(lastOwnIndex + 1)
    .find(({ createdAt }) => createdAt > lastReadAt && createdAt <= openedAt)?.id;
}

/**
 * Returns `{ message, separatorDate, isFirstUnread, isGroupStart, isGroupEnd }` for each of `messages`,
 * which are oldest first. `separatorDate` is null except on the first message of a day in `timeZone`.
 */
export function buildThreadRows({ messages, firstUnreadId, timeZone }) {
  const dates = messages.map(({ createdAt }) => toCalendarDate(createdAt, timeZone));
  const rows = messages.map((message, index) => {
    const isNewDay = dates[index] !== dates[index - 1];
    const isFirstUnread = message.id === firstUnreadId;
    return {
      message,
      separatorDate: isNewDay ? dates[index] : null,
      isFirstUnread,
      isGroupStart: isNewDay || isFirstUnread || !isSameGroup(messages[index - 1], message),
    };
  });
  return rows.map((row, index) => ({ ...row, isGroupEnd: rows[index + 1]?.isGroupStart ?? true }));
}
