import { getListingScope } from '../../src/domain/media/scopes';
import { buildSlug } from '../../src/domain/sales/listings';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/calendar';
import { PUBLIC_BASE_URL } from '../functions/publicUrls';
import { createRandomId } from './buildRecord';
import { seedRecords, writeDocument } from './emulatorAdmin';
import { seedVideo } from './photos';

const CASIMIR_DESCRIPTION = [
  'A careful, rideable gelding with clear rounds to 1.30 m. He hacks alone, loads well and would suit an ambitious amateur.',
  'Casimir has been with us since he was four. He is good to clip and shoe, lives out or in, and has a full set of X-rays from October. Open to any vetting.',
].join('\n\n');

// Listing id, hours ago, whether it was read, name, message.
const ENQUIRY_ROWS = [
  [
    'casimir-sale',
    0.5,
    false,
    'Marit de Wit',
    'Could we try him on Saturday?\n\nMy daughter is moving up from ponies and jumps 1.10 m. We would bring our trainer.',
  ],
  ['casimir-sale', 27, false, 'James Reilly', 'Do you have recent X-rays?'],
  ['harlow-sale', 900, true, 'Priya Nair', 'Is he safe in traffic?'],
  ['harlow-sale', 960, true, 'Owen Price', 'Has he hunted?'],
  ['harlow-sale', 1010, true, 'Sophie Laurent', 'Could you send a video on the flat?'],
  ['harlow-sale', 1100, true, 'Hannah Brooks', 'We’d love to come and see him next week.'],
];

/** Seeds a listing that has a public page, as `publishListing` leaves it, and returns the record. */
export async function seedPublicListing(stableId, fields) {
  const publicSlug = buildSlug(fields.horseId, createRandomId().slice(0, 12));
  const publicFields = {
    status: 'published',
    publicSlug,
    publicUrl: `${PUBLIC_BASE_URL}/${publicSlug}`,
    publishedAt: fields.createdAt,
  };
  const [listing] = await seedRecords(stableId, 'saleListings', [{ ...publicFields, ...fields }]);
  await writeDocument(`publicSlugs/${publicSlug}`, { stableId, listingId: listing.id });
  return listing;
}

/** Returns the address of the published sales page. */
export async function seedSales({ stableId, accounts }) {
  const now = Date.now();
  const videoId = await seedVideo({
    stableId,
    scope: getListingScope('casimir-sale'),
    authorId: accounts.owner.id,
  });
  const { publicUrl } = await seedPublicListing(stableId, {
    id: 'casimir-sale',
    horseId: 'casimir',
    price: 4_800_000,
    currency: 'EUR',
    description: CASIMIR_DESCRIPTION,
    mediaIds: ['casimir-0', 'casimir-1', 'casimir-2', videoId],
    location: 'Cotswolds, UK',
    contactPhone: '+44 1632 960123',
    createdAt: now - 12 * DAY_MS,
  });
  await seedPublicListing(stableId, {
    id: 'harlow-sale',
    horseId: 'harlow',
    status: 'sold',
    price: 2_250_000,
    currency: 'GBP',
    description: 'A kind all-rounder who has evented to BE100.',
    mediaIds: ['harlow-0'],
    createdAt: now - 50 * DAY_MS,
  });
  await seedRecords(stableId, 'saleListings', [
    { id: 'ember-sale', horseId: 'ember', currency: 'EUR', mediaIds: ['ember-0'], createdAt: now - DAY_MS },
  ]);

  const enquiries = ENQUIRY_ROWS.map(([listingId, hourCount, read, name, message]) => ({
    listingId,
    name,
    email: `${name.split(' ')[0].toLowerCase()}@buyer.example`,
    message,
    read,
    createdAt: now - hourCount * HOUR_MS,
  }));
  await seedRecords(stableId, 'enquiries', enquiries);
  return publicUrl;
}
