import { getSharedHorseScope } from '../records/scopes';
import { formatCount } from '../text/format';
import { formatHeight } from './height';
import { formatMicrochip } from './microchip';
import { getDependentHorseFields, HORSE_STATUS_LABELS, horseSchema, SEX_LABELS } from './schema';

export const horses = {
  schema: horseSchema,
  getScope: (membership) => getSharedHorseScope(membership, ['id']),
  tombstoneFields: ['name'],
  getDependentFields: getDependentHorseFields,
  getTitle: (horse) => horse.name,
  displayFields: {
    name: { label: 'Name' },
    sex: { label: 'Sex', valueLabels: SEX_LABELS },
    status: { label: 'Status', valueLabels: HORSE_STATUS_LABELS },
    breedingOnly: { label: 'Breeding only' },
    dateOfBirth: { label: 'Date of birth' },
    birthYear: { label: 'Year of birth' },
    breed: { label: 'Breed' },
    colour: { label: 'Colour' },
    heightCm: { label: 'Height', formatValue: formatHeight },
    stallName: { label: 'Stall' },
    microchip: { label: 'Microchip', formatValue: formatMicrochip },
    registrationNumbers: {
      label: 'Registrations',
      formatValue: (registrations) => registrations.map(({ body, number }) => `${body} ${number}`).join(', '),
    },
    sireName: { label: 'Sire' },
    damName: { label: 'Dam' },
    damsireName: { label: 'Damsire' },
    ancestorNames: { label: 'Ancestors', formatValue: (names) => Object.values(names).join(', ') },
    tags: { label: 'Tags' },
    photoIds: { label: 'Photos', formatValue: (photoIds) => formatCount(photoIds.length, 'photo') },
  },
};
