import { formatMediaLabel } from '../../../../src/domain/media/schema';
import {
  ANCESTOR_PATHS,
  CAPTIONED_PATHS,
  formatPathLabel,
  isSirePath,
} from '../../../../src/domain/pedigree/tree';
import { joinDetails } from '../../../../src/domain/text/format';
import { toDialString } from '../../../../src/domain/text/phoneNumbers';

function buildMediaView(media, index, pagePath) {
  const isVideo = media.kind === 'video';
  const mediaPath = `${pagePath}/media/${media.id}`;
  return {
    ...media,
    isVideo,
    isPortrait: media.height >= media.width,
    label: formatMediaLabel(media, index),
    number: index + 1,
    sourcePath: mediaPath,
    thumbnailPath: `${mediaPath}/thumbnail`,
    // Without JavaScript a thumbnail reloads the page with its photo.
    linkPath: isVideo ? `#video-${index + 1}` : `${pagePath}?photo=${index + 1}`,
  };
}

function buildAncestorView({ path, name }) {
  return {
    ancestorName: name,
    relation: formatPathLabel(path),
    generation: path.length,
    side: isSirePath(path) ? 'sire' : 'dam',
    isCaptioned: CAPTIONED_PATHS.includes(path),
  };
}

/** Returns the values of the listing template. `form` is `{ values, errors }`, each by field name. */
export function buildListingView({ publicFields, origin, pagePath, photoNumber, form }) {
  const { horseName, isSold, attributes, pedigree, shortPedigree, priceText, contactPhone } = publicFields;
  const mediaList = publicFields.mediaList.map((media, index) => buildMediaView(media, index, pagePath));
  const photos = mediaList.filter(({ isVideo }) => !isVideo);
  const selectedPhoto = photos.find(({ number }) => number === photoNumber) ?? photos[0];

  return {
    ...publicFields,
    ...form,
    origin,
    pagePath,
    title: `${horseName} ${isSold ? 'is sold' : 'for sale'} · ${publicFields.stableName}`,
    summary: joinDetails([
      ...attributes.map(({ value }) => value),
      shortPedigree,
      !isSold && `Price: ${priceText}`,
    ]),
    coverPhoto: photos[0],
    selectedPhoto,
    thumbnails:
      mediaList.length > 1
        ? mediaList.map((media) => ({ ...media, isSelected: media === selectedPhoto }))
        : [],
    videos: mediaList.filter(({ isVideo }) => isVideo),
    ancestors: pedigree ? ANCESTOR_PATHS.map((path) => buildAncestorView(pedigree[path])) : [],
    dialledNumber: contactPhone && toDialString(contactPhone),
  };
}
