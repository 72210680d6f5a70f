import { combineReducers } from '@reduxjs/toolkit';
import { inboxSlice } from './slices/inbox';
import { reduceMutationQueue } from './slices/mutationQueue';
import { preferencesSlice } from './slices/preferences';
import { reduceRecords } from './slices/records';
import { routingSlice } from './slices/routing';
import { runtimeSlice } from './slices/runtime';
import { endSession, sessionSlice, startSession } from './slices/session';
import { uploadQueueSlice } from './slices/uploadQueue';
import { viewStateSlice } from './slices/viewState';

const reduceSlices = combineReducers({
  runtime: runtimeSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  records: reduceRecords,
  mutationQueue: reduceMutationQueue,
  uploadQueue: uploadQueueSlice.reducer,
  inbox: inboxSlice.reducer,
  routing: routingSlice.reducer,
  viewState: viewStateSlice.reducer,
});

/** Replaces all user data in one step when the user changes, so that no state mixes two accounts. */
export function reduceRoot(state, action) {
  if (startSession.match(action) || endSession.match(action)) {
    const { runtime, preferences } = state;
    return reduceSlices({ runtime, preferences, ...action.payload.userSlices }, action);
  }
  return reduceSlices(state, action);
}
