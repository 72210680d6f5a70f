// The signed-in user's unfinished uploads, for all of their stables, by media id.
// An upload is { id, stableId, scope, kind, files, status, percent }. `files` holds
// `{ mimeType, byteCount, remoteId }` by variant. `status` is "pending", then "submitted" once the
// remote ids are queued for the media record, or "failed" until the user retries.
import { createSlice } from '@reduxjs/toolkit';

export const uploadQueueSlice = createSlice({
  name: 'uploadQueue',
  initialState: {},
  reducers: {
    enqueueUploads(state, { payload: uploads }) {
      for (const upload of uploads) {
        state[upload.id] = { ...upload, status: 'pending', percent: 0 };
      }
    },
    updateUpload(state, { payload: { id, ...fields } }) {
      if (state[id]) {
        Object.assign(state[id], fields);
      }
    },
    removeUpload(state, { payload: id }) {
      delete state[id];
    },
  },
});

export const { enqueueUploads, updateUpload, removeUpload } = uploadQueueSlice.actions;
