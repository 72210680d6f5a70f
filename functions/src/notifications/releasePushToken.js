import { buildTokenRegistrationsQuery } from '../../../src/domain/notifications/queries';
import { buildAdminQuery } from '../common/documents';

/**
 * Keeps only the latest registration of `token`. A sign-out without a connection cannot delete its own,
 * which would send that user's notifications to the next user of the phone.
 */
export async function releasePushToken(token) {
  const { docs } = await buildAdminQuery(buildTokenRegistrationsQuery({ token })).get();
  const latestAt = Math.max(...docs.map(({ updateTime }) => updateTime.toMillis()));
  const staleSnapshots = docs.filter(({ updateTime }) => updateTime.toMillis() < latestAt);
  await Promise.all(staleSnapshots.map(({ ref }) => ref.delete()));
}
