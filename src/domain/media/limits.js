const MEGABYTE = 1024 * 1024;
const MAX_MEGABYTES_BY_KIND = { photo: 20, video: 500 };

export const MAX_VIDEO_DURATION_SEC = 300;
export const PHOTO_MIME_TYPE = 'image/jpeg';
// QuickTime shares the MP4 container, and browsers play it under this type.
export const VIDEO_MIME_TYPE = 'video/mp4';

/** Returns the message that names the limit which a photo or video exceeds, or null. */
export function getMediaLimitError({ kind, byteCount, durationSec }) {
  const maxMegabytes = MAX_MEGABYTES_BY_KIND[kind];
  if (byteCount > maxMegabytes * MEGABYTE) {
    return `A ${kind} can be up to ${maxMegabytes} MB.`;
  }
  if (durationSec > MAX_VIDEO_DURATION_SEC) {
    return `A video can be up to ${MAX_VIDEO_DURATION_SEC / 60} minutes long.`;
  }
  return null;
}
