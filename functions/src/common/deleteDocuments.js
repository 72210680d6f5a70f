import { getFirestore } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../../src/domain/arrays';
import { buildAdminQuery } from './documents';

const DELETES_PER_BATCH = 500;

/** Hard-deletes each document of `query` for which `shouldDelete(fields)` is true. */
export async function deleteDocuments(query, shouldDelete = () => true) {
  const { docs } = await buildAdminQuery(query).get();
  const snapshots = docs.filter((snapshot) => shouldDelete(snapshot.data()));
  for (const chunk of splitIntoChunks(snapshots, DELETES_PER_BATCH)) {
    const batch = getFirestore().batch();
    chunk.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}
