// The byte targets keep the first view of a sales page under 300 KB.
const ENCODING_BY_VARIANT = {
  display: {
    targetByteCount: 135_000,
    attempts: [
      { maxEdge: 1600, quality: 0.7 },
      { maxEdge: 1600, quality: 0.5 },
      { maxEdge: 1440, quality: 0.45 },
      { maxEdge: 1280, quality: 0.35 },
    ],
  },
  thumbnail: {
    targetByteCount: 24_000,
    attempts: [
      { maxEdge: 640, quality: 0.6 },
      { maxEdge: 560, quality: 0.5 },
      { maxEdge: 480, quality: 0.4 },
    ],
  },
};

export const MEDIA_VARIANTS = Object.keys(ENCODING_BY_VARIANT);

/** Returns `size` scaled down so that neither edge exceeds `maxEdge`. */
export function fitSize({ width, height }, maxEdge) {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/**
 * Calls `encodeJpeg({ width, height, quality })` with ever lower settings for an image of `sourceSize`.
 * Returns the first result whose `byteCount` meets the target of `variant`, or else the last.
 */
export async function encodeVariant({ variant, sourceSize, encodeJpeg }) {
  const { targetByteCount, attempts } = ENCODING_BY_VARIANT[variant];
  let file;
  for (const { maxEdge, quality } of attempts) {
    file = await encodeJpeg({ ...fitSize(sourceSize, maxEdge), quality });
    if (file.byteCount <= targetByteCount) {
      break;
    }
  }
  return file;
}
