import { randomBytes } from 'node:crypto';
import { requireVariables } from '../../../src/domain/environment';
import { UserFacingError } from '../../../src/domain/errors';
import { buildCollectionQuery } from '../../../src/domain/records/queries';
import {
  buildSlug,
  getHorseStatus,
  isUploadedPhoto,
  listMissingRequirements,
  PUBLIC_STATUSES,
  REQUIREMENT_LABELS,
} from '../../../src/domain/sales/listings';
import { joinNames } from '../../../src/domain/text/format';
import { getReference, runTransaction } from '../common/documents';
import { readLiveRecords, updateRecord } from '../common/records';
import { getSlugPath, readListingAndHorse, readPublicMedia } from './listingRecords';

const SLUG_RANDOM_BYTES = 6;

/** Writes `changedFields`, which hold a new status, to `listing`. The status of its `horse` follows. */
function writeStatus(transaction, { stableId, userId, listing, horse, changedFields }) {
  updateRecord(transaction, { stableId, userId, collection: 'saleListings', record: listing, changedFields });
  const horseStatus = horse && getHorseStatus(changedFields.status, horse.status);
  if (horse && horseStatus !== horse.status) {
    updateRecord(transaction, {
      stableId,
      userId,
      collection: 'horses',
      record: horse,
      changedFields: { status: horseStatus },
    });
  }
}

async function requireListing(location, transaction) {
  const records = await readListingAndHorse(location, transaction);
  if (!records.listing) {
    throw new UserFacingError('This listing has been deleted.', { code: 'not-found' });
  }
  return records;
}

async function checkPublishable({ stableId, listing, horse, isBreedingOnlyConfirmed }, transaction) {
  if (!horse) {
    throw new UserFacingError('This horse has been deleted.');
  }
  const mediaList = await readPublicMedia({ stableId, listing }, transaction);
  const missingRequirements = listMissingRequirements(listing, mediaList);
  if (missingRequirements.length > 0) {
    const labels = missingRequirements.map((requirement) => REQUIREMENT_LABELS[requirement].toLowerCase());
    throw new UserFacingError(`To publish, this listing needs ${joinNames(labels)}.`, {
      details: { missingRequirements },
    });
  }
  if (horse.breedingOnly && !isBreedingOnlyConfirmed) {
    throw new UserFacingError(`${horse.name} is marked breeding only. Confirm that you want to sell her.`);
  }
  const query = buildCollectionQuery({
    stableId,
    collection: 'saleListings',
    filter: ['horseId', '==', horse.id],
  });
  if (
    (await readLiveRecords('saleListings', query, transaction)).some(({ status }) => status === 'published')
  ) {
    throw new UserFacingError(`${horse.name} already has a published listing. Withdraw that one first.`);
  }
}

/** Publishes a listing and returns its `url`. The slug is chosen once, so the address never changes. */
export function publishListing({ stableId, listingId, isBreedingOnlyConfirmed }, { userId }, publicBaseUrl) {
  requireVariables({ PUBLIC_BASE_URL: publicBaseUrl });
  return runTransaction(async (transaction) => {
    const { listing, horse } = await requireListing({ stableId, listingId }, transaction);
    if (listing.status === 'published') {
      return { url: listing.publicUrl };
    }
    await checkPublishable({ stableId, listing, horse, isBreedingOnlyConfirmed }, transaction);

    const publicSlug =
      listing.publicSlug ?? buildSlug(horse.name, randomBytes(SLUG_RANDOM_BYTES).toString('hex'));
    if (!listing.publicSlug) {
      transaction.create(getReference(getSlugPath(publicSlug)), { stableId, listingId });
    }
    const publicUrl = `${publicBaseUrl}/${publicSlug}`;
    const changedFields = { status: 'published', publicSlug, publicUrl, publishedAt: Date.now() };
    writeStatus(transaction, { stableId, userId, listing, horse, changedFields });
    return { url: publicUrl };
  });
}

/** Closes the page of a published or sold listing. A sold one no longer decides its horse's status. */
export function withdrawListing({ stableId, listingId }, { userId }) {
  return runTransaction(async (transaction) => {
    const { listing, horse } = await requireListing({ stableId, listingId }, transaction);
    if (PUBLIC_STATUSES.includes(listing.status)) {
      const dependentHorse = listing.status === 'published' ? horse : null;
      writeStatus(transaction, {
        stableId,
        userId,
        listing,
        horse: dependentHorse,
        changedFields: { status: 'withdrawn' },
      });
    }
  });
}

/** A sold listing has a public page, so only one that is already public can be marked. */
export function markListingSold({ stableId, listingId }, { userId }) {
  return runTransaction(async (transaction) => {
    const { listing, horse } = await requireListing({ stableId, listingId }, transaction);
    if (!PUBLIC_STATUSES.includes(listing.status)) {
      throw new UserFacingError('Only a published listing can be marked sold.');
    }
    if (listing.status === 'published') {
      writeStatus(transaction, { stableId, userId, listing, horse, changedFields: { status: 'sold' } });
    }
  });
}

export function withdrawIfWithoutPhoto({ stableId, listingId }) {
  return runTransaction(async (transaction) => {
    const { listing, horse } = await readListingAndHorse({ stableId, listingId }, transaction);
    if (listing?.status !== 'published') {
      return;
    }
    if (!(await readPublicMedia({ stableId, listing }, transaction)).some(isUploadedPhoto)) {
      writeStatus(transaction, { stableId, listing, horse, changedFields: { status: 'withdrawn' } });
    }
  });
}
