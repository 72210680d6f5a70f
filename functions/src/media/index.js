import { z } from 'zod';
import { PHOTO_MIME_TYPE, VIDEO_MIME_TYPE } from '../../../src/domain/media/limits';
import { MAX_URLS_PER_REQUEST } from '../../../src/domain/media/remoteIds';
import { SCOPE_PATTERN } from '../../../src/domain/media/scopes';
import { idSchema } from '../../../src/domain/records/fieldSchemas';
import { defineCallable } from '../common/callable';
import { defineRecordTrigger } from '../common/recordTrigger';
import { handleMediaWrite } from './handleMediaWrite';
import { createUploadUrl, getMediaUrls, removeMedia } from './mediaUrls';

const remoteIdSchema = z.string().max(600);
const fileParameters = {
  scope: z.string().regex(SCOPE_PATTERN),
  mimeType: z.enum([PHOTO_MIME_TYPE, VIDEO_MIME_TYPE], 'Only JPEG photos and MP4 videos can be uploaded.'),
  byteCount: z.int().positive(),
};

export function createMediaFunctions({ objectStorage }) {
  /** Any active member may call it. `handleCall` authorises each scope. */
  function defineMediaCallable(parameterSchemas, handleCall) {
    const schema = z.object({ stableId: idSchema, ...parameterSchemas });
    return defineCallable({ schema, isAllowed: () => true }, (parameters, caller) =>
      handleCall(parameters, caller, objectStorage),
    );
  }

  return {
    createUploadUrl: defineMediaCallable(fileParameters, createUploadUrl),
    getMediaUrls: defineMediaCallable(
      { remoteIds: z.array(remoteIdSchema).max(MAX_URLS_PER_REQUEST) },
      getMediaUrls,
    ),
    removeMedia: defineMediaCallable({ remoteId: remoteIdSchema }, removeMedia),
    handleMediaWrite: defineRecordTrigger({ collection: 'media' }, (write) =>
      handleMediaWrite(write, objectStorage),
    ),
  };
}
