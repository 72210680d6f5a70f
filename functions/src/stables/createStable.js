import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { buildOwnedStablesQuery } from '../../../src/domain/stables/queries';
import { memberSchema } from '../../../src/domain/team/schema';
import { readDisplayName } from '../accounts/displayName';
import { readDocuments, runTransaction } from '../common/documents';
import { writeRecord } from '../common/records';

/** Creates a stable owned by the caller. A repeated call with the same `name` returns the same stable. */
export function createStable({ name, timeZone }, { userId, token }) {
  return runTransaction(async (transaction) => {
    const ownedStables = await readDocuments(buildOwnedStablesQuery({ userId }), transaction);
    const existingStable = ownedStables.find((stable) => stable.name === name);
    if (existingStable) {
      return { stableId: existingStable.id };
    }

    const displayName = await readDisplayName({ userId, token }, transaction);
    const stableReference = getFirestore().collection('stables').doc();
    transaction.create(stableReference, {
      name,
      timeZone,
      ownerId: userId,
      createdAt: FieldValue.serverTimestamp(),
    });
    writeRecord(transaction, {
      stableId: stableReference.id,
      collection: 'members',
      id: userId,
      previousRecord: null,
      changedFields: memberSchema.parse({ userId, displayName, role: 'owner' }),
      userId,
    });
    return { stableId: stableReference.id };
  });
}
