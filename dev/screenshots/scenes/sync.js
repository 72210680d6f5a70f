import { seedMember, seedRecords, seedStable, writeDocument } from '../../seed/emulatorAdmin';
import { openHorse } from '../steps';

/** Returns a scene in its own stable, in which the owner has renamed Bella offline before `runSteps` runs. */
function buildOfflineEditScene({ runSteps, ...scene }) {
  let stable;
  return {
    ...scene,
    async getAccount() {
      const { stableId, owner } = await seedStable();
      const [horse] = await seedRecords(stableId, 'horses', [
        { name: 'Bella', sex: 'mare', colour: 'Bay', birthYear: 2015 },
      ]);
      stable = { stableId, horse, member: await seedMember(stableId) };
      return owner;
    },
    async runSteps(app) {
      await openHorse(app, 'Bella');
      await app.setOffline(true);
      await app.press('Edit horse');
      await app.fillField('Name', 'Bella Donna');
      await app.press('Save');
      await app.press('Back');
      await runSteps(app, stable);
    },
  };
}

export const SYNC_SCENES = [
  buildOfflineEditScene({ name: 'sync/offline', runSteps: (app) => app.waitForText('Queued') }),
  buildOfflineEditScene({
    name: 'sync/queued',
    isMainState: true,
    runSteps: (app) => app.press('Offline · 1 change waiting to send'),
  }),
  buildOfflineEditScene({
    name: 'sync/conflict',
    isMainState: true,
    async runSteps(app, { stableId, horse, member }) {
      await seedRecords(stableId, 'horses', [
        {
          ...horse,
          name: 'Bella II',
          colour: 'Dark bay',
          version: 2,
          updatedAt: Date.now(),
          updatedBy: member.id,
        },
      ]);
      await app.setOffline(false);
      await app.waitForText('Changed by someone else');
    },
  }),
  buildOfflineEditScene({
    name: 'sync/rejected',
    async runSteps(app, { stableId, horse }) {
      const tombstone = {
        name: 'Bella',
        deleted: true,
        version: 2,
        updatedAt: Date.now(),
        updatedBy: 'server',
        mutationIds: [],
      };
      await writeDocument(`stables/${stableId}/horses/${horse.id}`, tombstone);
      await app.setOffline(false);
      await app.press('1 change needs your attention');
    },
  }),
  {
    name: 'sync/empty',
    async runSteps(app) {
      await app.press('Settings');
      await app.pressText('Sync');
    },
  },
];
