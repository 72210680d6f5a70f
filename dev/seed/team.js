import { getInvitationLocation } from '../../functions/src/team/invitations';
import { DAY_MS } from '../../src/domain/time/calendar';
import { seedRecords } from './emulatorAdmin';

/** Writes the invitation of `email` from the user `invitedBy`. `fields` replace its defaults. */
export function seedInvitation({ stableId, email, invitedBy, ...fields }) {
  const { id } = getInvitationLocation({ stableId, email });
  const invitation = {
    id,
    inviteEmail: email,
    invitedBy,
    role: 'member',
    expiresAt: Date.now() + 12 * DAY_MS,
  };
  return seedRecords(stableId, 'invitations', [{ ...invitation, ...fields }]);
}

/** The fake Apple and Google buttons sign in with this address, and so lead to Accept Invite. */
export function seedTeam({ stableId, emailDomain, accounts }) {
  return seedInvitation({ stableId, email: `sam@${emailDomain}`, invitedBy: accounts.owner.id });
}
