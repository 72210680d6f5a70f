// Who may do what with each kind of document. The user "tove" is the author or assignee of the seeded record.
import { serverTimestamp } from 'firebase/firestore';
import { getContent } from '../../src/domain/records/records';
import { buildMembershipsQuery } from '../../src/domain/stables/queries';
import * as factories from '../support/factories';

export const ACTORS = [
  'anna',
  'tom',
  'tove',
  'okafor',
  'limitedWithoutHorse',
  'invitedUser',
  'removedMember',
  'otherOwner',
  null,
];

const NO_USERS = [];
const OWNER = ['anna'];
const AUTHOR = ['tove'];
const STAFF = ['anna', 'tom', 'tove'];
const STAFF_AND_VET = [...STAFF, 'okafor'];
const MEMBERS = [...STAFF_AND_VET, 'limitedWithoutHorse'];

const HORSE_READERS = { get: STAFF_AND_VET, list: STAFF };
const allowReads = (userIds) => ({ get: userIds, list: userIds });
const allowWrites = (userIds) => ({ create: userIds, update: userIds, delete: userIds });

const authorFields = { authorId: 'tove' };
const closedCycle = factories.buildBreedingCycle({ id: 'cycle', status: 'closed' });
const openCycle = factories.buildBreedingCycle({ id: 'cycle' });
const lockWrite = { collection: 'mareLocks', id: 'bella', fields: { cycleId: 'cycle' } };

/** Describes the five operations on a synced `record`. `relatedWrites` go in the same commit, by operation. */
function describeRecord(
  collection,
  {
    record,
    changedFields,
    newRecordId = record.id,
    createFields,
    relatedRecords,
    dependentRecords,
    relatedWrites = {},
    ...allowedActors
  },
) {
  const buildCommitOperation = (operation, write) => (actor) =>
    actor.commitWrites([{ collection, ...write }, ...(relatedWrites[operation] ?? [])]);
  return {
    name: collection,
    allowedActors,
    getRecords: (operation) => ({
      ...relatedRecords,
      ...(operation !== 'create' && { [collection]: [record], ...dependentRecords }),
    }),
    operations: {
      get: (actor) => actor.getRecord(collection, record.id),
      list: (actor) => actor.listRecords(collection),
      create: buildCommitOperation('create', {
        id: newRecordId,
        changedFields: getContent(record),
        fields: createFields,
      }),
      update: buildCommitOperation('update', { previousRecord: record, changedFields }),
      delete: buildCommitOperation('delete', { previousRecord: record, changedFields: { deleted: true } }),
    },
  };
}

/** Describes the five operations on the unsynced document at `pathTemplate`, in which {id} is the stable's id. */
function describeDocument(pathTemplate, { fields, changedFields, ...allowedActors }) {
  const getPath = (stableId) => pathTemplate.replace('{id}', stableId);
  return {
    name: pathTemplate,
    allowedActors,
    getDocuments: (operation, stableId) => [[getPath(stableId), operation === 'create' ? null : fields]],
    operations: {
      get: (actor, stableId) => actor.getDocument(getPath(stableId)),
      list: (actor, stableId) => actor.runQuery({ path: getPath(stableId).replace(/\/[^/]+$/, '') }),
      create: (actor, stableId) => actor.setDocument(getPath(stableId), fields),
      update: (actor, stableId) => actor.updateDocument(getPath(stableId), changedFields),
      delete: (actor, stableId) => actor.setDocument(getPath(stableId), null),
    },
  };
}

const SERVER_ONLY = { ...allowReads(NO_USERS), ...allowWrites(NO_USERS) };

