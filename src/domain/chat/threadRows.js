import { MINUTE_MS, toCalendarDate } from '../time/calendar';

const MAX_GROUP_GAP_MS = 10 * MINUTE_MS;

function isSameGroup(previousMessage, message) {
  return (
    previousMessage.authorId === message.authorId &&
    message.createdAt - previousMessage.createdAt <= MAX_GROUP_GAP_MS
  );
}

/**
 * Returns the id of the first of `messages` between `lastReadAt` and `openedAt` that `userId` has not
 * replied to. The result is undefined while the unread messages could begin on an earlier page.
 */
export function findFirstUnreadId(messages, { userId, lastReadAt, openedAt, hasEarlierMessages }) {
  const lastOwnIndex = messages.findLastIndex(({ authorId }) => authorId === userId);
  const unreadIndex = messages.findIndex(
    ({ createdAt }, index) => index > lastOwnIndex && createdAt > lastReadAt && createdAt <= openedAt,
  );
  return unreadIndex === 0 && hasEarlierMessages ? undefined : messages[unreadIndex]?.id;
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
