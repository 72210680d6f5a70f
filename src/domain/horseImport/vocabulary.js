// Words are search keys: lower case, without accents or separators.

function indexWords(wordsByValue) {
  return new Map(
    Object.entries(wordsByValue).flatMap(([value, words]) => words.map((word) => [word, value])),
  );
}

const SEX_BY_WORD = indexWords({
  mare: [
    'mare',
    'mares',
    'filly',
    'fillyfoal',
    'broodmare',
    'female',
    'f',
    'stute',
    'merrie',
    'jument',
    'pouliche',
  ],
  stallion: [
    'stallion',
    'stallions',
    'colt',
    'coltfoal',
    'entire',
    'horse',
    'c',
    'hengst',
    'etalon',
    'entier',
  ],
  gelding: ['gelding', 'geldings', 'gelded', 'geld', 'g', 'wallach', 'ruin', 'hongre'],
});

export const STATUS_BY_WORD = indexWords({
  active: ['active', 'inwork', 'intraining', 'current'],
  forSale: ['forsale', 'sale', 'onsale'],
  sold: ['sold'],
  retired: ['retired'],
});

export const FLAG_BY_WORD = indexWords({
  yes: ['yes', 'y', 'true', 'x', '1'],
  no: ['no', 'n', 'false', '0'],
});

/**
 * Returns the sex of each word that is certain in a column of `columnWords`.
 * M is mare beside G or S but male beside F. S is Stute, a mare, beside the German H or W.
 */
export function buildSexVocabulary(columnWords) {
  const hasAny = (...words) => words.some((word) => columnWords.has(word));
  const vocabulary = new Map(SEX_BY_WORD);
  if (hasAny('g', 's') && !hasAny('f')) {
    vocabulary.set('m', 'mare');
  }
  if (!hasAny('h', 'w')) {
    vocabulary.set('s', 'stallion');
  }
  return vocabulary;
}
