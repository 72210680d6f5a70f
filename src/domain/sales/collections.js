import { getManagerScope } from '../records/scopes';
import { enquirySchema, saleListingSchema } from './schema';

export const saleListings = {
  schema: saleListingSchema,
  getScope: getManagerScope,
  tombstoneFields: ['horseId'],
  getTitle: () => 'this listing',
};

export const enquiries = {
  schema: enquirySchema,
  getScope: getManagerScope,
  tombstoneFields: ['listingId'],
  partitionField: 'listingId',
  getTitle: (enquiry) => `the enquiry from ${enquiry.name}`,
};
