import { seedRecords, seedStable } from '../../seed/emulatorAdmin';
import { pickPhoto } from '../mediaSteps';
import { openHorse } from '../steps';

async function addNoteWithPhoto(app) {
  await app.press('Add a note');
  await app.fillField('Note', 'Small cut above the near hind. Cleaned and sprayed.');
  await app.press('Add a photo');
  await pickPhoto(app, { poseIndex: 1 });
  await app.press('Pin to profile', 'switch');
}

async function seedStableWithBella() {
  const { stableId, manager } = await seedStable();
  await seedRecords(stableId, 'horses', [{ name: 'Bella', sex: 'mare' }]);
  return manager;
}

export const MEDIA_SCENES = [
  {
    name: 'media/viewer',
    isMainState: true,
    async play(app) {
      await openHorse(app, 'Bella');
      await app.press('View photo 1 of 3');
      await app.press('Next');
    },
  },
  {
    name: 'media/photo-menu',
    async play(app) {
      await openHorse(app, 'Bella');
      await app.press('Edit horse');
      await app.press('Photo 2');
    },
  },
  {
    name: 'media/note-draft',
    async play(app) {
      await openHorse(app, 'Bella', 'Notes');
      await addNoteWithPhoto(app);
    },
  },
  {
    name: 'media/offline',
    async play(app) {
      await openHorse(app, 'Bella', 'Notes');
      await app.setOffline(true);
      await addNoteWithPhoto(app);
      await app.press('Save');
      await app.waitForText('Waiting');
    },
  },
  {
    name: 'media/failed',
    getAccount: seedStableWithBella,
    async play(app) {
      await app.page.route(/byteCount=/, (route) => route.abort());
      await openHorse(app, 'Bella', 'Notes');
      await addNoteWithPhoto(app);
      await app.press('Save');
      await app.waitForText('Retry');
    },
  },
];
