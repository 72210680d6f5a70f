import { seedStable } from '../../seed/emulatorAdmin';

const waitForTasks = (app) => app.waitForText('My tasks');

export const TODAY_SCENES = [
  { name: 'today/owner', isMainState: true, runSteps: waitForTasks },
  { name: 'today/team', runSteps: (app) => app.scrollToText('The team') },
  { name: 'today/stable-hand', getAccount: ({ accounts }) => accounts.stableHand, runSteps: waitForTasks },
  { name: 'today/vet', getAccount: ({ accounts }) => accounts.vet, runSteps: waitForTasks },
  { name: 'today/new-stable', getAccount: async () => (await seedStable()).owner, runSteps: waitForTasks },
  { name: 'today/first-load', isFirstLoad: true, runSteps: (app) => app.openTab('Today') },
  {
    name: 'today/queued',
    async runSteps(app) {
      await waitForTasks(app);
      await app.setOffline(true);
      await app.press('Flatwork, 40 min', 'checkbox');
    },
  },
];
