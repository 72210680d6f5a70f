// A draft is a picked photo or video that is not saved yet: { id, kind, width, height, durationSec, files }.
// `files` holds `{ uri, mimeType, byteCount }` for the variants "display" and "thumbnail".
import { buildCreate } from '../records/changes';
import { parseScope } from './scopes';

export function buildMediaCreate({ draft, scope, authorId, createdAt }) {
  const { id, kind, width, height, durationSec } = draft;
  const { horseId } = parseScope(scope);
  return buildCreate('media', id, { kind, width, height, durationSec, scope, horseId, authorId, createdAt });
}

/** Returns the name under which `variant` of a saved photo or video waits on the phone for its upload. */
export function getLocalFileName({ id, kind }, variant) {
  const extension = kind === 'video' && variant === 'display' ? 'mp4' : 'jpg';
  return `${id}-${variant}.${extension}`;
}
