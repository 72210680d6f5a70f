import { buildPedigree, PATHS_BY_GENERATION } from '../../../../src/domain/pedigree/tree';
import { PUBLIC_STATUSES } from '../../../../src/domain/sales/listings';
import { buildPublicListing } from '../../../../src/domain/sales/publicListing';
import { getToday } from '../../../../src/domain/time/calendar';
import { isTimeZone } from '../../../../src/domain/time/timeZones';
import { readDocument } from '../../common/documents';
import { readLiveRecord } from '../../common/records';
import { getSlugPath, readListingAndHorse, readPublicMedia } from '../listingRecords';

const SLUG_PATTERN = /^[a-z0-9-]{1,80}$/;

/** Returns `{ stableId, listing, horse }` for a `slug` whose listing is public, and otherwise null. */
export async function readSale(slug) {
  const location = SLUG_PATTERN.test(slug) && (await readDocument(getSlugPath(slug)));
  if (!location) {
    return null;
  }
  const { listing, horse } = await readListingAndHorse(location);
  return horse && PUBLIC_STATUSES.includes(listing.status)
    ? { stableId: location.stableId, listing, horse }
    : null;
}

async function readPedigree({ stableId, horse }) {
  const ancestors = [];
  let generation = [horse];
  for (let index = 0; index < PATHS_BY_GENERATION.length; index += 1) {
    const parentIds = generation.flatMap(({ sireId, damId }) => [sireId, damId]).filter(Boolean);
    const parents = await Promise.all(
      parentIds.map((id) => readLiveRecord({ stableId, collection: 'horses', id })),
    );
    generation = parents.filter(Boolean);
    ancestors.push(...generation);
  }
  return buildPedigree(horse, (horseId) => ancestors.find(({ id }) => id === horseId));
}

/** Returns the public fields of `sale`. The templates never receive its records. */
export async function readPublicFields(sale) {
  const [stable, pedigree, mediaList] = await Promise.all([
    readDocument(`stables/${sale.stableId}`),
    readPedigree(sale),
    readPublicMedia(sale),
  ]);
  const today = getToday(isTimeZone(stable.timeZone) ? stable.timeZone : 'UTC');
  return {
    ...buildPublicListing({ ...sale, pedigree, stableName: stable.name, today }),
    mediaList: mediaList.map(({ id, kind, width, height }) => ({ id, kind, width, height })),
  };
}
