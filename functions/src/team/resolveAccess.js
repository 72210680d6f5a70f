import { getFirestore } from 'firebase-admin/firestore';
import { UserFacingError } from '../../../src/domain/errors';
import { getRecordPath } from '../../../src/domain/records/paths';
import { getReference } from '../common/documents';

/** Returns the `{ role, sharedHorseIds }` to store. Only a limited member has horses, and none is deleted. */
export async function resolveAccess({ stableId, role, sharedHorseIds }) {
  if (role !== 'limited' || sharedHorseIds.length === 0) {
    return { role, sharedHorseIds: [] };
  }
  const references = [...new Set(sharedHorseIds)].map((id) =>
    getReference(getRecordPath(stableId, 'horses', id)),
  );
  const snapshots = await getFirestore().getAll(...references, { fieldMask: ['deleted'] });
  if (snapshots.some((snapshot) => !snapshot.exists)) {
    throw new UserFacingError(
      'One of those horses isn’t in this stable. If you’ve only just added it, try again in a moment.',
      { code: 'invalid-argument' },
    );
  }
  return {
    role,
    sharedHorseIds: snapshots.filter((snapshot) => !snapshot.get('deleted')).map(({ id }) => id),
  };
}
