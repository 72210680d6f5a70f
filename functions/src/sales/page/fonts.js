import frauncesLatin from '@fontsource/fraunces/files/fraunces-latin-600-normal.woff2';
import frauncesExtended from '@fontsource/fraunces/files/fraunces-latin-ext-600-normal.woff2';
import interLatin from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import interSemiBoldLatin from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import interExtended from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import interSemiBoldExtended from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';

// A browser downloads a subset only if the page uses a character in its range.
const UNICODE_RANGE_BY_SUBSET = {
  latin: 'U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC',
  extended: 'U+0100-0130, U+0132-0151, U+0154-024F',
};

const FACES = [
  { family: 'Fraunces', weight: 600, subsets: { latin: frauncesLatin, extended: frauncesExtended } },
  { family: 'Inter', weight: 400, subsets: { latin: interLatin, extended: interExtended } },
  { family: 'Inter', weight: 600, subsets: { latin: interSemiBoldLatin, extended: interSemiBoldExtended } },
];

export const FONTS = FACES.flatMap(({ family, weight, subsets }) =>
  Object.entries(subsets).map(([subset, base64]) => ({
    family,
    weight,
    fileName: `${family}-${weight}-${subset}.woff2`,
    unicodeRange: UNICODE_RANGE_BY_SUBSET[subset],
    base64,
  })),
);
