import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { UserFacingError } from '../../../src/domain/errors';
import { buildActorNotificationsQuery } from '../../../src/domain/notifications/queries';
import { buildMembershipsQuery, buildOwnedStablesQuery } from '../../../src/domain/stables/queries';
import { FORMER_MEMBER_NAME } from '../../../src/domain/team/schema';
import { joinNames } from '../../../src/domain/text/format';
import { MINUTE_MS } from '../../../src/domain/time/calendar';
import { deleteDocuments } from '../common/deleteDocuments';
import { getReference, readDocuments, runTransaction } from '../common/documents';
import { readRecord } from '../common/records';
import { changeMembership, REMOVAL_FIELDS } from '../team/memberships';
import { declineAllInvites } from '../team/receivedInvitations';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

async function rejectOwner(userId, transaction) {
  const stables = await readDocuments(buildOwnedStablesQuery({ userId }), transaction);
  if (stables.length > 0) {
    throw new UserFacingError(`Transfer or delete ${joinNames(stables.map(({ name }) => name))} first.`);
  }
}

function anonymiseMember({ stableId, userId }) {
  return runTransaction(async (transaction) => {
    // Ownership can be transferred to the user while their account is being deleted.
    await rejectOwner(userId, transaction);
    const member = await readRecord({ stableId, collection: 'members', id: userId }, transaction);
    if (member) {
      const changedFields = { ...REMOVAL_FIELDS, displayName: FORMER_MEMBER_NAME };
      await changeMembership(transaction, { stableId, member, changedFields });
    }
  });
}

/** The sign-in is deleted last, so that the user can repeat a call that failed part-way. */
export async function deleteAccount(_parameters, { userId, token }) {
  if (Date.now() - token.auth_time * 1000 > MAX_SIGN_IN_AGE_MS) {
    throw new UserFacingError('Sign in again to delete your account.', { code: 'unauthenticated' });
  }
  await rejectOwner(userId);

  for (const { stableId } of await readDocuments(buildMembershipsQuery({ userId }))) {
    await anonymiseMember({ stableId, userId });
  }
  await declineAllInvites({ token });
  // The notifications that the user caused have their name in the title.
  await deleteDocuments(buildActorNotificationsQuery({ userId }));
  await getFirestore().recursiveDelete(getReference(`users/${userId}`));
  await getAuth().deleteUser(userId);
}
