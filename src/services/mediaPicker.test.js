import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { buildBox, openBuffer } from '../../test/support/fakes/videoFile';
import { mediaPicker } from './mediaPicker';

const mockOpenFile = jest.fn(() => openBuffer(Buffer.alloc(0)));

jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ size: 1000, open: mockOpenFile })),
  FileMode: {},
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  VideoExportPreset: {},
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const REQUEST = { source: 'library', kinds: ['photo', 'video'], maxCount: 5 };
const VIDEO = { kind: 'video', uri: 'file:///clip.mov', byteCount: 1000, durationSec: 42 };

function createImage({ width, height }) {
  return {
    width,
    height,
    release() {},
    saveAsync: async ({ format }) => ({ uri: `file:///${width}x${height}.${format}` }),
  };
}

function createContext(size) {
  return { resize: createContext, release() {}, renderAsync: async () => createImage(size) };
}

function mockPlayer(status) {
  createVideoPlayer.mockReturnValue({
    addListener: (_eventName, listener) => listener({ status }),
    generateThumbnailsAsync: async () => [createImage({ width: 1280, height: 720 })],
    release() {},
  });
}

beforeEach(() => {
  ImageManipulator.manipulate.mockImplementation(() => createContext({ width: 4000, height: 3000 }));
});

test('a cancelled picker gives no assets', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await mediaPicker.pickAssets(REQUEST)).toEqual([]);
});

test('a video’s duration is converted from milliseconds', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ type: 'video', uri: VIDEO.uri, duration: 42_400 }],
  });

  expect(await mediaPicker.pickAssets(REQUEST)).toEqual([VIDEO]);
});

test('a denied camera permission is explained', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(mediaPicker.pickAssets({ ...REQUEST, source: 'camera' })).rejects.toThrow(
    'Forelock isn’t allowed to use the camera.',
  );
});

test('a photo is encoded again as two JPEGs', async () => {
  const { files } = await mediaPicker.prepareAsset({ kind: 'photo', uri: 'file:///original.heic' });

  expect(files).toMatchObject({
    display: { uri: 'file:///1600x1200.jpeg' },
    thumbnail: { uri: 'file:///640x480.jpeg' },
  });
});

test('a video keeps its file and gets a poster', async () => {
  mockPlayer('readyToPlay');

  const { files } = await mediaPicker.prepareAsset(VIDEO);

  expect(files).toMatchObject({
    display: { uri: 'file:///clip.mov' },
    thumbnail: { uri: 'file:///640x360.jpeg' },
  });
});

test('a video loses its location', async () => {
  const video = buildBox('moov', buildBox('udta', '+52.2053+000.1218/'));
  mockOpenFile.mockReturnValueOnce(openBuffer(video));
  mockPlayer('readyToPlay');

  await mediaPicker.prepareAsset(VIDEO);

  expect(video.includes('+52.2053')).toBe(false);
});

test('a video that does not load is rejected', async () => {
  mockPlayer('error');

  await expect(mediaPicker.prepareAsset(VIDEO)).rejects.toThrow('The video failed to load');
});
