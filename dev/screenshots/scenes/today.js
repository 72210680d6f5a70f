import { seedStable } from '../../seed/emulatorAdmin';

const waitForTasks = (app) => app.waitForText('My tasks');

export const TODAY_SCENES = [
  { name: 'today/manager', isMainState: true, play: waitForTasks },
  { name: 'today/team', play: (app) => app.scrollToText('The team') },
  { name: 'today/stable-hand', getAccount: ({ accounts }) => accounts.stableHand, play: waitForTasks },
  { name: 'today/vet', getAccount: ({ accounts }) => accounts.vet, play: waitForTasks },
  { name: 'today/new-stable', getAccount: async () => (await seedStable()).manager, play: waitForTasks },
  { name: 'today/first-load', isFirstLoad: true, play: (app) => app.openTab('Today') },
  {
    name: 'today/queued',
    async play(app) {
      await waitForTasks(app);
      await app.setOffline(true);
      await app.press('Flatwork, 40 min', 'checkbox');
    },
  },
];
