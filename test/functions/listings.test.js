import { createRandomEmail, createRandomId } from '../../dev/seed/buildRecord';
import { handleMediaWrite } from '../../functions/src/media/handleMediaWrite';
import { handleEnquiryWrite, storeEnquiry } from '../../functions/src/sales/enquiries';
import { handleListingWrite } from '../../functions/src/sales/listingCleanup';
import { markListingSold, publishListing, withdrawListing } from '../../functions/src/sales/listingStatus';
import { listServerRecords, readDocuments, seedRecords, writeDocument } from '../support/emulatorData';
import { buildEnquiry, buildHorse, buildMedia, buildMember, buildSaleListing } from '../support/factories';
import { seedCollections, switchToIsolatedProject } from '../support/isolatedProject';

const CALLER = { userId: 'anna' };
const objectStorage = { removeObject: async () => {}, removePrefix: async () => {} };

beforeAll(switchToIsolatedProject);

/** Seeds a draft that can be published, unless the given fields say otherwise. */
async function seedListing({ horseFields, listingFields, photoFields } = {}) {
  const stableId = createRandomId();
  const remoteId = `${stableId}/horse:bella/anna/1`;
  const photo = buildMedia({
    id: 'photo',
    uploadState: 'uploaded',
    remoteId,
    thumbnailRemoteId: remoteId,
    ...photoFields,
  });
  const listing = buildSaleListing({ id: 'listing', price: 100, mediaIds: ['photo'], ...listingFields });
  const { getRecord } = await seedCollections(
    { horses: [buildHorse(horseFields)], media: [photo], saleListings: [listing] },
    stableId,
  );
  const location = { stableId, listingId: 'listing' };
  return {
    stableId,
    location,
    listing,
    photo,
    callPublish: (parameters) =>
      publishListing({ ...location, ...parameters }, CALLER, 'https://sales.example'),
    getStatuses: async () => [
      (await getRecord('saleListings', 'listing')).status,
      (await getRecord('horses', 'bella')).status,
    ],
  };
}

describe('publishListing', () => {
  test('the address is the name and a random part', async () => {
    const { callPublish } = await seedListing();

    expect((await callPublish()).url).toMatch(/^https:\/\/sales\.example\/bella-[0-9a-f]{12}$/);
  });

  test('the horse becomes for sale', async () => {
    const { callPublish, getStatuses } = await seedListing();

    await callPublish();

    expect(await getStatuses()).toEqual(['published', 'forSale']);
  });

  test('the rejection lists everything that is missing', async () => {
    const { callPublish } = await seedListing({ listingFields: { price: null, mediaIds: [] } });

    await expect(callPublish()).rejects.toThrow(
      'To publish, this listing needs an uploaded photo and a price, or “on request”.',
    );
  });

  test.each([
    ['is still uploading', { uploadState: 'pending' }],
    ['names a file of another stable', { remoteId: 'other/horse:bella/anna/1' }],
  ])('a photo that %s does not count', async (_description, photoFields) => {
    const { callPublish } = await seedListing({ photoFields });

    await expect(callPublish()).rejects.toThrow('needs an uploaded photo');
  });

  test('a breeding-only mare is rejected without a confirmation', async () => {
    const { callPublish } = await seedListing({ horseFields: { breedingOnly: true } });

    await expect(callPublish()).rejects.toThrow('Bella is marked breeding only.');
  });

  test('a breeding-only mare is published with a confirmation', async () => {
    const { callPublish, getStatuses } = await seedListing({ horseFields: { breedingOnly: true } });

    await callPublish({ isBreedingOnlyConfirmed: true });

    expect(await getStatuses()).toEqual(['published', 'forSale']);
  });

  test('a horse cannot have two published listings', async () => {
    const { stableId, callPublish } = await seedListing();
    await seedRecords(stableId, 'saleListings', [buildSaleListing({ status: 'published' })]);

    await expect(callPublish()).rejects.toThrow('Bella already has a published listing.');
  });

  test('the address survives withdrawing, renaming and publishing again', async () => {
    const { stableId, location, callPublish } = await seedListing();
    const firstResult = await callPublish();

    await withdrawListing(location, CALLER);
    await seedRecords(stableId, 'horses', [buildHorse({ name: 'Donna' })]);

    expect(await callPublish()).toEqual(firstResult);
  });
});

