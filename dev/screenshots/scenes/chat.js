import { MINUTE_MS } from '../../../src/domain/time/calendar';
import { seedMember, seedRecords, seedStable } from '../../seed/emulatorAdmin';
import { pickPhoto } from '../mediaSteps';

const LONG_NAME = 'Cornet’s Extraordinary Midnight Serenade van het Lindenhof Z';

const getNewOwner = async () => (await seedStable()).owner;

async function openThread(app, name) {
  await app.openTab('Chat');
  await app.press(new RegExp(`^${name}(, unread)?$`));
}

async function seedUnreadThread() {
  const { stableId, owner } = await seedStable();
  const member = await seedMember(stableId);
  await seedRecords(stableId, 'horses', [{ id: 'cornet', name: LONG_NAME, sex: 'mare' }]);
  const messages = Array.from({ length: 22 }, (_, index) => ({
    channel: 'horse:cornet',
    horseId: 'cornet',
    authorId: member.id,
    text: `Foal watch, check ${index + 1}: settled and eating.`,
    createdAt: Date.now() - (22 - index) * 15 * MINUTE_MS,
  }));
  await seedRecords(stableId, 'messages', messages);
  return owner;
}

export const CHAT_SCENES = [
  { name: 'chat/list', isMainState: true, runSteps: (app) => app.openTab('Chat') },
  { name: 'chat/list-loading', isFirstLoad: true, runSteps: (app) => app.openTab('Chat') },
  {
    name: 'chat/list-empty',
    getAccount: getNewOwner,
    async runSteps(app) {
      await app.openTab('Chat');
      await app.press('Not now');
    },
  },
  {
    name: 'chat/notifications',
    isMainState: true,
    async runSteps(app) {
      await app.press(/^Notifications/);
      await app.press('Turn on');
      await app.waitForText('mentioned you');
    },
  },
  {
    name: 'chat/notifications-empty',
    getAccount: getNewOwner,
    runSteps: (app) => app.press('Notifications'),
  },
  {
    name: 'chat/thread',
    isMainState: true,
    async runSteps(app) {
      await openThread(app, 'Bella');
      await app.waitForText('Keep hosing');
      await app.fillField('Message', 'Can you hold her @To');
    },
  },
  {
    name: 'chat/stable-offline',
    async runSteps(app) {
      await openThread(app, 'Hilltop');
      await app.waitForText('Hay arrives');
      await app.setOffline(true);
      await app.fillField(
        'Message',
        'Yes, take the big lorry. It needs diesel first, and the partitions are in the top barn.',
      );
    },
  },
  {
    name: 'chat/photo',
    async runSteps(app) {
      await openThread(app, 'Gatsby');
      await app.press('Add a photo');
      await pickPhoto(app);
      await app.waitForText('Add a caption');
    },
  },
  {
    name: 'chat/message-menu',
    async runSteps(app) {
      await openThread(app, 'Hilltop');
      await app.press(/^Tom Mercer: I’ll move/);
    },
  },
  {
    name: 'chat/not-sent',
    async runSteps(app) {
      await openThread(app, 'Casimir');
      await app.waitForText('Tove ·');
      await app.page.route(/documents:batchGet/, (route) => route.abort());
      await app.fillField('Message', 'Lovely. Shall we enter him on Saturday?');
      await app.press('Send');
      await app.waitForText('Not sent yet');
    },
  },
  {
    name: 'chat/unread-long-name',
    getAccount: seedUnreadThread,
    async runSteps(app) {
      await openThread(app, LONG_NAME);
      await app.waitForText('New messages');
    },
  },
  {
    name: 'chat/thread-not-cached',
    async runSteps(app) {
      await app.openTab('Chat');
      await app.setOffline(true);
      await openThread(app, 'Ember');
    },
  },
  {
    name: 'chat/thread-loading',
    async runSteps(app) {
      await app.page.route(/:runQuery/, () => {});
      await openThread(app, 'Ember');
    },
  },
  {
    name: 'chat/thread-empty',
    getAccount: getNewOwner,
    async runSteps(app) {
      await openThread(app, 'Hilltop');
      await app.waitForText('Say hello');
    },
  },
];
