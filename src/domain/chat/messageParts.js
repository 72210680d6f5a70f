import { find as findLinks } from 'linkifyjs';
import { splitMentions } from './mentions';

// Another scheme could open a local file or act in another app.
const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

function splitLinks(text) {
  const parts = [];
  let index = 0;
  for (const { start, end, href } of findLinks(text, { defaultProtocol: 'https' })) {
    if (OPENABLE_URL_PATTERN.test(href)) {
      parts.push({ text: text.slice(index, start) }, { text: text.slice(start, end), url: href });
      index = end;
    }
  }
  return [...parts, { text: text.slice(index) }].filter((part) => part.text !== '');
}

/** Splits the `text` of a message into `{ text }`, `{ text, url }` and `{ userId }` parts. */
export function splitMessageText(text) {
  return splitMentions(text).flatMap((part) => (part.userId ? part : splitLinks(part.text)));
}
