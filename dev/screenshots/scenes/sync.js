import { updateLiveRecord } from '../../../functions/src/common/records';
import { seedMember, seedRecords } from '../../seed/emulatorAdmin';
import { seedOwner } from '../sceneAccounts';
import { fillField, openHorse, setOffline, waitForText } from '../steps';

const OFFLINE_RENAME = [
  openHorse('Bella'),
  setOffline(),
  'Edit horse',
  fillField('Name', 'Bella Donna'),
  'Save',
  'Back',
];

async function seedStableWithBella() {
  const owner = await seedOwner();
  const member = await seedMember(owner.stableId);
  await seedRecords(owner.stableId, 'horses', [
    { id: 'bella', name: 'Bella', sex: 'mare', colour: 'Bay', birthYear: 2015 },
  ]);
  return { ...owner, memberId: member.id };
}

/** Writes `changedFields` to Bella on the server, as the other member. */
function updateBella(changedFields) {
  return (_page, { account: { stableId, memberId } }) =>
    updateLiveRecord({ stableId, collection: 'horses', id: 'bella', userId: memberId, changedFields });
}

export const SYNC_SCENES = [
  { name: 'sync/offline', steps: [OFFLINE_RENAME, waitForText('Queued')] },
  { name: 'sync/queued', isMainState: true, steps: [OFFLINE_RENAME, 'Offline · 1 change waiting to send'] },
  {
    name: 'sync/conflict',
    isMainState: true,
    steps: [
      OFFLINE_RENAME,
      updateBella({ name: 'Bella II', colour: 'Dark bay' }),
      setOffline(false),
      waitForText('Changed by someone else'),
    ],
  },
  {
    name: 'sync/rejected',
    steps: [
      OFFLINE_RENAME,
      updateBella({ deleted: true }),
      setOffline(false),
      '1 change needs your attention',
    ],
  },
  {
    name: 'sync/deleted-while-open',
    steps: [openHorse('Bella'), updateBella({ deleted: true }), waitForText('no longer here')],
  },
  { name: 'sync/empty', steps: ['Settings', 'Sync'] },
].map((scene) => ({ ...scene, getAccount: seedStableWithBella }));
