import { encodeVariant } from '../../src/domain/media/encoding';
import { PHOTO_MIME_TYPE, VIDEO_MIME_TYPE } from '../../src/domain/media/limits';

const ACCEPTED_TYPE_BY_KIND = { photo: 'image/*', video: 'video/*' };

function chooseFiles({ kinds, maxCount }) {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = kinds.map((kind) => ACCEPTED_TYPE_BY_KIND[kind]).join();
  input.multiple = maxCount > 1;
  return new Promise((resolve) => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function loadVideo(uri) {
  const video = document.createElement('video');
  return new Promise((resolve, reject) => {
    video.onseeked = () => resolve(video);
    video.onerror = reject;
    video.src = uri;
    video.currentTime = 0.1;
  });
}

async function toAsset(file) {
  const uri = URL.createObjectURL(file);
  const video = file.type.startsWith('video/') ? await loadVideo(uri) : null;
  return {
    kind: video ? 'video' : 'photo',
    uri,
    byteCount: file.size,
    durationSec: video && Math.floor(video.duration),
    imageSource: video ?? file,
  };
}

function saveVariant(bitmap, variant) {
  async function encodeJpeg({ width, height, quality }) {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
    const uri = canvas.toDataURL(PHOTO_MIME_TYPE, quality);
    return { uri, mimeType: PHOTO_MIME_TYPE, byteCount: atob(uri.split(',')[1]).length };
  }
  return encodeVariant({ variant, sourceSize: bitmap, encodeJpeg });
}

/** The file dialog replaces both the camera and the library. */
export const browserMediaPicker = {
  pickAssets: async (request) => Promise.all((await chooseFiles(request)).map(toAsset)),

  async prepareAsset({ kind, uri, byteCount, imageSource }) {
    const bitmap = await createImageBitmap(imageSource);
    const display =
      kind === 'video' ? { uri, mimeType: VIDEO_MIME_TYPE, byteCount } : await saveVariant(bitmap, 'display');
    const thumbnail = await saveVariant(bitmap, 'thumbnail');
    return { width: bitmap.width, height: bitmap.height, files: { display, thumbnail } };
  },
};
