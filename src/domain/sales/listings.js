import { formatCount, joinDetails, joinNames } from '../text/format';
import { foldText } from '../text/search';
import { countDaysBetween, toCalendarDate } from '../time/calendar';
import { formatPrice } from './price';
import { LISTING_STATUS_LABELS } from './schema';

const LISTING_STATUSES = Object.keys(LISTING_STATUS_LABELS);
const MAX_SLUG_NAME_LENGTH = 40;

export const PUBLIC_STATUSES = ['published', 'sold'];
export const REQUIREMENT_LABELS = { photo: 'An uploaded photo', price: 'A price, or “on request”' };

export function isUploadedPhoto(media) {
  return media?.kind === 'photo' && media.uploadState === 'uploaded';
}

/** Returns the keys of REQUIREMENT_LABELS that `listing`, which shows `mediaList`, needs to be published. */
export function listMissingRequirements(listing, mediaList) {
  const hasPrice = listing.price !== null || listing.priceOnRequest;
  return [!mediaList.some(isUploadedPhoto) && 'photo', !hasPrice && 'price'].filter(Boolean);
}

/** Orders `listings` by status, published first, and then newest first. */
export function sortListings(listings) {
  const getRank = ({ status }) => LISTING_STATUSES.indexOf(status);
  return [...listings].sort(
    (first, second) => getRank(first) - getRank(second) || second.createdAt - first.createdAt,
  );
}

/** A sold listing is history, and does not keep its horse from being listed again. */
export function isCurrentListing(listing) {
  return listing.status !== 'sold';
}

/** Returns the status of a horse that had `horseStatus` when its listing took `listingStatus`. */
export function getHorseStatus(listingStatus, horseStatus) {
  if (listingStatus === 'withdrawn') {
    return horseStatus === 'forSale' ? 'active' : horseStatus;
  }
  return listingStatus === 'sold' ? 'sold' : 'forSale';
}

export function buildSlug(horseName, randomPart) {
  const words = foldText(horseName)
    .replace(/['’]/g, '')
    .slice(0, MAX_SLUG_NAME_LENGTH)
    .match(/[a-z0-9]+/g);
  return [...(words ?? ['horse']), randomPart].join('-');
}

/** Returns the price as the owner sees it, including one that buyers must ask for, or null. */
export function formatListingPrice({ price, currency, priceOnRequest }) {
  if (price === null) {
    return priceOnRequest ? 'Price on request' : null;
  }
  return `${formatPrice(price, currency)}${priceOnRequest ? ' (on request)' : ''}`;
}

function formatListedDays(publishedAt, { today, timeZone }) {
  const dayCount = countDaysBetween(toCalendarDate(publishedAt, timeZone), today);
  return dayCount > 0 ? `listed ${formatCount(dayCount, 'day')}` : 'listed today';
}

/** Returns "€48,000 · listed 12 days", "£22,500 · 4 enquiries" or "Needs a price to publish". */
export function formatListingSummary({ listing, mediaList, enquiryCount, today, timeZone }) {
  const priceText = formatListingPrice(listing);
  if (listing.status === 'published') {
    return joinDetails([
      priceText,
      listing.publishedAt && formatListedDays(listing.publishedAt, { today, timeZone }),
    ]);
  }
  if (listing.status !== 'draft') {
    return joinDetails([priceText, enquiryCount > 0 && formatCount(enquiryCount, 'enquiry', 'enquiries')]);
  }
  const missingNames = listMissingRequirements(listing, mediaList).map((requirement) => `a ${requirement}`);
  return missingNames.length > 0
    ? `Needs ${joinNames(missingNames)} to publish`
    : joinDetails([priceText, 'ready to publish']);
}
