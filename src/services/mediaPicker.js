import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { UserFacingError } from '../domain/errors';
import { encodeVariant, fitSize } from '../domain/media/encoding';
import { MAX_VIDEO_DURATION_SEC, PHOTO_MIME_TYPE, VIDEO_MIME_TYPE } from '../domain/media/limits';
import { eraseVideoMetadata } from '../domain/media/videoMetadata';
import { applyTimeout } from './requests';

const MEDIA_TYPE_BY_KIND = { photo: 'images', video: 'videos' };
const MAX_RECORDED_EDGE = 1600;
const VIDEO_LOAD_TIMEOUT_MS = 30_000;

async function launchPicker({ source, kinds, maxCount }) {
  const options = {
    mediaTypes: kinds.map((kind) => MEDIA_TYPE_BY_KIND[kind]),
    videoMaxDuration: MAX_VIDEO_DURATION_SEC,
    // An iPhone records HEVC, which not every buyer's browser plays.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  };
  if (source === 'library') {
    const selection = {
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    };
    return launchImageLibraryAsync({ ...options, ...selection });
  }
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) {
    throw new UserFacingError('Forelock isn’t allowed to use the camera.', { code: 'permission-denied' });
  }
  return launchCameraAsync(options);
}

function toAsset({ type, uri, duration }) {
  const isVideo = type === 'video';
  return {
    kind: isVideo ? 'video' : 'photo',
    uri,
    byteCount: new File(uri).size,
    durationSec: isVideo ? Math.floor(duration / 1000) : null,
  };
}

/** Decodes `source`, a URI or a native image, to a native image of `size`, or of its own size. */
async function renderImage(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** The JPEG is encoded from the pixels of `image`, so it has none of the original's location data. */
function saveVariant(image, variant) {
  async function encodeJpeg({ width, height, quality }) {
    const resizedImage = await renderImage(image, { width, height });
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    resizedImage.release();
    return { uri, mimeType: PHOTO_MIME_TYPE, byteCount: new File(uri).size };
  }
  return encodeVariant({ variant, sourceSize: image, encodeJpeg });
}

/** On iOS a player returns no frame until it has loaded its video. */
function waitUntilLoaded(player) {
  const loading = new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') {
        resolve();
      } else if (status === 'error') {
        reject(new Error(`The video failed to load: ${error?.message}`));
      }
    });
  });
  return applyTimeout(loading, VIDEO_LOAD_TIMEOUT_MS);
}

async function renderPoster({ uri, durationSec }) {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilLoaded(player);
    const [frame] = await player.generateThumbnailsAsync([Math.min(1, durationSec / 2)]);
    return frame;
  } finally {
    player.release();
  }
}

/** `uri` is the picker's copy in the cache directory, so the user's original is not changed. */
function prepareVideo({ uri, byteCount }) {
  const handle = new File(uri).open(FileMode.ReadWrite);
  try {
    eraseVideoMetadata(handle);
  } finally {
    handle.close();
  }
  return { uri, mimeType: VIDEO_MIME_TYPE, byteCount };
}

/** The camera and the photo library. An asset is `{ kind, uri, byteCount, durationSec }`. */
export const mediaPicker = {
  async pickAssets(request) {
    const { assets } = await launchPicker(request);
    return (assets ?? []).map(toAsset);
  },

  /** Resolves to the `width`, `height` and `files` of a draft. The thumbnail of a video is its poster. */
  async prepareAsset(asset) {
    const { kind } = asset;
    const image = await (kind === 'video' ? renderPoster(asset) : renderImage(asset.uri));
    try {
      const display = kind === 'video' ? prepareVideo(asset) : await saveVariant(image, 'display');
      const thumbnail = await saveVariant(image, 'thumbnail');
      return { ...fitSize(image, MAX_RECORDED_EDGE), files: { display, thumbnail } };
    } finally {
      image.release();
    }
  },
};
