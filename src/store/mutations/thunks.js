import { UserFacingError } from '../../domain/errors';
import { buildMutationId } from '../../domain/mutations/mutationIds';
import { isEmptyChange } from '../../domain/records/changes';
import { COLLECTIONS } from '../../domain/records/collections';
import { isInScope } from '../../domain/records/retention';
import { selectRecordTitle } from '../records/selectors';
import { selectMemberships, selectStableId, selectStables, selectUserId } from '../session/selectors';
import { completeMutation, enqueueMutations, reportConflict } from '../slices/mutationQueue';
import { selectClientId, setClientId } from '../slices/preferences';
import { commitMutation } from './commitMutation';
import { selectMutations } from './selectors';

function buildMutation({ label, changes, stableId }) {
  return (dispatch, getState, { createId }) => {
    if (!selectClientId(getState())) {
      dispatch(setClientId(createId().slice(-8)));
    }
    return {
      id: buildMutationId(selectClientId(getState()), createId()),
      stableId: stableId ?? selectStableId(getState()),
      label,
      createdAt: Date.now(),
      changes: changes.filter((change) => !isEmptyChange(change)),
      conflict: null,
    };
  };
}

/** Queues each of `edits` as its own mutation, so that one conflict or rejection leaves the others alone. */
export function saveEdits(edits) {
  return (dispatch) => {
    const mutations = edits
      .map((edit) => dispatch(buildMutation(edit)))
      .filter(({ changes }) => changes.length > 0);
    if (mutations.length > 0) {
      dispatch(enqueueMutations(mutations));
    }
  };
}

/**
 * Queues `edit`, which is `{ label, changes, stableId? }`. Its changes show at once and commit atomically.
 * `label` names it on the Sync screen, and `stableId` defaults to the open stable.
 */
export function saveEdit(edit) {
  return saveEdits([edit]);
}

function listDuplicateRejections(state, mutation, duplicates) {
  const context = {
    userId: selectUserId(state),
    timeZone: selectStables(state)[mutation.stableId]?.timeZone ?? 'UTC',
    getRecordTitle: (collection, id) => selectRecordTitle(state, collection, id),
  };
  return duplicates.flatMap(({ change, serverRecord }) => {
    const reason = COLLECTIONS[change.collection].describeDuplicate?.(serverRecord, context);
    return reason ? [{ ...mutation, id: `${mutation.id}/${change.id}`, changes: [change], reason }] : [];
  });
}

function storeOutcome(mutation, { status, results, duplicates, reason }) {
  return (dispatch, getState) => {
    const { id: mutationId, stableId } = mutation;
    // Access can shrink while a transaction is in flight.
    const membership = selectMemberships(getState())?.[stableId];
    const readableResults = results.filter(
      ({ collection, record }) =>
        membership && isInScope(record, COLLECTIONS[collection].getScope(membership)),
    );
    const rejections =
      status === 'rejected'
        ? [{ ...mutation, reason }]
        : listDuplicateRejections(getState(), mutation, duplicates);
    dispatch(completeMutation({ mutationId, stableId, results: readableResults, rejections }));
  };
}

/** Sends a queued `mutation` and stores its outcome. Rejects when it has to be sent again. */
export function sendMutation(mutation) {
  return async (dispatch, getState, { auth, database }) => {
    const userId = selectUserId(getState());
    const outcome = await commitMutation({ database, mutation, userId });
    // A request without a valid sign-in is denied too, which must not roll the edit back.
    if (auth.getUserId() !== userId) {
      throw new Error(`userId ${userId} was signed out while mutation ${mutation.id} was in flight`);
    }
    if (!selectMutations(getState()).includes(mutation)) {
      return;
    }
    if (outcome.status === 'conflict') {
      dispatch(reportConflict({ mutationId: mutation.id, conflict: outcome.conflict }));
    } else {
      dispatch(storeOutcome(mutation, outcome));
    }
  };
}

/** Commits `changes` without the queue, for an action that needs a connection. Rejects if it fails. */
export function commitChanges(changes) {
  return async (dispatch, getState, { database }) => {
    const mutation = dispatch(buildMutation({ label: null, changes }));
    const outcome = await commitMutation({ database, mutation, userId: selectUserId(getState()) });
    if (outcome.status !== 'committed') {
      throw new UserFacingError(outcome.reason ?? 'Someone else has just changed this. Please try again.');
    }
    dispatch(storeOutcome(mutation, outcome));
  };
}
