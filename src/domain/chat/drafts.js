// A draft is `{ text, mentions, photo }`. A mention is `{ userId, label, start }`, where `label` is the
// "@Name" at index `start` of `text`. Tracking the index tells apart two people with the same name.
import { sortByKey } from '../arrays';
import { formatInteger } from '../text/format';
import { foldText } from '../text/search';
import { encodeMention } from './mentions';

const MAX_MESSAGE_LENGTH = 4000;
const MAX_MENTION_COUNT = 50;
const MENTION_QUERY_PATTERN = /(?:^|[\s(])@([^@\n]{0,60})$/;

export const EMPTY_DRAFT = { text: '', mentions: [], photo: null };

export function isEmptyDraft({ text, photo }) {
  return text.trim() === '' && !photo;
}

/** Returns the lengths of the common prefix and the common suffix of two strings. They can overlap. */
function measureCommonEnds(first, second) {
  const maxLength = Math.min(first.length, second.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && first[prefixLength] === second[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (suffixLength < maxLength && first.at(-suffixLength - 1) === second.at(-suffixLength - 1)) {
    suffixLength += 1;
  }
  return { prefixLength, suffixLength };
}

/** Returns the index in `text` at which the edit of `previousText` ended. */
export function getCaretIndex(previousText, text) {
  const { prefixLength, suffixLength } = measureCommonEnds(previousText, text);
  const unchangedLength = Math.min(previousText.length, text.length);
  return text.length - Math.min(suffixLength, unchangedLength - prefixLength);
}

/** Returns `draft` with its new `text`. A mention whose label was edited becomes plain text. */
export function editDraft(draft, text) {
  const { prefixLength, suffixLength } = measureCommonEnds(draft.text, text);
  const offset = text.length - draft.text.length;
  const isInPrefix = ({ start, label }) => start + label.length <= prefixLength;
  const isInSuffix = ({ start }) => start >= draft.text.length - suffixLength;

  const unmovedMentions = draft.mentions.filter(isInPrefix);
  const unmovedEnd = Math.max(0, ...unmovedMentions.map(({ start, label }) => start + label.length));
  const movedMentions = draft.mentions
    .filter((mention) => !isInPrefix(mention) && isInSuffix(mention))
    .map((mention) => ({ ...mention, start: mention.start + offset }))
    .filter(({ start }) => start >= unmovedEnd);
  return { ...draft, text, mentions: [...unmovedMentions, ...movedMentions] };
}

/** Returns `{ start, end, query }` for the unfinished mention that ends at `caretIndex`, or null. */
export function findMentionQuery(draft, caretIndex) {
  const query = MENTION_QUERY_PATTERN.exec(draft.text.slice(0, caretIndex))?.[1];
  if (query === undefined) {
    return null;
  }
  const start = caretIndex - query.length - 1;
  return draft.mentions.some((mention) => mention.start === start) ? null : { start, end: caretIndex, query };
}

/** Returns the `members` in whose name a word starts with `query`. */
export function matchMembers(members, query) {
  const queryKey = ` ${foldText(query)}`;
  return members.filter(({ displayName }) => ` ${foldText(displayName)}`.includes(queryKey));
}

/** Replaces the text from `start` to `end` with a mention of `member`. */
export function insertMention(draft, { start, end }, member) {
  const label = `@${member.displayName}`;
  const text = `${draft.text.slice(0, start)}${label} ${draft.text.slice(end).replace(/^ /, '')}`;
  const offset = text.length - draft.text.length;
  const otherMentions = draft.mentions.map((mention) =>
    mention.start < start ? mention : { ...mention, start: mention.start + offset },
  );
  const mentions = [...otherMentions, { userId: member.userId, label, start }];
  return { ...draft, text, mentions: sortByKey(mentions, (mention) => mention.start) };
}

/** Returns the `{ text, mentionedUserIds }` of the message that `draft` becomes. */
export function encodeDraft({ text, mentions }) {
  const encodedText = mentions.reduceRight(
    (result, { userId, label, start }) =>
      `${result.slice(0, start)}${encodeMention(userId)}${result.slice(start + label.length)}`,
    text,
  );
  return { text: encodedText.trim(), mentionedUserIds: [...new Set(mentions.map(({ userId }) => userId))] };
}

/** Returns the message that names the limit which `draft` exceeds, or null. */
export function getDraftError(draft) {
  const { text, mentionedUserIds } = encodeDraft(draft);
  if (text.length > MAX_MESSAGE_LENGTH) {
    const excessLength = formatInteger(text.length - MAX_MESSAGE_LENGTH);
    return `A message can have up to ${formatInteger(MAX_MESSAGE_LENGTH)} characters. Shorten this one by ${excessLength}.`;
  }
  return mentionedUserIds.length > MAX_MENTION_COUNT
    ? `A message can mention up to ${MAX_MENTION_COUNT} people.`
    : null;
}
