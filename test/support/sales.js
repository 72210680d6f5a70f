import { createRandomEmail } from '../../dev/seed/buildRecord';
import { seedPhoto } from '../../dev/seed/photos';
import { seedPublicListing } from '../../dev/seed/sales';
import { seedRecords, seedStable } from './emulatorData';
import { buildHorse } from './factories';

/**
 * Seeds a stable that publishes the horse "bella" as the listing "listing", with the photo "cover".
 * Returns `{ stableId, owner, url, uploadTarget }`.
 */
export async function seedSale({ stableName, horseFields, listingFields, image } = {}) {
  const { stableId, owner } = await seedStable({ name: stableName });
  const uploadTarget = { stableId, scope: 'listing:listing', authorId: owner.id };
  await seedRecords(stableId, 'horses', [buildHorse({ status: 'forSale', ...horseFields })]);
  await seedPhoto({ ...uploadTarget, id: 'cover', image });
  const { publicUrl } = await seedPublicListing(stableId, {
    id: 'listing',
    horseId: 'bella',
    price: 4_800_000,
    currency: 'EUR',
    mediaIds: ['cover'],
    createdAt: Date.now(),
    ...listingFields,
  });
  return { stableId, owner, url: publicUrl, uploadTarget };
}

export function postEnquiry(url, fields) {
  const values = {
    name: 'Marit de Wit',
    email: createRandomEmail(),
    message: 'Is she available?',
    ...fields,
  };
  return fetch(`${url}/enquiries`, { method: 'POST', body: new URLSearchParams(values), redirect: 'manual' });
}

export async function fetchText(url) {
  return (await fetch(url)).text();
}

export async function fetchStatus(url) {
  return (await fetch(url, { method: 'HEAD' })).status;
}
