import { getAge, getBirthYear } from '../horses/age';
import { formatHands } from '../horses/height';
import { formatSex, formatShortPedigree } from '../horses/summary';
import { ANCESTOR_PATHS } from '../pedigree/tree';
import { formatCount } from '../text/format';
import { formatPrice } from './price';

function formatLongAge({ yearCount, monthCount }) {
  if (yearCount > 0) {
    return formatCount(yearCount, 'year');
  }
  return monthCount > 0 ? formatCount(monthCount, 'month') : 'Foal';
}

function listAttributes({ listing, horse, today }) {
  const age = getAge(horse, today);
  const heightCm = listing.showHeight && horse.heightCm;
  return [
    { label: `Born ${getBirthYear(horse)}`, value: age && formatLongAge(age) },
    { label: 'Sex', value: formatSex(horse, today) },
    { label: `Height ${heightCm} cm`, value: heightCm && formatHands(heightCm) },
    { label: 'Breed', value: horse.breed },
    { label: 'Colour', value: listing.showColour && horse.colour },
    { label: 'Location', value: listing.location },
  ].filter(({ value }) => value);
}

/** Returns the names of `pedigree` without its links, or null if it has none. */
function toPublicPedigree(pedigree) {
  const ancestors = ANCESTOR_PATHS.map((path) => ({ path, name: pedigree[path].name }));
  return ancestors.some(({ name }) => name)
    ? Object.fromEntries(ancestors.map((ancestor) => [ancestor.path, ancestor]))
    : null;
}

/**
 * Returns all the text that a buyer may see of `listing`. The sales page and the app's preview render
 * nothing else, so a field is private unless it is named here.
 */
export function buildPublicListing({ listing, horse, pedigree, stableName, today }) {
  const isSold = listing.status === 'sold';
  const isPricePublic = !isSold && !listing.priceOnRequest && listing.price !== null;
  const publicPedigree = listing.showPedigree ? toPublicPedigree(pedigree) : null;
  return {
    stableName,
    horseName: horse.name,
    isSold,
    priceText: isPricePublic ? formatPrice(listing.price, listing.currency) : 'On request',
    attributes: listAttributes({ listing, horse, today }),
    description: listing.description,
    pedigree: publicPedigree,
    shortPedigree:
      publicPedigree && formatShortPedigree({ sireName: pedigree.s.name, damsireName: pedigree.ds.name }),
    registrations: listing.showRegistrations ? horse.registrationNumbers : [],
    contactPhone: isSold ? null : listing.contactPhone,
  };
}
