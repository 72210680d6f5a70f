import { seedMember, seedRecords } from '../../seed/emulatorAdmin';
import { LONG_HORSE_NAME, seedOwner } from '../sceneAccounts';
import { fillField, openHorse, openTab, scrollToText } from '../steps';

const NAME_PREFIXES = [
  'Aster',
  'Bramble',
  'Clover',
  'Damson',
  'Fern',
  'Holly',
  'Larch',
  'Maple',
  'Rowan',
  'Willow',
];
const INVALID_HORSE = [openTab('Horses'), 'Add a horse', fillField('Year of birth', '15'), 'Save'];

async function seedLargeStable() {
  const owner = await seedOwner();
  const horses = Array.from({ length: 600 }, (_, index) => ({
    name:
      index === 0
        ? `A${LONG_HORSE_NAME.slice(1)}`
        : `${NAME_PREFIXES[index % NAME_PREFIXES.length]} ${index}`,
    sex: index % 3 === 0 ? 'gelding' : 'mare',
    birthYear: 2010 + (index % 12),
    colour: 'Bay',
  }));
  await seedRecords(owner.stableId, 'horses', horses);
  return owner;
}

async function seedVetWithoutHorses() {
  const { stableId } = await seedOwner();
  return seedMember(stableId, { role: 'limited' });
}

export const HORSE_SCENES = [
  { name: 'horses/list', isMainState: true, steps: [openTab('Horses')] },
  { name: 'horses/first-load', isFirstLoad: true, steps: [openTab('Horses')] },
  { name: 'horses/empty', getAccount: seedOwner, steps: [openTab('Horses')] },
  { name: 'horses/none-shared', getAccount: seedVetWithoutHorses, steps: [openTab('Horses')] },
  { name: 'horses/600-rows', getAccount: seedLargeStable, steps: [openTab('Horses')] },
  { name: 'horses/no-match', steps: [openTab('Horses'), fillField('Search horses', 'Pegasus')] },
  { name: 'horses/filters', steps: [openTab('Horses'), 'Filters'] },
  {
    name: 'horses/edit',
    isMainState: true,
    steps: [openHorse('Bella'), 'Edit horse', fillField('Microchip', '528 210 004 515 416')],
  },
  { name: 'horses/edit-invalid', steps: [INVALID_HORSE] },
  { name: 'horses/edit-discard', steps: [INVALID_HORSE, 'Cancel'] },
  {
    name: 'horses/edit-pedigree',
    steps: [openHorse('Juniper'), 'Edit horse', fillField('Sire', 'Gat'), scrollToText('Linked to')],
  },
  {
    name: 'horses/edit-tack',
    steps: [openHorse('Ember'), 'Edit horse', scrollToText('Copy from another horse')],
  },
];
