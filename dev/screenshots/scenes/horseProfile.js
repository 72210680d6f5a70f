import { seedRecords } from '../../seed/emulatorAdmin';
import { getVet, LONG_HORSE_NAME, seedOwner } from '../sceneAccounts';
import { openHorse } from '../steps';

async function seedLongNames() {
  const owner = await seedOwner();
  await seedRecords(owner.stableId, 'horses', [
    {
      name: LONG_HORSE_NAME,
      sex: 'mare',
      status: 'forSale',
      breedingOnly: true,
      sireName: LONG_HORSE_NAME,
      damsireName: 'Fürstenball',
      ancestorNames: { ssd: LONG_HORSE_NAME },
    },
  ]);
  return owner;
}

export const HORSE_PROFILE_SCENES = [
  { name: 'profile/overview', isMainState: true, steps: [openHorse('Bella')] },
  { name: 'profile/overview-no-photo', steps: [openHorse('Finnegan')] },
  { name: 'profile/overview-vet', getAccount: getVet, steps: [openHorse('Bella')] },
  { name: 'profile/long-name', getAccount: seedLongNames, steps: [openHorse(LONG_HORSE_NAME)] },
  { name: 'profile/menu', steps: [openHorse('Bella'), 'More actions'] },
  { name: 'profile/delete', steps: [openHorse('Bella'), 'More actions', 'Delete horse'] },
  { name: 'profile/pedigree', isMainState: true, steps: [openHorse('Bella', 'Pedigree')] },
  { name: 'profile/pedigree-linked', steps: [openHorse('Juniper', 'Pedigree')] },
  {
    name: 'profile/pedigree-long-names',
    getAccount: seedLongNames,
    steps: [openHorse(LONG_HORSE_NAME, 'Pedigree')],
  },
  { name: 'profile/pedigree-edit', steps: [openHorse('Juniper', 'Pedigree'), 'Add sire’s sire'] },
  { name: 'profile/tack', isMainState: true, steps: [openHorse('Bella', 'Tack')] },
  { name: 'profile/tack-empty', steps: [openHorse('Hazel', 'Tack')] },
  { name: 'profile/tack-copy', steps: [openHorse('Hazel', 'Tack'), 'Copy from another horse'] },
  { name: 'profile/tack-edit', isMainState: true, steps: [openHorse('Bella', 'Tack'), /^Brown jump saddle/] },
  { name: 'profile/notes', isMainState: true, steps: [openHorse('Bella', 'Notes')] },
  { name: 'profile/notes-empty', steps: [openHorse('Hazel', 'Notes')] },
  { name: 'profile/note-menu', steps: [openHorse('Bella', 'Notes'), /^Options for the note/] },
  { name: 'profile/note-invalid', steps: [openHorse('Bella', 'Notes'), 'Add a note', 'Save'] },
];
