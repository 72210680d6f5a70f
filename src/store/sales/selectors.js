import { createSelector } from '@reduxjs/toolkit';
import { sortEnquiries } from '../../domain/sales/enquiries';
import { isCurrentListing, sortListings } from '../../domain/sales/listings';
import { selectHorses } from '../horses/selectors';
import { selectPartitionRecords, selectRecord, selectRecords } from '../records/selectors';

export const selectListing = (state, listingId) => selectRecord(state, 'saleListings', listingId);
export const selectEnquiry = (state, enquiryId) => selectRecord(state, 'enquiries', enquiryId);

/** Returns the listings by status, published first. */
export const selectListings = createSelector([(state) => selectRecords(state, 'saleListings')], sortListings);

/** Returns the current listing of `horseId`, or else its latest sold one, or undefined. */
export function selectHorseListing(state, horseId) {
  const listings = selectListings(state).filter((listing) => listing.horseId === horseId);
  return listings.find(isCurrentListing) ?? listings[0];
}

/** Returns the unsold horses that have no current listing. */
export const selectListableHorses = createSelector([selectHorses, selectListings], (horses, listings) => {
  const listedIds = new Set(listings.filter(isCurrentListing).map(({ horseId }) => horseId));
  return horses.filter(({ id, status }) => status !== 'sold' && !listedIds.has(id));
});

export const selectListingEnquiries = createSelector(
  [(state, listingId) => selectPartitionRecords(state, 'enquiries', listingId)],
  sortEnquiries,
);

export const selectUnreadEnquiries = createSelector(
  [(state) => selectRecords(state, 'enquiries')],
  (enquiries) => sortEnquiries(enquiries.filter(({ read }) => !read)),
);

export const selectUnreadEnquiryCount = (state) => selectUnreadEnquiries(state).length;
