import { getHorseScope, parseScope } from '../../../src/domain/media/scopes';
import { buildCollectionQuery } from '../../../src/domain/records/queries';
import { readDocuments, runTransaction } from '../common/documents';
import { readLiveRecord, writeRecord } from '../common/records';

const REFERENCE_FILTER_BY_COLLECTION = {
  horses: ['photoIds', 'array-contains'],
  saleListings: ['mediaIds', 'array-contains'],
  notes: ['mediaId', '=='],
  messages: ['mediaId', '=='],
};

async function isReferenced(stableId, media) {
  const collections = parseScope(media.scope).listingId
    ? ['saleListings']
    : Object.keys(REFERENCE_FILTER_BY_COLLECTION);
  const results = await Promise.all(
    collections.map((collection) => {
      const filter = [...REFERENCE_FILTER_BY_COLLECTION[collection], media.id];
      return readDocuments(buildCollectionQuery({ stableId, collection, filter }));
    }),
  );
  return results.flat().length > 0;
}

/**
 * Deletes the media that is in `previousIds` but not in `currentIds`, unless another record still shows it.
 * An id outside `scopes` is ignored, since a client wrote it. The tombstone in turn removes the files.
 */
export async function releaseMedia({ stableId, scopes, previousIds = [], currentIds = [] }) {
  for (const id of previousIds.filter((mediaId) => mediaId && !currentIds.includes(mediaId))) {
    await runTransaction(async (transaction) => {
      const location = { stableId, collection: 'media', id };
      const media = await readLiveRecord(location, transaction);
      if (media && scopes.includes(media.scope) && !(await isReferenced(stableId, media))) {
        writeRecord(transaction, { ...location, previousRecord: media, changedFields: { deleted: true } });
      }
    });
  }
}

/** Releases the photo that a write removed from a note or a message. */
export function releaseAttachment({ stableId, record, previousRecord }) {
  const scopes = [record.channel ?? getHorseScope(record.horseId)];
  return releaseMedia({
    stableId,
    scopes,
    previousIds: [previousRecord?.mediaId],
    currentIds: [record.mediaId],
  });
}
