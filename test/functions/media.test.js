import { createFakeObjectStorage } from '../../dev/functions/objectStorage';
import { createRandomId } from '../../dev/seed/buildRecord';
import { seedPhoto } from '../../dev/seed/photos';
import { updateRecords } from '../../functions/src/common/records';
import { handleMediaWrite } from '../../functions/src/media/handleMediaWrite';
import { buildCollectionQuery } from '../../src/domain/records/queries';
import { readServerRecord, seedAccount, seedMember, seedRecords, seedStable } from '../support/emulatorData';
import { callAs } from '../support/emulatorTeam';
import { buildHorse, buildMedia, buildMessage, buildNote, buildSaleListing } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

const PHOTO_FILE = { scope: 'horse:bella', mimeType: 'image/jpeg', byteCount: 1000 };

let stableId;
let accounts;

beforeAll(async () => {
  const stable = await seedStable();
  ({ stableId } = stable);
  accounts = {
    owner: stable.owner,
    member: await seedMember(stableId),
    vet: await seedMember(stableId, { role: 'limited', sharedHorseIds: ['bella'] }),
    removedMember: await seedMember(stableId, { status: 'removed' }),
    nonMember: await seedAccount(),
  };
  await seedRecords(stableId, 'horses', [buildHorse(), buildHorse({ id: 'casimir' })]);
  await seedRecords(stableId, 'saleListings', [buildSaleListing({ id: 'listing' })]);
});

function callInStable(accountName, functionName, parameters) {
  return callAs(accounts[accountName], functionName, { stableId, ...parameters });
}

describe('createUploadUrl', () => {
  test('the key names the stable, the scope and the caller', async () => {
    const { remoteId } = await callInStable('vet', 'createUploadUrl', PHOTO_FILE);

    expect(remoteId.split('/').slice(0, 3)).toEqual([stableId, 'horse:bella', accounts.vet.id]);
  });

  test.each([
    ['nonMember', 'horse:bella'],
    ['vet', 'horse:casimir'],
    ['vet', 'stable'],
    ['member', 'listing:listing'],
    ['owner', 'horse:absent'],
  ])('%s cannot upload to %s', async (accountName, scope) => {
    await expect(
      callInStable(accountName, 'createUploadUrl', { ...PHOTO_FILE, scope }),
    ).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test.each([
    [{ byteCount: 20_971_521 }, 'A photo can be up to 20 MB.'],
    [
      { scope: 'listing:listing', mimeType: 'video/mp4', byteCount: 524_288_001 },
      'A video can be up to 500 MB.',
    ],
    [{ mimeType: 'video/mp4' }, 'Videos can be added only to a sale listing.'],
    [{ mimeType: 'text/html' }, 'Only JPEG photos and MP4 videos can be uploaded.'],
  ])('the file %j is rejected', async (fields, message) => {
    await expect(callInStable('owner', 'createUploadUrl', { ...PHOTO_FILE, ...fields })).rejects.toThrow(
      message,
    );
  });
});

describe('getMediaUrls', () => {
  async function listReadableScopes(accountName) {
    const remoteIds = ['horse:bella', 'horse:casimir', 'stable', 'listing:listing'].map(
      (scope) => `${stableId}/${scope}/anna/1`,
    );
    const { urls } = await callInStable(accountName, 'getMediaUrls', { remoteIds });
    return Object.keys(urls).map((remoteId) => remoteId.split('/')[1]);
  }

  test.each([
    ['owner', ['horse:bella', 'horse:casimir', 'stable', 'listing:listing']],
    ['member', ['horse:bella', 'horse:casimir', 'stable']],
    ['vet', ['horse:bella']],
  ])('%s gets URLs for %j', async (accountName, expectedScopes) => {
    expect(await listReadableScopes(accountName)).toEqual(expectedScopes);
  });

  test.each(['nonMember', 'removedMember'])('%s gets no URL', async (accountName) => {
    await expect(listReadableScopes(accountName)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('a key of another stable gets no URL', async () => {
    expect(await callInStable('owner', 'getMediaUrls', { remoteIds: ['other/horse:bella/anna/1'] })).toEqual({
      urls: {},
    });
  });
});

describe('stored files', () => {
  const getFileStatus = async (remoteId) => (await createFakeObjectStorage().readObject(remoteId)).status;

  async function seedMedia(scope) {
    return readServerRecord(
      stableId,
      'media',
      await seedPhoto({ stableId, scope, authorId: accounts.member.id }),
    );
  }

  test('removeMedia removes the caller’s own file', async () => {
    const { remoteId } = await seedMedia('horse:bella');

    await callInStable('member', 'removeMedia', { remoteId });

    expect(await getFileStatus(remoteId)).toBe(404);
  });

  test('removeMedia rejects another person’s file, even to the owner', async () => {
    const { remoteId } = await seedMedia('horse:bella');

    await expect(callInStable('owner', 'removeMedia', { remoteId })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test.each([
    ['deleting a note', 'notes', 'horse:bella', (mediaId) => buildNote({ mediaId }), { deleted: true }],
    ['deleting a message', 'messages', 'stable', (mediaId) => buildMessage({ mediaId }), { deleted: true }],
    ['deleting a horse', 'horses', 'horse:ember', () => buildHorse({ id: 'ember' }), { deleted: true }],
    [
      'deleting a listing',
      'saleListings',
      'listing:draft',
      () => buildSaleListing({ id: 'draft' }),
      { deleted: true },
    ],
    [
      'removing a profile photo',
      'horses',
      'horse:hazel',
      (mediaId) => buildHorse({ id: 'hazel', photoIds: [mediaId] }),
      { photoIds: [] },
    ],
  ])('%s removes the files', async (_description, collection, scope, buildParentRecord, changedFields) => {
    const { id: mediaId, remoteId, thumbnailRemoteId } = await seedMedia(scope);
    const [{ id }] = await seedRecords(stableId, collection, [buildParentRecord(mediaId)]);

    const query = buildCollectionQuery({ stableId, collection, filter: ['id', '==', id] });
    await updateRecords({ stableId, collection, query, getChangedFields: () => changedFields });

    const getStatuses = () => Promise.all([remoteId, thumbnailRemoteId].map(getFileStatus));
    await waitUntil(async () => !(await getStatuses()).includes(200), { intervalMs: 100 });
    expect(await getStatuses()).toEqual([404, 404]);
  });

  test('deleting a media record that names someone else’s file leaves that file', async () => {
    const { remoteId } = await seedMedia('horse:casimir');
    const previousRecord = buildMedia({ id: createRandomId(), authorId: accounts.vet.id, remoteId });

    await handleMediaWrite(
      { stableId, previousRecord, record: { ...previousRecord, deleted: true } },
      createFakeObjectStorage(),
    );

    expect(await getFileStatus(remoteId)).toBe(200);
  });
});
