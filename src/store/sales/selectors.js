import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from '../records/selectors';

export const selectUnreadEnquiryCount = createSelector(
  [(state) => selectRecords(state, 'enquiries')],
  (enquiries) => enquiries.filter(({ read }) => !read).length,
);
