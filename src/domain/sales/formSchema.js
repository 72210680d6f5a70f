import { z } from 'zod';
import { makeOptionalTextInput, makeTextInput, phoneInputSchema } from '../forms/inputSchemas';
import { mediaDraftsSchema } from '../media/schema';
import { listMissingRequirements } from './listings';
import { parsePrice, toPriceText } from './price';

export const MAX_LISTING_MEDIA_COUNT = 50;
export const MEDIA_LIMIT_MESSAGE = `A listing can have up to ${MAX_LISTING_MEDIA_COUNT} photos and videos.`;

const ISSUE_BY_REQUIREMENT = {
  photo: {
    path: ['mediaIds'],
    message: 'A published listing needs an uploaded photo. Keep one, or withdraw it first.',
  },
  price: { path: ['price'], message: 'A published listing needs a price, or “Price on request”.' },
};

function parsePriceField(fields, context) {
  const { value = null, error } = fields.price === '' ? {} : parsePrice(fields.price, fields.currency);
  if (error) {
    context.addIssue({ code: 'custom', path: ['price'], message: error });
  }
  return { ...fields, price: value };
}

/** Returns the schema of Listing Edit. `getMedia(id)` returns a saved media record. */
export function createListingFormSchema({ isPublished, getMedia }) {
  function checkRequirements(fields, context) {
    const requirements = isPublished
      ? listMissingRequirements(
          fields,
          fields.mediaIds.map((id) => getMedia(id)),
        )
      : [];
    requirements.forEach((requirement) =>
      context.addIssue({ code: 'custom', ...ISSUE_BY_REQUIREMENT[requirement] }),
    );
  }

  return z
    .object({
      price: makeTextInput(40),
      currency: z.string(),
      priceOnRequest: z.boolean(),
      description: makeTextInput(8000),
      mediaIds: z.array(z.string()).max(MAX_LISTING_MEDIA_COUNT, MEDIA_LIMIT_MESSAGE),
      mediaDrafts: mediaDraftsSchema,
      showPedigree: z.boolean(),
      showHeight: z.boolean(),
      showColour: z.boolean(),
      showRegistrations: z.boolean(),
      location: makeOptionalTextInput(120),
      contactPhone: phoneInputSchema,
    })
    .transform(parsePriceField)
    .superRefine(checkRequirements);
}

/** `listing` has at least its `currency` and `mediaIds`. */
export function toListingFormValues(listing) {
  return {
    price: Number.isInteger(listing.price) ? toPriceText(listing.price, listing.currency) : '',
    currency: listing.currency,
    priceOnRequest: listing.priceOnRequest ?? false,
    description: listing.description ?? '',
    mediaIds: listing.mediaIds,
    mediaDrafts: [],
    showPedigree: listing.showPedigree ?? true,
    showHeight: listing.showHeight ?? true,
    showColour: listing.showColour ?? true,
    showRegistrations: listing.showRegistrations ?? false,
    location: listing.location ?? '',
    contactPhone: listing.contactPhone ?? '',
  };
}
