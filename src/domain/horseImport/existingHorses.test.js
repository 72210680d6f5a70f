import { buildHorse } from '../../../test/support/factories';
import { separateExistingHorses } from './existingHorses';

const stableHorses = [buildHorse({ name: 'Zoë', microchip: '040098100123456', dateOfBirth: '2023-05-30' })];

test.each([
  ['the same microchip and another name', { name: 'Zoë du Pré', microchip: '040098100123456' }],
  ['the same name and no differing field', { name: 'ZOE', birthYear: 2023 }],
])('a horse with %s already exists', (_description, fields) => {
  expect(separateExistingHorses([buildHorse(fields)], stableHorses).newHorses).toEqual([]);
});

test.each([{ microchip: '528210004512377' }, { birthYear: 2010 }, { sex: 'gelding' }])(
  'a horse with the same name and %j is a new horse',
  (fields) => {
    expect(
      separateExistingHorses([buildHorse({ name: 'Zoë', ...fields })], stableHorses).existingHorses,
    ).toEqual([]);
  },
);
