import { randomUUID } from 'node:crypto';
import { UserFacingError } from '../../../src/domain/errors';
import { getMediaLimitError, VIDEO_MIME_TYPE } from '../../../src/domain/media/limits';
import { buildRemoteId, parseRemoteId } from '../../../src/domain/media/remoteIds';
import { canAccessScope, parseScope } from '../../../src/domain/media/scopes';
import { isLiveRecord } from '../../../src/domain/records/records';
import { createPermissionError } from '../common/membership';
import { readRecord } from '../common/records';

async function isLiveScope(stableId, scope) {
  const { horseId, listingId } = parseScope(scope);
  if (!horseId && !listingId) {
    return true;
  }
  const collection = horseId ? 'horses' : 'saleListings';
  return isLiveRecord(await readRecord({ stableId, collection, id: horseId ?? listingId }));
}

function getFileError({ scope, mimeType, byteCount }) {
  const kind = mimeType === VIDEO_MIME_TYPE ? 'video' : 'photo';
  if (kind === 'video' && !parseScope(scope).listingId) {
    return 'Videos can be added only to a sale listing.';
  }
  return getMediaLimitError({ kind, byteCount });
}

/** Returns a new `remoteId`, and the `url` that accepts a PUT of exactly the declared type and size. */
export async function createUploadUrl(file, { userId, membership }, objectStorage) {
  const { stableId, scope } = file;
  if (!canAccessScope(membership, scope) || !(await isLiveScope(stableId, scope))) {
    throw createPermissionError();
  }
  const fileError = getFileError(file);
  if (fileError) {
    throw new UserFacingError(fileError, { code: 'invalid-argument' });
  }
  const remoteId = buildRemoteId({ stableId, scope, authorId: userId, randomId: randomUUID() });
  return { remoteId, url: await objectStorage.createUploadUrl(remoteId, file) };
}

/** Returns `urls` by remote id. An id that the caller may not read is omitted, so that it fails no other. */
export async function getMediaUrls({ stableId, remoteIds }, { membership }, objectStorage) {
  const readableIds = remoteIds.filter((remoteId) => {
    const key = parseRemoteId(remoteId);
    return key?.stableId === stableId && canAccessScope(membership, key.scope);
  });
  const urlEntries = await Promise.all(
    readableIds.map(async (remoteId) => [remoteId, await objectStorage.createDownloadUrl(remoteId)]),
  );
  return { urls: Object.fromEntries(urlEntries) };
}

/** Removes a file that the caller uploaded. */
export async function removeMedia({ stableId, remoteId }, { userId }, objectStorage) {
  const key = parseRemoteId(remoteId);
  if (key?.stableId !== stableId || key.authorId !== userId) {
    throw createPermissionError();
  }
  await objectStorage.removeObject(remoteId);
}
