import { seedRecords, seedStable } from '../../seed/emulatorAdmin';
import { pickPhoto } from '../mediaSteps';
import { openHorse } from '../steps';

const UPLOAD_URL_PATTERN = /byteCount=/;

async function addNoteWithPhoto(app) {
  await app.press('Add a note');
  await app.fillField('Note', 'Small cut above the near hind. Cleaned and sprayed.');
  await app.press('Add a photo');
  await pickPhoto(app, { poseIndex: 1 });
  await app.press('Pin to profile', 'switch');
}

async function seedStableWithBella() {
  const { stableId, owner } = await seedStable();
  await seedRecords(stableId, 'horses', [{ id: 'bella', name: 'Bella', sex: 'mare', photoIds: ['pending'] }]);
  await seedRecords(stableId, 'media', [
    {
      id: 'pending',
      kind: 'photo',
      scope: 'horse:bella',
      horseId: 'bella',
      authorId: 'teammate',
      width: 4,
      height: 3,
      createdAt: Date.now(),
    },
  ]);
  return owner;
}

export const MEDIA_SCENES = [
  {
    name: 'media/viewer',
    isMainState: true,
    async runSteps(app) {
      await openHorse(app, 'Bella');
      await app.press('View photo 1 of 3');
      await app.press('Next');
    },
  },
  {
    name: 'media/photo-menu',
    async runSteps(app) {
      await openHorse(app, 'Bella');
      await app.press('Edit horse');
      await app.press('Photo 2');
    },
  },
  {
    name: 'media/note-draft',
    async runSteps(app) {
      await openHorse(app, 'Bella', 'Notes');
      await addNoteWithPhoto(app);
    },
  },
  {
    name: 'media/offline',
    async runSteps(app) {
      await openHorse(app, 'Bella', 'Notes');
      await app.setOffline(true);
      await addNoteWithPhoto(app);
      await app.press('Save');
      await app.scrollToText(/^Waiting$/);
    },
  },
  {
    name: 'media/uploading',
    getAccount: seedStableWithBella,
    async runSteps(app) {
      await app.page.route(UPLOAD_URL_PATTERN, () => {});
      await openHorse(app, 'Bella');
      await app.press('Edit horse');
      await app.press('Add a photo');
      await pickPhoto(app);
      await app.page.getByLabel('Photo 2').waitFor();
      await app.press('Save');
      await app.press('Edit horse');
    },
  },
  {
    name: 'media/failed',
    getAccount: seedStableWithBella,
    async runSteps(app) {
      await app.page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
      await openHorse(app, 'Bella', 'Notes');
      await addNoteWithPhoto(app);
      await app.press('Save');
      await app.waitForText('Retry');
    },
  },
];
