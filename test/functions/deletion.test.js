import { getFirestore } from 'firebase-admin/firestore';
import { createFakeObjectStorage } from '../../dev/functions/objectStorage';
import { seedFile } from '../../dev/seed/photos';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { deleteStable } from '../../functions/src/stables/deleteStable';
import {
  readDocument,
  readServerRecord,
  seedMember,
  seedRecords,
  seedStable,
  writeDocument,
} from '../support/emulatorData';
import { signInToEmulator } from '../support/emulatorDevice';
import { callAs, listNotifications, seedNotification } from '../support/emulatorTeam';
import { buildContact, buildHorse, buildMessage } from '../support/factories';

let stableId;
let owner;
let member;

beforeEach(async () => {
  ({ stableId, owner } = await seedStable());
  member = await seedMember(stableId);
});

async function readDocumentTree(path) {
  const collections = await getFirestore().doc(path).listCollections();
  return { document: await readDocument(path), collectionNames: collections.map(({ id }) => id) };
}

async function seedPhotoUrl(photoStableId) {
  const uploadTarget = { stableId: photoStableId, scope: 'stable', authorId: owner.id };
  const remoteId = await seedFile(uploadTarget, { bytes: Buffer.from('photo'), mimeType: 'image/jpeg' });
  return createFakeObjectStorage().createDownloadUrl(remoteId);
}

describe('deleteAccount', () => {
  test('deletes the sign-in', async () => {
    await callAs(member, 'deleteAccount');

    await expect(signInToEmulator(member)).rejects.toThrow('That email and password don’t match.');
  });

  test('deletes the profile with its tokens and notifications', async () => {
    await writeDocument(`users/${member.id}/pushTokens/phone`, { token: member.id, platform: 'ios' });
    await seedNotification(member.id);

    await callAs(member, 'deleteAccount');

    expect(await readDocumentTree(`users/${member.id}`)).toEqual({ document: null, collectionNames: [] });
  });

  test.each(['active', 'removed'])('replaces the name of a membership that is %s', async (status) => {
    const account = await seedMember(stableId, { status });

    await callAs(account, 'deleteAccount');

    expect(await readServerRecord(stableId, 'members', account.id)).toMatchObject({
      displayName: 'Former member',
      status: 'removed',
    });
  });

  test('deletes the notifications that name the user', async () => {
    await seedNotification(owner.id, { stableId, actorId: member.id });

    await callAs(member, 'deleteAccount');

    expect(await listNotifications(owner.id)).toEqual([]);
  });

  test('rejects the owner of a stable', async () => {
    await expect(callAs(owner, 'deleteAccount')).rejects.toThrow('Transfer or delete Hilltop first.');
  });

  test('rejects a sign-in that is older than five minutes', async () => {
    const token = { auth_time: Date.now() / 1000 - 301 };

    await expect(deleteAccount({}, { userId: member.id, token })).rejects.toThrow(
      'Sign in again to delete your account.',
    );
  });
});

describe('deleteStable', () => {
  test('deletes the stable with all of its records', async () => {
    await seedRecords(stableId, 'horses', [buildHorse()]);
    await seedRecords(stableId, 'contacts', [buildContact()]);
    await seedRecords(stableId, 'messages', [buildMessage()]);

    await callAs(owner, 'deleteStable', { stableId });

    expect(await readDocumentTree(`stables/${stableId}`)).toEqual({ document: null, collectionNames: [] });
  });

  test('deletes its media and not that of another stable', async () => {
    const urls = [await seedPhotoUrl(stableId), await seedPhotoUrl(`${stableId}2`)];

    await callAs(owner, 'deleteStable', { stableId });

    const responses = await Promise.all(urls.map((url) => fetch(url)));
    expect(responses.map(({ status }) => status)).toEqual([404, 200]);
  });

  test('deletes its public slugs', async () => {
    await writeDocument(`publicSlugs/bella-${stableId}`, { stableId, listingId: 'listing' });

    await callAs(owner, 'deleteStable', { stableId });

    expect(await readDocument(`publicSlugs/bella-${stableId}`)).toBeNull();
  });

  test('deletes its notifications and not those of another stable', async () => {
    await seedNotification(member.id, { stableId });
    await seedNotification(member.id, { stableId: 'valley' });

    await callAs(owner, 'deleteStable', { stableId });

    expect(await listNotifications(member.id)).toMatchObject([{ stableId: 'valley' }]);
  });

  test('can be repeated after the object storage failed', async () => {
    const objectStorage = { removePrefix: () => Promise.reject(new Error('S3 is down')) };
    await expect(deleteStable({ stableId }, { userId: owner.id, objectStorage })).rejects.toThrow(
      'S3 is down',
    );

    await callAs(owner, 'deleteStable', { stableId });

    expect(await readDocument(`stables/${stableId}`)).toBeNull();
  });
});
