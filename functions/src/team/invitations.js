import { hashKey } from '../common/hashKey';
import { updateLiveRecord } from '../common/records';

/** Returns the `{ stableId, collection, id }` of the one invitation that a stable can have for `email`. */
export function getInvitationLocation({ stableId, email }) {
  return { stableId, collection: 'invitations', id: hashKey(`${stableId}/${email}`) };
}

export async function deleteInvitation({ stableId, email }) {
  await updateLiveRecord({ ...getInvitationLocation({ stableId, email }), changedFields: { deleted: true } });
}
