// The handlers run in this process, so that a test knows when they have finished and sees their pushes.
import { updateAlertNotifications } from '../../functions/src/notifications/alertNotifications';
import { updateMentionNotifications } from '../../functions/src/notifications/mentionNotifications';
import { updateTaskNotifications } from '../../functions/src/notifications/taskNotifications';
import { buildPushTokensQuery } from '../../src/domain/notifications/queries';
import { readDocuments, seedMember, seedRecords, seedStable, writeDocument } from '../support/emulatorData';
import { listNotifications } from '../support/emulatorTeam';
import { buildHorse, buildMessage, buildNote, buildTask } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

jest.mock('firebase-functions/logger');

let stableId;
let owner;
let member;
let pushTransport;

beforeEach(async () => {
  ({ stableId, owner } = await seedStable());
  member = await seedMember(stableId);
  pushTransport = { send: jest.fn().mockResolvedValue({ isTokenRejected: false }) };
});

const seedPushToken = (userId) =>
  writeDocument(`users/${userId}/pushTokens/phone`, { token: stableId, platform: 'ios' });
const listPushTokens = (userId) => readDocuments(buildPushTokensQuery({ userId }));

describe('a mention', () => {
  // The stored copy mentions nobody, so the emulator's own trigger creates no notification.
  beforeEach(() => seedRecords(stableId, 'messages', [buildMessage({ id: 'message' })]));

  function buildMention(userId) {
    return buildMessage({
      id: 'message',
      authorId: owner.id,
      text: `Hay is here <@${userId}>`,
      mentionedUserIds: [userId],
    });
  }

  const runTrigger = (record, previousRecord) =>
    updateMentionNotifications({ pushTransport, stableId, record, previousRecord });

  test('creates one notification when the trigger runs twice', async () => {
    await runTrigger(buildMention(member.id));
    await runTrigger(buildMention(member.id));

    expect(await listNotifications(member.id)).toMatchObject([
      { title: 'Anna mentioned you in the stable chat', body: 'Hay is here @Tom Mercer', read: false },
    ]);
  });

  test('sends one push when the trigger runs twice', async () => {
    await seedPushToken(member.id);

    await runTrigger(buildMention(member.id));
    await runTrigger(buildMention(member.id));

    expect(pushTransport.send.mock.calls).toMatchObject([
      [{ platform: 'ios', data: { stableId, type: 'mention', horseId: '' } }],
    ]);
  });

  test.each([
    ['the author', async () => owner],
    ['a limited member in the stable channel', () => seedMember(stableId, { role: 'limited' })],
    ['a removed member', () => seedMember(stableId, { status: 'removed' })],
    ['the owner of another stable', async () => (await seedStable()).owner],
  ])('does not notify %s', async (_description, getAccount) => {
    const account = await getAccount();

    await runTrigger(buildMention(account.id));

    expect(await listNotifications(account.id)).toEqual([]);
  });

  test('notifies a limited member in the thread of a shared horse', async () => {
    await seedRecords(stableId, 'horses', [buildHorse()]);
    const vet = await seedMember(stableId, { role: 'limited', sharedHorseIds: ['bella'] });

    await runTrigger({ ...buildMention(vet.id), channel: 'horse:bella', horseId: 'bella' });

    expect(await listNotifications(vet.id)).toMatchObject([
      { title: 'Anna mentioned you in Bella’s thread' },
    ]);
  });

  test('does not notify of a message that no longer exists', async () => {
    await runTrigger({ ...buildMention(member.id), id: 'absentMessage' });

    expect(await listNotifications(member.id)).toEqual([]);
  });

  test('is withdrawn when its message is deleted', async () => {
    await runTrigger(buildMention(member.id));

    await runTrigger({ id: 'message', deleted: true }, buildMention(member.id));

    expect(await listNotifications(member.id)).toEqual([]);
  });

  test('deletes a push token that is rejected', async () => {
    await seedPushToken(member.id);
    pushTransport.send.mockResolvedValue({ isTokenRejected: true });

    await runTrigger(buildMention(member.id));

    expect(await listPushTokens(member.id)).toEqual([]);
  });

  test('keeps the push token when the transport fails', async () => {
    await seedPushToken(member.id);
    pushTransport.send.mockRejectedValue(new Error('APNs is down'));

    await runTrigger(buildMention(member.id));

    expect(await listPushTokens(member.id)).toHaveLength(1);
  });
});