describe('a published listing', () => {
  const seedPublished = (fields) =>
    seedListing({
      ...fields,
      horseFields: { status: 'forSale' },
      listingFields: { status: 'published', ...fields?.listingFields },
    });

  test('withdrawing it makes the horse active', async () => {
    const { location, getStatuses } = await seedPublished();

    await withdrawListing(location, CALLER);

    expect(await getStatuses()).toEqual(['withdrawn', 'active']);
  });

  test('marking it sold makes the horse sold', async () => {
    const { location, getStatuses } = await seedPublished();

    await markListingSold(location, CALLER);

    expect(await getStatuses()).toEqual(['sold', 'sold']);
  });

  test('it is withdrawn when an edit removes its last photo', async () => {
    const { stableId, listing, getStatuses } = await seedPublished({ listingFields: { mediaIds: [] } });

    await handleListingWrite(
      { stableId, record: listing, previousRecord: { ...listing, mediaIds: ['photo'] } },
      objectStorage,
    );

    expect(await getStatuses()).toEqual(['withdrawn', 'active']);
  });

  test.each([
    [['deletedPhoto'], 'withdrawn'],
    [['deletedPhoto', 'photo'], 'published'],
  ])('with the media %j it is %s once that photo is deleted', async (mediaIds, expectedStatus) => {
    const { stableId, photo, getStatuses } = await seedPublished({ listingFields: { mediaIds } });

    await handleMediaWrite(
      { stableId, record: { id: 'deletedPhoto', deleted: true }, previousRecord: photo },
      objectStorage,
    );

    expect((await getStatuses())[0]).toBe(expectedStatus);
  });

  test('it takes 100 enquiries a day', async () => {
    const { location } = await seedPublished();
    const sendEnquiry = () =>
      storeEnquiry({ ...location, fields: { name: 'Marit', email: createRandomEmail(), message: 'Hello' } });
    for (let index = 0; index < 100; index += 1) {
      await sendEnquiry();
    }

    await expect(sendEnquiry()).rejects.toThrow('limit of 100 enquiries a day');
  });
});

test('a draft cannot be marked sold', async () => {
  const { location } = await seedListing();

  await expect(markListingSold(location, CALLER)).rejects.toThrow(
    'Only a published listing can be marked sold.',
  );
});

test('deleting a listing deletes its enquiries', async () => {
  const { stableId, listing } = await seedListing();
  await seedRecords(stableId, 'enquiries', [buildEnquiry()]);

  await handleListingWrite(
    { stableId, record: { id: 'listing', deleted: true }, previousRecord: listing },
    objectStorage,
  );

  expect(await listServerRecords(stableId, 'enquiries')).toEqual([]);
});

describe('with SMTP down', () => {
  const dependencies = {
    publicBaseUrl: 'https://sales.example',
    mailTransport: { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) },
  };

  async function seedEnquiryWrite() {
    const { stableId } = await seedListing();
    const ownerId = createRandomId();
    await writeDocument(`stables/${stableId}`, { name: 'Hilltop', ownerId });
    await writeDocument(`users/${ownerId}`, { email: 'anna@hilltop.example' });
    await seedRecords(stableId, 'members', [buildMember({ id: ownerId, userId: ownerId, role: 'owner' })]);
    const [record] = await seedRecords(stableId, 'enquiries', [buildEnquiry()]);
    return { ownerId, write: { stableId, record, previousRecord: null } };
  }

  test('the enquiry trigger fails, so that the mail is retried', async () => {
    const { write } = await seedEnquiryWrite();

    await expect(handleEnquiryWrite(write, dependencies)).rejects.toThrow('ECONNREFUSED');
  });

  test('the owner is notified once, however often the trigger runs', async () => {
    const { ownerId, write } = await seedEnquiryWrite();

    await handleEnquiryWrite(write, dependencies).catch(() => {});
    await handleEnquiryWrite(write, dependencies).catch(() => {});

    expect(await readDocuments({ path: `users/${ownerId}/notifications` })).toMatchObject([
      { title: 'Marit de Wit asked about Bella' },
    ]);
  });
});
