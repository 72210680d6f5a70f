import { createMediaStore } from './mediaStore';

const FILE = {
  uri: 'file:///photo',
  mimeType: 'image/jpeg',
  byteCount: 200,
  stableId: 'hilltop',
  scope: 'stable',
};

function createUrlStore() {
  const callFunction = jest.fn(async (_name, { remoteIds }) => ({
    urls: Object.fromEntries(
      remoteIds.filter((id) => !id.endsWith('denied')).map((id) => [id, `url of ${id}`]),
    ),
  }));
  const mediaStore = createMediaStore({ callFunction });
  return { callFunction, getUrl: (randomId) => mediaStore.getUrl(`hilltop/stable/anna/${randomId}`) };
}

function createUploadStore(sendFile) {
  return createMediaStore({
    callFunction: async () => ({ remoteId: 'key', url: 'url' }),
    mediaFiles: { sendFile },
  });
}

afterEach(() => jest.restoreAllMocks());

test('getUrl batches simultaneous requests, 100 to a call', async () => {
  const { callFunction, getUrl } = createUrlStore();

  await Promise.all(Array.from({ length: 150 }, (_, index) => getUrl(index)));

  expect(callFunction.mock.calls.map(([, { remoteIds }]) => remoteIds.length)).toEqual([100, 50]);
});

test('getUrl reuses a fresh URL', async () => {
  const { callFunction, getUrl } = createUrlStore();

  await getUrl('photo');
  await getUrl('photo');

  expect(callFunction).toHaveBeenCalledTimes(1);
});

test('getUrl replaces a URL after half of its lifetime', async () => {
  const { callFunction, getUrl } = createUrlStore();
  await getUrl('photo');
  const laterTime = Date.now() + 31 * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(laterTime);

  await getUrl('photo');

  expect(callFunction).toHaveBeenCalledTimes(2);
});

test('a denied id fails no other of its batch', async () => {
  const { getUrl } = createUrlStore();

  expect(await Promise.allSettled([getUrl('denied'), getUrl('photo')])).toMatchObject([
    { status: 'rejected' },
    { value: 'url of hilltop/stable/anna/photo' },
  ]);
});

test('upload reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  const mediaStore = createUploadStore(async (request) => {
    request.onProgress(50);
    return 200;
  });

  await mediaStore.upload(FILE, onProgress);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('upload rejects when the S3 server answers with an error', async () => {
  await expect(createUploadStore(async () => 503).upload(FILE)).rejects.toThrow(
    'failed with HTTP status 503',
  );
});
