// The production MediaStore and the functions' handlers, against the S3 server that the S3_* variables name.
import { randomBytes, randomUUID } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import * as handlers from '../../functions/src/media/mediaUrls';
import { createObjectStorage } from '../../functions/src/media/objectStorage';
import { createMediaStore } from '../../src/services/mediaStore';

// Firestore is not running, so every horse counts as live.
jest.mock('../../functions/src/common/records', () => ({ readRecord: async () => ({ deleted: false }) }));

const CALLER = { userId: 'anna', membership: { role: 'owner' } };
const PHOTO_BYTES = randomBytes(200_000);
const HANDLERS = { ...handlers };

const objectStorage = createObjectStorage(process.env);
const callFunction = (name, parameters) => HANDLERS[name](parameters, CALLER, objectStorage);
const mediaStore = createMediaStore({ callFunction, mediaFiles: { sendFile: putBytes } });
let file;

async function putBytes({ url, mimeType, body = PHOTO_BYTES }) {
  return (await fetch(url, { method: 'PUT', headers: { 'Content-Type': mimeType }, body })).status;
}

async function getObjectStatus(remoteId) {
  return (await objectStorage.readObject(remoteId)).status;
}

beforeAll(async () => {
  const [bucketUrl] = (await objectStorage.createDownloadUrl('')).split('?');
  const client = new AwsClient({
    service: 's3',
    region: process.env.S3_REGION,
    accessKeyId: process.env.S3_ACCESS_KEY_ID,
    secretAccessKey: process.env.S3_SECRET_ACCESS_KEY,
  });
  // A bucket that exists already answers 409.
  await client.fetch(bucketUrl, {
    method: 'PUT',
  });
});

beforeEach(() => {
  file = {
    mimeType: 'image/jpeg',
    byteCount: PHOTO_BYTES.length,
    stableId: `test-${randomUUID()}`,
    scope: 'horse:bella',
  };
});

afterEach(() => objectStorage.removePrefix(`${file.stableId}/`));

test('an uploaded file is read back unchanged', async () => {
  const { remoteId } = await mediaStore.upload(file);

  const response = await fetch(await mediaStore.getUrl(remoteId));

  expect(Buffer.from(await response.arrayBuffer()).equals(PHOTO_BYTES)).toBe(true);
});

test('the bucket rejects a read without a signature', async () => {
  const { remoteId } = await mediaStore.upload(file);

  const [unsignedUrl] = (await mediaStore.getUrl(remoteId)).split('?');

  expect((await fetch(unsignedUrl)).status).toBe(403);
});

test('an upload URL rejects more bytes than were declared', async () => {
  const { url } = await callFunction('createUploadUrl', { ...file, byteCount: 10 });

  expect(await putBytes({ url, mimeType: 'image/jpeg', body: randomBytes(11) })).toBe(403);
});

test('an upload URL rejects another type than was declared', async () => {
  const { url } = await callFunction('createUploadUrl', { ...file, byteCount: 10 });

  expect(await putBytes({ url, mimeType: 'text/html', body: randomBytes(10) })).toBe(403);
});

test('readObject returns a byte range', async () => {
  const { remoteId } = await mediaStore.upload(file);

  const { headers } = await objectStorage.readObject(remoteId, 'bytes=100-4194403');

  expect(headers.get('Content-Range')).toBe('bytes 100-199999/200000');
});

test('a file can be removed twice', async () => {
  const { remoteId } = await mediaStore.upload(file);

  await mediaStore.remove(remoteId);
  await mediaStore.remove(remoteId);

  expect(await getObjectStatus(remoteId)).toBe(404);
});

test('removePrefix removes more files than one page lists', async () => {
  const uploads = await Promise.all(Array.from({ length: 60 }, () => mediaStore.upload(file)));

  await objectStorage.removePrefix(`${file.stableId}/horse:bella/`);

  expect(new Set(await Promise.all(uploads.map(({ remoteId }) => getObjectStatus(remoteId))))).toEqual(
    new Set([404]),
  );
});

test('removePrefix leaves a horse whose id only starts the same', async () => {
  const { remoteId } = await mediaStore.upload({ ...file, scope: 'horse:bella2' });

  await objectStorage.removePrefix(`${file.stableId}/horse:bella/`);

  expect(await getObjectStatus(remoteId)).toBe(200);
});
