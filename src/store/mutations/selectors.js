import { createSelector } from '@reduxjs/toolkit';
import { selectStableId } from '../session/selectors';

export const selectMutations = (state) => state.mutationQueue.mutations;
export const selectRejections = (state) => state.mutationQueue.rejections;
export const selectIsStorageWritable = (state) => state.runtime.isStorageWritable;
export const selectHasUnreadableQueue = (state) => state.runtime.hasUnreadableQueue;

export const selectStableMutations = createSelector(
  [selectMutations, selectStableId],
  (mutations, stableId) => mutations.filter((mutation) => mutation.stableId === stableId),
);

export const selectQueuedRecordIds = createSelector(
  [selectStableMutations],
  (mutations) => new Set(mutations.flatMap(({ changes }) => changes.map(({ id }) => id))),
);

export const selectIsQueued = (state, recordId) => selectQueuedRecordIds(state).has(recordId);
export const selectQueuedCount = (state) => selectMutations(state).length;

/** Returns the oldest conflict of the open stable that is not postponed, or undefined. */
export function selectPromptedConflict(state) {
  return selectStableMutations(state).find(({ conflict }) => conflict && !conflict.isPostponed)?.conflict;
}

/** Returns the number of conflicts and rejections, in all stables. */
export const selectSyncProblemCount = createSelector(
  [selectMutations, selectRejections],
  (mutations, rejections) => mutations.filter(({ conflict }) => conflict).length + rejections.length,
);
