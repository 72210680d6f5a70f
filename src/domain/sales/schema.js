import { z } from 'zod';
import {
  flagSchema,
  idSchema,
  instantSchema,
  makeEnum,
  makeList,
  makeOptional,
  optionalTextSchema,
} from '../records/fieldSchemas';

export const LISTING_STATUS_LABELS = {
  published: 'Published',
  draft: 'Draft',
  sold: 'Sold',
  withdrawn: 'Withdrawn',
};

export const saleListingSchema = z.object({
  horseId: idSchema,
  // In minor units of `currency`.
  price: makeOptional(z.int()),
  currency: z.string().regex(/^[A-Z]{3}$/),
  priceOnRequest: flagSchema,
  description: z.string().default(''),
  mediaIds: makeList(idSchema),
  showPedigree: z.boolean().default(true),
  showHeight: z.boolean().default(true),
  showColour: z.boolean().default(true),
  showRegistrations: flagSchema,
  location: optionalTextSchema,
  contactPhone: optionalTextSchema,
  status: makeEnum(LISTING_STATUS_LABELS).default('draft'),
  publicSlug: optionalTextSchema,
  publicUrl: optionalTextSchema,
  publishedAt: makeOptional(instantSchema),
  createdAt: instantSchema,
});

export const enquirySchema = z.object({
  listingId: idSchema,
  name: z.string(),
  email: z.string(),
  message: z.string(),
  createdAt: instantSchema,
  read: flagSchema,
});
