import { screen } from '@testing-library/react-native';
import { createFakePush } from '../../dev/fakes/push';
import { getNotificationTarget } from '../../src/domain/notifications/notifications';
import { buildPushTokensQuery } from '../../src/domain/notifications/queries';
import { openMemoryApp, openTab, pressControl, renderApp, waitForTextToDisappear } from '../support/app';
import { startMemoryClient } from '../support/client';
import { buildHorse, buildMessage, buildTask } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { addMemoryNotification, buildNotification } from '../support/notifications';

const BELLA_MESSAGE = buildMessage({
  id: 'message',
  channel: 'horse:bella',
  horseId: 'bella',
  authorId: 'tom',
});

const buildTarget = (fields) => getNotificationTarget(buildNotification(fields));

let stable;

beforeEach(() => {
  stable = createMemoryStable({ horses: [buildHorse()], messages: [BELLA_MESSAGE] });
});

test('a mention under the bell opens its thread', async () => {
  addMemoryNotification(stable.server, 'anna');
  await openMemoryApp(stable);

  await pressControl('Notifications, 1 unread');
  await pressControl('Tom mentioned you in Bella’s thread, unread');

  expect(await screen.findByText('Hay arrives at ten.')).toBeOnTheScreen();
});

test('Mark all read clears the count on the bell', async () => {
  addMemoryNotification(stable.server, 'anna');
  addMemoryNotification(stable.server, 'anna');
  await openMemoryApp(stable);
  await pressControl('Notifications, 2 unread');

  await pressControl('Mark all read');
  await pressControl('Back');

  expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
});

test('a tapped push opens the task of a limited member', async () => {
  stable.addRecord('tasks', buildTask({ id: 'scan', assigneeId: 'okafor', notes: 'Bring the scanner' }));
  const { services } = await openMemoryApp(stable, { userId: 'okafor' });

  services.push.tapPush(buildTarget({ type: 'task', recordId: 'scan' }));

  expect(await screen.findByText('Bring the scanner')).toBeOnTheScreen();
});

test('a tapped push waits for a task that has not synced', async () => {
  const device = await openMemoryApp(stable);
  await screen.findByText('My tasks');
  await device.setOnline(false);

  device.services.push.tapPush(buildTarget({ type: 'task', recordId: 'scan' }));

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a tapped push reports a task that the server does not have', async () => {
  const { services } = await openMemoryApp(stable);

  services.push.tapPush(buildTarget({ type: 'task', recordId: 'scan' }));

  expect(await screen.findByText('This task is no longer here')).toBeOnTheScreen();
});

test.each(['hilltop', 'valley'])(
  'a push that launches the app opens its thread in the stable %s',
  async (stableId) => {
    const addMessage = (target) =>
      target.addRecord('messages', { ...BELLA_MESSAGE, text: `Hello ${target.stableId}` });
    addMessage(stable);
    addMessage(createMemoryStable({ horses: [buildHorse()] }, { server: stable.server, stableId: 'valley' }));
    const client = await startMemoryClient(stable);
    await client.closeApp();
    client.services.push = createFakePush({ launchTarget: buildTarget({ stableId }) });

    renderApp(client);

    expect(await screen.findByText(`Hello ${stableId}`)).toBeOnTheScreen();
  },
);

test('a tapped push from a stable that the user has left keeps the open stable', async () => {
  const { services } = await openMemoryApp(stable);

  services.push.tapPush(buildTarget({ stableId: 'valley' }));
  await openTab('Horses');

  expect(await screen.findByText('Bella')).toBeOnTheScreen();
});

test.each([
  ['bella', false],
  [null, true],
])(
  'with Bella’s thread open, a mention for horseId %s raises an alert: %s',
  async (horseId, expectedResult) => {
    const { services } = await openMemoryApp(stable);
    services.push.tapPush(buildTarget());
    await screen.findByText('Hay arrives at ten.');

    expect(services.push.deliverPush(buildTarget({ horseId }))).toBe(expectedResult);
  },
);

test.each([
  ['granted', 1],
  ['denied', 0],
])('a push permission that is %s in Chat registers %i tokens', async (answer, expectedCount) => {
  await openMemoryApp(stable, { services: { push: createFakePush({ answer }) } });
  await openTab('Chat');

  await pressControl('Turn on');

  await waitForTextToDisappear('Know when you’re needed');
  expect(stable.server.getDocuments(buildPushTokensQuery({ userId: 'anna' }))).toHaveLength(expectedCount);
});
