import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { idSchema } from '../../../src/domain/records/fieldSchemas';
import { isOwner } from '../../../src/domain/team/roles';
import { defineCallable } from '../common/callable';
import { defineRecordTrigger } from '../common/recordTrigger';
import { handleEnquiryWrite } from './enquiries';
import { handleListingWrite } from './listingCleanup';
import { markListingSold, publishListing, withdrawListing } from './listingStatus';
import { serveSalesPage } from './page/serveSalesPage';

const listingLocationSchema = z.object({ stableId: idSchema, listingId: idSchema });
const publishSchema = listingLocationSchema.extend({ isBreedingOnlyConfirmed: z.boolean().nullish() });

export function createSalesFunctions({ mailTransport, pushTransport, objectStorage, ...dependencies }) {
  const publicBaseUrl = dependencies.publicBaseUrl?.replace(/\/$/, '');
  return {
    publishListing: defineCallable({ schema: publishSchema, isAllowed: isOwner }, (parameters, caller) =>
      publishListing(parameters, caller, publicBaseUrl),
    ),
    withdrawListing: defineCallable({ schema: listingLocationSchema, isAllowed: isOwner }, withdrawListing),
    markListingSold: defineCallable({ schema: listingLocationSchema, isAllowed: isOwner }, markListingSold),
    serveSalesPage: onRequest({ invoker: 'public' }, (request, response) =>
      serveSalesPage({ request, response, objectStorage, publicBaseUrl }),
    ),
    handleListingWrite: defineRecordTrigger({ collection: 'saleListings' }, (write) =>
      handleListingWrite(write, objectStorage),
    ),
    handleEnquiryWrite: defineRecordTrigger({ collection: 'enquiries' }, (write) =>
      handleEnquiryWrite(write, { mailTransport, pushTransport, publicBaseUrl }),
    ),
  };
}
