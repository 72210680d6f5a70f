import { getHorseScope } from '../../src/domain/media/scopes';
import { copyAncestorNames } from '../../src/domain/pedigree/edits';
import { foldText } from '../../src/domain/text/search';
import { getYear } from '../../src/domain/time/calendar';
import { seedRecords } from './emulatorAdmin';
import { seedNotes, seedTack } from './horseProfiles';
import { seedPhoto } from './photos';

// Name, sex, age in years, colour, breed, height in cm, sire, dam, damsire. A horse's id is its lower-case name.
const HORSE_ROWS = [
  ['Bella', 'mare', 12, 'Bay', 'KWPN', 168, 'Cardento', 'Odette', 'Voltaire'],
  ['Casimir', 'gelding', 9, 'Grey', 'Holsteiner', 170, 'Clarimo', 'Wanda', 'Contender'],
  ['Duchess', 'mare', 14, 'Black', 'Oldenburg', 166, 'Sandro Hit', 'Donna Clara', 'Donnerhall'],
  ['Ember', 'mare', 6, 'Chestnut', 'BWP', 165, 'Emerald', 'Fenna', 'Darco'],
  ['Finnegan', 'gelding', 18, 'Dun', 'Connemara', 147, null, null, null],
  ['Gatsby', 'stallion', 7, 'Buckskin', 'Irish Sport Horse', 169, 'Goldfever', 'Ardmore Lass', 'Cruising'],
  ['Harlow', 'gelding', 8, 'Dun', 'Irish Sport Horse', 163, 'Harlequin', 'Kilkenny Rose', 'Clover Hill'],
  ['Hazel', 'mare', 10, 'Palomino', 'Irish Draught', 164, null, null, null],
  ['Isolde', 'mare', 9, 'Chestnut', 'Hanoverian', 167, 'Fürstenball', 'Walküre', 'Weltmeyer'],
  ['Juniper', 'mare', 2, 'Chestnut', 'KWPN', null, 'Emerald', 'Bella', 'Cardento'],
  ['Kestrel', 'gelding', 11, 'Bay', 'Thoroughbred', 165, 'Kayf Tara', 'Windhover', 'Presenting'],
  ['Lorenzo', 'stallion', 13, 'Grey', 'Lusitano', 162, 'Rubi', 'Safira', 'Xaquiro'],
  ['Monty', 'gelding', 24, 'Black', 'Welsh Cob', 150, null, null, null],
  ['Zoë', 'mare', 5, 'Bay', 'Selle Français', 160, 'Émir du Val', 'Ondine', 'Kannan'],
];

const ANCESTOR_NAMES_BY_ID = {
  bella: {
    ss: 'Capitol I',
    sd: 'B-Estelle',
    dd: 'Karina',
    sss: 'Capitano',
    ssd: 'Folia',
    sds: 'Lord',
    sdd: 'Rosa',
    dss: 'Furioso II',
    dsd: 'Gogo Moeve',
    dds: 'Lord',
  },
  casimir: {
    ss: 'Clearway',
    sd: 'Korea',
    dd: 'Nordica',
    sss: 'Capitol I',
    ssd: 'Wodka II',
    sds: 'Caletto II',
    sdd: 'Valeska',
    dss: 'Calypso II',
    dsd: 'Gofine',
    dds: 'Landgraf I',
    ddd: 'Elbe',
  },
};

// Every other horse has one photo. A photo's id is the horse's id and its index, as in "bella-0".
const PHOTO_COUNT_BY_ID = { bella: 3, casimir: 4, finnegan: 0 };

const EXTRA_FIELDS_BY_ID = {
  bella: {
    breedingOnly: true,
    registrationNumbers: [
      { body: 'UELN', number: '528003201504417' },
      { body: 'FEI', number: '106KX42' },
    ],
  },
  casimir: { status: 'forSale', registrationNumbers: [{ body: 'UELN', number: 'DE421000318418' }] },
  ember: { tags: ['Young horse'] },
  finnegan: { tags: ['School horse', 'Livery'] },
  gatsby: { tags: ['Showjumper'] },
  harlow: { status: 'sold' },
  juniper: { damId: 'bella', tags: ['Young horse'] },
  kestrel: { tags: ['Eventer', 'Livery'] },
  lorenzo: { tags: ['Dressage'] },
  monty: { status: 'retired' },
};

function buildHorseFields(
  [name, sex, age, colour, breed, heightCm, sireName, damName, damsireName],
  index,
  today,
) {
  const id = foldText(name);
  const birthYear = getYear(today) - age;
  return {
    id,
    name,
    sex,
    colour,
    breed,
    heightCm,
    sireName,
    damName,
    damsireName,
    ...(sireName ? { dateOfBirth: `${birthYear}-0${4 + (index % 3)}-${14 + index}` } : { birthYear }),
    stallName: `${index < 8 ? 'A' : 'B'}${(index % 8) + 1}`,
    microchip: String(528210004512377 + index * 1013),
    ancestorNames: ANCESTOR_NAMES_BY_ID[id],
    photoIds: Array.from({ length: PHOTO_COUNT_BY_ID[id] ?? 1 }, (_, photoIndex) => `${id}-${photoIndex}`),
    ...EXTRA_FIELDS_BY_ID[id],
  };
}

function seedHorsePhotos({ stableId, accounts }, { id: horseId, colour, photoIds }) {
  const uploadTarget = { stableId, scope: getHorseScope(horseId), authorId: accounts.owner.id };
  return Promise.all(photoIds.map((id, poseIndex) => seedPhoto({ ...uploadTarget, id, colour, poseIndex })));
}

export async function seedHorses(demo) {
  const horses = HORSE_ROWS.map((row, index) => buildHorseFields(row, index, demo.today));
  const getHorse = (horseId) => horses.find(({ id }) => id === horseId);
  await seedRecords(
    demo.stableId,
    'horses',
    horses.map((horse) => ({ ...horse, ...copyAncestorNames(horse, getHorse) })),
  );
  await Promise.all([
    ...horses.map((horse) => seedHorsePhotos(demo, horse)),
    seedTack(demo),
    seedNotes(demo),
  ]);
}
