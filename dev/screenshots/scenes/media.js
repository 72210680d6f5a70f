import { seedRecords } from '../../seed/emulatorAdmin';
import { seedOwner } from '../sceneAccounts';
import {
  abortRequests,
  addPhoto,
  fillField,
  openHorse,
  pressControl,
  scrollToText,
  setOffline,
  stallRequests,
  waitForText,
} from '../steps';

const UPLOAD_URL_PATTERN = /byteCount=/;
const NOTE_WITH_PHOTO = [
  'Add a note',
  fillField('Note', 'Small cut above the near hind. Cleaned and sprayed.'),
  addPhoto({ poseIndex: 1 }),
  pressControl('Pin to profile', 'switch'),
];

async function seedPendingPhoto() {
  const owner = await seedOwner();
  await seedRecords(owner.stableId, 'horses', [
    { id: 'bella', name: 'Bella', sex: 'mare', photoIds: ['pending'] },
  ]);
  await seedRecords(owner.stableId, 'media', [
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
  { name: 'media/viewer', isMainState: true, steps: [openHorse('Bella'), 'View photo 1 of 3', 'Next'] },
  { name: 'media/photo-menu', steps: [openHorse('Bella'), 'Edit horse', 'Photo 2'] },
  { name: 'media/note-draft', isMainState: true, steps: [openHorse('Bella', 'Notes'), NOTE_WITH_PHOTO] },
  {
    name: 'media/offline',
    steps: [openHorse('Bella', 'Notes'), setOffline(), NOTE_WITH_PHOTO, 'Save', scrollToText(/^Waiting$/)],
  },
  {
    name: 'media/uploading',
    getAccount: seedPendingPhoto,
    steps: [
      stallRequests(UPLOAD_URL_PATTERN),
      openHorse('Bella'),
      'Edit horse',
      addPhoto(),
      (page) => page.getByLabel('Photo 2').waitFor(),
      'Save',
      'Edit horse',
    ],
  },
  {
    name: 'media/failed',
    getAccount: seedPendingPhoto,
    steps: [
      abortRequests(UPLOAD_URL_PATTERN),
      openHorse('Bella', 'Notes'),
      NOTE_WITH_PHOTO,
      'Save',
      waitForText('Retry'),
    ],
  },
];
