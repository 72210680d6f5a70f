import { createSlice } from '@reduxjs/toolkit';
import { endSession } from './session';

/** State that is valid only while the app runs, and is not persisted. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: {
    isOnline: true,
    // The user that Firebase Auth has confirmed. `session.user` is available earlier, from storage.
    authenticatedUserId: null,
    // The name of the stable that the user has just created.
    newStableName: null,
    isStorageWritable: true,
    hasUnreadableQueue: false,
  },
  reducers: {
    setOnline(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    setAuthenticatedUserId(state, { payload: userId }) {
      state.authenticatedUserId = userId;
    },
    setNewStableName(state, { payload: name }) {
      state.newStableName = name;
    },
    reportStorageResult(state, { payload: isSuccessful }) {
      state.isStorageWritable = isSuccessful;
    },
    reportUnreadableQueue(state) {
      state.hasUnreadableQueue = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(endSession, (state) => {
      state.hasUnreadableQueue = false;
      state.newStableName = null;
    }),
});

export const {
  setOnline,
  setAuthenticatedUserId,
  setNewStableName,
  reportStorageResult,
  reportUnreadableQueue,
} = runtimeSlice.actions;
