// The text of a message holds each mention as "<@userId>", so it always shows that person's current name.

const MENTION_PATTERN = /<@([\w-]{1,128})>/g;
const MAX_PREVIEW_LENGTH = 200;

export function encodeMention(userId) {
  return `<@${userId}>`;
}

/** Splits `text` into `{ text }` and `{ userId }` parts. */
export function splitMentions(text) {
  return text
    .split(MENTION_PATTERN)
    .map((part, index) => (index % 2 === 0 ? { text: part } : { userId: part }))
    .filter((part) => part.text !== '');
}

/** Returns `text` with each mention as "@" and `getName(userId)`. */
export function formatMessageText(text, getName) {
  return text.replace(MENTION_PATTERN, (_, userId) => `@${getName(userId)}`);
}

/** Returns the start of `text` on one line, without a mention that the cut would split. */
export function toPreviewText(text) {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const previewText = characters.slice(0, MAX_PREVIEW_LENGTH).join('');
  return characters.length > MAX_PREVIEW_LENGTH ? previewText.replace(/<(@[\w-]*)?$/, '') : previewText;
}
