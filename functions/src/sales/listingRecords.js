import { MEDIA_VARIANTS } from '../../../src/domain/media/encoding';
import { getVerifiedRemoteId } from '../../../src/domain/media/remoteIds';
import { getHorseScope, getListingScope } from '../../../src/domain/media/scopes';
import { readLiveRecord } from '../common/records';

export const getSlugPath = (slug) => `publicSlugs/${slug}`;

/** Returns `{ listing, horse }`. Each is null if it is absent, deleted or malformed. */
export async function readListingAndHorse({ stableId, listingId }, transaction) {
  const listing = await readLiveRecord({ stableId, collection: 'saleListings', id: listingId }, transaction);
  const horse =
    listing && (await readLiveRecord({ stableId, collection: 'horses', id: listing.horseId }, transaction));
  return { listing, horse };
}

function isPublicMedia({ stableId, listing, media }) {
  return (
    media?.uploadState === 'uploaded' &&
    [getListingScope(listing.id), getHorseScope(listing.horseId)].includes(media.scope) &&
    MEDIA_VARIANTS.every((variant) => getVerifiedRemoteId({ stableId, media, variant }))
  );
}

/** Returns the uploaded media of `listing` among `mediaIds`, in order, whose files are its own or its horse's. */
export async function readPublicMedia({ stableId, listing, mediaIds = listing.mediaIds }, transaction) {
  const listedIds = [...new Set(mediaIds)].filter((id) => listing.mediaIds.includes(id));
  const mediaList = await Promise.all(
    listedIds.map((id) => readLiveRecord({ stableId, collection: 'media', id }, transaction)),
  );
  return mediaList.filter((media) => isPublicMedia({ stableId, listing, media }));
}
