// The signed-in user's unsent edits, for all of their stables, oldest first.
// A mutation is { id, stableId, label, createdAt, changes, conflict }.
// A rejection is a rolled-back mutation with its `reason`, kept until the user dismisses it.
import { createAction } from '@reduxjs/toolkit';
import { dropConflictingMutations, rebaseMutations } from '../../domain/mutations/conflicts';

export const enqueueMutations = createAction('mutationQueue/enqueueMutations');
/** Payload: `{ mutationId, stableId, results: [{ collection, record }], rejections? }`. */
export const completeMutation = createAction('mutationQueue/completeMutation');
/** Payload: `{ mutationId, conflict: { collection, serverRecord } }`. */
export const reportConflict = createAction('mutationQueue/reportConflict');
/** Payload: `{ conflict, isPostponed }`. A postponed conflict is not prompted for. */
export const setConflictPostponed = createAction('mutationQueue/setConflictPostponed');
export const keepMyChanges = createAction('mutationQueue/keepMyChanges');
export const discardMyChanges = createAction('mutationQueue/discardMyChanges');
export const dismissRejection = createAction('mutationQueue/dismissRejection');

const initialState = { mutations: [], rejections: [] };

function setConflict(state, isTarget, conflict) {
  const mutations = state.mutations.map((mutation) =>
    isTarget(mutation) ? { ...mutation, conflict } : mutation,
  );
  return { ...state, mutations };
}

export function reduceMutationQueue(state = initialState, { type, payload }) {
  const { mutations, rejections } = state;
  switch (type) {
    case enqueueMutations.type:
      return { rejections, mutations: [...mutations, ...payload] };
    case completeMutation.type:
      return {
        mutations: mutations.filter(({ id }) => id !== payload.mutationId),
        rejections: payload.rejections?.length > 0 ? [...rejections, ...payload.rejections] : rejections,
      };
    case reportConflict.type:
      return setConflict(state, ({ id }) => id === payload.mutationId, payload.conflict);
    case setConflictPostponed.type:
      return setConflict(state, ({ conflict }) => conflict === payload.conflict, {
        ...payload.conflict,
        isPostponed: payload.isPostponed,
      });
    case keepMyChanges.type:
      return { rejections, mutations: rebaseMutations(mutations, payload) };
    case discardMyChanges.type:
      return { rejections, mutations: dropConflictingMutations(mutations, payload) };
    case dismissRejection.type:
      return { mutations, rejections: rejections.filter(({ id }) => id !== payload) };
    default:
      return state;
  }
}