describe('a task', () => {
  const runTrigger = (record, previousRecord) =>
    updateTaskNotifications({ pushTransport, stableId, record, previousRecord });

  /** Seeds a task of the member, and returns it as the owner's write. */
  async function seedAssignment(fields) {
    const [task] = await seedRecords(stableId, 'tasks', [buildTask({ assigneeId: member.id, ...fields })]);
    return { ...task, updatedBy: owner.id };
  }

  test('notifies the person to whom someone else assigns it', async () => {
    await runTrigger(await seedAssignment());

    expect(await listNotifications(member.id)).toMatchObject([
      { title: 'Anna assigned you a task', body: 'Muck out' },
    ]);
  });

  test('does not notify a person who takes it themselves', async () => {
    await runTrigger({ ...(await seedAssignment()), updatedBy: member.id });

    expect(await listNotifications(member.id)).toEqual([]);
  });

  test('does not notify of a recurrence', async () => {
    await runTrigger({ ...(await seedAssignment()), parentTaskId: 'yesterday' });

    expect(await listNotifications(member.id)).toEqual([]);
  });

  test('does not notify of an edit that keeps the assignee', async () => {
    const task = await seedAssignment();

    await runTrigger({ ...task, title: 'Muck out barn A', version: 2 }, task);

    expect(await listNotifications(member.id)).toEqual([]);
  });

  test('withdraws its notification when it is unassigned', async () => {
    const task = await seedAssignment();
    await runTrigger(task);

    await runTrigger({ ...task, assigneeId: null, version: 2 }, task);

    expect(await listNotifications(member.id)).toEqual([]);
  });
});

describe('an alert', () => {
  const runTrigger = (record, previousRecord) =>
    updateAlertNotifications({ pushTransport, stableId, record, previousRecord });
  let alert;

  beforeEach(async () => {
    await seedRecords(stableId, 'horses', [buildHorse()]);
    const [note] = await seedRecords(stableId, 'notes', [
      buildNote({ pinned: true, isAlert: true, text: 'Box rest' }),
    ]);
    alert = { ...note, updatedBy: owner.id };
  });

  test('notifies only the other staff', async () => {
    const vet = await seedMember(stableId, { role: 'limited', sharedHorseIds: ['bella'] });

    await runTrigger(alert);

    const notificationLists = await Promise.all([member, owner, vet].map(({ id }) => listNotifications(id)));
    expect(notificationLists).toMatchObject([[{ title: 'New alert on Bella', body: 'Box rest' }], [], []]);
  });

  test('does not notify again when its text is edited', async () => {
    await runTrigger({ ...alert, text: 'Box rest until Friday', version: 2 }, alert);

    expect(await listNotifications(member.id)).toEqual([]);
  });

  test('is withdrawn when it is cleared', async () => {
    await runTrigger(alert);

    await runTrigger({ ...alert, isAlert: false, version: 2 }, alert);

    expect(await listNotifications(member.id)).toEqual([]);
  });
});

test.each([
  ['tasks', () => buildTask({ assigneeId: member.id }), 'task'],
  ['notes', () => buildNote({ pinned: true, isAlert: true }), 'alert'],
])('a write to %s runs its notification trigger in the emulator', async (collection, buildFields, type) => {
  await seedRecords(stableId, collection, [{ ...buildFields(), updatedBy: owner.id }]);

  expect(await waitUntil(async () => (await listNotifications(member.id))[0])).toMatchObject({ type });
});

test('a push token moves to the next user who registers it', async () => {
  await seedPushToken(owner.id);

  await seedPushToken(member.id);

  await waitUntil(async () => (await listPushTokens(owner.id)).length === 0);
  expect(await listPushTokens(member.id)).toHaveLength(1);
});
