import { seedRecords, seedStable } from '../../seed/emulatorAdmin';
import { openHorse } from '../steps';

export const LONG_NAME = 'Kilkenny Castle’s Magnificent Midsummer Night van het Hof II';

async function seedLongNames() {
  const { stableId, owner } = await seedStable();
  await seedRecords(stableId, 'horses', [
    {
      name: LONG_NAME,
      sex: 'mare',
      status: 'forSale',
      breedingOnly: true,
      sireName: LONG_NAME,
      damsireName: 'Fürstenball',
      ancestorNames: { ssd: LONG_NAME },
    },
  ]);
  return owner;
}

/** Returns a scene that opens `tabName` of `horseName` and then presses each of `buttonNames`. */
function buildProfileScene({ horseName = 'Bella', tabName, buttonNames = [], ...scene }) {
  return {
    ...scene,
    async runSteps(app) {
      await openHorse(app, horseName, tabName);
      for (const buttonName of buttonNames) {
        await app.press(buttonName);
      }
    },
  };
}

export const HORSE_PROFILE_SCENES = [
  { name: 'profile/overview', isMainState: true },
  { name: 'profile/overview-no-photo', horseName: 'Finnegan' },
  { name: 'profile/overview-vet', getAccount: ({ accounts }) => accounts.vet },
  { name: 'profile/long-name', horseName: LONG_NAME, getAccount: seedLongNames },
  { name: 'profile/menu', buttonNames: ['More actions'] },
  { name: 'profile/delete', buttonNames: ['More actions', 'Delete horse'] },
  { name: 'profile/pedigree', tabName: 'Pedigree', isMainState: true },
  { name: 'profile/pedigree-linked', horseName: 'Juniper', tabName: 'Pedigree' },
  {
    name: 'profile/pedigree-long-names',
    horseName: LONG_NAME,
    tabName: 'Pedigree',
    getAccount: seedLongNames,
  },
  {
    name: 'profile/pedigree-edit',
    horseName: 'Juniper',
    tabName: 'Pedigree',
    buttonNames: ['Add sire’s sire'],
  },
  { name: 'profile/tack', tabName: 'Tack', isMainState: true },
  { name: 'profile/tack-empty', horseName: 'Hazel', tabName: 'Tack' },
  {
    name: 'profile/tack-copy',
    horseName: 'Hazel',
    tabName: 'Tack',
    buttonNames: ['Copy from another horse'],
  },
  { name: 'profile/tack-edit', tabName: 'Tack', buttonNames: [/^Brown jump saddle/] },
  { name: 'profile/notes', tabName: 'Notes', isMainState: true },
  { name: 'profile/notes-empty', horseName: 'Hazel', tabName: 'Notes' },
  { name: 'profile/note-menu', tabName: 'Notes', buttonNames: [/^Options for the note/] },
  { name: 'profile/note-invalid', tabName: 'Notes', buttonNames: ['Add a note', 'Save'] },
].map(buildProfileScene);
