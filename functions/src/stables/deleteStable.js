import { getFirestore } from 'firebase-admin/firestore';
import { buildStableReadMarkersQuery } from '../../../src/domain/chat/queries';
import { buildStableNotificationsQuery } from '../../../src/domain/notifications/queries';
import { buildStableSlugsQuery } from '../../../src/domain/stables/queries';
import { isOwner } from '../../../src/domain/team/roles';
import { deleteDocuments } from '../common/deleteDocuments';
import { getReference, runTransaction } from '../common/documents';
import { requireMembership } from '../common/membership';

// The default of 500 takes minutes for a year of feed logs. The writer backs off if Firestore throttles it.
const DELETES_PER_SECOND = 5000;

/** Deletes the invitations, and every membership except that of the owner `userId`. */
function revokeTeamAccess(stableReference, userId) {
  return runTransaction(async (transaction) => {
    await requireMembership({ stableId: stableReference.id, userId, isAllowed: isOwner }, transaction);
    const members = await transaction.get(stableReference.collection('members'));
    const invitations = await transaction.get(stableReference.collection('invitations'));
    const snapshots = [...members.docs.filter(({ id }) => id !== userId), ...invitations.docs];
    snapshots.forEach(({ ref }) => transaction.delete(ref));
  });
}

/** The owner's membership is deleted last, so that they can repeat a call that failed part-way. */
export async function deleteStable({ stableId }, { userId, objectStorage }) {
  const firestore = getFirestore();
  const stableReference = getReference(`stables/${stableId}`);

  await revokeTeamAccess(stableReference, userId);
  await deleteDocuments(buildStableSlugsQuery({ stableId }));
  const bulkWriter = firestore.bulkWriter({ throttling: { initialOpsPerSecond: DELETES_PER_SECOND } });
  const collections = await stableReference.listCollections();
  for (const collection of collections.filter(({ id }) => id !== 'members')) {
    await firestore.recursiveDelete(collection, bulkWriter);
  }
  await deleteDocuments(buildStableNotificationsQuery({ stableId }));
  await deleteDocuments(buildStableReadMarkersQuery({ stableId }));
  await objectStorage.removePrefix(`${stableId}/`);

  const ownerReference = stableReference.collection('members').doc(userId);
  await firestore.batch().delete(ownerReference).delete(stableReference).commit();
  // The owner's phones could still write until now.
  await firestore.recursiveDelete(stableReference);
}
