import { MEDIA_VARIANTS } from '../../../src/domain/media/encoding';
import { getVerifiedRemoteId } from '../../../src/domain/media/remoteIds';
import { isLiveRecord } from '../../../src/domain/records/records';
import { isUploadedPhoto } from '../../../src/domain/sales/listings';
import { withdrawListingsWithoutPhoto } from '../sales/listingCleanup';

/** A remote id that belongs to another stable, scope or author is ignored. */
async function removeFiles({ stableId, media, objectStorage }) {
  const remoteIds = MEDIA_VARIANTS.map((variant) => getVerifiedRemoteId({ stableId, media, variant }));
  await Promise.all(remoteIds.filter(Boolean).map((remoteId) => objectStorage.removeObject(remoteId)));
}

export async function handleMediaWrite({ stableId, record, previousRecord }, objectStorage) {
  if (isUploadedPhoto(previousRecord)) {
    await withdrawListingsWithoutPhoto({ stableId, mediaId: record.id });
  }
  if (record.deleted && isLiveRecord(previousRecord)) {
    await removeFiles({ stableId, media: previousRecord, objectStorage });
  }
}
