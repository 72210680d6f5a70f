import { toDisplayName } from '../../../src/domain/accounts/displayName';
import { buildMembershipsQuery } from '../../../src/domain/stables/queries';
import { readDocument, readDocuments, runTransaction } from '../common/documents';
import { readMembership } from '../common/membership';
import { updateRecord } from '../common/records';

/** Returns the name in the profile of `userId`, or the one in their ID `token` before they have a profile. */
export async function readDisplayName({ userId, token }, transaction) {
  const profile = await readDocument(`users/${userId}`, transaction);
  return profile?.displayName ?? toDisplayName(token.name, token.email);
}

/** Copies the current profile name of `userId` to their active memberships, where teammates can read it. */
export async function copyDisplayName(userId) {
  for (const { stableId } of await readDocuments(buildMembershipsQuery({ userId }))) {
    await runTransaction(async (transaction) => {
      const profile = await readDocument(`users/${userId}`, transaction);
      const member = await readMembership(stableId, userId, transaction);
      if (profile && member && member.displayName !== profile.displayName) {
        updateRecord(transaction, {
          stableId,
          collection: 'members',
          record: member,
          changedFields: { displayName: profile.displayName },
        });
      }
    });
  }
}
