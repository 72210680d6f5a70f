import { buildItemChanges, buildPlanCopyChanges } from '../../domain/nutrition/planChanges';
import { getFeedLogId } from '../../domain/nutrition/schema';
import { buildCreate, buildDelete, markOptional } from '../../domain/records/changes';
import { selectHorseName } from '../horses/selectors';
import { saveEdit, saveEdits } from '../mutations/thunks';
import { selectUserId } from '../session/selectors';
import { selectFeedItems, selectFeedLog } from './selectors';

/** Records each of `items` as given on `date`, in its own mutation. An item that has a log is left alone. */
export function createFeedLogs({ items, date }) {
  return (dispatch, getState) => {
    const state = getState();
    const logFields = { date, givenBy: selectUserId(state), givenAt: Date.now() };
    const edits = items
      .filter((item) => !selectFeedLog(state, getFeedLogId(item.id, date), item.horseId))
      .map((item) => ({
        label: `Give ${item.product} to ${selectHorseName(state, item.horseId)}`,
        changes: [
          buildCreate('feedLogs', getFeedLogId(item.id, date), {
            ...item,
            ...logFields,
            feedPlanItemId: item.id,
          }),
        ],
      }));
    dispatch(saveEdits(edits));
  };
}

/** Deletes the user's own `log`. The delete is optional because the server's log can be someone else's. */
export function deleteFeedLog(log) {
  return (dispatch, getState) => {
    if (log.givenBy === selectUserId(getState())) {
      const label = `Undo ${log.product} for ${selectHorseName(getState(), log.horseId)}`;
      dispatch(saveEdit({ label, changes: [markOptional(buildDelete('feedLogs', log))] }));
    }
  };
}

/** Saves the output of `feedItemFormSchema`, with one mutation per horse. */
export function saveFeedItem({ baseRecord, fields: { horseIds, slots, ...fields } }) {
  return (dispatch, getState, { createId }) => {
    const edits = horseIds.map((horseId) => ({
      label: `${baseRecord ? 'Edit' : 'Add'} ${fields.product} for ${selectHorseName(getState(), horseId)}`,
      changes: buildItemChanges({ baseRecord, horseId, slots, fields, createId }),
    }));
    dispatch(saveEdits(edits));
  };
}

export function deleteFeedItem(item) {
  return saveEdit({ label: `Remove ${item.product}`, changes: [buildDelete('feedPlanItems', item)] });
}

export function copyFeedPlan({ sourceHorseId, horseIds, startDate, isReplacing }) {
  return (dispatch, getState, { createId }) => {
    const state = getState();
    const options = { sourceItems: selectFeedItems(state, sourceHorseId), startDate, isReplacing, createId };
    const edits = horseIds.map((horseId) => ({
      label: `Copy a feeding plan to ${selectHorseName(state, horseId)}`,
      changes: buildPlanCopyChanges({ ...options, horseId, targetItems: selectFeedItems(state, horseId) }),
    }));
    dispatch(saveEdits(edits));
  };
}
