import { getListingScope } from '../../domain/media/scopes';
import { buildCreate, buildDelete, buildUpdate, markOptional } from '../../domain/records/changes';
import { buildCollectionQuery } from '../../domain/records/queries';
import { selectHorseName } from '../horses/selectors';
import { saveEditWithMedia } from '../media/thunks';
import { saveEdit } from '../mutations/thunks';
import { fetchRecords } from '../records/thunks';
import { selectStableId } from '../session/selectors';
import { callForOpenStable } from '../stables/thunks';
import { selectEnquiry } from './selectors';

function formatLabel(state, verb, horseId) {
  return `${verb} the listing for ${selectHorseName(state, horseId)}`;
}

/** Saves `fields` over `baseRecord`, or as a new draft for `horseId`. Returns the listing's id. */
export function saveListing({ horseId, baseRecord, fields: { mediaDrafts, ...fields } }) {
  return (dispatch, getState, { createId }) => {
    const change = baseRecord
      ? buildUpdate('saleListings', baseRecord, fields)
      : buildCreate('saleListings', createId(), { ...fields, horseId, createdAt: Date.now() });
    dispatch(
      saveEditWithMedia({
        label: formatLabel(getState(), baseRecord ? 'Edit' : 'Add', horseId),
        changes: [change],
        drafts: mediaDrafts,
        scope: getListingScope(change.id),
      }),
    );
    return change.id;
  };
}

export function deleteListing(listing) {
  return (dispatch, getState) => {
    const label = formatLabel(getState(), 'Delete', listing.horseId);
    dispatch(saveEdit({ label, changes: [buildDelete('saleListings', listing)] }));
  };
}

/** Reads the listing again afterwards, because a listener that is reconnecting can lag by half a minute. */
function changeStatus(functionName, parameters) {
  return async (dispatch, getState) => {
    const result = await dispatch(callForOpenStable(functionName, parameters));
    const filter = ['id', '==', parameters.listingId];
    const query = buildCollectionQuery({
      stableId: selectStableId(getState()),
      collection: 'saleListings',
      filter,
    });
    // The status has changed even if this read fails.
    await dispatch(fetchRecords('saleListings', query)).catch(() => {});
    return result;
  };
}

/** Resolves to `{ url }`. */
export const publishListing = (listingId, isBreedingOnlyConfirmed) =>
  changeStatus('publishListing', { listingId, isBreedingOnlyConfirmed });
export const withdrawListing = (listingId) => changeStatus('withdrawListing', { listingId });
export const markListingSold = (listingId) => changeStatus('markListingSold', { listingId });

export function setEnquiryRead(enquiryId, read) {
  return (dispatch, getState) => {
    const enquiry = selectEnquiry(getState(), enquiryId);
    const label = `Mark the enquiry from ${enquiry.name} ${read ? 'read' : 'unread'}`;
    dispatch(saveEdit({ label, changes: [markOptional(buildUpdate('enquiries', enquiry, { read }))] }));
  };
}

export function deleteEnquiry(enquiry) {
  return saveEdit({
    label: `Delete the enquiry from ${enquiry.name}`,
    changes: [buildDelete('enquiries', enquiry)],
  });
}
