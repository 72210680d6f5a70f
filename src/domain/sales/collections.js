import { getOwnerScope } from '../records/scopes';
import { formatCount } from '../text/format';
import { formatPrice } from './price';
import { enquirySchema, LISTING_STATUS_LABELS, saleListingSchema } from './schema';

export const saleListings = {
  schema: saleListingSchema,
  getScope: getOwnerScope,
  tombstoneFields: ['horseId'],
  getTitle: () => 'this listing',
  displayFields: {
    status: { label: 'Status', valueLabels: LISTING_STATUS_LABELS },
    price: { label: 'Price', formatValue: (price, listing) => formatPrice(price, listing.currency) },
    currency: { label: 'Currency' },
    priceOnRequest: { label: 'Price on request' },
    description: { label: 'Description' },
    mediaIds: { label: 'Photos and videos', formatValue: (mediaIds) => formatCount(mediaIds.length, 'item') },
    showPedigree: { label: 'Public pedigree' },
    showHeight: { label: 'Public height' },
    showColour: { label: 'Public colour' },
    showRegistrations: { label: 'Public registrations' },
    location: { label: 'Location' },
    contactPhone: { label: 'Phone' },
  },
};

export const enquiries = {
  schema: enquirySchema,
  getScope: getOwnerScope,
  tombstoneFields: ['listingId'],
  partitionField: 'listingId',
  getTitle: (enquiry) => `the enquiry from ${enquiry.name}`,
  displayFields: { read: { label: 'Read' } },
};
