import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { encodeVariant } from '../../src/domain/media/encoding';
import { PHOTO_MIME_TYPE, VIDEO_MIME_TYPE } from '../../src/domain/media/limits';
import { buildRemoteId } from '../../src/domain/media/remoteIds';
import { parseScope } from '../../src/domain/media/scopes';
import { buildHorseSceneSvg } from '../../src/theme/horseScene';
import { createFakeObjectStorage } from '../functions/objectStorage';
import { createRandomId } from './buildRecord';
import { seedRecords } from './emulatorAdmin';

const IMAGE_SIZE = { width: 1200, height: 900 };

const PALETTE_BY_COLOUR = {
  Bay: { coatColor: '#6E3B20', legColor: '#1F1713', maneColor: '#1F1713', skyColor: '#F3E6C4' },
  Black: { coatColor: '#2A2624', maneColor: '#121010', skyColor: '#F2DDBC' },
  Buckskin: { coatColor: '#C99B5B', legColor: '#2A201A', maneColor: '#2A201A', skyColor: '#EFE3DA' },
  Chestnut: {},
  Dun: { coatColor: '#B98F58', legColor: '#3A2B20', maneColor: '#3A2B20', skyColor: '#E9E4D8' },
  Grey: { coatColor: '#F4F2EC', legColor: '#8E8E92', maneColor: '#B9B9BD', skyColor: '#8FB0C4' },
  Palomino: { coatColor: '#D9A85F', maneColor: '#F7EEDA', skyColor: '#B9D3E0' },
};

// Side on, mirrored, head and neck, and mirrored from nearer.
const POSES = [
  { viewBox: '10 0 380 285', isMirrored: false },
  { viewBox: '0 0 400 300', isMirrored: true },
  { viewBox: '180 66 150 112.5', isMirrored: false },
  { viewBox: '50 52 300 225', isMirrored: true },
];

/** Returns a PNG of the horse scene in the coat `colour`. */
export function renderHorseImage({ colour = 'Bay', poseIndex = 0 } = {}) {
  const { viewBox, isMirrored } = POSES[poseIndex];
  const svg = buildHorseSceneSvg({ ...PALETTE_BY_COLOUR[colour], viewBox });
  return sharp(Buffer.from(svg)).resize(IMAGE_SIZE).flop(isMirrored).png({ compressionLevel: 0 }).toBuffer();
}

/** Encodes `image`, a Buffer or a path, as the app would. Resolves to `{ bytes, mimeType, byteCount }`. */
async function encodePhoto(image, variant) {
  async function encodeJpeg({ width, height, quality }) {
    const bytes = await sharp(image)
      .resize(width, height)
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer();
    return { bytes, mimeType: PHOTO_MIME_TYPE, byteCount: bytes.length };
  }
  return encodeVariant({ variant, sourceSize: await sharp(image).metadata(), encodeJpeg });
}

/** Stores a file on the media server for `uploadTarget`, which is `{ stableId, scope, authorId }`. Returns its remote id. */
export async function seedFile(uploadTarget, { bytes, mimeType }) {
  const remoteId = buildRemoteId({ ...uploadTarget, randomId: createRandomId() });
  const url = await createFakeObjectStorage().createUploadUrl(remoteId, {
    mimeType,
    byteCount: bytes.length,
  });
  await fetch(url, { method: 'PUT', headers: { 'Content-Type': mimeType }, body: bytes });
  return remoteId;
}

/** `image` becomes the thumbnail. Returns the media id. */
async function seedMedia({ stableId, scope, authorId, image, displayFile, ...fields }) {
  const uploadTarget = { stableId, scope, authorId };
  const { width, height } = await sharp(image).metadata();
  const [media] = await seedRecords(stableId, 'media', [
    {
      ...fields,
      ...uploadTarget,
      horseId: parseScope(scope).horseId,
      remoteId: await seedFile(uploadTarget, displayFile),
      thumbnailRemoteId: await seedFile(uploadTarget, await encodePhoto(image, 'thumbnail')),
      width,
      height,
      uploadState: 'uploaded',
      createdAt: Date.now(),
    },
  ]);
  return media.id;
}

/** Seeds an uploaded photo of `image`, or else of the horse scene. `fields` is `{ id?, stableId, scope, authorId }`. */
export async function seedPhoto({ image, colour, poseIndex, ...fields }) {
  const source = image ?? (await renderHorseImage({ colour, poseIndex }));
  return seedMedia({
    ...fields,
    kind: 'photo',
    image: source,
    displayFile: await encodePhoto(source, 'display'),
  });
}

/** Seeds an uploaded video that holds `bytes`, or else a slow zoom on the horse scene. */
export async function seedVideo({ bytes, ...fields }) {
  const displayFile = {
    bytes: bytes ?? (await readFile('dev/seed/salesVideo.mp4')),
    mimeType: VIDEO_MIME_TYPE,
  };
  return seedMedia({
    ...fields,
    kind: 'video',
    durationSec: 4,
    image: await renderHorseImage({ colour: 'Grey' }),
    displayFile,
  });
}
