import { getReadMarkersPath } from '../../src/domain/chat/queries';
import {
  listServerRecords,
  readDocument,
  readDocuments,
  readServerRecord,
  seedMember,
  seedRecords,
  seedStable,
  writeDocument,
} from '../support/emulatorData';
import { callAs, listNotifications, seedNotification } from '../support/emulatorTeam';
import { buildHorse, buildTask } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

let stableId;
let owner;
let member;
let userId;

beforeEach(async () => {
  ({ stableId, owner } = await seedStable());
  member = await seedMember(stableId);
  userId = member.id;
});

const readMember = () => readServerRecord(stableId, 'members', userId);

async function listOwnerIds() {
  const members = await listServerRecords(stableId, 'members');
  return members.filter(({ role }) => role === 'owner').map(({ id }) => id);
}

describe('updateMember', () => {
  beforeEach(() => seedRecords(stableId, 'horses', [buildHorse()]));

  test.each([
    ['limited', ['bella']],
    ['member', []],
  ])('to the role %s stores the shared horses %j', async (role, sharedHorseIds) => {
    await callAs(owner, 'updateMember', { stableId, userId, role, sharedHorseIds: ['bella', 'bella'] });

    expect(await readMember()).toMatchObject({ role, sharedHorseIds });
  });

  test('deletes only the notifications that the member may no longer read', async () => {
    await seedNotification(userId, { stableId, id: 'inSharedThread', horseId: 'bella' });
    await seedNotification(userId, { stableId, id: 'inStableChannel', horseId: null });

    await callAs(owner, 'updateMember', { stableId, userId, role: 'limited', sharedHorseIds: ['bella'] });

    expect(await listNotifications(userId)).toMatchObject([{ id: 'inSharedThread' }]);
  });
});

describe.each([
  ['removeMember', () => callAs(owner, 'removeMember', { stableId, userId })],
  ['leaveStable', () => callAs(member, 'leaveStable', { stableId })],
])('%s', (_functionName, endMembership) => {
  test('ends the membership and keeps the name', async () => {
    await endMembership();

    expect(await readMember()).toMatchObject({ status: 'removed', displayName: 'Tom Mercer' });
  });

  test('unassigns only the open tasks', async () => {
    await seedRecords(stableId, 'tasks', [
      buildTask({ id: 'done', assigneeId: userId, status: 'done' }),
      buildTask({ id: 'open', assigneeId: userId }),
    ]);

    await endMembership();

    expect(await listServerRecords(stableId, 'tasks')).toMatchObject([
      { id: 'done', assigneeId: userId },
      { id: 'open', assigneeId: null },
    ]);
  });

  test('deletes the read markers of that stable only', async () => {
    const path = getReadMarkersPath(userId);
    await writeDocument(`${path}/first`, { stableId, channel: 'stable' });
    await writeDocument(`${path}/second`, { stableId: 'valley', channel: 'stable' });

    await endMembership();

    expect(await readDocuments({ path })).toMatchObject([{ stableId: 'valley' }]);
  });
});

describe('transferOwnership', () => {
  test('makes the member the only owner', async () => {
    await callAs(owner, 'transferOwnership', { stableId, userId });

    expect(await listOwnerIds()).toEqual([userId]);
    expect(await readDocument(`stables/${stableId}`)).toMatchObject({ ownerId: userId });
  });

  test('lets the previous owner leave', async () => {
    await callAs(owner, 'transferOwnership', { stableId, userId });

    await callAs(owner, 'leaveStable', { stableId });

    expect(await readServerRecord(stableId, 'members', owner.id)).toMatchObject({ status: 'removed' });
  });

  test('leaves exactly one owner when two calls race', async () => {
    const otherMember = await seedMember(stableId);

    await Promise.allSettled([
      callAs(owner, 'transferOwnership', { stableId, userId }),
      callAs(owner, 'transferOwnership', { stableId, userId: otherMember.id }),
    ]);

    const { ownerId } = await readDocument(`stables/${stableId}`);
    expect(await listOwnerIds()).toEqual([ownerId]);
  });
});

test('a new profile name is copied to the membership', async () => {
  await writeDocument(`users/${userId}`, { displayName: 'Thomas Mercer' });

  await waitUntil(async () => (await readMember()).version === 2);
  expect(await readMember()).toMatchObject({ displayName: 'Thomas Mercer' });
});
