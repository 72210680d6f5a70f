import { UserFacingError } from '../../../../src/domain/errors';
import { enquiryFormSchema } from '../../../../src/domain/sales/enquiries';
import { storeEnquiry } from '../enquiries';
import { buildListingView } from './listingView';
import { readPublicFields } from './readSale';
import { sendMedia } from './sendMedia';
import { sendMessage, sendPage } from './sendPage';

const FORM_FIELDS = ['name', 'email', 'message'];
const MAX_ECHOED_LENGTH = 20_000;

/** The same page answers a draft, a withdrawn listing and an unknown slug. */
export function sendNotFound(context) {
  sendMessage(context, {
    status: 404,
    title: 'Page not found',
    text: 'This horse may no longer be for sale, or the link may be incomplete. Ask the seller for a new one.',
  });
}

async function sendListing(context, { status, form } = {}) {
  const { request, sale, origin, pagePath } = context;
  const publicFields = await readPublicFields(sale);
  const photoNumber = typeof request.query.photo === 'string' ? Number(request.query.photo) : null;
  const view = buildListingView({ publicFields, origin, pagePath, photoNumber, form });
  sendPage(context, { status, templateName: 'listing', view });
}

function sendListingMessage(context, message) {
  sendMessage(context, {
    ...message,
    linkPath: context.pagePath,
    linkTitle: `Back to ${context.sale.horse.name}`,
  });
}

function sendConfirmation(context) {
  sendListingMessage(context, {
    title: 'Enquiry sent',
    text: 'Thank you. The seller has your message, and will reply by email.',
    isSuccess: true,
  });
}

function sendRejection(context, error, quote) {
  const isRateLimited = error.code === 'resource-exhausted';
  if (isRateLimited) {
    context.response.set('Retry-After', String(Math.ceil(error.details.retryAfterMs / 1000)));
  }
  sendListingMessage(context, {
    status: isRateLimited ? 429 : 409,
    title: isRateLimited ? 'Please try again later' : 'Enquiries are closed',
    text: `${error.message} This message wasn’t sent:`,
    quote,
  });
}

function readFormValues(body) {
  const readText = (field) =>
    typeof body?.[field] === 'string' ? body[field].slice(0, MAX_ECHOED_LENGTH) : '';
  return Object.fromEntries(FORM_FIELDS.map((field) => [field, readText(field)]));
}

async function receiveEnquiry(context) {
  const { request, response, sale, pagePath } = context;
  const values = readFormValues(request.body);
  const { data: fields, error: formError } = enquiryFormSchema.safeParse(values);
  if (formError) {
    const errors = Object.fromEntries(formError.issues.map(({ path, message }) => [path[0], message]));
    await sendListing(context, { status: 400, form: { values, errors } });
    return;
  }
  try {
    // People never see the honeypot field. A bot that fills it gets the usual confirmation.
    if (!request.body.website) {
      await storeEnquiry({ stableId: sale.stableId, listingId: sale.listing.id, fields });
    }
    // After a redirect, reloading the confirmation does not repeat the POST.
    response.redirect(303, `${pagePath}/sent`);
  } catch (error) {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
    sendRejection(context, error, values.message);
  }
}

async function sendFile(context, [, mediaId, thumbnailSuffix]) {
  if (!(await sendMedia({ ...context, mediaId, variant: thumbnailSuffix ? 'thumbnail' : 'display' }))) {
    sendNotFound(context);
  }
}

/** `pattern` matches the path after the slug. `handleRequest` receives the request's context and that match. */
export const LISTING_ROUTES = [
  { method: 'GET', pattern: /^\/?$/, handleRequest: (context) => sendListing(context) },
  { method: 'GET', pattern: /^\/media\/([\w-]+)(\/thumbnail)?$/, handleRequest: sendFile },
  { method: 'GET', pattern: /^\/sent$/, handleRequest: sendConfirmation },
  {
    method: 'GET',
    pattern: /^\/enquiries$/,
    handleRequest: ({ response, pagePath }) => response.redirect(pagePath),
  },
  { method: 'POST', pattern: /^\/enquiries$/, handleRequest: receiveEnquiry },
];