export const ACCESS_MATRIX = [
  describeDocument('users/tove', {
    fields: {
      authSubject: 'tove',
      displayName: 'Tove',
      email: 'tove@test.example',
      createdAt: serverTimestamp(),
    },
    changedFields: { displayName: 'Tove S' },
    get: AUTHOR,
    list: NO_USERS,
    ...allowWrites(AUTHOR),
    delete: NO_USERS,
  }),
  describeDocument('users/tove/pushTokens/{id}', {
    fields: { token: 'token', platform: 'ios', updatedAt: serverTimestamp() },
    changedFields: { token: 'other', updatedAt: serverTimestamp() },
    ...allowReads(AUTHOR),
    ...allowWrites(AUTHOR),
  }),
  describeDocument('users/tove/readMarkers/{id}', {
    fields: { stableId: 'hilltop', channel: 'stable', lastReadAt: 1, updatedAt: serverTimestamp() },
    changedFields: { lastReadAt: 2, updatedAt: serverTimestamp() },
    ...allowReads(AUTHOR),
    ...allowWrites(AUTHOR),
  }),
  describeDocument('users/tove/notifications/{id}', {
    fields: { read: false },
    changedFields: { read: true },
    ...allowReads(AUTHOR),
    ...allowWrites(NO_USERS),
    update: AUTHOR,
  }),
  describeDocument('publicSlugs/{id}', {
    fields: { stableId: 'hilltop' },
    changedFields: { stableId: 'other' },
    ...SERVER_ONLY,
  }),
  describeDocument('rateLimits/{id}', { fields: { count: 5 }, changedFields: { count: 0 }, ...SERVER_ONLY }),
  describeDocument('stables/{id}', {
    fields: { name: 'Hilltop', timeZone: 'UTC', ownerId: 'anna' },
    changedFields: { name: 'Valley' },
    ...SERVER_ONLY,
    get: MEMBERS,
    update: OWNER,
  }),
  describeDocument('stables/{id}/entitlements/plan', {
    fields: { plan: 'free' },
    changedFields: { plan: 'pro' },
    ...SERVER_ONLY,
  }),
  // A lock is written only together with its cycle, which the row for breedingCycles covers.
  describeDocument('stables/{id}/mareLocks/bella', {
    fields: { cycleId: 'cycle' },
    changedFields: { cycleId: 'other' },
    ...SERVER_ONLY,
    get: STAFF,
  }),
  {
    name: 'an absent record and the memberships of tove',
    allowedActors: { get: MEMBERS, list: AUTHOR },
    operations: {
      get: (actor) => actor.getRecord('notes', 'absent'),
      list: (actor) => actor.runQuery(buildMembershipsQuery({ userId: 'tove' })),
    },
  },
  describeRecord('members', {
    record: factories.buildMember({ id: 'sam', userId: 'sam' }),
    changedFields: { role: 'owner' },
    ...allowReads(MEMBERS),
    ...allowWrites(NO_USERS),
  }),
  describeRecord('invitations', {
    record: {
      id: 'invitation',
      inviteEmail: 'invitedUser@test.example',
      role: 'member',
      version: 1,
      deleted: false,
    },
    changedFields: { role: 'owner' },
    ...allowReads(OWNER),
    ...allowWrites(NO_USERS),
  }),
  describeRecord('horses', {
    record: factories.buildHorse(),
    newRecordId: 'ember',
    changedFields: { name: 'Bella II' },
    ...HORSE_READERS,
    ...allowWrites(STAFF),
    delete: OWNER,
  }),
  describeRecord('tackItems', {
    record: factories.buildTackItem(),
    changedFields: { size: '17.5' },
    ...HORSE_READERS,
    ...allowWrites(STAFF),
  }),
  describeRecord('notes', {
    record: factories.buildNote(authorFields),
    changedFields: { pinned: true },
    ...HORSE_READERS,
    ...allowWrites(AUTHOR),
  }),
  describeRecord('media', {
    record: factories.buildMedia(authorFields),
    changedFields: { uploadState: 'failed' },
    ...HORSE_READERS,
    ...allowWrites(AUTHOR),
  }),
  describeRecord('messages', {
    record: factories.buildMessage({ ...authorFields, channel: 'horse:bella', horseId: 'bella' }),
    createFields: { createdAt: serverTimestamp() },
    changedFields: { text: 'Edited' },
    ...HORSE_READERS,
    ...allowWrites(AUTHOR),
    update: NO_USERS,
  }),
  describeRecord('channels', {
    record: factories.buildChannel(),
    changedFields: { previewText: 'Edited' },
    ...allowReads(STAFF),
    ...allowWrites(NO_USERS),
  }),
  describeRecord('tasks', {
    record: factories.buildTask({ createdBy: 'tove', assigneeId: 'tove', horseIds: ['bella'] }),
    changedFields: { status: 'inProgress' },
    ...allowReads(STAFF),
    ...allowWrites([...OWNER, ...AUTHOR]),
    create: AUTHOR,
  }),
  describeRecord('feedPlanItems', {
    record: factories.buildFeedPlanItem(),
    changedFields: { amount: 2 },
    ...HORSE_READERS,
    ...allowWrites(STAFF),
  }),
  describeRecord('feedLogs', {
    record: factories.buildFeedLog({ givenBy: 'tove' }),
    relatedRecords: { feedPlanItems: [factories.buildFeedPlanItem({ id: 'oats' })] },
    changedFields: { amount: 2 },
    ...HORSE_READERS,
    ...allowWrites(AUTHOR),
    update: NO_USERS,
  }),
  describeRecord('breedingCycles', {
    record: openCycle,
    dependentRecords: { mareLocks: [{ id: 'bella', cycleId: 'cycle' }] },
    relatedWrites: { create: [lockWrite], delete: [{ ...lockWrite, fields: null }] },
    changedFields: { stallionName: 'Darco' },
    ...HORSE_READERS,
    ...allowWrites(STAFF),
  }),
  describeRecord('breedingEvents', {
    record: factories.buildBreedingEvent(),
    relatedRecords: { breedingCycles: [closedCycle] },
    changedFields: { notes: 'Left ovary' },
    ...HORSE_READERS,
    ...allowWrites(STAFF),
  }),
  describeRecord('embryos', {
    record: factories.buildEmbryo(),
    changedFields: { status: 'lost' },
    ...HORSE_READERS,
    ...allowWrites(STAFF),
  }),
  describeRecord('saleListings', {
    record: factories.buildSaleListing(),
    changedFields: { price: 100 },
    ...allowReads(OWNER),
    ...allowWrites(OWNER),
  }),
  describeRecord('enquiries', {
    record: factories.buildEnquiry(),
    changedFields: { read: true },
    ...allowReads(OWNER),
    ...allowWrites(OWNER),
    create: NO_USERS,
  }),
  describeRecord('contacts', {
    record: factories.buildContact({ horseIds: ['bella'] }),
    changedFields: { phone: '123' },
    get: STAFF,
    list: OWNER,
    ...allowWrites(OWNER),
  }),
];
