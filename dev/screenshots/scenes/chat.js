import { MINUTE_MS } from '../../../src/domain/time/calendar';
import { seedMember, seedRecords } from '../../seed/emulatorAdmin';
import { LONG_HORSE_NAME, seedOwner } from '../sceneAccounts';
import {
  abortRequests,
  addPhoto,
  fillField,
  openTab,
  setOffline,
  stallRequests,
  waitForText,
} from '../steps';

function openThread(name) {
  return [openTab('Chat'), new RegExp(`^${name}(, unread)?$`)];
}

async function seedUnreadThread() {
  const owner = await seedOwner();
  const member = await seedMember(owner.stableId);
  await seedRecords(owner.stableId, 'horses', [{ id: 'mare', name: LONG_HORSE_NAME, sex: 'mare' }]);
  const messages = Array.from({ length: 22 }, (_, index) => ({
    channel: 'horse:mare',
    horseId: 'mare',
    authorId: member.id,
    text: `Foal watch, check ${index + 1}: settled and eating.`,
    createdAt: Date.now() - (22 - index) * 15 * MINUTE_MS,
  }));
  await seedRecords(owner.stableId, 'messages', messages);
  return owner;
}

export const CHAT_SCENES = [
  { name: 'chat/list', isMainState: true, steps: [openTab('Chat')] },
  { name: 'chat/first-load', isFirstLoad: true, steps: [openTab('Chat')] },
  { name: 'chat/list-empty', getAccount: seedOwner, steps: [openTab('Chat'), 'Not now'] },
  {
    name: 'chat/notifications',
    isMainState: true,
    steps: [/^Notifications/, 'Turn on', waitForText('mentioned you')],
  },
  { name: 'chat/notifications-empty', getAccount: seedOwner, steps: ['Notifications'] },
  {
    name: 'chat/thread',
    isMainState: true,
    steps: [openThread('Bella'), waitForText('Keep hosing'), fillField('Message', 'Can you hold her @To')],
  },
  {
    name: 'chat/stable-offline',
    steps: [
      openThread('Hilltop'),
      waitForText('Hay arrives'),
      setOffline(),
      fillField(
        'Message',
        'Yes, take the big lorry. It needs diesel first, and the partitions are in the top barn.',
      ),
    ],
  },
  { name: 'chat/photo', steps: [openThread('Gatsby'), addPhoto(), waitForText('Add a caption')] },
  { name: 'chat/message-menu', steps: [openThread('Hilltop'), /^Tom Mercer: I’ll move/] },
  {
    name: 'chat/not-sent',
    steps: [
      openThread('Casimir'),
      waitForText('Tove ·'),
      abortRequests(/documents:batchGet/),
      fillField('Message', 'Lovely. Shall we enter him on Saturday?'),
      'Send',
      waitForText('Not sent yet'),
    ],
  },
  {
    name: 'chat/unread-long-name',
    getAccount: seedUnreadThread,
    steps: [openThread(LONG_HORSE_NAME), waitForText('New messages')],
  },
  { name: 'chat/thread-not-cached', steps: [openTab('Chat'), setOffline(), openThread('Ember')] },
  { name: 'chat/thread-first-load', steps: [stallRequests(/:runQuery/), openThread('Ember')] },
  {
    name: 'chat/thread-empty',
    getAccount: seedOwner,
    steps: [openThread('Hilltop'), waitForText('Say hello')],
  },
];
