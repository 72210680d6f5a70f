import { groupByKey, sortByKey } from '../arrays';
import { foldText, toSortKey } from '../text/search';
import { MAX_TAG_COUNT } from './schema';

const MAX_TAG_LENGTH = 30;

/** Of `tags` that differ only in case or diacritics, the first spelling is kept. */
function removeDuplicateTags(tags) {
  return [...groupByKey([...new Set(tags)], foldText).values()].map(([firstSpelling]) => firstSpelling);
}

export function splitTags(text) {
  const tags = text.split(/[,;\n]/).map((tag) => tag.trim());
  return removeDuplicateTags(tags.filter(Boolean));
}

/** Parses comma-separated `text`. Returns `{ value }` or `{ error }`. */
export function parseTags(text) {
  const tags = splitTags(text);
  if (tags.length > MAX_TAG_COUNT) {
    return { error: `A horse can have up to ${MAX_TAG_COUNT} tags.` };
  }
  if (tags.some((tag) => tag.length > MAX_TAG_LENGTH)) {
    return { error: `Keep each tag to ${MAX_TAG_LENGTH} characters, with commas between tags.` };
  }
  return { value: tags };
}

export function listTags(horses) {
  return sortByKey(removeDuplicateTags(horses.flatMap((horse) => horse.tags)), toSortKey);
}
