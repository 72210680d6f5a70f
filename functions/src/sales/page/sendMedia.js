import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { PHOTO_MIME_TYPE, VIDEO_MIME_TYPE } from '../../../../src/domain/media/limits';
import { getVerifiedRemoteId } from '../../../../src/domain/media/remoteIds';
import { readPublicMedia } from '../listingRecords';

// A function's response is limited in size and time, so a video is sent in parts that the player asks for.
const MAX_RANGE_BYTES = 4 * 1024 * 1024;
const FORWARDED_HEADERS = ['Content-Length', 'Content-Range'];

/** Returns `rangeHeader` shortened to MAX_RANGE_BYTES, or undefined unless it is one range with a start. */
function limitRange(rangeHeader) {
  const match = /^bytes=(\d{1,12})-(\d{0,12})$/.exec(rangeHeader ?? '');
  if (!match) {
    return undefined;
  }
  const start = Number(match[1]);
  return `bytes=${start}-${Math.min(Number(match[2] || Infinity), start + MAX_RANGE_BYTES - 1)}`;
}

/**
 * Streams one of the listing's files, so that its address never expires, reveals no storage key and
 * stops working when the listing is withdrawn. Resolves to false if there is no such file.
 */
export async function sendMedia({ request, response, objectStorage, sale, mediaId, variant }) {
  const [media] = await readPublicMedia({ ...sale, mediaIds: [mediaId] });
  if (!media) {
    return false;
  }
  const remoteId = getVerifiedRemoteId({ stableId: sale.stableId, media, variant });
  const object = await objectStorage.readObject(remoteId, limitRange(request.get('Range')));
  if (object.status === 404) {
    return false;
  }
  if (!object.ok) {
    response.status(object.status).end();
    return true;
  }

  response.status(object.status).set({
    'Content-Type': media.kind === 'video' && variant === 'display' ? VIDEO_MIME_TYPE : PHOTO_MIME_TYPE,
    'Cache-Control': 'private, max-age=3600',
    'Accept-Ranges': 'bytes',
  });
  for (const name of FORWARDED_HEADERS.filter((header) => object.headers.has(header))) {
    response.set(name, object.headers.get(name));
  }
  // A player closes the connection whenever it seeks. The headers are sent, so nothing else can be reported.
  await pipeline(Readable.fromWeb(object.body), response).catch(() => response.destroy());
  return true;
}
