import { randomUUID } from 'node:crypto';
import { UserFacingError } from '../../../src/domain/errors';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/calendar';
import { readDocument, runTransaction } from '../common/documents';
import { checkRateLimit } from '../common/rateLimits';
import { readLiveRecord, writeRecord } from '../common/records';
import { renderMail } from '../mail/renderMail';
import { createNotifications, removeNotifications } from '../notifications/notifications';
import { readListingAndHorse } from './listingRecords';

const EMAIL_LIMIT = {
  maxCount: 5,
  windowMs: HOUR_MS,
  message: 'You can send up to five enquiries an hour. Your earlier ones have arrived.',
};
const LISTING_LIMIT = {
  maxCount: 100,
  windowMs: DAY_MS,
  message: 'This listing has reached its limit of 100 enquiries a day.',
};

/** Stores `fields`, which are `{ name, email, message }`, as an unread enquiry within the rate limits. */
export function storeEnquiry({ stableId, listingId, fields }) {
  return runTransaction(async (transaction) => {
    const listing = await readLiveRecord(
      { stableId, collection: 'saleListings', id: listingId },
      transaction,
    );
    if (listing?.status !== 'published') {
      throw new UserFacingError('This horse is no longer for sale.');
    }
    const recordEmailUse = await checkRateLimit(transaction, {
      ...EMAIL_LIMIT,
      key: `enquiries/email/${fields.email}`,
    });
    const recordListingUse = await checkRateLimit(transaction, {
      ...LISTING_LIMIT,
      key: `enquiries/listing/${stableId}/${listingId}`,
    });
    recordEmailUse();
    recordListingUse();
    writeRecord(transaction, {
      stableId,
      collection: 'enquiries',
      id: randomUUID(),
      previousRecord: null,
      changedFields: { ...fields, listingId, read: false, createdAt: Date.now() },
    });
  });
}

function buildEnquiryMail({ enquiry, horseName, stableName, publicBaseUrl }) {
  return {
    replyTo: { name: enquiry.name, address: enquiry.email },
    // A mail client shows a repeated delivery of one Message-ID once.
    messageId: `<${enquiry.id}@${new URL(publicBaseUrl).hostname}>`,
    subject: `Enquiry about ${horseName} from ${enquiry.name}`,
    ...renderMail({
      heading: `New enquiry about ${horseName}`,
      paragraphs: [`${enquiry.name} (${enquiry.email}) wrote from the sales page:`],
      quote: enquiry.message,
      footer: `Reply to this email to answer. You received it because you manage ${stableName} on Forelock.`,
    }),
  };
}

async function sendEnquiryNotifications({
  stableId,
  enquiryId,
  mailTransport,
  pushTransport,
  publicBaseUrl,
}) {
  const stable = await readDocument(`stables/${stableId}`);
  const enquiry = await readLiveRecord({ stableId, collection: 'enquiries', id: enquiryId });
  if (!stable || !enquiry) {
    return;
  }
  const { horse } = await readListingAndHorse({ stableId, listingId: enquiry.listingId });
  const horseName = horse?.name ?? 'a horse';
  await createNotifications({
    pushTransport,
    stableId,
    type: 'enquiry',
    recordId: enquiryId,
    recipientIds: [stable.ownerId],
    title: `${enquiry.name} asked about ${horseName}`,
    body: enquiry.message,
  });
  const owner = await readDocument(`users/${stable.ownerId}`);
  if (owner) {
    await mailTransport.sendMail({
      to: owner.email,
      ...buildEnquiryMail({ enquiry, horseName, stableName: stable.name, publicBaseUrl }),
    });
  }
}

/** Runs after the enquiry is stored, so the buyer never waits for SMTP and a failed mail is retried. */
export async function handleEnquiryWrite({ stableId, record, previousRecord }, dependencies) {
  if (record.deleted) {
    await removeNotifications({ stableId, type: 'enquiry', recordId: record.id });
  } else if (!previousRecord && !record.read) {
    await sendEnquiryNotifications({ stableId, enquiryId: record.id, ...dependencies });
  }
}
