import { getScopePrefix } from '../../../src/domain/media/remoteIds';
import { getHorseScope, getListingScope } from '../../../src/domain/media/scopes';
import { buildCollectionQuery } from '../../../src/domain/records/queries';
import { isLiveRecord } from '../../../src/domain/records/records';
import { getReference } from '../common/documents';
import { readLiveRecords, updateRecords } from '../common/records';
import { releaseMedia } from '../media/releaseMedia';
import { getSlugPath } from './listingRecords';
import { withdrawIfWithoutPhoto } from './listingStatus';

async function deleteListingRecords({ stableId, listing, objectStorage }) {
  const scope = getListingScope(listing.id);
  const filterByCollection = { enquiries: ['listingId', '==', listing.id], media: ['scope', '==', scope] };
  for (const [collection, filter] of Object.entries(filterByCollection)) {
    const query = buildCollectionQuery({ stableId, collection, filter });
    await updateRecords({ stableId, collection, query, getChangedFields: () => ({ deleted: true }) });
  }
  if (listing.publicSlug) {
    await getReference(getSlugPath(listing.publicSlug)).delete();
  }
  await objectStorage.removePrefix(getScopePrefix(stableId, scope));
}

export async function handleListingWrite({ stableId, record, previousRecord }, objectStorage) {
  if (!isLiveRecord(previousRecord)) {
    return;
  }
  if (record.deleted) {
    await deleteListingRecords({ stableId, listing: previousRecord, objectStorage });
  } else if (previousRecord.mediaIds.some((mediaId) => !record.mediaIds.includes(mediaId))) {
    await withdrawIfWithoutPhoto({ stableId, listingId: record.id });
  }
  const scopes = [getListingScope(record.id), getHorseScope(record.horseId)];
  await releaseMedia({ stableId, scopes, previousIds: previousRecord.mediaIds, currentIds: record.mediaIds });
}

/** Withdraws each published listing of which `mediaId` was the last photo. */
export async function withdrawListingsWithoutPhoto({ stableId, mediaId }) {
  const filter = ['mediaIds', 'array-contains', mediaId];
  const listings = await readLiveRecords(
    'saleListings',
    buildCollectionQuery({ stableId, collection: 'saleListings', filter }),
  );
  await Promise.all(listings.map(({ id }) => withdrawIfWithoutPhoto({ stableId, listingId: id })));
}
