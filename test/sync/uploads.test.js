import { selectMedia, selectUpload, selectUploadCount } from '../../src/store/media/selectors';
import { clearLocalMedia, pickMedia, retryUpload } from '../../src/store/media/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { createConnectionError } from '../../src/services/requests';
import { startMemoryClient } from '../support/client';
import { buildHorse } from '../support/factories';
import { buildAsset } from '../support/fakes/mediaServices';
import { createMemoryStable } from '../support/memoryStable';

jest.mock('../../src/sync/retry', () => ({
  ...jest.requireActual('../../src/sync/retry'),
  getBackoffDelayMs: () => 1,
}));

let stable;
let client;
let mediaStore;

beforeEach(async () => {
  stable = createMemoryStable({ horses: [buildHorse()] });
  client = await startMemoryClient(stable);
  ({ mediaStore } = client.services);
});

function pickAssets(assets, maxCount = 10) {
  client.services.mediaPicker.assets = assets;
  return client.dispatch(pickMedia({ source: 'library', kinds: ['photo', 'video'], maxCount }));
}

/** Returns the id of the note's photo. */
async function saveNoteWithPhoto() {
  const { drafts } = await pickAssets([buildAsset()]);
  const mediaId = drafts[0].id;
  client.dispatch(
    saveNote({ horseId: 'bella', fields: { text: 'Small cut', mediaId, mediaDrafts: drafts } }),
  );
  return mediaId;
}

async function saveFailedUpload() {
  mediaStore.setMode('failing');
  const mediaId = await saveNoteWithPhoto();
  await client.waitForState((state) => selectUpload(state, mediaId).status === 'failed');
  await client.waitForEmptyQueue();
  return mediaId;
}

const waitForUploads = () => client.waitForState((state) => selectUploadCount(state) === 0);
const getLocalFileCount = () => client.services.mediaFiles.contentsByUri.size;

test('an upload stores both files and writes their remote ids to the media record', async () => {
  const mediaId = await saveNoteWithPhoto();

  await waitForUploads();

  const [remoteId, thumbnailRemoteId] = mediaStore.remoteIds;
  expect(stable.getRecord('media', mediaId)).toMatchObject({
    uploadState: 'uploaded',
    remoteId,
    thumbnailRemoteId,
  });
});

test('a finished upload leaves no file on the phone', async () => {
  await saveNoteWithPhoto();

  await waitForUploads();

  expect(getLocalFileCount()).toBe(0);
});

test('an uploaded photo is in its author’s image cache', async () => {
  const mediaId = await saveNoteWithPhoto();

  await waitForUploads();

  const { remoteId } = client.select(selectMedia, mediaId);
  expect(await client.services.mediaFiles.getCachedImageUri(remoteId)).toBe(`file:///images/${remoteId}`);
});

test('a photo picked offline uploads after a restart', async () => {
  await client.setOnline(false);
  const mediaId = await saveNoteWithPhoto();

  client = await client.restartApp();
  await client.setOnline(true);
  await waitForUploads();

  expect(stable.getRecord('media', mediaId).uploadState).toBe('uploaded');
});

test('an upload that loses its signal part of the way resumes on reconnecting', async () => {
  mediaStore.setMode('slow');
  const mediaId = await saveNoteWithPhoto();
  await client.waitForState((state) => selectUpload(state, mediaId).percent > 0);

  await client.setOnline(false);
  mediaStore.setMode('normal');
  await client.setOnline(true);
  await waitForUploads();

  expect(mediaStore.remoteIds.size).toBe(2);
});

test('an upload is tried five times', async () => {
  const upload = jest.spyOn(mediaStore, 'upload');

  await saveFailedUpload();

  expect(upload).toHaveBeenCalledTimes(5);
});

test('an upload that keeps failing marks its media record as failed', async () => {
  const mediaId = await saveFailedUpload();

  expect(stable.getRecord('media', mediaId).uploadState).toBe('failed');
});

test('a failed upload does not block its note', async () => {
  await saveFailedUpload();

  expect(stable.listRecords('notes')).toMatchObject([{ text: 'Small cut' }]);
});

test('a failed upload can be retried after a restart', async () => {
  const mediaId = await saveFailedUpload();
  client = await client.restartApp();
  mediaStore.setMode('normal');

  client.dispatch(retryUpload(mediaId));
  await waitForUploads();

  expect(stable.getRecord('media', mediaId).uploadState).toBe('uploaded');
});

test('connection errors do not count as failures', async () => {
  const upload = jest.spyOn(mediaStore, 'upload');
  for (let index = 0; index < 8; index += 1) {
    upload.mockRejectedValueOnce(createConnectionError());
  }

  const mediaId = await saveNoteWithPhoto();
  await waitForUploads();

  expect(stable.getRecord('media', mediaId).uploadState).toBe('uploaded');
});

test('a retry does not send a finished file again', async () => {
  const { upload } = mediaStore;
  jest
    .spyOn(mediaStore, 'upload')
    .mockImplementationOnce(upload)
    .mockRejectedValueOnce(new Error('HTTP status 503'));

  await saveNoteWithPhoto();
  await waitForUploads();

  expect(mediaStore.remoteIds.size).toBe(2);
});

test('the stored files of a photo that was deleted during its upload are removed', async () => {
  mediaStore.setMode('slow');
  const mediaId = await saveNoteWithPhoto();
  await client.waitForState((state) => selectUpload(state, mediaId).percent > 0);

  stable.updateRecord('media', mediaId, { deleted: true });
  mediaStore.setMode('normal');
  await waitForUploads();

  expect(mediaStore.remoteIds.size).toBe(0);
});

test('a failed upload leaves the phone once its photo is deleted', async () => {
  const mediaId = await saveFailedUpload();

  stable.updateRecord('media', mediaId, { deleted: true });
  await waitForUploads();

  expect(getLocalFileCount()).toBe(0);
});

test('clearLocalMedia removes unsent files', async () => {
  await client.setOnline(false);
  await saveNoteWithPhoto();

  await client.dispatch(clearLocalMedia());

  expect(getLocalFileCount()).toBe(0);
});

test('an oversized pick is rejected while the others are kept', async () => {
  const result = await pickAssets([buildAsset({ byteCount: 21_000_000 }), buildAsset()]);

  expect(result).toMatchObject({ drafts: [{ kind: 'photo' }], errors: ['A photo can be up to 20 MB.'] });
});

test('picks beyond maxCount are rejected', async () => {
  const { drafts } = await pickAssets([buildAsset(), buildAsset(), buildAsset()], 2);

  expect(drafts).toHaveLength(2);
});
