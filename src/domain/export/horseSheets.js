import {
  BREEDING_EVENT_LABELS,
  BREEDING_METHOD_LABELS,
  CYCLE_STATUS_LABELS,
  EMBRYO_STATUS_LABELS,
} from '../breeding/schema';
import { HORSE_STATUS_LABELS, SEX_LABELS } from '../horses/schema';
import { FEED_KIND_LABELS, FEED_SLOT_LABELS, FEED_UNIT_LABELS } from '../nutrition/schema';
import { ANCESTOR_PATHS, formatPathLabel, getStoredName } from '../pedigree/tree';
import { TACK_TYPE_LABELS } from '../tack/schema';
import {
  defineColumn,
  defineInstantColumn,
  defineLabelColumn,
  defineParentColumn,
  defineReferenceColumn,
  HORSE_COLUMN,
} from './columns';

const MARE_COLUMN = defineReferenceColumn('Mare', 'mareId', 'horses');

const RATION_COLUMNS = [
  HORSE_COLUMN,
  defineLabelColumn('Feed time', 'slot', FEED_SLOT_LABELS),
  defineColumn('Product', 'product'),
  defineColumn('Amount', 'amount'),
  defineLabelColumn('Unit', 'unit', FEED_UNIT_LABELS),
  defineLabelColumn('Kind', 'kind', FEED_KIND_LABELS),
  defineColumn('Medication', 'isMedication'),
];

export const HORSE_SHEETS = [
  {
    // The importer knows every one of these headings.
    name: 'Horses',
    collection: 'horses',
    columns: [
      defineColumn('Name', 'name'),
      defineLabelColumn('Sex', 'sex', SEX_LABELS),
      defineLabelColumn('Status', 'status', HORSE_STATUS_LABELS),
      defineColumn('Date of birth', 'dateOfBirth'),
      defineColumn('Year of birth', 'birthYear'),
      defineColumn('Breed', 'breed'),
      defineColumn('Colour', 'colour'),
      defineColumn('Height (cm)', 'heightCm'),
      defineColumn('Stall', 'stallName'),
      defineColumn('Microchip', 'microchip'),
      [
        'Registrations',
        (horse) => horse.registrationNumbers.map(({ body, number }) => `${body}: ${number}`).join('\n'),
      ],
      defineColumn('Breeding only', 'breedingOnly'),
      ['Tags', (horse) => horse.tags.join(', ')],
      ...ANCESTOR_PATHS.map((path) => [formatPathLabel(path), (horse) => getStoredName(horse, path)]),
    ],
  },
  {
    name: 'Tack',
    collection: 'tackItems',
    columns: [
      HORSE_COLUMN,
      defineLabelColumn('Type', 'type', TACK_TYPE_LABELS),
      defineColumn('Description', 'description'),
      defineColumn('Size', 'size'),
    ],
  },
  {
    name: 'Notes',
    collection: 'notes',
    columns: [
      HORSE_COLUMN,
      defineInstantColumn('Written', 'createdAt'),
      defineReferenceColumn('Author', 'authorId', 'members'),
      defineColumn('Pinned', 'pinned'),
      defineColumn('Alert', 'isAlert'),
      defineColumn('Note', 'text'),
    ],
  },
  {
    name: 'Feed plans',
    collection: 'feedPlanItems',
    columns: [
      ...RATION_COLUMNS,
      defineColumn('First day', 'startDate'),
      defineColumn('Last day', 'endDate'),
      defineColumn('Instructions', 'instructions'),
    ],
  },
  {
    name: 'Feed log',
    collection: 'feedLogs',
    orderField: 'givenAt',
    columns: [
      defineColumn('Date', 'date'),
      ...RATION_COLUMNS,
      defineReferenceColumn('Given by', 'givenBy', 'members'),
      defineInstantColumn('Given', 'givenAt'),
    ],
  },
  {
    name: 'Breeding cycles',
    collection: 'breedingCycles',
    columns: [
      MARE_COLUMN,
      defineColumn('Started', 'startDate'),
      defineParentColumn('Stallion', 'stallionId', 'stallionName'),
      defineLabelColumn('Method', 'method', BREEDING_METHOD_LABELS),
      defineReferenceColumn('Embryo', 'sourceEmbryoId', 'embryos'),
      defineLabelColumn('Status', 'status', CYCLE_STATUS_LABELS),
    ],
  },
  {
    name: 'Breeding events',
    collection: 'breedingEvents',
    columns: [
      MARE_COLUMN,
      defineColumn('Date', 'date'),
      defineLabelColumn('Event', 'type', BREEDING_EVENT_LABELS),
      ['Cycle started', (event, { getRecord }) => getRecord('breedingCycles', event.cycleId)?.startDate],
      defineColumn('Notes', 'notes'),
    ],
  },
  {
    name: 'Embryos',
    collection: 'embryos',
    columns: [
      defineColumn('Label', 'label'),
      defineParentColumn('Donor', 'donorMareId', 'donorMareName'),
      defineParentColumn('Sire', 'sireId', 'sireName'),
      defineColumn('Age in days', 'ageDays'),
      defineLabelColumn('Status', 'status', EMBRYO_STATUS_LABELS),
      defineReferenceColumn('Recipient', 'recipientMareId', 'horses'),
    ],
  },
];
